use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{AddressLine, Postcode, Prefecture};
use crate::error::{ApiError, ApiResult};

/// Latitude and longitude ranges that together cover Japan and exclude the continent.
const JAPAN_BOUNDS: [(RangeInclusive<f64>, RangeInclusive<f64>); 6] = [
    (41.0..=45.6, 139.2..=149.0),  // Hokkaido
    (33.0..=41.6, 131.5..=142.2),  // Honshu and northern Shikoku
    (30.0..=34.85, 129.1..=140.5), // Kyushu, Tsushima, Shikoku and the Izu Islands
    (30.0..=33.6, 128.0..=129.1),  // The Goto Islands
    (24.0..=30.0, 122.8..=131.5),  // The Nansei Islands
    (20.0..=30.0, 136.0..=154.1),  // The Ogasawara Islands
];

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct PostalAddress {
    pub postcode: Postcode,
    pub prefecture: Prefecture,
    pub city: AddressLine,
    pub street: AddressLine,
    pub building: Option<AddressLine>,
    /// Absent, with `lng`, for an address typed without the map.
    pub lat: Option<f64>,
    pub lng: Option<f64>,
}

impl PostalAddress {
    /// `field_prefix` is the address's path in the request, such as `address.`.
    pub fn validate_point(&self, field_prefix: &str) -> ApiResult<()> {
        let field = format!("{field_prefix}lat");
        match (self.lat, self.lng) {
            (None, None) => Ok(()),
            (Some(lat), Some(lng)) => validate_point_in_japan(lat, lng, &field),
            _ => Err(ApiError::invalid_field(
                field,
                "lat and lng must be given together",
            )),
        }
    }

    pub fn format_line(&self) -> String {
        let (area, district) = self.postcode.split_at(3);
        let line = format!(
            "〒{area}-{district} {}{}{}",
            self.prefecture, self.city, self.street
        );
        match &self.building {
            Some(building) => format!("{line} {building}"),
            None => line,
        }
    }
}

pub fn validate_point_in_japan(lat: f64, lng: f64, field: &str) -> ApiResult<()> {
    if JAPAN_BOUNDS
        .iter()
        .any(|(lats, lngs)| lats.contains(&lat) && lngs.contains(&lng))
    {
        return Ok(());
    }
    Err(ApiError::invalid_field(
        field,
        format!("point ({lat}, {lng}) is outside Japan"),
    ))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_points_from_wakkanai_to_yonaguni() {
        for (lat, lng) in [
            (45.42, 141.67),
            (35.68, 139.77),
            (34.20, 129.29),
            (26.21, 127.68),
            (24.47, 123.0),
        ] {
            assert!(
                validate_point_in_japan(lat, lng, "lat").is_ok(),
                "({lat}, {lng})"
            );
        }
    }

    #[test]
    fn rejects_busan_vladivostok_and_taipei() {
        for (lat, lng) in [(35.18, 129.08), (43.12, 131.89), (25.03, 121.57)] {
            assert!(
                validate_point_in_japan(lat, lng, "lat").is_err(),
                "({lat}, {lng})"
            );
        }
    }
}
