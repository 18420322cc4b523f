use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::lifecycle::{ReferralRole, RewardId};
use super::{REWARD_JPY, ReferralCode, ReferralStatus, validate_referral_code};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Page, PageRequest, Query};
use crate::money::Yen;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(check_referral_code))
        .routes(routes!(list_referrals))
}

/// One party's side of a referral. It says nothing about the other party or the order.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReferralReward {
    id: RewardId,
    role: ReferralRole,
    status: ReferralStatus,
    reward_jpy: Yen,
    #[schema(required)]
    paid_date: Option<NaiveDate>,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReferralCheckRequest {
    referral_code: ReferralCode,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReferralCheck {
    referral_code: ReferralCode,
    reward_jpy: Yen,
}

/// Check that the customer can use a referral code on a new order.
#[utoipa::path(
    post, path = "/referrals/check", tag = "referrals", security(("customer" = [])),
    request_body = ReferralCheckRequest, responses((status = OK, body = ReferralCheck)),
)]
async fn check_referral_code(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(request): Json<ReferralCheckRequest>,
) -> ApiResult<Json<ReferralCheck>> {
    let mut connection = state.pool.acquire().await?;
    validate_referral_code(&mut connection, user_id, &request.referral_code).await?;
    Ok(Json(ReferralCheck {
        referral_code: request.referral_code,
        reward_jpy: REWARD_JPY,
    }))
}

/// List the customer's referrals, as referrer and as referee, newest first.
#[utoipa::path(
    get, path = "/referrals", tag = "referrals", security(("customer" = [])),
    params(PageRequest), responses((status = OK, body = Page<ReferralReward>)),
)]
async fn list_referrals(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<ReferralReward>>> {
    let rewards = sqlx::query_as!(
        ReferralReward,
        r#"SELECT id AS "id!", role AS "role!: _", status AS "status!: _", reward_jpy AS "reward_jpy!",
                  paid_date, created_at AS "created_at!"
           FROM reward_details WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3"#,
        user_id.0,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(rewards, |reward| reward.id.0)))
}
