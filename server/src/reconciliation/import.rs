//! Preview and import. Both take the file, so a preview stores nothing.

use axum::extract::{Request, State};
use chrono::NaiveDate;
use serde::Serialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::ReconciliationErrorCode;
use super::assignment::credit_transfer;
use super::format::load_statement_format;
use super::matching::{Match, match_transfers};
use super::parser::{ParsedRow, Transfer, create_row_error, parse_statement};
use super::rows::{StatementRowId, lock_statement_rows};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::media::{FILE_LIMIT, UploadBody, receive_upload};
use crate::money::Yen;
use crate::operators::OperatorId;
use crate::payments::{PaymentKind, validate_booked_date};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(preview_statement))
        .routes(routes!(import_statement))
}

#[derive(Serialize, ToSchema)]
struct StatementReport {
    /// The incoming transfers, in the file's order.
    rows: Vec<StatementReportRow>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StatementReportRow {
    row_number: usize,
    booked_date: NaiveDate,
    amount_jpy: Yen,
    description: String,
    outcome: StatementOutcome,
    #[schema(required)]
    target: Option<StatementTarget>,
    /// What the referenced payment needed before this file. Only for `matched`.
    #[schema(required)]
    remaining_jpy: Option<Yen>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum StatementOutcome {
    Matched,
    Linked,
    Unmatched,
    Duplicate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StatementTarget {
    id: Uuid,
    number: String,
    payment_kind: PaymentKind,
    payer_name_kana: String,
}

/// Show what importing a bank statement would do.
#[utoipa::path(
    post, path = "/operator/uploads/statements/preview", tag = "reconciliation",
    request_body(content = UploadBody, content_type = "text/csv"),
    responses((status = OK, body = StatementReport)), security(("operator" = []))
)]
async fn preview_statement(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    request: Request,
) -> ApiResult<Json<StatementReport>> {
    let rows = read_statement(&state, request).await?;
    let transfers = Vec::from_iter(rows.iter().map(|row| &row.transfer));
    let matches = match_transfers(&mut *state.pool.acquire().await?, &transfers).await?;
    Ok(Json(build_report(rows, matches)))
}

/// Import a bank statement, and credit the transfers that have a reference number.
#[utoipa::path(
    post, path = "/operator/uploads/statements", tag = "reconciliation",
    request_body(content = UploadBody, content_type = "text/csv"),
    responses((status = OK, body = StatementReport)), security(("operator" = []))
)]
async fn import_statement(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    request: Request,
) -> ApiResult<Json<StatementReport>> {
    let rows = read_statement(&state, request).await?;
    let transfers = Vec::from_iter(rows.iter().map(|row| &row.transfer));
    let mut transaction = state.pool.begin().await?;
    lock_statement_rows(&mut transaction).await?;
    let matches = match_transfers(&mut transaction, &transfers).await?;

    let mut new_transfers: Vec<_> = std::iter::zip(transfers, &matches)
        .filter(|(_, transfer_match)| !matches!(transfer_match, Match::Duplicate))
        .collect();
    // Some banks list the newest row first, and a payment is settled by its last receipt.
    new_transfers.sort_by_key(|(transfer, _)| transfer.booked_date);
    for (transfer, transfer_match) in &new_transfers {
        import_transfer(
            &state,
            &mut transaction,
            operator_id,
            transfer,
            transfer_match,
        )
        .await?;
    }
    if let (Some((first, _)), Some((last, _))) = (new_transfers.first(), new_transfers.last()) {
        record_audit_entry(
            &mut transaction,
            operator_id,
            "import_statement",
            format!("{} – {}", first.booked_date, last.booked_date),
            json!({ "rowCount": new_transfers.len() }),
            state.now(),
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(Json(build_report(rows, matches)))
}

async fn read_statement(state: &AppState, request: Request) -> ApiResult<Vec<ParsedRow>> {
    let file = receive_upload(request, FILE_LIMIT).await?;
    let bytes = tokio::fs::read(&file).await.map_err(ApiError::internal)?;
    let format = load_statement_format(&state.pool).await?;
    let rows = tokio::task::spawn_blocking(move || parse_statement(&bytes, &format))
        .await
        .map_err(ApiError::internal)??;
    for row in &rows {
        let date = row.transfer.booked_date;
        validate_booked_date(date, "date", state.now()).map_err(|error| {
            let code = ReconciliationErrorCode::StatementDateOutOfRange;
            create_row_error(code, row.row_number, &date.to_string(), &error.detail)
        })?;
    }
    Ok(rows)
}

async fn import_transfer(
    state: &AppState,
    connection: &mut PgConnection,
    operator_id: OperatorId,
    transfer: &Transfer,
    transfer_match: &Match,
) -> ApiResult<()> {
    let ledger_entry_id = match transfer_match {
        Match::Payment(payment) => {
            Some(credit_transfer(state, connection, operator_id, transfer, payment.id).await?)
        }
        Match::Receipt(receipt) => Some(receipt.id),
        Match::None | Match::Duplicate => None,
    };
    sqlx::query!(
        "INSERT INTO statement_rows (id, booked_date, amount_jpy, description, balance_jpy, repeat_index, ledger_entry_id, imported_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        StatementRowId::generate().0,
        transfer.booked_date,
        transfer.amount_jpy.0,
        transfer.description,
        transfer.balance_jpy.map(|balance| balance.0),
        transfer.repeat_index,
        ledger_entry_id.map(|id| id.0),
        state.now(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_report(rows: Vec<ParsedRow>, matches: Vec<Match>) -> StatementReport {
    let rows = std::iter::zip(rows, matches).map(|(row, transfer_match)| {
        let (outcome, target, remaining_jpy) = match transfer_match {
            Match::Duplicate => (StatementOutcome::Duplicate, None, None),
            Match::None => (StatementOutcome::Unmatched, None, None),
            Match::Payment(payment) => {
                let target = StatementTarget {
                    id: payment.target_id,
                    number: payment.target_number,
                    payment_kind: payment.kind,
                    payer_name_kana: payment.payer_name_kana,
                };
                let remaining_jpy = Some(payment.remaining_jpy);
                (StatementOutcome::Matched, Some(target), remaining_jpy)
            }
            Match::Receipt(receipt) => {
                let target = StatementTarget {
                    id: receipt.target_id,
                    number: receipt.target_number,
                    payment_kind: receipt.payment_kind,
                    payer_name_kana: receipt.payer_name_kana,
                };
                (StatementOutcome::Linked, Some(target), None)
            }
        };
        StatementReportRow {
            row_number: row.row_number,
            booked_date: row.transfer.booked_date,
            amount_jpy: row.transfer.amount_jpy,
            description: row.transfer.description,
            outcome,
            target,
            remaining_jpy,
        }
    });
    StatementReport {
        rows: rows.collect(),
    }
}
