use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
pub async fn run_scheduled_tasks(_state: &crate::state::AppState) -> crate::error::ApiResult<()> {
    Ok(())
}
