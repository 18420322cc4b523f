use reqwest::Method;
use ruri_dev::api_client::{ApiClient, ApiResponse, send_request};
use serde_json::json;

use super::context::{TestContext, select_columns};
use super::fixtures::{create_catalogue, create_grade_details, create_record, raise_grade_price};
use crate::support::TestServer;

async fn revalidate_catalogue(client: &ApiClient, previous: &ApiResponse) -> ApiResponse {
    let request = client.build_request(Method::GET, "/catalogue");
    send_request(request.header("if-none-match", &previous.headers["etag"])).await
}

#[tokio::test]
async fn offers_nothing_before_first_publication() {
    let server = TestServer::start().await;
    create_catalogue(&server.sign_in_default_operator().await).await;
    assert_eq!(
        server.anonymous.get("/catalogue").await.expect_success(),
        json!({ "models": [], "priceTableVersion": null, "consumptionTaxPercent": 10 })
    );
}

#[tokio::test]
async fn includes_tax_in_public_prices() {
    let context = TestContext::start().await;
    let pointers = [
        "/startingPriceWithTaxJpy",
        "/grades/0/priceWithTaxJpy",
        "/colours/1/surchargeWithTaxJpy",
        "/accessories/0/totalWithTaxJpy",
    ];
    assert_eq!(
        select_columns(&context.list_models().await, &pointers),
        json!([[4_400_000, 4_400_000, 60_500, 38_500]])
    );
}

#[tokio::test]
async fn includes_unavoidable_surcharge_in_starting_price() {
    let context = TestContext::start().await;
    context
        .deactivate_record("colours", &context.catalogue.white_id)
        .await;
    assert_eq!(
        context.list_models().await[0]["startingPriceWithTaxJpy"],
        4_460_500
    );
}

#[tokio::test]
async fn omits_unpriced_grade() {
    let context = TestContext::start().await;
    create_record(
        &context.operator,
        "grades",
        create_grade_details(&context.catalogue.model_id),
    )
    .await;
    assert_eq!(
        select_columns(&context.list_models().await[0]["grades"], &["/id"]),
        json!([[context.catalogue.grade_id]])
    );
}

#[tokio::test]
async fn omits_inactive_model() {
    let context = TestContext::start().await;
    context
        .deactivate_record("models", &context.catalogue.model_id)
        .await;
    assert_eq!(context.list_models().await, json!([]));
}

#[tokio::test]
async fn omits_model_without_interior_colour() {
    let context = TestContext::start().await;
    context
        .deactivate_record("colours", &context.catalogue.interior_id)
        .await;
    assert_eq!(context.list_models().await, json!([]));
}

#[tokio::test]
async fn lists_colours_by_sort_order() {
    let context = TestContext::start().await;
    context
        .update_record(
            "colours",
            &context.catalogue.white_id,
            json!({ "sortOrder": 10 }),
        )
        .await
        .expect_success();
    context
        .update_record(
            "colours",
            &context.catalogue.blue_id,
            json!({ "sortOrder": 9 }),
        )
        .await
        .expect_success();
    assert_eq!(
        select_columns(&context.list_models().await[0]["colours"], &["/name/en"]),
        json!([["Charcoal"], ["Blue"], ["White"]])
    );
}

#[tokio::test]
async fn answers_304_while_etag_matches() {
    let context = TestContext::start().await;
    let first = context.customer.get("/catalogue").await;
    assert_eq!(
        revalidate_catalogue(&context.customer, &first).await.status,
        304
    );
}

#[tokio::test]
async fn serves_new_prices_from_another_instance_with_a_warm_cache() {
    let context = TestContext::start().await;
    let second_instance = context.server.start_second_instance().await;
    let first = second_instance.anonymous.get("/catalogue").await;
    raise_grade_price(&context.server, &context.catalogue).await;
    let catalogue = revalidate_catalogue(&second_instance.anonymous, &first)
        .await
        .expect_success();
    assert_eq!(
        catalogue["models"][0]["grades"][0]["basePriceJpy"],
        4_100_000
    );
}
