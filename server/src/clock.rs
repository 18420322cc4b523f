//! The current time, and business dates in Japan.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;

pub const BUSINESS_TIME_ZONE: Tz = chrono_tz::Asia::Tokyo;

pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}

pub fn to_business_date(instant: DateTime<Utc>) -> NaiveDate {
    instant.with_timezone(&BUSINESS_TIME_ZONE).date_naive()
}
