use chrono::TimeDelta;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use ruri_dev::api_client::ApiResponse;
use ruri_dev::identity::{create_claims, generate_rsa_key};
use ruri_server::auth::IdentityProvider::{self, Apple, Google};
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::TestServer;

async fn post_credential(
    server: &TestServer,
    provider: IdentityProvider,
    mut credential: Value,
) -> ApiResponse {
    let path = match provider {
        Apple => "/auth/apple",
        Google => "/auth/google",
    };
    credential["language"] = json!("ja");
    server.anonymous.post(path, credential).await
}

/// Signs in with valid claims for `email`, of which `changes` replaces some. A `null` removes one.
async fn sign_in(
    server: &TestServer,
    provider: IdentityProvider,
    email: &str,
    changes: Value,
) -> ApiResponse {
    let mut claims = create_claims(provider, email);
    let entries = claims.as_object_mut().unwrap();
    entries.extend(changes.as_object().unwrap().clone());
    entries.retain(|_, value| !value.is_null());
    post_credential(
        server,
        provider,
        server.identity_issuer.create_credential(&claims),
    )
    .await
}

async fn assert_claims_rejected(changes: Value) {
    let server = TestServer::start().await;
    for provider in [Apple, Google] {
        let problem = sign_in(&server, provider, EMAIL, changes.clone())
            .await
            .expect_problem(422, "identity_token_invalid");
        assert_eq!(problem["field"], "identityToken");
    }
}

async fn assert_signature_rejected(server: &TestServer, header: &Header, key: &EncodingKey) {
    for provider in [Apple, Google] {
        let claims = create_claims(provider, EMAIL);
        let mut credential = server.identity_issuer.create_credential(&claims);
        credential["identityToken"] = json!(jsonwebtoken::encode(header, &claims, key).unwrap());
        post_credential(server, provider, credential)
            .await
            .expect_problem(422, "identity_token_invalid");
    }
}

async fn assert_account_joined(provider: IdentityProvider, email: &str, changes: Value) {
    let server = TestServer::start().await;
    let user = server
        .sign_in_customer(email)
        .await
        .get("/me")
        .await
        .expect_success();
    assert_eq!(
        sign_in(&server, provider, email, changes)
            .await
            .expect_success()["user"]["id"],
        user["id"]
    );
}

#[tokio::test]
async fn creates_account_with_each_provider() {
    let server = TestServer::start().await;
    for (provider, email) in [(Apple, "apple@example.com"), (Google, "google@example.com")] {
        let session = sign_in(&server, provider, email, json!({}))
            .await
            .expect_success();
        assert_eq!(
            create_session_client(&server, &session)
                .get("/me")
                .await
                .expect_success()["email"],
            email
        );
    }
}

#[tokio::test]
async fn identifies_account_by_subject_after_email_changes() {
    let server = TestServer::start().await;
    sign_in(&server, Google, EMAIL, json!({}))
        .await
        .expect_success();
    let session = sign_in(
        &server,
        Google,
        EMAIL,
        json!({ "email": "new@example.com" }),
    )
    .await
    .expect_success();
    assert_eq!(session["user"]["email"], EMAIL);
}

#[tokio::test]
async fn accepts_second_google_issuer() {
    let server = TestServer::start().await;
    sign_in(
        &server,
        Google,
        EMAIL,
        json!({ "iss": "accounts.google.com" }),
    )
    .await
    .expect_success();
}

#[tokio::test]
async fn rejects_wrong_audience() {
    assert_claims_rejected(json!({ "aud": "another.app" })).await;
}

#[tokio::test]
async fn rejects_missing_audience() {
    assert_claims_rejected(json!({ "aud": null })).await;
}

#[tokio::test]
async fn rejects_wrong_issuer() {
    assert_claims_rejected(json!({ "iss": "https://issuer.example" })).await;
}

#[tokio::test]
async fn rejects_expired_token() {
    assert_claims_rejected(json!({ "exp": 1_700_000_000 })).await;
}

#[tokio::test]
async fn rejects_wrong_algorithm() {
    let server = TestServer::start().await;
    let (mut header, key) = server.identity_issuer.get_signing_key();
    header.alg = Algorithm::RS384;
    assert_signature_rejected(&server, &header, &key).await;
}

