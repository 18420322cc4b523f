use chrono::Days;

use super::mail::{BookingEvent, announce_booking_event};
use crate::clock::{is_reminder_time, to_business_date};
use crate::error::ApiResult;
use crate::state::AppState;

/// Mails the customer of each of tomorrow's bookings once.
pub async fn send_reminders(state: &AppState) -> ApiResult<()> {
    let now = state.now();
    if !is_reminder_time(now) {
        return Ok(());
    }
    loop {
        let mut transaction = state.pool.begin().await?;
        let claimed = sqlx::query!(
            "UPDATE test_drive_bookings SET is_reminder_pending = false WHERE id = (
                 SELECT id FROM test_drive_bookings WHERE drive_date = $1 AND status = 'booked' AND is_reminder_pending
                 LIMIT 1 FOR UPDATE SKIP LOCKED
             ) RETURNING id, user_id",
            to_business_date(now) + Days::new(1),
        )
        .fetch_optional(&mut *transaction)
        .await?;
        let Some(row) = claimed else { return Ok(()) };
        announce_booking_event(
            state,
            &mut transaction,
            row.user_id.into(),
            row.id.into(),
            BookingEvent::ReminderDue,
        )
        .await?;
        transaction.commit().await?;
    }
}
