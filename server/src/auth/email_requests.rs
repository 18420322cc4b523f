//! Requests for sign-in mail, and their rate limits.

use std::net::IpAddr;

use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::AccountErrorCode;
use crate::error::{ApiError, ApiResult};
use crate::input::Email;
use crate::jobs::{Job, enqueue_job};
use crate::language::Language;
use crate::state::AppState;

pub const LINK_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const RATE_LIMIT_WINDOW: TimeDelta = TimeDelta::minutes(15);
const MAX_SIGN_IN_MAILS_PER_ADDRESS: u32 = 5;
/// An expired request is kept this long, so that its link is reported as expired, not as invalid.
const RETENTION_PERIOD: TimeDelta = TimeDelta::days(1);

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "account_role", rename_all = "snake_case")]
pub enum AccountRole {
    Customer,
    Operator,
}

/// Does the same work whether or not `email` has an account, so that the response reveals nothing.
pub async fn create_sign_in_request(
    state: &AppState,
    role: AccountRole,
    email: &Email,
    language: Language,
    client_address: IpAddr,
) -> ApiResult<()> {
    let now = state.now();
    let client_address = client_address.to_string();
    let mut transaction = state.pool.begin().await?;
    // Serializes the counts below across instances. Every caller locks in this order.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(1, hashtext($1)) AS email, pg_advisory_xact_lock(2, hashtext($2)) AS client",
        email.as_str(), client_address,
    )
    .execute(&mut *transaction)
    .await?;
    // A limit of N is reached while the Nth newest request is inside the window.
    let blocking = sqlx::query!(
        "SELECT (SELECT created_at FROM sign_in_requests WHERE email = $1 AND created_at > $5
                 ORDER BY created_at DESC OFFSET $2::bigint - 1 LIMIT 1) AS address_request_at,
                (SELECT created_at FROM sign_in_requests WHERE client_address = $3 AND created_at > $5
                 ORDER BY created_at DESC OFFSET $4::bigint - 1 LIMIT 1) AS client_request_at",
        email.as_str(), i64::from(MAX_SIGN_IN_MAILS_PER_ADDRESS),
        client_address, i64::from(state.config.auth.max_sign_in_mails_per_client),
        now - RATE_LIMIT_WINDOW,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if let Some(created_at) = blocking.address_request_at {
        let limit = format!("MAX_SIGN_IN_MAILS_PER_ADDRESS {MAX_SIGN_IN_MAILS_PER_ADDRESS}");
        return Err(create_limit_error(&limit, created_at, now));
    }
    if let Some(created_at) = blocking.client_request_at {
        let limit = format!(
            "MAX_SIGN_IN_MAILS_PER_CLIENT {}",
            state.config.auth.max_sign_in_mails_per_client
        );
        return Err(create_limit_error(&limit, created_at, now));
    }

    let request_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO sign_in_requests (id, role, email, language, client_address, created_at, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        request_id, role as AccountRole, email.as_str(), language as Language, client_address, now, now + LINK_LIFETIME,
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_job(&mut transaction, &Job::SendSignInMail { request_id }).await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_expired_requests(state: &AppState) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM sign_in_requests WHERE expires_at < $1",
        state.now() - RETENTION_PERIOD
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

fn create_limit_error(
    limit: &str,
    blocking_request_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> ApiError {
    let delay = blocking_request_at + RATE_LIMIT_WINDOW - now;
    let detail = format!(
        "request count in {} minutes exceeds {limit}",
        RATE_LIMIT_WINDOW.num_minutes()
    );
    ApiError::new(
        StatusCode::TOO_MANY_REQUESTS,
        AccountErrorCode::TooManySignInRequests,
        detail,
    )
    .with_parameter(
        "retryAfterMinutes",
        delay.num_milliseconds().unsigned_abs().div_ceil(60_000),
    )
}
