//! What makes an HTTPS link open the app, and the page that a browser shows when it does not.

use askama::Template;
use axum::Router;
use axum::extract::{Request, State};
use axum::http::{HeaderMap, Method, header};
use axum::middleware::Next;
use axum::response::{Html, IntoResponse, Response};
use axum::routing::get;
use serde::Deserialize;
use serde_json::{Value, json};

use super::AuthConfig;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Query};
use crate::language::Language;
use crate::state::AppState;
use crate::users::is_referral_code;

const APP_SCHEME: &str = "ruri";
const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

/// With RECORD_PATH_PREFIXES, the paths in the Android manifest's intent filter.
const PAGE_PATHS: [&str; 3] = ["/sign-in", "/referral", "/build"];
/// Mail links to a customer's records, which share their paths with the API.
const RECORD_PATH_PREFIXES: [&str; 5] = [
    "/quotes/",
    "/test-drive-bookings/",
    "/orders/",
    "/shop-orders/",
    "/referrals",
];

enum AppLink {
    SignIn,
    Referral(Option<String>),
    Record,
}

#[derive(Template)]
#[template(path = "app_link.html")]
struct LinkPage<'a> {
    link: AppLink,
    language: Language,
    app_url: String,
    config: &'a AuthConfig,
}

#[derive(Deserialize)]
struct ReferralQuery {
    code: Option<String>,
}

pub fn build_link_routes() -> Router<AppState> {
    Router::new()
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
        .route("/.well-known/assetlinks.json", get(get_android_association))
        .route("/sign-in", get(get_sign_in_page))
        .route("/referral", get(get_referral_page))
}

/// Answers a browser's navigation to a record with a page, instead of the API's 401.
pub async fn intercept_record_link(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> Response {
    let (path, headers) = (request.uri().path(), request.headers());
    let is_record_link = request.method() == Method::GET
        && !headers.contains_key(header::AUTHORIZATION)
        && headers
            .get(header::ACCEPT)
            .is_some_and(|value| value.as_bytes().starts_with(b"text/html"))
        && RECORD_PATH_PREFIXES
            .iter()
            .any(|prefix| path.starts_with(prefix));
    if is_record_link {
        return render_link_page(&state, AppLink::Record, path, headers).into_response();
    }
    next.run(request).await
}

async fn get_apple_association(State(state): State<AppState>) -> Json<Value> {
    let config = &state.config.auth;
    let patterns = PAGE_PATHS
        .map(str::to_owned)
        .into_iter()
        .chain(RECORD_PATH_PREFIXES.map(|prefix| format!("{prefix}*")));
    let components: Vec<_> = patterns.map(|pattern| json!({ "/": pattern })).collect();
    let details: Vec<_> = config
        .apple
        .iter()
        .map(|apple| json!({ "appIDs": [format!("{}.{}", apple.team_id, config.app_id)], "components": components }))
        .collect();
    Json(json!({ "applinks": { "details": details } }))
}

async fn get_android_association(State(state): State<AppState>) -> Json<Value> {
    Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": state.config.auth.app_id,
            "sha256_cert_fingerprints": state.config.auth.android_certificate_fingerprints,
        },
    }]))
}

/// Ignores the token: mail scanners open this page, and any app can claim a custom scheme.
async fn get_sign_in_page(
    State(state): State<AppState>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    render_link_page(&state, AppLink::SignIn, "/", &headers)
}

async fn get_referral_page(
    State(state): State<AppState>,
    Query(query): Query<ReferralQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let code = query.code.filter(|code| is_referral_code(code));
    let app_path = format!("/referral?code={}", code.as_deref().unwrap_or_default());
    render_link_page(&state, AppLink::Referral(code), &app_path, &headers)
}

fn render_link_page(
    state: &AppState,
    link: AppLink,
    app_path: &str,
    headers: &HeaderMap,
) -> ApiResult<Response> {
    let page = LinkPage {
        link,
        language: Language::from_headers(headers),
        app_url: format!("{APP_SCHEME}:/{app_path}"),
        config: &state.config.auth,
    };
    let headers = [
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        (header::REFERRER_POLICY, "no-referrer"),
    ];
    Ok((headers, Html(page.render().map_err(ApiError::internal)?)).into_response())
}
