use axum::extract::State;
use axum::http::StatusCode;
use serde_json::json;
use utoipa_axum::routes;

use crate::auth::AuthenticatedOperator;
use crate::catalogue::details::ModelDetails;
use crate::catalogue::records::{ModelRecord, ModelUpdate};
use crate::catalogue::{CatalogueChange, CatalogueRecords, ColourKind, ModelId};
use crate::error::{ApiError, ApiResult, RequestErrorCode};
use crate::http::{ApiRouter, Json, Path};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_model))
        .routes(routes!(update_model, delete_model))
}

/// Create a model.
#[utoipa::path(
    post, path = "/operator/models", tag = "catalogue", request_body = ModelDetails,
    responses((status = CREATED, body = ModelRecord)), security(("operator" = []))
)]
async fn create_model(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(details): Json<ModelDetails>,
) -> ApiResult<(StatusCode, Json<ModelRecord>)> {
    let change = CatalogueChange::begin(&state, operator_id).await?;
    let id = ModelId::generate();
    validate_images(&change.snapshot.records, id, &details, "")?;
    let record = save_model(change, "create_model", id, details).await?;
    Ok((StatusCode::CREATED, Json(record)))
}

/// Replace the details of a model.
#[utoipa::path(
    put, path = "/operator/models/{id}", tag = "catalogue", params(("id" = ModelId, Path)),
    request_body = ModelUpdate, responses((status = OK, body = ModelRecord)), security(("operator" = []))
)]
async fn update_model(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<ModelId>,
    Json(ModelUpdate { version, details }): Json<ModelUpdate>,
) -> ApiResult<Json<ModelRecord>> {
    let change = CatalogueChange::begin(&state, operator_id).await?;
    let records = &change.snapshot.records;
    records.find_model(id)?.validate_version(version)?;
    validate_images(records, id, &details, "details.")?;
    Ok(Json(save_model(change, "update_model", id, details).await?))
}

/// Delete a model that nothing refers to.
#[utoipa::path(
    delete, path = "/operator/models/{id}", tag = "catalogue", params(("id" = ModelId, Path)),
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn delete_model(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<ModelId>,
) -> ApiResult<StatusCode> {
    let mut change = CatalogueChange::begin(&state, operator_id).await?;
    let details = json!(change.snapshot.records.find_model(id)?.details);
    sqlx::query!("DELETE FROM models WHERE id = $1", id.0)
        .execute(&mut *change.transaction)
        .await
        .map_err(convert_delete_error)?;
    change.commit_change("delete_model", id, details).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn save_model(
    mut change: CatalogueChange,
    action: &str,
    id: ModelId,
    details: ModelDetails,
) -> ApiResult<ModelRecord> {
    let record = sqlx::query_as!(
        ModelRecord,
        r#"INSERT INTO models (id, details) VALUES ($1, $2)
           ON CONFLICT (id) DO UPDATE SET details = $2, version = models.version + 1
           RETURNING id, version, details AS "details: _""#,
        id.0,
        json!(details),
    )
    .fetch_one(&mut *change.transaction)
    .await?;
    change.commit_change(action, id, details).await?;
    Ok(record)
}

fn validate_images(
    records: &CatalogueRecords,
    id: ModelId,
    details: &ModelDetails,
    field_prefix: &str,
) -> ApiResult<()> {
    let create_error = |list_name, index| {
        let field = format!("{field_prefix}{list_name}[{index}]");
        let detail = format!("{field} names a grade or colour of another model or kind");
        Err(ApiError::invalid_field(field, detail))
    };
    for (index, image) in details.exterior_images.iter().enumerate() {
        if !records.has_grade(id, image.grade_id)
            || !records.has_colour(id, image.colour_id, ColourKind::Body)
        {
            return create_error("exteriorImages", index);
        }
    }
    for (index, image) in details.interior_images.iter().enumerate() {
        if !records.has_colour(id, image.colour_id, ColourKind::Interior) {
            return create_error("interiorImages", index);
        }
    }
    Ok(())
}

/// Several areas refer to models, so the reason is the table of the violated foreign key.
fn convert_delete_error(error: sqlx::Error) -> ApiError {
    let violation = error
        .as_database_error()
        .filter(|error| error.is_foreign_key_violation());
    match violation.and_then(|violation| violation.table()) {
        Some(table) => ApiError::conflict(
            RequestErrorCode::RecordInUse,
            format!("{table} refer to the model"),
        )
        .with_parameter("usedBy", table),
        None => error.into(),
    }
}
