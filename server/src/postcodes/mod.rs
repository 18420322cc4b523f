//! Japan Post's postcodes, and the remote islands to which cars are not delivered.

mod file;
mod import;
mod lookup;
mod remote_islands;

pub use import::import_postcode_file;
pub use lookup::{
    Destination, DestinationFields, PostcodeCandidates, create_undeliverable_error,
    find_postcode_candidates,
};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    lookup::build_routes()
        .merge(import::build_routes())
        .merge(remote_islands::build_routes())
}
