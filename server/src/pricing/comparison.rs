//! Differences between two quotes, and between two price tables.

use serde::Serialize;
use utoipa::ToSchema;

use super::{Prices, QuoteLine, QuoteLineKind, add_consumption_tax};
use crate::catalogue::CatalogueRecords;
use crate::input::Amount;
use crate::language::LocalizedText;
use crate::money::Yen;

/// An amount is null on the side that lacks the line.
#[derive(Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LineChange {
    pub key: String,
    pub label: LocalizedText,
    #[schema(required)]
    pub previous_amount_jpy: Option<Yen>,
    #[schema(required)]
    pub amount_jpy: Option<Yen>,
    #[schema(required)]
    pub previous_amount_with_tax_jpy: Option<Yen>,
    #[schema(required)]
    pub amount_with_tax_jpy: Option<Yen>,
}

pub fn compare_lines(previous_lines: &[QuoteLine], lines: &[QuoteLine]) -> Vec<LineChange> {
    let removed_lines = previous_lines
        .iter()
        .filter(|line| find_line(lines, &line.key).is_none());
    lines
        .iter()
        .chain(removed_lines)
        .map(|line| {
            let (previous, current) = (
                find_line(previous_lines, &line.key),
                find_line(lines, &line.key),
            );
            LineChange {
                key: line.key.clone(),
                label: line.label.clone(),
                previous_amount_jpy: previous.map(|line| line.amount_jpy),
                amount_jpy: current.map(|line| line.amount_jpy),
                previous_amount_with_tax_jpy: previous.map(calculate_amount_with_tax),
                amount_with_tax_jpy: current.map(calculate_amount_with_tax),
            }
        })
        .filter(|change| {
            change.previous_amount_jpy != change.amount_jpy
                || change.previous_amount_with_tax_jpy != change.amount_with_tax_jpy
        })
        .collect()
}

fn find_line<'a>(lines: &'a [QuoteLine], key: &str) -> Option<&'a QuoteLine> {
    lines.iter().find(|line| line.key == key)
}

fn calculate_amount_with_tax(line: &QuoteLine) -> Yen {
    if line.is_taxable {
        add_consumption_tax(line.amount_jpy)
    } else {
        line.amount_jpy
    }
}

pub(super) fn compare_prices(
    records: &CatalogueRecords,
    previous: Option<&Prices>,
    prices: &Prices,
) -> Vec<LineChange> {
    let previous_lines = previous
        .map(|previous| list_price_lines(records, previous))
        .unwrap_or_default();
    compare_lines(&previous_lines, &list_price_lines(records, prices))
}

/// Returns every amount of a price table as a line. Bands are listed by prefecture, so that a
/// prefecture which moves to another band shows its new amounts.
fn list_price_lines(records: &CatalogueRecords, prices: &Prices) -> Vec<QuoteLine> {
    use QuoteLineKind::{Accessory, Insurance, Tax, Transport, Vehicle};

    let mut lines = Vec::new();
    let mut add_line =
        |id: String, name: &LocalizedText, (japanese, english), kind, amount: Amount| {
            let label = LocalizedText::new(
                format!("{}：{japanese}", name.ja),
                format!("{}: {english}", name.en),
            );
            lines.push(QuoteLine::new(
                format!("{id}:{english}"),
                kind,
                label,
                amount.0,
            ));
        };
    for grade in &records.grades {
        let Some(price) = prices.grades.get(&grade.id) else {
            continue;
        };
        let name = records.qualify_name(Some(grade.details.model_id), &grade.details.name);
        for (label, kind, amount) in [
            (
                ("車両本体価格", "base price"),
                Vehicle,
                price.base_price_jpy,
            ),
            (
                ("環境性能割", "environmental tax"),
                Tax,
                price.environmental_tax_jpy,
            ),
            (("自動車重量税", "weight tax"), Tax, price.weight_tax_jpy),
        ] {
            add_line(grade.id.to_string(), &name, label, kind, amount);
        }
    }
    for colour in &records.colours {
        let Some(price) = prices.colours.get(&colour.id) else {
            continue;
        };
        let name = records.qualify_name(Some(colour.details.model_id), &colour.details.name);
        add_line(
            colour.id.to_string(),
            &name,
            ("追加料金", "surcharge"),
            QuoteLineKind::Option,
            price.surcharge_jpy,
        );
    }
    for accessory in &records.accessories {
        let Some(price) = prices.accessories.get(&accessory.id) else {
            continue;
        };
        let name = records.qualify_name(accessory.details.model_id, &accessory.details.name);
        for (label, amount) in [
            (("価格", "price"), price.price_jpy),
            (("取付費", "install fee"), price.install_fee_jpy),
        ] {
            add_line(accessory.id.to_string(), &name, label, Accessory, amount);
        }
    }
    for band in &prices.bands {
        for prefecture in &band.prefectures {
            let name = LocalizedText::new(prefecture.as_str(), prefecture.as_str());
            for (label, kind, amount) in [
                (("輸送費", "transport"), Transport, band.transport_jpy),
                (("自賠責保険料", "insurance"), Insurance, band.insurance_jpy),
            ] {
                add_line(prefecture.to_string(), &name, label, kind, amount);
            }
        }
    }
    lines.extend(prices.fees.iter().map(QuoteLine::from_fee));
    lines
}
