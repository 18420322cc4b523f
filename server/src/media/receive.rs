use axum::extract::Request;
use axum::http::StatusCode;
use axum_extra::headers::{ContentLength, HeaderMapExt};
use futures::TryStreamExt;
use tempfile::NamedTempFile;
use tokio::io::AsyncWriteExt;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, RequestErrorCode};

const MIB: u64 = 1024 * 1024;
pub const FILE_LIMIT: UploadLimit = UploadLimit {
    name: "FILE_LIMIT",
    max_bytes: 50 * MIB,
};
pub const VIDEO_LIMIT: UploadLimit = UploadLimit {
    name: "VIDEO_LIMIT",
    max_bytes: 500 * MIB,
};

/// The bytes of a file, as the whole request body.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct UploadBody(pub Vec<u8>);

#[derive(Clone, Copy)]
pub struct UploadLimit {
    name: &'static str,
    max_bytes: u64,
}

impl UploadLimit {
    fn validate_size(self, byte_count: u64) -> ApiResult<()> {
        if byte_count <= self.max_bytes {
            return Ok(());
        }
        let max_mib = self.max_bytes / MIB;
        let detail = format!("file exceeds {} of {max_mib} MiB", self.name);
        let error = ApiError::new(
            StatusCode::PAYLOAD_TOO_LARGE,
            RequestErrorCode::BodyTooLarge,
            detail,
        );
        Err(error.with_field("file").with_parameter("maxMib", max_mib))
    }
}

/// Streams the request body to a temporary file, which is deleted when it is dropped.
pub async fn receive_upload(request: Request, limit: UploadLimit) -> ApiResult<NamedTempFile> {
    if let Some(ContentLength(byte_count)) = request.headers().typed_get() {
        limit.validate_size(byte_count)?;
    }
    let file = NamedTempFile::new().map_err(ApiError::internal)?;
    let mut writer = tokio::fs::File::from_std(file.reopen().map_err(ApiError::internal)?);
    let mut chunks = request.into_body().into_data_stream().map_err(|error| {
        ApiError::new(
            StatusCode::BAD_REQUEST,
            RequestErrorCode::MalformedRequest,
            format!("upload was interrupted: {error}"),
        )
    });
    let mut byte_count = 0;
    while let Some(chunk) = chunks.try_next().await? {
        byte_count += chunk.len() as u64;
        limit.validate_size(byte_count)?;
        writer.write_all(&chunk).await.map_err(ApiError::internal)?;
    }
    writer.flush().await.map_err(ApiError::internal)?;
    Ok(file)
}
