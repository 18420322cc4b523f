use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::settlement::settle_payment;
use super::target::lock_payment;
use super::{
    Payment, PaymentErrorCode, PaymentFailureReason, PaymentId, PaymentMethod, PaymentStatus,
    PaymentTarget, list_target_payments,
};
use crate::error::{ApiError, ApiResult};
use crate::money::Yen;
use crate::orders::{Actor, Cause};
use crate::state::AppState;

/// Fails the pending payments of a cancelled target, and opens refunds for the money received.
pub async fn cancel_target_payments(
    state: &AppState,
    connection: &mut PgConnection,
    target: &PaymentTarget,
    cause: Cause<'_>,
) -> ApiResult<()> {
    for payment in list_target_payments(connection, target.id).await? {
        settle_payment(state, connection, target, payment.id, cause).await?;
    }
    Ok(())
}

/// Ends a payment for which no money has arrived or can be taken.
pub(super) async fn abandon_unpaid_payment(
    state: &AppState,
    connection: &mut PgConnection,
    payment_id: PaymentId,
) -> ApiResult<()> {
    let (target, payment) = lock_payment(connection, payment_id).await?;
    if payment.status == PaymentStatus::Failed {
        return Ok(());
    }
    validate_cancellable(&payment)?;
    if payment.received_jpy > Yen::ZERO {
        let detail = format!("payment {payment_id} has received {}", payment.received_jpy);
        let error = ApiError::conflict(PaymentErrorCode::TransferPartlyReceived, detail);
        return Err(error.with_parameter("receivedJpy", payment.received_jpy));
    }
    let reason = PaymentFailureReason::Abandoned;
    mark_payment_failed(connection, payment_id, reason, state.now()).await?;
    let cause = Cause::new(Actor::Customer);
    settle_payment(state, connection, &target, payment_id, cause).await
}

/// A card payment is decided by its provider: replacing it meanwhile could charge twice.
pub(super) fn validate_cancellable(payment: &Payment) -> ApiResult<()> {
    if payment.status != PaymentStatus::Pending {
        let detail = format!("payment {} has status {:?}", payment.id, payment.status);
        return Err(ApiError::conflict(
            PaymentErrorCode::PaymentNotPending,
            detail,
        ));
    }
    if payment.method == Some(PaymentMethod::Card) {
        let detail = format!("payment {} is waiting for its provider", payment.id);
        return Err(ApiError::conflict(
            PaymentErrorCode::PaymentInProgress,
            detail,
        ));
    }
    Ok(())
}

pub(super) async fn mark_payment_failed(
    connection: &mut PgConnection,
    payment_id: PaymentId,
    reason: PaymentFailureReason,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE payments SET status = 'failed', failure_reason = $2, failed_at = $3 WHERE id = $1",
        payment_id.0,
        reason as PaymentFailureReason,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
