//! The queries on `users` that other areas need.

use chrono::{DateTime, Utc};
use rand::seq::IndexedRandom;
use sqlx::{PgConnection, PgExecutor};

use super::UserId;
use crate::auth::{AccountErrorCode, create_unauthenticated_error};
use crate::error::{ApiError, ApiResult};
use crate::input::Email;
use crate::language::Language;

/// Without 0, O, 1 and I, which look alike.
const REFERRAL_CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const REFERRAL_CODE_LENGTH: usize = 8;

pub struct Buyer {
    pub email: String,
    pub language: Language,
    pub name_kanji: String,
    pub name_kana: String,
    pub phone: String,
}

pub struct Recipient {
    pub email: String,
    pub language: Language,
    /// `None` until the user enters a profile.
    pub name_kanji: Option<String>,
}

pub async fn find_or_create_user(
    connection: &mut PgConnection,
    email: &Email,
    language: Language,
    now: DateTime<Utc>,
) -> ApiResult<UserId> {
    Ok(upsert_user(connection, email, language, now).await?.0)
}

/// Returns `None` if `email` already has an account.
pub async fn create_user_if_absent(
    connection: &mut PgConnection,
    email: &Email,
    language: Language,
    now: DateTime<Utc>,
) -> ApiResult<Option<UserId>> {
    let (user_id, is_new) = upsert_user(connection, email, language, now).await?;
    Ok(is_new.then_some(user_id))
}

/// Until the transaction ends, excludes account deletion and the user's other locking requests.
/// Call this before creating anything for the user.
pub async fn lock_user(connection: &mut PgConnection, user_id: UserId) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE",
        user_id.0
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(create_deleted_error)?;
    Ok(())
}

/// Takes the lock of `lock_user`, and returns the user's complete profile.
pub async fn lock_buyer(connection: &mut PgConnection, user_id: UserId) -> ApiResult<Buyer> {
    let user = sqlx::query!(
        r#"SELECT email AS "email!", language AS "language: Language", name_kanji, name_kana, phone
           FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE"#,
        user_id.0,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(create_deleted_error)?;
    let (Some(name_kanji), Some(name_kana), Some(phone)) =
        (user.name_kanji, user.name_kana, user.phone)
    else {
        let detail = format!("user {user_id} has not entered a name and phone number");
        return Err(ApiError::conflict(
            AccountErrorCode::ProfileIncomplete,
            detail,
        ));
    };
    Ok(Buyer {
        email: user.email,
        language: user.language,
        name_kanji,
        name_kana,
        phone,
    })
}

/// Returns `None` for a deleted account, which receives no mail.
pub async fn find_recipient(
    executor: impl PgExecutor<'_>,
    user_id: UserId,
) -> ApiResult<Option<Recipient>> {
    Ok(sqlx::query_as!(
        Recipient,
        r#"SELECT email AS "email!", language AS "language: _", name_kanji FROM users WHERE id = $1 AND deleted_at IS NULL"#,
        user_id.0,
    )
    .fetch_optional(executor)
    .await?)
}

/// For a request that was authenticated just before its account was deleted.
pub(super) fn create_deleted_error() -> ApiError {
    create_unauthenticated_error("the account of this session is deleted")
}

/// Returns the user's id, and whether the user is new. The row is locked in both cases.
async fn upsert_user(
    connection: &mut PgConnection,
    email: &Email,
    language: Language,
    now: DateTime<Utc>,
) -> ApiResult<(UserId, bool)> {
    let new_id = UserId::generate();
    let id = sqlx::query_scalar!(
        "INSERT INTO users (id, email, language, referral_code, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (email) DO UPDATE SET language = users.language RETURNING id",
        new_id.0, email.as_str(), language as Language, generate_referral_code(), now,
    )
    .fetch_one(connection)
    .await?;
    Ok((id.into(), id == new_id.0))
}

pub fn is_referral_code(text: &str) -> bool {
    text.len() == REFERRAL_CODE_LENGTH
        && text
            .bytes()
            .all(|byte| REFERRAL_CODE_ALPHABET.contains(&byte))
}

fn generate_referral_code() -> String {
    let mut rng = rand::rng();
    (0..REFERRAL_CODE_LENGTH)
        .filter_map(|_| REFERRAL_CODE_ALPHABET.choose(&mut rng))
        .map(|&byte| char::from(byte))
        .collect()
}
