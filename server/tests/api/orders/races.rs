use chrono::TimeDelta;
use ruri_dev::payments::PausePoint;
use ruri_dev::seed::orders::{SignatureForm, create_order_request};
use serde_json::{Value, json};

use super::fixtures::{
    Purchase, SalesServer, get_totals, list_refunds, select_column, select_fields,
};
use crate::catalogue::fixtures::raise_grade_price;

const LOCK_ORDERS: &str = "SELECT FROM orders FOR UPDATE";

/// Pays by card, and runs `action` while the call to the provider is stopped at `point`.
async fn pay_around(
    server: &SalesServer,
    purchase: &Purchase<'_>,
    kind: &str,
    point: PausePoint,
    action: impl Future<Output = ()>,
) -> Value {
    let pause = server.card_provider.pause_next_submission(point);
    let (response, ()) = tokio::join!(purchase.pay_by_card(kind, "test_succeeded"), async {
        let submission = pause.await.unwrap();
        action.await;
        submission.resume_submission();
    });
    response.expect_success()
}

#[tokio::test]
async fn opens_refund_when_cancellation_commits_between_charge_and_its_recording() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    let cancel = async {
        purchase.cancel_order().await.expect_success();
    };
    pay_around(
        &server,
        &purchase,
        "balance",
        PausePoint::AfterCharge,
        cancel,
    )
    .await;
    assert_eq!(
        get_totals(&purchase).await,
        json!(["cancelled", 4_800_000, 0])
    );
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 50_000], ["to_decide", 4_750_000]])
    );
}

#[tokio::test]
async fn charges_nothing_when_cancellation_reaches_provider_first() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let cancel = async {
        purchase.cancel_order().await.expect_success();
        server.run_scheduled_tasks().await;
    };
    let payment = pay_around(
        &server,
        &purchase,
        "deposit",
        PausePoint::BeforeCharge,
        cancel,
    )
    .await;
    assert_eq!(payment["failureReason"], "order_cancelled");
    assert_eq!(server.list_charges().await, [0; 0]);
}

#[tokio::test]
async fn opens_refund_for_pending_charge_that_succeeded_before_cancellation() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.start_card_payment("deposit").await;
    server.clock.advance_by(TimeDelta::seconds(30));
    purchase.cancel_order().await.expect_success();
    server.run_scheduled_tasks().await;
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 50_000]])
    );
}

#[tokio::test]
async fn refuses_cancellation_that_waits_behind_final_receipt() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    let payment = purchase.start_transfer("balance").await;
    let locks = server.hold_locks(LOCK_ORDERS).await;
    let receipt = purchase.record_transfer(&payment, 4_750_000);
    let (_, cancellation) = server
        .run_in_lock_order(locks, receipt, purchase.cancel_order())
        .await;
    cancellation.expect_problem(409, "invalid_order_status");
    assert_eq!(
        get_totals(&purchase).await,
        json!(["paid_in_full", 4_800_000, 0])
    );
}

#[tokio::test]
async fn opens_refund_for_final_receipt_that_waits_behind_cancellation() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    let payment = purchase.start_transfer("balance").await;
    let locks = server.hold_locks(LOCK_ORDERS).await;
    let receipt = purchase.record_transfer(&payment, 4_750_000);
    server
        .run_in_lock_order(locks, purchase.cancel_order(), receipt)
        .await;
    assert_eq!(
        get_totals(&purchase).await,
        json!(["cancelled", 4_800_000, 0])
    );
    assert_eq!(
        list_refunds(&purchase).await,
        json!([["to_decide", 50_000], ["to_decide", 4_750_000]])
    );
}

#[tokio::test]
async fn records_charge_once_when_recheck_overtakes_confirmation() {
    let server = SalesServer::start().await;
    for point in [PausePoint::BeforeCharge, PausePoint::AfterCharge] {
        let purchase = server.create_purchase("awaiting_deposit").await;
        let payment = pay_around(
            &server,
            &purchase,
            "deposit",
            point,
            server.run_scheduled_tasks(),
        )
        .await;
        assert_eq!(payment["status"], "succeeded");
        assert_eq!(
            get_totals(&purchase).await,
            json!(["confirmed", 50_000, 4_750_000])
        );
    }
    assert_eq!(server.list_charges().await, [50_000, 50_000]);
}

#[tokio::test]
async fn keeps_first_of_two_signatures() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let first_form = purchase.create_signature().await;
    let second_form = SignatureForm {
        signed_name: "見本太郎".to_owned(),
        ..purchase.create_signature().await
    };
    let locks = server.hold_locks(LOCK_ORDERS).await;
    let (_, second) = server
        .run_in_lock_order(
            locks,
            purchase.sign_contract(first_form),
            purchase.sign_contract(second_form),
        )
        .await;
    assert_eq!(
        select_column(&second.expect_success()["events"], "status"),
        json!(["awaiting_signature", "awaiting_deposit"])
    );
    assert_eq!(
        server.buyer.get(&purchase.get_path("/contract")).await.body["signedName"],
        "見本 太郎"
    );
}

#[tokio::test]
async fn keeps_order_that_is_signed_while_expiry_waits() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    server.clock.advance_by(TimeDelta::days(7));
    let signature = purchase.sign_contract(purchase.create_signature().await);
    let locks = server.hold_locks(LOCK_ORDERS).await;
    server
        .run_in_lock_order(locks, signature, server.run_scheduled_tasks())
        .await;
    assert_eq!(purchase.get_order().await["status"], "awaiting_deposit");
}

#[tokio::test]
async fn keeps_price_of_order_that_publication_waits_for() {
    let server = SalesServer::start().await;
    let request = create_order_request(&server.save_quote().await, None);
    let locks = server.hold_locks("LOCK contracts").await;
    let publication = raise_grade_price(&server, &server.catalogue);
    let (order, ()) = server
        .run_in_lock_order(locks, server.buyer.post("/orders", request), publication)
        .await;
    assert_eq!(
        select_fields(&order.expect_success(), &["totalJpy", "priceTableVersion"]),
        json!([4_800_000, 1])
    );
}

#[tokio::test]
async fn refuses_order_that_waits_behind_price_publication() {
    let server = SalesServer::start().await;
    let request = create_order_request(&server.save_quote().await, None);
    let locks = server.hold_locks("LOCK price_tables IN SHARE MODE").await;
    let publication = raise_grade_price(&server, &server.catalogue);
    let ((), order) = server
        .run_in_lock_order(locks, publication, server.buyer.post("/orders", request))
        .await;
    order.expect_problem(409, "order_total_changed");
}

#[tokio::test]
async fn refuses_account_deletion_that_waits_behind_order() {
    let server = SalesServer::start().await;
    let request = create_order_request(&server.save_quote().await, None);
    let locks = server.hold_locks("LOCK contracts").await;
    let (order, deletion) = server
        .run_in_lock_order(
            locks,
            server.buyer.post("/orders", request),
            server.buyer.delete("/me"),
        )
        .await;
    order.expect_success();
    assert_eq!(deletion.status, 409);
}

#[tokio::test]
async fn refuses_order_that_waits_behind_account_deletion() {
    let server = SalesServer::start().await;
    let request = create_order_request(&server.save_quote().await, None);
    let locks = server.hold_locks("LOCK addresses").await;
    let (deletion, order) = server
        .run_in_lock_order(
            locks,
            server.buyer.delete("/me"),
            server.buyer.post("/orders", request),
        )
        .await;
    deletion.expect_success();
    order.expect_problem(401, "unauthenticated");
}
