//! Models, grades, colours and accessories: what operators maintain and what shoppers are offered.

mod change;
mod details;
mod grade_details;
mod offer;
mod operator;
mod records;
mod routes;
mod selection;
mod snapshot;

pub use change::CatalogueChange;
pub use details::{ColourDetails, ColourKind, ExteriorAngle};
pub use grade_details::LeadTime;
pub use offer::{Accessory, Catalogue, Colour, Grade, Model, build_catalogue};
pub use records::{AccessoryId, CatalogueRecords, ColourId, GradeId, ModelId};
pub use selection::{Configuration, Selection};
pub use snapshot::{CatalogueCache, Snapshot};

use serde::Serialize;
use utoipa::ToSchema;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    routes::build_routes().merge(operator::build_routes())
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CatalogueErrorCode {
    PostcodeNotFound,
    PostcodesNotImported,
    /// The postcode lies in several prefectures, which `parameters.prefectures` lists.
    PrefectureRequired,
    PrefectureMismatch,
    DeliveryNotAvailable,
    /// A grade, colour or accessory is unknown, inactive, unpriced or of another model.
    ItemUnavailable,
    QuoteExpired,
    PriceTableNotPublished,
    PriceTableIncomplete,
    PriceTableUnchanged,
    /// `parameters` has the `rowNumber` and the `cause`.
    PostcodeFileInvalid,
    RemoteIslandExists,
    MunicipalityNotFound,
    UnsupportedMedia,
}
