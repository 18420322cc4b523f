use chrono::TimeDelta;
use futures::future::join_all;
use reqwest::Method;
use ruri_dev::api_client::{ApiClient, send_request};
use serde_json::json;

use super::fixtures::*;
use crate::support::TestServer;

/// Starts an instance that sends two mails per client address.
async fn start_limited_instance(server: &TestServer, trusted_proxy_count: usize) -> ApiClient {
    let mut config = server.state.config.clone();
    config.auth.max_sign_in_mails_per_client = 2;
    config.auth.trusted_proxy_count = trusted_proxy_count;
    server.start_production_instance(config).await
}

/// Requests one mail per X-Forwarded-For value, each to a different address.
async fn collect_statuses(client: &ApiClient, forwarded_for: [&str; 3]) -> Vec<u16> {
    let mut statuses = Vec::new();
    for (index, header) in forwarded_for.into_iter().enumerate() {
        let request = client
            .build_request(Method::POST, "/auth/email-link")
            .header("x-forwarded-for", header)
            .json(&json!({ "email": format!("buyer{index}@example.com"), "language": "ja" }));
        statuses.push(send_request(request).await.status.as_u16());
    }
    statuses
}

async fn reach_address_limit(server: &TestServer) {
    for _ in 0..5 {
        request_link(&server.anonymous, EMAIL)
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn rejects_sixth_mail_to_address_with_retry_time() {
    let server = TestServer::start().await;
    reach_address_limit(&server).await;
    server.clock.advance_by(TimeDelta::seconds(330));
    let problem = request_link(&server.anonymous, EMAIL)
        .await
        .expect_problem(429, "too_many_sign_in_requests");
    assert_eq!(problem["parameters"]["retryAfterMinutes"], 10);
}

#[tokio::test]
async fn accepts_mail_again_after_15_minutes() {
    let server = TestServer::start().await;
    reach_address_limit(&server).await;
    server.clock.advance_by(TimeDelta::minutes(15));
    request_link(&server.anonymous, EMAIL)
        .await
        .expect_success();
}

#[tokio::test]
async fn shares_address_limit_between_concurrent_instances() {
    let server = TestServer::start().await;
    let second_instance = server.start_second_instance().await;
    let clients = [&server.anonymous, &second_instance.anonymous];
    join_all((0..20).map(|index| request_link(clients[index % 2], EMAIL))).await;
    assert_eq!(server.list_delivered_mail().await.len(), 5);
}

#[tokio::test]
async fn ignores_forwarded_header_without_trusted_proxy() {
    let server = TestServer::start().await;
    let client = start_limited_instance(&server, 0).await;
    assert_eq!(
        collect_statuses(&client, ["192.0.2.1", "192.0.2.2", "192.0.2.3"]).await,
        [204, 204, 429]
    );
}

#[tokio::test]
async fn limits_clients_separately_behind_trusted_proxy() {
    let server = TestServer::start().await;
    let client = start_limited_instance(&server, 1).await;
    assert_eq!(
        collect_statuses(&client, ["192.0.2.1", "192.0.2.1", "192.0.2.2"]).await,
        [204, 204, 204]
    );
}

#[tokio::test]
async fn ignores_forwarded_entries_written_by_client() {
    let server = TestServer::start().await;
    let client = start_limited_instance(&server, 1).await;
    let headers = ["192.0.2.9", "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9"];
    assert_eq!(collect_statuses(&client, headers).await, [204, 204, 429]);
}
