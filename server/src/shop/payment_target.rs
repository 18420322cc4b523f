//! A shop order as the payments module sees it.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::model::{ShopOrder, ShopOrderId, ShopOrderStatus, lock_shop_order};
use super::terms::describe_delivery_timing;
use crate::error::ApiResult;
use crate::language::{Language, LocalizedText};
use crate::live::LiveTopic;
use crate::payments::{AmountDue, Payment, PaymentKind, PaymentStatus, PaymentTarget};

impl ShopOrder {
    pub fn to_payment_target(&self) -> PaymentTarget {
        let amount_due = AmountDue {
            kind: PaymentKind::Shop,
            amount_jpy: self.total_jpy,
        };
        PaymentTarget {
            id: self.id.0,
            user_id: self.user_id,
            number: self.order_number.clone(),
            payer_name_kana: self.buyer.name_kana.clone(),
            amount_due: (self.status == ShopOrderStatus::AwaitingPayment).then_some(amount_due),
            is_cancelled: self.status == ShopOrderStatus::Cancelled,
            allows_reversal: self.status.allows_reversal(),
            product_name: LocalizedText::new(
                self.format_items(Language::Ja),
                self.format_items(Language::En),
            ),
            delivery_timing: describe_delivery_timing(),
            app_path: format!("shop-orders/{}", self.id),
            live_topic: LiveTopic::ShopOrders,
        }
    }

    fn format_items(&self, language: Language) -> String {
        let items = self.items.iter();
        let lines =
            items.map(|item| format!("{} × {}", item.name.get_text(language), item.quantity));
        Vec::from_iter(lines).join(language.select_text("、", ", "))
    }
}

pub async fn lock_payment_target(
    connection: &mut PgConnection,
    order_id: ShopOrderId,
) -> ApiResult<PaymentTarget> {
    Ok(lock_shop_order(connection, order_id)
        .await?
        .to_payment_target())
}

/// Marks the locked order paid when `payment` has succeeded, and unpaid after a reversal.
pub async fn apply_payment(
    connection: &mut PgConnection,
    payment: &Payment,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let (status, paid_at) = match payment.status {
        PaymentStatus::Succeeded => (ShopOrderStatus::Paid, Some(now)),
        _ => (ShopOrderStatus::AwaitingPayment, None),
    };
    sqlx::query!(
        "UPDATE shop_orders SET status = $2, paid_at = $3, version = version + 1 WHERE id = $1",
        payment.target_id,
        status as ShopOrderStatus,
        paid_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
