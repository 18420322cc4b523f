//! The address book. Orders copy an address, so a change here redirects no delivery.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::lock_user;
use crate::auth::{AccountErrorCode, AuthenticatedUser};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::id::define_id;
use crate::input::{PostalAddress, Prefecture};
use crate::state::AppState;

/// The whole address book fits in one page.
const MAX_ADDRESS_COUNT: i64 = 20;

define_id!(AddressId);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_addresses, create_address))
        .routes(routes!(update_address, delete_address))
}

#[derive(Serialize, ToSchema)]
struct Address {
    id: AddressId,
    postcode: String,
    #[schema(value_type = Prefecture)]
    prefecture: String,
    city: String,
    street: String,
    #[schema(required)]
    building: Option<String>,
    #[schema(required)]
    lat: Option<f64>,
    #[schema(required)]
    lng: Option<f64>,
}

/// List the customer's addresses, newest first.
#[utoipa::path(
    get, path = "/addresses", tag = "users", security(("customer" = [])),
    params(PageRequest), responses((status = OK, body = Page<Address>)),
)]
async fn list_addresses(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<Address>>> {
    let addresses = sqlx::query_as!(
        Address,
        "SELECT id, postcode, prefecture, city, street, building, lat, lng FROM addresses
         WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
        user_id.0,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(addresses, |address| address.id.0)))
}

/// Add an address. Adding the same address again returns the existing one.
#[utoipa::path(
    post, path = "/addresses", tag = "users", security(("customer" = [])),
    request_body = PostalAddress, responses((status = OK, body = Address)),
)]
async fn create_address(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(request): Json<PostalAddress>,
) -> ApiResult<Json<Address>> {
    request.validate_point("")?;
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let address = sqlx::query_as!(
        Address,
        "INSERT INTO addresses (id, user_id, postcode, prefecture, city, street, building, lat, lng)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT ON CONSTRAINT addresses_are_distinct
         DO UPDATE SET prefecture = $4, lat = coalesce($8, addresses.lat), lng = coalesce($9, addresses.lng)
         RETURNING id, postcode, prefecture, city, street, building, lat, lng",
        AddressId::generate().0, user_id.0, request.postcode.as_str(), request.prefecture.as_str(),
        request.city.as_str(), request.street.as_str(), request.building.as_deref(), request.lat, request.lng,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let address_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM addresses WHERE user_id = $1"#,
        user_id.0
    )
    .fetch_one(&mut *transaction)
    .await?;
    if address_count > MAX_ADDRESS_COUNT {
        let detail = format!("address count exceeds MAX_ADDRESS_COUNT {MAX_ADDRESS_COUNT}");
        return Err(
            ApiError::conflict(AccountErrorCode::AddressLimitReached, detail)
                .with_parameter("limit", MAX_ADDRESS_COUNT),
        );
    }
    transaction.commit().await?;
    Ok(Json(address))
}

/// Replace an address.
#[utoipa::path(
    put, path = "/addresses/{id}", tag = "users", security(("customer" = [])),
    params(("id" = AddressId, Path)),
    request_body = PostalAddress, responses((status = OK, body = Address)),
)]
async fn update_address(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<AddressId>,
    Json(request): Json<PostalAddress>,
) -> ApiResult<Json<Address>> {
    request.validate_point("")?;
    sqlx::query_as!(
        Address,
        "UPDATE addresses SET postcode = $3, prefecture = $4, city = $5, street = $6, building = $7, lat = $8, lng = $9
         WHERE id = $1 AND user_id = $2
         RETURNING id, postcode, prefecture, city, street, building, lat, lng",
        id.0, user_id.0, request.postcode.as_str(), request.prefecture.as_str(),
        request.city.as_str(), request.street.as_str(), request.building.as_deref(), request.lat, request.lng,
    )
    .fetch_optional(&state.pool)
    .await
    .on_constraint("addresses_are_distinct", || {
        ApiError::conflict(AccountErrorCode::AddressDuplicated, "the address book already has this address")
    })?
    .map(Json)
    .ok_or_else(|| ApiError::not_found("address", id))
}

/// Delete an address.
#[utoipa::path(
    delete, path = "/addresses/{id}", tag = "users", security(("customer" = [])),
    params(("id" = AddressId, Path)), responses((status = NO_CONTENT)),
)]
async fn delete_address(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<AddressId>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM addresses WHERE id = $1 AND user_id = $2 RETURNING id",
        id.0,
        user_id.0
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("address", id))?;
    Ok(StatusCode::NO_CONTENT)
}
