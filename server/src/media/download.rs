use axum::extract::State;
use axum::http::{HeaderMap, header};
use axum::response::{IntoResponse, Redirect, Response};
use axum::routing::get;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, OpenApi, ToSchema};

use super::store::{MediaKey, SIGNED_URL_LIFETIME};
use crate::auth::{SessionOwner, authenticate_request};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path, Query};
use crate::state::AppState;

/// Half of SIGNED_URL_LIFETIME, so that a cached redirect never leads to an expired URL.
const REDIRECT_CACHE_CONTROL: &str = "public, max-age=1800";

#[derive(OpenApi)]
#[openapi(paths(get_media_url))]
struct MediaDocument;

pub fn build_routes() -> ApiRouter {
    // OpenAPI has no syntax for axum's wildcard, so the route is declared separately.
    ApiRouter::with_openapi(MediaDocument::openapi()).route("/media/{*key}", get(get_media_url))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct MediaOptions {
    /// Redirect to the signed URL. Only for keys under `public/`.
    redirect: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MediaUrl {
    url: String,
    expires_at: DateTime<Utc>,
}

/// Get a short-lived URL for a file.
#[utoipa::path(
    get, path = "/media/{key}", tag = "media", params(("key" = String, Path), MediaOptions),
    responses((status = OK, body = MediaUrl), (status = TEMPORARY_REDIRECT)),
    security((), ("customer" = []), ("operator" = []))
)]
async fn get_media_url(
    State(state): State<AppState>,
    Path(key): Path<MediaKey>,
    Query(options): Query<MediaOptions>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let should_redirect = options.redirect == Some(true);
    if !key.is_public() {
        authorize_private_key(&state, &headers, &key).await?;
        if should_redirect {
            return Err(ApiError::invalid_field(
                "redirect",
                "redirect requires a key under public/",
            ));
        }
    }
    let url = state.media.create_signed_url(&key).await?;
    if should_redirect {
        let headers = [(header::CACHE_CONTROL, REDIRECT_CACHE_CONTROL)];
        return Ok((headers, Redirect::temporary(&url)).into_response());
    }
    let expires_at = state.now() + SIGNED_URL_LIFETIME;
    Ok(Json(MediaUrl { url, expires_at }).into_response())
}

async fn authorize_private_key(
    state: &AppState,
    headers: &HeaderMap,
    key: &MediaKey,
) -> ApiResult<()> {
    match authenticate_request(state, headers).await? {
        SessionOwner::User(user_id) if !key.is_owned_by(user_id) => {
            Err(ApiError::not_found("file", key))
        }
        _ => Ok(()),
    }
}
