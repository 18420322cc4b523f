//! Decides what each transfer of a statement pays for.

use std::collections::{HashMap, HashSet};

use chrono::NaiveDate;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::parser::Transfer;
use super::payer::{contains_payer_name, extract_reference_numbers};
use crate::error::ApiResult;
use crate::money::Yen;
use crate::payments::{LedgerEntryId, Payment, PaymentKind};

pub enum Match {
    /// An earlier file had this transfer.
    Duplicate,
    Payment(Box<Payment>),
    Receipt(UnlinkedReceipt),
    None,
}

/// A transfer that an operator recorded by hand.
pub struct UnlinkedReceipt {
    pub id: LedgerEntryId,
    pub booked_date: NaiveDate,
    pub amount_jpy: Yen,
    pub target_id: Uuid,
    pub target_number: String,
    pub payment_kind: PaymentKind,
    pub payer_name_kana: String,
}

impl UnlinkedReceipt {
    fn has_date_and_amount_of(&self, transfer: &Transfer) -> bool {
        (self.booked_date, self.amount_jpy) == (transfer.booked_date, transfer.amount_jpy)
    }
}

/// Returns one match for each transfer, in the same order.
pub async fn match_transfers(
    connection: &mut PgConnection,
    transfers: &[&Transfer],
) -> ApiResult<Vec<Match>> {
    let dates = Vec::from_iter(transfers.iter().map(|transfer| transfer.booked_date));
    let imported_transfers = list_imported_transfers(connection, &dates).await?;
    let payments = list_referenced_payments(connection, transfers).await?;
    let mut matches = Vec::from_iter(transfers.iter().map(|transfer| {
        if imported_transfers.contains(transfer) {
            Match::Duplicate
        } else {
            match_by_reference(transfer, &payments)
        }
    }));
    let target_ids = Vec::from_iter(payments.values().map(|payment| payment.target_id));
    let mut receipts = list_unlinked_receipts(connection, &dates, &target_ids).await?;
    link_receipts(transfers, &mut matches, &mut receipts);
    unmatch_possible_duplicates(transfers, &mut matches, &receipts);
    Ok(matches)
}

fn match_by_reference(transfer: &Transfer, payments: &HashMap<String, Payment>) -> Match {
    let referenced_payments: Vec<&Payment> = extract_reference_numbers(&transfer.description)
        .iter()
        .filter_map(|reference_number| payments.get(reference_number))
        .collect();
    match referenced_payments[..] {
        // A repeated row is a second transfer or a copy of the first: the operator decides.
        [payment] if transfer.repeat_index == 0 => Match::Payment(Box::new(payment.clone())),
        _ => Match::None,
    }
}

/// Every deposit has the same amount, so one date and amount can belong to several payers. The
/// reference number decides first, then the payer's name, then being the only possible pair.
fn link_receipts(
    transfers: &[&Transfer],
    matches: &mut [Match],
    receipts: &mut Vec<UnlinkedReceipt>,
) {
    for (transfer, current_match) in transfers.iter().zip(matches.iter_mut()) {
        if let Match::Payment(payment) = current_match
            && let Some(index) = receipts.iter().position(|receipt| {
                receipt.has_date_and_amount_of(transfer) && receipt.target_id == payment.target_id
            })
        {
            *current_match = Match::Receipt(receipts.remove(index));
        }
    }
    link_unique_pairs(transfers, matches, receipts, |receipt, transfer| {
        receipt.has_date_and_amount_of(transfer)
            && contains_payer_name(&transfer.description, &receipt.payer_name_kana)
    });
    link_unique_pairs(
        transfers,
        matches,
        receipts,
        UnlinkedReceipt::has_date_and_amount_of,
    );
}

/// Links a receipt and an unmatched transfer if each pairs with the other and with nothing else.
fn link_unique_pairs(
    transfers: &[&Transfer],
    matches: &mut [Match],
    receipts: &mut Vec<UnlinkedReceipt>,
    is_pair: fn(&UnlinkedReceipt, &Transfer) -> bool,
) {
    // In reverse, so that a removal shifts no receipt that is still to be visited.
    for receipt_index in (0..receipts.len()).rev() {
        let mut transfer_indexes = (0..transfers.len()).filter(|&index| {
            matches!(matches[index], Match::None)
                && is_pair(&receipts[receipt_index], transfers[index])
        });
        let (Some(transfer_index), None) = (transfer_indexes.next(), transfer_indexes.next())
        else {
            continue;
        };
        let transfer = transfers[transfer_index];
        let paired_receipts = receipts.iter().filter(|receipt| is_pair(receipt, transfer));
        if paired_receipts.count() == 1 {
            matches[transfer_index] = Match::Receipt(receipts.remove(receipt_index));
        }
    }
}

/// A receipt of the same order and amount may be this transfer, recorded under a wrong date.
fn unmatch_possible_duplicates(
    transfers: &[&Transfer],
    matches: &mut [Match],
    receipts: &[UnlinkedReceipt],
) {
    for (transfer, current_match) in transfers.iter().zip(matches) {
        if let Match::Payment(payment) = current_match
            && receipts.iter().any(|receipt| {
                (receipt.target_id, receipt.amount_jpy) == (payment.target_id, transfer.amount_jpy)
            })
        {
            *current_match = Match::None;
        }
    }
}

async fn list_imported_transfers(
    connection: &mut PgConnection,
    dates: &[NaiveDate],
) -> ApiResult<HashSet<Transfer>> {
    let query = sqlx::query_as!(
        Transfer,
        r#"SELECT booked_date, amount_jpy, description, balance_jpy AS "balance_jpy: Yen", repeat_index
           FROM statement_rows WHERE booked_date = ANY($1)"#,
        dates,
    );
    Ok(query.fetch_all(connection).await?.into_iter().collect())
}

async fn list_referenced_payments(
    connection: &mut PgConnection,
    transfers: &[&Transfer],
) -> ApiResult<HashMap<String, Payment>> {
    let reference_numbers: Vec<String> = transfers
        .iter()
        .flat_map(|transfer| extract_reference_numbers(&transfer.description))
        .collect();
    let rows = sqlx::query!(
        r#"SELECT reference_number AS "reference_number!", to_json(payment) AS "payment!: Json<Payment>"
           FROM payment_details payment WHERE reference_number = ANY($1)"#,
        &reference_numbers,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.reference_number, row.payment.0))
        .collect())
}

async fn list_unlinked_receipts(
    connection: &mut PgConnection,
    dates: &[NaiveDate],
    target_ids: &[Uuid],
) -> ApiResult<Vec<UnlinkedReceipt>> {
    let query = sqlx::query_as!(
        UnlinkedReceipt,
        r#"SELECT id AS "id!", booked_date AS "booked_date!", amount_jpy AS "amount_jpy!",
               target_id AS "target_id!", target_number AS "target_number!",
               payment_kind AS "payment_kind!: _", payer_name_kana AS "payer_name_kana!"
           FROM (
               SELECT * FROM unlinked_receipts WHERE booked_date = ANY($1)
               UNION SELECT * FROM unlinked_receipts WHERE target_id = ANY($2)
           ) receipts ORDER BY id"#,
        dates,
        target_ids,
    );
    Ok(query.fetch_all(connection).await?)
}
