use super::statement::{Row, Statement};
use super::store::{IssuedDocument, ReceivedPayment};
use crate::language::Language;
use crate::payments::{PaymentKind, PaymentMethod};

pub fn build_receipt<'a>(
    document: &'a IssuedDocument,
    payment: &ReceivedPayment,
    language: Language,
) -> Statement<'a> {
    let method = match payment.method {
        PaymentMethod::Card => language.select_text("クレジットカード", "Credit card"),
        PaymentMethod::BankTransfer => language.select_text("銀行振込", "Bank transfer"),
    };
    let stamp_note = language.select_text(
        "電子的に発行した領収書のため、収入印紙は貼付していません。",
        "This receipt was issued electronically, so it needs no revenue stamp.",
    );
    let tax_note = match payment.kind {
        PaymentKind::Deposit | PaymentKind::Balance => language.select_text(
            "消費税の内訳は、納車時に発行する適格請求書に記載します。",
            "The qualified invoice that we issue at delivery states the consumption tax.",
        ),
        PaymentKind::Shop => language.select_text(
            "消費税の内訳は、発送時に発行する適格請求書に記載します。",
            "The qualified invoice that we issue at shipment states the consumption tax.",
        ),
    };
    Statement {
        heading: document.create_heading(language, language.select_text("領収書", "Receipt")),
        recipient_name: &document.target.buyer_name,
        seller: &document.seller,
        introduction: language.select_text(
            "下記の金額を正に領収いたしました。",
            "We have received the following amount with thanks.",
        ),
        amount: Row::new(
            language.select_text("領収金額", "Amount received"),
            document.summary.amount_jpy,
        ),
        fields: vec![
            Row::new(
                language.select_text("但し書き", "For"),
                describe_purpose(document, payment, language),
            ),
            Row::new(
                language.select_text("領収日", "Received on"),
                language.format_date(payment.booked_date),
            ),
            Row::new(language.select_text("お支払い方法", "Method"), method),
            Row::from_order_number(language, &document.target.order_number),
        ],
        tables: Vec::new(),
        totals: Vec::new(),
        notes: vec![stamp_note.to_owned(), tax_note.to_owned()],
    }
}

fn describe_purpose(
    document: &IssuedDocument,
    payment: &ReceivedPayment,
    language: Language,
) -> String {
    let order = document.car_order.as_ref();
    let car = order.map(|order| order.car.format_name(language));
    let car = car.unwrap_or_default();
    let (japanese, english) = match payment.kind {
        PaymentKind::Deposit => (format!("{car}の申込金"), format!("Deposit for {car}")),
        PaymentKind::Balance => (format!("{car}の残金"), format!("Balance for {car}")),
        PaymentKind::Shop => ("商品代金".to_owned(), "Goods".to_owned()),
    };
    if document.summary.amount_jpy < payment.due_jpy {
        language.select_text(
            format!("{japanese}の一部として"),
            format!("{english} (part payment)"),
        )
    } else {
        language.select_text(format!("{japanese}として"), english)
    }
}
