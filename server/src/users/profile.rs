use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::UserId;
use super::store::create_deleted_error;
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json};
use crate::input::{BankAccount, KanaName, Name, Phone};
use crate::language::Language;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_current_user))
        .routes(routes!(update_profile))
        .routes(routes!(update_language))
        .routes(routes!(update_payout_account))
}

/// `nameKanji`, `nameKana` and `phone` are all `null` until the user enters them.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: UserId,
    email: String,
    #[schema(required)]
    name_kanji: Option<String>,
    #[schema(required)]
    name_kana: Option<String>,
    #[schema(required)]
    phone: Option<String>,
    /// The language of mail.
    language: Language,
    referral_code: String,
    /// Where refunds and rewards are paid.
    #[schema(required, value_type = Option<BankAccount>)]
    payout_account: Option<sqlx::types::Json<BankAccount>>,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileRequest {
    name_kanji: Name,
    name_kana: KanaName,
    phone: Phone,
}

#[derive(Deserialize, ToSchema)]
struct LanguageRequest {
    language: Language,
}

pub async fn load_user(executor: impl PgExecutor<'_>, user_id: UserId) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, email AS "email!", name_kanji, name_kana, phone, language AS "language: Language",
                  referral_code, payout_account AS "payout_account: _", created_at
           FROM users WHERE id = $1 AND deleted_at IS NULL"#,
        user_id.0,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(create_deleted_error)
}

/// Get the signed-in customer.
#[utoipa::path(get, path = "/me", tag = "users", security(("customer" = [])), responses((status = OK, body = User)))]
async fn get_current_user(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
) -> ApiResult<Json<User>> {
    Ok(Json(load_user(&state.pool, user_id).await?))
}

/// Save the customer's name and phone number.
#[utoipa::path(
    put, path = "/me/profile", tag = "users", security(("customer" = [])),
    request_body = ProfileRequest, responses((status = OK, body = User)),
)]
async fn update_profile(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(request): Json<ProfileRequest>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users SET name_kanji = $2, name_kana = $3, phone = $4 WHERE id = $1 AND deleted_at IS NULL",
        user_id.0, request.name_kanji.as_str(), request.name_kana.as_str(), request.phone.as_str(),
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_user(&state.pool, user_id).await?))
}

/// Save the language of the customer's mail.
#[utoipa::path(
    put, path = "/me/language", tag = "users", security(("customer" = [])),
    request_body = LanguageRequest, responses((status = OK, body = User)),
)]
async fn update_language(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(request): Json<LanguageRequest>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users SET language = $2 WHERE id = $1",
        user_id.0,
        request.language as Language
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_user(&state.pool, user_id).await?))
}

/// Save the bank account to which refunds and rewards are paid.
#[utoipa::path(
    put, path = "/me/payout-account", tag = "users", security(("customer" = [])),
    request_body = BankAccount, responses((status = OK, body = User)),
)]
async fn update_payout_account(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(account): Json<BankAccount>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users SET payout_account = $2 WHERE id = $1 AND deleted_at IS NULL",
        user_id.0,
        json!(account),
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_user(&state.pool, user_id).await?))
}
