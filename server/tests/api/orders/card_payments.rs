use chrono::TimeDelta;
use futures::future::join_all;
use ruri_dev::api_client::get_id;
use ruri_dev::payments::PausePoint;
use ruri_dev::seed::payments::{abandon_payment, confirm_transfer};
use serde_json::json;

use super::fixtures::{SalesServer, get_payment_path, get_totals, select_column, select_fields};

#[tokio::test]
async fn confirms_order_when_deposit_succeeds() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase
        .pay_by_card("deposit", "test_succeeded")
        .await
        .expect_success();
    assert_eq!(
        select_fields(&payment, &["status", "amountJpy"]),
        json!(["succeeded", 50_000])
    );
    assert_eq!(payment["providerRef"], format!("fake_{}", get_id(&payment)));
    assert_eq!(
        get_totals(&purchase).await,
        json!(["confirmed", 50_000, 4_750_000])
    );
}

#[tokio::test]
async fn acceptance_check_7_records_declined_card_and_leaves_order_unchanged() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let mut expected_order = purchase.get_order().await;
    let payment = purchase
        .pay_by_card("deposit", "test_declined")
        .await
        .expect_success();
    assert_eq!(
        select_fields(&payment, &["status", "failureReason"]),
        json!(["failed", "declined"])
    );
    let order = purchase.get_order().await;
    assert_eq!(
        select_column(&order["payments"], "status"),
        json!(["failed"])
    );
    expected_order["payments"] = order["payments"].clone();
    assert_eq!(order, expected_order);
}

#[tokio::test]
async fn acceptance_check_8_shows_balance_due_and_allows_its_payment() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    assert_eq!(
        select_fields(
            &purchase.get_order().await,
            &["totalJpy", "dueJpy", "canPayBalance"]
        ),
        json!([4_800_000, 4_750_000, true])
    );
}

#[tokio::test]
async fn pays_with_new_key_after_decline() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase
        .pay_by_card("deposit", "test_declined")
        .await
        .expect_success();
    purchase
        .pay_by_card("deposit", "test_succeeded")
        .await
        .expect_success();
    assert_eq!(
        select_column(&purchase.get_order().await["payments"], "status"),
        json!(["failed", "succeeded"])
    );
}

#[tokio::test]
async fn charges_once_for_twenty_concurrent_requests() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let responses =
        join_all((0..20).map(|_| purchase.pay_by_card("deposit", "test_succeeded"))).await;
    for response in responses {
        assert_eq!(response.expect_success()["status"], "succeeded");
    }
    assert_eq!(server.list_charges().await, [50_000]);
    assert_eq!(
        get_totals(&purchase).await,
        json!(["confirmed", 50_000, 4_750_000])
    );
}

#[tokio::test]
async fn returns_failed_payment_for_its_key() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase
        .create_payment("deposit", "key-1")
        .await
        .expect_success();
    let abandoned = abandon_payment(&server.buyer, &payment)
        .await
        .expect_success();
    assert_eq!(
        purchase
            .create_payment("deposit", "key-1")
            .await
            .expect_success(),
        abandoned
    );
}

#[tokio::test]
async fn refuses_same_key_with_different_kind() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase
        .create_payment("deposit", "key-1")
        .await
        .expect_success();
    let response = purchase.create_payment("balance", "key-1").await;
    response.expect_problem(409, "idempotency_key_reused");
}

#[tokio::test]
async fn refuses_same_key_with_different_order() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase
        .create_payment("deposit", "key-1")
        .await
        .expect_success();
    let other_purchase = server.create_purchase("awaiting_deposit").await;
    let response = other_purchase.create_payment("deposit", "key-1").await;
    response.expect_problem(409, "idempotency_key_reused");
}

#[tokio::test]
async fn refuses_payment_that_is_not_due() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    purchase
        .create_payment("deposit", "key-1")
        .await
        .expect_problem(409, "payment_not_due");
    purchase.advance_to("confirmed").await;
    purchase
        .create_payment("balance", "key-2")
        .await
        .expect_problem(409, "payment_not_due");
}

