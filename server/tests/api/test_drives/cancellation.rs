use futures::future::join_all;

use super::fixtures::*;

#[tokio::test]
async fn allows_cancellation_one_second_before_the_deadline() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-03", "10:00").await;
    server.set_japan_time("2027-04-03T07:59:59");

    let cancelled = cancel_booking(&server.customer, &booking)
        .await
        .expect_success();

    assert_eq!(cancelled["status"], "cancelled");
    assert_eq!(server.list_slots().await[0]["bookedCount"], 0);
}

#[tokio::test]
async fn rejects_cancellation_exactly_two_hours_before_start() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-03", "10:00").await;
    server.set_japan_time("2027-04-03T08:00:00");

    cancel_booking(&server.customer, &booking)
        .await
        .expect_problem(409, "cancellation_closed");
}

#[tokio::test]
async fn acceptance_check_12_booking_one_hour_ahead_cannot_be_cancelled() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-01", "13:00").await;

    cancel_booking(&server.customer, &booking)
        .await
        .expect_problem(409, "cancellation_closed");

    assert_eq!(booking["canCancel"], false);
    assert_eq!(server.get_booking(&booking).await["status"], "booked");
}

#[tokio::test]
async fn concurrent_cancellations_free_one_seat() {
    let server = StoreServer::start().await;
    let slot_id = server.create_slot("2027-04-03", "10:00").await;
    book_slot(
        &server.sign_in_customer("other@example.com").await,
        &slot_id,
    )
    .await
    .expect_success();
    let booking = book_slot(&server.customer, &slot_id).await.expect_success();

    for response in join_all((0..5).map(|_| cancel_booking(&server.customer, &booking))).await {
        assert_eq!(response.expect_success()["status"], "cancelled");
    }

    assert_eq!(server.list_slots().await[0]["bookedCount"], 1);
}

#[tokio::test]
async fn allows_another_booking_on_the_date_of_a_cancelled_one() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-03", "10:00").await;
    cancel_booking(&server.customer, &booking)
        .await
        .expect_success();

    assert_eq!(
        server.create_booking("2027-04-03", "11:00").await["status"],
        "booked"
    );
}

#[tokio::test]
async fn account_deletion_frees_future_seats_even_within_two_hours() {
    let server = StoreServer::start().await;
    server.create_booking("2027-04-01", "13:00").await;
    server.create_booking("2027-04-03", "10:00").await;

    server.customer.delete("/me").await.expect_success();

    assert_eq!(
        select_field(&server.list_slots().await, "/bookedCount"),
        [0, 0]
    );
}
