//! The append-only record of money received and returned.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::creation::create_key_reuse_error;
use super::{PaymentErrorCode, PaymentId, PaymentTarget};
use crate::documents::issue_receipt;
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::id::define_id;
use crate::money::Yen;

define_id!(LedgerEntryId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ledger_entry_kind", rename_all = "snake_case")]
pub enum LedgerEntryKind {
    Receipt,
    Reversal,
    Refund,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ledger_source", rename_all = "snake_case")]
pub enum LedgerSource {
    Provider,
    Operator,
    Statement,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct LedgerEntry {
    pub id: LedgerEntryId,
    pub payment_id: PaymentId,
    pub kind: LedgerEntryKind,
    /// Positive for a receipt, and negative for a reversal or a refund.
    pub amount_jpy: Yen,
    pub booked_date: NaiveDate,
    pub source: LedgerSource,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub reversed_entry_id: Option<LedgerEntryId>,
    pub created_at: DateTime<Utc>,
}

impl LedgerEntry {
    /// Only what an operator or a statement reported can be mistaken.
    pub fn is_transfer_receipt(&self) -> bool {
        self.kind == LedgerEntryKind::Receipt && self.source != LedgerSource::Provider
    }
}

pub(super) async fn append_ledger_entry(
    connection: &mut PgConnection,
    entry: &LedgerEntry,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO ledger_entries (id, payment_id, kind, amount_jpy, booked_date, source, note, reversed_entry_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        entry.id.0,
        entry.payment_id.0,
        entry.kind as LedgerEntryKind,
        entry.amount_jpy.0,
        entry.booked_date,
        entry.source as LedgerSource,
        entry.note,
        entry.reversed_entry_id as Option<LedgerEntryId>,
        entry.created_at,
    )
    .execute(&mut *connection)
    .await
    .on_constraint("ledger_entries_pkey", || create_key_reuse_error(entry.id))
    .on_constraint("ledger_entries_reversed_entry_key", || {
        let detail = "the receipt already has a reversal";
        ApiError::conflict(PaymentErrorCode::ReceiptAlreadyReversed, detail)
    })?;
    if entry.kind == LedgerEntryKind::Receipt {
        issue_receipt(connection, entry).await?;
    }
    Ok(())
}

pub(super) async fn find_ledger_entry(
    connection: &mut PgConnection,
    entry_id: LedgerEntryId,
) -> ApiResult<Option<LedgerEntry>> {
    let entry = sqlx::query_scalar!(
        r#"SELECT to_json(entry) AS "entry!: Json<LedgerEntry>" FROM ledger_entries entry WHERE id = $1"#,
        entry_id.0,
    )
    .fetch_optional(connection)
    .await?;
    Ok(entry.map(|entry| entry.0))
}

pub async fn list_ledger_entries(
    connection: &mut PgConnection,
    target_id: Uuid,
) -> ApiResult<Vec<LedgerEntry>> {
    let entries = sqlx::query_scalar!(
        r#"SELECT to_json(entry) AS "entry!: Json<LedgerEntry>"
           FROM ledger_entries entry JOIN payments ON payments.id = entry.payment_id
           WHERE payments.target_id = $1 ORDER BY entry.created_at, entry.id"#,
        target_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(entries.into_iter().map(|entry| entry.0).collect())
}

/// Returns the ids of the target's `entries` that an operator can reverse now.
pub fn list_reversible_ids(target: &PaymentTarget, entries: &[LedgerEntry]) -> Vec<LedgerEntryId> {
    let reversed_ids: Vec<_> = entries
        .iter()
        .filter_map(|entry| entry.reversed_entry_id)
        .collect();
    entries
        .iter()
        .filter(|entry| target.allows_reversal && entry.is_transfer_receipt())
        .map(|entry| entry.id)
        .filter(|id| !reversed_ids.contains(id))
        .collect()
}
