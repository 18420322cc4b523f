//! An order with its events, payments and refunds, and what follows from them.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use sqlx::types::Json;

use super::delivery_window::DeliveryWindow;
use super::inspection::InspectionResult;
use super::model::{OFFER_PERIOD, Order};
use super::registration_documents::RegistrationDocument;
use super::transition::OrderEvent;
use super::{OrderId, OrderStatus};
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult};
use crate::input::BankAccount;
use crate::money::Yen;
use crate::payments::{Payment, Refund};
use crate::referrals::ReferralStatus;
use crate::users::UserId;

/// Lets a customer whose payment fails around the deadline start another.
const PAYMENT_RETRY_PERIOD: TimeDelta = TimeDelta::days(1);
pub const MIN_DELIVERY_DELAY: TimeDelta = TimeDelta::days(14);

/// A row of the order_aggregates view.
#[derive(Deserialize)]
pub struct OrderAggregate {
    pub order: Order,
    pub events: Vec<OrderEvent>,
    pub payments: Vec<Payment>,
    pub refunds: Vec<Refund>,
    pub delivery_windows: Vec<DeliveryWindow>,
    pub registration_documents: Vec<RegistrationDocument>,
    pub inspection_results: Vec<InspectionResult>,
    pub referral_status: Option<ReferralStatus>,
    pub payout_account: Option<BankAccount>,
}

impl OrderAggregate {
    /// The sum of the order's ledger entries.
    pub fn get_paid_amount(&self) -> Yen {
        self.payments.iter().map(Payment::get_net_amount).sum()
    }

    /// An overpayment is refunded, so it does not lower this.
    pub fn get_due_amount(&self) -> Yen {
        if self.order.status == OrderStatus::Cancelled {
            return Yen::ZERO;
        }
        self.order.total_jpy - self.payments.iter().map(Payment::get_applied_amount).sum()
    }

    /// The confirmed, unfinished payment of the amount that the order has due.
    pub fn find_payment_in_progress(&self) -> Option<&Payment> {
        let kind = self.order.get_amount_due()?.kind;
        let mut payments = self.payments.iter();
        payments.find(|payment| payment.kind == kind && payment.is_in_progress())
    }

    /// When the order is cancelled unless the customer signs it or starts its deposit.
    pub fn get_expiry(&self) -> Option<DateTime<Utc>> {
        let is_waiting = matches!(
            self.order.status,
            OrderStatus::AwaitingSignature | OrderStatus::AwaitingDeposit
        );
        if !is_waiting || self.find_payment_in_progress().is_some() {
            return None;
        }
        let failure_times = self
            .payments
            .iter()
            .filter_map(Payment::get_confirmed_failure_time);
        failure_times
            .map(|failed_at| failed_at + PAYMENT_RETRY_PERIOD)
            .chain([self.order.status_changed_at + OFFER_PERIOD])
            .max()
    }

    /// The current estimate, which every order has once it has been confirmed.
    pub fn get_delivery_window(&self) -> ApiResult<&DeliveryWindow> {
        let window = self.delivery_windows.last();
        window.ok_or_else(|| ApiError::not_found("delivery window of order", self.order.id))
    }

    /// `None` unless the order is paid in full and not yet delivered.
    pub fn get_earliest_delivery_date(&self) -> Option<NaiveDate> {
        let is_deliverable = matches!(
            self.order.status,
            OrderStatus::PaidInFull | OrderStatus::DeliveryScheduled
        );
        let mut events = self.events.iter();
        let payment_event = events.rfind(|event| event.status == OrderStatus::PaidInFull)?;
        is_deliverable.then(|| to_business_date(payment_event.created_at) + MIN_DELIVERY_DELAY)
    }
}

pub async fn load_aggregate(
    connection: &mut PgConnection,
    order_id: OrderId,
) -> ApiResult<OrderAggregate> {
    let aggregate = sqlx::query_scalar!(
        r#"SELECT aggregate AS "aggregate!: Json<OrderAggregate>" FROM order_aggregates WHERE id = $1"#,
        order_id.0,
    )
    .fetch_optional(connection)
    .await?;
    let Json(aggregate) = aggregate.ok_or_else(|| ApiError::not_found("order", order_id))?;
    Ok(aggregate)
}

pub async fn load_own_aggregate(
    connection: &mut PgConnection,
    user_id: UserId,
    order_id: OrderId,
) -> ApiResult<OrderAggregate> {
    let aggregate = load_aggregate(connection, order_id).await?;
    if aggregate.order.user_id != user_id {
        return Err(ApiError::not_found("order", order_id));
    }
    Ok(aggregate)
}
