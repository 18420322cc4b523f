use chrono::TimeDelta;
use futures::future::join_all;
use ruri_dev::api_client::{ApiClient, ApiResponse};
use ruri_dev::seed::payments::confirm_card;
use serde_json::{Value, json};

use super::fixtures::{ShopPurchase, ShopServer, create_checkout_request, get_status};
use crate::orders::fixtures::select_column;

const LOCK_SHOP_ORDERS: &str = "SELECT FROM shop_orders FOR UPDATE";

async fn sign_in_customers(server: &ShopServer, count: usize) -> Vec<ApiClient> {
    let mut customers = Vec::new();
    for index in 0..count {
        customers.push(
            server
                .sign_in_customer(&format!("buyer{index}@example.com"))
                .await,
        );
    }
    customers
}

fn count_code(responses: &[ApiResponse], code: &str) -> usize {
    responses
        .iter()
        .filter(|response| response.body["code"] == code)
        .count()
}

/// Returns an order that is due to expire, and its unconfirmed payment.
async fn create_expiring_order(server: &ShopServer) -> (ShopPurchase<'_>, Value) {
    let purchase = server.order_mugs("awaiting_payment").await;
    let payment = purchase.create_payment().await.expect_success();
    server.clock.advance_by(TimeDelta::minutes(30));
    (purchase, payment)
}

#[tokio::test]
async fn sells_last_unit_once_to_50_concurrent_checkouts() {
    let server = ShopServer::start().await;
    let cap = server.create_cap(1).await;
    let customers = sign_in_customers(&server, 50).await;
    let checkouts = customers
        .iter()
        .map(|customer| customer.post("/shop-orders", create_checkout_request(&[(&cap, 1)])));
    let responses = join_all(checkouts).await;
    assert_eq!(count_code(&responses, "stock_shortfall"), 49);
    let orders = server
        .get_as_operator("/shop-orders")
        .await
        .expect_success();
    assert_eq!(select_column(&orders["items"], "totalJpy"), json!([3660]));
    assert_eq!(server.get_stock(&cap).await, 0);
}

#[tokio::test]
async fn completes_checkouts_and_cancellations_with_products_in_opposite_order() {
    let server = ShopServer::start().await;
    let cap = server.create_cap(20).await;
    let customers = sign_in_customers(&server, 20).await;
    let purchases = customers.iter().enumerate().map(async |(index, customer)| {
        let mut items = [(&server.mug, 1), (&cap, 1)];
        items.rotate_left(index % 2);
        let purchase = ShopPurchase::place_order(&server, customer, &items).await;
        if index < 8 {
            purchase.cancel_order().await.expect_success();
        }
    });
    join_all(purchases).await;
    assert_eq!(server.get_stock(&server.mug).await, 8);
    assert_eq!(server.get_stock(&cap).await, 8);
}

#[tokio::test]
async fn creates_one_order_for_concurrent_requests_with_one_key() {
    let server = ShopServer::start().await;
    let request = server.create_mug_request(json!({}));
    for response in join_all((0..8).map(|_| server.submit_checkout(request.clone()))).await {
        assert_eq!(response.expect_success()["orderNumber"], "S100001");
    }
    assert_eq!(server.get_stock(&server.mug).await, 18);
}

#[tokio::test]
async fn limits_concurrent_unpaid_orders_to_three() {
    let server = ShopServer::start().await;
    let checkouts = (0..8).map(|_| server.submit_checkout(server.create_mug_request(json!({}))));
    assert_eq!(
        count_code(&join_all(checkouts).await, "too_many_unpaid_shop_orders"),
        5
    );
    assert_eq!(server.get_stock(&server.mug).await, 14);
}

#[tokio::test]
async fn keeps_order_when_expiry_waits_behind_payment() {
    let server = ShopServer::start().await;
    let (purchase, payment) = create_expiring_order(&server).await;
    let locks = server.hold_locks(LOCK_SHOP_ORDERS).await;
    let confirmation = confirm_card(&server.buyer, &payment, "test_succeeded");
    server
        .run_in_lock_order(locks, confirmation, server.run_scheduled_tasks())
        .await;
    assert_eq!(get_status(&purchase).await, "paid");
    assert_eq!(server.get_stock(&server.mug).await, 18);
}

#[tokio::test]
async fn charges_nothing_when_payment_waits_behind_expiry() {
    let server = ShopServer::start().await;
    let (_, payment) = create_expiring_order(&server).await;
    let locks = server.hold_locks(LOCK_SHOP_ORDERS).await;
    let confirmation = confirm_card(&server.buyer, &payment, "test_succeeded");
    let expiry = server.run_scheduled_tasks();
    let ((), response) = server.run_in_lock_order(locks, expiry, confirmation).await;
    assert_eq!(
        response.expect_success()["failureReason"],
        "order_cancelled"
    );
    assert_eq!(server.list_charges().await, [0; 0]);
    assert_eq!(server.get_stock(&server.mug).await, 20);
}

#[tokio::test]
async fn releases_stock_once_when_expiry_waits_behind_cancellation() {
    let server = ShopServer::start().await;
    let (purchase, _) = create_expiring_order(&server).await;
    let locks = server.hold_locks(LOCK_SHOP_ORDERS).await;
    let expiry = server.run_scheduled_tasks();
    server
        .run_in_lock_order(locks, purchase.cancel_order(), expiry)
        .await;
    assert_eq!(server.get_stock(&server.mug).await, 20);
}

#[tokio::test]
async fn refuses_cancellation_that_waits_behind_shipment() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    let locks = server.hold_locks(LOCK_SHOP_ORDERS).await;
    let (shipment, cancellation) = (purchase.ship_order("1"), purchase.cancel_order());
    let (_, response) = server
        .run_in_lock_order(locks, shipment, cancellation)
        .await;
    response.expect_problem(409, "invalid_shop_order_status");
}

#[tokio::test]
async fn refuses_account_deletion_that_waits_behind_checkout() {
    let server = ShopServer::start().await;
    let locks = server.hold_locks("SELECT FROM products FOR UPDATE").await;
    let checkout = server.submit_checkout(server.create_mug_request(json!({})));
    let (_, response) = server
        .run_in_lock_order(locks, checkout, server.buyer.delete("/me"))
        .await;
    response.expect_problem(409, "deletion_blocked_by_shop_order");
}
