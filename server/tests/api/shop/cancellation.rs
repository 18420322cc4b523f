use chrono::TimeDelta;
use serde_json::json;

use super::fixtures::{ShopServer, get_status};
use crate::orders::fixtures::{save_payout_account, select_fields};

async fn run_tasks_after(server: &ShopServer, delay: TimeDelta) {
    server.clock.advance_by(delay);
    server.run_scheduled_tasks().await;
}

#[tokio::test]
async fn releases_stock_once_for_repeated_cancellation() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    purchase.cancel_order().await.expect_success();
    purchase.cancel_order().await.expect_success();
    run_tasks_after(&server, TimeDelta::hours(1)).await;
    assert_eq!(server.get_stock(&server.mug).await, 20);
}

#[tokio::test]
async fn opens_refund_when_paid_order_is_cancelled() {
    let server = ShopServer::start().await;
    let order = server
        .order_mugs("paid")
        .await
        .cancel_order()
        .await
        .expect_success();
    assert_eq!(
        select_fields(&order["refunds"][0], &["status", "amountJpy"]),
        json!(["to_decide", 4660])
    );
    assert_eq!(order["needsPayoutAccount"], true);
}

#[tokio::test]
async fn keeps_order_cancelled_when_its_refund_is_paid() {
    let server = ShopServer::start().await;
    save_payout_account(&server.buyer).await;
    let purchase = server.order_mugs("paid").await;
    let refund = &purchase.cancel_order().await.expect_success()["refunds"][0];
    server.decide_refund(refund, 4660).await.expect_success();
    server.pay_refund(refund).await.expect_success();
    let order = purchase.get_order().await;
    assert_eq!(
        select_fields(&order, &["status", "paidJpy"]),
        json!(["cancelled", 0])
    );
}

#[tokio::test]
async fn fails_pending_transfer_on_cancellation() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    purchase.start_transfer().await;
    let order = purchase.cancel_order().await.expect_success();
    assert_eq!(order["payments"][0]["failureReason"], "order_cancelled");
}

#[tokio::test]
async fn refuses_cancellation_after_shipping() {
    let server = ShopServer::start().await;
    let response = server.order_mugs("shipped").await.cancel_order().await;
    response.expect_problem(409, "invalid_shop_order_status");
}

#[tokio::test]
async fn mails_reason_of_operator_cancellation() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("paid").await;
    let response = purchase.post_as_operator("cancellation", json!({ "reason": "Damaged stock" }));
    assert_eq!(response.await.expect_success()["cancelledBy"], "operator");
    assert!(server.list_buyer_mail("キャンセル").await[0].contains("Damaged stock"));
}

#[tokio::test]
async fn expires_order_at_30_minutes() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    purchase.create_payment().await.expect_success();
    run_tasks_after(&server, TimeDelta::seconds(1799)).await;
    assert_eq!(get_status(&purchase).await, "awaiting_payment");
    run_tasks_after(&server, TimeDelta::seconds(1)).await;
    assert_eq!(purchase.get_order().await["cancelledBy"], "system");
    assert_eq!(server.get_stock(&server.mug).await, 20);
}

#[tokio::test]
async fn keeps_order_with_pending_transfer() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    purchase.start_transfer().await;
    run_tasks_after(&server, TimeDelta::days(8)).await;
    assert_eq!(get_status(&purchase).await, "awaiting_payment");
}

#[tokio::test]
async fn restarts_reservation_period_at_declined_payment() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    server.clock.advance_by(TimeDelta::minutes(20));
    purchase.pay_by_card("test_declined").await.expect_success();
    run_tasks_after(&server, TimeDelta::minutes(29)).await;
    assert_eq!(
        purchase.get_order().await["expiresAt"],
        "2027-04-01T03:50:00Z"
    );
}

#[tokio::test]
async fn refuses_payment_of_expired_order() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("awaiting_payment").await;
    run_tasks_after(&server, TimeDelta::minutes(30)).await;
    purchase
        .create_payment()
        .await
        .expect_problem(409, "payment_not_due");
}

#[tokio::test]
async fn blocks_account_deletion_until_delivery() {
    let server = ShopServer::start().await;
    let purchase = server.order_mugs("shipped").await;
    let response = server.buyer.delete("/me").await;
    response.expect_problem(409, "deletion_blocked_by_shop_order");
    purchase.advance_to("delivered").await;
    server.buyer.delete("/me").await.expect_success();
}
