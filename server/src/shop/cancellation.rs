//! Cancellation, by a person or on expiry.

use sqlx::PgConnection;

use super::aggregate::load_aggregate;
use super::mail::send_cancellation_notice;
use super::model::{ShopOrder, ShopOrderId, ShopOrderStatus, lock_shop_order};
use super::stock::release_stock;
use super::terms::RESERVATION_PERIOD;
use crate::error::ApiResult;
use crate::live::{LiveTopic, publish_update};
use crate::orders::{Actor, Cause};
use crate::payments::cancel_target_payments;
use crate::state::AppState;

/// `order` must be locked. Its status is final afterwards, so the stock is released only once.
pub async fn cancel_locked_order(
    state: &AppState,
    connection: &mut PgConnection,
    order: &mut ShopOrder,
    cause: Cause<'_>,
) -> ApiResult<()> {
    order.require_status(order.status.allows_cancellation())?;
    order.status = ShopOrderStatus::Cancelled;
    sqlx::query!(
        "UPDATE shop_orders SET status = 'cancelled', cancelled_by = $2, cancelled_reason = $3,
             cancelled_at = $4, version = version + 1
         WHERE id = $1",
        order.id.0,
        cause.actor as Actor,
        cause.reason,
        state.now(),
    )
    .execute(&mut *connection)
    .await?;
    send_cancellation_notice(state, connection, order, cause).await?;
    cancel_target_payments(state, connection, &order.to_payment_target(), cause).await?;
    publish_update(connection, order.user_id, LiveTopic::ShopOrders).await?;
    release_stock(connection, &order.items).await
}

/// Cancels expired orders. The query only narrows the candidates: each order is checked again
/// under its lock.
pub async fn run_scheduled_tasks(state: &AppState) -> ApiResult<()> {
    let order_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id: ShopOrderId" FROM shop_orders
           WHERE status = 'awaiting_payment' AND created_at <= $1 AND NOT EXISTS (
               SELECT FROM payments
               WHERE target_id = shop_orders.id AND payments.status = 'pending' AND method IS NOT NULL
           )"#,
        state.now() - RESERVATION_PERIOD,
    )
    .fetch_all(&state.pool)
    .await?;
    // Collected first, so that one order's failure does not skip the others.
    let mut results = Vec::new();
    for order_id in order_ids {
        results.push(cancel_if_expired(state, order_id).await);
    }
    results.into_iter().collect()
}

async fn cancel_if_expired(state: &AppState, order_id: ShopOrderId) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_shop_order(&mut transaction, order_id).await?;
    let expiry = load_aggregate(&mut transaction, order_id)
        .await?
        .get_expiry();
    if expiry.is_some_and(|expiry| expiry <= state.now()) {
        let cause = Cause::new(Actor::System);
        cancel_locked_order(state, &mut transaction, &mut order, cause).await?;
    }
    Ok(transaction.commit().await?)
}
