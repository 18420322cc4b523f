use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use super::*;
use crate::catalogue::{Accessory, AccessoryId, Colour, ColourId, Grade, GradeId, Model, ModelId};
use crate::pricing::compare_lines;

const MAX_AMOUNT_JPY: i64 = 1_000_000_000;

#[derive(Clone, Debug, Default)]
struct Amounts {
    base_price: i64,
    surcharge: i64,
    accessory_prices: Vec<i64>,
    transport: i64,
    taxable_fee: i64,
    untaxed_fee: i64,
    weight_tax: i64,
    insurance: i64,
}

/// One document holds the fields of every type, and each type reads its own.
fn create_item<T: DeserializeOwned>(fields: Value) -> T {
    let name = json!({ "ja": "名前", "en": "Name" });
    let mut document = json!({
        "modelId": ModelId::generate(), "name": name, "tagline": name, "description": name,
        "isActive": true, "sortOrder": 0, "bodyType": "sedan", "kind": "body", "hex": "#FFFFFF", "finish": "solid",
        "galleryImageKeys": [], "exteriorImages": [], "interiorImages": [], "equipment": [], "viewerNodeNames": [],
        "prefectures": [], "subsidyJpy": 850_000, "environmentalTaxJpy": 0, "installFeeJpy": 0,
        "specs": { "powertrain": "battery", "drivetrain": "rear", "seatCount": 5, "lengthMm": 1, "widthMm": 1, "heightMm": 1 },
    });
    for (name, value) in fields.as_object().unwrap() {
        document[name] = value.clone();
    }
    serde_json::from_value(document).unwrap()
}

fn calculate_lines(amounts: &Amounts) -> Vec<QuoteLine> {
    let create_colour = |surcharge: i64| Colour {
        id: ColourId::generate(),
        details: create_item(json!({})),
        price: create_item(json!({ "surchargeJpy": surcharge })),
        surcharge_with_tax_jpy: Yen::ZERO,
    };
    let create_accessory = |price: &i64| Accessory {
        id: AccessoryId::generate(),
        details: create_item(json!({})),
        price: create_item(json!({ "priceJpy": price })),
        total_with_tax_jpy: Yen::ZERO,
    };
    let model = Model {
        id: ModelId::generate(),
        details: create_item(json!({})),
        starting_price_with_tax_jpy: Yen::ZERO,
        grades: vec![Grade {
            id: GradeId::generate(),
            details: create_item(json!({})),
            price: create_item(
                json!({ "basePriceJpy": amounts.base_price, "weightTaxJpy": amounts.weight_tax }),
            ),
            price_with_tax_jpy: Yen::ZERO,
        }],
        colours: vec![create_colour(amounts.surcharge), create_colour(0)],
        accessories: amounts
            .accessory_prices
            .iter()
            .map(create_accessory)
            .collect(),
    };
    let selection = Selection {
        model: &model,
        grade: &model.grades[0],
        body_colour: &model.colours[0],
        interior_colour: &model.colours[1],
        accessories: model.accessories.iter().collect(),
    };
    let fees = [("agency", amounts.taxable_fee, true), ("statutory", amounts.untaxed_fee, false)].map(|(name, amount, is_taxable)| {
        create_item(json!({ "name": { "ja": name, "en": name }, "amountJpy": amount, "isTaxable": is_taxable }))
    });
    let band = create_item(
        json!({ "transportJpy": amounts.transport, "insuranceJpy": amounts.insurance }),
    );
    calculate_quote(&selection, &fees, &band)
}

fn get_amount(lines: &[QuoteLine], key: &str) -> Option<Yen> {
    lines
        .iter()
        .find(|line| line.key == key)
        .map(|line| line.amount_jpy)
}

#[test]
fn rounds_tax_down_once_on_the_taxable_sum() {
    let amounts = Amounts {
        base_price: 105,
        surcharge: 105,
        transport: 105,
        ..Amounts::default()
    };
    assert_eq!(
        get_amount(&calculate_lines(&amounts), CONSUMPTION_TAX_KEY),
        Some(Yen(31))
    );
}

#[test]
fn keeps_exempt_tax_as_zero_line() {
    assert_eq!(
        get_amount(&calculate_lines(&Amounts::default()), "environmental_tax"),
        Some(Yen(0))
    );
}

#[test]
fn omits_option_line_of_colour_without_surcharge() {
    assert_eq!(
        get_amount(&calculate_lines(&Amounts::default()), "body_colour"),
        None
    );
}

#[test]
fn reports_removed_line_without_new_amount() {
    let previous_lines = calculate_lines(&Amounts {
        surcharge: 9,
        ..Amounts::default()
    });
    let changes = compare_lines(&previous_lines, &calculate_lines(&Amounts::default()));
    let summary: Vec<_> = changes
        .iter()
        .map(|change| {
            (
                change.key.as_str(),
                change.previous_amount_jpy,
                change.amount_jpy,
            )
        })
        .collect();
    assert_eq!(summary, [("body_colour", Some(Yen(9)), None)]);
}

prop_compose! {
    fn generate_amounts()(
        [base_price, surcharge, transport, taxable_fee, untaxed_fee, weight_tax, insurance] in prop::array::uniform7(0..=MAX_AMOUNT_JPY),
        accessory_prices in prop::collection::vec(0..=MAX_AMOUNT_JPY, 0..8),
    ) -> Amounts {
        Amounts { base_price, surcharge, accessory_prices, transport, taxable_fee, untaxed_fee, weight_tax, insurance }
    }
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn total_taxes_only_taxable_amounts_and_ignores_subsidy(amounts in generate_amounts()) {
        let accessory_total: i64 = amounts.accessory_prices.iter().sum();
        let taxable = amounts.base_price + amounts.surcharge + accessory_total + amounts.transport + amounts.taxable_fee;
        let untaxed = amounts.untaxed_fee + amounts.weight_tax + amounts.insurance;
        prop_assert_eq!(sum_lines(&calculate_lines(&amounts)), Yen(taxable * 11 / 10 + untaxed));
    }

    #[test]
    fn changed_lines_add_up_to_difference_of_totals(previous in generate_amounts(), current in generate_amounts()) {
        let (previous_lines, lines) = (calculate_lines(&previous), calculate_lines(&current));
        let difference: Yen = compare_lines(&previous_lines, &lines)
            .iter()
            .map(|change| change.amount_jpy.unwrap_or_default() - change.previous_amount_jpy.unwrap_or_default())
            .sum();
        prop_assert_eq!(difference, sum_lines(&lines) - sum_lines(&previous_lines));
    }
}
