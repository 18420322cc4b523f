use chrono::TimeDelta;
use serde_json::json;

use super::fixtures::{SalesServer, get_next_step, save_payout_account};

#[tokio::test]
async fn names_action_actor_and_date_in_each_status() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    for (status, expected_step) in [
        (
            "awaiting_signature",
            json!(["sign_contract", "customer", "2027-04-08"]),
        ),
        (
            "awaiting_deposit",
            json!(["pay_deposit", "customer", "2027-04-08"]),
        ),
        (
            "confirmed",
            json!(["send_documents", "customer", "2027-04-15"]),
        ),
        (
            "balance_due",
            json!(["pay_balance", "customer", "2027-04-08"]),
        ),
        (
            "paid_in_full",
            json!(["set_up_delivery", "customer", "2027-04-08"]),
        ),
        (
            "delivery_scheduled",
            json!(["deliver_vehicle", "ruri", "2027-04-15"]),
        ),
        (
            "delivered",
            json!(["inspect_vehicle", "customer", "2027-04-08"]),
        ),
    ] {
        purchase.advance_to(status).await;
        assert_eq!(get_next_step(&purchase).await, expected_step);
    }
}

#[tokio::test]
async fn asks_to_complete_transfer_by_its_deadline() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    server.clock.advance_by(TimeDelta::days(2));
    purchase.start_transfer("deposit").await;
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["complete_transfer", "customer", "2027-04-10"])
    );
}

#[tokio::test]
async fn waits_for_ruri_while_card_is_pending() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.start_card_payment("deposit").await;
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["verify_payment", "ruri", "2027-04-02"])
    );
}

#[tokio::test]
async fn waits_for_ruri_once_date_is_chosen() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("paid_in_full").await;
    purchase
        .set_up_delivery(&json!("2027-04-15"))
        .await
        .expect_success();
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["schedule_delivery", "ruri", "2027-04-04"])
    );
}

#[tokio::test]
async fn follows_refund_from_payout_account_to_payment() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let order = purchase.cancel_order().await.expect_success();
    assert_eq!(order["needsPayoutAccount"], true);
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["add_payout_account", "customer", "2027-04-15"])
    );
    save_payout_account(&server.buyer).await;
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["decide_refund", "ruri", "2027-04-15"])
    );
    server
        .decide_refund(&order["refunds"][0], 50_000)
        .await
        .expect_success();
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["pay_refund", "ruri", "2027-04-15"])
    );
}

#[tokio::test]
async fn includes_next_step_in_order_list() {
    let server = SalesServer::start().await;
    server.create_purchase("balance_due").await;
    let page = server.buyer.get("/orders").await.expect_success();
    assert_eq!(
        page["items"][0]["nextStep"],
        json!({ "action": "pay_balance", "actor": "customer", "dueDate": "2027-04-08" })
    );
}
