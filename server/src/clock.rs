//! The current time, and business dates in Japan.

use chrono::{DateTime, NaiveDate, Timelike, Utc};
use chrono_tz::Tz;

pub const BUSINESS_TIME_ZONE: Tz = chrono_tz::Asia::Tokyo;
/// The hour in Japan from which a day's reminders are sent.
const REMINDER_HOUR: u32 = 9;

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

pub fn is_reminder_time(now: DateTime<Utc>) -> bool {
    now.with_timezone(&BUSINESS_TIME_ZONE).hour() >= REMINDER_HOUR
}
