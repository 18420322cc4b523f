use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use utoipa_axum::routes;

use super::extractors::read_bearer_token;
use super::sessions::hash_token;
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::live::publish_session_revocation;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(sign_out))
}

/// Revoke the request's session. Repeating the request succeeds.
#[utoipa::path(
    post, path = "/auth/sign-out", tag = "auth", security(("customer" = []), ("operator" = [])),
    responses((status = NO_CONTENT)),
)]
async fn sign_out(State(state): State<AppState>, headers: HeaderMap) -> ApiResult<StatusCode> {
    let token_hash = hash_token(read_bearer_token(&headers)?.token());
    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "DELETE FROM sessions WHERE token_hash = $1 RETURNING user_id",
        token_hash
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(user_id) = user_id.flatten() {
        publish_session_revocation(&mut transaction, user_id.into()).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
