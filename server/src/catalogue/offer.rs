//! What shoppers are offered: the active records that have a price.

use serde::Serialize;
use utoipa::ToSchema;

use super::details::{AccessoryDetails, ColourDetails, ColourKind, ModelDetails};
use super::grade_details::GradeDetails;
use super::records::ModelRecord;
use super::{AccessoryId, CatalogueRecords, ColourId, GradeId, ModelId};
use crate::money::Yen;
use crate::pricing::{AccessoryPrice, ColourPrice, GradePrice, Prices, add_consumption_tax};

#[derive(Debug, Default)]
pub struct Catalogue {
    pub models: Vec<Model>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Model {
    pub id: ModelId,
    #[serde(flatten)]
    pub details: ModelDetails,
    pub starting_price_with_tax_jpy: Yen,
    pub grades: Vec<Grade>,
    pub colours: Vec<Colour>,
    pub accessories: Vec<Accessory>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Grade {
    pub id: GradeId,
    #[serde(flatten)]
    pub details: GradeDetails,
    #[serde(flatten)]
    pub price: GradePrice,
    pub price_with_tax_jpy: Yen,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Colour {
    pub id: ColourId,
    #[serde(flatten)]
    pub details: ColourDetails,
    #[serde(flatten)]
    pub price: ColourPrice,
    pub surcharge_with_tax_jpy: Yen,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Accessory {
    pub id: AccessoryId,
    #[serde(flatten)]
    pub details: AccessoryDetails,
    #[serde(flatten)]
    pub price: AccessoryPrice,
    /// The price and the install fee.
    pub total_with_tax_jpy: Yen,
}

pub fn build_catalogue(records: &CatalogueRecords, prices: &Prices) -> Catalogue {
    let active_models = records
        .models
        .iter()
        .filter(|model| model.details.is_active);
    let models = active_models
        .filter_map(|model| build_model(model, records, prices))
        .collect();
    Catalogue { models }
}

/// Returns `None` if no car can be configured: that takes a grade and a colour of each kind.
fn build_model(record: &ModelRecord, records: &CatalogueRecords, prices: &Prices) -> Option<Model> {
    let grades = list_grades(record.id, records, prices);
    let colours = list_colours(record.id, records, prices);
    let find_lowest_surcharge = |kind| {
        let candidates = colours.iter().filter(|colour| colour.details.kind == kind);
        candidates.map(|colour| colour.price.surcharge_jpy.0).min()
    };
    let starting_price = grades
        .iter()
        .map(|grade| grade.price.base_price_jpy.0)
        .min()?
        + find_lowest_surcharge(ColourKind::Body)?
        + find_lowest_surcharge(ColourKind::Interior)?;

    let has_grade = |id| grades.iter().any(|grade| grade.id == id);
    let has_colour = |id| colours.iter().any(|colour| colour.id == id);
    let mut details = record.details.0.clone();
    details
        .exterior_images
        .retain(|image| has_grade(image.grade_id) && has_colour(image.colour_id));
    details
        .interior_images
        .retain(|image| has_colour(image.colour_id));
    Some(Model {
        id: record.id,
        details,
        starting_price_with_tax_jpy: add_consumption_tax(starting_price),
        grades,
        colours,
        accessories: list_accessories(record.id, records, prices),
    })
}

fn list_grades(model_id: ModelId, records: &CatalogueRecords, prices: &Prices) -> Vec<Grade> {
    records
        .grades
        .iter()
        .filter(|record| record.details.is_active && record.details.model_id == model_id)
        .filter_map(|record| {
            let price = *prices.grades.get(&record.id)?;
            Some(Grade {
                id: record.id,
                details: record.details.0.clone(),
                price,
                price_with_tax_jpy: add_consumption_tax(price.base_price_jpy.0),
            })
        })
        .collect()
}

fn list_colours(model_id: ModelId, records: &CatalogueRecords, prices: &Prices) -> Vec<Colour> {
    records
        .colours
        .iter()
        .filter(|record| record.details.is_active && record.details.model_id == model_id)
        .filter_map(|record| {
            let price = *prices.colours.get(&record.id)?;
            Some(Colour {
                id: record.id,
                details: record.details.0.clone(),
                price,
                surcharge_with_tax_jpy: add_consumption_tax(price.surcharge_jpy.0),
            })
        })
        .collect()
}

fn list_accessories(
    model_id: ModelId,
    records: &CatalogueRecords,
    prices: &Prices,
) -> Vec<Accessory> {
    records
        .accessories
        .iter()
        .filter(|record| {
            record.details.is_active && record.details.model_id.is_none_or(|id| id == model_id)
        })
        .filter_map(|record| {
            let price = *prices.accessories.get(&record.id)?;
            Some(Accessory {
                id: record.id,
                details: record.details.0.clone(),
                price,
                total_with_tax_jpy: add_consumption_tax(price.calculate_total()),
            })
        })
        .collect()
}
