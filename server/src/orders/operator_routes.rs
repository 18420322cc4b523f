//! What an operator reads of orders.

use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use serde_json::Value;
use sqlx::{PgConnection, Postgres, Transaction};
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::aggregate::load_aggregate;
use super::contract::{Contract, load_contract};
use super::model::{Order, OrderBuyer};
use super::responses::OrderRecord;
use super::search::{OrderFilter, OrderMatch, find_orders};
use super::{OrderId, OrderStatus};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::BankAccount;
use crate::money::Yen;
use crate::payments::{LedgerEntry, LedgerEntryId, list_ledger_entries, list_reversible_ids};
use crate::quotes::CarDescription;
use crate::state::AppState;

pub type OrderResponse = ApiResult<Json<OperatorOrderDetail>>;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(search_orders))
        .routes(routes!(get_operator_order))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OperatorOrderSummary {
    id: OrderId,
    order_number: String,
    status: OrderStatus,
    buyer: OrderBuyer,
    car: CarDescription,
    total_jpy: Yen,
    paid_jpy: Yen,
    #[schema(required)]
    delivery_date: Option<NaiveDate>,
    created_at: DateTime<Utc>,
}

/// Search orders, newest first.
#[utoipa::path(
    get, path = "/operator/orders", tag = "orders", security(("operator" = [])),
    params(OrderFilter, PageRequest), responses((status = OK, body = Page<OperatorOrderSummary>)),
)]
async fn search_orders(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(filter): Query<OrderFilter>,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<OperatorOrderSummary>>> {
    let (cursor, limit) = (page.get_cursor(), page.get_query_limit());
    let matches = find_orders(&state.pool, &filter, cursor, limit).await?;
    let orders = matches.into_iter().map(|OrderMatch { order, paid_jpy }| {
        let order = order.0;
        OperatorOrderSummary {
            id: order.id,
            order_number: order.order_number,
            status: order.status,
            buyer: order.buyer,
            car: order.car,
            total_jpy: order.total_jpy,
            paid_jpy,
            delivery_date: order.delivery_date,
            created_at: order.created_at,
        }
    });
    Ok(Json(page.build_page(orders.collect(), |order| order.id.0)))
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum OperatorOrderAction {
    ChangeDeliveryWindow,
    CheckDocuments,
    Register,
    SetDelivery,
    Schedule,
    Reschedule,
    Deliver,
    Cancel,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OperatorOrderDetail {
    #[serde(flatten)]
    pub record: OrderRecord,
    contract: Contract,
    ledger_entries: Vec<LedgerEntry>,
    reversible_entry_ids: Vec<LedgerEntryId>,
    #[schema(required)]
    payout_account: Option<BankAccount>,
    /// 14 days after the full payment.
    #[schema(required)]
    earliest_delivery_date: Option<NaiveDate>,
    /// What the order's state allows now.
    actions: Vec<OperatorOrderAction>,
}

/// Get an order with its contract, ledger and valid next actions.
#[utoipa::path(
    get, path = "/operator/orders/{id}", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path)), responses((status = OK, body = OperatorOrderDetail)),
)]
async fn get_operator_order(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Path(order_id): Path<OrderId>,
) -> ApiResult<Json<OperatorOrderDetail>> {
    let mut connection = state.pool.acquire().await?;
    let detail = load_operator_detail(&mut connection, order_id, state.now()).await?;
    Ok(Json(detail))
}

pub async fn load_operator_detail(
    connection: &mut PgConnection,
    order_id: OrderId,
    now: DateTime<Utc>,
) -> ApiResult<OperatorOrderDetail> {
    let aggregate = load_aggregate(connection, order_id).await?;
    let ledger_entries = list_ledger_entries(connection, order_id.0).await?;
    let target = aggregate.order.to_payment_target();
    Ok(OperatorOrderDetail {
        contract: load_contract(connection, order_id).await?,
        reversible_entry_ids: list_reversible_ids(&target, &ledger_entries),
        ledger_entries,
        payout_account: aggregate.payout_account.clone(),
        earliest_delivery_date: aggregate.get_earliest_delivery_date(),
        actions: list_actions(&aggregate.order),
        record: OrderRecord::new(aggregate, now),
    })
}

/// Commits an operator's change with its audit entry, and responds with the changed order.
pub async fn commit_operator_change(
    state: &AppState,
    mut transaction: Transaction<'_, Postgres>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    order: &Order,
    (action, details): (&str, Value),
) -> OrderResponse {
    let (subject, now) = (&order.order_number, state.now());
    record_audit_entry(&mut transaction, operator_id, action, subject, details, now).await?;
    let detail = load_operator_detail(&mut transaction, order.id, now).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

fn list_actions(order: &Order) -> Vec<OperatorOrderAction> {
    use OperatorOrderAction::*;

    let status = order.status;
    let can_schedule = status == OrderStatus::PaidInFull && order.delivery.is_some();
    [
        (ChangeDeliveryWindow, status.has_estimated_delivery()),
        (CheckDocuments, status == OrderStatus::Confirmed),
        (Register, status == OrderStatus::Confirmed),
        (SetDelivery, status.allows_operator_delivery_change()),
        (Schedule, can_schedule),
        (Reschedule, status == OrderStatus::DeliveryScheduled),
        (Deliver, status.can_transition_to(OrderStatus::Delivered)),
        (Cancel, status.can_transition_to(OrderStatus::Cancelled)),
    ]
    .into_iter()
    .filter_map(|(action, is_allowed)| is_allowed.then_some(action))
    .collect()
}