#[tokio::test]
async fn names_invalid_field_of_payment_request() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    for (kind, key, field) in [("tip", "key-1", "kind"), ("deposit", "", "idempotencyKey")] {
        let response = purchase.create_payment(kind, key).await;
        response.expect_invalid_field(field);
    }
}

#[tokio::test]
async fn names_invalid_field_of_confirmation() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let path = get_payment_path(&purchase.open_payment("deposit").await, "/confirm");
    for (method, field) in [("cash", "method"), ("card", "paymentToken")] {
        let response = server.buyer.post(&path, json!({ "method": method })).await;
        response.expect_invalid_field(field);
    }
}

#[tokio::test]
async fn settles_pending_card_on_recheck_after_30_seconds() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let path = get_payment_path(&purchase.start_card_payment("deposit").await, "");
    server.clock.advance_by(TimeDelta::seconds(29));
    assert_eq!(server.buyer.get(&path).await.body["status"], "pending");
    server.clock.advance_by(TimeDelta::seconds(1));
    assert_eq!(server.buyer.get(&path).await.body["status"], "succeeded");
}

#[tokio::test]
async fn settles_pending_card_by_scheduled_task_of_another_instance() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.start_card_payment("deposit").await;
    let instance = server.start_second_instance().await;
    instance.clock.advance_by(TimeDelta::seconds(30));
    ruri_server::jobs::run_scheduled_tasks(&instance.state)
        .await
        .unwrap();
    assert_eq!(
        get_totals(&purchase).await,
        json!(["confirmed", 50_000, 4_750_000])
    );
}

#[tokio::test]
async fn lists_only_confirmed_pending_payments() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_card_payment("deposit").await;
    let other_purchase = server.create_purchase("balance_due").await;
    other_purchase
        .create_payment("balance", "key-1")
        .await
        .expect_success();
    let page = server.buyer.get("/payments/pending").await.expect_success();
    assert_eq!(select_column(&page["items"], "id"), json!([payment["id"]]));
}

#[tokio::test]
async fn refuses_to_abandon_pending_card_payment() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_card_payment("deposit").await;
    let response = abandon_payment(&server.buyer, &payment).await;
    response.expect_problem(409, "payment_in_progress");
}

#[tokio::test]
async fn refuses_other_method_for_pending_card_payment() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_card_payment("deposit").await;
    let response = confirm_transfer(&server.buyer, &payment).await;
    response.expect_problem(409, "payment_method_conflict");
}

#[tokio::test]
async fn charges_once_when_request_to_provider_or_its_response_is_lost() {
    let server = SalesServer::start().await;
    for point in [PausePoint::BeforeCharge, PausePoint::AfterCharge] {
        let purchase = server.create_purchase("awaiting_deposit").await;
        drop(server.card_provider.pause_next_submission(point));
        let payment = purchase
            .pay_by_card("deposit", "test_succeeded")
            .await
            .expect_success();
        assert_eq!(payment["status"], "pending");
        server.run_scheduled_tasks().await;
        assert_eq!(
            get_totals(&purchase).await,
            json!(["confirmed", 50_000, 4_750_000])
        );
    }
    assert_eq!(server.list_charges().await, [50_000, 50_000]);
}

#[tokio::test]
async fn records_charge_of_request_that_client_abandons() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let pause = server
        .card_provider
        .pause_next_submission(PausePoint::AfterCharge);
    let _paused_submission = tokio::select! {
        response = purchase.pay_by_card("deposit", "test_succeeded") => panic!("unexpected response {response:?}"),
        submission = pause => submission.unwrap(),
    };
    server.run_scheduled_tasks().await;
    assert_eq!(
        get_totals(&purchase).await,
        json!(["confirmed", 50_000, 4_750_000])
    );
    assert_eq!(server.list_charges().await, [50_000]);
}
