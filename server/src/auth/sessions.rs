use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::operators::OperatorId;
use crate::state::AppState;
use crate::users::{User, UserId, load_user};

const USER_SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);
const OPERATOR_SESSION_LIFETIME: TimeDelta = TimeDelta::hours(12);
/// A user's session is extended at most this often, so that most requests write nothing.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::hours(1);

#[derive(Clone, Copy, Debug)]
pub enum SessionOwner {
    User(UserId),
    Operator(OperatorId),
}

#[derive(Serialize, ToSchema)]
pub struct CustomerSession {
    token: String,
    user: User,
}

pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

/// Returns the new session's token. Only its hash is stored.
pub async fn create_session(
    connection: &mut PgConnection,
    owner: SessionOwner,
    now: DateTime<Utc>,
) -> ApiResult<String> {
    let token = generate_token();
    let (user_id, operator_id, lifetime) = match owner {
        SessionOwner::User(id) => (Some(id.0), None, USER_SESSION_LIFETIME),
        SessionOwner::Operator(id) => (None, Some(id.0), OPERATOR_SESSION_LIFETIME),
    };
    sqlx::query!(
        "INSERT INTO sessions (token_hash, user_id, operator_id, expires_at) VALUES ($1, $2, $3, $4)",
        hash_token(&token), user_id, operator_id, now + lifetime,
    )
    .execute(connection)
    .await?;
    Ok(token)
}

pub async fn create_customer_session(
    connection: &mut PgConnection,
    user_id: UserId,
    now: DateTime<Utc>,
) -> ApiResult<CustomerSession> {
    Ok(CustomerSession {
        token: create_session(connection, SessionOwner::User(user_id), now).await?,
        user: load_user(connection, user_id).await?,
    })
}

pub async fn delete_expired_sessions(state: &AppState) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= $1", state.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}

pub async fn find_session_owner(state: &AppState, token: &str) -> ApiResult<Option<SessionOwner>> {
    let token_hash = hash_token(token);
    let now = state.now();
    let session = sqlx::query!(
        "SELECT user_id, operator_id, expires_at FROM sessions WHERE token_hash = $1 AND expires_at > $2",
        token_hash, now,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(session) = session else {
        return Ok(None);
    };
    let Some(user_id) = session.user_id else {
        return Ok(session
            .operator_id
            .map(|id| SessionOwner::Operator(id.into())));
    };
    let expires_at = now + USER_SESSION_LIFETIME;
    if expires_at - session.expires_at > RENEWAL_INTERVAL {
        sqlx::query!(
            "UPDATE sessions SET expires_at = $2 WHERE token_hash = $1",
            token_hash,
            expires_at
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(Some(SessionOwner::User(user_id.into())))
}
