use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::routes;

use super::ApiRouter;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(check_health))
}

/// Check that the server can reach its database.
#[utoipa::path(get, path = "/health", tag = "service", responses((status = OK)))]
async fn check_health(State(state): State<AppState>) -> ApiResult<StatusCode> {
    sqlx::query_scalar!("SELECT 1")
        .fetch_one(&state.pool)
        .await?;
    Ok(StatusCode::OK)
}
