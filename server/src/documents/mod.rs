//! The quote, contract, receipts and invoice of an order, as printable HTML.
//!
//! A document is issued in the transaction of the event that it records, and rendered on request.

mod car;
mod contract;
mod invoice;
mod issuing;
mod model;
mod receipt;
mod routes;
mod statement;
mod store;

pub use issuing::{issue_order_document, issue_receipt, issue_shop_invoice};
pub use routes::build_routes;
