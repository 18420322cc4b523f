use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::OrderStatus;
use super::delivery_window::plan_delivery;
use super::mail::send_status_notice;
use super::model::Order;
use crate::documents::issue_order_document;
use crate::error::ApiResult;
use crate::live::{LiveTopic, publish_update};
use crate::payments::cancel_target_payments;
use crate::referrals::{ReferralStatus, close_referral};
use crate::state::AppState;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "actor_role", rename_all = "snake_case")]
pub enum Actor {
    Customer,
    Operator,
    System,
}

/// Who makes a change, and why. The audit log names the operator.
#[derive(Clone, Copy)]
pub struct Cause<'a> {
    pub actor: Actor,
    pub reason: Option<&'a str>,
}

impl<'a> Cause<'a> {
    pub fn new(actor: Actor) -> Self {
        Self::with_reason(actor, None)
    }

    pub fn with_reason(actor: Actor, reason: Option<&'a str>) -> Self {
        Self { actor, reason }
    }
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct OrderEvent {
    /// The status that the order entered. It repeats when a delivery is rescheduled.
    pub status: OrderStatus,
    pub actor: Actor,
    #[schema(required)]
    pub reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

/// Changes the status of a locked order, and mails the customer.
pub async fn transition_order(
    state: &AppState,
    connection: &mut PgConnection,
    order: &mut Order,
    status: OrderStatus,
    cause: Cause<'_>,
) -> ApiResult<()> {
    apply_transition(state, connection, order, status, cause).await?;
    send_status_notice(state, connection, order, cause).await
}

/// The only function that changes a status. It also appends the event and applies the effects.
pub async fn apply_transition(
    state: &AppState,
    connection: &mut PgConnection,
    order: &mut Order,
    status: OrderStatus,
    cause: Cause<'_>,
) -> ApiResult<()> {
    order.require_status(order.status.can_transition_to(status))?;
    let now = state.now();
    order.status = status;
    order.status_changed_at = now;
    if status == OrderStatus::Cancelled {
        order.cancelled_reason = cause.reason.map(str::to_owned);
    }
    // A preferred date counts from the full payment, so a reversal of that payment removes it.
    if !matches!(
        status,
        OrderStatus::DeliveryScheduled | OrderStatus::Delivered
    ) {
        order.delivery_date = None;
    }
    sqlx::query!(
        "UPDATE orders SET status = $2, cancelled_reason = $3, delivery_date = $4,
             status_changed_at = $5, updated_at = $5, version = version + 1
         WHERE id = $1",
        order.id.0,
        status as OrderStatus,
        order.cancelled_reason,
        order.delivery_date,
        now,
    )
    .execute(&mut *connection)
    .await?;
    append_status_event(connection, order, cause).await?;

    match status {
        OrderStatus::Confirmed => plan_delivery(connection, order).await,
        OrderStatus::Delivered => {
            close_referral(state, connection, order.id, ReferralStatus::Earned).await
        }
        OrderStatus::Cancelled => {
            close_referral(state, connection, order.id, ReferralStatus::Void).await?;
            let target = order.to_payment_target();
            // Boxed because settling a payment of an order in progress calls this function.
            Box::pin(cancel_target_payments(state, connection, &target, cause)).await
        }
        _ => Ok(()),
    }
}

/// Appends the event for the order's current status, issues its document, and publishes the update.
pub async fn append_status_event(
    connection: &mut PgConnection,
    order: &Order,
    cause: Cause<'_>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO order_events (order_id, status, actor, reason, created_at) VALUES ($1, $2, $3, $4, $5)",
        order.id.0,
        order.status as OrderStatus,
        cause.actor as Actor,
        cause.reason,
        order.status_changed_at,
    )
    .execute(&mut *connection)
    .await?;
    issue_order_document(connection, order.id, order.status, order.status_changed_at).await?;
    publish_update(connection, order.user_id, LiveTopic::Orders).await
}
