//! The limits that every area shares.

use serde_json::json;

use crate::accounts::fixtures::create_address;
use crate::orders::fixtures::SalesServer;
use crate::support::TestServer;

#[tokio::test]
async fn limits_page_to_100_rows() {
    let server = TestServer::start().await;
    let client = &server.anonymous;
    client.get("/videos?limit=100").await.expect_success();
    let response = client.get("/videos?limit=101").await;
    assert_eq!(
        response.expect_problem(422, "invalid_field")["detail"],
        "limit: 101 is not between 1 and MAX_PAGE_SIZE 100"
    );
}

#[tokio::test]
async fn limits_address_line_to_200_characters() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer("buyer@example.com").await;
    let add_address = |length| customer.post("/addresses", create_address(&"町".repeat(length)));
    add_address(200).await.expect_success();
    let problem = add_address(201).await.expect_problem(422, "invalid_field");
    let detail = problem["detail"].as_str().unwrap();
    assert!(
        detail.starts_with("street: length 201 exceeds MAX_ADDRESS_LINE_LENGTH 200"),
        "{detail}"
    );
}

#[tokio::test]
async fn limits_note_to_2000_characters() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let path = purchase.get_path("/cancel");
    let cancel = |length| {
        server
            .buyer
            .post(&path, json!({ "reason": "あ".repeat(length) }))
    };
    let problem = cancel(2001).await.expect_problem(422, "invalid_field");
    let detail = problem["detail"].as_str().unwrap();
    assert!(
        detail.starts_with("reason: length 2001 exceeds MAX_NOTE_LENGTH 2000"),
        "{detail}"
    );
    cancel(2000).await.expect_success();
}

#[tokio::test]
async fn refuses_date_outside_years_1970_to_9999() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    for date in ["-5000-01-01", "%2B10000-01-01"] {
        let path = format!("/operator/bookings?date={date}");
        operator.get(&path).await.expect_invalid_field("date");
    }
}
