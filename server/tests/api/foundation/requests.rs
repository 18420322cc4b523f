use reqwest::Method;
use ruri_dev::api_client::send_request;
use serde_json::json;

use crate::support::TestServer;

const JSON_ROUTE: &str = "/auth/email-link";

#[tokio::test]
async fn returns_problem_for_unknown_route() {
    let server = TestServer::start().await;
    server
        .anonymous
        .get("/unknown")
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn returns_problem_for_unsupported_method() {
    let server = TestServer::start().await;
    server
        .anonymous
        .delete("/health")
        .await
        .expect_problem(405, "method_not_allowed");
}

#[tokio::test]
async fn names_invalid_query_parameter() {
    let server = TestServer::start().await;
    server
        .anonymous
        .get("/media/public/a.webp?redirect=maybe")
        .await
        .expect_invalid_field("redirect");
}

#[tokio::test]
async fn names_missing_field() {
    let server = TestServer::start().await;
    server
        .anonymous
        .post(JSON_ROUTE, json!({ "language": "ja" }))
        .await
        .expect_invalid_field("email");
}

#[tokio::test]
async fn names_field_of_wrong_type() {
    let server = TestServer::start().await;
    server
        .anonymous
        .post(JSON_ROUTE, json!({ "email": 1 }))
        .await
        .expect_invalid_field("email");
}

#[tokio::test]
async fn rejects_malformed_json() {
    let server = TestServer::start().await;
    let request = server
        .anonymous
        .build_request(Method::POST, JSON_ROUTE)
        .body("{");
    send_request(request)
        .await
        .expect_problem(400, "malformed_request");
}

#[tokio::test]
async fn rejects_json_body_over_limit() {
    let server = TestServer::start().await;
    let body = json!({ "email": "a".repeat(65_536) });
    let problem = server
        .anonymous
        .post(JSON_ROUTE, body)
        .await
        .expect_problem(413, "body_too_large");
    assert_eq!(problem["detail"], "body exceeds MAX_JSON_BYTES 65536");
}
