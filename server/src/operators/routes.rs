use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::{OperatorId, insert_operator};
use crate::audit::record_audit_entry;
use crate::auth::{AccountErrorCode, AuthenticatedOperator, create_unauthenticated_error};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::{Email, Name};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_current_operator))
        .routes(routes!(list_operators, create_operator))
        .routes(routes!(update_operator))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Operator {
    id: OperatorId,
    email: String,
    name: String,
    /// An operator is deactivated and never deleted, because the audit log refers to it.
    is_active: bool,
    version: i32,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, Deserialize, ToSchema)]
struct CreateOperatorRequest {
    email: Email,
    name: Name,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateOperatorRequest {
    name: Name,
    is_active: bool,
    version: i32,
}

/// Get the signed-in operator.
#[utoipa::path(get, path = "/operator/me", tag = "operators", security(("operator" = [])), responses((status = OK, body = Operator)))]
async fn get_current_operator(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
) -> ApiResult<Json<Operator>> {
    Ok(Json(load_operator(&state.pool, operator_id).await?))
}

/// List operators, newest first.
#[utoipa::path(
    get, path = "/operator/operators", tag = "operators", security(("operator" = [])),
    params(PageRequest), responses((status = OK, body = Page<Operator>)),
)]
async fn list_operators(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<Operator>>> {
    let operators = sqlx::query_as!(
        Operator,
        "SELECT id, email, name, is_active, version, created_at FROM operators WHERE id < $1 ORDER BY id DESC LIMIT $2",
        page.get_cursor(), page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(operators, |operator| operator.id.0)))
}

/// Create an operator, who can then sign in by email.
#[utoipa::path(
    post, path = "/operator/operators", tag = "operators", security(("operator" = [])),
    request_body = CreateOperatorRequest, responses((status = OK, body = Operator)),
)]
async fn create_operator(
    State(state): State<AppState>,
    AuthenticatedOperator(actor_id): AuthenticatedOperator,
    Json(request): Json<CreateOperatorRequest>,
) -> ApiResult<Json<Operator>> {
    let mut transaction = state.pool.begin().await?;
    let id = insert_operator(&mut transaction, &request.email, &request.name, state.now()).await?;
    record_audit_entry(
        &mut transaction,
        actor_id,
        "create_operator",
        id,
        json!(request),
        state.now(),
    )
    .await?;
    let operator = load_operator(&mut *transaction, id).await?;
    transaction.commit().await?;
    Ok(Json(operator))
}

/// Rename, deactivate or reactivate an operator. Deactivation ends the operator's sessions.
#[utoipa::path(
    put, path = "/operator/operators/{id}", tag = "operators", security(("operator" = [])),
    params(("id" = OperatorId, Path)),
    request_body = UpdateOperatorRequest, responses((status = OK, body = Operator)),
)]
async fn update_operator(
    State(state): State<AppState>,
    AuthenticatedOperator(actor_id): AuthenticatedOperator,
    Path(id): Path<OperatorId>,
    Json(request): Json<UpdateOperatorRequest>,
) -> ApiResult<Json<Operator>> {
    if id == actor_id && !request.is_active {
        let detail = "an operator cannot deactivate its own account";
        return Err(ApiError::unprocessable(
            AccountErrorCode::CannotDeactivateSelf,
            "isActive",
            detail,
        ));
    }
    let mut transaction = state.pool.begin().await?;
    // Locking both rows keeps two operators from deactivating each other at once.
    let locked_rows = sqlx::query!(
        "SELECT id, is_active FROM operators WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE",
        id.0,
        actor_id.0,
    )
    .fetch_all(&mut *transaction)
    .await?;
    if !locked_rows
        .iter()
        .any(|row| row.id == actor_id.0 && row.is_active)
    {
        return Err(create_unauthenticated_error(
            "the operator of this session is deactivated",
        ));
    }
    if load_operator(&mut *transaction, id).await?.version != request.version {
        return Err(ApiError::version_conflict("operator", id));
    }
    let operator = sqlx::query_as!(
        Operator,
        "WITH deleted_sessions AS (DELETE FROM sessions WHERE operator_id = $1 AND NOT $3)
         UPDATE operators SET name = $2, is_active = $3, version = version + 1 WHERE id = $1
         RETURNING id, email, name, is_active, version, created_at",
        id.0,
        request.name.as_str(),
        request.is_active,
    )
    .fetch_one(&mut *transaction)
    .await?;
    record_audit_entry(
        &mut transaction,
        actor_id,
        "update_operator",
        id,
        json!(request),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(operator))
}

async fn load_operator(executor: impl PgExecutor<'_>, id: OperatorId) -> ApiResult<Operator> {
    sqlx::query_as!(
        Operator,
        "SELECT id, email, name, is_active, version, created_at FROM operators WHERE id = $1",
        id.0
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("operator", id))
}
