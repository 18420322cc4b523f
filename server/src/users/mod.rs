use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::id::define_id;
use crate::input::Email;
use crate::language::Language;
use chrono::{DateTime, Utc};
use rand::seq::IndexedRandom;
use sqlx::PgConnection;

define_id!(UserId);

/// Without 0, O, 1 and I, which look alike.
const REFERRAL_CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const REFERRAL_CODE_LENGTH: usize = 8;

pub async fn find_or_create_user(
    connection: &mut PgConnection,
    email: &Email,
    language: Language,
    now: DateTime<Utc>,
) -> ApiResult<UserId> {
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (id, email, language, referral_code, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id",
        UserId::generate().0, email.as_str(), language as Language, generate_referral_code(), now,
    ).fetch_one(connection).await?;
    Ok(user_id.into())
}

fn generate_referral_code() -> String {
    let mut rng = rand::rng();
    (0..REFERRAL_CODE_LENGTH)
        .filter_map(|_| REFERRAL_CODE_ALPHABET.choose(&mut rng))
        .map(|&byte| char::from(byte))
        .collect()
}

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
