use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use ruri_server::clock::Clock;

/// Follows the system clock until it is set, and then stays at the time that was set.
#[derive(Default)]
pub struct FakeClock {
    fixed_time: Mutex<Option<DateTime<Utc>>>,
}

impl FakeClock {
    pub fn set_time(&self, time: DateTime<Utc>) {
        *self.fixed_time.lock().unwrap() = Some(time);
    }

    pub fn advance_by(&self, duration: TimeDelta) {
        self.set_time(self.now() + duration);
    }

    pub fn follow_system_clock(&self) {
        *self.fixed_time.lock().unwrap() = None;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        self.fixed_time.lock().unwrap().unwrap_or_else(Utc::now)
    }
}
