use axum::extract::State;
use sqlx::types::Json as SqlJson;
use utoipa_axum::routes;

use super::aggregate::{ShopOrderAggregate, ShopOrderDetail, load_aggregate};
use super::cancellation::cancel_locked_order;
use super::model::{ShopOrderId, ShopOrderStatus, lock_shop_order};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::orders::{Actor, Cause};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_shop_orders))
        .routes(routes!(get_shop_order))
        .routes(routes!(cancel_shop_order))
}

/// List the customer's shop orders, newest first.
#[utoipa::path(
    get, path = "/shop-orders", tag = "shop", security(("customer" = [])),
    params(PageRequest), responses((status = OK, body = Page<ShopOrderDetail>)),
)]
async fn list_shop_orders(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<ShopOrderDetail>>> {
    let rows = sqlx::query_scalar!(
        r#"SELECT aggregate AS "aggregate!: SqlJson<ShopOrderAggregate>" FROM shop_order_aggregates
           WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3"#,
        user_id.0,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let details = rows.into_iter().map(|row| ShopOrderDetail::from(row.0));
    Ok(Json(
        page.build_page(details.collect(), |detail| detail.order.id.0),
    ))
}

/// Get a shop order with its payments and refunds.
#[utoipa::path(
    get, path = "/shop-orders/{id}", tag = "shop", security(("customer" = [])),
    params(("id" = ShopOrderId, Path)), responses((status = OK, body = ShopOrderDetail)),
)]
async fn get_shop_order(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(order_id): Path<ShopOrderId>,
) -> ApiResult<Json<ShopOrderDetail>> {
    let aggregate = load_aggregate(&mut *state.pool.acquire().await?, order_id).await?;
    aggregate.order.require_owner(user_id)?;
    Ok(Json(aggregate.into()))
}

/// Cancel a shop order that has not shipped. Repeating the request changes nothing.
#[utoipa::path(
    post, path = "/shop-orders/{id}/cancel", tag = "shop", security(("customer" = [])),
    params(("id" = ShopOrderId, Path)), responses((status = OK, body = ShopOrderDetail)),
)]
async fn cancel_shop_order(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(order_id): Path<ShopOrderId>,
) -> ApiResult<Json<ShopOrderDetail>> {
    let mut transaction = state.pool.begin().await?;
    let mut order = lock_shop_order(&mut transaction, order_id).await?;
    order.require_owner(user_id)?;
    if order.status != ShopOrderStatus::Cancelled {
        let cause = Cause::new(Actor::Customer);
        cancel_locked_order(&state, &mut transaction, &mut order, cause).await?;
    }
    let aggregate = load_aggregate(&mut transaction, order_id).await?;
    transaction.commit().await?;
    Ok(Json(aggregate.into()))
}
