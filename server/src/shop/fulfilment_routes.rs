//! What an operator changes in a shop order.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sqlx::PgTransaction;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::cancellation::cancel_locked_order;
use super::mail::{send_delivery_notice, send_shipment_notice};
use super::model::{Shipment, ShopOrder, ShopOrderId, ShopOrderStatus, lock_shop_order};
use super::operator_routes::{OperatorShopOrderDetail, load_operator_detail};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::documents::issue_shop_invoice;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::input::Note;
use crate::live::{LiveTopic, publish_update};
use crate::orders::{Actor, Cause};
use crate::state::AppState;

type ShopOrderResponse = ApiResult<Json<OperatorShopOrderDetail>>;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(ship_shop_order))
        .routes(routes!(deliver_shop_order))
        .routes(routes!(cancel_shop_order_as_operator))
}

#[derive(Deserialize, ToSchema)]
struct ShipmentRequest {
    version: i32,
    shipment: Shipment,
}

/// Ship a paid order, or correct the carrier and tracking number of a shipped one.
#[utoipa::path(
    put, path = "/operator/shop-orders/{id}/shipment", tag = "shop", security(("operator" = [])),
    params(("id" = ShopOrderId, Path)),
    request_body = ShipmentRequest, responses((status = OK, body = OperatorShopOrderDetail)),
)]
async fn ship_shop_order(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<ShopOrderId>,
    Json(ShipmentRequest { version, shipment }): Json<ShipmentRequest>,
) -> ShopOrderResponse {
    let mut transaction = state.pool.begin().await?;
    let order = lock_shop_order(&mut transaction, order_id).await?;
    order.require_status(order.status.allows_shipment())?;
    if version != order.version {
        return Err(ApiError::version_conflict("shop order", order_id));
    }
    sqlx::query!(
        "UPDATE shop_orders SET status = 'shipped', shipment = $2, shipped_at = coalesce(shipped_at, $3),
             version = version + 1
         WHERE id = $1",
        order_id.0,
        json!(shipment),
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    issue_shop_invoice(&mut transaction, order_id, state.now()).await?;
    if order.shipment.as_ref() != Some(&shipment) {
        send_shipment_notice(&state, &mut transaction, &order, &shipment).await?;
    }
    publish_update(&mut transaction, order.user_id, LiveTopic::ShopOrders).await?;
    let audit = ("ship_shop_order", json!(shipment));
    commit_order_change(&state, transaction, operator, &order, audit).await
}

/// Mark a shipped order as delivered.
#[utoipa::path(
    post, path = "/operator/shop-orders/{id}/delivery", tag = "shop", security(("operator" = [])),
    params(("id" = ShopOrderId, Path)), responses((status = OK, body = OperatorShopOrderDetail)),
)]
async fn deliver_shop_order(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<ShopOrderId>,
) -> ShopOrderResponse {
    let mut transaction = state.pool.begin().await?;
    let order = lock_shop_order(&mut transaction, order_id).await?;
    order.require_status(order.status == ShopOrderStatus::Shipped)?;
    sqlx::query!(
        "UPDATE shop_orders SET status = 'delivered', delivered_at = $2, version = version + 1 WHERE id = $1",
        order_id.0,
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    send_delivery_notice(&state, &mut transaction, &order).await?;
    publish_update(&mut transaction, order.user_id, LiveTopic::ShopOrders).await?;
    let audit = ("deliver_shop_order", json!({}));
    commit_order_change(&state, transaction, operator, &order, audit).await
}

#[derive(Serialize, Deserialize, ToSchema)]
struct ShopCancellationRequest {
    /// Shown to the customer.
    reason: Note,
}

/// Cancel a shop order that has not shipped, which releases its stock.
#[utoipa::path(
    post, path = "/operator/shop-orders/{id}/cancellation", tag = "shop", security(("operator" = [])),
    params(("id" = ShopOrderId, Path)),
    request_body = ShopCancellationRequest, responses((status = OK, body = OperatorShopOrderDetail)),
)]
async fn cancel_shop_order_as_operator(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<ShopOrderId>,
    Json(request): Json<ShopCancellationRequest>,
) -> ShopOrderResponse {
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_shop_order(&mut transaction, order_id).await?;
    let cause = Cause::with_reason(Actor::Operator, Some(&request.reason));
    cancel_locked_order(&state, &mut transaction, &mut order, cause).await?;
    let audit = ("cancel_shop_order_as_operator", json!(request));
    commit_order_change(&state, transaction, operator, &order, audit).await
}

async fn commit_order_change(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    order: &ShopOrder,
    (action, details): (&str, Value),
) -> ShopOrderResponse {
    let (subject, now) = (&order.order_number, state.now());
    record_audit_entry(&mut transaction, operator_id, action, subject, details, now).await?;
    let detail = load_operator_detail(&mut transaction, order.id).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}
