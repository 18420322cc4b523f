use chrono::TimeDelta;
use ruri_dev::api_client::{ApiResponse, get_id};
use serde_json::{Value, json};

use super::context::{TestContext, select_columns};
use super::fixtures::{raise_grade_price, save_quote};
use crate::accounts::fixtures::save_sample_settings;

async fn start_with_quote() -> (TestContext, Value) {
    let context = TestContext::start().await;
    save_sample_settings(&context.server).await;
    let quote = save_quote(&context.customer, &context.catalogue).await;
    (context, quote)
}

async fn order_quote(context: &TestContext, quote: &Value, total_jpy: i64) -> ApiResponse {
    let request = json!({ "quoteId": quote["id"], "expectedTotalJpy": total_jpy });
    context.customer.post("/orders", request).await
}

#[tokio::test]
async fn ordered_quote_shows_its_order_and_the_ordered_total() {
    let (context, quote) = start_with_quote().await;
    raise_grade_price(&context.server, &context.catalogue).await;
    let order = order_quote(&context, &quote, 4_910_000)
        .await
        .expect_success();
    let list = context.customer.get("/quotes").await.expect_success();
    assert_eq!(
        select_columns(&list["items"], &["/status", "/orderId", "/totalJpy"]),
        json!([["ordered", order["id"], 4_910_000]])
    );
}

#[tokio::test]
async fn keeps_ordered_total_when_order_is_repeated_after_price_update() {
    let (context, quote) = start_with_quote().await;
    order_quote(&context, &quote, 4_800_000)
        .await
        .expect_success();
    raise_grade_price(&context.server, &context.catalogue).await;
    order_quote(&context, &quote, 4_800_000)
        .await
        .expect_success();
    let list = context.customer.get("/quotes").await.expect_success();
    assert_eq!(list["items"][0]["totalJpy"], 4_800_000);
}

#[tokio::test]
async fn saves_new_quote_when_the_equal_one_is_ordered() {
    let (context, quote) = start_with_quote().await;
    order_quote(&context, &quote, 4_800_000)
        .await
        .expect_success();
    let second_quote = save_quote(&context.customer, &context.catalogue).await;
    assert_ne!(get_id(&second_quote), get_id(&quote));
}

#[tokio::test]
async fn sends_no_reminder_for_ordered_quote() {
    let (context, quote) = start_with_quote().await;
    context.server.clock.advance_by(TimeDelta::days(28));
    order_quote(&context, &quote, 4_800_000)
        .await
        .expect_success();
    context.server.run_scheduled_tasks().await;
    let messages = context.server.list_delivered_mail().await;
    assert!(
        messages
            .iter()
            .all(|mail| !mail.subject.contains("お見積もりの有効期限"))
    );
}

#[tokio::test]
async fn refuses_to_order_discontinued_colour() {
    let (context, quote) = start_with_quote().await;
    context
        .deactivate_record("colours", &context.catalogue.white_id)
        .await;
    order_quote(&context, &quote, 4_800_000)
        .await
        .expect_problem(409, "item_unavailable");
}

#[tokio::test]
async fn refuses_to_order_to_newly_listed_island() {
    let (context, quote) = start_with_quote().await;
    let island = json!({ "firstPostcode": "1000001" });
    context
        .operator
        .post("/operator/remote-islands", island)
        .await
        .expect_success();
    order_quote(&context, &quote, 4_800_000)
        .await
        .expect_problem(409, "delivery_not_available");
}
