//! What an operator reads of shop orders.

use std::collections::BTreeSet;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json as SqlJson;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use super::aggregate::{ShopOrderDetail, load_aggregate};
use super::model::{ShippingDestination, ShopOrder, ShopOrderId, ShopOrderStatus};
use crate::auth::AuthenticatedOperator;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::BankAccount;
use crate::orders::{OrderBuyer, create_search_prefix};
use crate::payments::{LedgerEntry, LedgerEntryId, list_ledger_entries, list_reversible_ids};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(search_shop_orders))
        .routes(routes!(get_operator_shop_order))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ShopOrderFilter {
    /// A whole order number, phone number or email address, or a full, family or given name.
    search: Option<String>,
    status: Option<ShopOrderStatus>,
}

/// The values by which `search_shop_orders` finds an order, besides its number.
pub fn list_search_terms(buyer: &OrderBuyer, destination: &ShippingDestination) -> Vec<String> {
    let recipient_name = destination.recipient_name.as_str();
    let names = [buyer.name_kanji.as_str(), &buyer.name_kana, recipient_name];
    let contacts = [buyer.email.as_str(), &buyer.phone, &destination.phone];
    let name_parts = names.into_iter().flat_map(str::split_whitespace);
    let texts = name_parts.chain(names).chain(contacts);
    Vec::from_iter(BTreeSet::from_iter(texts.map(create_search_prefix)))
}

/// Search shop orders, newest first.
#[utoipa::path(
    get, path = "/operator/shop-orders", tag = "shop", security(("operator" = [])),
    params(ShopOrderFilter, PageRequest), responses((status = OK, body = Page<ShopOrder>)),
)]
async fn search_shop_orders(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(filter): Query<ShopOrderFilter>,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<ShopOrder>>> {
    let term = filter.search.as_deref().map(create_search_prefix);
    let orders = sqlx::query_scalar!(
        r#"SELECT to_json(shop_orders) AS "order!: SqlJson<ShopOrder>" FROM shop_orders
           WHERE id < $1 AND ($3::shop_order_status IS NULL OR status = $3)
             AND ($4::text IS NULL OR id = ANY(ARRAY(
                 SELECT id FROM shop_orders WHERE order_number IN ($4, 'S' || $4) OR search_terms @> ARRAY[$4]
             )))
           ORDER BY id DESC LIMIT $2"#,
        page.get_cursor(),
        page.get_query_limit(),
        filter.status as Option<ShopOrderStatus>,
        term.filter(|term| !term.is_empty()),
    )
    // PostgreSQL's generic plan for a prepared statement would scan every order for a search.
    .persistent(false)
    .fetch_all(&state.pool)
    .await?;
    let orders = orders.into_iter().map(|order| order.0).collect();
    Ok(Json(page.build_page(orders, |order| order.id.0)))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OperatorShopOrderDetail {
    #[serde(flatten)]
    detail: ShopOrderDetail,
    ledger_entries: Vec<LedgerEntry>,
    reversible_entry_ids: Vec<LedgerEntryId>,
    #[schema(required)]
    payout_account: Option<BankAccount>,
}

/// Get a shop order with its payments, ledger and refunds.
#[utoipa::path(
    get, path = "/operator/shop-orders/{id}", tag = "shop", security(("operator" = [])),
    params(("id" = ShopOrderId, Path)), responses((status = OK, body = OperatorShopOrderDetail)),
)]
async fn get_operator_shop_order(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Path(order_id): Path<ShopOrderId>,
) -> ApiResult<Json<OperatorShopOrderDetail>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_operator_detail(&mut connection, order_id).await?))
}

pub async fn load_operator_detail(
    connection: &mut PgConnection,
    order_id: ShopOrderId,
) -> ApiResult<OperatorShopOrderDetail> {
    let aggregate = load_aggregate(connection, order_id).await?;
    let ledger_entries = list_ledger_entries(connection, order_id.0).await?;
    let target = aggregate.order.to_payment_target();
    Ok(OperatorShopOrderDetail {
        reversible_entry_ids: list_reversible_ids(&target, &ledger_entries),
        ledger_entries,
        payout_account: aggregate.payout_account.clone(),
        detail: aggregate.into(),
    })
}
