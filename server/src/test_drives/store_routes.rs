use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::store::{Store, StoreDetails, StoreRecord, convert_to_uuids, lock_store};
use super::{StoreId, TestDriveErrorCode};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult, ConstraintExt, RequestErrorCode};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::PREFECTURES;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_stores))
        .routes(routes!(list_store_records, create_store))
        .routes(routes!(get_store_record, update_store, delete_store))
}

#[derive(Serialize, ToSchema)]
struct StoreList {
    items: Vec<Store>,
}

#[derive(Deserialize, ToSchema)]
struct StoreUpdate {
    version: i32,
    details: StoreDetails,
}

/// List the stores that are open or will open, in prefecture order from north to south.
#[utoipa::path(get, path = "/stores", tag = "test drives", responses((status = OK, body = StoreList)))]
async fn list_stores(State(state): State<AppState>) -> ApiResult<Json<StoreList>> {
    let records = sqlx::query_as!(
        StoreRecord,
        r#"SELECT id, version, details AS "details: _" FROM stores WHERE details ->> 'openToDate' >= $1 ORDER BY id"#,
        to_business_date(state.now()).to_string(),
    )
    .fetch_all(&state.pool)
    .await?;
    let mut items: Vec<_> = records
        .into_iter()
        .map(|record| Store {
            id: record.id,
            details: record.details.0,
        })
        .collect();
    items.sort_by_key(|store| {
        PREFECTURES
            .iter()
            .position(|&name| name == store.details.prefecture.as_str())
    });
    Ok(Json(StoreList { items }))
}

/// List every store, newest first.
#[utoipa::path(
    get, path = "/operator/stores", tag = "test drives", params(PageRequest),
    responses((status = OK, body = Page<StoreRecord>)), security(("operator" = []))
)]
async fn list_store_records(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<StoreRecord>>> {
    let records = sqlx::query_as!(
        StoreRecord,
        r#"SELECT id, version, details AS "details: _" FROM stores WHERE id < $1 ORDER BY id DESC LIMIT $2"#,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(records, |record| record.id.0)))
}

/// Get a store.
#[utoipa::path(
    get, path = "/operator/stores/{id}", tag = "test drives", params(("id" = StoreId, Path)),
    responses((status = OK, body = StoreRecord)), security(("operator" = []))
)]
async fn get_store_record(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Path(id): Path<StoreId>,
) -> ApiResult<Json<StoreRecord>> {
    sqlx::query_as!(
        StoreRecord,
        r#"SELECT id, version, details AS "details: _" FROM stores WHERE id = $1"#,
        id.0
    )
    .fetch_optional(&state.pool)
    .await?
    .map(Json)
    .ok_or_else(|| ApiError::not_found("store", id))
}

/// Create a store.
#[utoipa::path(
    post, path = "/operator/stores", tag = "test drives", request_body = StoreDetails,
    responses((status = CREATED, body = StoreRecord)), security(("operator" = []))
)]
async fn create_store(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(details): Json<StoreDetails>,
) -> ApiResult<(StatusCode, Json<StoreRecord>)> {
    let id = StoreId::generate();
    let mut transaction = state.pool.begin().await?;
    let record = save_store(&mut transaction, id, &details, "").await?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "create_store",
        id,
        json!(details),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(record)))
}

/// Replace a store's details, and remove the unbooked slots outside its new dates and models.
#[utoipa::path(
    put, path = "/operator/stores/{id}", tag = "test drives", params(("id" = StoreId, Path)),
    request_body = StoreUpdate, responses((status = OK, body = StoreRecord)), security(("operator" = []))
)]
async fn update_store(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<StoreId>,
    Json(StoreUpdate { version, details }): Json<StoreUpdate>,
) -> ApiResult<Json<StoreRecord>> {
    let mut transaction = state.pool.begin().await?;
    if lock_store(&mut transaction, id).await?.version != version {
        return Err(ApiError::version_conflict("store", id));
    }
    let record = save_store(&mut transaction, id, &details, "details.").await?;
    remove_excluded_slots(&mut transaction, id, &details, state.now()).await?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "update_store",
        id,
        json!(details),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(record))
}

/// Delete a store that has never had a booking, with its slots.
#[utoipa::path(
    delete, path = "/operator/stores/{id}", tag = "test drives", params(("id" = StoreId, Path)),
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn delete_store(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<StoreId>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let details = sqlx::query_scalar!("DELETE FROM stores WHERE id = $1 RETURNING details", id.0)
        .fetch_optional(&mut *transaction)
        .await
        .on_constraint("test_drive_bookings_slot_fkey", || {
            ApiError::conflict(
                RequestErrorCode::RecordInUse,
                format!("store {id} has bookings"),
            )
            .with_parameter("usedBy", "test_drive_bookings")
        })?
        .ok_or_else(|| ApiError::not_found("store", id))?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "delete_store",
        id,
        details,
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn save_store(
    connection: &mut PgConnection,
    id: StoreId,
    details: &StoreDetails,
    field_prefix: &str,
) -> ApiResult<StoreRecord> {
    details.validate_fields(field_prefix)?;
    Ok(sqlx::query_as!(
        StoreRecord,
        r#"WITH removed AS (DELETE FROM store_models WHERE store_id = $1 AND model_id <> ALL($3)),
                added AS (INSERT INTO store_models SELECT $1, unnest($3::uuid[]) ON CONFLICT DO NOTHING)
           INSERT INTO stores (id, details) VALUES ($1, $2)
           ON CONFLICT (id) DO UPDATE SET details = $2, version = stores.version + 1
           RETURNING id, version, details AS "details: _""#,
        id.0,
        json!(details),
        &convert_to_uuids(&details.model_ids),
    )
    .fetch_one(connection)
    .await
    .on_constraint("store_models_model_fkey", || {
        ApiError::invalid_field(format!("{field_prefix}modelIds"), "modelIds has an unknown model")
    })?)
}

/// Maintains the invariant that every bookable slot is within its store's dates and models.
async fn remove_excluded_slots(
    connection: &mut PgConnection,
    id: StoreId,
    details: &StoreDetails,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let booked_counts = sqlx::query_scalar!(
        "UPDATE test_drive_slots SET is_removed = true WHERE id IN (
             SELECT id FROM test_drive_slots
             WHERE store_id = $1 AND starts_at > $2 AND NOT is_removed
                 AND (drive_date NOT BETWEEN $3 AND $4 OR model_id <> ALL($5))
             ORDER BY id FOR UPDATE
         ) RETURNING booked_count",
        id.0,
        now,
        details.open_from_date,
        details.open_to_date,
        &convert_to_uuids(&details.model_ids),
    )
    .fetch_all(connection)
    .await?;
    let booking_count: i32 = booked_counts.iter().sum();
    if booking_count > 0 {
        let detail =
            format!("store {id} has {booking_count} bookings outside the new dates or models");
        return Err(
            ApiError::conflict(TestDriveErrorCode::StoreHasBookings, detail)
                .with_parameter("bookingCount", booking_count),
        );
    }
    Ok(())
}
