use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;

use super::details::{AccessoryDetails, ColourDetails, ColourKind, ModelDetails};
use super::grade_details::GradeDetails;
use crate::error::{ApiError, ApiResult};
use crate::id::define_id;
use crate::input::LocalizedName;
use crate::language::LocalizedText;

define_id!(ModelId);
define_id!(GradeId);
define_id!(ColourId);
define_id!(AccessoryId);

/// Defines a stored record, the request that updates it, and its lookup in `CatalogueRecords`.
macro_rules! define_record {
    ($record:ident, $update:ident, $id:ty, $details:ty, $list:ident, $find:ident, $resource:literal) => {
        #[derive(Clone, Debug, Serialize, ToSchema)]
        pub struct $record {
            pub id: $id,
            pub version: i32,
            #[schema(value_type = $details)]
            pub details: Json<$details>,
        }

        #[derive(Deserialize, ToSchema)]
        pub struct $update {
            /// The version that the operator loaded.
            pub version: i32,
            pub details: $details,
        }

        impl $record {
            pub fn validate_version(&self, version: i32) -> ApiResult<()> {
                if self.version != version {
                    return Err(ApiError::version_conflict($resource, self.id));
                }
                Ok(())
            }
        }

        impl CatalogueRecords {
            pub fn $find(&self, id: $id) -> ApiResult<&$record> {
                let record = self.$list.iter().find(|record| record.id == id);
                record.ok_or_else(|| ApiError::not_found($resource, id))
            }
        }
    };
}

define_record!(
    ModelRecord,
    ModelUpdate,
    ModelId,
    ModelDetails,
    models,
    find_model,
    "model"
);
define_record!(
    GradeRecord,
    GradeUpdate,
    GradeId,
    GradeDetails,
    grades,
    find_grade,
    "grade"
);
define_record!(
    ColourRecord,
    ColourUpdate,
    ColourId,
    ColourDetails,
    colours,
    find_colour,
    "colour"
);
define_record!(
    AccessoryRecord,
    AccessoryUpdate,
    AccessoryId,
    AccessoryDetails,
    accessories,
    find_accessory,
    "accessory"
);

/// Every record in display order, including the inactive and the unpriced.
#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct CatalogueRecords {
    pub models: Vec<ModelRecord>,
    pub grades: Vec<GradeRecord>,
    pub colours: Vec<ColourRecord>,
    pub accessories: Vec<AccessoryRecord>,
}

impl CatalogueRecords {
    pub(super) async fn load(connection: &mut PgConnection) -> ApiResult<Self> {
        let models = sqlx::query_as!(
            ModelRecord,
            r#"SELECT id, version, details AS "details: _" FROM models ORDER BY details -> 'sortOrder', id"#
        )
        .fetch_all(&mut *connection)
        .await?;
        let grades = sqlx::query_as!(
            GradeRecord,
            r#"SELECT id, version, details AS "details: _" FROM grades ORDER BY details -> 'sortOrder', id"#
        )
        .fetch_all(&mut *connection)
        .await?;
        let colours = sqlx::query_as!(
            ColourRecord,
            r#"SELECT id, version, details AS "details: _" FROM colours ORDER BY details -> 'sortOrder', id"#
        )
        .fetch_all(&mut *connection)
        .await?;
        let accessories = sqlx::query_as!(
            AccessoryRecord,
            r#"SELECT id, version, details AS "details: _" FROM accessories ORDER BY details -> 'sortOrder', id"#
        )
        .fetch_all(connection)
        .await?;
        Ok(Self {
            models,
            grades,
            colours,
            accessories,
        })
    }

    pub fn has_grade(&self, model_id: ModelId, id: GradeId) -> bool {
        self.find_grade(id)
            .is_ok_and(|grade| grade.details.model_id == model_id)
    }

    pub fn has_colour(&self, model_id: ModelId, id: ColourId, kind: ColourKind) -> bool {
        self.find_colour(id)
            .is_ok_and(|colour| colour.details.model_id == model_id && colour.details.kind == kind)
    }

    /// Returns `name` after the name of its model, as in "Minamo Plus".
    pub fn qualify_name(&self, model_id: Option<ModelId>, name: &LocalizedName) -> LocalizedText {
        match model_id.and_then(|id| self.find_model(id).ok()) {
            Some(model) => join_names(&model.details.name, name),
            None => name.into(),
        }
    }
}

pub(super) fn join_names(first: &LocalizedName, second: &LocalizedName) -> LocalizedText {
    LocalizedText::new(
        format!("{} {}", first.ja, second.ja),
        format!("{} {}", first.en, second.en),
    )
}
