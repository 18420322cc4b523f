use serde_json::json;

use super::fixtures::*;
use crate::accounts::fixtures::LiveSocket;

async fn count_reminders_at(server: &StoreServer, japan_time: &str) -> usize {
    server.set_japan_time(japan_time);
    server.run_scheduled_tasks().await;
    server
        .list_delivered_mail()
        .await
        .iter()
        .filter(|mail| mail.subject == "明日は試乗のご予約日です")
        .count()
}

#[tokio::test]
async fn confirmation_has_japan_time_and_calendar_attachment() {
    let server = StoreServer::start().await;
    server.create_booking("2027-04-03", "10:00").await;

    let mail = server
        .inbox
        .take_mail(CUSTOMER_EMAIL, "試乗のご予約を承りました")
        .await;

    assert!(
        mail.text.contains("2027年4月3日 10:00–10:45"),
        "{}",
        mail.text
    );
    let (file_name, content) = &mail.attachments[0];
    assert_eq!(file_name, "test-drive.ics");
    for line in [
        "DTSTART:20270403T010000Z",
        "DTEND:20270403T014500Z",
        "SUMMARY:Ruri ミナモ 試乗",
    ] {
        assert!(content.contains(line), "{content}");
    }
}

#[tokio::test]
async fn sends_one_reminder_from_nine_on_the_day_before() {
    let server = StoreServer::start().await;
    server.create_booking("2027-04-03", "10:00").await;

    assert_eq!(count_reminders_at(&server, "2027-04-02T08:59:00").await, 0);
    assert_eq!(count_reminders_at(&server, "2027-04-02T09:00:00").await, 1);
    assert_eq!(count_reminders_at(&server, "2027-04-02T09:01:00").await, 1);
}

#[tokio::test]
async fn sends_no_reminder_for_cancelled_booking() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-03", "10:00").await;
    cancel_booking(&server.customer, &booking)
        .await
        .expect_success();

    assert_eq!(count_reminders_at(&server, "2027-04-02T09:00:00").await, 0);
}

#[tokio::test]
async fn sends_no_reminder_for_booking_made_the_day_before() {
    let server = StoreServer::start().await;
    server.create_booking("2027-04-02", "10:00").await;

    assert_eq!(count_reminders_at(&server, "2027-04-01T12:01:00").await, 0);
}

#[tokio::test]
async fn mails_customer_of_removed_slot() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-03", "10:00").await;
    server.remove_booked_slot(&booking).await.expect_success();
    let mail = server.inbox.take_mail(CUSTOMER_EMAIL, "中止").await;
    assert!(mail.text.contains("2027年4月3日"), "{}", mail.text);
}

#[tokio::test]
async fn publishes_update_for_removed_slot() {
    let server = StoreServer::start().await;
    let booking = server.create_booking("2027-04-03", "10:00").await;
    let mut socket = LiveSocket::connect(&server.customer).await;
    server.remove_booked_slot(&booking).await.expect_success();
    assert_eq!(
        socket.receive_event().await,
        json!({ "type": "update", "topic": "test_drive_bookings" })
    );
}
