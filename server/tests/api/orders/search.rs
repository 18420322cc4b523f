use serde_json::{Value, json};
use url::form_urlencoded::byte_serialize;

use super::fixtures::{SalesServer, save_profile, select_column};

async fn search_orders(server: &SalesServer, search: &str) -> Value {
    let query: String = byte_serialize(search.as_bytes()).collect();
    select_column(
        &server
            .get_as_operator(&format!("/orders?search={query}"))
            .await
            .expect_success()["items"],
        "orderNumber",
    )
}

#[tokio::test]
async fn finds_order_by_number_name_kana_phone_or_email_as_typed() {
    let server = SalesServer::start().await;
    server.create_purchase("awaiting_signature").await;
    let customer = server.sign_in_customer("mari.yoshida@example.com").await;
    save_profile(&customer, "𠮷田真理", "ヨシダ マリー", "080-2222-3333").await;
    server.place_order(&customer, None).await;
    for search in [
        "R100002",
        "ｒ１００００２",
        "100002",
        "𠮷田",
        "真理",
        "𠮷田　真理",
        "よしだ",
        "ﾏﾘｰ",
        "08022223333",
        "０８０ー２２２２",
        "+81 80-2222-3333",
        "3333",
        "Mari.Yoshida@example.com",
        "mari",
    ] {
        assert_eq!(
            search_orders(&server, search).await,
            json!(["R100002"]),
            "{search}"
        );
    }
}

#[tokio::test]
async fn treats_pattern_characters_as_text() {
    let server = SalesServer::start().await;
    server.create_purchase("awaiting_signature").await;
    for search in ["%", "_", "' OR 1=1", "x\0x"] {
        assert_eq!(search_orders(&server, search).await, json!([]), "{search}");
    }
}

#[tokio::test]
async fn lists_every_order_for_blank_search() {
    let server = SalesServer::start().await;
    server.create_purchase("awaiting_signature").await;
    assert_eq!(search_orders(&server, "　").await, json!(["R100001"]));
}

#[tokio::test]
async fn filters_by_status() {
    let server = SalesServer::start().await;
    server.create_purchase("confirmed").await;
    server.create_purchase("awaiting_signature").await;
    let page = server
        .get_as_operator("/orders?status=confirmed")
        .await
        .expect_success();
    assert_eq!(select_column(&page["items"], "paidJpy"), json!([50_000]));
}

#[tokio::test]
async fn names_unknown_status() {
    let server = SalesServer::start().await;
    server
        .get_as_operator("/orders?status=lost")
        .await
        .expect_invalid_field("status");
}
