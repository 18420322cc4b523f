use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::comparison::compare_prices;
use super::draft::{PriceTableDraft, load_draft};
use super::{LineChange, Prices};
use crate::auth::AuthenticatedOperator;
use crate::catalogue::{CatalogueChange, CatalogueErrorCode};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_price_tables, publish_price_table))
        .routes(routes!(get_price_table))
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct PriceTable {
    pub version: i32,
    pub prices: Prices,
}

pub async fn find_current_price_table(
    connection: &mut PgConnection,
) -> ApiResult<Option<PriceTable>> {
    let row = sqlx::query!(r#"SELECT version, prices AS "prices: SqlJson<Prices>" FROM price_tables ORDER BY version DESC LIMIT 1"#)
        .fetch_optional(connection)
        .await?;
    Ok(row.map(|row| PriceTable {
        version: row.version,
        prices: row.prices.0,
    }))
}

pub async fn load_price_table(connection: &mut PgConnection, version: i32) -> ApiResult<Prices> {
    sqlx::query_scalar!(
        r#"SELECT prices AS "prices: SqlJson<Prices>" FROM price_tables WHERE version = $1"#,
        version
    )
    .fetch_optional(connection)
    .await?
    .map(|prices| prices.0)
    .ok_or_else(|| ApiError::not_found("price table", version))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PriceTablePublication {
    id: Uuid,
    version: i32,
    published_at: DateTime<Utc>,
    operator_name: String,
}

/// List the published versions, newest first.
#[utoipa::path(
    get, path = "/operator/price-tables", tag = "pricing", params(PageRequest),
    responses((status = OK, body = Page<PriceTablePublication>)), security(("operator" = []))
)]
async fn list_price_tables(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<PriceTablePublication>>> {
    let publications = sqlx::query_as!(
        PriceTablePublication,
        "SELECT price_tables.id, price_tables.version, published_at, operators.name AS operator_name
         FROM price_tables JOIN operators ON operators.id = published_by
         WHERE price_tables.id < $1 ORDER BY price_tables.id DESC LIMIT $2",
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(
        page.build_page(publications, |publication| publication.id),
    ))
}

#[derive(Serialize, ToSchema)]
struct PublishedPriceTable {
    prices: Prices,
    /// The amounts that differ from the preceding version.
    changes: Vec<LineChange>,
}

/// Get a published version and how it differs from the preceding one.
#[utoipa::path(
    get, path = "/operator/price-tables/{version}", tag = "pricing", params(("version" = i32, Path)),
    responses((status = OK, body = PublishedPriceTable)), security(("operator" = []))
)]
async fn get_price_table(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Path(version): Path<i32>,
) -> ApiResult<Json<PublishedPriceTable>> {
    let snapshot = state
        .catalogue_cache
        .get_current_snapshot(&state.pool)
        .await?;
    let mut connection = state.pool.acquire().await?;
    let prices = load_price_table(&mut connection, version).await?;
    let previous_prices = match version {
        1 => None,
        _ => Some(load_price_table(&mut connection, version - 1).await?),
    };
    let changes = compare_prices(&snapshot.records, previous_prices.as_ref(), &prices);
    Ok(Json(PublishedPriceTable { prices, changes }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PublishPriceTableRequest {
    /// The version of the draft that the operator reviewed.
    draft_version: i32,
}

/// Publish the draft as the next version.
#[utoipa::path(
    post, path = "/operator/price-tables", tag = "pricing", request_body = PublishPriceTableRequest,
    responses((status = CREATED, body = PriceTable)), security(("operator" = []))
)]
async fn publish_price_table(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(request): Json<PublishPriceTableRequest>,
) -> ApiResult<(StatusCode, Json<PriceTable>)> {
    let mut change = CatalogueChange::begin(&state, operator_id).await?;
    let draft = load_draft(&mut change.transaction).await?;
    if draft.version != request.draft_version {
        return Err(ApiError::version_conflict("price table", "draft").with_field("draftVersion"));
    }
    let draft = PriceTableDraft::new(draft, &change.snapshot);
    if !draft.issues.is_empty() {
        let error = ApiError::conflict(
            CatalogueErrorCode::PriceTableIncomplete,
            "the draft is incomplete; see parameters.issues",
        );
        return Err(error.with_parameter("issues", draft.issues));
    }
    if !draft.has_changes {
        return Err(ApiError::conflict(
            CatalogueErrorCode::PriceTableUnchanged,
            "the draft equals the current version",
        ));
    }
    let version = change
        .snapshot
        .price_table
        .as_ref()
        .map_or(1, |table| table.version + 1);
    sqlx::query!(
        "INSERT INTO price_tables (id, version, prices, published_by, published_at) VALUES ($1, $2, $3, $4, $5)",
        Uuid::now_v7(),
        version,
        json!(draft.prices),
        operator_id.0,
        state.now(),
    )
    .execute(&mut *change.transaction)
    .await?;
    change
        .commit_change(
            "publish_price_table",
            version,
            json!({ "draftVersion": request.draft_version }),
        )
        .await?;
    Ok((
        StatusCode::CREATED,
        Json(PriceTable {
            version,
            prices: draft.prices,
        }),
    ))
}
