//! A fake of Apple's and Google's token services, which the real verification code calls.

use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use aws_lc_rs::encoding::AsDer;
use aws_lc_rs::rsa::{KeyPair, KeySize};
use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::{get, post};
use axum::{Form, Json, Router};
use base64::prelude::{BASE64_STANDARD, Engine};
use jsonwebtoken::jwk::{Jwk, JwkSet};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use ruri_server::auth::{AppleConfig, AuthConfig, IdentityEndpoints, IdentityProvider};
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

const APP_ID: &str = "jp.ruri.app";
const APPLE_ISSUER: &str = "https://appleid.apple.com";
const APPLE_TEAM_ID: &str = "DEVTEAM000";
const GOOGLE_CLIENT_ID: &str = "dev.apps.googleusercontent.com";
const TOKEN_LIFETIME_SECONDS: u64 = 600;

pub struct FakeIdentityIssuer {
    /// The key id and key. Generated on first use, because RSA key generation is slow.
    signing_key: Mutex<Option<(String, EncodingKey)>>,
    apple_private_key: String,
    /// Unused authorization codes and their identity tokens.
    authorization_codes: Mutex<HashMap<String, String>>,
    pub revoked_tokens: Mutex<Vec<String>>,
}

#[derive(Deserialize)]
struct CredentialRequest {
    provider: IdentityProvider,
    email: String,
}

#[derive(Deserialize)]
struct AppleRequest {
    client_secret: String,
    #[serde(alias = "code")]
    token: String,
}

type AppleResult = Result<Json<Value>, (StatusCode, Json<Value>)>;

impl Default for FakeIdentityIssuer {
    fn default() -> Self {
        let apple_key = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
        Self {
            signing_key: Mutex::default(),
            apple_private_key: encode_pem(apple_key.to_pkcs8v1().unwrap().as_ref()),
            authorization_codes: Mutex::default(),
            revoked_tokens: Mutex::default(),
        }
    }
}

impl FakeIdentityIssuer {
    pub fn create_auth_config(&self) -> AuthConfig {
        AuthConfig {
            trusted_proxy_count: 0,
            // Every development client and end-to-end test has the same address.
            max_sign_in_mails_per_client: u32::MAX,
            app_id: APP_ID.to_owned(),
            android_certificate_fingerprints: vec!["00:11:22".to_owned()],
            app_store_url: None,
            google_web_client_id: Some(GOOGLE_CLIENT_ID.to_owned()),
            apple: Some(AppleConfig {
                team_id: APPLE_TEAM_ID.to_owned(),
                key_id: "DEVKEY0000".to_owned(),
                private_key: self.apple_private_key.clone(),
            }),
        }
    }

    /// Returns the body of a sign-in request whose identity token has `claims`.
    pub fn create_credential(&self, claims: &Value) -> Value {
        let (header, key) = self.get_signing_key();
        let token = jsonwebtoken::encode(&header, claims, &key).unwrap();
        let code = Uuid::new_v4().to_string();
        self.authorization_codes
            .lock()
            .unwrap()
            .insert(code.clone(), token.clone());
        json!({ "identityToken": token, "authorizationCode": code })
    }

    pub fn get_signing_key(&self) -> (Header, EncodingKey) {
        let mut signing_key = self.signing_key.lock().unwrap();
        let (key_id, key) =
            signing_key.get_or_insert_with(|| (Uuid::new_v4().to_string(), generate_rsa_key()));
        let mut header = Header::new(Algorithm::RS256);
        header.kid = Some(key_id.clone());
        (header, key.clone())
    }

    pub fn rotate_key(&self) {
        *self.signing_key.lock().unwrap() = None;
    }

