//! Sign-in by email, Apple and Google, and the sessions that it creates.

mod app_links;
mod apple;
mod client_address;
mod config;
mod email_requests;
mod email_routes;
mod email_verification;
mod error_code;
mod extractors;
mod identity_routes;
mod identity_tokens;
mod sessions;
mod sign_in_mail;
mod sign_out;

pub use app_links::{build_link_routes, intercept_record_link};
pub use apple::unlink_identities;
pub use config::{AppleConfig, AuthConfig, IdentityEndpoints};
pub use error_code::AccountErrorCode;
pub use extractors::{
    AuthenticatedOperator, AuthenticatedUser, authenticate_request, create_unauthenticated_error,
};
pub use identity_tokens::{IdentityClient, IdentityProvider};
pub use sessions::{SessionOwner, create_session, find_session_owner};
pub use sign_in_mail::send_sign_in_mail;

use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    email_routes::build_routes()
        .merge(identity_routes::build_routes())
        .merge(sign_out::build_routes())
}

pub async fn run_scheduled_tasks(state: &AppState) -> ApiResult<()> {
    sessions::delete_expired_sessions(state).await?;
    email_requests::delete_expired_requests(state).await?;
    Ok(apple::revoke_queued_tokens(state).await?)
}
