use chrono::{Days, Timelike};

use super::mail::{BookingEvent, announce_booking_event};
use crate::clock::BUSINESS_TIME_ZONE;
use crate::error::ApiResult;
use crate::state::AppState;

/// In Japan, so that no reminder arrives at night.
const REMINDER_HOUR: u32 = 9;

/// Mails the customer of each of tomorrow's bookings once.
pub async fn send_reminders(state: &AppState) -> ApiResult<()> {
    let local_time = state.now().with_timezone(&BUSINESS_TIME_ZONE);
    if local_time.hour() < REMINDER_HOUR {
        return Ok(());
    }
    loop {
        let mut transaction = state.pool.begin().await?;
        let claimed = sqlx::query!(
            "UPDATE test_drive_bookings SET is_reminder_pending = false WHERE id = (
                 SELECT id FROM test_drive_bookings WHERE drive_date = $1 AND status = 'booked' AND is_reminder_pending
                 LIMIT 1 FOR UPDATE SKIP LOCKED
             ) RETURNING id, user_id",
            local_time.date_naive() + Days::new(1),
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
