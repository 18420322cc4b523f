use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::code::create_not_first_order_error;
use crate::error::{ApiResult, ConstraintExt};
use crate::id::define_id;
use crate::live::{LiveTopic, publish_update};
use crate::money::Yen;
use crate::orders::{Notice, OrderId};
use crate::state::AppState;
use crate::users::UserId;

pub const REWARD_JPY: Yen = Yen(30_000);
pub(super) const APP_PATH: &str = "referrals";

define_id!(RewardId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "referral_status", rename_all = "snake_case")]
pub enum ReferralStatus {
    Pending,
    Earned,
    Void,
}

#[derive(Clone, Copy, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "referral_role", rename_all = "snake_case")]
pub(super) enum ReferralRole {
    Referrer,
    Referee,
}

pub async fn create_referral(
    connection: &mut PgConnection,
    referrer_id: UserId,
    referee_id: UserId,
    order_id: OrderId,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH referral AS (
             INSERT INTO referrals (id, referrer_id, referee_id, order_id, reward_jpy, created_at)
             VALUES ($1, $2, $3, $4, $5, $6)
         )
         INSERT INTO rewards (id, referral_id, user_id, role) VALUES ($7, $1, $2, 'referrer'), ($8, $1, $3, 'referee')",
        Uuid::now_v7(),
        referrer_id.0,
        referee_id.0,
        order_id.0,
        REWARD_JPY.0,
        now,
        RewardId::generate().0,
        RewardId::generate().0,
    )
    .execute(&mut *connection)
    .await
    .on_constraint("referrals_referee_key", create_not_first_order_error)?;
    publish_update(connection, referrer_id, LiveTopic::Referrals).await?;
    publish_update(connection, referee_id, LiveTopic::Referrals).await
}

/// Gives the order's pending referral, if it has one, its final status.
pub async fn close_referral(
    state: &AppState,
    connection: &mut PgConnection,
    order_id: OrderId,
    status: ReferralStatus,
) -> ApiResult<()> {
    let referral = sqlx::query!(
        r#"UPDATE referrals SET status = $2 WHERE order_id = $1 AND status = 'pending'
           RETURNING referrer_id, referee_id, reward_jpy AS "reward_jpy: Yen""#,
        order_id.0,
        status as ReferralStatus,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(referral) = referral else {
        return Ok(());
    };
    for user_id in [referral.referrer_id, referral.referee_id].map(UserId) {
        publish_update(connection, user_id, LiveTopic::Referrals).await?;
        if status == ReferralStatus::Earned
            && let Some(notice) = Notice::start(state, connection, user_id, APP_PATH).await?
        {
            notice
                .with_subject("紹介特典が確定しました", "You have earned a referral reward")
                .with_paragraph(
                    "ご紹介によるお車の納車が完了しました。特典は、マイページにご登録の口座へお振り込みいたします。未登録の場合は、アプリからご登録ください。",
                    "The referred car has been delivered. We will transfer your reward to the bank account on My Page. If you have not added one, please do so in the app.",
                )
                .with_detail("特典", "Reward", referral.reward_jpy)
                .send_notice(connection)
                .await?;
        }
    }
    Ok(())
}
