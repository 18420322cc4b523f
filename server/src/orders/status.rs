use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "order_status", rename_all = "snake_case")]
pub enum OrderStatus {
    AwaitingSignature,
    AwaitingDeposit,
    Confirmed,
    BalanceDue,
    PaidInFull,
    DeliveryScheduled,
    Delivered,
    Cancelled,
}

use OrderStatus::*;

impl OrderStatus {
    pub fn can_transition_to(self, next: Self) -> bool {
        matches!(
            (self, next),
            (AwaitingSignature, AwaitingDeposit)
                | (AwaitingDeposit, Confirmed)
                | (Confirmed, BalanceDue)
                | (BalanceDue, PaidInFull)
                | (PaidInFull, DeliveryScheduled)
                | (DeliveryScheduled, Delivered)
                | (AwaitingSignature | AwaitingDeposit | Confirmed | BalanceDue, Cancelled)
                // Rescheduling.
                | (DeliveryScheduled, DeliveryScheduled)
                // The reversal of a mistaken receipt.
                | (Confirmed | BalanceDue | PaidInFull, AwaitingDeposit)
                | (PaidInFull, BalanceDue)
        )
    }

    pub fn allows_reversal(self) -> bool {
        !matches!(self, DeliveryScheduled | Delivered)
    }

    /// The order is confirmed, and its delivery is not yet scheduled.
    pub fn has_estimated_delivery(self) -> bool {
        matches!(self, Confirmed | BalanceDue | PaidInFull)
    }

    pub fn allows_customer_delivery_change(self) -> bool {
        self.has_estimated_delivery()
    }

    pub fn allows_operator_delivery_change(self) -> bool {
        self.allows_customer_delivery_change() || self == DeliveryScheduled
    }
}

/// The facts that decide the status between the signature and the scheduling of the delivery.
#[derive(Clone, Copy)]
pub struct Progress {
    pub is_deposit_paid: bool,
    pub is_registered: bool,
    pub is_balance_paid: bool,
}

impl Progress {
    /// Returns the next transition toward the status that these facts give, or `None` at it.
    pub fn find_next_status(self, status: OrderStatus) -> Option<OrderStatus> {
        match status {
            AwaitingDeposit if self.is_deposit_paid => Some(Confirmed),
            Confirmed | BalanceDue | PaidInFull if !self.is_deposit_paid => Some(AwaitingDeposit),
            Confirmed if self.is_registered => Some(BalanceDue),
            BalanceDue if self.is_balance_paid => Some(PaidInFull),
            PaidInFull if !self.is_balance_paid => Some(BalanceDue),
            _ => None,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const STATUSES: [OrderStatus; 8] = [
        AwaitingSignature,
        AwaitingDeposit,
        Confirmed,
        BalanceDue,
        PaidInFull,
        DeliveryScheduled,
        Delivered,
        Cancelled,
    ];

    #[test]
    fn allows_cancellation_only_before_paid_in_full() {
        assert_eq!(
            STATUSES.map(|status| status.can_transition_to(Cancelled)),
            [true, true, true, true, false, false, false, false]
        );
    }

    #[test]
    fn allows_no_transition_from_delivered_or_cancelled() {
        for next in STATUSES {
            assert!(!Delivered.can_transition_to(next) && !Cancelled.can_transition_to(next));
        }
    }

    #[test]
    fn reaches_same_status_from_any_start_through_legal_transitions() {
        for (facts, expected_status) in [
            ([false, false, false], AwaitingDeposit),
            ([false, true, true], AwaitingDeposit),
            ([true, true, false], BalanceDue),
            ([true, true, true], PaidInFull),
        ] {
            let [is_deposit_paid, is_registered, is_balance_paid] = facts;
            let progress = Progress {
                is_deposit_paid,
                is_registered,
                is_balance_paid,
            };
            for mut status in [AwaitingDeposit, Confirmed, BalanceDue, PaidInFull] {
                while let Some(next) = progress.find_next_status(status) {
                    assert!(status.can_transition_to(next), "{status:?} to {next:?}");
                    status = next;
                }
                assert_eq!(status, expected_status);
            }
        }
    }
}
