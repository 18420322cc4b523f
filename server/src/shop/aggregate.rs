//! A shop order with its payments and refunds, and the responses that follow from them.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;

use super::model::{ShopOrder, ShopOrderId, ShopOrderStatus};
use super::terms::RESERVATION_PERIOD;
use crate::error::{ApiError, ApiResult};
use crate::input::BankAccount;
use crate::money::Yen;
use crate::payments::{Payment, Refund};

/// A row of the shop_order_aggregates view.
#[derive(Deserialize)]
pub struct ShopOrderAggregate {
    pub order: ShopOrder,
    pub payments: Vec<Payment>,
    pub refunds: Vec<Refund>,
    pub payout_account: Option<BankAccount>,
}

impl ShopOrderAggregate {
    /// The reservation runs from the checkout, or from the failure of a confirmed payment.
    pub fn get_expiry(&self) -> Option<DateTime<Utc>> {
        if self.order.status != ShopOrderStatus::AwaitingPayment
            || self.payments.iter().any(Payment::is_in_progress)
        {
            return None;
        }
        let payments = self.payments.iter();
        let failure_times = payments.filter_map(Payment::get_confirmed_failure_time);
        Some(failure_times.fold(self.order.created_at, Ord::max) + RESERVATION_PERIOD)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopOrderDetail {
    #[serde(flatten)]
    pub order: ShopOrder,
    /// Money received, less reversals and refunds.
    paid_jpy: Yen,
    /// When the order is cancelled unless a payment is started.
    #[schema(required)]
    expires_at: Option<DateTime<Utc>>,
    /// Oldest first, as are `refunds`.
    payments: Vec<Payment>,
    refunds: Vec<Refund>,
    can_cancel: bool,
    /// A refund is open, and the customer has no payout account.
    needs_payout_account: bool,
}

impl From<ShopOrderAggregate> for ShopOrderDetail {
    fn from(aggregate: ShopOrderAggregate) -> Self {
        Self {
            paid_jpy: aggregate.payments.iter().map(Payment::get_net_amount).sum(),
            expires_at: aggregate.get_expiry(),
            can_cancel: aggregate.order.status.allows_cancellation(),
            needs_payout_account: aggregate.payout_account.is_none()
                && aggregate.refunds.iter().any(Refund::is_open),
            order: aggregate.order,
            payments: aggregate.payments,
            refunds: aggregate.refunds,
        }
    }
}

pub async fn load_aggregate(
    connection: &mut PgConnection,
    order_id: ShopOrderId,
) -> ApiResult<ShopOrderAggregate> {
    let aggregate = sqlx::query_scalar!(
        r#"SELECT aggregate AS "aggregate!: Json<ShopOrderAggregate>" FROM shop_order_aggregates WHERE id = $1"#,
        order_id.0,
    )
    .fetch_optional(connection)
    .await?;
    let Json(aggregate) = aggregate.ok_or_else(|| ApiError::not_found("shop order", order_id))?;
    Ok(aggregate)
}
