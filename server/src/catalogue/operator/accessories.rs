use axum::extract::State;
use axum::http::StatusCode;
use serde_json::json;
use utoipa_axum::routes;

use super::{validate_model_exists, validate_never_priced, validate_unchanged};
use crate::auth::AuthenticatedOperator;
use crate::catalogue::details::AccessoryDetails;
use crate::catalogue::records::{AccessoryRecord, AccessoryUpdate};
use crate::catalogue::{AccessoryId, CatalogueChange};
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Path};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_accessory))
        .routes(routes!(update_accessory, delete_accessory))
}

/// Create an accessory.
#[utoipa::path(
    post, path = "/operator/accessories", tag = "catalogue", request_body = AccessoryDetails,
    responses((status = CREATED, body = AccessoryRecord)), security(("operator" = []))
)]
async fn create_accessory(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(details): Json<AccessoryDetails>,
) -> ApiResult<(StatusCode, Json<AccessoryRecord>)> {
    let change = CatalogueChange::begin(&state, operator_id).await?;
    if let Some(model_id) = details.model_id {
        validate_model_exists(&change, model_id)?;
    }
    let record =
        save_accessory(change, "create_accessory", AccessoryId::generate(), details).await?;
    Ok((StatusCode::CREATED, Json(record)))
}

/// Replace the details of an accessory.
#[utoipa::path(
    put, path = "/operator/accessories/{id}", tag = "catalogue", params(("id" = AccessoryId, Path)),
    request_body = AccessoryUpdate, responses((status = OK, body = AccessoryRecord)), security(("operator" = []))
)]
async fn update_accessory(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<AccessoryId>,
    Json(AccessoryUpdate { version, details }): Json<AccessoryUpdate>,
) -> ApiResult<Json<AccessoryRecord>> {
    let change = CatalogueChange::begin(&state, operator_id).await?;
    let stored = change.snapshot.records.find_accessory(id)?;
    stored.validate_version(version)?;
    validate_unchanged("details.modelId", stored.details.model_id, details.model_id)?;
    Ok(Json(
        save_accessory(change, "update_accessory", id, details).await?,
    ))
}

/// Delete an accessory that has never had a published price.
#[utoipa::path(
    delete, path = "/operator/accessories/{id}", tag = "catalogue", params(("id" = AccessoryId, Path)),
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn delete_accessory(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<AccessoryId>,
) -> ApiResult<StatusCode> {
    let mut change = CatalogueChange::begin(&state, operator_id).await?;
    let details = json!(change.snapshot.records.find_accessory(id)?.details);
    validate_never_priced(&mut change, "accessories", id.0).await?;
    sqlx::query!("DELETE FROM accessories WHERE id = $1", id.0)
        .execute(&mut *change.transaction)
        .await?;
    change
        .commit_change("delete_accessory", id, details)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn save_accessory(
    mut change: CatalogueChange,
    action: &str,
    id: AccessoryId,
    details: AccessoryDetails,
) -> ApiResult<AccessoryRecord> {
    let record = sqlx::query_as!(
        AccessoryRecord,
        r#"INSERT INTO accessories (id, details) VALUES ($1, $2)
           ON CONFLICT (id) DO UPDATE SET details = $2, version = accessories.version + 1
           RETURNING id, version, details AS "details: _""#,
        id.0,
        json!(details),
    )
    .fetch_one(&mut *change.transaction)
    .await?;
    change.commit_change(action, id, details).await?;
    Ok(record)
}
