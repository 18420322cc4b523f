use axum::extract::State;
use axum::http::StatusCode;
use serde_json::json;
use utoipa_axum::routes;

use super::{validate_model_exists, validate_never_priced, validate_unchanged};
use crate::auth::AuthenticatedOperator;
use crate::catalogue::grade_details::GradeDetails;
use crate::catalogue::records::{GradeRecord, GradeUpdate};
use crate::catalogue::{CatalogueChange, GradeId, LeadTime};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_grade))
        .routes(routes!(update_grade, delete_grade))
}

/// Create a grade.
#[utoipa::path(
    post, path = "/operator/grades", tag = "catalogue", request_body = GradeDetails,
    responses((status = CREATED, body = GradeRecord)), security(("operator" = []))
)]
async fn create_grade(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(details): Json<GradeDetails>,
) -> ApiResult<(StatusCode, Json<GradeRecord>)> {
    let change = CatalogueChange::begin(&state, operator_id).await?;
    validate_model_exists(&change, details.model_id)?;
    validate_lead_time("leadTime.maxWeeks", details.lead_time)?;
    let record = save_grade(change, "create_grade", GradeId::generate(), details).await?;
    Ok((StatusCode::CREATED, Json(record)))
}

/// Replace the details of a grade.
#[utoipa::path(
    put, path = "/operator/grades/{id}", tag = "catalogue", params(("id" = GradeId, Path)),
    request_body = GradeUpdate, responses((status = OK, body = GradeRecord)), security(("operator" = []))
)]
async fn update_grade(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<GradeId>,
    Json(GradeUpdate { version, details }): Json<GradeUpdate>,
) -> ApiResult<Json<GradeRecord>> {
    let change = CatalogueChange::begin(&state, operator_id).await?;
    let stored = change.snapshot.records.find_grade(id)?;
    stored.validate_version(version)?;
    validate_unchanged("details.modelId", stored.details.model_id, details.model_id)?;
    validate_lead_time("details.leadTime.maxWeeks", details.lead_time)?;
    Ok(Json(save_grade(change, "update_grade", id, details).await?))
}

/// Delete a grade that has never had a published price.
#[utoipa::path(
    delete, path = "/operator/grades/{id}", tag = "catalogue", params(("id" = GradeId, Path)),
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn delete_grade(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<GradeId>,
) -> ApiResult<StatusCode> {
    let mut change = CatalogueChange::begin(&state, operator_id).await?;
    let details = json!(change.snapshot.records.find_grade(id)?.details);
    validate_never_priced(&mut change, "grades", id.0).await?;
    sqlx::query!("DELETE FROM grades WHERE id = $1", id.0)
        .execute(&mut *change.transaction)
        .await?;
    change.commit_change("delete_grade", id, details).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn save_grade(
    mut change: CatalogueChange,
    action: &str,
    id: GradeId,
    details: GradeDetails,
) -> ApiResult<GradeRecord> {
    let record = sqlx::query_as!(
        GradeRecord,
        r#"INSERT INTO grades (id, details) VALUES ($1, $2)
           ON CONFLICT (id) DO UPDATE SET details = $2, version = grades.version + 1
           RETURNING id, version, details AS "details: _""#,
        id.0,
        json!(details),
    )
    .fetch_one(&mut *change.transaction)
    .await?;
    change.commit_change(action, id, details).await?;
    Ok(record)
}

fn validate_lead_time(field: &str, lead_time: Option<LeadTime>) -> ApiResult<()> {
    match lead_time {
        Some(LeadTime {
            min_weeks,
            max_weeks,
        }) if max_weeks < min_weeks => Err(ApiError::invalid_field(
            field,
            format!("maxWeeks {max_weeks} is less than minWeeks {min_weeks}"),
        )),
        _ => Ok(()),
    }
}
