use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use serde_json::json;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::booking::BookingDetails;
use super::slots::DateFilter;
use super::{BookingId, TestDriveErrorCode};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::live::{LiveTopic, publish_update};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_bookings_of_date))
        .routes(routes!(mark_booking_attended))
}

/// The customer's fields are null after the account is deleted.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OperatorBooking {
    id: Uuid,
    #[schema(value_type = BookingDetails)]
    details: SqlJson<BookingDetails>,
    #[schema(required)]
    name_kanji: Option<String>,
    #[schema(required)]
    name_kana: Option<String>,
    #[schema(required)]
    phone: Option<String>,
    #[schema(required)]
    email: Option<String>,
    can_mark_attended: bool,
}

/// List the bookings of one date, earliest first.
#[utoipa::path(
    get, path = "/operator/bookings", tag = "test drives", params(DateFilter, PageRequest),
    responses((status = OK, body = Page<OperatorBooking>)), security(("operator" = []))
)]
async fn list_bookings_of_date(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(filter): Query<DateFilter>,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<OperatorBooking>>> {
    let bookings = sqlx::query_as!(
        OperatorBooking,
        r#"SELECT details.id AS "id!", booking AS "details!: _", name_kanji, name_kana, phone, email,
               status = 'booked' AND drive_date <= $2 AS "can_mark_attended!"
           FROM booking_details details JOIN users ON users.id = user_id
           WHERE drive_date = $1
               AND coalesce((starts_at, details.id) > (SELECT starts_at, id FROM booking_details WHERE id = $3), true)
           ORDER BY starts_at, details.id LIMIT $4"#,
        filter.date,
        to_business_date(state.now()),
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(bookings, |booking| booking.id)))
}

/// Mark a booking as attended, on or after its date.
#[utoipa::path(
    post, path = "/operator/bookings/{id}/attend", tag = "test drives", params(("id" = BookingId, Path)),
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn mark_booking_attended(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<BookingId>,
) -> ApiResult<StatusCode> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let booking = sqlx::query!(
        r#"SELECT user_id, status <> 'cancelled' AND drive_date <= $2 AS "is_allowed!"
           FROM test_drive_bookings WHERE id = $1 FOR UPDATE"#,
        id.0,
        to_business_date(now),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("booking", id))?;
    if !booking.is_allowed {
        let detail = format!("booking {id} is cancelled or its date is in the future");
        return Err(ApiError::conflict(
            TestDriveErrorCode::AttendanceNotAllowed,
            detail,
        ));
    }
    sqlx::query!(
        "UPDATE test_drive_bookings SET status = 'attended' WHERE id = $1",
        id.0
    )
    .execute(&mut *transaction)
    .await?;
    publish_update(
        &mut transaction,
        booking.user_id.into(),
        LiveTopic::TestDriveBookings,
    )
    .await?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "mark_booking_attended",
        id,
        json!({}),
        now,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
