use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::users::UserId;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DeletionBlocker {
    OrderInProgress,
    /// A provider has not yet said whether it took the money for a cancelled order.
    PaymentInProgress,
    RefundOwed,
    RewardOwed,
}

/// Returns why the user's account cannot be deleted. The caller must hold the user's row lock.
pub async fn find_deletion_blocker(
    connection: &mut PgConnection,
    user_id: UserId,
) -> ApiResult<Option<DeletionBlocker>> {
    let row = sqlx::query!(
        r#"SELECT
           EXISTS (SELECT FROM orders WHERE user_id = $1 AND status NOT IN ('delivered', 'cancelled')) AS "has_order!",
           EXISTS (SELECT FROM provider_requests JOIN payments ON id = payment_id WHERE user_id = $1) AS "has_payment!",
           EXISTS (SELECT FROM refund_details WHERE user_id = $1 AND status IN ('to_decide', 'approved')) AS "has_refund!",
           EXISTS (SELECT FROM reward_details WHERE user_id = $1 AND status = 'earned' AND paid_date IS NULL) AS "has_reward!""#,
        user_id.0,
    )
    .fetch_one(connection)
    .await?;
    Ok([
        (DeletionBlocker::OrderInProgress, row.has_order),
        (DeletionBlocker::PaymentInProgress, row.has_payment),
        (DeletionBlocker::RefundOwed, row.has_refund),
        (DeletionBlocker::RewardOwed, row.has_reward),
    ]
    .into_iter()
    .find_map(|(blocker, applies)| applies.then_some(blocker)))
}
