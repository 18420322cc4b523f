use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{ShopServer, create_checkout_request};
use crate::orders::fixtures::{select_column, select_fields};

#[tokio::test]
async fn reserves_stock_in_order_that_awaits_payment() {
    let server = ShopServer::start().await;
    let order = server
        .order_mugs("awaiting_payment")
        .await
        .get_order()
        .await;
    assert_eq!(
        select_fields(
            &order,
            &["orderNumber", "shippingJpy", "totalJpy", "expiresAt"]
        ),
        json!(["S100001", 660, 4660, "2027-04-01T03:30:00Z"])
    );
    assert_eq!(server.get_stock(&server.mug).await, 18);
}

#[tokio::test]
async fn merges_duplicate_lines() {
    let server = ShopServer::start().await;
    let request = create_checkout_request(&[(&server.mug, 4), (&server.mug, 6)]);
    let order = server.submit_checkout(request).await.expect_success();
    assert_eq!(select_column(&order["items"], "quantity"), json!([10]));
}

#[tokio::test]
async fn checks_stock_against_merged_quantity() {
    let server = ShopServer::start().await;
    let cap = server.create_cap(1).await;
    let request = create_checkout_request(&[(&cap, 1), (&cap, 1)]);
    server
        .submit_checkout(request)
        .await
        .expect_problem(409, "stock_shortfall");
}

#[tokio::test]
async fn refuses_quantities_outside_limits() {
    let server = ShopServer::start().await;
    let max_integer = i64::from(i32::MAX);
    for quantities in [
        &[][..],
        &[0],
        &[11],
        &[6, 5],
        &[3, -1],
        &[1, max_integer],
        &[1; 101],
    ] {
        let lines = quantities
            .iter()
            .map(|quantity| json!({ "productId": server.mug["id"], "quantity": quantity }));
        let request = server.create_mug_request(json!({ "items": Value::from_iter(lines) }));
        server
            .submit_checkout(request)
            .await
            .expect_invalid_field("items");
    }
}

#[tokio::test]
async fn refuses_invalid_destination() {
    let server = ShopServer::start().await;
    for (field, value) in [
        ("recipientName", " "),
        ("phone", "123"),
        ("address.postcode", "12"),
    ] {
        let mut request = server.create_mug_request(json!({}));
        *request
            .pointer_mut(&format!("/{}", field.replace('.', "/")))
            .unwrap() = json!(value);
        server
            .submit_checkout(request)
            .await
            .expect_invalid_field(field);
    }
}

#[tokio::test]
async fn ships_to_remote_island_typed_in_full_width() {
    let server = ShopServer::start().await;
    let address = json!({ "postcode": "〒１００－２１０１", "prefecture": "東京都", "city": "小笠原村", "street": "父島0-1" });
    let request =
        server.create_mug_request(json!({ "address": address, "phone": "０９０１２３４５６７８" }));
    let destination = server.submit_checkout(request).await.expect_success()["destination"].take();
    assert_eq!(destination["address"]["postcode"], "1002101");
    assert_eq!(destination["phone"], "090-1234-5678");
}

#[tokio::test]
async fn names_short_products_and_reserves_nothing() {
    let server = ShopServer::start().await;
    let cap = server.create_cap(1).await;
    let unknown_product = json!({ "id": Uuid::nil(), "priceJpy": 1 });
    let request = create_checkout_request(&[(&server.mug, 1), (&cap, 2), (&unknown_product, 1)]);
    let problem = server
        .submit_checkout(request)
        .await
        .expect_problem(409, "stock_shortfall");
    assert_eq!(
        problem["parameters"]["productIds"],
        json!([cap["id"], Uuid::nil()])
    );
    assert_eq!(server.get_stock(&server.mug).await, 20);
}

#[tokio::test]
async fn refuses_inactive_product() {
    let server = ShopServer::start().await;
    server
        .update_mug(json!({ "isActive": false }))
        .await
        .expect_success();
    let response = server
        .submit_checkout(server.create_mug_request(json!({})))
        .await;
    response.expect_problem(409, "stock_shortfall");
}

#[tokio::test]
async fn refuses_changed_total_and_reserves_nothing() {
    let server = ShopServer::start().await;
    server
        .update_mug(json!({ "priceJpy": 2100 }))
        .await
        .expect_success();
    let response = server
        .submit_checkout(server.create_mug_request(json!({})))
        .await;
    assert_eq!(
        response.expect_problem(409, "shop_total_changed")["parameters"],
        json!({ "totalJpy": 4860, "differenceJpy": 200 })
    );
    assert_eq!(server.get_stock(&server.mug).await, 20);
}

#[tokio::test]
async fn returns_same_order_for_repeated_key_after_last_unit_is_reserved() {
    let server = ShopServer::start().await;
    let request = create_checkout_request(&[(&server.create_cap(1).await, 1)]);
    let order = server
        .submit_checkout(request.clone())
        .await
        .expect_success();
    assert_eq!(
        server.submit_checkout(request).await.expect_success(),
        order
    );
}

#[tokio::test]
async fn refuses_repeated_key_with_different_parameters() {
    let server = ShopServer::start().await;
    let request = server.create_mug_request(json!({}));
    server
        .submit_checkout(request.clone())
        .await
        .expect_success();
    for (pointer, value) in [
        ("/items/0/quantity", json!(3)),
        ("/address/street", json!("千代田0-2")),
        ("/expectedTotalJpy", json!(1)),
    ] {
        let mut request = request.clone();
        *request.pointer_mut(pointer).unwrap() = value;
        server
            .submit_checkout(request)
            .await
            .expect_problem(409, "idempotency_key_reused");
    }
}

#[tokio::test]
async fn allows_fourth_order_only_after_one_is_paid() {
    let server = ShopServer::start().await;
    let first_purchase = server.order_mugs("awaiting_payment").await;
    server.order_mugs("awaiting_payment").await;
    server.order_mugs("awaiting_payment").await;
    let request = server.create_mug_request(json!({}));
    let response = server.submit_checkout(request.clone()).await;
    response.expect_problem(409, "too_many_unpaid_shop_orders");
    first_purchase.advance_to("paid").await;
    server.submit_checkout(request).await.expect_success();
}

#[tokio::test]
async fn requires_session() {
    let server = ShopServer::start().await;
    let request = server.create_mug_request(json!({}));
    let response = server.anonymous.post("/shop-orders", request).await;
    response.expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn pages_own_orders_newest_first() {
    let server = ShopServer::start().await;
    server.order_mugs("paid").await;
    let newest = server.order_mugs("awaiting_payment").await;
    let first_page = server
        .buyer
        .get("/shop-orders?limit=1")
        .await
        .expect_success();
    assert_eq!(first_page["nextCursor"], newest.order_id);
    let path = format!("/shop-orders?cursor={}", newest.order_id);
    let second_page = server.buyer.get(&path).await.expect_success();
    assert_eq!(
        select_column(&second_page["items"], "status"),
        json!(["paid"])
    );
}

#[tokio::test]
async fn hides_order_from_another_customer() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    let other = server.sign_in_customer("other@example.com").await;
    let payment = json!({ "orderId": purchase.order_id, "kind": "shop", "idempotencyKey": "key" });
    for response in [
        other.get(&purchase.get_path()).await,
        other
            .post(&format!("{}/cancel", purchase.get_path()), json!({}))
            .await,
        other.post("/payments", payment).await,
    ] {
        response.expect_problem(404, "not_found");
    }
    assert_eq!(
        other.get("/shop-orders").await.expect_success()["items"],
        json!([])
    );
}
