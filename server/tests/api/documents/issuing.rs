use serde_json::json;

use super::fixtures::{
    assert_contains_text, list_order_documents, rename_seller, render_documents,
    render_latest_document,
};
use crate::orders::fixtures::{SalesServer, save_profile, select_column};

#[tokio::test]
async fn issues_only_quote_before_signing() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let documents = list_order_documents(&purchase).await;
    assert_eq!(select_column(&documents, "kind"), json!(["quote"]));
}

#[tokio::test]
async fn issues_no_invoice_before_delivery() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    assert_eq!(
        select_column(&list_order_documents(&purchase).await, "kind"),
        json!(["quote", "contract", "receipt", "receipt"])
    );
}

#[tokio::test]
async fn numbers_documents_in_order_of_issue() {
    let server = SalesServer::start().await;
    let documents = list_order_documents(&server.create_purchase("delivered").await).await;
    assert_eq!(
        select_column(&documents, "number"),
        json!([
            "R100001-1",
            "R100001-2",
            "R100001-3",
            "R100001-4",
            "R100001-5"
        ])
    );
}

#[tokio::test]
async fn keeps_documents_when_terms_seller_and_profile_change() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    let pages = render_documents(&server.buyer, &purchase.order_id, "ja").await;

    let terms = json!({ "version": 1, "value": { "ja": "新しい規約", "en": "New terms" } });
    let operator = server.sign_in_default_operator().await;
    let response = operator.put("/operator/settings/legal-documents/terms", terms);
    response.await.expect_success();
    rename_seller(&server).await;
    save_profile(
        &server.buyer,
        "改名 花子",
        "カイメイ ハナコ",
        "080-1111-2222",
    )
    .await;
    server
        .clock
        .set_time("2027-04-20T03:00:00Z".parse().unwrap());

    assert_eq!(pages.len(), 5);
    assert_eq!(
        render_documents(&server.buyer, &purchase.order_id, "ja").await,
        pages
    );
}

#[tokio::test]
async fn uses_seller_details_at_time_of_issue() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    rename_seller(&server).await;
    purchase.advance_to("delivered").await;
    let invoice = render_latest_document(&purchase, "ja").await;
    assert_contains_text(&invoice, &["新社名株式会社"]);
}

#[tokio::test]
async fn keeps_documents_of_cancelled_order() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    purchase.cancel_order().await.expect_success();
    assert_eq!(
        select_column(&list_order_documents(&purchase).await, "kind"),
        json!(["quote", "contract", "receipt"])
    );
}
