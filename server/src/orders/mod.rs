//! Car orders, from the review of a quote to delivery.
//!
//! Every change happens under the order's row lock, and every change of status goes through
//! `apply_transition`.

mod aggregate;
mod contract;
mod creation;
mod customer_routes;
mod deletion;
mod delivery;
mod delivery_window;
mod export;
mod fulfilment_routes;
mod inspection;
mod mail;
mod model;
mod next_step;
mod notice;
mod operator_routes;
mod payment_target;
mod registration_documents;
mod responses;
mod scheduled_tasks;
mod search;
mod signature;
mod signature_image;
mod status;
mod transition;

use serde::Serialize;
use utoipa::ToSchema;

pub use contract::SaleTerm;
pub use creation::{copy_buyer, validate_total};
pub use deletion::{DeletionBlocker, find_deletion_blocker};
pub use model::{OrderBuyer, OrderId};
pub use notice::Notice;
pub use payment_target::{apply_payments, lock_payment_target};
pub use scheduled_tasks::run_scheduled_tasks;
pub use search::create_search_prefix;
pub use status::OrderStatus;
pub use transition::{Actor, Cause};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    creation::build_routes()
        .merge(customer_routes::build_routes())
        .merge(signature::build_routes())
        .merge(operator_routes::build_routes())
        .merge(fulfilment_routes::build_routes())
        .merge(delivery_window::build_routes())
        .merge(registration_documents::build_routes())
        .merge(inspection::build_routes())
        .merge(export::build_routes())
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OrderErrorCode {
    /// The order's status, which is in `parameters.status`, does not allow the request.
    InvalidOrderStatus,
    OrderTotalChanged,
    OrderTotalBelowDeposit,
    ContractHashMismatch,
    SignedNameMismatch,
    SignatureBlank,
    SignatureInvalid,
    SignatureTooLarge,
    DeliveryDateUnavailable,
    DeliveryBandMoreExpensive,
    DeliveryAddressMissing,
    DeliveryWindowOutOfRange,
    DeliveryWindowUnchanged,
    InvalidDocumentStatus,
    InspectionNotOpen,
    DefectNotOpen,
    ChassisNumberTaken,
    ReferralCodeUnknown,
    ReferralCodeOwn,
    ReferralNotFirstOrder,
    RewardNotPayable,
}
