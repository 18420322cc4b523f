use ruri_dev::api_client::{ApiClient, get_id};
use ruri_server::live::{LiveTopic, publish_update};
use ruri_server::users::UserId;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::TestServer;

async fn get_user_id(customer: &ApiClient) -> UserId {
    UserId(
        get_id(&customer.get("/me").await.expect_success())
            .parse()
            .unwrap(),
    )
}

async fn publish_topic(server: &TestServer, customer: &ApiClient, topic: LiveTopic) {
    let user_id = get_user_id(customer).await;
    publish_update(
        &mut server.state.pool.acquire().await.unwrap(),
        user_id,
        topic,
    )
    .await
    .unwrap();
}

fn create_update(topic: &str) -> Value {
    json!({ "type": "update", "topic": topic })
}

fn create_close(code: u16) -> Value {
    json!({ "type": "close", "code": code })
}

#[tokio::test]
async fn delivers_update_published_on_another_instance() {
    let server = TestServer::start().await;
    let second_instance = server.start_second_instance().await;
    let customer = second_instance.sign_in_customer(EMAIL).await;
    let mut socket = LiveSocket::connect(&customer).await;
    publish_topic(&server, &customer, LiveTopic::ShopOrders).await;
    assert_eq!(socket.receive_event().await, create_update("shop_orders"));
}

#[tokio::test]
async fn withholds_update_of_another_customer() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let other_customer = server.sign_in_customer("other@example.com").await;
    let mut socket = LiveSocket::connect(&customer).await;
    publish_topic(&server, &other_customer, LiveTopic::Orders).await;
    publish_topic(&server, &customer, LiveTopic::Referrals).await;
    assert_eq!(socket.receive_event().await, create_update("referrals"));
}

#[tokio::test]
async fn closes_socket_with_unknown_token() {
    let server = TestServer::start().await;
    let mut socket = LiveSocket::send_token(&server.anonymous, "unknown").await;
    assert_eq!(socket.receive_message().await, create_close(4401));
}

#[tokio::test]
async fn closes_socket_with_operator_token() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let mut socket = LiveSocket::send_token(&operator, operator.token.as_ref().unwrap()).await;
    assert_eq!(socket.receive_message().await, create_close(4401));
}

#[tokio::test]
async fn closes_socket_with_message_over_limit() {
    let server = TestServer::start().await;
    let mut socket = LiveSocket::send_token(&server.anonymous, &"a".repeat(4096)).await;
    assert_eq!(socket.receive_message().await, create_close(1008));
}

#[tokio::test]
async fn closes_only_socket_of_signed_out_session() {
    let server = TestServer::start().await;
    let (phone, tablet) = (
        server.sign_in_customer(EMAIL).await,
        server.sign_in_customer(EMAIL).await,
    );
    let (mut phone_socket, mut tablet_socket) = (
        LiveSocket::connect(&phone).await,
        LiveSocket::connect(&tablet).await,
    );
    phone
        .post("/auth/sign-out", Value::Null)
        .await
        .expect_success();
    publish_topic(&server, &tablet, LiveTopic::Orders).await;
    assert_eq!(phone_socket.receive_event().await, create_close(4401));
    assert_eq!(tablet_socket.receive_event().await, create_update("orders"));
}

#[tokio::test]
async fn closes_socket_at_account_deletion() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let mut socket = LiveSocket::connect(&customer).await;
    customer.delete("/me").await.expect_success();
    assert_eq!(socket.receive_event().await, create_close(4401));
}

#[tokio::test]
async fn announces_gap_after_database_connection_is_lost() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let mut socket = LiveSocket::connect(&customer).await;
    publish_topic(&server, &customer, LiveTopic::Orders).await;
    socket.receive_event().await;
    let query = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                 WHERE datname = current_database() AND query LIKE 'LISTEN%live_updates%'";
    sqlx::query(query)
        .execute(&server.state.pool)
        .await
        .unwrap();

    assert_eq!(socket.receive_message().await, json!({ "type": "ready" }));
    publish_topic(&server, &customer, LiveTopic::Referrals).await;
    assert_eq!(socket.receive_event().await, create_update("referrals"));
}

#[tokio::test]
async fn returns_problem_for_request_without_upgrade() {
    let server = TestServer::start().await;
    server
        .anonymous
        .get("/ws")
        .await
        .expect_problem(400, "malformed_request");
}
