//! Referral codes, and the reward that each party earns when the referred order is delivered.

mod code;
mod customer_routes;
mod lifecycle;
mod operator_routes;

pub use code::{ReferralCode, is_first_order, validate_referral_code};
pub use lifecycle::{REWARD_JPY, ReferralStatus, close_referral, create_referral};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    customer_routes::build_routes().merge(operator_routes::build_routes())
}
