//! What an operator changes in products, except their stock.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sqlx::PgTransaction;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::ShopErrorCode;
use super::products::{Product, ProductCategory, ProductId, ProductScope, load_product_page};
use super::stock::lock_product;
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::{Amount, LocalizedName, LocalizedNote};
use crate::media::ImageKey;
use crate::money::Yen;
use crate::state::AppState;

const MAX_IMAGE_COUNT: usize = 4;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_operator_products, create_product))
        .routes(routes!(update_product, delete_product))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProductRequest {
    /// The version that was loaded. Required for an update.
    version: Option<i32>,
    name: LocalizedName,
    description: LocalizedNote,
    category: ProductCategory,
    image_keys: Vec<ImageKey>,
    /// Includes consumption tax.
    price_jpy: Amount,
    is_active: bool,
}

/// List every product, newest first.
#[utoipa::path(
    get, path = "/operator/products", tag = "shop", security(("operator" = [])),
    params(PageRequest), responses((status = OK, body = Page<Product>)),
)]
async fn list_operator_products(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<Product>>> {
    load_product_page(&state.pool, &page, ProductScope::All).await
}

/// Create a product, with no stock.
#[utoipa::path(
    post, path = "/operator/products", tag = "shop", security(("operator" = [])),
    request_body = ProductRequest, responses((status = CREATED, body = Product)),
)]
async fn create_product(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Json(request): Json<ProductRequest>,
) -> ApiResult<(StatusCode, Json<Product>)> {
    let mut transaction = state.pool.begin().await?;
    let product = save_product(&mut transaction, ProductId::generate(), &request).await?;
    let audit = ("create_product", json!(request));
    commit_product_change(&state, transaction, operator, &product, audit).await?;
    Ok((StatusCode::CREATED, Json(product)))
}

/// Replace the details of a product. Its stock and existing orders do not change.
#[utoipa::path(
    put, path = "/operator/products/{id}", tag = "shop", security(("operator" = [])),
    params(("id" = ProductId, Path)),
    request_body = ProductRequest, responses((status = OK, body = Product)),
)]
async fn update_product(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(product_id): Path<ProductId>,
    Json(request): Json<ProductRequest>,
) -> ApiResult<Json<Product>> {
    let mut transaction = state.pool.begin().await?;
    if request.version != Some(lock_product(&mut transaction, product_id).await?.version) {
        return Err(ApiError::version_conflict("product", product_id));
    }
    let product = save_product(&mut transaction, product_id, &request).await?;
    let audit = ("update_product", json!(request));
    commit_product_change(&state, transaction, operator, &product, audit).await?;
    Ok(Json(product))
}

/// Delete a product that has never been ordered.
#[utoipa::path(
    delete, path = "/operator/products/{id}", tag = "shop", security(("operator" = [])),
    params(("id" = ProductId, Path)), responses((status = NO_CONTENT)),
)]
async fn delete_product(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(product_id): Path<ProductId>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let product = lock_product(&mut transaction, product_id).await?;
    let deletion = sqlx::query!(
        "DELETE FROM products WHERE id = $1 AND NOT has_orders",
        product_id.0
    )
    .execute(&mut *transaction)
    .await?;
    if deletion.rows_affected() == 0 {
        let detail = format!("product {product_id} has orders; set isActive to false instead");
        return Err(ApiError::conflict(ShopErrorCode::ProductHasOrders, detail));
    }
    let audit = ("delete_product", json!(product));
    commit_product_change(&state, transaction, operator, &product, audit).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn save_product(
    transaction: &mut PgTransaction<'_>,
    product_id: ProductId,
    request: &ProductRequest,
) -> ApiResult<Product> {
    let image_count = request.image_keys.len();
    if !(1..=MAX_IMAGE_COUNT).contains(&image_count) {
        let detail =
            format!("length {image_count} is not between 1 and MAX_IMAGE_COUNT {MAX_IMAGE_COUNT}");
        return Err(ApiError::invalid_field("imageKeys", detail));
    }
    let Amount(price_jpy) = request.price_jpy;
    if price_jpy == Yen::ZERO {
        return Err(ApiError::invalid_field("priceJpy", "priceJpy is 0"));
    }
    let image_keys = Vec::from_iter(request.image_keys.iter().map(ImageKey::to_string));
    let SqlJson(product) = sqlx::query_scalar!(
        r#"INSERT INTO products (id, name, description, category, image_keys, price_jpy, is_active)
           VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (id) DO UPDATE SET name = $2, description = $3, category = $4, image_keys = $5,
               price_jpy = $6, is_active = $7, version = products.version + 1
           RETURNING to_json(products) AS "product!: SqlJson<Product>""#,
        product_id.0,
        json!(request.name),
        json!(request.description),
        request.category as ProductCategory,
        &image_keys,
        price_jpy.0,
        request.is_active,
    )
    .fetch_one(&mut **transaction)
    .await?;
    Ok(product)
}

pub async fn commit_product_change(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    product: &Product,
    (action, details): (&str, Value),
) -> ApiResult<()> {
    let (subject, now) = (&product.name.ja, state.now());
    record_audit_entry(&mut transaction, operator_id, action, subject, details, now).await?;
    Ok(transaction.commit().await?)
}
