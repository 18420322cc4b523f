mod bookings;
mod cancellation;
pub mod fixtures;
mod mail;
mod operator;
mod slots;
mod stores;
