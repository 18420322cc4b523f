//! A local S3 server, so that development runs the real S3 client.

use std::path::Path;

use axum::Router;
use axum::error_handling::HandleError;
use axum::http::StatusCode;
use ruri_server::config::S3Config;
use s3s::auth::SimpleAuth;
use s3s::service::S3ServiceBuilder;
use tower_http::cors::CorsLayer;
use url::Url;

const BUCKET: &str = "ruri";
const ACCESS_KEY_ID: &str = "ruri-dev";
const SECRET_ACCESS_KEY: &str = "ruri-dev-secret";

pub fn build_s3_router(data_directory: &Path) -> anyhow::Result<Router> {
    std::fs::create_dir_all(data_directory.join(BUCKET))?;
    let file_system = s3s_fs::FileSystem::new(data_directory)
        .map_err(|error| anyhow::anyhow!("cannot open {}: {error:?}", data_directory.display()))?;
    let mut builder = S3ServiceBuilder::new(file_system);
    builder.set_auth(SimpleAuth::from_single(ACCESS_KEY_ID, SECRET_ACCESS_KEY));
    let service = HandleError::new(builder.build(), async |_: s3s::HttpError| {
        StatusCode::INTERNAL_SERVER_ERROR
    });
    Ok(Router::new()
        .fallback_service(service)
        .layer(CorsLayer::permissive()))
}

pub fn create_s3_config(endpoint: Url, public_endpoint: Url) -> S3Config {
    S3Config {
        bucket: BUCKET.to_owned(),
        region: "ap-northeast-1".to_owned(),
        access_key_id: ACCESS_KEY_ID.to_owned(),
        secret_access_key: SECRET_ACCESS_KEY.to_owned(),
        endpoint: Some(endpoint),
        public_endpoint: Some(public_endpoint),
    }
}
