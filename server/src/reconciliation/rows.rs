//! Imported transfers.

use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::parser::Transfer;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Query};
use crate::id::define_id;
use crate::money::Yen;
use crate::payments::{LedgerEntryId, PaymentKind};
use crate::state::AppState;

define_id!(StatementRowId);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_statement_rows))
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "statement_row_status", rename_all = "snake_case")]
pub enum StatementRowStatus {
    Unmatched,
    /// The row created its receipt.
    Matched,
    /// The row confirms a receipt that an operator had recorded by hand.
    Linked,
    Ignored,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StatementRow {
    id: StatementRowId,
    booked_date: NaiveDate,
    amount_jpy: Yen,
    description: String,
    status: StatementRowStatus,
    #[schema(required)]
    ignored_reason: Option<String>,
    #[schema(required)]
    ledger_entry_id: Option<LedgerEntryId>,
    #[schema(required)]
    target_id: Option<Uuid>,
    #[schema(required)]
    target_number: Option<String>,
    #[schema(required)]
    payment_kind: Option<PaymentKind>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct StatementRowFilter {
    status: Option<StatementRowStatus>,
}

/// List imported transfers, most recently imported first.
#[utoipa::path(
    get, path = "/operator/statement-rows", tag = "reconciliation", params(StatementRowFilter, PageRequest),
    responses((status = OK, body = Page<StatementRow>)), security(("operator" = []))
)]
async fn list_statement_rows(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(filter): Query<StatementRowFilter>,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<StatementRow>>> {
    let rows = sqlx::query_as!(
        StatementRow,
        r#"SELECT id AS "id!", booked_date AS "booked_date!", amount_jpy AS "amount_jpy!",
               description AS "description!", status AS "status!: _", ignored_reason,
               ledger_entry_id AS "ledger_entry_id?: _", target_id AS "target_id?",
               target_number AS "target_number?", payment_kind AS "payment_kind?: _"
           FROM statement_row_details
           WHERE ($1::statement_row_status IS NULL OR status = $1) AND id < $2
             AND ($1 IS NULL OR $1 IN ('matched', 'linked') OR id = ANY(ARRAY(TABLE uncredited_statement_rows)))
           ORDER BY id DESC LIMIT $3"#,
        filter.status as Option<StatementRowStatus>,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(rows, |row| row.id.0)))
}

/// Serializes imports and assignments, so that no transfer is credited twice. Reads continue.
pub async fn lock_statement_rows(connection: &mut PgConnection) -> ApiResult<()> {
    sqlx::query!("LOCK TABLE statement_rows IN EXCLUSIVE MODE")
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn load_statement_row(
    connection: &mut PgConnection,
    row_id: StatementRowId,
) -> ApiResult<(Transfer, StatementRowStatus)> {
    let row = sqlx::query!(
        r#"SELECT stored.booked_date, stored.amount_jpy, stored.description, balance_jpy, repeat_index,
               status AS "status!: StatementRowStatus"
           FROM statement_rows stored JOIN statement_row_details USING (id) WHERE id = $1"#,
        row_id.0,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("statement row", row_id))?;
    let transfer = Transfer {
        booked_date: row.booked_date,
        amount_jpy: Yen(row.amount_jpy),
        description: row.description,
        balance_jpy: row.balance_jpy.map(Yen),
        repeat_index: row.repeat_index,
    };
    Ok((transfer, row.status))
}
