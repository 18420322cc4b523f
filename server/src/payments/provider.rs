use std::sync::Arc;

use async_trait::async_trait;

use super::{PaymentFailureReason, PaymentId, PaymentMethod};
use crate::money::Yen;

/// Collects money by one payment method.
///
/// Both functions must be idempotent on `payment_id` and return the payment's current state. The
/// server repeats a call until it has recorded an outcome other than `Processing`, and an error
/// means only that the outcome is unknown.
#[async_trait]
pub trait PaymentProvider: Send + Sync {
    async fn submit_payment(&self, request: &ProviderRequest) -> anyhow::Result<ProviderOutcome>;

    /// Returns `Succeeded` if the money was already taken. After `Failed`, no submission of this
    /// payment may take money, even one that is still in transit.
    async fn cancel_payment(&self, payment_id: PaymentId) -> anyhow::Result<ProviderOutcome>;
}

pub struct ProviderRequest {
    pub payment_id: PaymentId,
    pub amount_jpy: Yen,
    pub payment_token: Option<String>,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum ProviderOutcome {
    Succeeded {
        provider_ref: String,
    },
    Failed(PaymentFailureReason),
    Processing,
    /// The customer sends the money, and an operator or a bank statement reports its arrival.
    AwaitingTransfer,
}

struct BankTransferProvider;

#[async_trait]
impl PaymentProvider for BankTransferProvider {
    async fn submit_payment(&self, _: &ProviderRequest) -> anyhow::Result<ProviderOutcome> {
        Ok(ProviderOutcome::AwaitingTransfer)
    }

    /// A bank cannot stop the customer from sending money. What still arrives becomes a refund.
    async fn cancel_payment(&self, _: PaymentId) -> anyhow::Result<ProviderOutcome> {
        Ok(ProviderOutcome::AwaitingTransfer)
    }
}

#[derive(Default)]
pub struct PaymentProviders {
    /// Production has no card processor.
    pub card: Option<Arc<dyn PaymentProvider>>,
}

impl PaymentProviders {
    pub fn find_provider(&self, method: PaymentMethod) -> Option<&dyn PaymentProvider> {
        match method {
            PaymentMethod::Card => self.card.as_deref(),
            PaymentMethod::BankTransfer => Some(&BankTransferProvider),
        }
    }

    pub fn list_methods(&self) -> Vec<PaymentMethod> {
        [PaymentMethod::BankTransfer, PaymentMethod::Card]
            .into_iter()
            .filter(|&method| self.find_provider(method).is_some())
            .collect()
    }
}
