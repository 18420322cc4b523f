use std::collections::BTreeSet;
use std::fmt::Display;

use super::records::join_names;
use super::{
    Accessory, AccessoryId, Catalogue, CatalogueErrorCode, Colour, ColourId, ColourKind, Grade,
    GradeId, Model,
};
use crate::error::{ApiError, ApiResult};
use crate::language::LocalizedText;
use crate::money::Yen;

/// The identifiers that a shopper chose.
#[derive(Clone, Debug)]
pub struct Configuration {
    pub grade_id: GradeId,
    pub body_colour_id: ColourId,
    pub interior_colour_id: ColourId,
    pub accessory_ids: BTreeSet<AccessoryId>,
}

/// A configuration whose items are all offered for one model.
#[derive(Debug)]
pub struct Selection<'a> {
    pub model: &'a Model,
    pub grade: &'a Grade,
    pub body_colour: &'a Colour,
    pub interior_colour: &'a Colour,
    /// In display order.
    pub accessories: Vec<&'a Accessory>,
}

impl Selection<'_> {
    pub fn format_name(&self) -> LocalizedText {
        join_names(&self.model.details.name, &self.grade.details.name)
    }

    /// The grade and its colour surcharges, before tax.
    pub fn calculate_vehicle_price(&self) -> Yen {
        self.grade.price.base_price_jpy.0
            + self.body_colour.price.surcharge_jpy.0
            + self.interior_colour.price.surcharge_jpy.0
    }
}

impl Catalogue {
    pub fn find_grade(&self, id: GradeId) -> ApiResult<(&Model, &Grade)> {
        self.models
            .iter()
            .find_map(|model| Some((model, model.grades.iter().find(|grade| grade.id == id)?)))
            .ok_or_else(|| create_unavailable_error("gradeId", id))
    }

    pub fn select_items(&self, configuration: &Configuration) -> ApiResult<Selection<'_>> {
        let (model, grade) = self.find_grade(configuration.grade_id)?;
        let select_colour = |id, kind, field| {
            model
                .find_colour(id, kind)
                .ok_or_else(|| create_unavailable_error(field, id))
        };
        let accessory_ids = &configuration.accessory_ids;
        if let Some(id) = accessory_ids.iter().find(|&&id| !model.has_accessory(id)) {
            return Err(create_unavailable_error("accessoryIds", id));
        }
        Ok(Selection {
            model,
            grade,
            body_colour: select_colour(
                configuration.body_colour_id,
                ColourKind::Body,
                "bodyColourId",
            )?,
            interior_colour: select_colour(
                configuration.interior_colour_id,
                ColourKind::Interior,
                "interiorColourId",
            )?,
            accessories: model
                .accessories
                .iter()
                .filter(|accessory| accessory_ids.contains(&accessory.id))
                .collect(),
        })
    }
}

impl Model {
    pub fn find_colour(&self, id: ColourId, kind: ColourKind) -> Option<&Colour> {
        self.colours
            .iter()
            .find(|colour| colour.id == id && colour.details.kind == kind)
    }

    pub fn has_accessory(&self, id: AccessoryId) -> bool {
        self.accessories.iter().any(|accessory| accessory.id == id)
    }
}

fn create_unavailable_error(field: &str, id: impl Display) -> ApiError {
    let detail = format!("{field} {id} is unknown, inactive, unpriced or of another model or kind");
    ApiError::unprocessable(CatalogueErrorCode::ItemUnavailable, field, detail)
}
