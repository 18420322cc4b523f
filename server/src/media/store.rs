use std::time::Duration;

use aws_sdk_s3::Client;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{Credentials, Region, RequestChecksumCalculation};
use aws_sdk_s3::error::DisplayErrorContext;
use aws_sdk_s3::presigning::PresigningConfig;
use aws_sdk_s3::primitives::ByteStream;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::config::S3Config;
use crate::error::{ApiError, ApiResult};
use crate::input::define_string;
use crate::users::UserId;

pub const SIGNED_URL_LIFETIME: Duration = Duration::from_secs(60 * 60);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(3);
/// Long enough for the largest video. The HTTP request timeout ends other operations sooner.
const OPERATION_TIMEOUT: Duration = Duration::from_secs(10 * 60);
const MAX_KEY_LENGTH: usize = 200;

define_string!(
    /// The immutable name of a file. Keys under `public/` need no session.
    #[derive(ToSchema)]
    MediaKey,
    parse_media_key
);

impl MediaKey {
    pub fn generate_public(extension: &str) -> Self {
        Self(format!("public/{}.{extension}", Uuid::now_v7()))
    }

    /// A key that only `owner_id` and operators can read.
    pub fn generate_private(owner_id: UserId, extension: &str) -> Self {
        Self(format!("private/{owner_id}/{}.{extension}", Uuid::now_v7()))
    }

    pub fn is_public(&self) -> bool {
        self.starts_with("public/")
    }

    pub fn is_owned_by(&self, user_id: UserId) -> bool {
        self.starts_with(&format!("private/{user_id}/"))
    }
}

fn parse_media_key(key: &str) -> Result<String, String> {
    let is_valid_segment = |segment: &str| {
        !matches!(segment, "" | "." | "..")
            && segment
                .bytes()
                .all(|byte| byte.is_ascii_alphanumeric() || b"._-".contains(&byte))
    };
    if key.len() > MAX_KEY_LENGTH || !key.split('/').all(is_valid_segment) {
        return Err("text is not a media key".to_owned());
    }
    Ok(key.to_owned())
}

pub struct MediaStore {
    bucket: String,
    client: Client,
    /// The host is part of a URL's signature, so this client has the address that phones use.
    signing_client: Client,
}

impl MediaStore {
    pub fn new(config: &S3Config) -> Self {
        let public_endpoint = config.public_endpoint.as_ref().or(config.endpoint.as_ref());
        Self {
            bucket: config.bucket.clone(),
            client: create_client(config, config.endpoint.as_ref()),
            signing_client: create_client(config, public_endpoint),
        }
    }

    pub async fn put_object(
        &self,
        key: &MediaKey,
        content_type: &str,
        body: impl Into<ByteStream>,
    ) -> ApiResult<()> {
        let cache_control = if key.is_public() {
            "public, max-age=31536000, immutable"
        } else {
            "no-store"
        };
        self.client
            .put_object()
            .bucket(&self.bucket)
            .key(key.as_str())
            .content_type(content_type)
            .cache_control(cache_control)
            .body(body.into())
            .send()
            .await
            .map_err(|error| ApiError::unavailable("media storage", DisplayErrorContext(error)))?;
        Ok(())
    }

    /// Reads the whole object into memory, so it suits small files only.
    pub async fn get_object(&self, key: &MediaKey) -> ApiResult<Vec<u8>> {
        let request = self.client.get_object().bucket(&self.bucket);
        let object =
            request.key(key.as_str()).send().await.map_err(|error| {
                ApiError::unavailable("media storage", DisplayErrorContext(error))
            })?;
        let body = object.body.collect().await;
        let body = body.map_err(|error| ApiError::unavailable("media storage", error))?;
        Ok(body.to_vec())
    }

    pub async fn create_signed_url(&self, key: &MediaKey) -> ApiResult<String> {
        let presigning =
            PresigningConfig::expires_in(SIGNED_URL_LIFETIME).map_err(ApiError::internal)?;
        let request = self
            .signing_client
            .get_object()
            .bucket(&self.bucket)
            .key(key.as_str());
        let signed_request = request
            .presigned(presigning)
            .await
            .map_err(|error| ApiError::internal(DisplayErrorContext(error)))?;
        Ok(signed_request.uri().to_owned())
    }
}

fn create_client(config: &S3Config, endpoint: Option<&Url>) -> Client {
    let credentials = Credentials::new(
        &config.access_key_id,
        &config.secret_access_key,
        None,
        None,
        "config",
    );
    let timeouts = TimeoutConfig::builder()
        .connect_timeout(CONNECT_TIMEOUT)
        .operation_timeout(OPERATION_TIMEOUT)
        .build();
    let mut builder = aws_sdk_s3::Config::builder()
        .region(Region::new(config.region.clone()))
        .credentials_provider(credentials)
        .timeout_config(timeouts)
        // Several S3-compatible services reject the SDK's default trailing checksums.
        .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
        .force_path_style(endpoint.is_some());
    builder.set_endpoint_url(endpoint.map(Url::to_string));
    Client::from_conf(builder.build())
}