    fn verify_client_secret(&self, secret: &str) -> Result<(), (StatusCode, Json<Value>)> {
        let private_key = EncodingKey::from_ec_pem(self.apple_private_key.as_bytes()).unwrap();
        let key =
            DecodingKey::from_jwk(&Jwk::from_encoding_key(&private_key, Algorithm::ES256).unwrap())
                .unwrap();
        let mut validation = Validation::new(Algorithm::ES256);
        // The server dates the secret by its own clock, which tests move.
        validation.validate_exp = false;
        validation.set_issuer(&[APPLE_TEAM_ID]);
        validation.set_audience(&[APPLE_ISSUER]);
        validation.sub = Some(APP_ID.to_owned());
        jsonwebtoken::decode::<Value>(secret, &key, &validation)
            .map(drop)
            .map_err(|_| create_apple_error("invalid_client"))
    }
}

pub fn create_claims(provider: IdentityProvider, email: &str) -> Value {
    let (issuer, audience) = match provider {
        IdentityProvider::Apple => (APPLE_ISSUER, APP_ID),
        IdentityProvider::Google => ("https://accounts.google.com", GOOGLE_CLIENT_ID),
    };
    json!({
        "iss": issuer, "aud": audience, "sub": format!("subject-{email}"),
        "email": email, "email_verified": true,
        "exp": jsonwebtoken::get_current_timestamp() + TOKEN_LIFETIME_SECONDS,
    })
}

pub fn create_endpoints(server_url: &str) -> IdentityEndpoints {
    IdentityEndpoints {
        apple_base_url: format!("{server_url}/dev/identity"),
        google_keys_url: format!("{server_url}/dev/identity/auth/keys"),
    }
}

pub fn generate_rsa_key() -> EncodingKey {
    let der = KeyPair::generate(KeySize::Rsa2048)
        .unwrap()
        .as_der()
        .unwrap();
    EncodingKey::from_rsa_pem(encode_pem(der.as_ref()).as_bytes()).unwrap()
}

pub fn build_identity_router(issuer: Arc<FakeIdentityIssuer>) -> Router {
    Router::new()
        .route("/dev/identity-tokens", post(issue_credential))
        .route("/dev/identity/auth/keys", get(list_keys))
        .route("/dev/identity/auth/token", post(exchange_code))
        .route("/dev/identity/auth/revoke", post(revoke_token))
        .with_state(issuer)
}

async fn issue_credential(
    State(issuer): State<Arc<FakeIdentityIssuer>>,
    Json(request): Json<CredentialRequest>,
) -> Json<Value> {
    Json(issuer.create_credential(&create_claims(request.provider, &request.email)))
}

async fn list_keys(State(issuer): State<Arc<FakeIdentityIssuer>>) -> Json<JwkSet> {
    let (header, key) = issuer.get_signing_key();
    let mut jwk = Jwk::from_encoding_key(&key, header.alg).unwrap();
    jwk.common.key_id = header.kid;
    Json(JwkSet { keys: vec![jwk] })
}

async fn exchange_code(
    State(issuer): State<Arc<FakeIdentityIssuer>>,
    Form(request): Form<AppleRequest>,
) -> AppleResult {
    issuer.verify_client_secret(&request.client_secret)?;
    let identity_token = issuer
        .authorization_codes
        .lock()
        .unwrap()
        .remove(&request.token);
    let identity_token = identity_token.ok_or_else(|| create_apple_error("invalid_grant"))?;
    Ok(Json(
        json!({ "refresh_token": format!("refresh-{}", request.token), "id_token": identity_token }),
    ))
}

async fn revoke_token(
    State(issuer): State<Arc<FakeIdentityIssuer>>,
    Form(request): Form<AppleRequest>,
) -> AppleResult {
    issuer.verify_client_secret(&request.client_secret)?;
    issuer.revoked_tokens.lock().unwrap().push(request.token);
    Ok(Json(json!({})))
}

fn create_apple_error(error: &str) -> (StatusCode, Json<Value>) {
    (StatusCode::BAD_REQUEST, Json(json!({ "error": error })))
}

fn encode_pem(pkcs8: &[u8]) -> String {
    format!(
        "-----BEGIN PRIVATE KEY-----\n{}\n-----END PRIVATE KEY-----\n",
        BASE64_STANDARD.encode(pkcs8)
    )
}
