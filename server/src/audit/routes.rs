use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedOperator;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Page, PageRequest, Query};
use crate::operators::OperatorId;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_audit_entries))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuditEntry {
    id: Uuid,
    operator_id: OperatorId,
    operator_name: String,
    action: String,
    /// The identifier of the record that changed.
    subject: String,
    details: Value,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct AuditFilter {
    operator_id: Option<Uuid>,
}

/// List operators' changes, newest first.
#[utoipa::path(
    get, path = "/operator/audit-entries", tag = "operators", security(("operator" = [])),
    params(PageRequest, AuditFilter), responses((status = OK, body = Page<AuditEntry>)),
)]
async fn list_audit_entries(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(page): Query<PageRequest>,
    Query(filter): Query<AuditFilter>,
) -> ApiResult<Json<Page<AuditEntry>>> {
    let entries = sqlx::query_as!(
        AuditEntry,
        "SELECT entry.id, operator_id, operators.name AS operator_name, action, subject, details, entry.created_at
         FROM audit_entries AS entry JOIN operators ON operators.id = operator_id
         WHERE entry.id < $1 AND ($3::uuid IS NULL OR operator_id = $3) ORDER BY entry.id DESC LIMIT $2",
        page.get_cursor(), page.get_query_limit(), filter.operator_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(entries, |entry| entry.id)))
}
