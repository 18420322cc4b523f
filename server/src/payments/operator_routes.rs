use axum::extract::State;
use serde::Deserialize;
use serde_json::json;
use sqlx::types::Json as SqlJson;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use super::cancellation::{mark_payment_failed, validate_cancellable};
use super::mail::{send_failure_notice, send_transfer_instructions};
use super::model::load_payment;
use super::settlement::settle_payment;
use super::target::lock_payment;
use super::transfer::TRANSFER_PERIOD;
use super::{
    LedgerEntry, LedgerEntryId, Payment, PaymentErrorCode, PaymentFailureReason, PaymentId,
    reverse_receipt,
};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::Note;
use crate::live::publish_update;
use crate::orders::{Actor, Cause};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_pending_transfers))
        .routes(routes!(extend_transfer))
        .routes(routes!(cancel_transfer))
        .routes(routes!(reverse_ledger_entry))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct TransferFilter {
    is_overdue: Option<bool>,
}

/// List the bank transfers that have not fully arrived.
#[utoipa::path(
    get, path = "/operator/payments", tag = "payments", security(("operator" = [])),
    params(TransferFilter, PageRequest), responses((status = OK, body = Page<Payment>)),
)]
async fn list_pending_transfers(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(filter): Query<TransferFilter>,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<Payment>>> {
    let payments = sqlx::query_scalar!(
        r#"SELECT to_json(payment) AS "payment!: SqlJson<Payment>" FROM payment_details payment
           WHERE status = 'pending' AND method = 'bank_transfer' AND id < $1
             AND ($3::boolean IS NULL OR (due_at < $4) = $3)
           ORDER BY id DESC LIMIT $2"#,
        page.get_cursor(),
        page.get_query_limit(),
        filter.is_overdue,
        state.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    let payments = payments.into_iter().map(|payment| payment.0).collect();
    Ok(Json(page.build_page(payments, |payment| payment.id.0)))
}

/// Move a pending bank transfer's deadline to 7 days from now.
#[utoipa::path(
    post, path = "/operator/payments/{id}/extension", tag = "payments", security(("operator" = [])),
    params(("id" = PaymentId, Path)), responses((status = OK, body = Payment)),
)]
async fn extend_transfer(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(payment_id): Path<PaymentId>,
) -> ApiResult<Json<Payment>> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let (target, mut payment) = lock_payment(&mut transaction, payment_id).await?;
    if !payment.is_pending_transfer() {
        let detail = format!("payment {payment_id} is not a pending bank transfer");
        let code = PaymentErrorCode::PaymentNotPending;
        return Err(ApiError::conflict(code, detail));
    }
    payment.due_at = Some(now + TRANSFER_PERIOD);
    sqlx::query!(
        "UPDATE payments SET due_at = $2 WHERE id = $1",
        payment_id.0,
        payment.due_at,
    )
    .execute(&mut *transaction)
    .await?;
    send_transfer_instructions(&state, &mut transaction, &target, &payment).await?;
    publish_update(&mut transaction, target.user_id, target.live_topic).await?;
    let details = json!({ "paymentId": payment_id, "dueAt": payment.due_at });
    let (action, subject) = ("extend_transfer", target.number);
    record_audit_entry(&mut transaction, operator_id, action, subject, details, now).await?;
    transaction.commit().await?;
    Ok(Json(payment))
}

/// Cancel a pending bank transfer. Any part that has arrived becomes a refund to decide.
#[utoipa::path(
    post, path = "/operator/payments/{id}/cancellation", tag = "payments", security(("operator" = [])),
    params(("id" = PaymentId, Path)), responses((status = OK, body = Payment)),
)]
async fn cancel_transfer(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(payment_id): Path<PaymentId>,
) -> ApiResult<Json<Payment>> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let (target, payment) = lock_payment(&mut transaction, payment_id).await?;
    validate_cancellable(&payment)?;
    let reason = PaymentFailureReason::CancelledByOperator;
    mark_payment_failed(&mut transaction, payment_id, reason, now).await?;
    send_failure_notice(&state, &mut transaction, &target, &payment).await?;
    let cause = Cause::new(Actor::Operator);
    settle_payment(&state, &mut transaction, &target, payment_id, cause).await?;
    let details = json!({ "paymentId": payment_id });
    let (action, subject) = ("cancel_transfer", target.number);
    record_audit_entry(&mut transaction, operator_id, action, subject, details, now).await?;
    let payment = load_payment(&mut transaction, payment_id).await?;
    transaction.commit().await?;
    Ok(Json(payment))
}

#[derive(Deserialize, ToSchema)]
struct ReverseReceiptRequest {
    /// Not shown to the customer.
    reason: Note,
}

/// Reverse a mistaken receipt, which is possible until the delivery is scheduled.
#[utoipa::path(
    post, path = "/operator/ledger-entries/{id}/reversal", tag = "payments", security(("operator" = [])),
    params(("id" = LedgerEntryId, Path)),
    request_body = ReverseReceiptRequest, responses((status = OK, body = LedgerEntry)),
)]
async fn reverse_ledger_entry(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(entry_id): Path<LedgerEntryId>,
    Json(request): Json<ReverseReceiptRequest>,
) -> ApiResult<Json<LedgerEntry>> {
    let mut transaction = state.pool.begin().await?;
    let reason = &request.reason;
    let reversal = reverse_receipt(&state, &mut transaction, operator_id, entry_id, reason).await?;
    transaction.commit().await?;
    Ok(Json(reversal))
}
