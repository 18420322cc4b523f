//! An order as the payments module sees it.

use sqlx::PgConnection;

use super::contract::describe_delivery_timing;
use super::mail::send_status_notice;
use super::model::{Order, lock_order};
use super::status::Progress;
use super::transition::apply_transition;
use super::{Cause, OrderId, OrderStatus};
use crate::error::ApiResult;
use crate::language::{Language, LocalizedText};
use crate::live::LiveTopic;
use crate::payments::{AmountDue, PaymentKind, PaymentStatus, PaymentTarget, list_target_payments};
use crate::state::AppState;

impl Order {
    pub fn get_amount_due(&self) -> Option<AmountDue> {
        let (kind, amount_jpy) = match self.status {
            OrderStatus::AwaitingDeposit => (PaymentKind::Deposit, self.deposit_jpy),
            OrderStatus::BalanceDue => (PaymentKind::Balance, self.get_balance()),
            _ => return None,
        };
        Some(AmountDue { kind, amount_jpy })
    }

    pub fn to_payment_target(&self) -> PaymentTarget {
        PaymentTarget {
            id: self.id.0,
            user_id: self.user_id,
            number: self.order_number.clone(),
            payer_name_kana: self.buyer.name_kana.clone(),
            amount_due: self.get_amount_due(),
            is_cancelled: self.status == OrderStatus::Cancelled,
            allows_reversal: self.status.allows_reversal(),
            product_name: LocalizedText::new(
                self.car.format_name(Language::Ja),
                self.car.format_name(Language::En),
            ),
            delivery_timing: describe_delivery_timing(&self.car),
            app_path: format!("orders/{}", self.id),
            live_topic: LiveTopic::Orders,
        }
    }
}

pub async fn lock_payment_target(
    connection: &mut PgConnection,
    order_id: OrderId,
) -> ApiResult<PaymentTarget> {
    Ok(lock_order(connection, order_id).await?.to_payment_target())
}

/// Moves the order, forward or back, to the status that its payments and registration give.
pub async fn apply_payments(
    state: &AppState,
    connection: &mut PgConnection,
    order_id: OrderId,
    cause: Cause<'_>,
) -> ApiResult<()> {
    let mut order = lock_order(connection, order_id).await?;
    let payments = list_target_payments(connection, order_id.0).await?;
    let has_succeeded = |kind| {
        payments
            .iter()
            .any(|payment| payment.kind == kind && payment.status == PaymentStatus::Succeeded)
    };
    let progress = Progress {
        is_deposit_paid: has_succeeded(PaymentKind::Deposit),
        is_registered: order.chassis_number.is_some(),
        is_balance_paid: has_succeeded(PaymentKind::Balance),
    };
    let initial_status = order.status;
    while let Some(status) = progress.find_next_status(order.status) {
        apply_transition(state, connection, &mut order, status, cause).await?;
    }
    // Only the final status is mailed: one that was passed through asks for money already paid.
    if order.status != initial_status {
        send_status_notice(state, connection, &order, cause).await?;
    }
    Ok(())
}
