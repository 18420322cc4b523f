use axum::extract::State;
use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::aggregate::{OrderAggregate, load_aggregate, load_own_aggregate};
use super::contract::{Contract, load_contract};
use super::delivery::{
    Delivery, DeliveryBand, create_date_error, list_offered_dates, store_delivery,
    validate_destination,
};
use super::mail::send_delivery_change_notice;
use super::model::lock_own_order;
use super::responses::{OrderDetail, OrderSummary, build_order_detail, commit_customer_change};
use super::transition::transition_order;
use super::{Actor, Cause, OrderId, OrderStatus};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::{Note, Phone, PostalAddress};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_orders))
        .routes(routes!(get_order))
        .routes(routes!(get_contract))
        .routes(routes!(cancel_order))
        .routes(routes!(set_up_delivery))
}

/// List the customer's orders, newest first.
#[utoipa::path(
    get, path = "/orders", tag = "orders", security(("customer" = [])),
    params(PageRequest), responses((status = OK, body = Page<OrderSummary>)),
)]
async fn list_orders(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<OrderSummary>>> {
    let aggregates = sqlx::query_scalar!(
        r#"SELECT aggregate AS "aggregate!: SqlJson<OrderAggregate>" FROM order_aggregates
           WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3"#,
        user_id.0,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let orders = aggregates
        .into_iter()
        .map(|aggregate| OrderSummary::new(aggregate.0, state.now()));
    Ok(Json(page.build_page(orders.collect(), |order| order.id.0)))
}

/// Get an order with everything that its screen shows.
#[utoipa::path(
    get, path = "/orders/{id}", tag = "orders", security(("customer" = [])),
    params(("id" = OrderId, Path)), responses((status = OK, body = OrderDetail)),
)]
async fn get_order(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(order_id): Path<OrderId>,
) -> ApiResult<Json<OrderDetail>> {
    let mut connection = state.pool.acquire().await?;
    let aggregate = load_own_aggregate(&mut connection, user_id, order_id).await?;
    let detail = build_order_detail(&state, &mut connection, aggregate).await?;
    Ok(Json(detail))
}

/// Get an order's contract, and its signature once it is signed.
#[utoipa::path(
    get, path = "/orders/{id}/contract", tag = "orders", security(("customer" = [])),
    params(("id" = OrderId, Path)), responses((status = OK, body = Contract)),
)]
async fn get_contract(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(order_id): Path<OrderId>,
) -> ApiResult<Json<Contract>> {
    let mut connection = state.pool.acquire().await?;
    load_own_aggregate(&mut connection, user_id, order_id).await?;
    Ok(Json(load_contract(&mut connection, order_id).await?))
}

#[derive(Deserialize, ToSchema)]
struct CancelOrderRequest {
    reason: Option<Note>,
}

/// Cancel an order that is not paid in full. Repeating the request changes nothing.
#[utoipa::path(
    post, path = "/orders/{id}/cancel", tag = "orders", security(("customer" = [])),
    params(("id" = OrderId, Path)),
    request_body = CancelOrderRequest, responses((status = OK, body = OrderDetail)),
)]
async fn cancel_order(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(order_id): Path<OrderId>,
    Json(request): Json<CancelOrderRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_own_order(&mut transaction, user_id, order_id).await?;
    let status = OrderStatus::Cancelled;
    if order.status != status {
        let cause = Cause::with_reason(Actor::Customer, request.reason.as_deref());
        transition_order(&state, &mut transaction, &mut order, status, cause).await?;
    }
    commit_customer_change(&state, transaction, order_id).await
}

#[derive(Deserialize, ToSchema)]
struct DeliverySetupRequest {
    address: PostalAddress,
    band: DeliveryBand,
    phone: Phone,
    /// One of the order's `offeredDeliveryDates`.
    date: Option<NaiveDate>,
}

/// Save the delivery's address, time band, contact phone and preferred date.
#[utoipa::path(
    put, path = "/orders/{id}/delivery", tag = "orders", security(("customer" = [])),
    params(("id" = OrderId, Path)),
    request_body = DeliverySetupRequest, responses((status = OK, body = OrderDetail)),
)]
async fn set_up_delivery(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(order_id): Path<OrderId>,
    Json(request): Json<DeliverySetupRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let delivery = Delivery::new(request.address, request.band, &request.phone)?;
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_own_order(&mut transaction, user_id, order_id).await?;
    order.require_status(order.status.allows_customer_delivery_change())?;
    // The saved area may be one that only an operator can set, and the customer can keep it.
    let is_saved_area = order.delivery.as_ref().is_some_and(|saved| {
        saved.address.postcode == delivery.address.postcode
            && saved.address.prefecture == delivery.address.prefecture
    });
    if !is_saved_area {
        validate_destination(&mut transaction, &order, &delivery.address).await?;
    }
    if let Some(date) = request.date {
        let aggregate = load_aggregate(&mut transaction, order_id).await?;
        let offered_dates = list_offered_dates(&mut transaction, &aggregate, state.now()).await?;
        if !offered_dates.contains(&date) {
            return Err(create_date_error(date, offered_dates.first().copied()));
        }
    }

    if order.delivery.as_ref() != Some(&delivery) || order.delivery_date != request.date {
        order.delivery = Some(delivery);
        order.delivery_date = request.date;
        store_delivery(&mut transaction, &order, state.now()).await?;
        send_delivery_change_notice(&state, &mut transaction, &order).await?;
    }
    commit_customer_change(&state, transaction, order_id).await
}
