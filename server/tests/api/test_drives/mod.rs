mod bookings;
mod cancellation;
mod fixtures;
mod mail;
mod operator;
mod slots;
mod stores;
