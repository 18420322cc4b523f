//! Quote calculation, saved quotes, and the web page of a shared build.

mod calculation;
mod car;
mod ordering;
mod reminders;
mod routes;
mod shared_build;
mod store;
mod view;

pub use car::{CarDescription, ColourDescription};
pub use ordering::{OrderableQuote, lock_orderable_quote};
pub use reminders::send_expiry_reminders as run_scheduled_tasks;
pub use view::{Quote, QuoteStatus, load_quote};

use crate::http::ApiRouter;
use crate::id::define_id;

define_id!(QuoteId);

pub fn build_routes() -> ApiRouter {
    calculation::build_routes()
        .merge(routes::build_routes())
        .merge(shared_build::build_routes())
}
