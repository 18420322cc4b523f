//! Configuration, read from the environment. `docs/deployment.md` describes each value.

use std::path::PathBuf;

use clap::Args;
use lettre::message::Mailbox;
use url::Url;

use crate::auth::AuthConfig;

#[derive(Args, Clone)]
pub struct Config {
    /// The HTTPS origin at which clients reach this server.
    #[arg(long, env = "PUBLIC_URL")]
    pub public_url: Url,
    /// The origin of links that open the app.
    #[arg(long, env = "APP_LINK_URL")]
    pub app_link_url: Url,
    /// The SMTP relay, such as smtps://user:password@host.
    #[arg(long, env = "SMTP_URL", hide_env_values = true)]
    pub smtp_url: String,
    /// The sender of all mail, such as "Ruri <no-reply@example.com>".
    #[arg(long, env = "MAIL_FROM")]
    pub mail_from: Mailbox,
    /// The built 3D viewer page.
    #[arg(long, env = "VIEWER_DIRECTORY", default_value = "viewer/dist")]
    pub viewer_directory: PathBuf,
    /// The built operator console.
    #[arg(long, env = "CONSOLE_DIRECTORY", default_value = "console/dist")]
    pub console_directory: PathBuf,
    #[command(flatten)]
    pub s3: S3Config,
    #[command(flatten)]
    pub auth: AuthConfig,
}

#[derive(Args, Clone)]
pub struct S3Config {
    #[arg(long = "s3-bucket", env = "S3_BUCKET")]
    pub bucket: String,
    #[arg(long = "s3-region", env = "S3_REGION")]
    pub region: String,
    #[arg(
        long = "s3-access-key-id",
        env = "S3_ACCESS_KEY_ID",
        hide_env_values = true
    )]
    pub access_key_id: String,
    #[arg(
        long = "s3-secret-access-key",
        env = "S3_SECRET_ACCESS_KEY",
        hide_env_values = true
    )]
    pub secret_access_key: String,
    /// The address of an S3-compatible service other than Amazon's.
    #[arg(long = "s3-endpoint", env = "S3_ENDPOINT")]
    pub endpoint: Option<Url>,
    /// The address at which clients reach that service, if it differs from S3_ENDPOINT.
    #[arg(long = "s3-public-endpoint", env = "S3_PUBLIC_ENDPOINT")]
    pub public_endpoint: Option<Url>,
}
