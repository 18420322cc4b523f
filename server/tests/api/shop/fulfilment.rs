use ruri_dev::seed::payments::record_transfer;
use serde_json::{Value, json};

use super::fixtures::ShopServer;
use crate::accounts::fixtures::LiveSocket;
use crate::orders::fixtures::{save_profile, select_column, select_fields};

async fn search_order_numbers(server: &ShopServer, query: &str) -> Value {
    let page = server
        .get_as_operator(&format!("/shop-orders?{query}"))
        .await;
    select_column(&page.expect_success()["items"], "orderNumber")
}

#[tokio::test]
async fn shows_and_mails_normalized_tracking_number() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    purchase
        .ship_order("１２３４－５６７８ ‐9012")
        .await
        .expect_success();
    assert_eq!(
        select_fields(
            &purchase.get_order().await,
            &["status", "shipment", "canCancel"]
        ),
        json!(["shipped", { "carrier": "見本運輸", "trackingNumber": "123456789012" }, false])
    );
    assert!(server.list_buyer_mail("発送しました").await[0].contains("123456789012"));
}

#[tokio::test]
async fn refuses_invalid_tracking_number() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    for tracking_number in [" - ", "あ123", "<b>1</b>"] {
        let response = purchase.ship_order(tracking_number).await;
        response.expect_invalid_field("shipment.trackingNumber");
    }
}

#[tokio::test]
async fn mails_corrected_tracking_number_once() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("shipped").await;
    purchase.ship_order("999").await.expect_success();
    purchase.ship_order("999").await.expect_success();
    assert_eq!(server.list_buyer_mail("訂正").await.len(), 1);
}

#[tokio::test]
async fn refuses_shipment_with_stale_version() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    let version = purchase.get_order().await["version"].take();
    purchase.advance_to("shipped").await;
    let request =
        json!({ "version": version, "shipment": { "carrier": "A", "trackingNumber": "1" } });
    let path = format!("/operator{}/shipment", purchase.get_path());
    server
        .operator
        .put(&path, request)
        .await
        .expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn refuses_to_ship_unpaid_order() {
    let server = ShopServer::start().await;
    let response = server
        .order_mugs("awaiting_payment")
        .await
        .ship_order("1")
        .await;
    response.expect_problem(409, "invalid_shop_order_status");
}

#[tokio::test]
async fn refuses_to_deliver_unshipped_order() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    let response = purchase.post_as_operator("delivery", json!({})).await;
    response.expect_problem(409, "invalid_shop_order_status");
}

#[tokio::test]
async fn publishes_live_update_for_delivery() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("shipped").await;
    let mut socket = LiveSocket::connect(&server.buyer).await;
    purchase.advance_to("delivered").await;
    assert_eq!(socket.receive_event().await["topic"], "shop_orders");
}

#[tokio::test]
async fn mails_delivery() {
    let server = ShopServer::start().await;
    server.order_mugs("delivered").await;
    assert_eq!(server.list_buyer_mail("お届けしました").await.len(), 1);
}

#[tokio::test]
async fn shows_reversible_ledger_entry_to_operator() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    let entry = record_transfer(&server, &purchase.start_transfer().await, 4660).await;
    let order = server
        .get_as_operator(&purchase.get_path())
        .await
        .expect_success();
    assert_eq!(order["ledgerEntries"][0]["amountJpy"], 4660);
    assert_eq!(order["reversibleEntryIds"], json!([entry["id"]]));
}

#[tokio::test]
async fn filters_orders_by_status() {
    let server = ShopServer::start().await;
    server.order_mugs("paid").await;
    server.order_mugs("shipped").await;
    assert_eq!(
        search_order_numbers(&server, "status=paid").await,
        json!(["S100001"])
    );
}

#[tokio::test]
async fn finds_order_by_number_name_or_phone_as_typed() {
    let server = ShopServer::start().await;
    server.order_mugs("paid").await;
    save_profile(&server.buyer, "山田 花子", "ヤマダ ハナコ", "03-5321-1111").await;
    server.order_mugs("paid").await;
    for search in [
        "ｓ１００００２",
        "100002",
        "山田",
        "山田花子",
        "はなこ",
        "0353211111",
    ] {
        let numbers = search_order_numbers(&server, &format!("search={search}")).await;
        assert_eq!(numbers, json!(["S100002"]), "{search}");
    }
}
