mod cancellation;
mod checkout;
mod concurrency;
pub mod fixtures;
mod fulfilment;
mod payments;
mod products;
