use ruri_dev::api_client::get_id;
use ruri_dev::seed::orders::create_order_request;
use ruri_dev::seed::payments::{abandon_payment, confirm_transfer};
use serde_json::json;

use super::fixtures::{SalesServer, get_payment_path};

#[tokio::test]
async fn hides_order_and_payment_from_another_customer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    let order = purchase.get_order().await;
    let signature = purchase.create_signature().await;
    let other_customer = server.sign_in_customer("other@example.com").await;
    let mut other_purchase = server.place_order(&other_customer, None).await;
    other_purchase.order_id.clone_from(&purchase.order_id);

    let quote = json!({ "id": order["quoteId"], "totalJpy": 4_800_000 });
    for response in [
        other_customer
            .get(&format!("/orders/preview?quoteId={}", get_id(&quote)))
            .await,
        other_customer
            .post("/orders", create_order_request(&quote, None))
            .await,
        other_customer.get(&purchase.get_path("")).await,
        other_customer.get(&purchase.get_path("/contract")).await,
        other_purchase.sign_contract(signature).await,
        other_purchase.set_up_delivery(&json!(null)).await,
        other_purchase.mark_document("seal_certificate", true).await,
        other_purchase.submit_inspection(&[]).await,
        other_purchase.cancel_order().await,
        other_purchase.create_payment("deposit", "key-1").await,
        other_customer.get(&get_payment_path(&payment, "")).await,
        confirm_transfer(&other_customer, &payment).await,
        abandon_payment(&other_customer, &payment).await,
    ] {
        response.expect_problem(404, "not_found");
    }
    assert_eq!(purchase.get_order().await, order);
}

#[tokio::test]
async fn lists_nothing_of_another_customer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.start_transfer("deposit").await;
    let other_customer = server.sign_in_customer("other@example.com").await;
    for path in ["/orders", "/payments/pending"] {
        assert_eq!(other_customer.get(path).await.body["items"], json!([]));
    }
}

#[tokio::test]
async fn refuses_receipt_recorded_by_customer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let path = format!(
        "/operator{}",
        get_payment_path(&purchase.start_transfer("deposit").await, "/receipts")
    );
    let request = json!({ "idempotencyKey": purchase.order_id, "amountJpy": 50_000, "receivedDate": "2027-04-01" });
    server
        .buyer
        .post(&path, request)
        .await
        .expect_problem(403, "forbidden");
}
