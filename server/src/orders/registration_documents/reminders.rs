use chrono::{NaiveDate, TimeDelta};

use super::mail::send_reminder;
use crate::clock::to_business_date;
use crate::error::ApiResult;
use crate::orders::aggregate::load_aggregate;
use crate::orders::model::lock_order;
use crate::orders::{OrderId, OrderStatus};
use crate::state::AppState;

const FIRST_REMINDER_LEAD: TimeDelta = TimeDelta::days(7);
const LAST_REMINDER_LEAD_DAYS: i32 = 2;

pub fn get_first_reminder_date(due_date: NaiveDate) -> NaiveDate {
    due_date - FIRST_REMINDER_LEAD
}

/// Sends one mail for each order that has an unsent document whose reminder is due.
pub async fn send_document_reminders(state: &AppState) -> ApiResult<()> {
    let today = to_business_date(state.now());
    let order_ids = sqlx::query_scalar!(
        r#"SELECT DISTINCT orders.id AS "id: OrderId" FROM orders
           JOIN registration_documents document ON document.order_id = orders.id
           WHERE orders.status = 'confirmed' AND document.status IN ('to_send', 'returned') AND reminder_date <= $1"#,
        today,
    )
    .fetch_all(&state.pool)
    .await?;
    // Collected first, so that one order's failure does not skip the others.
    let mut results = Vec::new();
    for order_id in order_ids {
        results.push(remind_customer(state, order_id, today).await);
    }
    results.into_iter().collect()
}

async fn remind_customer(state: &AppState, order_id: OrderId, today: NaiveDate) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let order = lock_order(&mut transaction, order_id).await?;
    // Advancing reminder_date claims the reminder, so that one instance sends it once.
    let claim = sqlx::query!(
        "UPDATE registration_documents
         SET reminder_date = CASE WHEN due_date - $3::integer > $2 THEN due_date - $3::integer END
         WHERE order_id = $1 AND status IN ('to_send', 'returned') AND reminder_date <= $2",
        order_id.0,
        today,
        LAST_REMINDER_LEAD_DAYS,
    )
    .execute(&mut *transaction)
    .await?;
    if claim.rows_affected() > 0 && order.status == OrderStatus::Confirmed {
        let aggregate = load_aggregate(&mut transaction, order_id).await?;
        let documents = &aggregate.registration_documents;
        send_reminder(state, &mut transaction, &order, documents).await?;
    }
    Ok(transaction.commit().await?)
}
