//! An operator's decisions on single rows. A matched row is undone by reversing its receipt.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::ReconciliationErrorCode;
use super::parser::Transfer;
use super::rows::StatementRowStatus::{self, Ignored, Linked, Unmatched};
use super::rows::{StatementRowId, load_statement_row, lock_statement_rows};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::input::Note;
use crate::operators::OperatorId;
use crate::payments::{LedgerEntryId, LedgerSource, PaymentId, TransferReceipt, record_receipt};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(assign_statement_row))
        .routes(routes!(ignore_statement_row))
        .routes(routes!(reopen_statement_row))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StatementAssignmentRequest {
    payment_id: PaymentId,
}

#[derive(Deserialize, ToSchema)]
struct StatementExclusionRequest {
    reason: Note,
}

enum Decision {
    Assign(PaymentId),
    Ignore(Note),
    Reopen,
}

/// Credit an unmatched transfer to a payment, or link it if it was already recorded there by hand.
#[utoipa::path(
    post, path = "/operator/statement-rows/{id}/assignment", tag = "reconciliation",
    params(("id" = StatementRowId, Path)), request_body = StatementAssignmentRequest,
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn assign_statement_row(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<StatementRowId>,
    Json(request): Json<StatementAssignmentRequest>,
) -> ApiResult<StatusCode> {
    apply_decision(
        &state,
        operator_id,
        id,
        Decision::Assign(request.payment_id),
    )
    .await
}

/// Mark an unmatched transfer as not being a customer's payment.
#[utoipa::path(
    post, path = "/operator/statement-rows/{id}/exclusion", tag = "reconciliation",
    params(("id" = StatementRowId, Path)), request_body = StatementExclusionRequest,
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn ignore_statement_row(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<StatementRowId>,
    Json(request): Json<StatementExclusionRequest>,
) -> ApiResult<StatusCode> {
    apply_decision(&state, operator_id, id, Decision::Ignore(request.reason)).await
}

/// Make an ignored or linked transfer unmatched again.
#[utoipa::path(
    post, path = "/operator/statement-rows/{id}/reopening", tag = "reconciliation",
    params(("id" = StatementRowId, Path)), responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn reopen_statement_row(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<StatementRowId>,
) -> ApiResult<StatusCode> {
    apply_decision(&state, operator_id, id, Decision::Reopen).await
}

async fn apply_decision(
    state: &AppState,
    operator_id: OperatorId,
    row_id: StatementRowId,
    decision: Decision,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_statement_rows(&mut transaction).await?;
    let (transfer, status) = load_statement_row(&mut transaction, row_id).await?;
    let (action, ledger_entry_id, ignored_reason) = match (decision, status) {
        (Decision::Assign(payment_id), Unmatched) => {
            let entry_id = match find_receipt(&mut transaction, &transfer, payment_id).await? {
                Some(entry_id) => entry_id,
                None => {
                    credit_transfer(state, &mut transaction, operator_id, &transfer, payment_id)
                        .await?
                }
            };
            ("assign_statement_row", Some(entry_id.0), None)
        }
        (Decision::Ignore(reason), Unmatched) => ("ignore_statement_row", None, Some(reason)),
        (Decision::Reopen, Ignored | Linked) => ("reopen_statement_row", None, None),
        _ => return Err(create_status_error(row_id, status)),
    };
    sqlx::query!(
        "UPDATE statement_rows SET ledger_entry_id = $2, ignored_reason = $3 WHERE id = $1",
        row_id.0,
        ledger_entry_id,
        ignored_reason.as_deref(),
    )
    .execute(&mut *transaction)
    .await?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        action,
        format!("{} {}", transfer.booked_date, transfer.amount_jpy),
        json!({ "id": row_id, "ledgerEntryId": ledger_entry_id, "reason": ignored_reason }),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

fn create_status_error(row_id: StatementRowId, status: StatementRowStatus) -> ApiError {
    let detail = format!("statement row {row_id} has status {status:?}");
    ApiError::conflict(ReconciliationErrorCode::StatementRowChanged, detail)
}

/// Finds the same amount, recorded by hand on the target of `payment_id`, with the nearest date.
async fn find_receipt(
    connection: &mut PgConnection,
    transfer: &Transfer,
    payment_id: PaymentId,
) -> ApiResult<Option<LedgerEntryId>> {
    let query = sqlx::query_scalar!(
        r#"SELECT id AS "id!: LedgerEntryId" FROM unlinked_receipts
           WHERE amount_jpy = $2 AND target_id = (SELECT target_id FROM payments WHERE id = $3)
           ORDER BY abs(booked_date - $1::date) LIMIT 1"#,
        transfer.booked_date,
        transfer.amount_jpy.0,
        payment_id.0,
    );
    Ok(query.fetch_optional(connection).await?)
}

pub async fn credit_transfer(
    state: &AppState,
    connection: &mut PgConnection,
    operator_id: OperatorId,
    transfer: &Transfer,
    payment_id: PaymentId,
) -> ApiResult<LedgerEntryId> {
    let receipt = TransferReceipt {
        id: LedgerEntryId::generate(),
        payment_id,
        amount_jpy: transfer.amount_jpy,
        received_date: transfer.booked_date,
        source: LedgerSource::Statement,
        note: Some(transfer.description.clone()),
    };
    record_receipt(state, connection, operator_id, receipt).await
}
