use axum::extract::DefaultBodyLimit;
use axum::http::{HeaderValue, Method, StatusCode, Uri, header};
use axum::routing::get;
use axum::{Router, middleware};
use tower_http::services::{ServeDir, ServeFile};
use tower_http::set_header::SetResponseHeaderLayer;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use super::extract::{Json, MAX_JSON_BYTES};
use super::health;
use super::middleware::{enforce_timeout, set_default_headers, trace_request};
use super::openapi::{BaseDocument, add_shared_definitions};
use crate::config::Config;
use crate::error::{ApiError, RequestErrorCode};
use crate::state::AppState;
use crate::{
    audit, auth, catalogue, documents, live, media, operators, orders, payments, postcodes,
    pricing, quotes, reconciliation, referrals, settings, shop, test_drives, users, videos,
    work_queue,
};

pub type ApiRouter = OpenApiRouter<AppState>;

fn build_api_routes() -> ApiRouter {
    ApiRouter::with_openapi(BaseDocument::openapi())
        .merge(audit::build_routes())
        .merge(auth::build_routes())
        .merge(catalogue::build_routes())
        .merge(documents::build_routes())
        .merge(health::build_routes())
        .merge(live::build_routes())
        .merge(media::build_routes())
        .merge(operators::build_routes())
        .merge(orders::build_routes())
        .merge(payments::build_routes())
        .merge(postcodes::build_routes())
        .merge(pricing::build_routes())
        .merge(quotes::build_routes())
        .merge(reconciliation::build_routes())
        .merge(referrals::build_routes())
        .merge(settings::build_routes())
        .merge(shop::build_routes())
        .merge(test_drives::build_routes())
        .merge(users::build_routes())
        .merge(videos::build_routes())
        .merge(work_queue::build_routes())
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = build_api_routes().into_openapi();
    add_shared_definitions(&mut document);
    document
}

pub fn build_router(state: AppState) -> Router {
    Router::from(build_api_routes())
        .route("/openapi.json", get(async || Json(build_openapi())))
        .merge(auth::build_link_routes())
        .merge(build_page_routes(&state.config))
        .fallback(async |uri: Uri| ApiError::not_found("route", uri.path()))
        .method_not_allowed_fallback(reject_method)
        // Outermost first. Each call of `layer` would box every route again.
        .layer((
            middleware::from_fn(trace_request),
            middleware::map_response(set_default_headers),
            middleware::from_fn(enforce_timeout),
            DefaultBodyLimit::max(MAX_JSON_BYTES),
            middleware::from_fn_with_state(state.clone(), auth::intercept_record_link),
        ))
        .with_state(state)
}

fn build_page_routes(config: &Config) -> Router<AppState> {
    // The console routes on the client, so its unknown paths get the index page.
    let console_index = ServeFile::new(config.console_directory.join("index.html"));
    let revalidate = HeaderValue::from_static("no-cache");
    Router::new()
        .nest_service(
            "/viewer",
            ServeDir::new(&config.viewer_directory).precompressed_gzip(),
        )
        .nest_service(
            "/console",
            ServeDir::new(&config.console_directory).fallback(console_index),
        )
        .layer(SetResponseHeaderLayer::overriding(
            header::CACHE_CONTROL,
            revalidate,
        ))
}

async fn reject_method(method: Method, uri: Uri) -> ApiError {
    let detail = format!("{} does not accept {method}", uri.path());
    ApiError::new(
        StatusCode::METHOD_NOT_ALLOWED,
        RequestErrorCode::MethodNotAllowed,
        detail,
    )
}
