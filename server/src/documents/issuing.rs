use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{DocumentId, DocumentKind};
use crate::error::ApiResult;
use crate::orders::{OrderId, OrderStatus};
use crate::payments::{LedgerEntry, LedgerEntryId};
use crate::pricing::CONSUMPTION_TAX_PERCENT;
use crate::settings::{Seller, load_setting};
use crate::shop::ShopOrderId;

/// Issues the document, if any, that a locked order gets when it first enters `status`.
pub async fn issue_order_document(
    connection: &mut PgConnection,
    order_id: OrderId,
    status: OrderStatus,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let kind = match status {
        OrderStatus::AwaitingSignature => DocumentKind::Quote,
        OrderStatus::AwaitingDeposit => DocumentKind::Contract,
        OrderStatus::Delivered => DocumentKind::Invoice,
        _ => return Ok(()),
    };
    insert_document(connection, order_id.0, kind, None, now).await
}

/// Issues the invoice of a locked shop order, unless it has one.
pub async fn issue_shop_invoice(
    connection: &mut PgConnection,
    order_id: ShopOrderId,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    insert_document(connection, order_id.0, DocumentKind::Invoice, None, now).await
}

/// Issues the receipt for `entry`. The target of its payment must be locked.
pub async fn issue_receipt(connection: &mut PgConnection, entry: &LedgerEntry) -> ApiResult<()> {
    let payment_id = entry.payment_id.0;
    let target_id = sqlx::query_scalar!("SELECT target_id FROM payments WHERE id = $1", payment_id)
        .fetch_one(&mut *connection)
        .await?;
    let kind = DocumentKind::Receipt;
    insert_document(
        connection,
        target_id,
        kind,
        Some(entry.id),
        entry.created_at,
    )
    .await
}

/// The target's row lock keeps its document numbers consecutive.
async fn insert_document(
    connection: &mut PgConnection,
    target_id: Uuid,
    kind: DocumentKind,
    ledger_entry_id: Option<LedgerEntryId>,
    issued_at: DateTime<Utc>,
) -> ApiResult<()> {
    let seller: Seller = load_setting(&mut *connection).await?;
    sqlx::query!(
        "INSERT INTO documents (id, target_id, kind, number, ledger_entry_id, seller, tax_percent, issued_at)
         SELECT $1, id, $3, order_number || '-' || (SELECT count(*) + 1 FROM documents WHERE target_id = $2), $4, $5, $6, $7
         FROM document_targets WHERE id = $2
         ON CONFLICT (target_id, kind) WHERE kind <> 'receipt' DO NOTHING",
        DocumentId::generate().0,
        target_id,
        kind as DocumentKind,
        ledger_entry_id as Option<LedgerEntryId>,
        Json(seller) as _,
        CONSUMPTION_TAX_PERCENT,
        issued_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
