use futures::future::join_all;
use ruri_dev::api_client::get_id;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;

#[tokio::test]
async fn creates_booking_and_takes_one_seat() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-03", "10:00").await;

    assert_eq!(booking["status"], "booked");
    assert_eq!(booking["startsAt"], "2027-04-03T01:00:00Z");
    assert_eq!(booking["cancellationClosesAt"], "2027-04-02T23:00:00Z");
    assert_eq!(booking["storeName"]["en"], "Aoyama");
    assert_eq!(booking["modelName"]["en"], "Minamo");
    assert_eq!(server.list_slots().await[0]["bookedCount"], 1);
}

#[tokio::test]
async fn acceptance_check_10_full_slot_creates_no_booking() {
    let server = StoreServer::start().await;
    let slot_id = server.create_slot("2027-04-03", "10:00").await;
    for email in ["first@example.com", "second@example.com"] {
        book_slot(&server.sign_in_customer(email).await, &slot_id)
            .await
            .expect_success();
    }

    book_slot(&server.customer, &slot_id)
        .await
        .expect_problem(409, "slot_full");

    assert!(
        list_items(&server.customer, "/test-drive-bookings")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn fifty_concurrent_bookings_of_capacity_two_create_two() {
    let server = StoreServer::start().await;
    let slot_id = server.create_slot("2027-04-03", "10:00").await;
    let mut customers = Vec::new();
    for index in 0..50 {
        customers.push(
            server
                .sign_in_customer(&format!("customer-{index}@example.com"))
                .await,
        );
    }

    let responses = join_all(
        customers
            .iter()
            .map(|customer| book_slot(customer, &slot_id)),
    )
    .await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 201)
            .count(),
        2
    );
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.body["code"] == "slot_full")
            .count(),
        48
    );
    assert_eq!(
        list_items(&server.operator, "/operator/bookings?date=2027-04-03")
            .await
            .len(),
        2
    );
}

#[tokio::test]
async fn concurrent_bookings_of_one_user_on_one_date_create_one() {
    let server = StoreServer::start().await;
    server
        .generate_slots(json!({ "startTimes": ["00:00", "08:00", "10:00", "15:00", "23:30"] }))
        .await
        .expect_success();
    let slots = server.list_slots().await;

    let responses = join_all(
        slots
            .iter()
            .map(|slot| book_slot(&server.customer, get_id(slot))),
    )
    .await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.body["code"] == "booking_exists_on_date")
            .count(),
        4
    );
    let booked_count: i64 = server
        .list_slots()
        .await
        .iter()
        .filter_map(|slot| slot["bookedCount"].as_i64())
        .sum();
    assert_eq!(booked_count, 1);
}

#[tokio::test]
async fn allows_bookings_on_both_sides_of_midnight_in_japan() {
    let server = StoreServer::start().await;
    server.create_booking("2027-04-03", "23:30").await;

    assert_eq!(
        server.create_booking("2027-04-04", "00:30").await["status"],
        "booked"
    );
}

#[tokio::test]
async fn repeated_request_returns_existing_booking() {
    let server = StoreServer::start().await;
    let slot_id = server.create_slot("2027-04-03", "10:00").await;
    let first = book_slot(&server.customer, &slot_id).await.expect_success();

    let second = book_slot(&server.customer, &slot_id).await.expect_success();

    assert_eq!(second["id"], first["id"]);
    assert_eq!(server.list_slots().await[0]["bookedCount"], 1);
}

#[tokio::test]
async fn concurrent_repeated_request_returns_same_booking() {
    let server = StoreServer::start().await;
    let slot_id = server.create_slot("2027-04-03", "10:00").await;
    let locks = server
        .hold_locks("SELECT FROM test_drive_slots FOR UPDATE")
        .await;
    let send_request = || book_slot(&server.customer, &slot_id);

    let (first, second) = server
        .run_in_lock_order(locks, send_request(), send_request())
        .await;

    assert_eq!(second.expect_success()["id"], first.expect_success()["id"]);
}

#[tokio::test]
async fn rejects_slot_that_has_started() {
    let server = StoreServer::start().await;
    let slot_id = server.create_slot("2027-04-03", "10:00").await;
    server.set_japan_time("2027-04-03T10:00:00");

    book_slot(&server.customer, &slot_id)
        .await
        .expect_problem(409, "slot_unavailable");
}

#[tokio::test]
async fn rejects_unknown_slot_id() {
    let server = StoreServer::start().await;
    book_slot(&server.customer, &Uuid::new_v4().to_string())
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn names_malformed_slot_id() {
    let server = StoreServer::start().await;
    book_slot(&server.customer, "10:00")
        .await
        .expect_invalid_field("slotId");
}

#[tokio::test]
async fn requires_session() {
    let server = StoreServer::start().await;
    let slot_id = server.create_slot("2027-04-03", "10:00").await;

    book_slot(&server.anonymous, &slot_id)
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn hides_booking_from_other_customer() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-03", "10:00").await;
    let other = server.sign_in_customer("other@example.com").await;

    other
        .get(&format!("/test-drive-bookings/{}", get_id(&booking)))
        .await
        .expect_problem(404, "not_found");
    cancel_booking(&other, &booking)
        .await
        .expect_problem(404, "not_found");
    assert!(list_items(&other, "/test-drive-bookings").await.is_empty());
}

#[tokio::test]
async fn lists_upcoming_bookings_before_past_ones_across_pages() {
    let server = StoreServer::start().await;
    for date in ["2027-04-02", "2027-04-03", "2027-04-05", "2027-04-06"] {
        server.create_booking(date, "10:00").await;
    }
    server.set_japan_time("2027-04-04T12:00:00");

    let mut items = list_items(&server.customer, "/test-drive-bookings?limit=3").await;
    items.extend(
        list_items(
            &server.customer,
            &format!("/test-drive-bookings?cursor={}", get_id(&items[2])),
        )
        .await,
    );

    assert_eq!(
        select_field(&items, "/startsAt"),
        [
            "2027-04-05T01:00:00Z",
            "2027-04-06T01:00:00Z",
            "2027-04-03T01:00:00Z",
            "2027-04-02T01:00:00Z"
        ]
    );
    assert_eq!(
        select_field(&items, "/isUpcoming"),
        [true, true, false, false]
    );
}
