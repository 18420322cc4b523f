use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;

use super::{BookingId, SlotId, StoreId};
use crate::catalogue::ModelId;
use crate::error::{ApiError, ApiResult};
use crate::language::LocalizedText;
use crate::users::UserId;

pub const CANCELLATION_LEAD_TIME: TimeDelta = TimeDelta::hours(2);

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BookingStatus {
    Booked,
    Cancelled,
    Attended,
}

/// The `booking` column of the `booking_details` view.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingDetails {
    pub id: BookingId,
    pub status: BookingStatus,
    pub is_cancelled_by_store: bool,
    pub slot_id: SlotId,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub store_id: StoreId,
    pub store_name: LocalizedText,
    pub store_address: LocalizedText,
    pub model_id: ModelId,
    pub model_name: LocalizedText,
    #[schema(required)]
    pub model_image_key: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TestDriveBooking {
    #[serde(flatten)]
    pub details: BookingDetails,
    /// Booked, and not yet ended.
    pub is_upcoming: bool,
    pub can_cancel: bool,
    pub cancellation_closes_at: DateTime<Utc>,
}

impl TestDriveBooking {
    pub fn new(details: BookingDetails, now: DateTime<Utc>) -> Self {
        let is_booked = details.status == BookingStatus::Booked;
        let cancellation_closes_at = details.starts_at - CANCELLATION_LEAD_TIME;
        Self {
            is_upcoming: is_booked && now < details.ends_at,
            can_cancel: is_booked && now < cancellation_closes_at,
            cancellation_closes_at,
            details,
        }
    }
}

pub async fn load_booking(
    executor: impl PgExecutor<'_>,
    user_id: UserId,
    id: BookingId,
    now: DateTime<Utc>,
) -> ApiResult<TestDriveBooking> {
    sqlx::query_scalar!(
        r#"SELECT booking AS "booking!: SqlJson<BookingDetails>" FROM booking_details WHERE id = $1 AND user_id = $2"#,
        id.0,
        user_id.0,
    )
    .fetch_optional(executor)
    .await?
    .map(|details| TestDriveBooking::new(details.0, now))
    .ok_or_else(|| ApiError::not_found("booking", id))
}
