//! Referral codes, and the reward that each party earns when the referred order is delivered.

mod code;
mod lifecycle;
mod routes;

pub use code::{ReferralCode, is_first_order, validate_referral_code};
pub use lifecycle::{REWARD_JPY, ReferralStatus, close_referral, create_referral};
pub use routes::build_routes;
