//! Apple's token endpoints. Apple requires that deleting an account revokes its token.

use anyhow::Context;
use chrono::TimeDelta;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;

use super::AccountErrorCode;
use super::identity_tokens::APPLE_ISSUER;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::UserId;

const CLIENT_SECRET_LIFETIME: TimeDelta = TimeDelta::minutes(5);
const REVOCATION_BATCH_SIZE: i64 = 50;

#[derive(Deserialize)]
#[serde(untagged)]
enum TokenResponse {
    Success {
        refresh_token: String,
        id_token: String,
    },
    Failure {
        error: String,
    },
}

#[derive(Deserialize)]
struct SubjectClaim {
    sub: String,
}

/// Returns the refresh token of `subject`. A code is single-use, so this also refuses a replay.
pub async fn exchange_authorization_code(
    state: &AppState,
    code: &str,
    subject: &str,
) -> ApiResult<String> {
    let response = async {
        let fields = [("grant_type", "authorization_code"), ("code", code)];
        anyhow::Ok(post_form(state, "token", fields).await?.json().await?)
    };
    let create_code_error = |detail| {
        ApiError::unprocessable(
            AccountErrorCode::IdentityTokenInvalid,
            "authorizationCode",
            detail,
        )
    };
    match response
        .await
        .map_err(|error| ApiError::unavailable("Apple", error))?
    {
        TokenResponse::Success {
            refresh_token,
            id_token,
        } => {
            // This token came directly from Apple over TLS, so its signature adds nothing.
            let claims: SubjectClaim = jsonwebtoken::dangerous::insecure_decode_claims(id_token)
                .map_err(ApiError::internal)?;
            if claims.sub != subject {
                return Err(create_code_error(
                    "authorizationCode and identityToken have different subjects",
                ));
            }
            Ok(refresh_token)
        }
        TokenResponse::Failure { error } if error == "invalid_grant" => Err(create_code_error(
            "authorizationCode is unknown, used or expired",
        )),
        TokenResponse::Failure { error } => Err(ApiError::unavailable("Apple", error)),
    }
}

/// Deletes the user's identities, and queues the revocation of their Apple tokens.
pub async fn unlink_identities(connection: &mut PgConnection, user_id: UserId) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM identities WHERE user_id = $1 RETURNING apple_refresh_token)
         INSERT INTO apple_revocations (refresh_token)
         SELECT apple_refresh_token FROM deleted WHERE apple_refresh_token IS NOT NULL",
        user_id.0,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stops at the first failure. The order is random, so a token that always fails blocks no other.
pub async fn revoke_queued_tokens(state: &AppState) -> anyhow::Result<()> {
    let revocations = sqlx::query!(
        "SELECT id, refresh_token FROM apple_revocations ORDER BY random() LIMIT $1",
        REVOCATION_BATCH_SIZE
    )
    .fetch_all(&state.pool)
    .await?;
    for revocation in revocations {
        let fields = [
            ("token_type_hint", "refresh_token"),
            ("token", &revocation.refresh_token),
        ];
        post_form(state, "revoke", fields)
            .await?
            .error_for_status()?;
        sqlx::query!("DELETE FROM apple_revocations WHERE id = $1", revocation.id)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}

async fn post_form(
    state: &AppState,
    endpoint: &str,
    fields: [(&str, &str); 2],
) -> anyhow::Result<reqwest::Response> {
    let client_secret = create_client_secret(state)?;
    let credentials = [
        ("client_id", state.config.auth.app_id.as_str()),
        ("client_secret", &client_secret),
    ];
    let client = &state.identity_client;
    let url = format!("{}/auth/{endpoint}", client.endpoints.apple_base_url);
    Ok(client
        .http_client
        .post(url)
        .form(&[credentials, fields].concat())
        .send()
        .await?)
}

fn create_client_secret(state: &AppState) -> anyhow::Result<String> {
    let apple = state
        .config
        .auth
        .apple
        .as_ref()
        .context("APPLE_PRIVATE_KEY is unset")?;
    let key = EncodingKey::from_ec_pem(apple.private_key.as_bytes())
        .context("APPLE_PRIVATE_KEY is not a .p8 key")?;
    let mut header = Header::new(Algorithm::ES256);
    header.kid = Some(apple.key_id.clone());
    let claims = json!({
        "iss": apple.team_id,
        "sub": state.config.auth.app_id,
        "aud": APPLE_ISSUER,
        "iat": state.now().timestamp(),
        "exp": (state.now() + CLIENT_SECRET_LIFETIME).timestamp(),
    });
    Ok(jsonwebtoken::encode(&header, &claims, &key)?)
}
