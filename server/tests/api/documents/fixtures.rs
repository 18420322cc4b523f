use ruri_dev::api_client::{ApiClient, get_id};
use ruri_dev::seed::orders::get_text;
use serde_json::{Value, json};

use crate::orders::fixtures::{Purchase, SalesServer};

pub async fn list_documents(customer: &ApiClient, order_id: &str) -> Value {
    let path = format!("/documents?orderId={order_id}");
    customer.get(&path).await.expect_success()["documents"].take()
}

pub async fn list_order_documents(purchase: &Purchase<'_>) -> Value {
    list_documents(&purchase.customer, &purchase.order_id).await
}

pub async fn get_html(client: &ApiClient, path: &str) -> String {
    get_text(&client.get(path).await.expect_success()["html"]).to_owned()
}

/// Renders each of the order's documents, oldest first.
pub async fn render_documents(customer: &ApiClient, order_id: &str, language: &str) -> Vec<String> {
    let mut pages = Vec::new();
    for document in list_documents(customer, order_id).await.as_array().unwrap() {
        let path = format!("/documents/{}?language={language}", get_id(document));
        pages.push(get_html(customer, &path).await);
    }
    pages
}

pub async fn render_latest_document(purchase: &Purchase<'_>, language: &str) -> String {
    let mut pages = render_documents(&purchase.customer, &purchase.order_id, language).await;
    pages.pop().unwrap()
}

pub async fn rename_seller(server: &SalesServer) {
    let mut seller = server.anonymous.get("/seller").await.expect_success();
    seller["name"] = json!({ "ja": "新社名株式会社", "en": "Renamed Co., Ltd." });
    let operator = server.sign_in_default_operator().await;
    let request = json!({ "version": 1, "value": seller });
    let response = operator.put("/operator/settings/seller", request).await;
    response.expect_success();
}

/// Compares the text of the page's body, in which tags and whitespace become one space.
#[track_caller]
pub fn assert_contains_text(html: &str, expected_texts: &[&str]) {
    let (_, body) = html.split_once("<body>").unwrap();
    let text_nodes = body.split('<').filter_map(|part| part.split_once('>'));
    let words = text_nodes.flat_map(|(_, text)| text.split_whitespace());
    let text = Vec::from_iter(words).join(" ");
    for expected_text in expected_texts {
        assert!(
            text.contains(expected_text),
            "{expected_text} is not in {text}"
        );
    }
}
