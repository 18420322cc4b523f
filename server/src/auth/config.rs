use clap::Args;
use url::Url;

#[derive(Args, Clone)]
pub struct AuthConfig {
    /// The number of reverse proxies in front of this server that append to X-Forwarded-For.
    #[arg(long, env = "TRUSTED_PROXY_COUNT", default_value_t = 0)]
    pub trusted_proxy_count: usize,
    /// Sign-in mails per client address in 15 minutes. Phones on one carrier can share an address.
    #[arg(long, env = "MAX_SIGN_IN_MAILS_PER_CLIENT", default_value_t = 50)]
    pub max_sign_in_mails_per_client: u32,
    /// The iOS bundle identifier and Android package name.
    #[arg(long, env = "APP_ID", default_value = "jp.ruri.app")]
    pub app_id: String,
    /// The SHA-256 fingerprints of the Android signing certificates, separated by commas.
    #[arg(long, env = "ANDROID_CERTIFICATE_FINGERPRINTS", value_delimiter = ',')]
    pub android_certificate_fingerprints: Vec<String>,
    /// The app's page in the App Store.
    #[arg(long, env = "APP_STORE_URL")]
    pub app_store_url: Option<Url>,
    /// The OAuth client that Google's tokens must name as their audience.
    #[arg(long, env = "GOOGLE_WEB_CLIENT_ID")]
    pub google_web_client_id: Option<String>,
    #[command(flatten)]
    pub apple: Option<AppleConfig>,
}

#[derive(Args, Clone)]
#[group(requires_all = ["team_id", "key_id", "private_key"])]
pub struct AppleConfig {
    #[arg(long = "apple-team-id", env = "APPLE_TEAM_ID", required = false)]
    pub team_id: String,
    /// The identifier of the Sign in with Apple key.
    #[arg(long = "apple-key-id", env = "APPLE_KEY_ID", required = false)]
    pub key_id: String,
    /// The contents of that key's .p8 file.
    #[arg(
        long = "apple-private-key",
        env = "APPLE_PRIVATE_KEY",
        required = false,
        hide_env_values = true
    )]
    pub private_key: String,
}

/// The default is Apple's and Google's own servers.
#[derive(Clone)]
pub struct IdentityEndpoints {
    pub apple_base_url: String,
    pub google_keys_url: String,
}

impl Default for IdentityEndpoints {
    fn default() -> Self {
        Self {
            apple_base_url: "https://appleid.apple.com".to_owned(),
            google_keys_url: "https://www.googleapis.com/oauth2/v3/certs".to_owned(),
        }
    }
}
