use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::ShopErrorCode;
use super::aggregate::{ShopOrderAggregate, ShopOrderDetail, load_aggregate};
use super::cart::{Cart, CartLine};
use super::model::{ShippingDestination, ShopOrder, ShopOrderId, ShopOrderItem};
use super::operator_routes::list_search_terms;
use super::shipping_fee::ShippingFee;
use super::stock::reserve_stock;
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::input::{Amount, Name, Phone, PostalAddress};
use crate::live::{LiveTopic, publish_update};
use crate::money::Yen;
use crate::orders::{OrderBuyer, copy_buyer, validate_total};
use crate::payments::{IdempotencyKey, create_key_reuse_error};
use crate::settings::load_setting;
use crate::state::AppState;
use crate::users::{UserId, lock_buyer};

const MAX_UNPAID_ORDER_COUNT: i64 = 3;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(create_shop_order))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CheckoutRequest {
    idempotency_key: IdempotencyKey,
    #[schema(value_type = Vec<CartLine>)]
    items: Cart,
    recipient_name: Name,
    phone: Phone,
    address: PostalAddress,
    /// The total that the customer saw, with the shipping fee.
    expected_total_jpy: Amount,
}

impl CheckoutRequest {
    fn get_destination(&self) -> ShippingDestination {
        ShippingDestination {
            recipient_name: self.recipient_name.clone(),
            phone: self.phone.to_string(),
            address: self.address.clone(),
        }
    }
}

/// Reserve stock in a new shop order, or get the order that has this idempotency key.
#[utoipa::path(
    post, path = "/shop-orders", tag = "shop", security(("customer" = [])),
    request_body = CheckoutRequest, responses((status = OK, body = ShopOrderDetail)),
)]
async fn create_shop_order(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(request): Json<CheckoutRequest>,
) -> ApiResult<Json<ShopOrderDetail>> {
    request.address.validate_point("address.")?;
    let mut transaction = state.pool.begin().await?;
    let buyer = copy_buyer(lock_buyer(&mut transaction, user_id).await?);
    let aggregate = match find_repeated_order(&mut transaction, user_id, &request).await? {
        Some(aggregate) => aggregate,
        None => ShopOrderAggregate {
            order: place_order(&mut transaction, user_id, buyer, &request, state.now()).await?,
            payments: Vec::new(),
            refunds: Vec::new(),
            payout_account: None,
        },
    };
    transaction.commit().await?;
    Ok(Json(aggregate.into()))
}

/// Returns the order with the request's key, or `None` if the customer may place a new one.
/// The caller holds the buyer's lock, so the result is valid until the commit.
async fn find_repeated_order(
    connection: &mut PgConnection,
    user_id: UserId,
    request: &CheckoutRequest,
) -> ApiResult<Option<ShopOrderAggregate>> {
    let key = &request.idempotency_key;
    let earlier = sqlx::query!(
        r#"SELECT (SELECT id FROM shop_orders WHERE user_id = $1 AND idempotency_key = $2) AS order_id,
                  (SELECT count(*) FROM shop_orders WHERE user_id = $1 AND status = 'awaiting_payment') AS "unpaid_count!""#,
        user_id.0,
        key.as_str(),
    )
    .fetch_one(&mut *connection)
    .await?;

    if let Some(order_id) = earlier.order_id {
        let aggregate = load_aggregate(connection, order_id.into()).await?;
        let order = &aggregate.order;
        let is_same_request = request.items.matches_items(&order.items)
            && request.get_destination() == order.destination
            && request.expected_total_jpy.0 == order.total_jpy;
        if !is_same_request {
            return Err(create_key_reuse_error(key));
        }
        return Ok(Some(aggregate));
    }
    if earlier.unpaid_count >= MAX_UNPAID_ORDER_COUNT {
        let detail = format!(
            "user {user_id} has MAX_UNPAID_ORDER_COUNT {MAX_UNPAID_ORDER_COUNT} unpaid shop orders"
        );
        let error = ApiError::conflict(ShopErrorCode::TooManyUnpaidShopOrders, detail);
        return Err(error.with_parameter("maxCount", MAX_UNPAID_ORDER_COUNT));
    }
    Ok(None)
}

async fn place_order(
    connection: &mut PgConnection,
    user_id: UserId,
    buyer: OrderBuyer,
    request: &CheckoutRequest,
    now: DateTime<Utc>,
) -> ApiResult<ShopOrder> {
    let fee: ShippingFee = load_setting(&mut *connection).await?;
    let Amount(shipping_jpy) = fee.amount_jpy;
    publish_update(connection, user_id, LiveTopic::ShopOrders).await?;
    // Last, because other customers' checkouts wait for these products until the commit.
    let items = reserve_stock(connection, &request.items).await?;
    let total_jpy = items.iter().map(ShopOrderItem::get_amount).sum::<Yen>() + shipping_jpy;
    let code = ShopErrorCode::ShopTotalChanged;
    validate_total(request.expected_total_jpy.0, total_jpy, code)?;

    let destination = request.get_destination();
    let SqlJson(order) = sqlx::query_scalar!(
        r#"INSERT INTO shop_orders (
               id, user_id, idempotency_key, buyer, destination, items, shipping_jpy, total_jpy, search_terms, created_at
           ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
           RETURNING to_json(shop_orders) AS "order!: SqlJson<ShopOrder>""#,
        ShopOrderId::generate().0,
        user_id.0,
        request.idempotency_key.as_str(),
        SqlJson(&buyer) as _,
        SqlJson(&destination) as _,
        SqlJson(&items) as _,
        shipping_jpy.0,
        total_jpy.0,
        &list_search_terms(&buyer, &destination),
        now,
    )
    .fetch_one(connection)
    .await?;
    Ok(order)
}
