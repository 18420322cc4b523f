use std::sync::Arc;

use ruri_server::payments::PaymentProviders;

use crate::clock::FakeClock;

pub fn create_payment_providers(_clock: Arc<FakeClock>) -> PaymentProviders {
    PaymentProviders::default()
}
