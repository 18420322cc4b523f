//! Bank transfers that an operator or a bank statement reports.

use chrono::{DateTime, NaiveDate, Utc};
use serde_json::json;
use sqlx::PgConnection;

use super::creation::{create_key_reuse_error, insert_payment};
use super::ledger::{append_ledger_entry, find_ledger_entry};
use super::mail::{send_prepayment_notice, send_reversal_notice};
use super::model::{find_active_payment, load_payment};
use super::settlement::settle_payment;
use super::target::lock_payment;
use super::transfer::start_transfer;
use super::{
    LedgerEntry, LedgerEntryId, LedgerEntryKind, LedgerSource, Payment, PaymentErrorCode,
    PaymentId, PaymentMethod, PaymentTarget,
};
use crate::audit::record_audit_entry;
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult};
use crate::money::Yen;
use crate::operators::OperatorId;
use crate::orders::{Actor, Cause};
use crate::state::AppState;

/// Catches a mistyped year, and keeps a date within what PostgreSQL and the exports accept.
const MAX_BOOKING_AGE_DAYS: i64 = 5 * 365;

pub struct TransferReceipt {
    /// Chosen by the caller: recording the same id again changes nothing.
    pub id: LedgerEntryId,
    /// The payment whose reference number the payer gave.
    pub payment_id: PaymentId,
    pub amount_jpy: Yen,
    pub received_date: NaiveDate,
    pub source: LedgerSource,
    pub note: Option<String>,
}

pub async fn record_receipt(
    state: &AppState,
    connection: &mut PgConnection,
    operator_id: OperatorId,
    receipt: TransferReceipt,
) -> ApiResult<LedgerEntryId> {
    if receipt.amount_jpy <= Yen::ZERO {
        let detail = format!("amountJpy {} is not positive", receipt.amount_jpy);
        return Err(ApiError::invalid_field("amountJpy", detail));
    }
    let (target, referenced_payment) = lock_payment(connection, receipt.payment_id).await?;
    if let Some(entry) = find_ledger_entry(connection, receipt.id).await? {
        let recorded_target_id = load_payment(connection, entry.payment_id).await?.target_id;
        if (recorded_target_id, entry.amount_jpy, entry.booked_date)
            != (target.id, receipt.amount_jpy, receipt.received_date)
        {
            return Err(create_key_reuse_error(receipt.id));
        }
        return Ok(entry.id);
    }

    let now = state.now();
    let payment = select_credited_payment(connection, &target, referenced_payment, now).await?;
    let entry = LedgerEntry {
        id: receipt.id,
        payment_id: payment.id,
        kind: LedgerEntryKind::Receipt,
        amount_jpy: receipt.amount_jpy,
        booked_date: receipt.received_date,
        source: receipt.source,
        note: receipt.note,
        reversed_entry_id: None,
        created_at: now,
    };
    append_ledger_entry(connection, &entry).await?;
    send_prepayment_notice(state, connection, &target, &payment, &entry).await?;
    let cause = Cause::new(Actor::Operator);
    settle_payment(state, connection, &target, payment.id, cause).await?;
    let (action, details) = ("record_receipt", json!(entry));
    record_audit_entry(connection, operator_id, action, target.number, details, now).await?;
    Ok(entry.id)
}

/// Banks remember a payee, so payers reuse the number of a finished or abandoned transfer. Such
/// money pays what the target is waiting for. If nothing can take it, it stays with the referenced
/// payment, where it becomes a refund.
async fn select_credited_payment(
    connection: &mut PgConnection,
    target: &PaymentTarget,
    referenced_payment: Payment,
    now: DateTime<Utc>,
) -> ApiResult<Payment> {
    if referenced_payment.is_pending_transfer() {
        return Ok(referenced_payment);
    }
    let Some(amount_due) = target.amount_due else {
        return Ok(referenced_payment);
    };
    let payment_id = match find_active_payment(connection, target.id, amount_due.kind).await? {
        None => insert_payment(connection, target, amount_due, None, now).await?,
        Some(payment) => match payment.method {
            None => payment.id,
            Some(PaymentMethod::BankTransfer) => return Ok(payment),
            // Crediting this payment would make it succeed before its provider has decided.
            Some(PaymentMethod::Card) if payment.id == referenced_payment.id => {
                let detail = format!("payment {} is waiting for its provider", payment.id);
                let code = PaymentErrorCode::PaymentInProgress;
                return Err(ApiError::conflict(code, detail));
            }
            Some(PaymentMethod::Card) => return Ok(referenced_payment),
        },
    };
    start_transfer(connection, payment_id, now).await?;
    load_payment(connection, payment_id).await
}

/// Cancels out a mistaken receipt, which restores the status that its target had without it.
pub async fn reverse_receipt(
    state: &AppState,
    connection: &mut PgConnection,
    operator_id: OperatorId,
    entry_id: LedgerEntryId,
    reason: &str,
) -> ApiResult<LedgerEntry> {
    let receipt = find_ledger_entry(connection, entry_id).await?;
    let receipt = receipt.ok_or_else(|| ApiError::not_found("ledger entry", entry_id))?;
    let (target, _) = lock_payment(connection, receipt.payment_id).await?;
    if !receipt.is_transfer_receipt() || !target.allows_reversal {
        let detail = format!(
            "ledger entry {entry_id} is not a transfer receipt, or delivery of {} is scheduled",
            target.number
        );
        let code = PaymentErrorCode::ReceiptNotReversible;
        return Err(ApiError::conflict(code, detail));
    }

    let now = state.now();
    let reversal = LedgerEntry {
        id: LedgerEntryId::generate(),
        payment_id: receipt.payment_id,
        kind: LedgerEntryKind::Reversal,
        amount_jpy: -receipt.amount_jpy,
        booked_date: to_business_date(now),
        source: LedgerSource::Operator,
        note: Some(reason.to_owned()),
        reversed_entry_id: Some(receipt.id),
        created_at: now,
    };
    append_ledger_entry(connection, &reversal).await?;
    send_reversal_notice(state, connection, &target, &receipt).await?;
    let cause = Cause::with_reason(Actor::Operator, Some(reason));
    settle_payment(state, connection, &target, receipt.payment_id, cause).await?;
    let (action, details) = ("reverse_receipt", json!(reversal));
    record_audit_entry(connection, operator_id, action, target.number, details, now).await?;
    Ok(reversal)
}

/// Validates the date on which an operator says that money arrived or left.
pub fn validate_booked_date(date: NaiveDate, field: &str, now: DateTime<Utc>) -> ApiResult<()> {
    let age_days = (to_business_date(now) - date).num_days();
    if !(0..=MAX_BOOKING_AGE_DAYS).contains(&age_days) {
        let detail = format!(
            "{field} {date} is in the future or exceeds MAX_BOOKING_AGE_DAYS {MAX_BOOKING_AGE_DAYS}"
        );
        return Err(ApiError::invalid_field(field, detail));
    }
    Ok(())
}
