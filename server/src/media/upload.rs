use aws_sdk_s3::primitives::ByteStream;
use axum::extract::{Request, State};
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use super::MediaKey;
use super::content::MediaKind;
use super::receive::{FILE_LIMIT, UploadBody, VIDEO_LIMIT, receive_upload};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::catalogue::CatalogueErrorCode;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Query};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(upload_media))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct UploadOptions {
    #[param(inline)]
    kind: MediaKind,
}

#[derive(Serialize, ToSchema)]
struct UploadedMedia {
    key: MediaKey,
}

/// Store a public image or GLB of at most 50 MiB, or a video of at most 500 MiB.
#[utoipa::path(
    post, path = "/operator/uploads/media", tag = "media", params(UploadOptions),
    request_body(content = UploadBody, content_type = "application/octet-stream"),
    responses((status = CREATED, body = UploadedMedia)), security(("operator" = []))
)]
async fn upload_media(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Query(UploadOptions { kind }): Query<UploadOptions>,
    request: Request,
) -> ApiResult<(StatusCode, Json<UploadedMedia>)> {
    let limit = match kind {
        MediaKind::Image | MediaKind::Glb => FILE_LIMIT,
        MediaKind::Video => VIDEO_LIMIT,
    };
    let file = receive_upload(request, limit).await?;
    let identify_file = move || (kind.identify_format(file.as_file()), file);
    let (format, file) = tokio::task::spawn_blocking(identify_file)
        .await
        .map_err(ApiError::internal)?;
    let format = format.ok_or_else(|| {
        ApiError::unprocessable(
            CatalogueErrorCode::UnsupportedMedia,
            "file",
            format!("file is not {}", kind.describe_formats()),
        )
    })?;

    let key = MediaKey::generate_public(format.extension);
    let body = ByteStream::from_path(file.path())
        .await
        .map_err(ApiError::internal)?;
    state
        .media
        .put_object(&key, format.content_type, body)
        .await?;
    let details = json!({ "contentType": format.content_type });
    record_audit_entry(
        &mut *state.pool.acquire().await?,
        operator_id,
        "upload_media",
        &key,
        details,
        state.now(),
    )
    .await?;
    Ok((StatusCode::CREATED, Json(UploadedMedia { key })))
}
