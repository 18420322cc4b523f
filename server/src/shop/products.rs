use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Page, PageRequest, Query};
use crate::id::define_id;
use crate::language::LocalizedText;
use crate::money::Yen;
use crate::state::AppState;

define_id!(ProductId);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_products))
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "product_category", rename_all = "snake_case")]
pub enum ProductCategory {
    CarGoods,
    Lifestyle,
    Apparel,
    Collectibles,
}

// Deserialized from a row of the products table, whose names are in snake case.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct Product {
    pub id: ProductId,
    pub name: LocalizedText,
    pub description: LocalizedText,
    pub category: ProductCategory,
    /// At least one.
    pub image_keys: Vec<String>,
    /// Includes consumption tax.
    pub price_jpy: Yen,
    /// The units that no order has reserved.
    pub stock: i32,
    pub is_active: bool,
    pub version: i32,
}

/// List the products on sale, newest first.
#[utoipa::path(
    get, path = "/products", tag = "shop",
    params(PageRequest), responses((status = OK, body = Page<Product>)),
)]
async fn list_products(
    State(state): State<AppState>,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<Product>>> {
    load_product_page(&state.pool, &page, ProductScope::OnSale).await
}

#[derive(PartialEq, Eq)]
pub enum ProductScope {
    OnSale,
    All,
}

pub async fn load_product_page(
    pool: &PgPool,
    page: &PageRequest,
    scope: ProductScope,
) -> ApiResult<Json<Page<Product>>> {
    let products = sqlx::query_scalar!(
        r#"SELECT to_json(products) AS "product!: SqlJson<Product>" FROM products
           WHERE id < $1 AND (is_active OR $3) ORDER BY id DESC LIMIT $2"#,
        page.get_cursor(),
        page.get_query_limit(),
        scope == ProductScope::All,
    )
    .fetch_all(pool)
    .await?;
    let products = products.into_iter().map(|product| product.0).collect();
    Ok(Json(page.build_page(products, |product| product.id.0)))
}
