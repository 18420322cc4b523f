use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Days, NaiveDate, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::booking::{BookingDetails, TestDriveBooking, load_booking};
use super::mail::{BookingEvent, announce_booking_event};
use super::{BookingId, SlotId, TestDriveErrorCode};
use crate::auth::AuthenticatedUser;
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::state::AppState;
use crate::users::lock_buyer;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_bookings, create_booking))
        .routes(routes!(get_booking))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BookingRequest {
    slot_id: SlotId,
}

/// List the customer's bookings: upcoming ones earliest first, then the others latest first.
#[utoipa::path(
    get, path = "/test-drive-bookings", tag = "test drives", params(PageRequest),
    responses((status = OK, body = Page<TestDriveBooking>)), security(("customer" = []))
)]
async fn list_bookings(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<TestDriveBooking>>> {
    let now = state.now();
    let rows = sqlx::query_scalar!(
        r#"WITH ranked AS (
               SELECT id, booking, row_number() OVER (
                   ORDER BY CASE WHEN status = 'booked' AND ends_at > $2 THEN starts_at END, starts_at DESC, id DESC
               ) AS rank
               FROM booking_details WHERE user_id = $1
           )
           SELECT booking AS "booking!: SqlJson<BookingDetails>" FROM ranked
           WHERE rank > coalesce((SELECT rank FROM ranked WHERE id = $3), 0) ORDER BY rank LIMIT $4"#,
        user_id.0,
        now,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let bookings = rows
        .into_iter()
        .map(|details| TestDriveBooking::new(details.0, now))
        .collect();
    Ok(Json(
        page.build_page(bookings, |booking| booking.details.id.0),
    ))
}

/// Get one of the customer's bookings.
#[utoipa::path(
    get, path = "/test-drive-bookings/{id}", tag = "test drives", params(("id" = BookingId, Path)),
    responses((status = OK, body = TestDriveBooking)), security(("customer" = []))
)]
async fn get_booking(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<BookingId>,
) -> ApiResult<Json<TestDriveBooking>> {
    Ok(Json(
        load_booking(&state.pool, user_id, id, state.now()).await?,
    ))
}

/// Book a slot. Repeating the request returns the existing booking.
#[utoipa::path(
    post, path = "/test-drive-bookings", tag = "test drives", request_body = BookingRequest,
    responses((status = CREATED, body = TestDriveBooking), (status = OK, body = TestDriveBooking)),
    security(("customer" = []))
)]
async fn create_booking(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(BookingRequest { slot_id }): Json<BookingRequest>,
) -> ApiResult<(StatusCode, Json<TestDriveBooking>)> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    lock_buyer(&mut transaction, user_id).await?;
    let existing_id = sqlx::query_scalar!(
        "SELECT id FROM test_drive_bookings WHERE user_id = $1 AND slot_id = $2 AND status <> 'cancelled'",
        user_id.0,
        slot_id.0,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(id) = existing_id {
        let booking = load_booking(&mut *transaction, user_id, id.into(), now).await?;
        return Ok((StatusCode::OK, Json(booking)));
    }

    let date = reserve_seat(&mut transaction, slot_id, now).await?;
    let id = BookingId::generate();
    // The confirmation of a booking for today or tomorrow replaces its reminder.
    let is_reminder_pending = date > to_business_date(now) + Days::new(1);
    sqlx::query!(
        "INSERT INTO test_drive_bookings (id, user_id, slot_id, drive_date, is_reminder_pending, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        id.0, user_id.0, slot_id.0, date, is_reminder_pending, now,
    )
    .execute(&mut *transaction)
    .await
    .on_constraint("test_drive_bookings_one_per_day", || {
        let detail = format!("user {user_id} has an active booking on {date}");
        ApiError::conflict(TestDriveErrorCode::BookingExistsOnDate, detail).with_parameter("date", date)
    })?;
    let booking =
        announce_booking_event(&state, &mut transaction, user_id, id, BookingEvent::Booked).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(booking)))
}

/// Returns the slot's date in Japan.
async fn reserve_seat(
    connection: &mut PgConnection,
    slot_id: SlotId,
    now: DateTime<Utc>,
) -> ApiResult<NaiveDate> {
    let date = sqlx::query_scalar!(
        "UPDATE test_drive_slots SET booked_count = booked_count + 1
         WHERE id = $1 AND booked_count < capacity AND starts_at > $2 AND NOT is_removed RETURNING drive_date",
        slot_id.0,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(date) = date {
        return Ok(date);
    }
    let is_open = sqlx::query_scalar!(
        r#"SELECT starts_at > $2 AND NOT is_removed AS "is_open!" FROM test_drive_slots WHERE id = $1"#,
        slot_id.0,
        now,
    )
    .fetch_optional(connection)
    .await?;
    Err(match is_open {
        None => ApiError::not_found("slot", slot_id),
        Some(true) => ApiError::conflict(
            TestDriveErrorCode::SlotFull,
            format!("slot {slot_id} is at its capacity"),
        ),
        Some(false) => ApiError::conflict(
            TestDriveErrorCode::SlotUnavailable,
            format!("slot {slot_id} has started or was removed"),
        ),
    })
}
