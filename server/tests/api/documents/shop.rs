use ruri_dev::seed::payments::record_transfer;
use serde_json::{Value, json};

use super::fixtures::{assert_contains_text, list_documents, render_documents};
use crate::orders::fixtures::select_column;
use crate::shop::fixtures::{ShopPurchase, ShopServer};

async fn list_kinds(server: &ShopServer, purchase: &ShopPurchase<'_>) -> Value {
    select_column(
        &list_documents(&server.buyer, &purchase.order_id).await,
        "kind",
    )
}

#[tokio::test]
async fn invoice_states_shipment_date_items_and_included_tax() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    server.clock.advance_by(chrono::TimeDelta::days(2));
    purchase.advance_to("shipped").await;
    let pages = render_documents(&server.buyer, &purchase.order_id, "ja").await;
    assert_contains_text(
        &pages[1],
        &[
            "適格請求書 書類番号 S100001-2",
            "登録番号 T1234567890123",
            "取引日（発送日） 2027年4月3日",
            "マグカップ × 2 ¥4,000 送料 ¥660 10%対象 合計（税込） ¥4,660 うち消費税（10%） ¥423",
        ],
    );
}

#[tokio::test]
async fn receipt_states_no_tax_amount() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    let pages = render_documents(&server.buyer, &purchase.order_id, "ja").await;
    assert_contains_text(
        &pages[0],
        &["領収金額 ¥4,660", "発送時に発行する適格請求書"],
    );
    assert!(!pages[0].contains("¥423"), "{}", pages[0]);
}

#[tokio::test]
async fn issues_one_invoice_for_order_paid_in_parts() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    let payment = purchase.start_transfer().await;
    record_transfer(&server, &payment, 4000).await;
    record_transfer(&server, &payment, 660).await;
    purchase.advance_to("delivered").await;
    assert_eq!(
        list_kinds(&server, &purchase).await,
        json!(["receipt", "receipt", "invoice"])
    );
}

#[tokio::test]
async fn issues_no_second_invoice_for_corrected_tracking_number() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("shipped").await;
    purchase.ship_order("999").await.expect_success();
    assert_eq!(
        list_kinds(&server, &purchase).await,
        json!(["receipt", "invoice"])
    );
}

#[tokio::test]
async fn issues_no_invoice_for_cancelled_order() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    purchase.cancel_order().await.expect_success();
    assert_eq!(list_kinds(&server, &purchase).await, json!(["receipt"]));
}
