//! Every change of stock, each under the products' row locks.

use axum::extract::State;
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::ShopErrorCode;
use super::cart::Cart;
use super::model::ShopOrderItem;
use super::product_routes::commit_product_change;
use super::products::{Product, ProductId};
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::input::Note;
use crate::state::AppState;

const MAX_STOCK: i32 = 1_000_000;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(adjust_stock))
}

/// Takes the cart's quantities from stock, or nothing. Returns its items at current prices.
pub async fn reserve_stock(
    connection: &mut PgConnection,
    cart: &Cart,
) -> ApiResult<Vec<ShopOrderItem>> {
    let product_ids = cart.lines.iter().map(|line| line.product_id);
    let products = lock_products(connection, product_ids).await?;
    let (mut items, mut shortfall_ids) = (Vec::new(), Vec::new());
    for line in &cart.lines {
        match products
            .iter()
            .find(|product| product.id == line.product_id)
        {
            Some(product) if product.is_active && product.stock >= line.quantity => {
                items.push(ShopOrderItem::new(product, line.quantity));
            }
            _ => shortfall_ids.push(line.product_id),
        }
    }
    if !shortfall_ids.is_empty() {
        let detail = format!("quantity exceeds the stock on sale of {shortfall_ids:?}");
        let error = ApiError::conflict(ShopErrorCode::StockShortfall, detail);
        return Err(error.with_parameter("productIds", shortfall_ids));
    }
    add_stock(connection, &items, |item| -item.quantity).await?;
    Ok(items)
}

pub async fn release_stock(
    connection: &mut PgConnection,
    items: &[ShopOrderItem],
) -> ApiResult<()> {
    lock_products(connection, items.iter().map(|item| item.product_id)).await?;
    add_stock(connection, items, |item| item.quantity).await
}

async fn add_stock(
    connection: &mut PgConnection,
    items: &[ShopOrderItem],
    get_change: fn(&ShopOrderItem) -> i32,
) -> ApiResult<()> {
    let product_ids = Vec::from_iter(items.iter().map(|item| item.product_id.0));
    let changes = Vec::from_iter(items.iter().map(get_change));
    sqlx::query!(
        "UPDATE products SET stock = stock + change, has_orders = true
         FROM unnest($1::uuid[], $2::integer[]) AS item (product_id, change) WHERE id = product_id",
        &product_ids,
        &changes,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks in the order of ids, so that transactions with the same products cannot deadlock.
async fn lock_products(
    connection: &mut PgConnection,
    product_ids: impl IntoIterator<Item = ProductId>,
) -> ApiResult<Vec<Product>> {
    let product_ids = Vec::from_iter(product_ids.into_iter().map(|id| id.0));
    let products = sqlx::query_scalar!(
        r#"SELECT to_json(products) AS "product!: SqlJson<Product>" FROM products
           WHERE id = ANY($1) ORDER BY id FOR UPDATE"#,
        &product_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(products.into_iter().map(|product| product.0).collect())
}

pub async fn lock_product(
    connection: &mut PgConnection,
    product_id: ProductId,
) -> ApiResult<Product> {
    let product = lock_products(connection, [product_id]).await?.pop();
    product.ok_or_else(|| ApiError::not_found("product", product_id))
}

#[derive(Deserialize, ToSchema)]
struct StockAdjustmentRequest {
    /// The product's version, which keeps a repeated request from counting twice.
    version: i32,
    /// The units to add, or to remove if negative.
    change: i32,
    reason: Note,
}

/// Add or remove stock. The change is relative, so it keeps the effect of concurrent orders.
#[utoipa::path(
    post, path = "/operator/products/{id}/stock-adjustments", tag = "shop", security(("operator" = [])),
    params(("id" = ProductId, Path)),
    request_body = StockAdjustmentRequest, responses((status = OK, body = Product)),
)]
async fn adjust_stock(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(product_id): Path<ProductId>,
    Json(request): Json<StockAdjustmentRequest>,
) -> ApiResult<Json<Product>> {
    let mut transaction = state.pool.begin().await?;
    let mut product = lock_product(&mut transaction, product_id).await?;
    if request.version != product.version {
        return Err(ApiError::version_conflict("product", product_id));
    }
    let stock = product.stock.saturating_add(request.change);
    if !(0..=MAX_STOCK).contains(&stock) {
        let detail = format!("resulting stock {stock} is not between 0 and MAX_STOCK {MAX_STOCK}");
        let error = ApiError::unprocessable(ShopErrorCode::StockOutOfRange, "change", detail);
        return Err(error
            .with_parameter("stock", product.stock)
            .with_parameter("maxStock", MAX_STOCK));
    }
    product.stock = stock;
    product.version = sqlx::query_scalar!(
        "UPDATE products SET stock = $2, version = version + 1 WHERE id = $1 RETURNING version",
        product_id.0,
        stock,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let details = json!({ "change": request.change, "stock": stock, "reason": request.reason });
    let audit = ("adjust_stock", details);
    commit_product_change(&state, transaction, operator, &product, audit).await?;
    Ok(Json(product))
}
