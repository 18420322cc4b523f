//! Reads documents. An `owner_id` of `None` means an operator, who can read all of them.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{DocumentId, DocumentSummary, Heading};
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::media::MediaKey;
use crate::money::Yen;
use crate::payments::{PaymentKind, PaymentMethod};
use crate::pricing::QuoteLine;
use crate::quotes::CarDescription;
use crate::settings::Seller;
use crate::shop::ShopOrderItem;
use crate::users::UserId;

/// A document with every record that it is rendered from.
#[derive(Deserialize)]
pub struct IssuedDocument {
    pub summary: DocumentSummary,
    pub seller: Seller,
    pub tax_percent: i64,
    pub target: Target,
    pub car_order: Option<CarOrder>,
    pub shop_order: Option<ShopOrder>,
    pub contract: Option<SignedContract>,
    pub receipt: Option<ReceivedPayment>,
}

#[derive(Deserialize)]
pub struct Target {
    pub order_number: String,
    pub buyer_name: String,
    pub total_jpy: Yen,
}

#[derive(Deserialize)]
pub struct CarOrder {
    pub car: CarDescription,
    pub lines: Vec<QuoteLine>,
    pub chassis_number: Option<String>,
    pub delivery_date: Option<NaiveDate>,
}

#[derive(Deserialize)]
pub struct ShopOrder {
    pub items: Vec<ShopOrderItem>,
    pub shipping_jpy: Yen,
}

#[derive(Deserialize)]
pub struct SignedContract {
    pub language: Language,
    pub text: String,
    pub hash: String,
    pub signature_key: MediaKey,
    pub signed_name: String,
    pub signed_at: DateTime<Utc>,
}

#[derive(Deserialize)]
pub struct ReceivedPayment {
    pub kind: PaymentKind,
    pub method: PaymentMethod,
    /// The amount of the whole payment, which may arrive in parts.
    pub due_jpy: Yen,
    pub booked_date: NaiveDate,
}

impl IssuedDocument {
    pub fn get_issued_date(&self) -> NaiveDate {
        to_business_date(self.summary.issued_at)
    }

    pub fn create_heading(&self, language: Language, title: &str) -> Heading {
        let void_warning = language.select_text(
            "無効：入金の記録を取り消したため、この領収書は使用できません。",
            "Void: the record of this payment was reversed, so this receipt cannot be used.",
        );
        Heading {
            language,
            title: title.to_owned(),
            number: self.summary.number.clone(),
            issued_date: language.format_date(self.get_issued_date()),
            warning: self.summary.is_void.then_some(void_warning),
        }
    }
}

pub async fn list_summaries(
    pool: &PgPool,
    owner_id: Option<UserId>,
    target_id: Uuid,
) -> ApiResult<Vec<DocumentSummary>> {
    let summaries = sqlx::query_scalar!(
        r#"SELECT to_json(ARRAY(
               SELECT document FROM document_details document WHERE target_id = $1 ORDER BY issued_at, id
           )) AS "summaries!: Json<Vec<DocumentSummary>>"
           FROM document_targets WHERE id = $1 AND user_id = coalesce($2, user_id)"#,
        target_id,
        owner_id.map(|id| id.0),
    )
    .fetch_optional(pool)
    .await?;
    let Json(summaries) = summaries.ok_or_else(|| ApiError::not_found("order", target_id))?;
    Ok(summaries)
}

pub async fn load_document(
    pool: &PgPool,
    owner_id: Option<UserId>,
    id: DocumentId,
) -> ApiResult<IssuedDocument> {
    let document = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'summary', document, 'seller', document.seller, 'tax_percent', document.tax_percent, 'target', target,
               'car_order', (SELECT orders FROM orders WHERE id = target.id),
               'shop_order', (SELECT shop_orders FROM shop_orders WHERE id = target.id),
               'contract', (SELECT contracts FROM contracts WHERE order_id = target.id AND document.kind = 'contract'),
               'receipt', (
                   SELECT json_build_object(
                       'kind', payments.kind, 'due_jpy', payments.amount_jpy, 'booked_date', entry.booked_date,
                       'method', CASE entry.source WHEN 'provider' THEN 'card' ELSE 'bank_transfer' END
                   )
                   FROM ledger_entries entry JOIN payments ON payments.id = entry.payment_id
                   WHERE entry.id = document.ledger_entry_id
               )
           ) AS "document!: Json<IssuedDocument>"
           FROM document_details document JOIN document_targets target ON target.id = document.target_id
           WHERE document.id = $1 AND target.user_id = coalesce($2, target.user_id)"#,
        id.0,
        owner_id.map(|id| id.0),
    )
    .fetch_optional(pool)
    .await?;
    let Json(document) = document.ok_or_else(|| ApiError::not_found("document", id))?;
    Ok(document)
}
