//! Files in S3, which operators upload and clients read through signed URLs.

mod content;
mod download;
mod keys;
mod receive;
mod store;
mod upload;

pub use keys::{GlbKey, ImageKey, VideoKey};
pub use receive::{FILE_LIMIT, UploadBody, receive_upload};
pub use store::{MediaKey, MediaStore};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    download::build_routes().merge(upload::build_routes())
}
