use chrono::TimeDelta;
use ruri_dev::seed::payments::{abandon_payment, confirm_card};
use serde_json::json;

use super::fixtures::{SalesServer, get_totals, list_refunds, select_column, select_fields};

#[tokio::test]
async fn records_who_cancelled_and_why() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let request = json!({ "reason": "Changed my mind" });
    let order = server
        .buyer
        .post(&purchase.get_path("/cancel"), request)
        .await
        .expect_success();
    assert_eq!(order["cancelledReason"], "Changed my mind");
    assert_eq!(
        order["events"][1],
        json!({ "status": "cancelled", "actor": "customer", "reason": "Changed my mind", "createdAt": "2027-04-01T03:00:00Z" })
    );
}

#[tokio::test]
async fn changes_nothing_on_repeated_cancellation() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let order = purchase.cancel_order().await.expect_success();
    assert_eq!(purchase.cancel_order().await.expect_success(), order);
}

#[tokio::test]
async fn refuses_cancellation_once_paid_in_full() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("paid_in_full").await;
    purchase
        .cancel_order()
        .await
        .expect_problem(409, "invalid_order_status");
    purchase
        .post_as_operator("cancellation", json!({ "reason": "Recall" }))
        .await
        .expect_problem(409, "invalid_order_status");
}

#[tokio::test]
async fn requires_reason_from_operator() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let response = purchase.post_as_operator("cancellation", json!({})).await;
    response.expect_invalid_field("reason");
}

#[tokio::test]
async fn shows_customer_reason_of_operator() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let request = json!({ "reason": "Recall" });
    let response = purchase.post_as_operator("cancellation", request).await;
    response.expect_success();
    assert_eq!(purchase.get_order().await["cancelledReason"], "Recall");
}

#[tokio::test]
async fn fails_pending_payment_and_opens_refunds_for_money_received() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    purchase.pay_by_transfer("balance", 2_000_000).await;
    let order = purchase.cancel_order().await.expect_success();
    assert_eq!(
        select_column(&order["payments"], "status"),
        json!(["succeeded", "failed"])
    );
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 50_000], ["to_decide", 2_000_000]])
    );
}

#[tokio::test]
async fn opens_refund_for_transfer_that_arrives_after_cancellation() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    purchase.cancel_order().await.expect_success();
    purchase.record_transfer(&payment, 50_000).await;
    assert_eq!(get_totals(&purchase).await, json!(["cancelled", 50_000, 0]));
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 50_000]])
    );
}

#[tokio::test]
async fn cancels_pending_card_charge_at_provider() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.start_card_payment("deposit").await;
    purchase.cancel_order().await.expect_success();
    server.run_scheduled_tasks().await;
    server.clock.advance_by(TimeDelta::minutes(1));
    assert_eq!(server.list_charges().await, [0; 0]);
}

#[tokio::test]
async fn charges_nothing_for_confirmation_after_cancellation() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.open_payment("deposit").await;
    purchase.cancel_order().await.expect_success();
    let response = confirm_card(&server.buyer, &payment, "test_succeeded").await;
    assert_eq!(
        response.expect_success()["failureReason"],
        "order_cancelled"
    );
    assert_eq!(server.list_charges().await, [0; 0]);
}

#[tokio::test]
async fn cancels_unsigned_order_after_exactly_seven_days() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    server
        .clock
        .advance_by(TimeDelta::days(7) - TimeDelta::seconds(1));
    server.run_scheduled_tasks().await;
    assert_eq!(purchase.get_order().await["status"], "awaiting_signature");
    server.clock.advance_by(TimeDelta::seconds(1));
    server.run_scheduled_tasks().await;
    assert_eq!(
        select_fields(
            &purchase.get_order().await["events"][1],
            &["status", "actor"]
        ),
        json!(["cancelled", "system"])
    );
}

#[tokio::test]
async fn cancels_order_whose_deposit_is_unconfirmed_seven_days_after_signing() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    server.clock.advance_by(TimeDelta::days(3));
    purchase.advance_to("awaiting_deposit").await;
    purchase.open_payment("deposit").await;
    assert_eq!(
        purchase.get_order().await["expiresAt"],
        "2027-04-11T03:00:00Z"
    );
    server.clock.advance_by(TimeDelta::days(7));
    server.run_scheduled_tasks().await;
    assert_eq!(purchase.get_order().await["status"], "cancelled");
}

#[tokio::test]
async fn allows_one_day_for_new_deposit_after_late_abandonment() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    server.clock.advance_by(TimeDelta::days(10));
    abandon_payment(&server.buyer, &payment)
        .await
        .expect_success();
    server.run_scheduled_tasks().await;
    assert_eq!(
        select_fields(&purchase.get_order().await, &["status", "expiresAt"]),
        json!(["awaiting_deposit", "2027-04-12T03:00:00Z"])
    );
}

#[tokio::test]
async fn keeps_expiry_when_unconfirmed_deposit_is_abandoned() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    server.clock.advance_by(TimeDelta::hours(167));
    let payment = purchase.open_payment("deposit").await;
    abandon_payment(&server.buyer, &payment)
        .await
        .expect_success();
    assert_eq!(
        purchase.get_order().await["expiresAt"],
        "2027-04-08T03:00:00Z"
    );
}
