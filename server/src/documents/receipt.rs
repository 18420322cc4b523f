use super::statement::{Row, Statement, Table};
use super::store::{IssuedDocument, ReceivedPayment, ShopOrder};
use crate::language::Language;
use crate::money::Yen;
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
    let mut notes = vec![language.select_text(
        "電子的に発行した領収書のため、収入印紙は貼付していません。",
        "This receipt was issued electronically, so it needs no revenue stamp.",
    )];
    if document.car_order.is_some() {
        notes.push(language.select_text(
            "消費税の内訳は、納車時に発行する適格請求書に記載します。",
            "The qualified invoice that we issue at delivery states the consumption tax.",
        ));
    }
    let shop_order = document.shop_order.as_ref();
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
        tables: Vec::from_iter(shop_order.map(|order| build_shop_table(document, order, language))),
        totals: Vec::new(),
        notes: notes.into_iter().map(str::to_owned).collect(),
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

/// Makes the receipt a qualified invoice. Shop prices include tax, which is rounded down once.
fn build_shop_table(document: &IssuedDocument, order: &ShopOrder, language: Language) -> Table {
    let (total_jpy, tax_percent) = (document.target.total_jpy, document.tax_percent);
    let item_rows = order.items.iter().map(|item| {
        let label = format!("{} × {}", item.name.get_text(language), item.quantity);
        Row::new(label, Yen(item.price_jpy.0 * item.quantity))
    });
    let shipping_row = Row::new(language.select_text("送料", "Shipping"), order.shipping_jpy);
    let total_label = language.select_text(
        format!("{tax_percent}%対象 合計（税込）"),
        format!("Total at {tax_percent}%, including tax"),
    );
    let tax_label = language.select_text(
        format!("うち消費税（{tax_percent}%）"),
        format!("Consumption tax included ({tax_percent}%)"),
    );
    let tax_jpy = Yen(total_jpy.0 * tax_percent / (100 + tax_percent));
    Table {
        title: language.select_text("ご注文の明細", "Order details"),
        rows: item_rows.chain([shipping_row]).collect(),
        subtotals: vec![
            Row::new(total_label, total_jpy),
            Row::new(tax_label, tax_jpy),
        ],
    }
}
