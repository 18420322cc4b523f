//! What an operator changes in an order.

use axum::extract::State;
use chrono::{NaiveDate, TimeDelta};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::aggregate::load_aggregate;
use super::delivery::{Delivery, DeliveryBand, create_date_error, store_delivery};
use super::mail::send_delivery_change_notice;
use super::model::{ChassisNumber, lock_order};
use super::operator_routes::{OperatorOrderDetail, OrderResponse, commit_operator_change};
use super::transition::transition_order;
use super::{Actor, Cause, OrderErrorCode, OrderId, OrderStatus, apply_payments};
use crate::auth::AuthenticatedOperator;
use crate::clock::to_business_date;
use crate::error::{ApiError, ConstraintExt};
use crate::http::{ApiRouter, Json, Path};
use crate::input::{Note, Phone, PostalAddress};
use crate::state::AppState;

/// Catches a mistyped year.
const MAX_SCHEDULING_HORIZON: TimeDelta = TimeDelta::days(365);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(register_vehicle))
        .routes(routes!(set_order_delivery))
        .routes(routes!(schedule_delivery))
        .routes(routes!(deliver_order))
        .routes(routes!(cancel_order_as_operator))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RegistrationRequest {
    chassis_number: ChassisNumber,
}

/// Record the vehicle's registration, which makes the balance due.
#[utoipa::path(
    post, path = "/operator/orders/{id}/registration", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path)),
    request_body = RegistrationRequest, responses((status = OK, body = OperatorOrderDetail)),
)]
async fn register_vehicle(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<OrderId>,
    Json(request): Json<RegistrationRequest>,
) -> OrderResponse {
    let mut transaction = state.pool.begin().await?;
    let order = lock_order(&mut transaction, order_id).await?;
    order.require_status(order.status == OrderStatus::Confirmed)?;
    sqlx::query!(
        "UPDATE orders SET chassis_number = $2 WHERE id = $1",
        order_id.0,
        request.chassis_number.as_str(),
    )
    .execute(&mut *transaction)
    .await
    .on_constraint("orders_chassis_number_key", || {
        let detail = format!("another order has chassisNumber {}", request.chassis_number);
        ApiError::conflict(OrderErrorCode::ChassisNumberTaken, detail).with_field("chassisNumber")
    })?;
    let cause = Cause::new(Actor::Operator);
    apply_payments(&state, &mut transaction, order_id, cause).await?;
    let audit = ("register_vehicle", json!(request));
    commit_operator_change(&state, transaction, operator, &order, audit).await
}

#[derive(Deserialize, ToSchema)]
struct OperatorDeliveryRequest {
    version: i32,
    address: PostalAddress,
    band: DeliveryBand,
    phone: Phone,
}

/// Set the delivery's address, time band and phone. Any address in Japan is accepted.
#[utoipa::path(
    put, path = "/operator/orders/{id}/delivery", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path)),
    request_body = OperatorDeliveryRequest, responses((status = OK, body = OperatorOrderDetail)),
)]
async fn set_order_delivery(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<OrderId>,
    Json(request): Json<OperatorDeliveryRequest>,
) -> OrderResponse {
    let delivery = Delivery::new(request.address, request.band, &request.phone)?;
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_order(&mut transaction, order_id).await?;
    order.require_status(order.status.allows_operator_delivery_change())?;
    order.require_version(request.version)?;
    order.delivery = Some(delivery);
    store_delivery(&mut transaction, &order, state.now()).await?;
    send_delivery_change_notice(&state, &mut transaction, &order).await?;
    let audit = ("set_order_delivery", json!(order.delivery));
    commit_operator_change(&state, transaction, operator, &order, audit).await
}

#[derive(Serialize, Deserialize, ToSchema)]
struct ScheduleRequest {
    version: i32,
    date: NaiveDate,
    band: DeliveryBand,
    /// Shown to the customer. Required for rescheduling.
    reason: Option<Note>,
}

/// Schedule or reschedule the delivery, from 14 days after the full payment.
#[utoipa::path(
    post, path = "/operator/orders/{id}/schedule", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path)),
    request_body = ScheduleRequest, responses((status = OK, body = OperatorOrderDetail)),
)]
async fn schedule_delivery(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<OrderId>,
    Json(request): Json<ScheduleRequest>,
) -> OrderResponse {
    let status = OrderStatus::DeliveryScheduled;
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_order(&mut transaction, order_id).await?;
    order.require_status(order.status.can_transition_to(status))?;
    order.require_version(request.version)?;
    if order.status == status && request.reason.is_none() {
        let detail = "reason is required for rescheduling";
        return Err(ApiError::invalid_field("reason", detail));
    }
    let today = to_business_date(state.now());
    let aggregate = load_aggregate(&mut transaction, order_id).await?;
    let earliest_date = aggregate.get_earliest_delivery_date();
    let first_date = earliest_date.map_or(today, |date| date.max(today));
    if !(first_date..=today + MAX_SCHEDULING_HORIZON).contains(&request.date) {
        return Err(create_date_error(request.date, Some(first_date)));
    }
    let delivery = order.delivery.as_mut().ok_or_else(|| {
        let detail = format!("order {order_id} has no delivery address");
        ApiError::conflict(OrderErrorCode::DeliveryAddressMissing, detail)
    })?;

    delivery.band = request.band;
    order.delivery_date = Some(request.date);
    store_delivery(&mut transaction, &order, state.now()).await?;
    let cause = Cause::with_reason(Actor::Operator, request.reason.as_deref());
    transition_order(&state, &mut transaction, &mut order, status, cause).await?;
    let audit = ("schedule_delivery", json!(request));
    commit_operator_change(&state, transaction, operator, &order, audit).await
}

/// Mark a scheduled order as delivered, which earns its referral rewards.
#[utoipa::path(
    post, path = "/operator/orders/{id}/handover", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path)), responses((status = OK, body = OperatorOrderDetail)),
)]
async fn deliver_order(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<OrderId>,
) -> OrderResponse {
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_order(&mut transaction, order_id).await?;
    let (status, cause) = (OrderStatus::Delivered, Cause::new(Actor::Operator));
    transition_order(&state, &mut transaction, &mut order, status, cause).await?;
    let audit = ("deliver_order", json!({}));
    commit_operator_change(&state, transaction, operator, &order, audit).await
}

#[derive(Serialize, Deserialize, ToSchema)]
struct OperatorCancellationRequest {
    /// Shown to the customer.
    reason: Note,
}

/// Cancel an order that is not paid in full.
#[utoipa::path(
    post, path = "/operator/orders/{id}/cancellation", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path)),
    request_body = OperatorCancellationRequest, responses((status = OK, body = OperatorOrderDetail)),
)]
async fn cancel_order_as_operator(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<OrderId>,
    Json(request): Json<OperatorCancellationRequest>,
) -> OrderResponse {
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_order(&mut transaction, order_id).await?;
    let status = OrderStatus::Cancelled;
    let cause = Cause::with_reason(Actor::Operator, Some(&request.reason));
    transition_order(&state, &mut transaction, &mut order, status, cause).await?;
    let audit = ("cancel_order_as_operator", json!(request));
    commit_operator_change(&state, transaction, operator, &order, audit).await
}
