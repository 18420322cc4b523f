use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::types::Json as SqlJson;
use sqlx::{Postgres, Transaction};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use super::ledger::append_ledger_entry;
use super::mail::send_refund_notice;
use super::refunds::{load_refund, lock_refund};
use super::settlement::settle_payment;
use super::{
    LedgerEntry, LedgerEntryId, LedgerEntryKind, LedgerSource, PaymentErrorCode, PaymentTarget,
    Refund, RefundId, RefundStatus, validate_booked_date,
};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::{Amount, BankAccount, Note};
use crate::money::Yen;
use crate::orders::{Actor, Cause};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_refunds))
        .routes(routes!(decide_refund))
        .routes(routes!(record_refund_payout))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct RefundFilter {
    status: Option<RefundStatus>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OperatorRefund {
    #[serde(flatten)]
    refund: Refund,
    payer_name_kana: String,
    #[schema(required)]
    payout_account: Option<BankAccount>,
}

/// List refunds with the accounts to pay them to.
#[utoipa::path(
    get, path = "/operator/refunds", tag = "refunds", security(("operator" = [])),
    params(RefundFilter, PageRequest), responses((status = OK, body = Page<OperatorRefund>)),
)]
async fn list_refunds(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(filter): Query<RefundFilter>,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<OperatorRefund>>> {
    let refunds = sqlx::query!(
        r#"SELECT to_json(refund) AS "refund!: SqlJson<Refund>", payer_name_kana AS "payer_name_kana!",
                  users.payout_account AS "payout_account: SqlJson<BankAccount>"
           FROM refund_details refund JOIN users ON users.id = refund.user_id
           WHERE refund.id < $1 AND ($3::refund_status IS NULL OR status = $3)
           ORDER BY refund.id DESC LIMIT $2"#,
        page.get_cursor(),
        page.get_query_limit(),
        filter.status as Option<RefundStatus>,
    )
    .map(|row| OperatorRefund {
        refund: row.refund.0,
        payer_name_kana: row.payer_name_kana,
        payout_account: row.payout_account.map(|account| account.0),
    })
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(refunds, |item| item.refund.id.0)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefundDecisionRequest {
    /// The refund's `amountJpy` as the operator saw it. It grows if more money arrives.
    expected_amount_jpy: Amount,
    /// 0 declines the refund.
    approved_jpy: Amount,
    /// Shown to the customer. Required unless the whole amount is approved.
    reason: Option<Note>,
}

/// Approve all or part of a refund, or decline it.
#[utoipa::path(
    post, path = "/operator/refunds/{id}/decision", tag = "refunds", security(("operator" = [])),
    params(("id" = RefundId, Path)),
    request_body = RefundDecisionRequest, responses((status = OK, body = Refund)),
)]
async fn decide_refund(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(refund_id): Path<RefundId>,
    Json(request): Json<RefundDecisionRequest>,
) -> ApiResult<Json<Refund>> {
    let mut transaction = state.pool.begin().await?;
    let (target, refund) = lock_refund(&mut transaction, refund_id).await?;
    validate_decision(&refund, &request)?;
    let (status, approved_jpy) = match request.approved_jpy.0 {
        Yen::ZERO => (RefundStatus::Declined, None),
        Yen(amount) => (RefundStatus::Approved, Some(amount)),
    };
    sqlx::query!(
        "UPDATE refunds SET status = $2, approved_jpy = $3, reason = $4, decided_at = $5 WHERE id = $1",
        refund_id.0,
        status as RefundStatus,
        approved_jpy,
        request.reason.as_deref(),
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    let action = "decide_refund";
    commit_change(&state, transaction, operator, action, target, refund_id).await
}

fn validate_decision(refund: &Refund, request: &RefundDecisionRequest) -> ApiResult<()> {
    let (amount_jpy, approved_jpy) = (refund.amount_jpy, request.approved_jpy.0);
    if refund.status != RefundStatus::ToDecide {
        let detail = format!("refund {} has status {:?}", refund.id, refund.status);
        let code = PaymentErrorCode::RefundAlreadyDecided;
        return Err(ApiError::conflict(code, detail));
    }
    if request.expected_amount_jpy.0 != amount_jpy {
        let detail = format!("refund {} now has amountJpy {amount_jpy}", refund.id);
        let error = ApiError::conflict(PaymentErrorCode::RefundAmountChanged, detail);
        return Err(error.with_parameter("amountJpy", amount_jpy));
    }
    if approved_jpy > amount_jpy {
        let detail = format!("approvedJpy {approved_jpy} exceeds amountJpy {amount_jpy}");
        return Err(ApiError::invalid_field("approvedJpy", detail));
    }
    if approved_jpy < amount_jpy && request.reason.is_none() {
        let detail = "reason is required when approvedJpy is less than amountJpy";
        return Err(ApiError::invalid_field("reason", detail));
    }
    Ok(())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutRequest {
    pub paid_date: NaiveDate,
}

/// Record that an approved refund has been paid.
#[utoipa::path(
    post, path = "/operator/refunds/{id}/payout", tag = "refunds", security(("operator" = [])),
    params(("id" = RefundId, Path)),
    request_body = PayoutRequest, responses((status = OK, body = Refund)),
)]
async fn record_refund_payout(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(refund_id): Path<RefundId>,
    Json(request): Json<PayoutRequest>,
) -> ApiResult<Json<Refund>> {
    validate_booked_date(request.paid_date, "paidDate", state.now())?;
    let mut transaction = state.pool.begin().await?;
    let (target, refund) = lock_refund(&mut transaction, refund_id).await?;
    let (RefundStatus::Approved, Some(approved_jpy)) = (refund.status, refund.approved_jpy) else {
        let detail = format!("refund {refund_id} has status {:?}", refund.status);
        let code = PaymentErrorCode::RefundNotApproved;
        return Err(ApiError::conflict(code, detail));
    };
    sqlx::query!(
        "UPDATE refunds SET status = 'paid', paid_date = $2 WHERE id = $1",
        refund_id.0,
        request.paid_date,
    )
    .execute(&mut *transaction)
    .await?;
    let entry = LedgerEntry {
        id: LedgerEntryId::generate(),
        payment_id: refund.payment_id,
        kind: LedgerEntryKind::Refund,
        amount_jpy: -approved_jpy,
        booked_date: request.paid_date,
        source: LedgerSource::Operator,
        note: refund.reason,
        reversed_entry_id: None,
        created_at: state.now(),
    };
    append_ledger_entry(&mut transaction, &entry).await?;
    let action = "record_refund_payout";
    commit_change(&state, transaction, operator, action, target, refund_id).await
}

async fn commit_change(
    state: &AppState,
    mut transaction: Transaction<'_, Postgres>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    action: &str,
    target: PaymentTarget,
    refund_id: RefundId,
) -> ApiResult<Json<Refund>> {
    let refund = load_refund(&mut transaction, refund_id).await?;
    let cause = Cause::new(Actor::Operator);
    settle_payment(state, &mut transaction, &target, refund.payment_id, cause).await?;
    send_refund_notice(state, &mut transaction, &target, &refund).await?;
    let (subject, details, now) = (target.number, json!(refund), state.now());
    record_audit_entry(&mut transaction, operator_id, action, subject, details, now).await?;
    transaction.commit().await?;
    Ok(Json(refund))
}
