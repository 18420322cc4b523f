//! What operators configure: the seller, its bank account, legal documents and closed days.

mod model;
mod operator_routes;
mod public_routes;
mod store;
mod versioned;

pub use model::{ClosedDays, LegalDocumentKind, Seller, Setting};
pub use store::{find_setting, load_legal_document, load_setting};
pub use versioned::{Versioned, parse_row, save_setting};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    public_routes::build_routes().merge(operator_routes::build_routes())
}