#[tokio::test]
async fn rejects_wrong_signature() {
    let server = TestServer::start().await;
    let (header, _) = server.identity_issuer.get_signing_key();
    assert_signature_rejected(&server, &header, &generate_rsa_key()).await;
}

#[tokio::test]
async fn accepts_rotated_key() {
    let server = TestServer::start().await;
    sign_in(&server, Google, EMAIL, json!({}))
        .await
        .expect_success();
    server.identity_issuer.rotate_key();
    server.clock.advance_by(TimeDelta::seconds(10));
    sign_in(&server, Google, EMAIL, json!({}))
        .await
        .expect_success();
}

#[tokio::test]
async fn rejects_withdrawn_key_after_cache_expires() {
    let server = TestServer::start().await;
    let credential = server
        .identity_issuer
        .create_credential(&create_claims(Google, EMAIL));
    post_credential(&server, Google, credential.clone())
        .await
        .expect_success();
    server.identity_issuer.rotate_key();
    server.clock.advance_by(TimeDelta::hours(1));
    post_credential(&server, Google, credential)
        .await
        .expect_problem(422, "identity_token_invalid");
}

#[tokio::test]
async fn rejects_reused_apple_authorization_code() {
    let server = TestServer::start().await;
    let credential = server
        .identity_issuer
        .create_credential(&create_claims(Apple, EMAIL));
    post_credential(&server, Apple, credential.clone())
        .await
        .expect_success();
    let problem = post_credential(&server, Apple, credential)
        .await
        .expect_problem(422, "identity_token_invalid");
    assert_eq!(problem["field"], "authorizationCode");
}

#[tokio::test]
async fn rejects_apple_authorization_code_of_another_subject() {
    let server = TestServer::start().await;
    let issuer = &server.identity_issuer;
    let mut credential = issuer.create_credential(&create_claims(Apple, EMAIL));
    credential["authorizationCode"] = issuer
        .create_credential(&create_claims(Apple, "other@example.com"))["authorizationCode"]
        .take();
    post_credential(&server, Apple, credential)
        .await
        .expect_problem(422, "identity_token_invalid");
}

#[tokio::test]
async fn joins_account_with_gmail_address() {
    assert_account_joined(Google, "ruri-sample@gmail.com", json!({})).await;
}

#[tokio::test]
async fn joins_account_with_workspace_address() {
    assert_account_joined(Google, EMAIL, json!({ "hd": "example.com" })).await;
}

#[tokio::test]
async fn joins_account_with_icloud_address_verified_as_string() {
    assert_account_joined(
        Apple,
        "ruri-sample@icloud.com",
        json!({ "email_verified": "true" }),
    )
    .await;
}

#[tokio::test]
async fn refuses_to_join_account_with_address_hosted_elsewhere() {
    let server = TestServer::start().await;
    server.sign_in_customer(EMAIL).await;
    for provider in [Apple, Google] {
        sign_in(&server, provider, EMAIL, json!({}))
            .await
            .expect_problem(409, "identity_needs_email_sign_in");
    }
}

#[tokio::test]
async fn rejects_unverified_address() {
    let server = TestServer::start().await;
    sign_in(
        &server,
        Google,
        "ruri-sample@gmail.com",
        json!({ "email_verified": false }),
    )
    .await
    .expect_problem(409, "identity_needs_email_sign_in");
}

#[tokio::test]
async fn revokes_apple_token_once_after_account_deletion() {
    let server = TestServer::start().await;
    let credential = server
        .identity_issuer
        .create_credential(&create_claims(Apple, EMAIL));
    let expected_token = format!(
        "refresh-{}",
        credential["authorizationCode"].as_str().unwrap()
    );
    let session = post_credential(&server, Apple, credential)
        .await
        .expect_success();
    create_session_client(&server, &session)
        .delete("/me")
        .await
        .expect_success();
    server.run_scheduled_tasks().await;
    server.run_scheduled_tasks().await;
    assert_eq!(
        *server.identity_issuer.revoked_tokens.lock().unwrap(),
        [expected_token]
    );
}
