use ruri_dev::seed::payments::record_transfer;
use serde_json::json;

use super::fixtures::{ShopServer, get_status};
use crate::accounts::fixtures::LiveSocket;
use crate::orders::fixtures::{select_column, select_fields};

#[tokio::test]
async fn charges_order_total_once() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    purchase
        .pay_by_card("test_succeeded")
        .await
        .expect_success();
    assert_eq!(server.list_charges().await, [4660]);
    assert_eq!(
        select_fields(
            &purchase.get_order().await,
            &["paidJpy", "paidAt", "expiresAt"]
        ),
        json!([4660, "2027-04-01T03:00:00Z", null])
    );
}

#[tokio::test]
async fn keeps_order_payable_after_declined_card() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    purchase.pay_by_card("test_declined").await.expect_success();
    assert_eq!(get_status(&purchase).await, "awaiting_payment");
    purchase.advance_to("paid").await;
    let payments = &purchase.get_order().await["payments"];
    assert_eq!(
        select_column(payments, "status"),
        json!(["failed", "succeeded"])
    );
}

#[tokio::test]
async fn marks_order_paid_when_transfers_cover_total() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    let payment = purchase.start_transfer().await;
    record_transfer(&server, &payment, 4000).await;
    assert_eq!(get_status(&purchase).await, "awaiting_payment");
    record_transfer(&server, &payment, 660).await;
    assert_eq!(get_status(&purchase).await, "paid");
}

#[tokio::test]
async fn matches_statement_row_to_shop_transfer() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    let payment = purchase.start_transfer().await;
    let reference = payment["referenceNumber"].as_str().unwrap();
    let text = format!("日付,摘要,入金金額,出金金額,残高\r\n20270401,{reference} ﾐﾎﾝ,4660,,4660");
    let statement = encoding_rs::SHIFT_JIS.encode(&text).0.into_owned();
    let path = "/operator/uploads/statements";
    server
        .operator
        .post_file(path, statement)
        .await
        .expect_success();
    assert_eq!(get_status(&purchase).await, "paid");
}

#[tokio::test]
async fn returns_order_to_awaiting_payment_after_reversal() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    let entry = record_transfer(&server, &purchase.start_transfer().await, 4660).await;
    server.reverse_receipt(&entry).await.expect_success();
    assert_eq!(
        select_fields(
            &purchase.get_order().await,
            &["status", "paidJpy", "paidAt"]
        ),
        json!(["awaiting_payment", 0, null])
    );
}

#[tokio::test]
async fn refuses_reversal_after_shipping() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    let entry = record_transfer(&server, &purchase.start_transfer().await, 4660).await;
    purchase.advance_to("shipped").await;
    let response = server.reverse_receipt(&entry).await;
    response.expect_problem(409, "receipt_not_reversible");
}

#[tokio::test]
async fn mails_prepayment_notice_with_goods_and_delivery_timing() {
    let server = ShopServer::start().await;
    server.order_mugs("paid").await;
    let notices = server.list_buyer_mail("ご入金を確認しました").await;
    assert_eq!(notices.len(), 1);
    for expected in [
        "S100001",
        "マグカップ × 2",
        "¥4,660",
        "5営業日以内",
        "Ruri株式会社",
    ] {
        assert!(
            notices[0].contains(expected),
            "{expected} in {}",
            notices[0]
        );
    }
}

#[tokio::test]
async fn labels_shop_payment_in_ledger_export() {
    let server = ShopServer::start().await;
    server.order_mugs("paid").await;
    let path = "/ledger-entries/export?fromDate=2027-04-01&toDate=2027-04-01";
    let csv = server.get_as_operator(path).await.text;
    assert!(csv.contains("4660,S100001,ショップ"), "{csv}");
}

#[tokio::test]
async fn publishes_live_update_for_checkout() {
    let server = ShopServer::start().await;
    let mut socket = LiveSocket::connect(&server.buyer).await;
    server.order_mugs("awaiting_payment").await;
    assert_eq!(socket.receive_event().await["topic"], "shop_orders");
}
