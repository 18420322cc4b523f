//! Exchanges a mailed link or code for the address that it proves.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::{PgConnection, Postgres, Transaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::AccountErrorCode;
use super::email_requests::AccountRole;
use super::sessions::hash_token;
use crate::error::{ApiError, ApiResult};
use crate::input::{Email, create_match_key, define_string, has_digits};
use crate::language::Language;
use crate::state::AppState;

const CODE_LENGTH: usize = 6;
const MAX_CODE_ATTEMPTS: i32 = 5;

define_string!(
    /// Six digits.
    #[derive(ToSchema)]
    SignInCode,
    parse_code
);

/// Either the link's `token`, or `email` and `code`.
#[derive(Deserialize, ToSchema)]
pub struct VerifyRequest {
    token: Option<String>,
    email: Option<Email>,
    code: Option<SignInCode>,
}

pub struct VerifiedAddress {
    pub email: Email,
    pub language: Language,
}

/// Marks the sign-in request as used in the returned transaction, which the caller commits with
/// the new session.
pub async fn consume_sign_in_request(
    state: &AppState,
    role: AccountRole,
    request: VerifyRequest,
) -> ApiResult<(Transaction<'static, Postgres>, VerifiedAddress)> {
    let request_id = match (request.token, request.email, request.code) {
        (Some(token), _, _) => find_request_by_token(state, role, &token).await?,
        (None, Some(email), Some(code)) => find_request_by_code(state, role, &email, &code).await?,
        (None, Some(_), None) => {
            return Err(ApiError::invalid_field("code", "email requires code"));
        }
        (None, None, _) => {
            return Err(ApiError::invalid_field(
                "token",
                "token, or email and code, is required",
            ));
        }
    };
    let mut transaction = state.pool.begin().await?;
    let address = mark_request_used(&mut transaction, request_id, state.now()).await?;
    Ok((transaction, address))
}

pub fn create_invalid_link_error() -> ApiError {
    ApiError::unprocessable(
        AccountErrorCode::SignInLinkInvalid,
        "token",
        "token is unknown",
    )
}

async fn find_request_by_token(
    state: &AppState,
    role: AccountRole,
    token: &str,
) -> ApiResult<Uuid> {
    let request = sqlx::query!(
        "SELECT id, expires_at, used_at FROM sign_in_requests WHERE token_hash = $1 AND role = $2",
        hash_token(token),
        role as AccountRole,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_invalid_link_error)?;
    if request.used_at.is_none() && request.expires_at <= state.now() {
        let detail = format!("token expired at {}", request.expires_at);
        return Err(ApiError::unprocessable(
            AccountErrorCode::SignInLinkExpired,
            "token",
            detail,
        ));
    }
    Ok(request.id)
}

/// An attempt counts against every open request of the address, because mail can arrive out of
/// order. It is committed before the comparison, so concurrent guesses cannot exceed the limit.
async fn find_request_by_code(
    state: &AppState,
    role: AccountRole,
    email: &Email,
    code: &SignInCode,
) -> ApiResult<Uuid> {
    let requests = sqlx::query!(
        "UPDATE sign_in_requests SET code_attempt_count = code_attempt_count + 1
         WHERE id IN (SELECT id FROM sign_in_requests
                      WHERE email = $1 AND role = $2 AND used_at IS NULL AND expires_at > $3 AND code_attempt_count < $4
                      ORDER BY id FOR UPDATE)
         RETURNING id, code_hash, code_attempt_count",
        email.as_str(), role as AccountRole, state.now(), MAX_CODE_ATTEMPTS,
    )
    .fetch_all(&state.pool)
    .await?;
    let code_hash = Some(hash_token(code.as_str()));
    if let Some(request) = requests
        .iter()
        .find(|request| request.code_hash == code_hash)
    {
        return Ok(request.id);
    }
    let remaining_attempt_count = requests
        .iter()
        .map(|request| MAX_CODE_ATTEMPTS - request.code_attempt_count)
        .max();
    Err(match remaining_attempt_count {
        Some(count @ 1..) => ApiError::unprocessable(
            AccountErrorCode::SignInCodeIncorrect,
            "code",
            "code is incorrect",
        )
        .with_parameter("remainingAttemptCount", count),
        _ => ApiError::unprocessable(
            AccountErrorCode::SignInCodeExpired,
            "code",
            format!("code is expired or used, or reached MAX_CODE_ATTEMPTS {MAX_CODE_ATTEMPTS}"),
        ),
    })
}

async fn mark_request_used(
    connection: &mut PgConnection,
    request_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<VerifiedAddress> {
    sqlx::query_as!(
        VerifiedAddress,
        r#"UPDATE sign_in_requests SET used_at = $2 WHERE id = $1 AND used_at IS NULL
           RETURNING email AS "email: _", language AS "language: _""#,
        request_id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::unprocessable(
            AccountErrorCode::SignInLinkUsed,
            "token",
            "token is already used",
        )
    })
}

fn parse_code(input: &str) -> Result<String, String> {
    let code = create_match_key(input);
    if !has_digits(&code, CODE_LENGTH) {
        return Err(format!("text is not {CODE_LENGTH} digits"));
    }
    Ok(code)
}
