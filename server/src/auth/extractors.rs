use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, StatusCode};
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};

use super::sessions::{SessionOwner, find_session_owner};
use crate::error::{ApiError, ApiResult, RequestErrorCode};
use crate::operators::OperatorId;
use crate::state::AppState;
use crate::users::UserId;

pub struct AuthenticatedUser(pub UserId);

pub struct AuthenticatedOperator(pub OperatorId);

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        match authenticate_request(state, &parts.headers).await? {
            SessionOwner::User(user_id) => Ok(Self(user_id)),
            SessionOwner::Operator(_) => Err(create_forbidden_error("a customer")),
        }
    }
}

impl FromRequestParts<AppState> for AuthenticatedOperator {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        match authenticate_request(state, &parts.headers).await? {
            SessionOwner::Operator(operator_id) => Ok(Self(operator_id)),
            SessionOwner::User(_) => Err(create_forbidden_error("an operator")),
        }
    }
}

pub async fn authenticate_request(
    state: &AppState,
    headers: &HeaderMap,
) -> ApiResult<SessionOwner> {
    find_session_owner(state, read_bearer_token(headers)?.token())
        .await?
        .ok_or_else(|| create_unauthenticated_error("the bearer token is unknown or expired"))
}

pub fn read_bearer_token(headers: &HeaderMap) -> ApiResult<Authorization<Bearer>> {
    headers
        .typed_get()
        .ok_or_else(|| create_unauthenticated_error("the Authorization header has no bearer token"))
}

pub fn create_unauthenticated_error(detail: &str) -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        RequestErrorCode::Unauthenticated,
        detail,
    )
}

fn create_forbidden_error(role: &str) -> ApiError {
    let detail = format!("this route requires the session of {role}");
    ApiError::new(StatusCode::FORBIDDEN, RequestErrorCode::Forbidden, detail)
}
