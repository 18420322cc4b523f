use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::calculation::calculate_current_lines;
use super::store::{QuoteRow, lock_quote_row, save_quote_prices};
use super::{CarDescription, QuoteId};
use crate::error::{ApiError, ApiResult};
use crate::input::{Postcode, Prefecture};
use crate::money::Yen;
use crate::postcodes::create_undeliverable_error;
use crate::pricing::{QuoteLine, sum_lines};
use crate::state::AppState;
use crate::users::UserId;

/// A quote at the current prices.
pub struct OrderableQuote {
    pub id: QuoteId,
    pub car: CarDescription,
    pub lines: Vec<QuoteLine>,
    pub total_jpy: Yen,
    pub price_table_version: i32,
    pub delivery_postcode: Postcode,
    pub delivery_prefecture: Prefecture,
    pub expires_at: DateTime<Utc>,
}

/// Locks a quote that can be ordered. Its prices stay current until the transaction on
/// `connection` ends, because publication waits for the same transaction.
pub async fn lock_orderable_quote(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: UserId,
    id: QuoteId,
) -> ApiResult<OrderableQuote> {
    let row = lock_quote_row(connection, user_id, id).await?;
    row.validate_not_expired(state.now())?;
    apply_current_prices(state, connection, row).await
}

/// Saves the current prices in the locked quote `row`, unless it has become unavailable.
pub(super) async fn apply_current_prices(
    state: &AppState,
    connection: &mut PgConnection,
    row: QuoteRow,
) -> ApiResult<OrderableQuote> {
    if !row.is_deliverable {
        return Err(create_undeliverable_error(StatusCode::CONFLICT));
    }
    let snapshot = state
        .catalogue_cache
        .get_snapshot(connection, row.catalogue_revision)
        .await?;
    let configuration = row.get_configuration();
    // The items come from the stored quote, so no request field is at fault.
    let lines = calculate_current_lines(&snapshot, &configuration, &row.delivery_prefecture)
        .map_err(|error| ApiError::conflict(error.code, error.detail))?;
    let price_table_version = snapshot.get_price_table()?.version;
    if price_table_version != row.price_table_version {
        save_quote_prices(connection, row.id, &lines, price_table_version).await?;
    }
    Ok(OrderableQuote {
        id: row.id,
        car: CarDescription::new(&snapshot.records, &configuration)?,
        total_jpy: sum_lines(&lines),
        lines,
        price_table_version,
        delivery_postcode: row.delivery_postcode,
        delivery_prefecture: row.delivery_prefecture,
        expires_at: row.expires_at,
    })
}
