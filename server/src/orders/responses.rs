//! What a customer sees of an order.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::{PgConnection, Postgres, Transaction};
use utoipa::ToSchema;

use super::aggregate::{OrderAggregate, load_aggregate};
use super::delivery::list_offered_dates;
use super::delivery_window::DeliveryWindow;
use super::inspection::InspectionResult;
use super::model::Order;
use super::next_step::{NextStep, find_next_step};
use super::registration_documents::RegistrationDocument;
use super::transition::OrderEvent;
use super::{OrderId, OrderStatus};
use crate::error::ApiResult;
use crate::http::Json;
use crate::money::Yen;
use crate::payments::{Payment, Refund};
use crate::quotes::CarDescription;
use crate::referrals::ReferralStatus;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderSummary {
    pub id: OrderId,
    order_number: String,
    status: OrderStatus,
    car: CarDescription,
    total_jpy: Yen,
    paid_jpy: Yen,
    due_jpy: Yen,
    #[schema(required)]
    next_step: Option<NextStep>,
    created_at: DateTime<Utc>,
}

impl OrderSummary {
    pub fn new(aggregate: OrderAggregate, now: DateTime<Utc>) -> Self {
        Self {
            paid_jpy: aggregate.get_paid_amount(),
            due_jpy: aggregate.get_due_amount(),
            next_step: find_next_step(&aggregate, now),
            id: aggregate.order.id,
            order_number: aggregate.order.order_number,
            status: aggregate.order.status,
            car: aggregate.order.car,
            total_jpy: aggregate.order.total_jpy,
            created_at: aggregate.order.created_at,
        }
    }
}

/// What the customer's and the operator's views of an order share.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderRecord {
    #[serde(flatten)]
    pub order: Order,
    balance_jpy: Yen,
    /// Money received, less reversals and refunds.
    paid_jpy: Yen,
    /// The part of the total that is still unpaid; 0 once cancelled.
    due_jpy: Yen,
    #[schema(required)]
    next_step: Option<NextStep>,
    /// When the order is cancelled unless it is signed, or its deposit is started.
    #[schema(required)]
    expires_at: Option<DateTime<Utc>>,
    #[schema(required)]
    referral_status: Option<ReferralStatus>,
    /// Oldest first, as are `payments` and `refunds`.
    events: Vec<OrderEvent>,
    payments: Vec<Payment>,
    refunds: Vec<Refund>,
    /// Every estimate since the deposit. The last is the current one.
    delivery_windows: Vec<DeliveryWindow>,
    /// Empty before the deposit.
    registration_documents: Vec<RegistrationDocument>,
    /// By delivery date, then by item.
    inspection_results: Vec<InspectionResult>,
}

impl OrderRecord {
    pub fn new(aggregate: OrderAggregate, now: DateTime<Utc>) -> Self {
        Self {
            balance_jpy: aggregate.order.get_balance(),
            paid_jpy: aggregate.get_paid_amount(),
            due_jpy: aggregate.get_due_amount(),
            next_step: find_next_step(&aggregate, now),
            expires_at: aggregate.get_expiry(),
            referral_status: aggregate.referral_status,
            order: aggregate.order,
            events: aggregate.events,
            payments: aggregate.payments,
            refunds: aggregate.refunds,
            delivery_windows: aggregate.delivery_windows,
            registration_documents: aggregate.registration_documents,
            inspection_results: aggregate.inspection_results,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderDetail {
    #[serde(flatten)]
    record: OrderRecord,
    /// Empty unless the status is `paid_in_full`.
    offered_delivery_dates: Vec<NaiveDate>,
    can_sign: bool,
    can_pay_deposit: bool,
    can_pay_balance: bool,
    can_set_up_delivery: bool,
    can_send_documents: bool,
    can_inspect: bool,
    can_cancel: bool,
    /// A refund is open, and the customer has no payout account.
    needs_payout_account: bool,
}

pub async fn build_order_detail(
    state: &AppState,
    connection: &mut PgConnection,
    mut aggregate: OrderAggregate,
) -> ApiResult<OrderDetail> {
    // The reason for a reversal is internal, and may name another customer.
    for event in &mut aggregate.events {
        if !matches!(
            event.status,
            OrderStatus::Cancelled | OrderStatus::DeliveryScheduled
        ) {
            event.reason = None;
        }
    }
    let status = aggregate.order.status;
    let has_open_refund = aggregate.refunds.iter().any(Refund::is_open);
    Ok(OrderDetail {
        offered_delivery_dates: list_offered_dates(connection, &aggregate, state.now()).await?,
        can_sign: status == OrderStatus::AwaitingSignature,
        can_pay_deposit: status == OrderStatus::AwaitingDeposit,
        can_pay_balance: status == OrderStatus::BalanceDue,
        can_set_up_delivery: status.allows_customer_delivery_change(),
        can_send_documents: status == OrderStatus::Confirmed,
        can_inspect: aggregate.find_inspection_due_date(state.now()).is_some(),
        can_cancel: status.can_transition_to(OrderStatus::Cancelled),
        needs_payout_account: has_open_refund && aggregate.payout_account.is_none(),
        record: OrderRecord::new(aggregate, state.now()),
    })
}

/// Commits a customer's change, and responds with the order as that change left it.
pub async fn commit_customer_change(
    state: &AppState,
    mut transaction: Transaction<'_, Postgres>,
    order_id: OrderId,
) -> ApiResult<Json<OrderDetail>> {
    let aggregate = load_aggregate(&mut transaction, order_id).await?;
    let detail = build_order_detail(state, &mut transaction, aggregate).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}
