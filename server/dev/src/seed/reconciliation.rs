use axum::Router;
use ruri_server::state::AppState;

pub fn build_dev_routes() -> Router<AppState> {
    Router::new()
}
