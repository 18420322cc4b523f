use std::time::Duration;

use axum::extract::{MatchedPath, Request};
use axum::http::{HeaderValue, header};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use tracing::Instrument;
use uuid::Uuid;

use crate::error::ApiError;

/// Shorter than the app's 15-second timeout, so that the app receives the cause.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(14);
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(30 * 60);
const UPLOAD_PATH_PREFIX: &str = "/operator/uploads/";

/// Logs under a request id and the route template. The URL may hold a token, so it is not logged.
pub async fn trace_request(request: Request, next: Next) -> Response {
    let request_id = Uuid::new_v4().to_string();
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    let span = tracing::info_span!("request", request_id, method = %request.method(), route);
    let mut response = next.run(request).instrument(span.clone()).await;
    tracing::debug!(parent: &span, status = response.status().as_u16());
    if let Ok(value) = HeaderValue::try_from(request_id) {
        response.headers_mut().insert("x-request-id", value);
    }
    response
}

pub async fn enforce_timeout(request: Request, next: Next) -> Response {
    let is_upload = request.uri().path().starts_with(UPLOAD_PATH_PREFIX);
    let timeout = if is_upload {
        UPLOAD_TIMEOUT
    } else {
        REQUEST_TIMEOUT
    };
    tokio::time::timeout(timeout, next.run(request))
        .await
        .unwrap_or_else(|elapsed| ApiError::unavailable("a dependency", elapsed).into_response())
}

/// Responses hold personal data unless a handler sets its own cache policy.
pub async fn set_default_headers(mut response: Response) -> Response {
    let headers = response.headers_mut();
    headers
        .entry(header::CACHE_CONTROL)
        .or_insert(HeaderValue::from_static("no-store"));
    headers.insert(
        header::X_CONTENT_TYPE_OPTIONS,
        HeaderValue::from_static("nosniff"),
    );
    response
}
