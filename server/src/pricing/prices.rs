use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::catalogue::{AccessoryId, CatalogueErrorCode, CatalogueRecords, ColourId, GradeId};
use crate::error::{ApiError, ApiResult};
use crate::input::{Amount, LocalizedName, Prefecture};
use crate::money::Yen;

/// The Interest Rate Restriction Act's ceiling for a loan of ¥1,000,000 or more.
const MAX_ANNUAL_RATE_BASIS_POINTS: u16 = 1500;

/// The content of a price table. Amounts exclude consumption tax.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Prices {
    #[schema(value_type = BTreeMap<String, GradePrice>)]
    pub grades: BTreeMap<GradeId, GradePrice>,
    #[schema(value_type = BTreeMap<String, ColourPrice>)]
    pub colours: BTreeMap<ColourId, ColourPrice>,
    #[schema(value_type = BTreeMap<String, AccessoryPrice>)]
    pub accessories: BTreeMap<AccessoryId, AccessoryPrice>,
    pub fees: Vec<RegistrationFee>,
    pub bands: Vec<TransportBand>,
    pub annual_rate_basis_points: AnnualRate,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GradePrice {
    pub base_price_jpy: Amount,
    pub environmental_tax_jpy: Amount,
    pub weight_tax_jpy: Amount,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ColourPrice {
    pub surcharge_jpy: Amount,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccessoryPrice {
    pub price_jpy: Amount,
    pub install_fee_jpy: Amount,
}

impl AccessoryPrice {
    pub fn calculate_total(&self) -> Yen {
        self.price_jpy.0 + self.install_fee_jpy.0
    }
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegistrationFee {
    pub name: LocalizedName,
    pub amount_jpy: Amount,
    /// Agency fees are taxable. Statutory fees and the recycling deposit are not.
    pub is_taxable: bool,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransportBand {
    pub name: LocalizedName,
    pub prefectures: Vec<Prefecture>,
    pub transport_jpy: Amount,
    /// The compulsory insurance premium for 37 months.
    pub insurance_jpy: Amount,
}

/// The interest rate of monthly estimates, in hundredths of a percent, from 0 to 1,500.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "u16")]
pub struct AnnualRate(pub u16);

impl TryFrom<u16> for AnnualRate {
    type Error = String;

    fn try_from(value: u16) -> Result<Self, String> {
        if value > MAX_ANNUAL_RATE_BASIS_POINTS {
            return Err(format!(
                "{value} exceeds MAX_ANNUAL_RATE_BASIS_POINTS {MAX_ANNUAL_RATE_BASIS_POINTS}"
            ));
        }
        Ok(Self(value))
    }
}

impl Prices {
    /// Fails only for a draft: a published table has a band for every prefecture.
    pub fn find_band(&self, prefecture: &Prefecture) -> ApiResult<&TransportBand> {
        let band = self
            .bands
            .iter()
            .find(|band| band.prefectures.contains(prefecture));
        band.ok_or_else(|| {
            ApiError::conflict(
                CatalogueErrorCode::PriceTableIncomplete,
                format!("no band contains {prefecture}"),
            )
        })
    }

    pub(super) fn remove_deleted_items(&mut self, records: &CatalogueRecords) {
        self.grades.retain(|&id, _| records.find_grade(id).is_ok());
        self.colours
            .retain(|&id, _| records.find_colour(id).is_ok());
        self.accessories
            .retain(|&id, _| records.find_accessory(id).is_ok());
    }
}
