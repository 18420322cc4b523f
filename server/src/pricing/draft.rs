use axum::extract::State;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::comparison::compare_prices;
use super::completeness::{PriceTableIssue, list_issues};
use super::{LineChange, PriceTable, Prices};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::catalogue::Snapshot;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_price_table_draft, update_price_table_draft))
}

#[derive(Deserialize, ToSchema)]
pub(super) struct DraftPrices {
    /// The version of the draft, which each save increments. It is not a price table version.
    pub version: i32,
    pub prices: Prices,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PriceTableDraft {
    version: i32,
    pub prices: Prices,
    #[schema(required)]
    current: Option<PriceTable>,
    /// Whether anything differs from `current`, including names and the annual rate.
    pub has_changes: bool,
    /// The amounts that differ from `current`.
    changes: Vec<LineChange>,
    pub issues: Vec<PriceTableIssue>,
}

impl PriceTableDraft {
    pub fn new(
        DraftPrices {
            version,
            mut prices,
        }: DraftPrices,
        snapshot: &Snapshot,
    ) -> Self {
        prices.remove_deleted_items(&snapshot.records);
        let current_prices = snapshot.price_table.as_ref().map(|table| &table.prices);
        Self {
            version,
            current: snapshot.price_table.clone(),
            has_changes: current_prices != Some(&prices),
            changes: compare_prices(&snapshot.records, current_prices, &prices),
            issues: list_issues(&snapshot.records, &prices),
            prices,
        }
    }
}

pub(super) async fn load_draft(connection: &mut PgConnection) -> ApiResult<DraftPrices> {
    let row = sqlx::query!(
        r#"SELECT version, prices AS "prices: sqlx::types::Json<Prices>" FROM price_table_draft"#
    )
    .fetch_one(connection)
    .await?;
    Ok(DraftPrices {
        version: row.version,
        prices: row.prices.0,
    })
}

/// Get the draft, how it differs from the current version, and what keeps it from publication.
#[utoipa::path(
    get, path = "/operator/price-table-draft", tag = "pricing",
    responses((status = OK, body = PriceTableDraft)), security(("operator" = []))
)]
async fn get_price_table_draft(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
) -> ApiResult<Json<PriceTableDraft>> {
    let draft = load_draft(&mut *state.pool.acquire().await?).await?;
    let snapshot = state
        .catalogue_cache
        .get_current_snapshot(&state.pool)
        .await?;
    Ok(Json(PriceTableDraft::new(draft, &snapshot)))
}

/// Replace the draft's prices, which may be incomplete.
#[utoipa::path(
    put, path = "/operator/price-table-draft", tag = "pricing", request_body = DraftPrices,
    responses((status = OK, body = PriceTableDraft)), security(("operator" = []))
)]
async fn update_price_table_draft(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(DraftPrices { version, prices }): Json<DraftPrices>,
) -> ApiResult<Json<PriceTableDraft>> {
    let snapshot = state
        .catalogue_cache
        .get_current_snapshot(&state.pool)
        .await?;
    let mut transaction = state.pool.begin().await?;
    let version = sqlx::query_scalar!(
        "UPDATE price_table_draft SET prices = $1, version = version + 1 WHERE version = $2 RETURNING version",
        json!(prices),
        version,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::version_conflict("price table", "draft"))?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "update_price_table_draft",
        version,
        json!(prices),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(PriceTableDraft::new(
        DraftPrices { version, prices },
        &snapshot,
    )))
}
