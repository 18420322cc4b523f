use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::prices::{RegistrationFee, TransportBand};
use crate::catalogue::Selection;
use crate::language::LocalizedText;
use crate::money::Yen;

pub const CONSUMPTION_TAX_PERCENT: i64 = 10;
pub const CONSUMPTION_TAX_KEY: &str = "consumption_tax";

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuoteLine {
    /// Identifies the line across price table versions.
    pub key: String,
    pub kind: QuoteLineKind,
    pub label: LocalizedText,
    pub amount_jpy: Yen,
    pub is_taxable: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QuoteLineKind {
    Vehicle,
    Option,
    Accessory,
    Transport,
    Fee,
    Tax,
    Insurance,
}

impl QuoteLine {
    pub(super) fn new(
        key: impl Into<String>,
        kind: QuoteLineKind,
        label: LocalizedText,
        amount_jpy: Yen,
    ) -> Self {
        Self {
            key: key.into(),
            kind,
            label,
            amount_jpy,
            is_taxable: !matches!(kind, QuoteLineKind::Tax | QuoteLineKind::Insurance),
        }
    }

    pub(super) fn from_fee(fee: &RegistrationFee) -> Self {
        let key = format!("fee:{}", fee.name.ja);
        Self {
            is_taxable: fee.is_taxable,
            ..Self::new(
                key,
                QuoteLineKind::Fee,
                (&fee.name).into(),
                fee.amount_jpy.0,
            )
        }
    }
}

pub fn calculate_consumption_tax(taxable_amount: Yen) -> Yen {
    Yen(taxable_amount.0 * CONSUMPTION_TAX_PERCENT / 100)
}

pub fn add_consumption_tax(taxable_amount: Yen) -> Yen {
    taxable_amount + calculate_consumption_tax(taxable_amount)
}

pub fn sum_lines(lines: &[QuoteLine]) -> Yen {
    lines.iter().map(|line| line.amount_jpy).sum()
}

/// Returns the lines of a quote in display order.
pub fn calculate_quote(
    selection: &Selection,
    fees: &[RegistrationFee],
    band: &TransportBand,
) -> Vec<QuoteLine> {
    use QuoteLineKind::{Insurance, Tax, Transport};

    let mut lines = list_car_lines(selection);
    let transport_label = LocalizedText::new(
        format!("輸送費（{}）", band.name.ja),
        format!("Transport ({})", band.name.en),
    );
    lines.push(QuoteLine::new(
        "transport",
        Transport,
        transport_label,
        band.transport_jpy.0,
    ));
    lines.extend(fees.iter().map(QuoteLine::from_fee));

    // Tax is rounded once, on the sum, as a qualified invoice requires.
    let taxable_amount = lines
        .iter()
        .filter(|line| line.is_taxable)
        .map(|line| line.amount_jpy)
        .sum();
    let tax_label = LocalizedText::new(
        format!("消費税（{CONSUMPTION_TAX_PERCENT}%）"),
        format!("Consumption tax ({CONSUMPTION_TAX_PERCENT}%)"),
    );
    let environmental_label = LocalizedText::new("環境性能割", "Environmental performance tax");
    let weight_label = LocalizedText::new("自動車重量税", "Weight tax");
    let insurance_label =
        LocalizedText::new("自賠責保険料（37か月）", "Compulsory insurance (37 months)");
    let price = selection.grade.price;
    lines.extend([
        QuoteLine::new(
            CONSUMPTION_TAX_KEY,
            Tax,
            tax_label,
            calculate_consumption_tax(taxable_amount),
        ),
        QuoteLine::new(
            "environmental_tax",
            Tax,
            environmental_label,
            price.environmental_tax_jpy.0,
        ),
        QuoteLine::new("weight_tax", Tax, weight_label, price.weight_tax_jpy.0),
        QuoteLine::new(
            "insurance",
            Insurance,
            insurance_label,
            band.insurance_jpy.0,
        ),
    ]);
    lines
}

fn list_car_lines(selection: &Selection) -> Vec<QuoteLine> {
    let base_price = selection.grade.price.base_price_jpy.0;
    let mut lines = vec![QuoteLine::new(
        "vehicle",
        QuoteLineKind::Vehicle,
        selection.format_name(),
        base_price,
    )];
    for (key, colour) in [
        ("body_colour", selection.body_colour),
        ("interior_colour", selection.interior_colour),
    ] {
        let surcharge = colour.price.surcharge_jpy.0;
        if surcharge > Yen::ZERO {
            lines.push(QuoteLine::new(
                key,
                QuoteLineKind::Option,
                (&colour.details.name).into(),
                surcharge,
            ));
        }
    }
    lines.extend(selection.accessories.iter().map(|accessory| {
        let key = format!("accessory:{}", accessory.id);
        QuoteLine::new(
            key,
            QuoteLineKind::Accessory,
            (&accessory.details.name).into(),
            accessory.price.calculate_total(),
        )
    }));
    lines
}

#[cfg(test)]
mod tests;
