use crate::http::ApiRouter;
#[derive(Default)]
pub struct PaymentProviders {}
pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
pub async fn run_scheduled_tasks(_state: &crate::state::AppState) -> crate::error::ApiResult<()> {
    Ok(())
}
#[derive(Clone, Copy, Debug, PartialEq, Eq, serde::Serialize, utoipa::ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentErrorCode {
    IdempotencyKeyReused,
}
