use axum::extract::State;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::AccountErrorCode;
use super::apple::exchange_authorization_code;
use super::identity_tokens::{IdentityClaims, IdentityProvider};
use super::sessions::{CustomerSession, create_customer_session};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::language::Language;
use crate::state::AppState;
use crate::users::{UserId, create_user_if_absent, find_or_create_user};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(sign_in_with_apple))
        .routes(routes!(sign_in_with_google))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AppleSignInRequest {
    identity_token: String,
    authorization_code: String,
    language: Language,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GoogleSignInRequest {
    identity_token: String,
    language: Language,
}

struct Identity {
    provider: IdentityProvider,
    claims: IdentityClaims,
    apple_refresh_token: Option<String>,
}

/// Exchange Apple's credential for a session, creating the account if needed.
#[utoipa::path(post, path = "/auth/apple", tag = "auth", request_body = AppleSignInRequest, responses((status = OK, body = CustomerSession)))]
async fn sign_in_with_apple(
    State(state): State<AppState>,
    Json(request): Json<AppleSignInRequest>,
) -> ApiResult<Json<CustomerSession>> {
    let config = &state.config.auth;
    if config.apple.is_none() {
        return Err(create_disabled_error("APPLE_PRIVATE_KEY"));
    }
    let provider = IdentityProvider::Apple;
    let claims = state
        .identity_client
        .verify_token(
            provider,
            &request.identity_token,
            &config.app_id,
            state.now(),
        )
        .await?;
    let refresh_token =
        exchange_authorization_code(&state, &request.authorization_code, &claims.sub).await?;
    let identity = Identity {
        provider,
        claims,
        apple_refresh_token: Some(refresh_token),
    };
    sign_in_with_identity(&state, identity, request.language).await
}

/// Exchange Google's identity token for a session, creating the account if needed.
#[utoipa::path(post, path = "/auth/google", tag = "auth", request_body = GoogleSignInRequest, responses((status = OK, body = CustomerSession)))]
async fn sign_in_with_google(
    State(state): State<AppState>,
    Json(request): Json<GoogleSignInRequest>,
) -> ApiResult<Json<CustomerSession>> {
    let Some(audience) = &state.config.auth.google_web_client_id else {
        return Err(create_disabled_error("GOOGLE_WEB_CLIENT_ID"));
    };
    let provider = IdentityProvider::Google;
    let claims = state
        .identity_client
        .verify_token(provider, &request.identity_token, audience, state.now())
        .await?;
    let identity = Identity {
        provider,
        claims,
        apple_refresh_token: None,
    };
    sign_in_with_identity(&state, identity, request.language).await
}

async fn sign_in_with_identity(
    state: &AppState,
    identity: Identity,
    language: Language,
) -> ApiResult<Json<CustomerSession>> {
    let mut transaction = state.pool.begin().await?;
    // The lock excludes account deletion, which would otherwise miss this session and token.
    let linked_user_id = sqlx::query_scalar!(
        "SELECT users.id FROM identities JOIN users ON users.id = user_id
         WHERE provider = $1 AND subject = $2 AND deleted_at IS NULL FOR KEY SHARE OF users",
        identity.provider as IdentityProvider,
        identity.claims.sub,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let user_id = match linked_user_id {
        Some(user_id) => user_id.into(),
        None => resolve_user_by_email(state, &mut transaction, &identity, language).await?,
    };
    sqlx::query!(
        "INSERT INTO identities (provider, subject, user_id, apple_refresh_token) VALUES ($1, $2, $3, $4)
         ON CONFLICT (provider, subject) DO UPDATE SET apple_refresh_token = $4",
        identity.provider as IdentityProvider, identity.claims.sub, user_id.0, identity.apple_refresh_token,
    )
    .execute(&mut *transaction)
    .await?;
    let session = create_customer_session(&mut transaction, user_id, state.now()).await?;
    transaction.commit().await?;
    Ok(Json(session))
}

/// A verified address creates an account, but joins an existing one only if the provider hosts it.
async fn resolve_user_by_email(
    state: &AppState,
    connection: &mut PgConnection,
    identity: &Identity,
    language: Language,
) -> ApiResult<UserId> {
    let create_error =
        |detail| ApiError::conflict(AccountErrorCode::IdentityNeedsEmailSignIn, detail);
    let email = identity
        .claims
        .get_verified_email()
        .ok_or_else(|| create_error("identityToken has no verified email"))?;
    if identity.claims.is_email_hosted_by(identity.provider) {
        return find_or_create_user(connection, email, language, state.now()).await;
    }
    create_user_if_absent(connection, email, language, state.now())
        .await?
        .ok_or_else(|| {
            create_error("email has an account, and the provider is not authoritative for it")
        })
}

fn create_disabled_error(variable: &str) -> ApiError {
    ApiError::conflict(
        AccountErrorCode::IdentityProviderDisabled,
        format!("{variable} is unset"),
    )
}
