//! The content that an operator writes for a grade. Its fields are the same for every grade, so
//! that any two can be compared.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::ModelId;
use crate::input::{Amount, LocalizedName, Name};

const MAX_MEASUREMENT: f64 = 100_000.0;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GradeDetails {
    pub model_id: ModelId,
    pub name: LocalizedName,
    pub description: LocalizedName,
    pub specs: GradeSpecs,
    pub equipment: Vec<Equipment>,
    #[schema(required)]
    pub lead_time: Option<LeadTime>,
    /// Claimed by the buyer after registration, and never subtracted from an amount due.
    pub subsidy_jpy: Amount,
    /// A node of the GLB that any grade names shows only for the grades that name it.
    pub viewer_node_names: Vec<Name>,
    pub is_active: bool,
    pub sort_order: u16,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GradeSpecs {
    pub powertrain: Powertrain,
    pub drivetrain: Drivetrain,
    #[schema(value_type = u8, minimum = 1)]
    pub seat_count: std::num::NonZeroU8,
    pub length_mm: Measurement,
    pub width_mm: Measurement,
    pub height_mm: Measurement,
    #[schema(required)]
    pub range_km: Option<Measurement>,
    #[schema(required)]
    pub battery_capacity_kwh: Option<Measurement>,
    #[schema(required)]
    pub fuel_economy_km_per_litre: Option<Measurement>,
    #[schema(required)]
    pub engine_displacement_cc: Option<Measurement>,
    #[schema(required)]
    pub power_kw: Option<Measurement>,
    #[schema(required)]
    pub torque_nm: Option<Measurement>,
    /// From 0 to 100 km/h.
    #[schema(required)]
    pub acceleration_sec: Option<Measurement>,
    #[schema(required)]
    pub weight_kg: Option<Measurement>,
    #[schema(required)]
    pub cargo_litres: Option<Measurement>,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Powertrain {
    Battery,
    Hybrid,
    PlugInHybrid,
    Petrol,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Drivetrain {
    Front,
    Rear,
    All,
}

/// A number above 0 and at most 100,000, in the unit that its field names.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
pub struct Measurement(f64);

impl TryFrom<f64> for Measurement {
    type Error = String;

    fn try_from(value: f64) -> Result<Self, String> {
        if value <= 0.0 || value > MAX_MEASUREMENT {
            return Err(format!(
                "{value} is not above 0 and at most MAX_MEASUREMENT {MAX_MEASUREMENT}"
            ));
        }
        Ok(Self(value))
    }
}

/// Two grades have the same equipment if its Japanese name is equal.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct Equipment {
    pub category: EquipmentCategory,
    pub name: LocalizedName,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EquipmentCategory {
    Safety,
    Comfort,
    Technology,
    Exterior,
}

/// The expected time from the deposit to delivery.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LeadTime {
    pub min_weeks: u8,
    pub max_weeks: u8,
}
