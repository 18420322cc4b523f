use futures::future::join_all;
use ruri_dev::api_client::{ApiClient, get_id};
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::TestServer;

/// Returns the new address's path.
async fn add_address(customer: &ApiClient, street: &str) -> String {
    let address = customer
        .post("/addresses", create_address(street))
        .await
        .expect_success();
    format!("/addresses/{}", get_id(&address))
}

async fn list_streets(customer: &ApiClient) -> Vec<Value> {
    let page = customer.get("/addresses").await.expect_success();
    page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|address| address["street"].clone())
        .collect()
}

#[tokio::test]
async fn normalizes_postcode_and_prefecture() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let request = json!({ "postcode": "〒１００ー０００１", "prefecture": "東京", "city": "千代田区", "street": "1-1" });
    let address = customer.post("/addresses", request).await.expect_success();
    assert_eq!(
        [&address["postcode"], &address["prefecture"]],
        ["1000001", "東京都"]
    );
}

#[tokio::test]
async fn lists_each_address_once_newest_first() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    for street in ["1-1", "2-2", "2-2"] {
        add_address(&customer, street).await;
    }
    assert_eq!(list_streets(&customer).await, ["2-2", "1-1"]);
}

#[tokio::test]
async fn updates_address() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let path = add_address(&customer, "1-1").await;
    customer
        .put(&path, create_address("2-2"))
        .await
        .expect_success();
    assert_eq!(list_streets(&customer).await, ["2-2"]);
}

#[tokio::test]
async fn rejects_update_that_duplicates_another_address() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    add_address(&customer, "1-1").await;
    let path = add_address(&customer, "2-2").await;
    customer
        .put(&path, create_address("1-1"))
        .await
        .expect_problem(409, "address_duplicated");
}

#[tokio::test]
async fn deletes_address() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let path = add_address(&customer, "1-1").await;
    add_address(&customer, "2-2").await;
    customer.delete(&path).await.expect_success();
    assert_eq!(list_streets(&customer).await, ["2-2"]);
}

#[tokio::test]
async fn hides_address_from_another_customer() {
    let server = TestServer::start().await;
    let path = add_address(&server.sign_in_customer(EMAIL).await, "1-1").await;
    let other_customer = server.sign_in_customer("other@example.com").await;
    assert!(list_streets(&other_customer).await.is_empty());
    other_customer
        .put(&path, create_address("2-2"))
        .await
        .expect_problem(404, "not_found");
    other_customer
        .delete(&path)
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn rejects_point_outside_japan() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let mut request = create_address("1-1");
    (request["lat"], request["lng"]) = (json!(37.56), json!(126.97));
    customer
        .post("/addresses", request)
        .await
        .expect_invalid_field("lat");
}

#[tokio::test]
async fn limits_concurrent_additions_to_20_addresses() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    join_all((0..25).map(|index| customer.post("/addresses", create_address(&index.to_string()))))
        .await;
    assert_eq!(list_streets(&customer).await.len(), 20);
}
