use axum::extract::State;
use axum::response::Response;
use sqlx::PgPool;
use sqlx::types::Json;
use utoipa_axum::routes;
use uuid::Uuid;

use super::OrderStatus;
use super::search::{OrderFilter, OrderMatch, find_orders};
use crate::auth::AuthenticatedOperator;
use crate::clock::to_business_date;
use crate::csv_files::{CsvBatch, EXPORT_BATCH_SIZE, escape_cell, stream_csv};
use crate::error::ApiResult;
use crate::http::{ApiRouter, Query};
use crate::language::Language;
use crate::state::AppState;

const HEADER: &[&str] = &[
    "注文番号",
    "注文日",
    "状態",
    "氏名",
    "フリガナ",
    "電話番号",
    "メールアドレス",
    "車両",
    "支払総額",
    "入金額",
    "車台番号",
    "納車日",
    "納車先",
];

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(export_orders))
}

/// Export the matching orders as CSV, newest first.
#[utoipa::path(
    get, path = "/operator/orders/export", tag = "orders", security(("operator" = [])),
    params(OrderFilter), responses((status = OK, content_type = "text/csv", body = String)),
)]
async fn export_orders(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(filter): Query<OrderFilter>,
) -> ApiResult<Response> {
    let file_name = format!("orders-{}.csv", to_business_date(state.now()));
    stream_csv(&file_name, HEADER, Uuid::max(), move |cursor| {
        load_batch(state.pool.clone(), filter.clone(), cursor)
    })
    .await
}

async fn load_batch(pool: PgPool, filter: OrderFilter, cursor: Uuid) -> ApiResult<CsvBatch<Uuid>> {
    let matches = find_orders(&pool, &filter, cursor, EXPORT_BATCH_SIZE).await?;
    Ok(CsvBatch {
        next_cursor: matches.last().map(|last| last.order.id.0),
        rows: matches.into_iter().map(format_row).collect(),
    })
}

fn format_row(order_match: OrderMatch) -> Vec<String> {
    let Json(order) = order_match.order;
    let delivery_date = order.delivery_date.map(|date| date.to_string());
    let address = order
        .delivery
        .map(|delivery| delivery.address.format_line());
    vec![
        order.order_number,
        to_business_date(order.created_at).to_string(),
        get_status_label(order.status).to_owned(),
        escape_cell(&order.buyer.name_kanji),
        escape_cell(&order.buyer.name_kana),
        order.buyer.phone,
        escape_cell(&order.buyer.email),
        escape_cell(&order.car.format_name(Language::Ja)),
        order.total_jpy.0.to_string(),
        order_match.paid_jpy.0.to_string(),
        escape_cell(&order.chassis_number.unwrap_or_default()),
        delivery_date.unwrap_or_default(),
        escape_cell(&address.unwrap_or_default()),
    ]
}

fn get_status_label(status: OrderStatus) -> &'static str {
    match status {
        OrderStatus::AwaitingSignature => "署名待ち",
        OrderStatus::AwaitingDeposit => "申込金待ち",
        OrderStatus::Confirmed => "成約",
        OrderStatus::BalanceDue => "残金待ち",
        OrderStatus::PaidInFull => "支払完了",
        OrderStatus::DeliveryScheduled => "納車日確定",
        OrderStatus::Delivered => "納車済み",
        OrderStatus::Cancelled => "キャンセル",
    }
}
