//! What a payment pays for. This is the only file of the module that knows the kinds of target.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::load_payment;
use super::{Payment, PaymentId, PaymentKind};
use crate::error::ApiResult;
use crate::language::LocalizedText;
use crate::live::LiveTopic;
use crate::money::Yen;
use crate::orders::{self, Cause};
use crate::shop;
use crate::state::AppState;
use crate::users::UserId;

/// A target whose row the current transaction has locked.
pub struct PaymentTarget {
    pub id: Uuid,
    pub user_id: UserId,
    pub number: String,
    pub payer_name_kana: String,
    /// The payment that the target's status is waiting for.
    pub amount_due: Option<AmountDue>,
    pub is_cancelled: bool,
    pub allows_reversal: bool,
    pub product_name: LocalizedText,
    pub delivery_timing: LocalizedText,
    /// The path of the target's screen in an app link.
    pub app_path: String,
    pub live_topic: LiveTopic,
}

#[derive(Clone, Copy)]
pub struct AmountDue {
    pub kind: PaymentKind,
    pub amount_jpy: Yen,
}

pub(super) async fn lock_target(
    connection: &mut PgConnection,
    kind: PaymentKind,
    target_id: Uuid,
) -> ApiResult<PaymentTarget> {
    match kind {
        PaymentKind::Deposit | PaymentKind::Balance => {
            orders::lock_payment_target(connection, target_id.into()).await
        }
        PaymentKind::Shop => shop::lock_payment_target(connection, target_id.into()).await,
    }
}

/// Brings the status of the payment's target into line with its payments.
pub(super) async fn update_target_status(
    state: &AppState,
    connection: &mut PgConnection,
    payment: &Payment,
    cause: Cause<'_>,
) -> ApiResult<()> {
    match payment.kind {
        PaymentKind::Deposit | PaymentKind::Balance => {
            orders::apply_payments(state, connection, payment.target_id.into(), cause).await
        }
        PaymentKind::Shop => shop::apply_payment(connection, payment, state.now()).await,
    }
}

/// Locks the payment's target, and returns both as they are under that lock.
pub(super) async fn lock_payment(
    connection: &mut PgConnection,
    payment_id: PaymentId,
) -> ApiResult<(PaymentTarget, Payment)> {
    let payment = load_payment(connection, payment_id).await?;
    lock_loaded_payment(connection, payment).await
}

/// `lock_payment` for a caller that has already read the payment without the lock.
pub(super) async fn lock_loaded_payment(
    connection: &mut PgConnection,
    payment: Payment,
) -> ApiResult<(PaymentTarget, Payment)> {
    let target = lock_target(connection, payment.kind, payment.target_id).await?;
    Ok((target, load_payment(connection, payment.id).await?))
}
