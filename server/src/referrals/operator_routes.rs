use axum::extract::State;
use axum::response::NoContent;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::types::Json as SqlJson;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::lifecycle::{APP_PATH, ReferralRole, RewardId};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::BankAccount;
use crate::live::{LiveTopic, publish_update};
use crate::money::Yen;
use crate::orders::{Notice, OrderErrorCode};
use crate::payments::{PayoutRequest, validate_booked_date};
use crate::state::AppState;
use crate::users::UserId;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_rewards))
        .routes(routes!(record_reward_payout))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct RewardFilter {
    is_paid: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OperatorReward {
    id: RewardId,
    role: ReferralRole,
    reward_jpy: Yen,
    #[schema(required)]
    paid_date: Option<NaiveDate>,
    order_id: Uuid,
    order_number: String,
    /// `null`, as is `email`, for a deleted account.
    #[schema(required)]
    name_kanji: Option<String>,
    #[schema(required)]
    email: Option<String>,
    #[schema(required, value_type = Option<BankAccount>)]
    payout_account: Option<SqlJson<BankAccount>>,
}

/// List earned rewards with the accounts to pay them to.
#[utoipa::path(
    get, path = "/operator/rewards", tag = "referrals", security(("operator" = [])),
    params(RewardFilter, PageRequest), responses((status = OK, body = Page<OperatorReward>)),
)]
async fn list_rewards(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(filter): Query<RewardFilter>,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<OperatorReward>>> {
    // A referrer who deleted their account before the delivery cannot be paid.
    let rewards = sqlx::query_as!(
        OperatorReward,
        r#"SELECT reward.id AS "id!", role AS "role!: _", reward_jpy AS "reward_jpy!", paid_date,
                  order_id AS "order_id!", order_number, name_kanji, email, payout_account AS "payout_account: _"
           FROM reward_details reward
           JOIN users ON users.id = reward.user_id JOIN orders ON orders.id = reward.order_id
           WHERE reward.status = 'earned' AND (paid_date IS NOT NULL OR users.deleted_at IS NULL)
             AND ($3::boolean IS NULL OR (paid_date IS NOT NULL) = $3) AND reward.id < $1
           ORDER BY reward.id DESC LIMIT $2"#,
        page.get_cursor(),
        page.get_query_limit(),
        filter.is_paid,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(rewards, |reward| reward.id.0)))
}

/// Record that an earned reward has been paid.
#[utoipa::path(
    post, path = "/operator/rewards/{id}/payout", tag = "referrals", security(("operator" = [])),
    params(("id" = RewardId, Path)), request_body = PayoutRequest, responses((status = NO_CONTENT)),
)]
async fn record_reward_payout(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(reward_id): Path<RewardId>,
    Json(PayoutRequest { paid_date }): Json<PayoutRequest>,
) -> ApiResult<NoContent> {
    let now = state.now();
    validate_booked_date(paid_date, "paidDate", now)?;
    let mut transaction = state.pool.begin().await?;
    let reward = sqlx::query!(
        r#"UPDATE rewards SET paid_date = $2 FROM referrals
           WHERE rewards.id = $1 AND referrals.id = referral_id AND status = 'earned' AND paid_date IS NULL
           RETURNING user_id AS "user_id: UserId", reward_jpy AS "reward_jpy: Yen""#,
        reward_id.0,
        paid_date,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        let detail = format!("no earned and unpaid reward has id {reward_id}");
        ApiError::conflict(OrderErrorCode::RewardNotPayable, detail)
    })?;
    if let Some(notice) = Notice::start(&state, &mut transaction, reward.user_id, APP_PATH).await? {
        let date = notice.language.format_date(paid_date);
        notice
            .with_subject(
                "紹介特典をお振り込みしました",
                "We have paid your referral reward",
            )
            .with_paragraph(
                "ご紹介ありがとうございました。",
                "Thank you for the referral.",
            )
            .with_detail("特典", "Reward", reward.reward_jpy)
            .with_detail("お振込日", "Date paid", date)
            .send_notice(&mut transaction)
            .await?;
    }
    publish_update(&mut transaction, reward.user_id, LiveTopic::Referrals).await?;
    let (action, details) = ("record_reward_payout", json!({ "paidDate": paid_date }));
    record_audit_entry(
        &mut transaction,
        operator_id,
        action,
        reward_id,
        details,
        now,
    )
    .await?;
    transaction.commit().await?;
    Ok(NoContent)
}
