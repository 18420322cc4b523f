use crate::http::ApiRouter;
mod extractors;
mod sessions;
pub use extractors::{
    AuthenticatedOperator, AuthenticatedUser, authenticate_request, create_unauthenticated_error,
};
pub use sessions::{SessionOwner, create_session};
pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
pub async fn run_scheduled_tasks(_state: &crate::state::AppState) -> crate::error::ApiResult<()> {
    Ok(())
}
#[derive(Clone, Copy, Debug, PartialEq, Eq, serde::Serialize, utoipa::ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AccountErrorCode {
    OperatorEmailTaken,
    ProfileIncomplete,
    AddressLimitReached,
    AddressDuplicated,
    SettingsMissing,
}
