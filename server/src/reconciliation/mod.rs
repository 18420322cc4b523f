use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
#[derive(Clone, Copy, Debug, PartialEq, Eq, serde::Serialize, utoipa::ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReconciliationErrorCode {
    StatementUnreadable,
}
