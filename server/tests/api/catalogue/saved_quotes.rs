use ruri_dev::api_client::get_id;
use serde_json::json;

use super::context::{TestContext, select_columns};
use super::fixtures::raise_grade_price;

#[tokio::test]
async fn lists_saved_quotes_newest_first_by_page() {
    let context = TestContext::start().await;
    context.save_standard_quote().await;
    context
        .customer
        .post(
            "/quotes",
            context.create_request(json!({ "bodyColourId": context.catalogue.blue_id })),
        )
        .await
        .expect_success();
    let first_page = context
        .customer
        .get("/quotes?limit=1")
        .await
        .expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = context
        .customer
        .get(&format!("/quotes?cursor={cursor}"))
        .await
        .expect_success();
    assert_eq!(
        select_columns(&first_page["items"], &["/totalJpy"]),
        json!([[4_860_500]])
    );
    assert_eq!(
        select_columns(&second_page["items"], &["/totalJpy"]),
        json!([[4_800_000]])
    );
}

#[tokio::test]
async fn returns_same_quote_when_saved_twice() {
    let context = TestContext::start().await;
    assert_eq!(
        context.save_standard_quote().await,
        context.save_standard_quote().await
    );
}

#[tokio::test]
async fn returns_same_quote_when_saved_twice_concurrently() {
    let context = TestContext::start().await;
    let server = &context.server;
    let locks = server.hold_locks("SELECT FROM grades FOR UPDATE").await;
    let save_quote = || context.save_standard_quote();
    let (first_path, second_path) = server
        .run_in_lock_order(locks, save_quote(), save_quote())
        .await;
    assert_eq!(first_path, second_path);
}

#[tokio::test]
async fn refuses_quote_that_waits_behind_account_deletion() {
    let context = TestContext::start().await;
    let (server, customer) = (&context.server, &context.customer);
    let locks = server.hold_locks("LOCK addresses").await;
    let saving = customer.post("/quotes", context.catalogue.create_quote_request());
    let (_, response) = server
        .run_in_lock_order(locks, customer.delete("/me"), saving)
        .await;
    response.expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn acceptance_check_4_accessory_raises_total_by_38500() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    let request =
        context.create_request(json!({ "accessoryIds": [context.catalogue.accessory_id] }));
    context.customer.put(&path, request).await.expect_success();
    assert_eq!(
        context.customer.get(&path).await.expect_success()["totalJpy"],
        4_838_500
    );
}

#[tokio::test]
async fn changes_postcode_of_saved_quote() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    let quote = context
        .customer
        .put(
            &path,
            context.create_request(json!({ "deliveryPostcode": "0010010" })),
        )
        .await
        .expect_success();
    assert_eq!(quote["deliveryPrefecture"], "北海道");
    assert_eq!(quote["totalJpy"], 4_855_000);
}

#[tokio::test]
async fn keeps_quote_when_change_is_refused() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    let request = context.create_request(json!({ "deliveryPostcode": "9520011" }));
    context
        .customer
        .put(&path, request)
        .await
        .expect_problem(422, "delivery_not_available");
    assert_eq!(
        context.customer.get(&path).await.expect_success()["deliveryPostcode"],
        "1000001"
    );
}

#[tokio::test]
async fn deletes_quote() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    context.customer.delete(&path).await.expect_success();
    context
        .customer
        .get(&path)
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn hides_quote_from_another_customer() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    let other = context.server.sign_in_customer("other@example.com").await;
    for response in [
        other.get(&path).await,
        other
            .put(&path, context.catalogue.create_quote_request())
            .await,
        other.post(&format!("{path}/recalculate"), json!({})).await,
        other.delete(&path).await,
    ] {
        response.expect_problem(404, "not_found");
    }
    assert_eq!(
        other.get("/quotes").await.expect_success()["items"],
        json!([])
    );
    context.customer.get(&path).await.expect_success();
}

#[tokio::test]
async fn requires_session_to_save() {
    let context = TestContext::start().await;
    let response = context
        .server
        .anonymous
        .post("/quotes", context.catalogue.create_quote_request())
        .await;
    response.expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn shows_changed_lines_after_price_update() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    raise_grade_price(&context.server, &context.catalogue).await;
    let quote = context.customer.get(&path).await.expect_success();
    assert_eq!(quote["totalJpy"], 4_910_000);
    assert_eq!(quote["priceUpdate"]["previousTotalJpy"], 4_800_000);
    assert_eq!(
        select_columns(
            &quote["priceUpdate"]["changedLines"],
            &["/key", "/previousAmountJpy", "/amountJpy"]
        ),
        json!([
            ["vehicle", 4_000_000, 4_100_000],
            ["consumption_tax", 410_000, 420_000]
        ])
    );
}

#[tokio::test]
async fn clears_price_update_on_recalculation() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    raise_grade_price(&context.server, &context.catalogue).await;
    context
        .customer
        .post(&format!("{path}/recalculate"), json!({}))
        .await
        .expect_success();
    let list = context.customer.get("/quotes").await.expect_success();
    assert_eq!(
        select_columns(&list["items"], &["/priceUpdate", "/priceTableVersion"]),
        json!([[null, 2]])
    );
}

#[tokio::test]
async fn names_discontinued_colour() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    context
        .deactivate_record("colours", &context.catalogue.white_id)
        .await;
    let quote = context.customer.get(&path).await.expect_success();
    assert_eq!(quote["status"], "unavailable");
    assert_eq!(
        select_columns(&quote["unavailableItems"], &["/name/en"]),
        json!([["White"]])
    );
}

#[tokio::test]
async fn refuses_to_recalculate_discontinued_grade() {
    let context = TestContext::start().await;
    let path = context.save_standard_quote().await;
    context
        .deactivate_record("grades", &context.catalogue.grade_id)
        .await;
    context
        .customer
        .post(&format!("{path}/recalculate"), json!({}))
        .await
        .expect_problem(409, "item_unavailable");
}

#[tokio::test]
async fn becomes_valid_when_discontinued_accessory_is_removed() {
    let context = TestContext::start().await;
    let request =
        context.create_request(json!({ "accessoryIds": [context.catalogue.accessory_id] }));
    let path = format!(
        "/quotes/{}",
        get_id(
            &context
                .customer
                .post("/quotes", request)
                .await
                .expect_success()
        )
    );
    context
        .deactivate_record("accessories", &context.catalogue.accessory_id)
        .await;
    assert_eq!(
        context.customer.get(&path).await.expect_success()["status"],
        "unavailable"
    );
    let quote = context
        .customer
        .put(&path, context.catalogue.create_quote_request())
        .await
        .expect_success();
    assert_eq!(quote["status"], "valid");
}

#[tokio::test]
async fn becomes_unavailable_when_postcode_is_listed_as_island() {
    let context = TestContext::start().await;
    context.save_standard_quote().await;
    context
        .operator
        .post(
            "/operator/remote-islands",
            json!({ "firstPostcode": "1000001" }),
        )
        .await
        .expect_success();
    let list = context.customer.get("/quotes").await.expect_success();
    assert_eq!(
        select_columns(&list["items"], &["/status", "/isDeliverable"]),
        json!([["unavailable", false]])
    );
}
