use ruri_dev::api_client::ApiResponse;
use serde_json::{Value, json};

use super::fixtures::{ShopServer, create_product_request, get_product_path};
use crate::orders::fixtures::{select_column, select_fields};
use crate::support::TestServer;

async fn adjust_stock(server: &ShopServer, change: i64) -> ApiResponse {
    let path = format!("{}/stock-adjustments", get_product_path(&server.mug));
    let request =
        json!({ "version": server.mug["version"], "change": change, "reason": "Stocktake" });
    server.operator.post(&path, request).await
}

async fn list_public_products(server: &ShopServer) -> Value {
    server.anonymous.get("/products").await.expect_success()["items"].take()
}

#[tokio::test]
async fn lists_products_newest_first_without_session() {
    let server = ShopServer::start().await;
    server.create_cap(0).await;
    let products = list_public_products(&server).await;
    assert_eq!(select_column(&products, "priceJpy"), json!([3000, 2000]));
    assert_eq!(select_column(&products, "stock"), json!([0, 20]));
}

#[tokio::test]
async fn shows_inactive_product_only_to_operators() {
    let server = ShopServer::start().await;
    server
        .update_mug(json!({ "isActive": false }))
        .await
        .expect_success();
    assert_eq!(list_public_products(&server).await, json!([]));
    assert_eq!(server.get_stock(&server.mug).await, 20);
}

#[tokio::test]
async fn refuses_invalid_product_fields() {
    let server = ShopServer::start().await;
    for (field, overrides) in [
        ("priceJpy", json!({ "priceJpy": 0 })),
        ("priceJpy", json!({ "priceJpy": -1 })),
        ("imageKeys", json!({ "imageKeys": [] })),
        (
            "imageKeys",
            json!({ "imageKeys": vec!["public/a.webp"; 5] }),
        ),
        ("imageKeys[0]", json!({ "imageKeys": ["signatures/a.png"] })),
        ("name.ja", json!({ "name": { "ja": " ", "en": "Mug" } })),
        ("category", json!({ "category": "food" })),
    ] {
        let request = create_product_request(overrides);
        let response = server.operator.post("/operator/products", request).await;
        response.expect_invalid_field(field);
    }
}

#[tokio::test]
async fn refuses_product_update_with_stale_version() {
    let server = ShopServer::start().await;
    server
        .update_mug(json!({ "priceJpy": 2100 }))
        .await
        .expect_success();
    let response = server.update_mug(json!({ "priceJpy": 2200 })).await;
    response.expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn keeps_stock_and_order_price_when_product_is_updated_after_sale() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    let product = server
        .update_mug(json!({ "priceJpy": 2100 }))
        .await
        .expect_success();
    assert_eq!(
        select_fields(&product, &["priceJpy", "stock"]),
        json!([2100, 18])
    );
    assert_eq!(purchase.get_order().await["items"][0]["priceJpy"], 2000);
}

#[tokio::test]
async fn deletes_product_without_orders() {
    let server = ShopServer::start().await;
    let path = get_product_path(&server.mug);
    server.operator.delete(&path).await.expect_success();
    server
        .update_mug(json!({}))
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn refuses_deletion_of_ordered_product() {
    let server = ShopServer::start().await;
    server.order_mugs("awaiting_payment").await;
    let response = server.operator.delete(&get_product_path(&server.mug)).await;
    response.expect_problem(409, "product_has_orders");
}

#[tokio::test]
async fn adjusts_stock_relative_to_sales_since_loading() {
    let server = ShopServer::start().await;
    server.order_mugs("paid").await;
    adjust_stock(&server, 5).await.expect_success();
    assert_eq!(server.get_stock(&server.mug).await, 23);
}

#[tokio::test]
async fn counts_repeated_stock_adjustment_once() {
    let server = ShopServer::start().await;
    adjust_stock(&server, -20).await.expect_success();
    adjust_stock(&server, -20)
        .await
        .expect_problem(409, "version_conflict");
    assert_eq!(server.get_stock(&server.mug).await, 0);
}

#[tokio::test]
async fn refuses_adjustment_that_leaves_stock_range() {
    let server = ShopServer::start().await;
    for change in [-21, 999_981, i32::MAX.into()] {
        adjust_stock(&server, change)
            .await
            .expect_problem(422, "stock_out_of_range");
    }
}

#[tokio::test]
async fn audits_stock_adjustment_with_its_reason() {
    let server = ShopServer::start().await;
    adjust_stock(&server, -3).await.expect_success();
    let page = server
        .get_as_operator("/audit-entries")
        .await
        .expect_success();
    assert_eq!(
        select_fields(&page["items"][0], &["action", "details"]),
        json!(["adjust_stock", { "change": -3, "stock": 17, "reason": "Stocktake" }])
    );
}

#[tokio::test]
async fn offers_saved_shipping_fee_in_terms() {
    let server = ShopServer::start().await;
    let path = "/operator/shipping-fee";
    let mut fee = server.operator.get(path).await.expect_success()["shippingFee"].take();
    fee["value"]["amountJpy"] = json!(880);
    server.operator.put(path, fee).await.expect_success();
    let terms = server.anonymous.get("/shop-terms").await.expect_success();
    assert_eq!(terms["shippingJpy"], 880);
}

#[tokio::test]
async fn reports_unset_shipping_fee() {
    let server = TestServer::start().await;
    let response = server.anonymous.get("/shop-terms").await;
    response.expect_problem(409, "settings_missing");
}
