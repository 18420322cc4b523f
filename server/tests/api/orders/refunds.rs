use ruri_dev::api_client::get_id;
use ruri_server::orders::{DeletionBlocker, find_deletion_blocker};
use serde_json::{Value, json};

use super::fixtures::{
    Purchase, SalesServer, get_totals, list_refunds, save_payout_account, select_fields,
};

async fn cancel_for_refund(purchase: &Purchase<'_>) -> Value {
    purchase.cancel_order().await.expect_success()["refunds"][0].clone()
}

#[tokio::test]
async fn marks_payment_refunded_when_whole_refund_is_paid() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let refund = cancel_for_refund(&purchase).await;
    server.decide_refund(&refund, 50_000).await.expect_success();
    assert_eq!(get_totals(&purchase).await, json!(["cancelled", 50_000, 0]));
    server.pay_refund(&refund).await.expect_success();
    assert_eq!(get_totals(&purchase).await, json!(["cancelled", 0, 0]));
    assert_eq!(
        purchase.get_order().await["payments"][0]["status"],
        "refunded"
    );
}

#[tokio::test]
async fn keeps_rest_of_partly_approved_refund() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let refund = cancel_for_refund(&purchase).await;
    server.decide_refund(&refund, 30_000).await.expect_success();
    server.pay_refund(&refund).await.expect_success();
    assert_eq!(get_totals(&purchase).await, json!(["cancelled", 20_000, 0]));
    assert_eq!(list_refunds(&purchase).await, json!([["paid", 50_000]]));
}

#[tokio::test]
async fn shows_customer_reason_of_declined_refund() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    server
        .decide_refund(&cancel_for_refund(&purchase).await, 0)
        .await
        .expect_success();
    assert_eq!(
        select_fields(
            &purchase.get_order().await["refunds"][0],
            &["status", "reason"]
        ),
        json!(["declined", "Registration costs"])
    );
}

#[tokio::test]
async fn names_invalid_field_of_decision() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let refund = cancel_for_refund(&purchase).await;
    server
        .decide_refund(&refund, 50_001)
        .await
        .expect_invalid_field("approvedJpy");
    let path = format!("/refunds/{}/decision", get_id(&refund));
    server
        .post_as_operator(
            &path,
            json!({ "expectedAmountJpy": 50_000, "approvedJpy": 0 }),
        )
        .await
        .expect_invalid_field("reason");
}

#[tokio::test]
async fn refuses_second_decision() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let refund = cancel_for_refund(&purchase).await;
    server.decide_refund(&refund, 50_000).await.expect_success();
    server
        .decide_refund(&refund, 0)
        .await
        .expect_problem(409, "refund_already_decided");
}

#[tokio::test]
async fn refuses_decision_on_amount_that_has_grown() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.pay_by_transfer("deposit", 60_000).await;
    let refund = &purchase.get_order().await["refunds"][0];
    purchase.cancel_order().await.expect_success();
    let problem = server
        .decide_refund(refund, 10_000)
        .await
        .expect_problem(409, "refund_amount_changed");
    assert_eq!(problem["parameters"]["amountJpy"], 60_000);
}

#[tokio::test]
async fn opens_refund_for_rest_after_overpayment_was_returned() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.pay_by_transfer("deposit", 60_000).await;
    let refund = &purchase.get_order().await["refunds"][0];
    server.decide_refund(refund, 10_000).await.expect_success();
    server.pay_refund(refund).await.expect_success();
    assert_eq!(
        get_totals(&purchase).await,
        json!(["confirmed", 50_000, 4_750_000])
    );
    purchase.cancel_order().await.expect_success();
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["paid", 10_000], ["to_decide", 50_000]])
    );
}

#[tokio::test]
async fn refuses_payout_before_approval() {
    let server = SalesServer::start().await;
    let refund = cancel_for_refund(&server.create_purchase("confirmed").await).await;
    let response = server.pay_refund(&refund).await;
    response.expect_problem(409, "refund_not_approved");
}

#[tokio::test]
async fn pays_refund_once_for_concurrent_requests() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let refund = cancel_for_refund(&purchase).await;
    server.decide_refund(&refund, 50_000).await.expect_success();
    let locks = server.hold_locks("SELECT FROM orders FOR UPDATE").await;
    let (first, second) = server
        .run_in_lock_order(
            locks,
            server.pay_refund(&refund),
            server.pay_refund(&refund),
        )
        .await;
    first.expect_success();
    second.expect_problem(409, "refund_not_approved");
    assert_eq!(purchase.get_order().await["paidJpy"], 0);
}

#[tokio::test]
async fn lists_refunds_by_status_with_payout_account() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    cancel_for_refund(&purchase).await;
    save_payout_account(&server.buyer).await;
    let page = server
        .get_as_operator("/refunds?status=to_decide")
        .await
        .expect_success();
    assert_eq!(
        page["items"][0]["payoutAccount"]["accountNumber"],
        "7654321"
    );
    assert_eq!(
        server
            .get_as_operator("/refunds?status=approved")
            .await
            .body["items"],
        json!([])
    );
}

#[tokio::test]
async fn blocks_account_deletion_until_refund_is_paid() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let user_id = serde_json::from_value(purchase.get_order().await["userId"].clone()).unwrap();
    let find_blocker = async || {
        let mut connection = server.state.pool.acquire().await.unwrap();
        find_deletion_blocker(&mut connection, user_id)
            .await
            .unwrap()
    };
    assert_eq!(find_blocker().await, Some(DeletionBlocker::OrderInProgress));
    let refund = cancel_for_refund(&purchase).await;
    server.decide_refund(&refund, 50_000).await.expect_success();
    assert_eq!(find_blocker().await, Some(DeletionBlocker::RefundOwed));
    server.pay_refund(&refund).await.expect_success();
    assert_eq!(find_blocker().await, None);
}
