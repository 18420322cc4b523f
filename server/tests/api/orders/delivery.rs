use chrono::TimeDelta;
use ruri_dev::api_client::ApiResponse;
use ruri_dev::seed::orders::create_delivery_request;
use serde_json::{Value, json};

use super::fixtures::{Purchase, SalesServer, select_fields};

async fn save_address(purchase: &Purchase<'_>, postcode: &str, prefecture: &str) -> ApiResponse {
    purchase
        .customer
        .put(
            &purchase.get_path("/delivery"),
            create_delivery_request(postcode, prefecture),
        )
        .await
}

async fn save_as_operator(
    server: &SalesServer,
    purchase: &Purchase<'_>,
    request: Value,
) -> ApiResponse {
    let path = format!("/operator{}", purchase.get_path("/delivery"));
    let operator = server.sign_in_default_operator().await;
    operator.put(&path, request).await
}

#[tokio::test]
async fn refuses_address_before_order_is_confirmed() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let response = save_address(&purchase, "1000001", "東京都").await;
    response.expect_problem(409, "invalid_order_status");
}

#[tokio::test]
async fn normalizes_address_as_typed() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let order = save_address(&purchase, "〒１００－０００１", "東京")
        .await
        .expect_success();
    assert_eq!(
        select_fields(
            &order["delivery"]["address"],
            &["postcode", "prefecture", "lat"]
        ),
        json!(["1000001", "東京都", null])
    );
}

#[tokio::test]
async fn refuses_date_before_order_is_paid_in_full() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    purchase
        .set_up_delivery(&json!("2027-05-01"))
        .await
        .expect_problem(422, "delivery_date_unavailable");
}

#[tokio::test]
async fn offers_dates_from_14_days_after_payment_date_in_japan() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    server
        .clock
        .set_time("2027-04-01T15:00:00Z".parse().unwrap());
    purchase.advance_to("paid_in_full").await;
    assert_eq!(
        purchase.get_order().await["offeredDeliveryDates"][0],
        "2027-04-16"
    );
    purchase
        .set_up_delivery(&json!("2027-04-15"))
        .await
        .expect_problem(422, "delivery_date_unavailable");
    assert_eq!(
        purchase
            .set_up_delivery(&json!("2027-04-16"))
            .await
            .expect_success()["deliveryDate"],
        "2027-04-16"
    );
}

#[tokio::test]
async fn offers_no_closed_day() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("paid_in_full").await;
    let closed_days =
        json!({ "version": 0, "value": { "weekdays": [4], "dates": ["2027-04-16"] } });
    let operator = server.sign_in_default_operator().await;
    operator
        .put("/operator/settings/closed-days", closed_days)
        .await
        .expect_success();
    assert_eq!(
        purchase.get_order().await["offeredDeliveryDates"][0],
        "2027-04-17"
    );
    purchase
        .set_up_delivery(&json!("2027-04-22"))
        .await
        .expect_problem(422, "delivery_date_unavailable");
}

#[tokio::test]
async fn offers_no_date_before_tomorrow() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("paid_in_full").await;
    server.clock.advance_by(TimeDelta::days(30));
    assert_eq!(
        purchase.get_order().await["offeredDeliveryDates"][0],
        "2027-05-02"
    );
}

#[tokio::test]
async fn refuses_remote_island() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let problem = save_address(&purchase, "1002101", "東京都")
        .await
        .expect_problem(422, "delivery_not_available");
    assert_eq!(problem["field"], "address.postcode");
}

#[tokio::test]
async fn refuses_more_expensive_band_with_difference_and_support_contact() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let problem = save_address(&purchase, "0010010", "北海道")
        .await
        .expect_problem(422, "delivery_band_more_expensive");
    assert_eq!(
        select_fields(&problem["parameters"], &["differenceJpy", "supportEmail"]),
        json!([55_000, "support@ruri.example"])
    );
}

#[tokio::test]
async fn accepts_other_prefecture_in_same_band() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let order = save_address(&purchase, "4980000", "三重県")
        .await
        .expect_success();
    assert_eq!(order["delivery"]["address"]["prefecture"], "三重県");
}

#[tokio::test]
async fn refuses_prefecture_that_postcode_is_not_in() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    save_address(&purchase, "0010010", "東京都")
        .await
        .expect_problem(422, "prefecture_mismatch");
}

#[tokio::test]
async fn refuses_point_outside_japan() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let mut request = create_delivery_request("1000001", "東京都");
    request["address"]["lat"] = json!(37.57);
    request["address"]["lng"] = json!(126.98);
    server
        .buyer
        .put(&purchase.get_path("/delivery"), request)
        .await
        .expect_invalid_field("address.lat");
}

#[tokio::test]
async fn refuses_change_by_customer_once_scheduled() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    save_address(&purchase, "4980000", "三重県")
        .await
        .expect_problem(409, "invalid_order_status");
}

#[tokio::test]
async fn lets_customer_keep_island_address_that_operator_set() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let mut request = create_delivery_request("1002101", "東京都");
    request["version"] = purchase.get_order().await["version"].clone();
    save_as_operator(&server, &purchase, request)
        .await
        .expect_success();
    let order = save_address(&purchase, "1002101", "東京都")
        .await
        .expect_success();
    assert_eq!(order["delivery"]["address"]["postcode"], "1002101");
}

#[tokio::test]
async fn refuses_operator_address_for_outdated_version() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let mut request = create_delivery_request("0010010", "北海道");
    request["version"] = purchase.get_order().await["version"].clone();
    save_address(&purchase, "1000001", "東京都")
        .await
        .expect_success();
    save_as_operator(&server, &purchase, request)
        .await
        .expect_problem(409, "version_conflict");
}
