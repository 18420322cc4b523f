use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;

#[tokio::test]
async fn generates_future_slots_on_selected_weekdays() {
    let server = StoreServer::start().await;
    let schedule = json!({ "fromDate": "2027-04-01", "toDate": "2027-04-04", "weekdays": [4, 7], "startTimes": ["10:00", "14:00"] });

    server.generate_slots(schedule).await.expect_success();

    assert_eq!(
        select_field(&server.list_slots().await, "/startsAt"),
        [
            "2027-04-01T05:00:00Z",
            "2027-04-04T01:00:00Z",
            "2027-04-04T05:00:00Z"
        ]
    );
}

#[tokio::test]
async fn generation_skips_existing_slots() {
    let server = StoreServer::start().await;
    server.create_slot("2027-04-03", "10:00").await;

    let response = server
        .generate_slots(json!({ "startTimes": ["10:00", "11:00", "11:00"] }))
        .await;

    assert_eq!(response.expect_success()["createdCount"], 1);
}

#[tokio::test]
async fn rejects_invalid_schedule_fields() {
    let server = StoreServer::start().await;
    for (field, value) in [
        ("capacity", json!(0)),
        ("capacity", json!(21)),
        ("durationMinutes", json!(9)),
        ("weekdays", json!([])),
        ("weekdays", json!([0])),
        ("startTimes", json!([])),
        ("modelIds", json!([])),
        ("modelIds", json!([Uuid::new_v4()])),
        ("toDate", json!("2027-04-02")),
        ("toDate", json!("9999-01-01")),
    ] {
        server
            .generate_slots(json!({ field: value }))
            .await
            .expect_invalid_field(field);
    }
    server
        .generate_slots(json!({ "startTimes": ["25:00"] }))
        .await
        .expect_invalid_field("startTimes[0]");
}

#[tokio::test]
async fn rejects_schedule_outside_open_dates() {
    let server = StoreServer::start().await;
    server
        .generate_slots(json!({ "toDate": "2027-05-01" }))
        .await
        .expect_problem(422, "outside_open_dates");
}

#[tokio::test]
async fn rejects_schedule_above_slot_limit() {
    let server = StoreServer::start().await;
    let start_times: Vec<_> = (0..24).map(|hour| format!("{hour:02}:00")).collect();

    server
        .generate_slots(json!({ "toDate": "2028-03-01", "startTimes": start_times }))
        .await
        .expect_problem(422, "too_many_slots");
}

#[tokio::test]
async fn lists_only_slots_within_the_booking_window() {
    let server = StoreServer::start().await;
    server
        .update_store(1, json!({ "openToDate": "2027-12-31" }))
        .await
        .expect_success();
    server
        .generate_slots(json!({ "fromDate": "2027-05-31", "toDate": "2027-06-01" }))
        .await
        .expect_success();

    assert_eq!(
        select_field(&server.list_slots().await, "/startsAt"),
        ["2027-05-31T01:00:00Z"]
    );
}

#[tokio::test]
async fn filters_slots_by_model() {
    let server = StoreServer::start().await;
    server.create_slot("2027-04-03", "10:00").await;
    let path = format!("/stores/{}/slots?modelId=", server.store_id);

    assert_eq!(
        list_items(&server.anonymous, &format!("{path}{}", server.model_id))
            .await
            .len(),
        1
    );
    assert_eq!(
        list_items(&server.anonymous, &format!("{path}{}", Uuid::new_v4()))
            .await
            .len(),
        0
    );
}

#[tokio::test]
async fn slots_of_unknown_store_are_not_found() {
    let server = StoreServer::start().await;
    server
        .anonymous
        .get(&format!("/stores/{}/slots", Uuid::new_v4()))
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn started_slot_is_listed_only_for_operators() {
    let server = StoreServer::start().await;
    server.create_slot("2027-04-01", "13:00").await;
    server.set_japan_time("2027-04-01T13:00:00");

    assert!(server.list_slots().await.is_empty());
    assert_eq!(
        list_items(
            &server.operator,
            &format!("/operator/stores/{}/slots?date=2027-04-01", server.store_id)
        )
        .await
        .len(),
        1
    );
}

#[tokio::test]
async fn removed_slot_cannot_be_booked() {
    let server = StoreServer::start().await;
    let slot_id = server.create_slot("2027-04-03", "10:00").await;
    server
        .operator
        .delete(&format!("/operator/slots/{slot_id}"))
        .await
        .expect_success();

    book_slot(&server.customer, &slot_id)
        .await
        .expect_problem(409, "slot_unavailable");
}

#[tokio::test]
async fn started_slot_cannot_be_removed() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-01", "13:00").await;
    server.set_japan_time("2027-04-01T13:00:00");

    server
        .remove_booked_slot(&booking)
        .await
        .expect_problem(409, "slot_unavailable");
}

#[tokio::test]
async fn removing_slot_cancels_its_booking() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-03", "10:00").await;
    server.remove_booked_slot(&booking).await.expect_success();
    let booking = server.get_booking(&booking).await;
    assert_eq!(booking["status"], "cancelled");
    assert_eq!(booking["isCancelledByStore"], true);
}
