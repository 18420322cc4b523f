use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::orders::fixtures::{SalesServer, get_referral_code, select_column};
use crate::reconciliation::fixtures::import_deposit_row;
use crate::shop::fixtures::ShopServer;

async fn list_sections(server: &SalesServer) -> Value {
    let queue = server.get_as_operator("/work-queue").await;
    queue.expect_success()["sections"].take()
}

#[tokio::test]
async fn omits_orders_that_wait_for_customer() {
    let server = SalesServer::start().await;
    server.create_purchase("balance_due").await;
    assert_eq!(server.list_work_kinds().await, json!([]));
}

#[tokio::test]
async fn counts_every_order_to_register_and_lists_five_oldest() {
    let server = SalesServer::start().await;
    for _ in 0..6 {
        server.create_purchase("confirmed").await;
    }
    let section = &list_sections(&server).await[0];
    assert_eq!(section["kind"], "orders_to_register");
    assert_eq!(section["itemCount"], 6);
    assert_eq!(
        select_column(&section["items"], "targetNumber"),
        json!(["R100001", "R100002", "R100003", "R100004", "R100005"])
    );
}

#[tokio::test]
async fn lists_delivery_to_schedule_once_it_has_address() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("paid_in_full").await;
    assert_eq!(server.list_work_kinds().await, json!([]));
    purchase
        .set_up_delivery(&json!("2027-04-15"))
        .await
        .expect_success();
    assert_eq!(
        server.list_work_kinds().await,
        json!(["deliveries_to_schedule"])
    );
}

#[tokio::test]
async fn lists_delivery_from_its_date_in_japan() {
    let server = SalesServer::start().await;
    server.create_purchase("delivery_scheduled").await;
    server
        .clock
        .set_time("2027-04-14T14:59:59Z".parse().unwrap());
    assert_eq!(server.list_work_kinds().await, json!([]));
    server.clock.advance_by(TimeDelta::seconds(1));
    assert_eq!(server.list_work_kinds().await, json!(["deliveries_due"]));
}

#[tokio::test]
async fn lists_transfer_after_its_deadline() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.start_transfer("deposit").await;
    assert_eq!(server.list_work_kinds().await, json!([]));
    server.clock.advance_by(TimeDelta::days(8));
    assert_eq!(server.list_work_kinds().await, json!(["overdue_transfers"]));
}

#[tokio::test]
async fn lists_unmatched_transfer() {
    let server = SalesServer::start().await;
    import_deposit_row(&server, "ﾔﾏﾀﾞ").await;
    assert_eq!(
        server.list_work_kinds().await,
        json!(["unmatched_transfers"])
    );
}

#[tokio::test]
async fn lists_refund_until_it_is_paid() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let refund = &purchase.cancel_order().await.expect_success()["refunds"][0];
    assert_eq!(server.list_work_kinds().await, json!(["refunds_to_decide"]));
    server.decide_refund(refund, 50_000).await.expect_success();
    assert_eq!(server.list_work_kinds().await, json!(["refunds_to_pay"]));
    server.pay_refund(refund).await.expect_success();
    assert_eq!(server.list_work_kinds().await, json!([]));
}

#[tokio::test]
async fn lists_both_rewards_of_delivered_referral() {
    let server = SalesServer::start().await;
    let code = get_referral_code(&server.sign_in_customer("referrer@example.com").await).await;
    let purchase = server.place_order(&server.buyer, Some(&code)).await;
    purchase.advance_to("delivered").await;
    let section = &list_sections(&server).await[0];
    assert_eq!(section["kind"], "rewards_to_pay");
    assert_eq!(
        select_column(&section["items"], "amountJpy"),
        json!([30_000, 30_000])
    );
}

#[tokio::test]
async fn lists_only_paid_shop_order() {
    let server = ShopServer::start().await;
    for status in ["awaiting_payment", "paid", "shipped"] {
        server.order_mugs(status).await;
    }
    let section = &list_sections(&server).await[0];
    assert_eq!(section["kind"], "shop_orders_to_ship");
    assert_eq!(
        select_column(&section["items"], "targetNumber"),
        json!(["S100002"])
    );
}
