use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::catalogue::{CatalogueRecords, ColourId, Configuration, GradeId, LeadTime, ModelId};
use crate::error::ApiResult;
use crate::language::{Language, LocalizedText};
use crate::media::ImageKey;
use crate::money::Yen;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CarDescription {
    pub model_id: ModelId,
    pub grade_id: GradeId,
    pub model_name: LocalizedText,
    pub grade_name: LocalizedText,
    pub body_colour: ColourDescription,
    pub interior_colour: ColourDescription,
    /// The grade in its body colour, or else the model's hero image.
    #[schema(required)]
    pub image_key: Option<ImageKey>,
    #[schema(required)]
    pub lead_time: Option<LeadTime>,
    /// Information only: it is never subtracted from an amount due.
    pub subsidy_jpy: Yen,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct ColourDescription {
    pub id: ColourId,
    pub name: LocalizedText,
    pub hex: String,
}

impl CarDescription {
    /// Reads `records`, not the offer, so that a saved quote can describe a discontinued car.
    pub(super) fn new(
        records: &CatalogueRecords,
        configuration: &Configuration,
    ) -> ApiResult<Self> {
        let grade = records.find_grade(configuration.grade_id)?;
        let model = records.find_model(grade.details.model_id)?;
        let exterior_image = model
            .details
            .exterior_images
            .iter()
            .filter(|image| {
                image.grade_id == grade.id && image.colour_id == configuration.body_colour_id
            })
            .min_by_key(|image| image.angle);
        Ok(Self {
            model_id: model.id,
            grade_id: grade.id,
            model_name: (&model.details.name).into(),
            grade_name: (&grade.details.name).into(),
            body_colour: describe_colour(records, configuration.body_colour_id)?,
            interior_colour: describe_colour(records, configuration.interior_colour_id)?,
            image_key: exterior_image
                .map(|image| &image.image_key)
                .or(model.details.hero_image_key.as_ref())
                .cloned(),
            lead_time: grade.details.lead_time,
            subsidy_jpy: grade.details.subsidy_jpy.0,
        })
    }

    pub fn format_name(&self, language: Language) -> String {
        format!(
            "{} {}",
            self.model_name.get_text(language),
            self.grade_name.get_text(language)
        )
    }
}

fn describe_colour(records: &CatalogueRecords, id: ColourId) -> ApiResult<ColourDescription> {
    let details = &records.find_colour(id)?.details;
    Ok(ColourDescription {
        id,
        name: (&details.name).into(),
        hex: details.hex.to_string(),
    })
}
