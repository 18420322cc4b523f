use axum::extract::State;
use axum::http::StatusCode;
use serde_json::json;
use utoipa_axum::routes;

use super::{validate_model_exists, validate_never_priced, validate_unchanged};
use crate::auth::AuthenticatedOperator;
use crate::catalogue::details::ColourDetails;
use crate::catalogue::records::{ColourRecord, ColourUpdate};
use crate::catalogue::{CatalogueChange, ColourId};
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Path};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_colour))
        .routes(routes!(update_colour, delete_colour))
}

/// Create a colour.
#[utoipa::path(
    post, path = "/operator/colours", tag = "catalogue", request_body = ColourDetails,
    responses((status = CREATED, body = ColourRecord)), security(("operator" = []))
)]
async fn create_colour(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(details): Json<ColourDetails>,
) -> ApiResult<(StatusCode, Json<ColourRecord>)> {
    let change = CatalogueChange::begin(&state, operator_id).await?;
    validate_model_exists(&change, details.model_id)?;
    let record = save_colour(change, "create_colour", ColourId::generate(), details).await?;
    Ok((StatusCode::CREATED, Json(record)))
}

/// Replace the details of a colour.
#[utoipa::path(
    put, path = "/operator/colours/{id}", tag = "catalogue", params(("id" = ColourId, Path)),
    request_body = ColourUpdate, responses((status = OK, body = ColourRecord)), security(("operator" = []))
)]
async fn update_colour(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<ColourId>,
    Json(ColourUpdate { version, details }): Json<ColourUpdate>,
) -> ApiResult<Json<ColourRecord>> {
    let change = CatalogueChange::begin(&state, operator_id).await?;
    let stored = change.snapshot.records.find_colour(id)?;
    stored.validate_version(version)?;
    validate_unchanged("details.modelId", stored.details.model_id, details.model_id)?;
    validate_unchanged("details.kind", stored.details.kind, details.kind)?;
    Ok(Json(
        save_colour(change, "update_colour", id, details).await?,
    ))
}

/// Delete a colour that has never had a published price.
#[utoipa::path(
    delete, path = "/operator/colours/{id}", tag = "catalogue", params(("id" = ColourId, Path)),
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn delete_colour(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<ColourId>,
) -> ApiResult<StatusCode> {
    let mut change = CatalogueChange::begin(&state, operator_id).await?;
    let details = json!(change.snapshot.records.find_colour(id)?.details);
    validate_never_priced(&mut change, "colours", id.0).await?;
    sqlx::query!("DELETE FROM colours WHERE id = $1", id.0)
        .execute(&mut *change.transaction)
        .await?;
    change.commit_change("delete_colour", id, details).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn save_colour(
    mut change: CatalogueChange,
    action: &str,
    id: ColourId,
    details: ColourDetails,
) -> ApiResult<ColourRecord> {
    let record = sqlx::query_as!(
        ColourRecord,
        r#"INSERT INTO colours (id, details) VALUES ($1, $2)
           ON CONFLICT (id) DO UPDATE SET details = $2, version = colours.version + 1
           RETURNING id, version, details AS "details: _""#,
        id.0,
        json!(details),
    )
    .fetch_one(&mut *change.transaction)
    .await?;
    change.commit_change(action, id, details).await?;
    Ok(record)
}
