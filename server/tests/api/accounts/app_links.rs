use reqwest::Method;
use ruri_dev::api_client::{ApiResponse, send_request};
use serde_json::json;

use super::fixtures::*;
use crate::support::TestServer;

const ORDER_PATH: &str = "/orders/01900000-0000-7000-8000-000000000000";

async fn open_in_browser(server: &TestServer, path: &str) -> ApiResponse {
    let request = server.anonymous.build_request(Method::GET, path);
    send_request(
        request
            .header("accept", "text/html,*/*")
            .header("accept-language", "en-GB,en"),
    )
    .await
}

#[tokio::test]
async fn keeps_link_valid_after_its_page_is_opened() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    open_in_browser(&server, &format!("/sign-in?token={}", mail.token))
        .await
        .expect_success();
    verify_token(&server, &mail.token).await.expect_success();
}

#[tokio::test]
async fn omits_token_from_sign_in_page() {
    let server = TestServer::start().await;
    let page = open_in_browser(&server, "/sign-in?token=secret-value")
        .await
        .text;
    assert!(
        page.contains("Sign in with the app") && !page.contains("secret-value"),
        "{page}"
    );
}

#[tokio::test]
async fn passes_referral_code_to_app() {
    let server = TestServer::start().await;
    let page = open_in_browser(&server, "/referral?code=ABCD2345")
        .await
        .text;
    assert!(
        page.contains(r#"href="ruri://referral?code=ABCD2345""#),
        "{page}"
    );
}

#[tokio::test]
async fn omits_malformed_referral_code() {
    let server = TestServer::start().await;
    let page = open_in_browser(&server, "/referral?code=arbitrary-text")
        .await
        .text;
    assert!(
        page.contains("invited") && !page.contains("arbitrary-text"),
        "{page}"
    );
}

#[tokio::test]
async fn shows_page_for_order_link_in_browser() {
    let server = TestServer::start().await;
    let page = open_in_browser(&server, ORDER_PATH).await.text;
    assert!(
        page.contains(&format!(r#"href="ruri:/{ORDER_PATH}""#)),
        "{page}"
    );
}

#[tokio::test]
async fn associates_ios_app_with_link_paths() {
    let server = TestServer::start().await;
    let association = server
        .anonymous
        .get("/.well-known/apple-app-site-association")
        .await
        .expect_success();
    let components = [
        "/sign-in",
        "/referral",
        "/build",
        "/quotes/*",
        "/test-drive-bookings/*",
        "/orders/*",
        "/shop-orders/*",
        "/referrals*",
    ]
    .map(|path| json!({ "/": path }));
    assert_eq!(
        association["applinks"]["details"],
        json!([{ "appIDs": ["DEVTEAM000.jp.ruri.app"], "components": components }])
    );
}

#[tokio::test]
async fn associates_android_app_with_certificate() {
    let server = TestServer::start().await;
    let association = server
        .anonymous
        .get("/.well-known/assetlinks.json")
        .await
        .expect_success();
    assert_eq!(
        association[0]["target"],
        json!({ "namespace": "android_app", "package_name": "jp.ruri.app", "sha256_cert_fingerprints": ["00:11:22"] })
    );
}
