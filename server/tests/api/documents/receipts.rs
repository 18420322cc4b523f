use serde_json::json;

use super::fixtures::{
    assert_contains_text, list_order_documents, render_documents, render_latest_document,
};
use crate::orders::fixtures::{SalesServer, select_column};

#[tokio::test]
async fn states_amount_purpose_date_and_method() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    assert_contains_text(
        &render_latest_document(&purchase, "ja").await,
        &[
            "領収金額 ¥50,000-",
            "の申込金として 領収日 2027年4月1日 お支払い方法 クレジットカード",
        ],
    );
}

#[tokio::test]
async fn issues_no_receipt_for_declined_card() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase
        .pay_by_card("deposit", "test_declined")
        .await
        .expect_success();
    let documents = list_order_documents(&purchase).await;
    assert_eq!(
        select_column(&documents, "kind"),
        json!(["quote", "contract"])
    );
}

#[tokio::test]
async fn issues_receipt_for_each_part_of_transfer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    let payment = purchase.start_transfer("balance").await;
    purchase.record_transfer(&payment, 2_000_000).await;
    purchase.record_transfer(&payment, 2_750_000).await;
    let pages = render_documents(&server.buyer, &purchase.order_id, "en").await;
    assert_contains_text(&pages[3], &["Amount received ¥2,000,000", "(part payment)"]);
    assert_contains_text(
        &pages[4],
        &["Amount received ¥2,750,000", "Method Bank transfer"],
    );
}

#[tokio::test]
async fn voids_receipt_of_reversed_transfer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    let entry = purchase.record_transfer(&payment, 50_000).await;
    server.reverse_receipt(&entry).await.expect_success();
    let documents = list_order_documents(&purchase).await;
    assert_eq!(
        select_column(&documents, "isVoid"),
        json!([false, false, true])
    );
    assert_contains_text(&render_latest_document(&purchase, "en").await, &["Void: "]);
}
