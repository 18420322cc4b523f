//! Money that arrives for an order whose customer has started no payment.

use ruri_dev::api_client::ApiResponse;
use serde_json::json;

use super::fixtures::{SalesServer, get_totals, list_refunds};
use crate::shop::fixtures::{ShopServer, get_status};

/// Every call has the same idempotency key.
async fn record_transfer(server: &SalesServer, order_path: &str, amount_jpy: i64) -> ApiResponse {
    let request = json!({
        "idempotencyKey": uuid::Uuid::max(), "amountJpy": amount_jpy, "receivedDate": "2027-04-01",
    });
    let path = format!("{order_path}/receipts");
    server.post_as_operator(&path, request).await
}

#[tokio::test]
async fn pays_deposit_once_for_repeated_request() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    for _ in 0..2 {
        let response = record_transfer(&server, &purchase.get_path(""), 50_000).await;
        response.expect_success();
    }
    assert_eq!(
        get_totals(&purchase).await,
        json!(["confirmed", 50_000, 4_750_000])
    );
}

#[tokio::test]
async fn opens_refund_for_unsigned_order() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let response = record_transfer(&server, &purchase.get_path(""), 50_000).await;
    response.expect_success();
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 50_000]])
    );
    assert_eq!(purchase.get_order().await["status"], "awaiting_signature");
}

#[tokio::test]
async fn opens_refund_for_cancelled_order() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.cancel_order().await.expect_success();
    let response = record_transfer(&server, &purchase.get_path(""), 30_000).await;
    response.expect_success();
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 30_000]])
    );
}

#[tokio::test]
async fn creates_no_payment_for_amount_of_zero() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let response = record_transfer(&server, &purchase.get_path(""), 0).await;
    response.expect_invalid_field("amountJpy");
    assert_eq!(purchase.get_order().await["payments"], json!([]));
}

#[tokio::test]
async fn pays_shop_order() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    let response = record_transfer(&server, &purchase.get_path(), 4660).await;
    response.expect_success();
    assert_eq!(get_status(&purchase).await, "paid");
}
