use ruri_dev::seed::catalogue::merge_fields;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::catalogue::fixtures::create_record;

#[tokio::test]
async fn lists_stores_north_to_south_without_closed_ones() {
    let server = StoreServer::start().await;
    for overrides in [
        json!({ "prefecture": "福岡県", "openToDate": "2027-04-01" }),
        json!({ "prefecture": "北海道" }),
        json!({ "prefecture": "大阪府", "openFromDate": "2027-03-01", "openToDate": "2027-03-31" }),
    ] {
        create_record(
            &server.operator,
            "stores",
            merge_fields(&create_store_details(&server.model_id), overrides),
        )
        .await;
    }

    assert_eq!(
        select_field(
            &list_items(&server.anonymous, "/stores").await,
            "/prefecture"
        ),
        ["北海道", "東京都", "福岡県"]
    );
    assert_eq!(
        list_items(&server.operator, "/operator/stores").await.len(),
        4
    );
}

#[tokio::test]
async fn rejects_invalid_store_fields() {
    let server = StoreServer::start().await;
    for (field, value) in [
        ("lat", json!(0.0)),
        ("prefecture", json!("横浜")),
        ("openToDate", json!("2027-03-31")),
        ("modelIds", json!([])),
        ("modelIds", json!([Uuid::new_v4()])),
    ] {
        server
            .update_store(1, json!({ field: value }))
            .await
            .expect_invalid_field(&format!("details.{field}"));
    }
}

#[tokio::test]
async fn rejects_update_of_stale_version() {
    let server = StoreServer::start().await;
    server
        .update_store(1, json!({ "lat": 35.7 }))
        .await
        .expect_success();

    server
        .update_store(1, json!({ "lat": 35.8 }))
        .await
        .expect_problem(409, "version_conflict");

    let record = server
        .operator
        .get(&format!("/operator/stores/{}", server.store_id))
        .await
        .expect_success();
    assert_eq!(record["details"]["lat"], 35.7);
}

#[tokio::test]
async fn shorter_open_dates_remove_unbooked_slots() {
    let server = StoreServer::start().await;
    server
        .generate_slots(json!({ "toDate": "2027-04-04" }))
        .await
        .expect_success();

    server
        .update_store(1, json!({ "openToDate": "2027-04-03" }))
        .await
        .expect_success();

    assert_eq!(
        select_field(&server.list_slots().await, "/startsAt"),
        ["2027-04-03T01:00:00Z"]
    );
}

#[tokio::test]
async fn rejects_open_dates_that_exclude_a_booking() {
    let server = StoreServer::start().await;
    server.create_booking("2027-04-03", "10:00").await;

    server
        .update_store(1, json!({ "openToDate": "2027-04-02" }))
        .await
        .expect_problem(409, "store_has_bookings");

    assert_eq!(server.list_slots().await.len(), 1);
}

#[tokio::test]
async fn deletes_store_with_unbooked_slots() {
    let server = StoreServer::start().await;
    server.create_slot("2027-04-03", "10:00").await;

    server
        .operator
        .delete(&format!("/operator/stores/{}", server.store_id))
        .await
        .expect_success();

    assert!(list_items(&server.anonymous, "/stores").await.is_empty());
}

#[tokio::test]
async fn rejects_deletion_of_store_with_booking() {
    let server = StoreServer::start().await;
    server.create_booking("2027-04-03", "10:00").await;

    server
        .operator
        .delete(&format!("/operator/stores/{}", server.store_id))
        .await
        .expect_problem(409, "record_in_use");
}

#[tokio::test]
async fn rejects_deletion_of_model_that_a_store_offers() {
    let server = StoreServer::start().await;
    server
        .operator
        .delete(&format!("/operator/models/{}", server.model_id))
        .await
        .expect_problem(409, "record_in_use");
}
