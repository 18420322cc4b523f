//! Calls to providers. None runs inside a transaction, and any may be cancelled or repeated.

use std::time::Duration;

use anyhow::Context;
use futures::{StreamExt, stream};
use sqlx::PgExecutor;

use super::cancellation::mark_payment_failed;
use super::ledger::append_ledger_entry;
use super::mail::{send_failure_notice, send_prepayment_notice};
use super::settlement::settle_payment;
use super::target::lock_payment;
use super::{
    LedgerEntry, LedgerEntryId, LedgerEntryKind, LedgerSource, Payment, PaymentId, PaymentMethod,
    PaymentStatus, ProviderOutcome, ProviderRequest,
};
use crate::clock::to_business_date;
use crate::error::ApiResult;
use crate::orders::{Actor, Cause};
use crate::state::AppState;

/// Shorter than the request timeout, so that the app is told that the payment is pending.
const PROVIDER_TIMEOUT: Duration = Duration::from_secs(10);
const RECHECK_CONCURRENCY: usize = 4;

/// Rechecks every payment whose provider has not yet given a final outcome.
pub async fn run_scheduled_tasks(state: &AppState) -> ApiResult<()> {
    let payment_ids = sqlx::query_scalar!("SELECT payment_id FROM provider_requests")
        .fetch_all(&state.pool)
        .await?;
    let results: Vec<ApiResult<()>> = stream::iter(payment_ids)
        .map(|payment_id| recheck_payment(state, payment_id.into(), Actor::System))
        .buffer_unordered(RECHECK_CONCURRENCY)
        .collect()
        .await;
    results.into_iter().collect()
}

/// Sends the payment's stored request to its provider, if it has one, and records the outcome.
pub(super) async fn recheck_payment(
    state: &AppState,
    payment_id: PaymentId,
    actor: Actor,
) -> ApiResult<()> {
    let stored_request = sqlx::query!(
        r#"SELECT payment_token, amount_jpy, method AS "method!: PaymentMethod", status AS "status: PaymentStatus"
           FROM provider_requests JOIN payments ON payments.id = payment_id WHERE payment_id = $1"#,
        payment_id.0,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = stored_request else {
        return Ok(());
    };
    let request = ProviderRequest {
        payment_id,
        amount_jpy: row.amount_jpy.into(),
        payment_token: row.payment_token,
    };
    match call_provider(state, row.method, row.status, &request).await {
        Ok(ProviderOutcome::Processing) => Ok(()),
        // It changes no payment, so it needs no lock.
        Ok(ProviderOutcome::AwaitingTransfer) => {
            delete_request(&state.pool, payment_id).await?;
            Ok(())
        }
        Ok(outcome) => record_outcome(state, payment_id, outcome, actor).await,
        Err(error) => {
            tracing::error!("outcome of payment {payment_id} is unknown: {error:#}");
            Ok(())
        }
    }
}

async fn call_provider(
    state: &AppState,
    method: PaymentMethod,
    status: PaymentStatus,
    request: &ProviderRequest,
) -> anyhow::Result<ProviderOutcome> {
    let provider = state.payment_providers.find_provider(method);
    let provider = provider.with_context(|| format!("method {method:?} has no provider"))?;
    let call = match status {
        PaymentStatus::Failed => provider.cancel_payment(request.payment_id),
        _ => provider.submit_payment(request),
    };
    tokio::time::timeout(PROVIDER_TIMEOUT, call).await?
}

async fn record_outcome(
    state: &AppState,
    payment_id: PaymentId,
    outcome: ProviderOutcome,
    actor: Actor,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let (target, payment) = lock_payment(&mut transaction, payment_id).await?;
    // Of several concurrent rechecks, only the one that deletes the request records the outcome.
    if !delete_request(&mut *transaction, payment_id).await? {
        return Ok(());
    }

    match outcome {
        ProviderOutcome::Succeeded { provider_ref } => {
            sqlx::query!(
                "UPDATE payments SET provider_ref = $2 WHERE id = $1",
                payment_id.0,
                provider_ref,
            )
            .execute(&mut *transaction)
            .await?;
            let receipt = build_provider_receipt(state, &payment);
            append_ledger_entry(&mut transaction, &receipt).await?;
            send_prepayment_notice(state, &mut transaction, &target, &payment, &receipt).await?;
        }
        ProviderOutcome::Failed(reason) if payment.status == PaymentStatus::Pending => {
            mark_payment_failed(&mut transaction, payment_id, reason, state.now()).await?;
            // Otherwise the customer is waiting for the response, which shows the failure.
            if actor == Actor::System {
                send_failure_notice(state, &mut transaction, &target, &payment).await?;
            }
        }
        _ => return Ok(transaction.commit().await?),
    }
    let cause = Cause::new(actor);
    settle_payment(state, &mut transaction, &target, payment_id, cause).await?;
    Ok(transaction.commit().await?)
}

/// Returns false if the payment has no stored request.
async fn delete_request(executor: impl PgExecutor<'_>, payment_id: PaymentId) -> ApiResult<bool> {
    let deletion = sqlx::query!(
        "DELETE FROM provider_requests WHERE payment_id = $1",
        payment_id.0
    )
    .execute(executor)
    .await?;
    Ok(deletion.rows_affected() == 1)
}

fn build_provider_receipt(state: &AppState, payment: &Payment) -> LedgerEntry {
    let now = state.now();
    LedgerEntry {
        id: LedgerEntryId::generate(),
        payment_id: payment.id,
        kind: LedgerEntryKind::Receipt,
        amount_jpy: payment.amount_jpy,
        booked_date: to_business_date(now),
        source: LedgerSource::Provider,
        note: None,
        reversed_entry_id: None,
        created_at: now,
    }
}
