use axum::extract::State;
use axum::response::Response;
use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::PgPool;
use sqlx::types::Json;
use utoipa::IntoParams;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{LedgerEntry, LedgerEntryKind, LedgerSource, PaymentKind};
use crate::auth::AuthenticatedOperator;
use crate::csv_files::{CsvBatch, EXPORT_BATCH_SIZE, escape_cell, stream_csv};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Query};
use crate::state::AppState;

const HEADER: &[&str] = &[
    "日付",
    "区分",
    "金額",
    "注文番号",
    "支払種別",
    "名義",
    "照会番号",
    "記録元",
    "備考",
    "記録ID",
];

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(export_ledger))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct LedgerDateRange {
    #[serde(deserialize_with = "crate::input::deserialize_date")]
    from_date: NaiveDate,
    /// Inclusive.
    #[serde(deserialize_with = "crate::input::deserialize_date")]
    to_date: NaiveDate,
}

/// Export the ledger entries booked in a date range as CSV, oldest first.
#[utoipa::path(
    get, path = "/operator/ledger-entries/export", tag = "payments", security(("operator" = [])),
    params(LedgerDateRange), responses((status = OK, content_type = "text/csv", body = String)),
)]
async fn export_ledger(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(LedgerDateRange { from_date, to_date }): Query<LedgerDateRange>,
) -> ApiResult<Response> {
    if from_date > to_date {
        let detail = format!("fromDate {from_date} is after toDate {to_date}");
        return Err(ApiError::invalid_field("fromDate", detail));
    }
    let file_name = format!("ledger-{from_date}-{to_date}.csv");
    let first_cursor = (from_date, Uuid::nil());
    stream_csv(&file_name, HEADER, first_cursor, move |cursor| {
        load_batch(state.pool.clone(), cursor, to_date)
    })
    .await
}

async fn load_batch(
    pool: PgPool,
    (cursor_date, cursor_id): (NaiveDate, Uuid),
    to_date: NaiveDate,
) -> ApiResult<CsvBatch<(NaiveDate, Uuid)>> {
    let rows = sqlx::query!(
        r#"SELECT to_json(entry) AS "entry!: Json<LedgerEntry>", payments.kind AS "payment_kind: PaymentKind",
                  target_number, payer_name_kana, reference_number
           FROM ledger_entries entry JOIN payments ON payments.id = entry.payment_id
           WHERE (booked_date, entry.id) > ($1, $2) AND booked_date <= $3
           ORDER BY booked_date, entry.id LIMIT $4"#,
        cursor_date,
        cursor_id,
        to_date,
        EXPORT_BATCH_SIZE,
    )
    .fetch_all(&pool)
    .await?;
    let next_cursor = rows
        .last()
        .map(|row| (row.entry.booked_date, row.entry.id.0));
    let rows = rows.into_iter().map(|row| {
        let Json(entry) = row.entry;
        vec![
            entry.booked_date.to_string(),
            get_entry_label(entry.kind).to_owned(),
            entry.amount_jpy.0.to_string(),
            row.target_number,
            get_payment_label(row.payment_kind).to_owned(),
            escape_cell(&row.payer_name_kana),
            row.reference_number.unwrap_or_default(),
            get_source_label(entry.source).to_owned(),
            escape_cell(&entry.note.unwrap_or_default()),
            entry.id.to_string(),
        ]
    });
    Ok(CsvBatch {
        rows: rows.collect(),
        next_cursor,
    })
}

fn get_entry_label(kind: LedgerEntryKind) -> &'static str {
    match kind {
        LedgerEntryKind::Receipt => "入金",
        LedgerEntryKind::Reversal => "入金取消",
        LedgerEntryKind::Refund => "返金",
    }
}

fn get_payment_label(kind: PaymentKind) -> &'static str {
    match kind {
        PaymentKind::Deposit => "申込金",
        PaymentKind::Balance => "残金",
        PaymentKind::Shop => "ショップ",
    }
}

fn get_source_label(source: LedgerSource) -> &'static str {
    match source {
        LedgerSource::Provider => "カード",
        LedgerSource::Operator => "手入力",
        LedgerSource::Statement => "銀行明細",
    }
}
