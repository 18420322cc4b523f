use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::client_address::ClientAddress;
use super::email_requests::{AccountRole, create_sign_in_request};
use super::email_verification::{
    VerifyRequest, consume_sign_in_request, create_invalid_link_error,
};
use super::sessions::{CustomerSession, SessionOwner, create_customer_session, create_session};
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json};
use crate::input::Email;
use crate::language::Language;
use crate::state::AppState;
use crate::users::find_or_create_user;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(request_email_link))
        .routes(routes!(verify_email_link))
        .routes(routes!(request_operator_email_link))
        .routes(routes!(verify_operator_email_link))
}

#[derive(Deserialize, ToSchema)]
struct EmailLinkRequest {
    email: Email,
    language: Language,
}

#[derive(Serialize, ToSchema)]
struct OperatorSession {
    token: String,
}

/// Mail a customer a sign-in link and code.
#[utoipa::path(post, path = "/auth/email-link", tag = "auth", request_body = EmailLinkRequest, responses((status = NO_CONTENT)))]
async fn request_email_link(
    State(state): State<AppState>,
    ClientAddress(client_address): ClientAddress,
    Json(request): Json<EmailLinkRequest>,
) -> ApiResult<StatusCode> {
    create_sign_in_request(
        &state,
        AccountRole::Customer,
        &request.email,
        request.language,
        client_address,
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchange a link's token or a code for a customer's session, creating the account if needed.
#[utoipa::path(post, path = "/auth/verify", tag = "auth", request_body = VerifyRequest, responses((status = OK, body = CustomerSession)))]
async fn verify_email_link(
    State(state): State<AppState>,
    Json(request): Json<VerifyRequest>,
) -> ApiResult<Json<CustomerSession>> {
    let (mut transaction, address) =
        consume_sign_in_request(&state, AccountRole::Customer, request).await?;
    let user_id = find_or_create_user(
        &mut transaction,
        &address.email,
        address.language,
        state.now(),
    )
    .await?;
    let session = create_customer_session(&mut transaction, user_id, state.now()).await?;
    transaction.commit().await?;
    Ok(Json(session))
}

/// Mail an operator a sign-in link and code. Any other address gets the same response and no mail.
#[utoipa::path(post, path = "/auth/operator/email-link", tag = "auth", request_body = EmailLinkRequest, responses((status = NO_CONTENT)))]
async fn request_operator_email_link(
    State(state): State<AppState>,
    ClientAddress(client_address): ClientAddress,
    Json(request): Json<EmailLinkRequest>,
) -> ApiResult<StatusCode> {
    create_sign_in_request(
        &state,
        AccountRole::Operator,
        &request.email,
        request.language,
        client_address,
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchange a link's token or a code for an operator's session.
#[utoipa::path(post, path = "/auth/operator/verify", tag = "auth", request_body = VerifyRequest, responses((status = OK, body = OperatorSession)))]
async fn verify_operator_email_link(
    State(state): State<AppState>,
    Json(request): Json<VerifyRequest>,
) -> ApiResult<Json<OperatorSession>> {
    let (mut transaction, address) =
        consume_sign_in_request(&state, AccountRole::Operator, request).await?;
    // The lock makes a concurrent deactivation wait, and then delete this session too.
    let operator_id = sqlx::query_scalar!(
        "SELECT id FROM operators WHERE email = $1 AND is_active FOR SHARE",
        address.email.as_str()
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_invalid_link_error)?;
    let token = create_session(
        &mut transaction,
        SessionOwner::Operator(operator_id.into()),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(OperatorSession { token }))
}
