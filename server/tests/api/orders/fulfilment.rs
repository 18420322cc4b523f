use serde_json::json;

use super::fixtures::{SalesServer, select_column};

#[tokio::test]
async fn records_event_with_actor_for_each_step() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivered").await;
    let order = purchase.get_order().await;
    assert_eq!(
        select_column(&order["events"], "status"),
        json!([
            "awaiting_signature",
            "awaiting_deposit",
            "confirmed",
            "balance_due",
            "paid_in_full",
            "delivery_scheduled",
            "delivered"
        ])
    );
    assert_eq!(
        select_column(&order["events"], "actor"),
        json!([
            "customer", "customer", "customer", "operator", "customer", "operator", "operator"
        ])
    );
}

#[tokio::test]
async fn charges_deposit_and_then_balance() {
    let server = SalesServer::start().await;
    server.create_purchase("delivered").await;
    assert_eq!(server.list_charges().await, [50_000, 4_750_000]);
}

#[tokio::test]
async fn offers_operator_only_valid_actions() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    for (status, expected_actions) in [
        ("awaiting_deposit", json!(["cancel"])),
        (
            "confirmed",
            json!([
                "change_delivery_window",
                "check_documents",
                "register",
                "set_delivery",
                "cancel"
            ]),
        ),
        (
            "balance_due",
            json!(["change_delivery_window", "set_delivery", "cancel"]),
        ),
        (
            "paid_in_full",
            json!(["change_delivery_window", "set_delivery"]),
        ),
        (
            "delivery_scheduled",
            json!(["set_delivery", "reschedule", "deliver"]),
        ),
        ("delivered", json!([])),
    ] {
        purchase.advance_to(status).await;
        assert_eq!(
            server.get_as_operator(&purchase.get_path("")).await.body["actions"],
            expected_actions
        );
    }
}

#[tokio::test]
async fn refuses_steps_out_of_sequence() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase
        .register_vehicle()
        .await
        .expect_problem(409, "invalid_order_status");
    purchase
        .schedule_delivery(&json!("2027-05-01"), None)
        .await
        .expect_problem(409, "invalid_order_status");
    purchase
        .post_as_operator("handover", json!({}))
        .await
        .expect_problem(409, "invalid_order_status");
}

#[tokio::test]
async fn refuses_chassis_number_of_another_order_however_typed() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    purchase
        .post_as_operator("registration", json!({ "chassisNumber": "RM1-0001" }))
        .await
        .expect_success();
    let other_purchase = server.create_purchase("confirmed").await;
    let request = json!({ "chassisNumber": "ｒｍ１ー０００１" });
    other_purchase
        .post_as_operator("registration", request)
        .await
        .expect_problem(409, "chassis_number_taken");
}

#[tokio::test]
async fn names_empty_chassis_number() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    purchase
        .post_as_operator("registration", json!({ "chassisNumber": " " }))
        .await
        .expect_invalid_field("chassisNumber");
}

#[tokio::test]
async fn refuses_schedule_without_address() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("paid_in_full").await;
    purchase
        .schedule_delivery(&json!("2027-04-15"), None)
        .await
        .expect_problem(409, "delivery_address_missing");
}

#[tokio::test]
async fn refuses_schedule_within_14_days_of_payment() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("paid_in_full").await;
    purchase
        .set_up_delivery(&json!(null))
        .await
        .expect_success();
    let problem = purchase
        .schedule_delivery(&json!("2027-04-14"), None)
        .await
        .expect_problem(422, "delivery_date_unavailable");
    assert_eq!(problem["parameters"]["earliestDate"], "2027-04-15");
}

#[tokio::test]
async fn refuses_schedule_after_customer_changed_date() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("paid_in_full").await;
    let order = purchase
        .set_up_delivery(&json!("2027-04-15"))
        .await
        .expect_success();
    purchase
        .set_up_delivery(&json!("2027-04-20"))
        .await
        .expect_success();
    let request = json!({ "version": order["version"], "date": "2027-04-15", "band": "am" });
    purchase
        .post_as_operator("schedule", request)
        .await
        .expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn requires_reason_to_reschedule() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    let response = purchase.schedule_delivery(&json!("2027-04-20"), None).await;
    response.expect_invalid_field("reason");
}

#[tokio::test]
async fn shows_customer_new_date_and_reason_of_rescheduling() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    let date = json!("2027-04-20");
    let response = purchase.schedule_delivery(&date, Some("Typhoon")).await;
    response.expect_success();
    let order = purchase.get_order().await;
    assert_eq!(order["deliveryDate"], date);
    assert_eq!(order["events"][6]["reason"], "Typhoon");
}

#[tokio::test]
async fn writes_operator_changes_to_audit_log() {
    let server = SalesServer::start().await;
    server.create_purchase("delivered").await;
    let page = server
        .get_as_operator("/audit-entries?limit=3")
        .await
        .expect_success();
    assert_eq!(
        select_column(&page["items"], "action"),
        json!(["deliver_order", "schedule_delivery", "register_vehicle"])
    );
}
