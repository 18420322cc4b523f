//! A customer's account: profile, address book, payout account and deletion.

mod addresses;
mod profile;
mod store;

pub use profile::{User, load_user};
pub use store::{Buyer, Recipient, find_or_create_user, find_recipient, lock_buyer};

use crate::http::ApiRouter;
use crate::id::define_id;

define_id!(UserId);

pub fn build_routes() -> ApiRouter {
    profile::build_routes().merge(addresses::build_routes())
}
