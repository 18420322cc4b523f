//! Deserializers for a date that no rule bounds. chrono accepts years that neither PostgreSQL nor
//! RFC 3339 can represent.

use std::collections::BTreeSet;
use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use serde::de::Error;
use serde::{Deserialize, Deserializer};

const YEAR_RANGE: RangeInclusive<i32> = 1970..=9999;

pub fn deserialize_date<'de, D: Deserializer<'de>>(input: D) -> Result<NaiveDate, D::Error> {
    validate_year(NaiveDate::deserialize(input)?)
}

pub fn deserialize_dates<'de, D: Deserializer<'de>>(
    input: D,
) -> Result<BTreeSet<NaiveDate>, D::Error> {
    let dates = Vec::deserialize(input)?;
    dates.into_iter().map(validate_year).collect()
}

fn validate_year<E: Error>(date: NaiveDate) -> Result<NaiveDate, E> {
    if !YEAR_RANGE.contains(&date.year()) {
        let message = format!("{date} is outside YEAR_RANGE {YEAR_RANGE:?}");
        return Err(E::custom(message));
    }
    Ok(date)
}
