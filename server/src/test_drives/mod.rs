//! Pop-up stores, their test drive slots, and bookings.
//!
//! Transactions lock rows in one order: user or store, then slots by id, then bookings.

mod booking;
mod cancellation;
mod customer_routes;
mod mail;
mod operator_bookings;
mod reminders;
mod slot_generation;
mod slots;
mod store;
mod store_routes;

pub use cancellation::cancel_future_bookings;
pub use reminders::send_reminders as run_scheduled_tasks;

use serde::Serialize;
use utoipa::ToSchema;

use crate::http::ApiRouter;
use crate::id::define_id;

define_id!(StoreId);
define_id!(SlotId);
define_id!(BookingId);

pub fn build_routes() -> ApiRouter {
    store_routes::build_routes()
        .merge(slots::build_routes())
        .merge(slot_generation::build_routes())
        .merge(customer_routes::build_routes())
        .merge(cancellation::build_routes())
        .merge(operator_bookings::build_routes())
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TestDriveErrorCode {
    SlotFull,
    /// The slot has started or was removed.
    SlotUnavailable,
    /// The customer has another booking on `parameters.date`.
    BookingExistsOnDate,
    CancellationClosed,
    /// The booking is cancelled, or its date is in the future.
    AttendanceNotAllowed,
    /// `parameters.bookingCount` bookings are outside the store's new dates or models.
    StoreHasBookings,
    /// `parameters` has the store's `openFromDate` and `openToDate`.
    OutsideOpenDates,
    /// `parameters` has the `slotCount` and the `maxSlotCount`.
    TooManySlots,
}
