//! Live updates: PostgreSQL's NOTIFY reaches every instance, which forwards it to its WebSockets.

mod events;
mod hub;
mod listener;
mod socket;

pub use events::{LiveTopic, publish_session_revocation, publish_update};
pub use hub::LiveHub;
pub use listener::run_live_listener;
pub use socket::build_routes;
