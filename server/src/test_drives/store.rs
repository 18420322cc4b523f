use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use uuid::Uuid;

use super::StoreId;
use crate::catalogue::ModelId;
use crate::error::{ApiError, ApiResult};
use crate::input::{LocalizedName, Prefecture, validate_point_in_japan};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoreDetails {
    pub name: LocalizedName,
    pub prefecture: Prefecture,
    pub address: LocalizedName,
    pub lat: f64,
    pub lng: f64,
    #[serde(deserialize_with = "crate::input::deserialize_date")]
    pub open_from_date: NaiveDate,
    /// Inclusive.
    #[serde(deserialize_with = "crate::input::deserialize_date")]
    pub open_to_date: NaiveDate,
    pub model_ids: Vec<ModelId>,
}

#[derive(Serialize, ToSchema)]
pub struct Store {
    pub id: StoreId,
    #[serde(flatten)]
    pub details: StoreDetails,
}

#[derive(Serialize, ToSchema)]
pub struct StoreRecord {
    pub id: StoreId,
    pub version: i32,
    #[schema(value_type = StoreDetails)]
    pub details: SqlJson<StoreDetails>,
}

impl StoreDetails {
    /// `field_prefix` is the path of the details in the request, such as `details.`.
    pub fn validate_fields(&self, field_prefix: &str) -> ApiResult<()> {
        validate_point_in_japan(self.lat, self.lng, &format!("{field_prefix}lat"))?;
        if self.open_to_date < self.open_from_date {
            return Err(ApiError::invalid_field(
                format!("{field_prefix}openToDate"),
                format!(
                    "openToDate {} is before openFromDate {}",
                    self.open_to_date, self.open_from_date
                ),
            ));
        }
        if self.model_ids.is_empty() {
            return Err(ApiError::invalid_field(
                format!("{field_prefix}modelIds"),
                "modelIds is empty",
            ));
        }
        Ok(())
    }
}

pub fn convert_to_uuids(model_ids: &[ModelId]) -> Vec<Uuid> {
    model_ids.iter().map(|id| id.0).collect()
}

/// Keeps the store's dates and models unchanged by others until the transaction ends.
pub async fn lock_store(connection: &mut PgConnection, id: StoreId) -> ApiResult<StoreRecord> {
    sqlx::query_as!(
        StoreRecord,
        r#"SELECT id, version, details AS "details: _" FROM stores WHERE id = $1 FOR UPDATE"#,
        id.0,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("store", id))
}
