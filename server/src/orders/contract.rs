//! The terms of sale that Order Review shows, and the contract that repeats them.

use askama::Template;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::OrderId;
use super::aggregate::MIN_DELIVERY_DELAY;
use super::model::{BALANCE_PERIOD, DEPOSIT_JPY, OFFER_PERIOD, Order};
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult};
use crate::language::{Language, LocalizedText};
use crate::media::MediaKey;
use crate::quotes::CarDescription;
use crate::settings::{LegalDocumentKind, Seller, load_legal_document, load_setting};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Contract {
    pub language: Language,
    /// Plain text. A line that starts with `# ` is a heading.
    pub text: String,
    /// The SHA-256 of the UTF-8 text, in lower-case hexadecimal.
    pub hash: String,
    #[schema(required)]
    pub signature_key: Option<MediaKey>,
    #[schema(required)]
    pub signed_name: Option<String>,
    #[schema(required)]
    pub signed_at: Option<DateTime<Utc>>,
}

/// An item that 特定商取引法 requires on the final confirmation screen.
#[derive(Serialize, ToSchema)]
pub struct SaleTerm {
    label: LocalizedText,
    text: LocalizedText,
}

impl SaleTerm {
    pub fn new(japanese_label: &str, english_label: &str, text: LocalizedText) -> Self {
        let label = LocalizedText::new(japanese_label, english_label);
        Self { label, text }
    }
}

pub fn list_sale_terms(car: &CarDescription) -> Vec<SaleTerm> {
    let (offer_days, balance_days) = (OFFER_PERIOD.num_days(), BALANCE_PERIOD.num_days());
    let payment = LocalizedText::new(
        format!(
            "ご署名後に申込金{DEPOSIT_JPY}を、車両の登録後{balance_days}日以内に残金を、アプリでご案内する方法でお支払いください。銀行振込の手数料はお客様のご負担となります。"
        ),
        format!(
            "Pay the {DEPOSIT_JPY} deposit after signing, and the balance within {balance_days} days of the car’s registration, by a method offered in the app. Bank transfer fees are at your expense."
        ),
    );
    let deadline = LocalizedText::new(
        format!(
            "ご注文から{offer_days}日以内にご署名が、ご署名から{offer_days}日以内に申込金のお手続きがない場合、ご注文は自動的にキャンセルされます。"
        ),
        format!(
            "The order is cancelled unless you sign within {offer_days} days of placing it, and start the deposit within {offer_days} days of signing."
        ),
    );
    let cancellation = LocalizedText::new(
        "代金の全額をお支払いいただくまでは、アプリからキャンセルできます。お支払い済みの代金は、規約に基づきご返金額を決定します。全額のお支払い後は、お客様のご都合によるキャンセル・返品はできません。",
        "You can cancel in the app until you have paid in full. We decide the refund of what you have paid under the terms. After full payment, you cannot cancel or return the car for your own reasons.",
    );
    [
        ("数量", "Quantity", LocalizedText::new("1台", "1 car")),
        ("お支払いの時期と方法", "When and how to pay", payment),
        ("お引き渡し時期", "Delivery", describe_delivery_timing(car)),
        ("お申し込みの期限", "Offer deadline", deadline),
        ("キャンセル・返品", "Cancellation and returns", cancellation),
    ]
    .map(|(japanese, english, text)| SaleTerm::new(japanese, english, text))
    .into()
}

pub fn describe_delivery_timing(car: &CarDescription) -> LocalizedText {
    let days = MIN_DELIVERY_DELAY.num_days();
    let mut timing = LocalizedText::new(
        format!("代金全額のお支払いから{days}日後以降の、ご希望の日にお届けします。"),
        format!("We deliver on a date you choose, from {days} days after you have paid in full."),
    );
    if let Some(lead_time) = &car.lead_time {
        let (min_weeks, max_weeks) = (lead_time.min_weeks, lead_time.max_weeks);
        timing.ja += &format!("納期の目安は{min_weeks}〜{max_weeks}週間です。");
        timing.en += &format!(" The estimated lead time is {min_weeks}–{max_weeks} weeks.");
    }
    timing
}

#[derive(Template)]
#[template(path = "contract.txt")]
struct ContractTemplate<'a> {
    language: Language,
    order: &'a Order,
    order_date: String,
    seller: Seller,
    sale_terms: Vec<SaleTerm>,
    terms: &'a str,
}

/// Stores the text, so that a later change of the terms or the seller never changes a contract.
pub async fn create_contract(
    connection: &mut PgConnection,
    order: &Order,
    language: Language,
) -> ApiResult<()> {
    let terms = load_legal_document(&mut *connection, LegalDocumentKind::Terms).await?;
    let template = ContractTemplate {
        language,
        order,
        order_date: language.format_date(to_business_date(order.created_at)),
        seller: load_setting(&mut *connection).await?,
        sale_terms: list_sale_terms(&order.car),
        terms: language.select_text(terms.ja.as_str(), terms.en.as_str()),
    };
    let text = template.render().map_err(ApiError::internal)?;
    sqlx::query!(
        "INSERT INTO contracts (order_id, language, text, hash) VALUES ($1, $2, $3, $4)",
        order.id.0,
        language as Language,
        text,
        hex::encode(Sha256::digest(&text)),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_contract(
    connection: &mut PgConnection,
    order_id: OrderId,
) -> ApiResult<Contract> {
    Ok(sqlx::query_as!(
        Contract,
        r#"SELECT language AS "language: _", text, hash, signature_key AS "signature_key: _", signed_name, signed_at
           FROM contracts WHERE order_id = $1"#,
        order_id.0,
    )
    .fetch_one(connection)
    .await?)
}
