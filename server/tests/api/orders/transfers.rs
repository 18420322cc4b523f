use chrono::TimeDelta;
use ruri_dev::seed::payments::abandon_payment;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{
    SalesServer, get_payment_path, get_totals, list_refunds, select_column, select_fields,
};

fn create_receipt_request() -> Value {
    json!({ "idempotencyKey": Uuid::new_v4(), "amountJpy": 20_000, "receivedDate": "2027-04-01" })
}

#[tokio::test]
async fn shows_account_reference_number_and_deadline() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    assert_eq!(
        select_fields(
            &payment,
            &[
                "status",
                "remainingJpy",
                "referenceNumber",
                "dueAt",
                "canAbandon"
            ]
        ),
        json!(["pending", 50_000, "10000016", "2027-04-08T03:00:00Z", true])
    );
    assert_eq!(payment["bankAccount"]["accountNumber"], "1234567");
}

#[tokio::test]
async fn completes_balance_that_arrives_in_several_transfers() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    let payment = purchase.start_transfer("balance").await;
    purchase.record_transfer(&payment, 2_000_000).await;
    assert_eq!(
        get_totals(&purchase).await,
        json!(["balance_due", 2_050_000, 2_750_000])
    );
    assert_eq!(
        server.buyer.get(&get_payment_path(&payment, "")).await.body["remainingJpy"],
        2_750_000
    );
    purchase.record_transfer(&payment, 2_750_000).await;
    assert_eq!(
        get_totals(&purchase).await,
        json!(["paid_in_full", 4_800_000, 0])
    );
}

#[tokio::test]
async fn records_repeated_receipt_request_once() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let path = get_payment_path(&purchase.start_transfer("deposit").await, "/receipts");
    let request = create_receipt_request();
    let (first, second) = tokio::join!(
        server.post_as_operator(&path, request.clone()),
        server.post_as_operator(&path, request)
    );
    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(purchase.get_order().await["paidJpy"], 20_000);
}

#[tokio::test]
async fn refuses_receipt_key_with_different_amount() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let path = get_payment_path(&purchase.start_transfer("deposit").await, "/receipts");
    let mut request = create_receipt_request();
    server
        .post_as_operator(&path, request.clone())
        .await
        .expect_success();
    request["amountJpy"] = json!(30_000);
    server
        .post_as_operator(&path, request)
        .await
        .expect_problem(409, "idempotency_key_reused");
}

#[tokio::test]
async fn names_invalid_field_of_receipt() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let path = get_payment_path(&purchase.start_transfer("deposit").await, "/receipts");
    for (field, value) in [
        ("amountJpy", json!(0)),
        ("receivedDate", json!("2027-04-02")),
        ("receivedDate", json!("0027-04-01")),
    ] {
        let mut request = create_receipt_request();
        request[field] = value;
        server
            .post_as_operator(&path, request)
            .await
            .expect_invalid_field(field);
    }
    assert_eq!(purchase.get_order().await["paidJpy"], 0);
}

#[tokio::test]
async fn opens_refund_for_overpayment_and_keeps_balance() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.pay_by_transfer("deposit", 60_000).await;
    assert_eq!(
        get_totals(&purchase).await,
        json!(["confirmed", 60_000, 4_750_000])
    );
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 10_000]])
    );
}

#[tokio::test]
async fn credits_balance_sent_with_reference_number_of_deposit() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let deposit = purchase.start_transfer("deposit").await;
    purchase.record_transfer(&deposit, 50_000).await;
    purchase.advance_to("balance_due").await;
    purchase.record_transfer(&deposit, 4_750_000).await;
    assert_eq!(
        get_totals(&purchase).await,
        json!(["paid_in_full", 4_800_000, 0])
    );
    assert_eq!(list_refunds(&purchase).await, json!([]));
}

#[tokio::test]
async fn credits_replacement_of_abandoned_transfer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    abandon_payment(&server.buyer, &payment)
        .await
        .expect_success();
    purchase.start_transfer("deposit").await;
    purchase.record_transfer(&payment, 50_000).await;
    assert_eq!(
        select_column(&purchase.get_order().await["payments"], "status"),
        json!(["failed", "succeeded"])
    );
}

#[tokio::test]
async fn opens_refund_for_abandoned_transfer_while_card_is_pending() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    abandon_payment(&server.buyer, &payment)
        .await
        .expect_success();
    purchase.start_card_payment("deposit").await;
    purchase.record_transfer(&payment, 50_000).await;
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 50_000]])
    );
}

#[tokio::test]
async fn refuses_receipt_for_pending_card_payment() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_card_payment("deposit").await;
    server
        .post_as_operator(
            &get_payment_path(&payment, "/receipts"),
            create_receipt_request(),
        )
        .await
        .expect_problem(409, "payment_in_progress");
}

#[tokio::test]
async fn refuses_to_abandon_partly_received_transfer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    purchase.record_transfer(&payment, 1).await;
    abandon_payment(&server.buyer, &payment)
        .await
        .expect_problem(409, "transfer_partly_received");
}

#[tokio::test]
async fn lists_overdue_transfer_and_never_cancels_it() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    assert_eq!(
        server
            .get_as_operator("/payments?isOverdue=true")
            .await
            .body["items"],
        json!([])
    );
    server.clock.advance_by(TimeDelta::days(30));
    server.run_scheduled_tasks().await;
    let page = server
        .get_as_operator("/payments?isOverdue=true")
        .await
        .expect_success();
    assert_eq!(select_column(&page["items"], "id"), json!([payment["id"]]));
}

#[tokio::test]
async fn extends_overdue_transfer_by_seven_days() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    server.clock.advance_by(TimeDelta::days(8));
    server
        .post_as_operator(&get_payment_path(&payment, "/extension"), json!({}))
        .await
        .expect_success();
    assert_eq!(
        server.buyer.get(&get_payment_path(&payment, "")).await.body["dueAt"],
        "2027-04-16T03:00:00Z"
    );
}

#[tokio::test]
async fn opens_refund_for_part_received_when_operator_cancels_transfer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    let payment = purchase.start_transfer("balance").await;
    purchase.record_transfer(&payment, 2_000_000).await;
    let cancelled = server
        .post_as_operator(&get_payment_path(&payment, "/cancellation"), json!({}))
        .await;
    assert_eq!(
        cancelled.expect_success()["failureReason"],
        "cancelled_by_operator"
    );
    assert_eq!(
        get_totals(&purchase).await,
        json!(["balance_due", 2_050_000, 4_750_000])
    );
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 2_000_000]])
    );
}

#[tokio::test]
async fn refuses_to_extend_or_cancel_finished_transfer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    purchase.record_transfer(&payment, 50_000).await;
    for suffix in ["/extension", "/cancellation"] {
        server
            .post_as_operator(&get_payment_path(&payment, suffix), json!({}))
            .await
            .expect_problem(409, "payment_not_pending");
    }
}
