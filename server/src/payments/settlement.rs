use sqlx::PgConnection;

use super::cancellation::mark_payment_failed;
use super::model::load_payment;
use super::refunds::update_refund_to_decide;
use super::target::update_target_status;
use super::transfer::TRANSFER_PERIOD;
use super::{Payment, PaymentFailureReason, PaymentId, PaymentStatus, PaymentTarget};
use crate::error::ApiResult;
use crate::live::publish_update;
use crate::orders::Cause;
use crate::state::AppState;

/// Derives the payment's status, its refund to decide and its target's status from the ledger.
/// It is idempotent, and `target` must be locked.
pub(super) async fn settle_payment(
    state: &AppState,
    connection: &mut PgConnection,
    target: &PaymentTarget,
    payment_id: PaymentId,
    cause: Cause<'_>,
) -> ApiResult<()> {
    let mut payment = load_payment(connection, payment_id).await?;
    let status = derive_status(&payment, target.is_cancelled);
    if status != payment.status {
        update_status(state, connection, payment_id, status).await?;
        payment.status = status;
        if !target.is_cancelled {
            update_target_status(state, connection, &payment, cause).await?;
        }
    }
    update_refund_to_decide(state, connection, target, &payment).await?;
    publish_update(connection, target.user_id, target.live_topic).await
}

fn derive_status(payment: &Payment, is_target_cancelled: bool) -> PaymentStatus {
    use PaymentStatus::{Failed, Pending, Refunded, Succeeded};

    let is_covered = payment.received_jpy >= payment.amount_jpy;
    let is_fully_refunded = payment.refunded_jpy == payment.received_jpy;
    match payment.status {
        Failed | Refunded => payment.status,
        _ if is_covered && is_fully_refunded => Refunded,
        _ if is_covered => Succeeded,
        _ if is_target_cancelled => Failed,
        _ => Pending,
    }
}

async fn update_status(
    state: &AppState,
    connection: &mut PgConnection,
    payment_id: PaymentId,
    status: PaymentStatus,
) -> ApiResult<()> {
    if status == PaymentStatus::Failed {
        let reason = PaymentFailureReason::OrderCancelled;
        return mark_payment_failed(connection, payment_id, reason, state.now()).await;
    }
    // A payment returns to pending only when a transfer is reversed, and gets a new deadline.
    let due_at = (status == PaymentStatus::Pending).then(|| state.now() + TRANSFER_PERIOD);
    sqlx::query!(
        "UPDATE payments SET status = $2, due_at = coalesce($3, due_at) WHERE id = $1",
        payment_id.0,
        status as PaymentStatus,
        due_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
