use std::fmt;

use derive_more::{Add, AddAssign, From, Neg, Sub, SubAssign, Sum};
use num_format::{Locale, ToFormattedString};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// An amount in whole yen. Requests use `input::Amount`, which is range-checked.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Add,
    AddAssign,
    Sub,
    SubAssign,
    Neg,
    Sum,
    From,
    Serialize,
    Deserialize,
    sqlx::Type,
    ToSchema,
)]
#[sqlx(transparent)]
pub struct Yen(pub i64);

impl Yen {
    pub const ZERO: Self = Self(0);
}

impl fmt::Display for Yen {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let sign = if self.0 < 0 { "-" } else { "" };
        let digits = self.0.unsigned_abs().to_formatted_string(&Locale::ja);
        write!(formatter, "{sign}¥{digits}")
    }
}
