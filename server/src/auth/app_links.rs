//! What makes an HTTPS link open the app, and the page that a browser shows when it does not.

use askama::Template;
use axum::Router;
use axum::extract::{RawQuery, State};
use axum::http::{HeaderMap, header};
use axum::response::{Html, IntoResponse, Response};
use axum::routing::get;
use serde_json::{Value, json};

use super::AuthConfig;
use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::language::Language;
use crate::state::AppState;
use crate::users::is_referral_code;

const APP_SCHEME: &str = "ruri";
const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

#[derive(Clone, Copy)]
enum AppLink {
    SignIn,
    Referral,
    Build,
}

const APP_LINKS: [(&str, AppLink); 3] = [
    ("sign-in", AppLink::SignIn),
    ("referral", AppLink::Referral),
    ("build", AppLink::Build),
];

#[derive(Template)]
#[template(path = "app_link.html")]
struct LinkPage<'a> {
    link: AppLink,
    language: Language,
    app_url: String,
    referral_code: Option<String>,
    config: &'a AuthConfig,
}

pub fn build_link_routes() -> Router<AppState> {
    let mut router = Router::new()
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
        .route("/.well-known/assetlinks.json", get(get_android_association));
    for (path, link) in APP_LINKS {
        let handler =
            async move |State(state): State<AppState>, RawQuery(query), headers: HeaderMap| {
                render_link_page(&state.config.auth, (path, link), query, &headers)
            };
        router = router.route(&format!("/{path}"), get(handler));
    }
    router
}

async fn get_apple_association(State(state): State<AppState>) -> Json<Value> {
    let config = &state.config.auth;
    let components = APP_LINKS.map(|(path, _)| json!({ "/": format!("/{path}") }));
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

/// Reads no database row, so a mail scanner that opens a sign-in link does not consume it.
fn render_link_page(
    config: &AuthConfig,
    (path, link): (&str, AppLink),
    query: Option<String>,
    headers: &HeaderMap,
) -> ApiResult<Response> {
    let query = query.unwrap_or_default();
    let prefers_english = headers
        .get(header::ACCEPT_LANGUAGE)
        .is_some_and(|value| !value.as_bytes().starts_with(b"ja"));
    let page = LinkPage {
        link,
        language: if prefers_english {
            Language::En
        } else {
            Language::Ja
        },
        app_url: match link {
            // Any app can claim a custom scheme, so the token is never passed through it.
            AppLink::SignIn => format!("{APP_SCHEME}://"),
            AppLink::Referral | AppLink::Build => format!("{APP_SCHEME}://{path}?{query}"),
        },
        referral_code: url::form_urlencoded::parse(query.as_bytes())
            .find(|(name, code)| name == "code" && is_referral_code(code))
            .map(|(_, code)| code.into_owned()),
        config,
    };
    let headers = [
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        (header::REFERRER_POLICY, "no-referrer"),
    ];
    Ok((headers, Html(page.render().map_err(ApiError::internal)?)).into_response())
}
