//! A customer's account: profile, address book, payout account and deletion.

mod addresses;
mod deletion;
mod profile;
mod store;

pub use profile::{User, load_user};
pub use store::{
    Buyer, Recipient, create_user_if_absent, find_or_create_user, find_recipient, is_referral_code,
    lock_buyer, lock_user,
};

use crate::http::ApiRouter;
use crate::id::define_id;

define_id!(UserId);

pub fn build_routes() -> ApiRouter {
    profile::build_routes()
        .merge(addresses::build_routes())
        .merge(deletion::build_routes())
}
