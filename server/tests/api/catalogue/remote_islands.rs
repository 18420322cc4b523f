use ruri_dev::api_client::get_id;
use serde_json::json;

use super::context::TestContext;

const PATH: &str = "/operator/remote-islands";

#[tokio::test]
async fn refuses_quotes_to_added_municipality() {
    let context = TestContext::start().await;
    let island = context
        .operator
        .post(PATH, json!({ "municipalityCode": "２８２０５" }))
        .await
        .expect_success();
    assert_eq!(island["placeName"], "兵庫県洲本市");
    context
        .calculate_quote(json!({ "deliveryPostcode": "6560025" }))
        .await
        .expect_problem(422, "delivery_not_available");
}

#[tokio::test]
async fn refuses_quotes_to_added_postcode_range() {
    let context = TestContext::start().await;
    context
        .operator
        .post(
            PATH,
            json!({ "firstPostcode": "656-0001", "lastPostcode": "656-0025" }),
        )
        .await
        .expect_success();
    context
        .calculate_quote(json!({ "deliveryPostcode": "6560025" }))
        .await
        .expect_problem(422, "delivery_not_available");
}

#[tokio::test]
async fn delivers_to_deleted_island() {
    let context = TestContext::start().await;
    let list = context
        .operator
        .get(&format!("{PATH}?limit=100"))
        .await
        .expect_success();
    let sado = list["items"]
        .as_array()
        .unwrap()
        .iter()
        .find(|island| island["placeName"] == "新潟県佐渡市")
        .unwrap();
    context
        .operator
        .delete(&format!("{PATH}/{}", get_id(sado)))
        .await
        .expect_success();
    assert_eq!(
        context
            .calculate_quote(json!({ "deliveryPostcode": "9520011" }))
            .await
            .expect_success()["totalJpy"],
        4_800_000
    );
}

#[tokio::test]
async fn refuses_duplicate_island() {
    let context = TestContext::start().await;
    context
        .operator
        .post(PATH, json!({ "municipalityCode": "15224" }))
        .await
        .expect_problem(409, "remote_island_exists");
}

#[tokio::test]
async fn refuses_unknown_municipality() {
    let context = TestContext::start().await;
    context
        .operator
        .post(PATH, json!({ "municipalityCode": "99999" }))
        .await
        .expect_problem(422, "municipality_not_found");
}

#[tokio::test]
async fn names_invalid_field() {
    let context = TestContext::start().await;
    for (request, field) in [
        (json!({}), "firstPostcode"),
        (json!({ "municipalityCode": "123" }), "municipalityCode"),
        (
            json!({ "municipalityCode": "13101", "firstPostcode": "1000001" }),
            "municipalityCode",
        ),
        (
            json!({ "firstPostcode": "1000002", "lastPostcode": "1000001" }),
            "lastPostcode",
        ),
    ] {
        context
            .operator
            .post(PATH, request)
            .await
            .expect_invalid_field(field);
    }
}
