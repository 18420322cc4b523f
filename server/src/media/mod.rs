//! Files in S3, which clients read through signed URLs.

mod download;
mod store;

pub use store::{MediaKey, MediaStore};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    download::build_routes()
}
