use axum::extract::State;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use utoipa_axum::routes;

use super::booking::{BookingStatus, TestDriveBooking, load_booking};
use super::mail::{BookingEvent, announce_booking_event};
use super::{BookingId, TestDriveErrorCode};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::state::AppState;
use crate::users::UserId;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(cancel_booking))
}

/// Cancel a booking more than 2 hours before its start. Repeating the request changes nothing.
#[utoipa::path(
    post, path = "/test-drive-bookings/{id}/cancel", tag = "test drives", params(("id" = BookingId, Path)),
    responses((status = OK, body = TestDriveBooking)), security(("customer" = []))
)]
async fn cancel_booking(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<BookingId>,
) -> ApiResult<Json<TestDriveBooking>> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let mut booking = load_booking(&mut *transaction, user_id, id, now).await?;
    if booking.details.status == BookingStatus::Cancelled {
        return Ok(Json(booking));
    }
    if !booking.can_cancel {
        let detail = format!(
            "booking {id} is attended, or its cancellation closed at {}",
            booking.cancellation_closes_at
        );
        return Err(ApiError::conflict(
            TestDriveErrorCode::CancellationClosed,
            detail,
        ));
    }
    booking = if release_seat(&mut transaction, id).await? {
        announce_booking_event(
            &state,
            &mut transaction,
            user_id,
            id,
            BookingEvent::CancelledByCustomer,
        )
        .await?
    } else {
        load_booking(&mut *transaction, user_id, id, now).await?
    };
    transaction.commit().await?;
    Ok(Json(booking))
}

/// For account deletion, which the 2-hour rule does not restrict and which sends no mail.
pub async fn cancel_future_bookings(
    connection: &mut PgConnection,
    user_id: UserId,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM booking_details WHERE user_id = $1 AND status = 'booked' AND starts_at > $2 ORDER BY slot_id"#,
        user_id.0,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    for id in ids {
        release_seat(connection, id.into()).await?;
    }
    Ok(())
}

/// Cancels the booking and frees its seat. Returns false if a concurrent request changed its status first.
async fn release_seat(connection: &mut PgConnection, id: BookingId) -> ApiResult<bool> {
    // Lock the slot first: remove_slot uses the same lock order.
    sqlx::query!(
        "SELECT id FROM test_drive_slots WHERE id = (SELECT slot_id FROM test_drive_bookings WHERE id = $1) FOR UPDATE",
        id.0,
    )
    .fetch_one(&mut *connection)
    .await?;
    let result = sqlx::query!(
        "WITH cancelled AS (
             UPDATE test_drive_bookings SET status = 'cancelled' WHERE id = $1 AND status = 'booked' RETURNING slot_id
         )
         UPDATE test_drive_slots SET booked_count = booked_count - 1 FROM cancelled WHERE id = slot_id",
        id.0,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
