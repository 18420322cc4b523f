use chrono::TimeDelta;
use ruri_dev::seed::orders::create_inspection_request;
use serde_json::json;

use super::fixtures::{SalesServer, get_next_step, select_fields};

const SCRATCH: &[(&str, &str)] = &[("paint", "Scratch on the door")];

fn set_time(server: &SalesServer, time: &str) {
    server.clock.set_time(time.parse().unwrap());
}

#[tokio::test]
async fn opens_on_delivery_date_in_japan() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    set_time(&server, "2027-04-14T23:59:59+09:00");
    purchase
        .submit_inspection(&[])
        .await
        .expect_problem(409, "inspection_not_open");
    set_time(&server, "2027-04-15T00:00:00+09:00");
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["inspect_vehicle", "customer", "2027-04-15"])
    );
}

#[tokio::test]
async fn leaves_late_delivery_as_step_of_ruri() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    set_time(&server, "2027-04-16T09:00:00+09:00");
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["deliver_vehicle", "ruri", "2027-04-15"])
    );
}

#[tokio::test]
async fn closes_seven_days_after_delivery() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    server.clock.advance_by(TimeDelta::days(7));
    assert_eq!(purchase.get_order().await["canInspect"], true);
    server.clock.advance_by(TimeDelta::days(1));
    assert_eq!(
        select_fields(&purchase.get_order().await, &["canInspect", "nextStep"]),
        json!([false, null])
    );
}

#[tokio::test]
async fn leaves_nothing_to_do_when_every_item_passes() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    let order = purchase.submit_inspection(&[]).await.expect_success();
    assert_eq!(order["nextStep"], json!(null));
    assert_eq!(server.list_work_kinds().await, json!([]));
}

#[tokio::test]
async fn rejects_second_submission() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    purchase.submit_inspection(SCRATCH).await.expect_success();
    purchase
        .submit_inspection(&[])
        .await
        .expect_problem(409, "inspection_not_open");
}

#[tokio::test]
async fn opens_again_for_rescheduled_delivery() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    set_time(&server, "2027-04-15T10:00:00+09:00");
    purchase.submit_inspection(SCRATCH).await.expect_success();
    purchase
        .schedule_delivery(&json!("2027-04-22"), Some("Repair"))
        .await
        .expect_success();
    set_time(&server, "2027-04-22T10:00:00+09:00");
    let order = purchase.submit_inspection(&[]).await.expect_success();
    assert_eq!(order["inspectionResults"].as_array().unwrap().len(), 14);
}

#[tokio::test]
async fn requires_each_item_once_and_note_for_defect() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    for (key, value, field) in [
        ("item", json!("paint"), "results"),
        ("hasDefect", json!(true), "results[1].note"),
    ] {
        let mut request = create_inspection_request(&[]);
        request["results"][1][key] = value;
        let response = server
            .buyer
            .post(&purchase.get_path("/inspection"), request)
            .await;
        response.expect_invalid_field(field);
    }
}

#[tokio::test]
async fn makes_defect_step_of_ruri() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    purchase.submit_inspection(SCRATCH).await.expect_success();
    assert_eq!(
        get_next_step(&purchase).await,
        json!(["resolve_defects", "ruri", "2027-04-15"])
    );
}

#[tokio::test]
async fn lists_defect_in_work_queue_until_resolved() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    let order = purchase.submit_inspection(SCRATCH).await.expect_success();
    assert_eq!(
        server.list_work_kinds().await,
        json!(["defects_to_resolve"])
    );
    purchase
        .resolve_defect(&order["inspectionResults"][0], "Polished")
        .await
        .expect_success();
    assert_eq!(server.list_work_kinds().await, json!([]));
}

#[tokio::test]
async fn mails_report_and_resolution() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    let order = purchase.submit_inspection(SCRATCH).await.expect_success();
    purchase
        .resolve_defect(&order["inspectionResults"][0], "Polished")
        .await
        .expect_success();
    for (subject, line) in [
        ("不具合のご報告", "塗装: Scratch on the door"),
        ("対応が完了", "対応内容: Polished"),
    ] {
        let text = &server.list_buyer_mail(subject).await[0];
        assert!(text.contains(line), "{line} is missing from {text}");
    }
}

#[tokio::test]
async fn rejects_resolution_of_resolved_or_passed_item() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    let results = &purchase.submit_inspection(SCRATCH).await.expect_success()["inspectionResults"];
    purchase
        .resolve_defect(&results[0], "Polished")
        .await
        .expect_success();
    for index in [0, 1] {
        purchase
            .resolve_defect(&results[index], "Replaced")
            .await
            .expect_problem(409, "defect_not_open");
    }
}
