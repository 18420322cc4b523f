use ruri_dev::api_client::get_id;

use super::fixtures::{get_html, list_order_documents};
use crate::orders::fixtures::SalesServer;

#[tokio::test]
async fn hides_documents_from_another_customer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let documents = list_order_documents(&purchase).await;
    let other_customer = server.sign_in_customer("other@example.com").await;
    for path in [
        format!("/documents?orderId={}", purchase.order_id),
        format!("/documents/{}", get_id(&documents[1])),
        format!("/quotes/{}/document", get_id(&server.save_quote().await)),
    ] {
        other_customer
            .get(&path)
            .await
            .expect_problem(404, "not_found");
        assert_eq!(server.anonymous.get(&path).await.status, 401, "{path}");
    }
}

#[tokio::test]
async fn lists_customer_documents_for_operator() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let path = format!("/documents?orderId={}", purchase.order_id);
    assert_eq!(
        server.get_as_operator(&path).await.expect_success()["documents"],
        list_order_documents(&purchase).await
    );
}

#[tokio::test]
async fn renders_same_page_for_operator() {
    let server = SalesServer::start().await;
    let documents = list_order_documents(&server.create_purchase("awaiting_deposit").await).await;
    let path = format!("/documents/{}", get_id(&documents[1]));
    assert_eq!(
        server.get_as_operator(&path).await.expect_success()["html"],
        get_html(&server.buyer, &path).await
    );
}
