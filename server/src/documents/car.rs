//! The quote for a car, whose fields and tables its invoice repeats.

use chrono::{DateTime, Utc};

use super::model::Heading;
use super::statement::{Row, Statement, Table};
use super::store::{CarOrder, IssuedDocument};
use crate::clock::to_business_date;
use crate::language::Language;
use crate::money::Yen;
use crate::pricing::{
    CONSUMPTION_TAX_KEY, CONSUMPTION_TAX_PERCENT, QuoteLine, QuoteLineKind, sum_lines,
};
use crate::quotes::{CarDescription, Quote, QuoteStatus};
use crate::settings::Seller;

/// A saved quote is not issued: it follows the customer's edits and the current prices.
pub fn build_saved_quote<'a>(
    quote: &Quote,
    recipient_name: &'a str,
    seller: &'a Seller,
    language: Language,
    now: DateTime<Utc>,
) -> Statement<'a> {
    let warning = match quote.status {
        QuoteStatus::Valid | QuoteStatus::Ordered => None,
        QuoteStatus::Expired => Some(language.select_text(
            "この見積書は有効期限を過ぎています。",
            "This quote has expired.",
        )),
        QuoteStatus::Unavailable => Some(language.select_text(
            "この見積書の内容では、現在ご注文いただけません。",
            "This quote can no longer be ordered.",
        )),
    };
    // The last 32 bits of a version 7 UUID are random.
    let heading = Heading {
        language,
        title: get_quote_title(language).to_owned(),
        number: format!("Q{:08X}", quote.id.0.as_u128() as u32),
        issued_date: language.format_date(to_business_date(now)),
        warning,
    };
    let (car, lines, tax_percent) = (&quote.car, &quote.lines, CONSUMPTION_TAX_PERCENT);
    let mut statement = build_quote(heading, recipient_name, seller, car, lines, tax_percent);
    let expiry_date = language.format_date(to_business_date(quote.expires_at));
    let expiry = Row::new(language.select_text("有効期限", "Valid until"), expiry_date);
    statement.fields.insert(0, expiry);
    let note = language.select_text(
        "価格を改定した場合は、ご注文時の価格が適用されます。",
        "If prices change, those at the time of ordering apply.",
    );
    statement.notes.push(note.to_owned());
    statement
}

pub fn build_order_quote<'a>(
    document: &'a IssuedDocument,
    order: &CarOrder,
    language: Language,
) -> Statement<'a> {
    let mut statement = build_quote(
        document.create_heading(language, get_quote_title(language)),
        &document.target.buyer_name,
        &document.seller,
        &order.car,
        &order.lines,
        document.tax_percent,
    );
    let order_number = Row::from_order_number(language, &document.target.order_number);
    statement.fields.insert(0, order_number);
    statement
}

fn get_quote_title(language: Language) -> &'static str {
    language.select_text("御見積書", "Quote")
}

fn build_quote<'a>(
    heading: Heading,
    recipient_name: &'a str,
    seller: &'a Seller,
    car: &CarDescription,
    lines: &[QuoteLine],
    tax_percent: i64,
) -> Statement<'a> {
    let (language, total_jpy) = (heading.language, sum_lines(lines));
    Statement {
        heading,
        recipient_name,
        seller,
        introduction: language.select_text(
            "下記のとおりお見積もり申し上げます。",
            "We are pleased to quote as follows.",
        ),
        amount: Row::new(
            language.select_text("お見積金額（税込）", "Total, including tax"),
            total_jpy,
        ),
        fields: list_car_fields(car, language).into(),
        tables: build_tables(lines, tax_percent, language),
        totals: vec![Row::new(language.select_text("合計", "Total"), total_jpy)],
        notes: list_quote_notes(car, language),
    }
}

fn list_quote_notes(car: &CarDescription, language: Language) -> Vec<String> {
    let mut notes = Vec::new();
    if let Some(lead_time) = car.lead_time {
        let (min_weeks, max_weeks) = (lead_time.min_weeks, lead_time.max_weeks);
        notes.push(language.select_text(
            format!("納期の目安は{min_weeks}〜{max_weeks}週間です。"),
            format!("The estimated lead time is {min_weeks}–{max_weeks} weeks."),
        ));
    }
    let subsidy_jpy = car.subsidy_jpy;
    if subsidy_jpy > Yen::ZERO {
        notes.push(language.select_text(
            format!("CEV補助金（{subsidy_jpy}）は、登録後にお客様が申請するものです。お見積金額からは差し引いていません。"),
            format!("You can apply for the CEV subsidy of {subsidy_jpy} after registration. It is not subtracted from the total."),
        ));
    }
    notes
}

pub fn list_car_fields(car: &CarDescription, language: Language) -> [Row; 2] {
    let body = car.body_colour.name.get_text(language);
    let interior = car.interior_colour.name.get_text(language);
    [
        Row::new(
            language.select_text("車両", "Vehicle"),
            car.format_name(language),
        ),
        Row::new(
            language.select_text("ボディ／インテリア", "Body / interior"),
            language.select_text(
                format!("{body}／{interior}"),
                format!("{body} / {interior}"),
            ),
        ),
    ]
}

/// Groups the lines by tax rate, with each rate's total and tax, as a qualified invoice requires.
pub fn build_tables(lines: &[QuoteLine], tax_percent: i64, language: Language) -> Vec<Table> {
    let (tax_lines, lines): (Vec<_>, Vec<_>) =
        (lines.iter().cloned()).partition(|line| line.key == CONSUMPTION_TAX_KEY);
    let (taxable_lines, exempt_lines): (Vec<_>, Vec<_>) =
        lines.into_iter().partition(|line| line.is_taxable);
    let create_rows = |lines: &[QuoteLine]| {
        let rows = lines.iter().map(|line| create_line_row(line, language));
        rows.collect::<Vec<_>>()
    };
    let taxable_label = language.select_text(
        format!("{tax_percent}%対象 小計（税抜）"),
        format!("Subtotal at {tax_percent}%, before tax"),
    );
    let exempt_label = language.select_text("非課税・不課税 小計", "Subtotal, not taxed");
    let mut taxable_subtotals = vec![Row::new(taxable_label, sum_lines(&taxable_lines))];
    taxable_subtotals.extend(create_rows(&tax_lines));
    vec![
        Table {
            title: language
                .select_text("車両・付属品・諸費用", "Vehicle, accessories and services"),
            rows: create_rows(&taxable_lines),
            subtotals: taxable_subtotals,
        },
        Table {
            title: language.select_text(
                "税金・保険料・法定費用",
                "Taxes, insurance and statutory fees",
            ),
            rows: create_rows(&exempt_lines),
            subtotals: vec![Row::new(exempt_label, sum_lines(&exempt_lines))],
        },
    ]
}

fn create_line_row(line: &QuoteLine, language: Language) -> Row {
    let name = line.label.get_text(language);
    let label = match line.kind {
        QuoteLineKind::Vehicle => {
            language.select_text(format!("車両本体（{name}）"), format!("Vehicle ({name})"))
        }
        QuoteLineKind::Option => language.select_text(
            format!("オプションカラー（{name}）"),
            format!("Optional colour ({name})"),
        ),
        _ => name.to_owned(),
    };
    if line.kind == QuoteLineKind::Tax && line.amount_jpy == Yen::ZERO {
        return Row::new(label, language.select_text("非課税", "Exempt"));
    }
    Row::new(label, line.amount_jpy)
}
