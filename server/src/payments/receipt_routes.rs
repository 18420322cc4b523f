//! An operator's record of a bank transfer that has arrived.

use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::cancellation::mark_payment_failed;
use super::creation::insert_payment;
use super::ledger::find_ledger_entry;
use super::target::lock_target;
use super::transfer::start_transfer;
use super::{
    AmountDue, LedgerEntry, LedgerEntryId, LedgerSource, PaymentFailureReason, PaymentId,
    PaymentKind, PaymentTarget, TransferReceipt, list_target_payments, record_receipt,
    validate_booked_date,
};
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::input::{Amount, Note};
use crate::money::Yen;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(record_transfer))
        .routes(routes!(record_order_transfer))
        .routes(routes!(record_shop_order_transfer))
}

type EntryResponse = ApiResult<Json<LedgerEntry>>;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecordTransferRequest {
    /// A UUID that the client generates for the form. It becomes the ledger entry's id.
    idempotency_key: LedgerEntryId,
    amount_jpy: Amount,
    received_date: NaiveDate,
    note: Option<Note>,
}

/// Record a bank transfer that arrived for this payment, or for what its order now has due.
#[utoipa::path(
    post, path = "/operator/payments/{id}/receipts", tag = "payments", security(("operator" = [])),
    params(("id" = PaymentId, Path)),
    request_body = RecordTransferRequest, responses((status = OK, body = LedgerEntry)),
)]
async fn record_transfer(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(payment_id): Path<PaymentId>,
    Json(request): Json<RecordTransferRequest>,
) -> EntryResponse {
    let transaction = state.pool.begin().await?;
    commit_receipt(&state, transaction, operator, payment_id, request).await
}

/// Record a bank transfer for an order, even if its customer has started no payment.
#[utoipa::path(
    post, path = "/operator/orders/{id}/receipts", tag = "payments", security(("operator" = [])),
    params(("id" = Uuid, Path)),
    request_body = RecordTransferRequest, responses((status = OK, body = LedgerEntry)),
)]
async fn record_order_transfer(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<Uuid>,
    Json(request): Json<RecordTransferRequest>,
) -> EntryResponse {
    record_target_transfer(&state, operator, PaymentKind::Deposit, order_id, request).await
}

/// Record a bank transfer for a shop order, even if its customer has started no payment.
#[utoipa::path(
    post, path = "/operator/shop-orders/{id}/receipts", tag = "payments", security(("operator" = [])),
    params(("id" = Uuid, Path)),
    request_body = RecordTransferRequest, responses((status = OK, body = LedgerEntry)),
)]
async fn record_shop_order_transfer(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<Uuid>,
    Json(request): Json<RecordTransferRequest>,
) -> EntryResponse {
    record_target_transfer(&state, operator, PaymentKind::Shop, order_id, request).await
}

async fn record_target_transfer(
    state: &AppState,
    operator: AuthenticatedOperator,
    first_kind: PaymentKind,
    target_id: Uuid,
    request: RecordTransferRequest,
) -> EntryResponse {
    let mut transaction = state.pool.begin().await?;
    let target = lock_target(&mut transaction, first_kind, target_id).await?;
    let payments = list_target_payments(&mut transaction, target_id).await?;
    let pending_transfer = payments.iter().find(|item| item.is_pending_transfer());
    let payment_id = match pending_transfer.or(payments.last()) {
        Some(payment) => payment.id,
        None => {
            let unexpected_amount = AmountDue {
                kind: first_kind,
                // A payment's amount must be positive. record_receipt refuses a transfer of 0.
                amount_jpy: request.amount_jpy.0.max(Yen(1)),
            };
            insert_first_transfer(&mut transaction, &target, unexpected_amount, state.now()).await?
        }
    };
    commit_receipt(state, transaction, operator, payment_id, request).await
}

/// If `target` has nothing due, the payment is a failed one, so its money becomes a refund.
async fn insert_first_transfer(
    connection: &mut PgConnection,
    target: &PaymentTarget,
    unexpected_amount: AmountDue,
    now: DateTime<Utc>,
) -> ApiResult<PaymentId> {
    let amount = target.amount_due.unwrap_or(unexpected_amount);
    let payment_id = insert_payment(connection, target, amount, None, now).await?;
    start_transfer(connection, payment_id, now).await?;
    if target.amount_due.is_none() {
        let reason = if target.is_cancelled {
            PaymentFailureReason::OrderCancelled
        } else {
            PaymentFailureReason::CancelledByOperator
        };
        mark_payment_failed(connection, payment_id, reason, now).await?;
    }
    Ok(payment_id)
}

async fn commit_receipt(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    payment_id: PaymentId,
    request: RecordTransferRequest,
) -> EntryResponse {
    validate_booked_date(request.received_date, "receivedDate", state.now())?;
    let receipt = TransferReceipt {
        id: request.idempotency_key,
        payment_id,
        amount_jpy: request.amount_jpy.0,
        received_date: request.received_date,
        source: LedgerSource::Operator,
        note: request.note.map(|note| note.to_string()),
    };
    let entry_id = record_receipt(state, &mut transaction, operator_id, receipt).await?;
    let entry = find_ledger_entry(&mut transaction, entry_id).await?;
    let entry = entry.ok_or_else(|| ApiError::not_found("ledger entry", entry_id))?;
    transaction.commit().await?;
    Ok(Json(entry))
}
