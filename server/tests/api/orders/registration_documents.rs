use chrono::TimeDelta;
use ruri_dev::seed::orders::DOCUMENT_KINDS;
use serde_json::{Value, json};

use super::fixtures::{Purchase, SalesServer, get_next_step, select_column};

const SEAL: &str = "seal_certificate";
const REMINDER_SUBJECT: &str = "登録書類のご提出期限";

async fn list_statuses(purchase: &Purchase<'_>) -> Value {
    select_column(
        &purchase.get_order().await["registrationDocuments"],
        "status",
    )
}

async fn send_documents(purchase: &Purchase<'_>) {
    for kind in DOCUMENT_KINDS {
        purchase.mark_document(kind, true).await.expect_success();
    }
}

async fn receive_documents(purchase: &Purchase<'_>) {
    for kind in DOCUMENT_KINDS {
        purchase.receive_document(kind).await.expect_success();
    }
}

async fn run_tasks_at(server: &SalesServer, time: &str) -> Vec<String> {
    server.clock.set_time(time.parse().unwrap());
    tokio::join!(server.run_scheduled_tasks(), server.run_scheduled_tasks());
    server.list_buyer_mail(REMINDER_SUBJECT).await
}

#[tokio::test]
async fn marks_document_as_sent_and_undoes_it() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    purchase.mark_document(SEAL, true).await.expect_success();
    assert_eq!(
        list_statuses(&purchase).await,
        json!(["sent", "to_send", "to_send"])
    );
    purchase.mark_document(SEAL, false).await.expect_success();
    assert_eq!(
        list_statuses(&purchase).await,
        json!(["to_send", "to_send", "to_send"])
    );
}

#[tokio::test]
async fn passes_next_step_to_ruri_once_all_are_sent() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    send_documents(&purchase).await;
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["check_documents", "ruri", "2027-04-08"])
    );
}

#[tokio::test]
async fn expects_registration_three_weeks_before_window_ends() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    receive_documents(&purchase).await;
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["register_vehicle", "ruri", "2027-05-06"])
    );
}

#[tokio::test]
async fn mails_once_when_all_are_received() {
    let server = SalesServer::start().await;
    receive_documents(&server.create_purchase("confirmed").await).await;
    assert_eq!(server.list_buyer_mail("すべて受領").await.len(), 1);
}

#[tokio::test]
async fn gives_fourteen_days_to_replace_returned_document() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    send_documents(&purchase).await;
    server.clock.advance_by(TimeDelta::days(10));
    purchase
        .return_document(SEAL, "Expired")
        .await
        .expect_success();
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["resend_documents", "customer", "2027-04-25"])
    );
}

#[tokio::test]
async fn mails_reason_for_return() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    purchase
        .return_document(SEAL, "Expired")
        .await
        .expect_success();
    let text = &server.list_buyer_mail("再提出").await[0];
    assert!(
        text.contains("印鑑証明書") && text.contains("理由: Expired"),
        "{text}"
    );
}

#[tokio::test]
async fn restores_return_when_resending_is_undone() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    purchase
        .return_document(SEAL, "Expired")
        .await
        .expect_success();
    purchase.mark_document(SEAL, true).await.expect_success();
    purchase.mark_document(SEAL, false).await.expect_success();
    assert_eq!(list_statuses(&purchase).await[0], "returned");
}

#[tokio::test]
async fn rejects_customer_change_of_received_document() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    purchase.receive_document(SEAL).await.expect_success();
    purchase
        .mark_document(SEAL, false)
        .await
        .expect_problem(409, "invalid_document_status");
}

#[tokio::test]
async fn rejects_changes_after_registration() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    purchase
        .mark_document(SEAL, true)
        .await
        .expect_problem(409, "invalid_order_status");
    purchase
        .return_document(SEAL, "Expired")
        .await
        .expect_problem(409, "invalid_order_status");
}

#[tokio::test]
async fn lists_sent_document_in_work_queue_until_checked() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    purchase.mark_document(SEAL, true).await.expect_success();
    assert_eq!(
        server.list_work_kinds().await,
        json!(["documents_to_check", "orders_to_register"])
    );
    purchase.receive_document(SEAL).await.expect_success();
    assert_eq!(
        server.list_work_kinds().await,
        json!(["orders_to_register"])
    );
}

#[tokio::test]
async fn filters_orders_with_documents_to_check() {
    let server = SalesServer::start().await;
    send_documents(&server.create_purchase("confirmed").await).await;
    server.create_purchase("confirmed").await;
    let page = server
        .get_as_operator("/orders?task=documents_to_check")
        .await;
    assert_eq!(
        select_column(&page.expect_success()["items"], "orderNumber"),
        json!(["R100001"])
    );
}

#[tokio::test]
async fn reminds_once_seven_days_and_once_two_days_before_deadline() {
    let server = SalesServer::start().await;
    server.create_purchase("confirmed").await;
    for (time, expected_count) in [
        ("2027-04-08T08:59:00+09:00", 0),
        ("2027-04-08T09:00:00+09:00", 1),
        ("2027-04-12T12:00:00+09:00", 1),
        ("2027-04-13T09:00:00+09:00", 2),
        ("2027-04-16T09:00:00+09:00", 2),
    ] {
        assert_eq!(
            run_tasks_at(&server, time).await.len(),
            expected_count,
            "{time}"
        );
    }
}

#[tokio::test]
async fn reminds_only_of_unsent_documents() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    purchase.mark_document(SEAL, true).await.expect_success();
    let text = &run_tasks_at(&server, "2027-04-08T09:00:00+09:00").await[0];
    assert!(
        text.contains("委任状") && !text.contains("印鑑証明書"),
        "{text}"
    );
}

#[tokio::test]
async fn reminds_again_before_deadline_of_returned_document() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    assert_eq!(
        run_tasks_at(&server, "2027-04-13T09:00:00+09:00")
            .await
            .len(),
        1
    );
    purchase
        .return_document(SEAL, "Expired")
        .await
        .expect_success();
    assert_eq!(
        run_tasks_at(&server, "2027-04-20T09:00:00+09:00")
            .await
            .len(),
        2
    );
}

#[tokio::test]
async fn sends_no_reminder_after_registration() {
    let server = SalesServer::start().await;
    server.create_purchase("balance_due").await;
    assert_eq!(
        run_tasks_at(&server, "2027-04-08T09:00:00+09:00")
            .await
            .len(),
        0
    );
}
