//! The routes with which operators maintain the catalogue.

mod accessories;
mod colours;
mod grades;
mod models;

use axum::extract::State;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{CatalogueChange, CatalogueRecords, ColourKind, ModelId};
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult, RequestErrorCode};
use crate::http::{ApiRouter, Json};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_catalogue_records))
        .merge(models::build_routes())
        .merge(grades::build_routes())
        .merge(colours::build_routes())
        .merge(accessories::build_routes())
}

/// Get every catalogue record, including the inactive and the unpriced.
#[utoipa::path(
    get, path = "/operator/catalogue", tag = "catalogue",
    responses((status = OK, body = CatalogueRecords)), security(("operator" = []))
)]
async fn get_catalogue_records(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
) -> ApiResult<Json<CatalogueRecords>> {
    let snapshot = state
        .catalogue_cache
        .get_current_snapshot(&state.pool)
        .await?;
    let existing = &snapshot.records;
    let mut records = existing.clone();
    // Deleting a grade or a colour leaves its images in the model's document.
    for model in &mut records.models {
        let id = model.id;
        model.details.exterior_images.retain(|image| {
            existing.has_grade(id, image.grade_id)
                && existing.has_colour(id, image.colour_id, ColourKind::Body)
        });
        model
            .details
            .interior_images
            .retain(|image| existing.has_colour(id, image.colour_id, ColourKind::Interior));
    }
    Ok(Json(records))
}

fn validate_model_exists(change: &CatalogueChange, model_id: ModelId) -> ApiResult<()> {
    let model = change.snapshot.records.find_model(model_id);
    model
        .map(drop)
        .map_err(|error| ApiError::invalid_field("modelId", error.detail))
}

/// Saved quotes rely on an item's model and kind.
fn validate_unchanged<T: PartialEq>(field: &str, stored: T, requested: T) -> ApiResult<()> {
    if stored != requested {
        return Err(ApiError::invalid_field(
            field,
            format!("{field} cannot change after creation"),
        ));
    }
    Ok(())
}

/// Quotes and the price history refer to every item that has had a published price.
async fn validate_never_priced(
    change: &mut CatalogueChange,
    price_list: &str,
    id: Uuid,
) -> ApiResult<()> {
    let version = sqlx::query_scalar!(
        "SELECT max(version) FROM price_tables WHERE prices -> $1 ? $2",
        price_list,
        id.to_string()
    )
    .fetch_one(&mut *change.transaction)
    .await?;
    match version {
        None => Ok(()),
        Some(version) => {
            let detail = format!("{id} is in price table version {version}; deactivate it instead");
            Err(ApiError::conflict(RequestErrorCode::RecordInUse, detail)
                .with_parameter("usedBy", "price_tables"))
        }
    }
}
