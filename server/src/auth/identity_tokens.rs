//! Verifies Apple's and Google's identity tokens against their published keys.

use std::sync::LazyLock;
use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::jwk::JwkSet;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::Deserialize;
use serde_json::Value;
use tokio::sync::Mutex;

use super::{AccountErrorCode, IdentityEndpoints};
use crate::error::{ApiError, ApiResult};
use crate::input::Email;

pub const APPLE_ISSUER: &str = "https://appleid.apple.com";
const GOOGLE_ISSUERS: &[&str] = &["https://accounts.google.com", "accounts.google.com"];
const APPLE_MAIL_DOMAINS: &[&str] = &[
    "icloud.com",
    "me.com",
    "mac.com",
    "privaterelay.appleid.com",
];
const HTTP_TIMEOUT: Duration = Duration::from_secs(5);
/// A key that its provider has withdrawn is trusted at most this long.
const MAX_KEY_AGE: TimeDelta = TimeDelta::hours(1);
/// Tokens with unknown key ids cause at most one download in this interval.
const MIN_REFETCH_INTERVAL: TimeDelta = TimeDelta::seconds(10);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "identity_provider", rename_all = "snake_case")]
pub enum IdentityProvider {
    Apple,
    Google,
}

#[derive(Deserialize)]
pub struct IdentityClaims {
    pub sub: String,
    email: Option<Email>,
    /// Apple sends a string or a boolean.
    #[serde(default)]
    email_verified: Value,
    /// The Google Workspace domain that manages the account.
    hd: Option<String>,
}

impl IdentityClaims {
    pub fn get_verified_email(&self) -> Option<&Email> {
        self.email
            .as_ref()
            .filter(|_| self.email_verified == true || self.email_verified == "true")
    }

    /// Whether `provider` hosts the mailbox. Any other address may have changed owner since the
    /// provider verified it.
    pub fn is_email_hosted_by(&self, provider: IdentityProvider) -> bool {
        let Some((_, domain)) = self.email.as_ref().and_then(|email| email.rsplit_once('@')) else {
            return false;
        };
        match provider {
            IdentityProvider::Apple => APPLE_MAIL_DOMAINS.contains(&domain),
            IdentityProvider::Google => domain == "gmail.com" || self.hd.is_some(),
        }
    }
}

#[derive(Default)]
struct KeyCache {
    keys: Option<JwkSet>,
    fetched_at: DateTime<Utc>,
}

pub struct IdentityClient {
    /// Lazy, because loading the system's certificates would delay startup.
    pub(super) http_client: LazyLock<reqwest::Client>,
    pub(super) endpoints: IdentityEndpoints,
    apple_keys: Mutex<KeyCache>,
    google_keys: Mutex<KeyCache>,
}

impl IdentityClient {
    pub fn new(endpoints: IdentityEndpoints) -> Self {
        Self {
            http_client: LazyLock::new(|| {
                reqwest::Client::builder()
                    .timeout(HTTP_TIMEOUT)
                    .build()
                    .expect("the system has CA certificates")
            }),
            endpoints,
            apple_keys: Mutex::default(),
            google_keys: Mutex::default(),
        }
    }

    pub(super) async fn verify_token(
        &self,
        provider: IdentityProvider,
        token: &str,
        audience: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<IdentityClaims> {
        let header = jsonwebtoken::decode_header(token).map_err(create_token_error)?;
        let key_id = header
            .kid
            .ok_or_else(|| create_token_error("the header has no kid"))?;
        let key = self.load_key(provider, &key_id, now).await?;
        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_required_spec_claims(&["exp", "iss", "aud", "sub"]);
        validation.set_audience(&[audience]);
        validation.set_issuer(match provider {
            IdentityProvider::Apple => &[APPLE_ISSUER],
            IdentityProvider::Google => GOOGLE_ISSUERS,
        });
        Ok(jsonwebtoken::decode(token, &key, &validation)
            .map_err(create_token_error)?
            .claims)
    }

    async fn load_key(
        &self,
        provider: IdentityProvider,
        key_id: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<DecodingKey> {
        let (cache, url) = match provider {
            IdentityProvider::Apple => (
                &self.apple_keys,
                format!("{}/auth/keys", self.endpoints.apple_base_url),
            ),
            IdentityProvider::Google => (&self.google_keys, self.endpoints.google_keys_url.clone()),
        };
        let mut cache = cache.lock().await;
        let has_key = cache
            .keys
            .as_ref()
            .is_some_and(|keys| keys.find(key_id).is_some());
        let max_age = if has_key {
            MAX_KEY_AGE
        } else {
            MIN_REFETCH_INTERVAL
        };
        if now - cache.fetched_at >= max_age {
            let keys = self
                .fetch_keys(&url)
                .await
                .map_err(|error| ApiError::unavailable("the identity provider", error))?;
            *cache = KeyCache {
                keys: Some(keys),
                fetched_at: now,
            };
        }
        let key = cache.keys.as_ref().and_then(|keys| keys.find(key_id));
        DecodingKey::from_jwk(key.ok_or_else(|| create_token_error("kid is unknown"))?)
            .map_err(create_token_error)
    }

    async fn fetch_keys(&self, url: &str) -> reqwest::Result<JwkSet> {
        self.http_client
            .get(url)
            .send()
            .await?
            .error_for_status()?
            .json()
            .await
    }
}

fn create_token_error(cause: impl std::fmt::Display) -> ApiError {
    let detail = format!("identityToken is invalid: {cause}");
    ApiError::unprocessable(
        AccountErrorCode::IdentityTokenInvalid,
        "identityToken",
        detail,
    )
}
