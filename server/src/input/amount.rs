use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::money::Yen;

/// Keeps every sum and product of amounts far from overflow.
pub const MAX_AMOUNT_JPY: i64 = 1_000_000_000;

/// An amount in a request, from ¥0 to ¥1,000,000,000.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "i64")]
#[schema(value_type = i64)]
pub struct Amount(pub Yen);

impl TryFrom<i64> for Amount {
    type Error = String;

    fn try_from(value: i64) -> Result<Self, String> {
        if !(0..=MAX_AMOUNT_JPY).contains(&value) {
            return Err(format!(
                "{value} is not between 0 and MAX_AMOUNT_JPY {MAX_AMOUNT_JPY}"
            ));
        }
        Ok(Self(Yen(value)))
    }
}
