use std::ops::RangeInclusive;

use axum::extract::State;
use chrono::{DateTime, Datelike, NaiveDate, NaiveTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::store::{StoreDetails, convert_to_uuids, lock_store};
use super::{StoreId, TestDriveErrorCode};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::catalogue::ModelId;
use crate::clock::BUSINESS_TIME_ZONE;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::state::AppState;

const MAX_GENERATED_SLOT_COUNT: usize = 5000;
const SCHEDULE_DAYS_RANGE: RangeInclusive<i64> = 1..=366;
const START_TIME_COUNT_RANGE: RangeInclusive<i64> = 1..=48;
const CAPACITY_RANGE: RangeInclusive<i64> = 1..=20;
const DURATION_MINUTES_RANGE: RangeInclusive<i64> = 10..=240;
const WEEKDAY_RANGE: RangeInclusive<i64> = 1..=7;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(generate_slots))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SlotSchedule {
    model_ids: Vec<ModelId>,
    from_date: NaiveDate,
    /// Inclusive.
    to_date: NaiveDate,
    /// 1 is Monday and 7 is Sunday.
    weekdays: Vec<u32>,
    /// `HH:MM` in Japan.
    #[schema(value_type = Vec<String>)]
    start_times: Vec<NaiveTime>,
    duration_minutes: i32,
    capacity: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SlotGeneration {
    created_count: u64,
}

/// Create a slot for each model, date and start time, skipping past and existing ones.
#[utoipa::path(
    post, path = "/operator/stores/{id}/slots", tag = "test drives", params(("id" = StoreId, Path)),
    request_body = SlotSchedule, responses((status = OK, body = SlotGeneration)), security(("operator" = []))
)]
async fn generate_slots(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<StoreId>,
    Json(schedule): Json<SlotSchedule>,
) -> ApiResult<Json<SlotGeneration>> {
    let now = state.now();
    schedule.validate_limits()?;
    let start_instants = schedule.list_start_instants(now)?;
    let mut transaction = state.pool.begin().await?;
    schedule.validate_for_store(&lock_store(&mut transaction, id).await?.details)?;
    let created_count = sqlx::query!(
        "INSERT INTO test_drive_slots (store_id, model_id, starts_at, ends_at, capacity)
         SELECT $1, model_id, starts_at, starts_at + make_interval(mins => $4), $5
         FROM unnest($2::uuid[]) model_id, unnest($3::timestamptz[]) starts_at
         ON CONFLICT DO NOTHING",
        id.0,
        &convert_to_uuids(&schedule.model_ids),
        &start_instants,
        schedule.duration_minutes,
        schedule.capacity,
    )
    .execute(&mut *transaction)
    .await?
    .rows_affected();
    if created_count > 0 {
        record_audit_entry(
            &mut transaction,
            operator_id,
            "generate_slots",
            id,
            json!(schedule),
            now,
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(Json(SlotGeneration { created_count }))
}

impl SlotSchedule {
    fn validate_limits(&self) -> ApiResult<()> {
        let day_count = (self.to_date - self.from_date).num_days() + 1;
        validate_range(
            "toDate",
            day_count,
            "SCHEDULE_DAYS_RANGE",
            SCHEDULE_DAYS_RANGE,
        )?;
        validate_range(
            "startTimes",
            self.start_times.len() as i64,
            "START_TIME_COUNT_RANGE",
            START_TIME_COUNT_RANGE,
        )?;
        validate_range(
            "capacity",
            self.capacity.into(),
            "CAPACITY_RANGE",
            CAPACITY_RANGE,
        )?;
        validate_range(
            "durationMinutes",
            self.duration_minutes.into(),
            "DURATION_MINUTES_RANGE",
            DURATION_MINUTES_RANGE,
        )?;
        if self.weekdays.is_empty() {
            return Err(ApiError::invalid_field("weekdays", "weekdays is empty"));
        }
        self.weekdays.iter().try_for_each(|&weekday| {
            validate_range("weekdays", weekday.into(), "WEEKDAY_RANGE", WEEKDAY_RANGE)
        })
    }

    fn validate_for_store(&self, store: &StoreDetails) -> ApiResult<()> {
        if self.model_ids.is_empty()
            || !self.model_ids.iter().all(|id| store.model_ids.contains(id))
        {
            return Err(ApiError::invalid_field(
                "modelIds",
                "modelIds is empty or has a model that the store does not offer",
            ));
        }
        let open_dates = store.open_from_date..=store.open_to_date;
        for (field, date) in [("fromDate", self.from_date), ("toDate", self.to_date)] {
            if !open_dates.contains(&date) {
                let detail = format!("{field} {date} is outside the open dates {open_dates:?}");
                return Err(ApiError::unprocessable(
                    TestDriveErrorCode::OutsideOpenDates,
                    field,
                    detail,
                )
                .with_parameter("openFromDate", store.open_from_date)
                .with_parameter("openToDate", store.open_to_date));
            }
        }
        Ok(())
    }

    fn list_start_instants(&self, now: DateTime<Utc>) -> ApiResult<Vec<DateTime<Utc>>> {
        let instants: Vec<_> = self
            .from_date
            .iter_days()
            .take_while(|&date| date <= self.to_date)
            .filter(|date| self.weekdays.contains(&date.weekday().number_from_monday()))
            .flat_map(|date| {
                self.start_times
                    .iter()
                    .map(move |&time| date.and_time(time))
            })
            .filter_map(|local_time| local_time.and_local_timezone(BUSINESS_TIME_ZONE).single())
            .map(|instant| instant.to_utc())
            .filter(|&instant| instant > now)
            .collect();
        let slot_count = instants.len() * self.model_ids.len();
        if slot_count > MAX_GENERATED_SLOT_COUNT {
            let detail = format!(
                "{slot_count} slots exceed MAX_GENERATED_SLOT_COUNT {MAX_GENERATED_SLOT_COUNT}"
            );
            return Err(ApiError::unprocessable(
                TestDriveErrorCode::TooManySlots,
                "toDate",
                detail,
            )
            .with_parameter("slotCount", slot_count)
            .with_parameter("maxSlotCount", MAX_GENERATED_SLOT_COUNT));
        }
        Ok(instants)
    }
}

fn validate_range(
    field: &str,
    value: i64,
    limit_name: &str,
    range: RangeInclusive<i64>,
) -> ApiResult<()> {
    if range.contains(&value) {
        return Ok(());
    }
    Err(ApiError::invalid_field(
        field,
        format!("{value} is outside {limit_name} {range:?}"),
    ))
}
