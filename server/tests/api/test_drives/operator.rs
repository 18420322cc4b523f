use ruri_dev::api_client::{ApiResponse, get_id};
use serde_json::{Value, json};

use super::fixtures::*;

async fn mark_attended(server: &StoreServer, booking: &Value) -> ApiResponse {
    server
        .operator
        .post(
            &format!("/operator/bookings/{}/attend", get_id(booking)),
            json!({}),
        )
        .await
}

#[tokio::test]
async fn lists_bookings_of_one_date_by_start_time_across_pages() {
    let server = StoreServer::start().await;
    let early_slot_id = server.create_slot("2027-04-03", "08:00").await;
    server.create_booking("2027-04-03", "10:00").await;
    server.create_booking("2027-04-04", "08:00").await;
    book_slot(
        &server.sign_in_customer("early@example.com").await,
        &early_slot_id,
    )
    .await
    .expect_success();
    let path = "/operator/bookings?date=2027-04-03";

    let mut items = list_items(&server.operator, &format!("{path}&limit=1")).await;
    items.extend(
        list_items(
            &server.operator,
            &format!("{path}&cursor={}", get_id(&items[0])),
        )
        .await,
    );

    assert_eq!(
        select_field(&items, "/email"),
        ["early@example.com", CUSTOMER_EMAIL]
    );
}

#[tokio::test]
async fn rejects_nonexistent_date() {
    let server = StoreServer::start().await;
    server
        .operator
        .get("/operator/bookings?date=2027-02-30")
        .await
        .expect_invalid_field("date");
}

#[tokio::test]
async fn marks_booking_attended_on_its_date() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-01", "13:00").await;

    mark_attended(&server, &booking).await.expect_success();

    assert_eq!(server.get_booking(&booking).await["status"], "attended");
}

#[tokio::test]
async fn rejects_attendance_before_the_date() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-02", "10:00").await;

    mark_attended(&server, &booking)
        .await
        .expect_problem(409, "attendance_not_allowed");
}

#[tokio::test]
async fn rejects_attendance_of_cancelled_booking() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-01", "16:00").await;
    cancel_booking(&server.customer, &booking)
        .await
        .expect_success();

    mark_attended(&server, &booking)
        .await
        .expect_problem(409, "attendance_not_allowed");
}

#[tokio::test]
async fn work_queue_has_only_bookings_of_today() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-01", "16:00").await;
    server.create_booking("2027-04-02", "08:00").await;

    let queue = server
        .operator
        .get("/operator/work-queue")
        .await
        .expect_success();

    assert_eq!(queue["sections"][0]["kind"], "test_drives_today");
    assert_eq!(queue["sections"][0]["itemCount"], 1);
    assert_eq!(queue["sections"][0]["items"][0]["id"], booking["id"]);
}
