use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Days, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use super::mail::{BookingEvent, announce_booking_event};
use super::{SlotId, StoreId, TestDriveErrorCode};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::catalogue::ModelId;
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path, Query};
use crate::state::AppState;

const BOOKING_WINDOW_DAYS: u64 = 60;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_slots))
        .routes(routes!(list_slots_of_date))
        .routes(routes!(remove_slot))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TestDriveSlot {
    id: SlotId,
    model_id: ModelId,
    starts_at: DateTime<Utc>,
    ends_at: DateTime<Utc>,
    capacity: i32,
    booked_count: i32,
}

#[derive(Serialize, ToSchema)]
struct SlotList {
    items: Vec<TestDriveSlot>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct SlotFilter {
    model_id: Option<ModelId>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DateFilter {
    /// A date in Japan.
    #[serde(deserialize_with = "crate::input::deserialize_date")]
    pub date: NaiveDate,
}

/// List a store's slots of the next 60 days, including full ones, earliest first.
#[utoipa::path(
    get, path = "/stores/{id}/slots", tag = "test drives", params(("id" = StoreId, Path), SlotFilter),
    responses((status = OK, body = SlotList))
)]
async fn list_slots(
    State(state): State<AppState>,
    Path(id): Path<StoreId>,
    Query(filter): Query<SlotFilter>,
) -> ApiResult<Json<SlotList>> {
    let now = state.now();
    let items = sqlx::query_as!(
        TestDriveSlot,
        "SELECT id, model_id, starts_at, ends_at, capacity, booked_count FROM test_drive_slots
         WHERE store_id = $1 AND NOT is_removed AND starts_at > $2 AND drive_date <= $3
             AND ($4::uuid IS NULL OR model_id = $4)
         ORDER BY starts_at, model_id",
        id.0,
        now,
        to_business_date(now) + Days::new(BOOKING_WINDOW_DAYS),
        filter.model_id.map(|id| id.0),
    )
    .fetch_all(&state.pool)
    .await?;
    if items.is_empty() {
        sqlx::query_scalar!("SELECT id FROM stores WHERE id = $1", id.0)
            .fetch_optional(&state.pool)
            .await?
            .ok_or_else(|| ApiError::not_found("store", id))?;
    }
    Ok(Json(SlotList { items }))
}

/// List a store's slots of one date, earliest first.
#[utoipa::path(
    get, path = "/operator/stores/{id}/slots", tag = "test drives", params(("id" = StoreId, Path), DateFilter),
    responses((status = OK, body = SlotList)), security(("operator" = []))
)]
async fn list_slots_of_date(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Path(id): Path<StoreId>,
    Query(filter): Query<DateFilter>,
) -> ApiResult<Json<SlotList>> {
    let items = sqlx::query_as!(
        TestDriveSlot,
        "SELECT id, model_id, starts_at, ends_at, capacity, booked_count FROM test_drive_slots
         WHERE store_id = $1 AND drive_date = $2 AND NOT is_removed ORDER BY starts_at, model_id",
        id.0,
        filter.date,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(SlotList { items }))
}

/// Remove a slot that has not started, cancel its bookings and mail their customers.
#[utoipa::path(
    delete, path = "/operator/slots/{id}", tag = "test drives", params(("id" = SlotId, Path)),
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn remove_slot(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<SlotId>,
) -> ApiResult<StatusCode> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let starts_at = sqlx::query_scalar!(
        "UPDATE test_drive_slots SET is_removed = true WHERE id = $1 AND NOT is_removed RETURNING starts_at",
        id.0,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("slot", id))?;
    if starts_at <= now {
        return Err(ApiError::conflict(
            TestDriveErrorCode::SlotUnavailable,
            format!("slot {id} started at {starts_at}"),
        ));
    }
    let bookings = sqlx::query!(
        "UPDATE test_drive_bookings SET status = 'cancelled', is_cancelled_by_store = true
         WHERE slot_id = $1 AND status = 'booked' RETURNING id, user_id",
        id.0,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for booking in &bookings {
        announce_booking_event(
            &state,
            &mut transaction,
            booking.user_id.into(),
            booking.id.into(),
            BookingEvent::CancelledByStore,
        )
        .await?;
    }
    let details = json!({ "startsAt": starts_at, "cancelledBookingCount": bookings.len() });
    record_audit_entry(
        &mut transaction,
        operator_id,
        "remove_slot",
        id,
        details,
        now,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
