use chrono::TimeDelta;
use sqlx::PgConnection;

use super::aggregate::{OrderAggregate, load_aggregate};
use super::mail::{send_balance_reminder, send_delivery_reminder};
use super::model::{BALANCE_PERIOD, OFFER_PERIOD, Order, lock_order};
use super::next_step::{NextStepActor, find_next_step};
use super::registration_documents::send_document_reminders;
use super::transition::transition_order;
use super::{Actor, Cause, OrderId, OrderStatus};
use crate::clock::{is_reminder_time, to_business_date};
use crate::error::ApiResult;
use crate::state::AppState;

const BALANCE_REMINDER_LEAD: TimeDelta = TimeDelta::days(2);
const DELIVERY_REMINDER_LEAD: TimeDelta = TimeDelta::days(1);

/// Cancels expired orders and sends reminders. The query only narrows the candidates: each order
/// is checked again under its lock.
pub async fn run_scheduled_tasks(state: &AppState) -> ApiResult<()> {
    let now = state.now();
    let order_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id: OrderId" FROM orders
           WHERE status IN ('awaiting_signature', 'awaiting_deposit') AND status_changed_at <= $1
              OR (status = 'balance_due' AND status_changed_at <= $2 OR status = 'delivery_scheduled' AND delivery_date = $3)
                 AND NOT EXISTS (
                     SELECT FROM order_reminders
                     WHERE order_id = orders.id AND status_changed_at = orders.status_changed_at
                 )"#,
        now - OFFER_PERIOD,
        now - BALANCE_PERIOD + BALANCE_REMINDER_LEAD + TimeDelta::days(1),
        to_business_date(now) + DELIVERY_REMINDER_LEAD,
    )
    .fetch_all(&state.pool)
    .await?;
    // Collected first, so that one order's failure does not skip the others.
    let mut results = Vec::new();
    for order_id in order_ids {
        results.push(process_order(state, order_id).await);
    }
    if is_reminder_time(now) {
        results.push(send_document_reminders(state).await);
    }
    results.into_iter().collect()
}

async fn process_order(state: &AppState, order_id: OrderId) -> ApiResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_order(&mut transaction, order_id).await?;
    let aggregate = load_aggregate(&mut transaction, order_id).await?;
    if aggregate.get_expiry().is_some_and(|expiry| expiry <= now) {
        let (status, cause) = (OrderStatus::Cancelled, Cause::new(Actor::System));
        transition_order(state, &mut transaction, &mut order, status, cause).await?;
    } else if is_reminder_time(now) {
        send_due_reminder(state, &mut transaction, &aggregate).await?;
    }
    Ok(transaction.commit().await?)
}

async fn send_due_reminder(
    state: &AppState,
    connection: &mut PgConnection,
    aggregate: &OrderAggregate,
) -> ApiResult<()> {
    let Some(step) = find_next_step(aggregate, state.now()) else {
        return Ok(());
    };
    let order = &aggregate.order;
    let time_left = step.due_date - to_business_date(state.now());
    let is_balance_near = order.status == OrderStatus::BalanceDue
        && step.actor == NextStepActor::Customer
        && time_left <= BALANCE_REMINDER_LEAD;
    let is_delivery_near =
        order.status == OrderStatus::DeliveryScheduled && time_left == DELIVERY_REMINDER_LEAD;

    if is_balance_near && claim_reminder(connection, order).await? {
        let due_jpy = aggregate.get_due_amount();
        send_balance_reminder(state, connection, order, due_jpy, step.due_date).await?;
    }
    if is_delivery_near && claim_reminder(connection, order).await? {
        send_delivery_reminder(state, connection, order).await?;
    }
    Ok(())
}

/// Returns true once for each time that the order enters a status.
async fn claim_reminder(connection: &mut PgConnection, order: &Order) -> ApiResult<bool> {
    let insertion = sqlx::query!(
        "INSERT INTO order_reminders (order_id, status_changed_at) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        order.id.0,
        order.status_changed_at,
    )
    .execute(connection)
    .await?;
    Ok(insertion.rows_affected() == 1)
}
