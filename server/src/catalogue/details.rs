//! The content that an operator writes for a model, a colour and an accessory.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{ColourId, GradeId, ModelId};
use crate::input::{LocalizedName, LocalizedNote, Name, create_match_key, define_string};
use crate::media::{GlbKey, ImageKey};

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ModelDetails {
    pub name: LocalizedName,
    pub tagline: LocalizedName,
    pub description: LocalizedNote,
    pub body_type: BodyType,
    #[schema(required)]
    pub hero_image_key: Option<ImageKey>,
    pub gallery_image_keys: Vec<ImageKey>,
    #[schema(required)]
    pub viewer: Option<ViewerModel>,
    pub exterior_images: Vec<ExteriorImage>,
    pub interior_images: Vec<InteriorImage>,
    pub is_active: bool,
    pub sort_order: u16,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BodyType {
    Hatchback,
    Sedan,
    Crossover,
    Wagon,
    Minivan,
    Coupe,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ViewerModel {
    pub glb_key: GlbKey,
    pub paint_material_names: Vec<Name>,
    pub upholstery_material_names: Vec<Name>,
    #[schema(required)]
    pub driver_camera: Option<ViewerCamera>,
    #[schema(required)]
    pub rear_seat_camera: Option<ViewerCamera>,
}

/// Points in the coordinates of the GLB, as x, y and z.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
pub struct ViewerCamera {
    pub position: (f64, f64, f64),
    pub target: (f64, f64, f64),
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExteriorImage {
    pub grade_id: GradeId,
    pub colour_id: ColourId,
    pub angle: ExteriorAngle,
    pub image_key: ImageKey,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExteriorAngle {
    Front,
    Side,
    Rear,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InteriorImage {
    pub colour_id: ColourId,
    pub view: InteriorView,
    pub image_key: ImageKey,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InteriorView {
    Driver,
    Seats,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ColourDetails {
    pub model_id: ModelId,
    pub kind: ColourKind,
    pub name: LocalizedName,
    pub hex: HexColour,
    pub finish: ColourFinish,
    pub is_active: bool,
    pub sort_order: u16,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ColourKind {
    Body,
    Interior,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ColourFinish {
    Solid,
    Metallic,
    Pearl,
}

define_string!(
    /// `#RRGGBB`.
    #[derive(ToSchema)]
    HexColour,
    parse_hex_colour
);

fn parse_hex_colour(input: &str) -> Result<String, String> {
    let text = create_match_key(input);
    let digits = text.strip_prefix('#').unwrap_or(&text);
    if digits.len() != 6 || !digits.bytes().all(|byte| byte.is_ascii_hexdigit()) {
        return Err("a colour must have the form #RRGGBB".to_owned());
    }
    Ok(format!("#{digits}"))
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccessoryDetails {
    /// Null for an accessory that fits every model.
    #[schema(required)]
    pub model_id: Option<ModelId>,
    pub name: LocalizedName,
    pub description: LocalizedNote,
    #[schema(required)]
    pub image_key: Option<ImageKey>,
    pub is_active: bool,
    pub sort_order: u16,
}
