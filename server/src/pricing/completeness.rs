use serde::Serialize;
use utoipa::ToSchema;

use super::Prices;
use crate::catalogue::{CatalogueRecords, ModelId};
use crate::input::{LocalizedName, PREFECTURES};
use crate::language::LocalizedText;
use crate::money::Yen;

/// One reason why a draft cannot be published, with the names of what it applies to.
#[derive(Debug, Serialize, ToSchema)]
pub struct PriceTableIssue {
    kind: PriceTableIssueKind,
    names: Vec<LocalizedText>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum PriceTableIssueKind {
    /// An active item has no price, or a grade's base price is ¥0.
    UnpricedItem,
    PrefectureWithoutBand,
    PrefectureInSeveralBands,
    DuplicateFee,
}

pub(super) fn list_issues(records: &CatalogueRecords, prices: &Prices) -> Vec<PriceTableIssue> {
    use PriceTableIssueKind::*;

    [
        (UnpricedItem, list_unpriced_items(records, prices)),
        (
            PrefectureWithoutBand,
            list_prefectures(prices, |band_count| band_count == 0),
        ),
        (
            PrefectureInSeveralBands,
            list_prefectures(prices, |band_count| band_count > 1),
        ),
        (DuplicateFee, list_duplicate_fees(prices)),
    ]
    .into_iter()
    .filter(|(_, names)| !names.is_empty())
    .map(|(kind, names)| PriceTableIssue { kind, names })
    .collect()
}

fn list_unpriced_items(records: &CatalogueRecords, prices: &Prices) -> Vec<LocalizedText> {
    let mut names = Vec::new();
    let mut add_name = |model_id: Option<ModelId>, name: &LocalizedName| {
        if model_id.is_none_or(|id| {
            records
                .find_model(id)
                .is_ok_and(|model| model.details.is_active)
        }) {
            names.push(records.qualify_name(model_id, name));
        }
    };
    for grade in &records.grades {
        if grade.details.is_active && !prices.grades.contains_key(&grade.id) {
            add_name(Some(grade.details.model_id), &grade.details.name);
        }
    }
    for colour in &records.colours {
        if colour.details.is_active && !prices.colours.contains_key(&colour.id) {
            add_name(Some(colour.details.model_id), &colour.details.name);
        }
    }
    for accessory in &records.accessories {
        if accessory.details.is_active && !prices.accessories.contains_key(&accessory.id) {
            add_name(accessory.details.model_id, &accessory.details.name);
        }
    }
    // An inactive grade counts too, because activating it takes no publication.
    let free_grades = records.grades.iter().filter(|grade| {
        prices
            .grades
            .get(&grade.id)
            .is_some_and(|price| price.base_price_jpy.0 == Yen::ZERO)
    });
    names.extend(
        free_grades
            .map(|grade| records.qualify_name(Some(grade.details.model_id), &grade.details.name)),
    );
    names
}

fn list_prefectures(prices: &Prices, matches_band_count: fn(usize) -> bool) -> Vec<LocalizedText> {
    PREFECTURES
        .into_iter()
        .filter(|&name| {
            let entries = prices.bands.iter().flat_map(|band| &band.prefectures);
            matches_band_count(
                entries
                    .filter(|prefecture| prefecture.as_str() == name)
                    .count(),
            )
        })
        .map(|name| LocalizedText::new(name, name))
        .collect()
}

/// A fee's Japanese name is the key of its quote line.
fn list_duplicate_fees(prices: &Prices) -> Vec<LocalizedText> {
    prices
        .fees
        .iter()
        .enumerate()
        .filter(|&(index, fee)| {
            prices.fees[..index]
                .iter()
                .any(|other| other.name.ja == fee.name.ja)
        })
        .map(|(_, fee)| (&fee.name).into())
        .collect()
}
