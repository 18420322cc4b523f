use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::{Purchase, SalesServer, select_column, select_fields};
use crate::accounts::fixtures::LiveSocket;

async fn list_windows(purchase: &Purchase<'_>) -> Value {
    let order = purchase.get_order().await;
    let windows = order["deliveryWindows"].as_array().unwrap().iter();
    windows
        .map(|window| select_fields(window, &["fromDate", "toDate", "reason"]))
        .collect()
}

async fn delay_delivery(purchase: &Purchase<'_>) {
    let response = purchase
        .change_window("2027-06-01", "2027-06-15", "Port strike")
        .await;
    response.expect_success();
}

#[tokio::test]
async fn counts_first_window_from_deposit_with_lead_time() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    assert_eq!(list_windows(&purchase).await, json!([]));
    server.clock.advance_by(TimeDelta::days(2));
    purchase.advance_to("confirmed").await;
    assert_eq!(
        list_windows(&purchase).await,
        json!([["2027-05-15", "2027-05-29", null]])
    );
}

#[tokio::test]
async fn estimates_eight_to_eleven_weeks_without_lead_time() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let query = sqlx::query("UPDATE orders SET car = jsonb_set(car, '{leadTime}', 'null')");
    query.execute(&server.state.pool).await.unwrap();
    purchase.advance_to("confirmed").await;
    assert_eq!(
        list_windows(&purchase).await,
        json!([["2027-05-27", "2027-06-17", null]])
    );
}

#[tokio::test]
async fn mails_window_and_document_deadline_on_confirmation() {
    let server = SalesServer::start().await;
    server.create_purchase("confirmed").await;
    let text = &server.list_buyer_mail("ご成約ありがとう").await[0];
    for line in [
        "納車予定時期: 2027年5月13日〜2027年5月27日",
        "車庫証明: 2027年4月15日までに投函",
        "書類の送付先: 〒100-0005",
    ] {
        assert!(text.contains(line), "{line} is missing from {text}");
    }
}

#[tokio::test]
async fn keeps_history_of_changes() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    delay_delivery(&purchase).await;
    assert_eq!(
        list_windows(&purchase).await,
        json!([
            ["2027-05-13", "2027-05-27", null],
            ["2027-06-01", "2027-06-15", "Port strike"]
        ])
    );
}

#[tokio::test]
async fn mails_old_dates_new_dates_and_reason() {
    let server = SalesServer::start().await;
    delay_delivery(&server.create_purchase("confirmed").await).await;
    let text = &server.list_buyer_mail("納車予定時期の変更").await[0];
    for line in [
        "変更前: 2027年5月13日〜2027年5月27日",
        "変更後: 2027年6月1日〜2027年6月15日",
        "理由: Port strike",
    ] {
        assert!(text.contains(line), "{line} is missing from {text}");
    }
}

#[tokio::test]
async fn announces_change_on_websocket() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let mut socket = LiveSocket::connect(&server.buyer).await;
    delay_delivery(&purchase).await;
    assert_eq!(
        socket.receive_event().await,
        json!({ "type": "update", "topic": "orders" })
    );
}

#[tokio::test]
async fn postpones_document_deadline_and_never_advances_it() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    delay_delivery(&purchase).await;
    purchase
        .change_window("2027-05-01", "2027-05-10", "Earlier ship")
        .await
        .expect_success();
    assert_eq!(
        select_column(
            &purchase.get_order().await["registrationDocuments"],
            "dueDate"
        ),
        json!(["2027-05-04", "2027-05-04", "2027-05-04"])
    );
}

#[tokio::test]
async fn rejects_past_reversed_distant_and_unchanged_dates() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    for (from_date, to_date, code, field) in [
        (
            "2027-03-31",
            "2027-05-27",
            "delivery_window_out_of_range",
            "fromDate",
        ),
        (
            "2027-06-02",
            "2027-06-01",
            "delivery_window_out_of_range",
            "toDate",
        ),
        (
            "2027-06-01",
            "2072-06-15",
            "delivery_window_out_of_range",
            "toDate",
        ),
        (
            "2027-05-13",
            "2027-05-27",
            "delivery_window_unchanged",
            "toDate",
        ),
    ] {
        let response = purchase.change_window(from_date, to_date, "Delay").await;
        assert_eq!(response.expect_problem(422, code)["field"], field);
    }
}

#[tokio::test]
async fn extends_window_that_has_opened() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    server.clock.advance_by(TimeDelta::days(50));
    purchase
        .change_window("2027-05-13", "2027-06-15", "Delay")
        .await
        .expect_success();
    assert_eq!(
        list_windows(&purchase).await[1],
        json!(["2027-05-13", "2027-06-15", "Delay"])
    );
}

#[tokio::test]
async fn rejects_change_from_stale_page() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let version = &purchase.get_order().await["version"];
    delay_delivery(&purchase).await;
    let request = json!({ "version": version, "fromDate": "2027-07-01", "toDate": "2027-07-15", "reason": "Delay" });
    let response = purchase.post_as_operator("delivery-windows", request).await;
    response.expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn rejects_change_once_delivery_is_scheduled() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    let response = purchase
        .change_window("2027-06-01", "2027-06-15", "Delay")
        .await;
    response.expect_problem(409, "invalid_order_status");
}

#[tokio::test]
async fn keeps_window_when_reversed_deposit_is_paid_again() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    let entry = purchase.record_transfer(&payment, 50_000).await;
    server.reverse_receipt(&entry).await.expect_success();
    server.clock.advance_by(TimeDelta::days(1));
    purchase.record_transfer(&payment, 50_000).await;
    assert_eq!(
        list_windows(&purchase).await,
        json!([["2027-05-13", "2027-05-27", null]])
    );
}
