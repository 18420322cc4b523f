//! Qualified invoices (適格請求書). An order that has one is paid in full and cannot be cancelled.

use super::car::{build_tables, list_car_fields};
use super::statement::{Row, Statement, Table};
use super::store::{CarOrder, IssuedDocument, ShopOrder};
use crate::language::Language;
use crate::money::Yen;

pub fn build_car_invoice<'a>(
    document: &'a IssuedDocument,
    order: &CarOrder,
    language: Language,
) -> Statement<'a> {
    // An operator can record the handover after the scheduled date, or hand over before it.
    let issued_date = document.get_issued_date();
    let delivery_date = issued_date.min(order.delivery_date.unwrap_or(issued_date));
    let mut fields = vec![Row::new(
        language.select_text("取引日（納車日）", "Delivery date"),
        language.format_date(delivery_date),
    )];
    fields.extend(list_car_fields(&order.car, language));
    let chassis_label = language.select_text("車台番号", "Chassis number");
    let chassis_number = order.chassis_number.as_ref();
    fields.extend(chassis_number.map(|number| Row::new(chassis_label, number)));
    let tables = build_tables(&order.lines, document.tax_percent, language);
    build_invoice(document, fields, tables, language)
}

pub fn build_shop_invoice<'a>(
    document: &'a IssuedDocument,
    order: &ShopOrder,
    language: Language,
) -> Statement<'a> {
    let shipment_date = Row::new(
        language.select_text("取引日（発送日）", "Shipment date"),
        language.format_date(document.get_issued_date()),
    );
    let table = build_shop_table(document, order, language);
    build_invoice(document, vec![shipment_date], vec![table], language)
}

fn build_invoice(
    document: &IssuedDocument,
    mut fields: Vec<Row>,
    tables: Vec<Table>,
    language: Language,
) -> Statement<'_> {
    let total_jpy = document.target.total_jpy;
    fields.insert(
        0,
        Row::from_order_number(language, &document.target.order_number),
    );
    let title = language.select_text("適格請求書", "Qualified invoice");
    let note = language.select_text(
        "代金は全額お支払い済みです。あらためてお支払いいただく必要はありません。",
        "This invoice has been paid in full. No further payment is needed.",
    );
    Statement {
        heading: document.create_heading(language, title),
        recipient_name: &document.target.buyer_name,
        seller: &document.seller,
        introduction: language.select_text(
            "お買い上げいただき、誠にありがとうございます。",
            "Thank you for your purchase.",
        ),
        amount: Row::new(
            language.select_text("ご請求金額（税込）", "Total, including tax"),
            total_jpy,
        ),
        fields,
        tables,
        totals: vec![
            Row::new(language.select_text("合計", "Total"), total_jpy),
            Row::new(language.select_text("ご入金済み", "Paid"), total_jpy),
            Row::new(
                language.select_text("お支払い残額", "Amount due"),
                Yen::ZERO,
            ),
        ],
        notes: vec![note.to_owned()],
    }
}

/// Shop prices include tax, which is rounded down once.
fn build_shop_table(document: &IssuedDocument, order: &ShopOrder, language: Language) -> Table {
    let (total_jpy, tax_percent) = (document.target.total_jpy, document.tax_percent);
    let item_rows = order.items.iter().map(|item| {
        let label = format!("{} × {}", item.name.get_text(language), item.quantity);
        Row::new(label, item.get_amount())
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
