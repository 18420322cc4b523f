//! Payments, the ledger and refunds.
//!
//! Every change first locks the row of the payment's target, writes to the ledger if money moved,
//! and ends with `settle_payment`, which derives everything else from the ledger.

mod cancellation;
mod confirmation;
mod creation;
mod customer_routes;
mod export;
mod ledger;
mod mail;
mod model;
mod operator_routes;
mod provider;
mod receipt_routes;
mod receipts;
mod recheck;
mod refund_routes;
mod refunds;
mod settlement;
mod target;
mod transfer;

use serde::Serialize;
use utoipa::ToSchema;

pub use cancellation::cancel_target_payments;
pub use creation::create_key_reuse_error;
pub use ledger::{
    LedgerEntry, LedgerEntryId, LedgerEntryKind, LedgerSource, list_ledger_entries,
    list_reversible_ids,
};
pub use model::{
    IdempotencyKey, Payment, PaymentFailureReason, PaymentId, PaymentKind, PaymentMethod,
    PaymentStatus, list_target_payments,
};
pub use provider::{PaymentProvider, PaymentProviders, ProviderOutcome, ProviderRequest};
pub use receipts::{TransferReceipt, record_receipt, reverse_receipt, validate_booked_date};
pub use recheck::run_scheduled_tasks;
pub use refund_routes::PayoutRequest;
pub use refunds::{Refund, RefundId, RefundStatus};
pub use target::{AmountDue, PaymentTarget};
pub use transfer::is_valid_reference_number;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    customer_routes::build_routes()
        .merge(operator_routes::build_routes())
        .merge(receipt_routes::build_routes())
        .merge(refund_routes::build_routes())
        .merge(export::build_routes())
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentErrorCode {
    IdempotencyKeyReused,
    PaymentNotDue,
    PaymentMethodUnavailable,
    PaymentMethodConflict,
    PaymentNotPending,
    PaymentInProgress,
    TransferPartlyReceived,
    ReceiptNotReversible,
    ReceiptAlreadyReversed,
    ReceiptAlreadyRefunded,
    RefundAlreadyDecided,
    RefundAmountChanged,
    RefundNotApproved,
}
