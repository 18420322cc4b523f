use reqwest::Method;
use ruri_dev::api_client::{ApiClient, send_request};
use ruri_server::media::MediaKey;

use crate::support::TestServer;

async fn store_file(server: &TestServer, key: MediaKey) -> String {
    server
        .state
        .media
        .put_object(&key, "text/plain", b"0123456789".to_vec())
        .await
        .unwrap();
    format!("/media/{key}")
}

async fn store_private_file(server: &TestServer) -> (ApiClient, String) {
    let owner = server.sign_in_customer("owner@example.com").await;
    let owner_id = sqlx::query_scalar("SELECT id FROM users")
        .fetch_one(&server.state.pool)
        .await
        .unwrap();
    (
        owner,
        store_file(server, MediaKey::generate_private(owner_id, "txt")).await,
    )
}

async fn download_file(client: &ApiClient, path: &str) -> String {
    let media = client.get(path).await.expect_success();
    client.get(media["url"].as_str().unwrap()).await.text
}

#[tokio::test]
async fn serves_public_file_without_session() {
    let server = TestServer::start().await;
    let path = store_file(&server, MediaKey::generate_public("txt")).await;
    assert_eq!(download_file(&server.anonymous, &path).await, "0123456789");
}

#[tokio::test]
async fn redirects_to_url_that_serves_ranges() {
    let server = TestServer::start().await;
    let path = store_file(&server, MediaKey::generate_public("txt")).await;
    let redirect = server.anonymous.get(&format!("{path}?redirect=true")).await;
    let request = server
        .anonymous
        .build_request(Method::GET, redirect.headers["location"].to_str().unwrap());
    assert_eq!(
        send_request(request.header("range", "bytes=2-4"))
            .await
            .text,
        "234"
    );
}

#[tokio::test]
async fn serves_private_file_to_owner() {
    let server = TestServer::start().await;
    let (owner, path) = store_private_file(&server).await;
    assert_eq!(download_file(&owner, &path).await, "0123456789");
}

#[tokio::test]
async fn serves_private_file_to_operator() {
    let server = TestServer::start().await;
    let (_, path) = store_private_file(&server).await;
    assert_eq!(
        download_file(&server.sign_in_default_operator().await, &path).await,
        "0123456789"
    );
}

#[tokio::test]
async fn hides_private_file_from_other_customer() {
    let server = TestServer::start().await;
    let (_, path) = store_private_file(&server).await;
    server
        .sign_in_customer("other@example.com")
        .await
        .get(&path)
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn requires_session_for_private_file() {
    let server = TestServer::start().await;
    let (_, path) = store_private_file(&server).await;
    server
        .anonymous
        .get(&path)
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn never_redirects_to_private_file() {
    let server = TestServer::start().await;
    let (owner, path) = store_private_file(&server).await;
    owner
        .get(&format!("{path}?redirect=true"))
        .await
        .expect_invalid_field("redirect");
}

#[tokio::test]
async fn rejects_key_with_parent_segment() {
    let server = TestServer::start().await;
    server
        .anonymous
        .get("/media/public%2F..%2Fprivate%2Fa.png")
        .await
        .expect_invalid_field("key");
}
