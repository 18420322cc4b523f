use ruri_dev::api_client::ApiResponse;
use serde_json::{Value, json};

use super::context::{TestContext, select_columns};
use super::fixtures::raise_grade_price;

const DRAFT_PATH: &str = "/operator/price-table-draft";

async fn save_draft(context: &TestContext, edit_prices: impl FnOnce(&mut Value)) -> ApiResponse {
    let mut draft = context.operator.get(DRAFT_PATH).await.expect_success();
    edit_prices(&mut draft["prices"]);
    context.operator.put(DRAFT_PATH, draft).await
}

async fn save_raised_price(context: &TestContext) -> Value {
    save_draft(context, |prices| {
        prices["grades"][&context.catalogue.grade_id]["basePriceJpy"] = json!(4_100_000)
    })
    .await
    .expect_success()
}

async fn publish_draft(context: &TestContext, draft: &Value) -> ApiResponse {
    context
        .operator
        .post(
            "/operator/price-tables",
            json!({ "draftVersion": draft["version"] }),
        )
        .await
}

async fn list_publication_issues(
    context: &TestContext,
    edit_prices: impl FnOnce(&mut Value),
) -> Value {
    let draft = save_draft(context, edit_prices).await.expect_success();
    let problem = publish_draft(context, &draft)
        .await
        .expect_problem(409, "price_table_incomplete");
    select_columns(&problem["parameters"]["issues"], &["/kind", "/names/0/en"])
}

#[tokio::test]
async fn draft_does_not_change_quotes() {
    let context = TestContext::start().await;
    save_raised_price(&context).await;
    assert_eq!(
        context.calculate_quote(json!({})).await.expect_success()["totalJpy"],
        4_800_000
    );
}

#[tokio::test]
async fn shows_difference_with_tax() {
    let context = TestContext::start().await;
    let draft = save_raised_price(&context).await;
    assert_eq!(
        select_columns(
            &draft["changes"],
            &[
                "/label/en",
                "/previousAmountWithTaxJpy",
                "/amountWithTaxJpy"
            ]
        ),
        json!([["Minamo Core: base price", 4_400_000, 4_510_000]])
    );
}

#[tokio::test]
async fn shows_fee_that_becomes_taxable_as_difference() {
    let context = TestContext::start().await;
    let draft = save_draft(&context, |prices| {
        prices["fees"][1]["isTaxable"] = json!(true)
    })
    .await
    .expect_success();
    assert_eq!(
        select_columns(&draft["changes"], &["/amountJpy", "/amountWithTaxJpy"]),
        json!([[35_000, 38_500]])
    );
}

#[tokio::test]
async fn calculates_sample_quote_at_draft_and_current_prices() {
    let context = TestContext::start().await;
    save_raised_price(&context).await;
    let path = format!(
        "{DRAFT_PATH}/sample-quote?gradeId={}&prefecture=東京都",
        context.catalogue.grade_id
    );
    let sample = context.operator.get(&path).await.expect_success();
    assert_eq!(
        [&sample["totalJpy"], &sample["currentTotalJpy"]],
        [4_910_000, 4_800_000]
    );
}

#[tokio::test]
async fn refuses_to_publish_without_price_of_active_colour() {
    let context = TestContext::start().await;
    let issues = list_publication_issues(&context, |prices| prices["colours"] = json!({})).await;
    assert_eq!(issues, json!([["unpriced_item", "Minamo White"]]));
}

#[tokio::test]
async fn refuses_to_publish_free_grade() {
    let context = TestContext::start().await;
    let issues = list_publication_issues(&context, |prices| {
        prices["grades"][&context.catalogue.grade_id]["basePriceJpy"] = json!(0)
    })
    .await;
    assert_eq!(issues, json!([["unpriced_item", "Minamo Core"]]));
}

#[tokio::test]
async fn refuses_to_publish_unless_each_prefecture_has_one_band() {
    let context = TestContext::start().await;
    let issues = list_publication_issues(&context, |prices| {
        prices["bands"][2]["prefectures"] = json!(["東京都"])
    })
    .await;
    assert_eq!(
        issues,
        json!([
            ["prefecture_without_band", "沖縄県"],
            ["prefecture_in_several_bands", "東京都"]
        ])
    );
}

#[tokio::test]
async fn refuses_to_publish_duplicate_fee() {
    let context = TestContext::start().await;
    let issues = list_publication_issues(&context, |prices| {
        prices["fees"][1] = prices["fees"][0].clone()
    })
    .await;
    assert_eq!(issues, json!([["duplicate_fee", "Agency fee"]]));
}

#[tokio::test]
async fn publishes_a_draft_once() {
    let context = TestContext::start().await;
    let draft = save_raised_price(&context).await;
    let (first, second) = tokio::join!(
        publish_draft(&context, &draft),
        publish_draft(&context, &draft)
    );
    let refused = if first.status == 201 { second } else { first };
    refused.expect_problem(409, "price_table_unchanged");
    let history = context
        .operator
        .get("/operator/price-tables")
        .await
        .expect_success();
    assert_eq!(
        select_columns(&history["items"], &["/version"]),
        json!([[2], [1]])
    );
}

#[tokio::test]
async fn refuses_to_publish_draft_that_changed_after_review() {
    let context = TestContext::start().await;
    let reviewed_draft = save_raised_price(&context).await;
    save_draft(&context, |prices| prices["fees"] = json!([]))
        .await
        .expect_success();
    publish_draft(&context, &reviewed_draft)
        .await
        .expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn refuses_to_save_stale_draft() {
    let context = TestContext::start().await;
    let stale_draft = context.operator.get(DRAFT_PATH).await.expect_success();
    save_raised_price(&context).await;
    context
        .operator
        .put(DRAFT_PATH, stale_draft)
        .await
        .expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn names_amount_outside_limits() {
    let context = TestContext::start().await;
    let response = save_draft(&context, |prices| {
        prices["fees"][1]["amountJpy"] = json!(-1)
    })
    .await;
    response.expect_invalid_field("prices.fees[1].amountJpy");
}

#[tokio::test]
async fn refuses_annual_rate_above_15_percent() {
    let context = TestContext::start().await;
    let response = save_draft(&context, |prices| {
        prices["annualRateBasisPoints"] = json!(1501)
    })
    .await;
    response.expect_invalid_field("prices.annualRateBasisPoints");
}

#[tokio::test]
async fn compares_published_version_with_preceding_one() {
    let context = TestContext::start().await;
    raise_grade_price(&context.server, &context.catalogue).await;
    let table = context
        .operator
        .get("/operator/price-tables/2")
        .await
        .expect_success();
    assert_eq!(
        select_columns(&table["changes"], &["/previousAmountJpy", "/amountJpy"]),
        json!([[4_000_000, 4_100_000]])
    );
}

#[tokio::test]
async fn database_refuses_to_change_published_version() {
    let context = TestContext::start().await;
    let error = sqlx::query("UPDATE price_tables SET prices = '{}'")
        .execute(&context.server.state.pool)
        .await
        .unwrap_err();
    assert_eq!(
        error.as_database_error().unwrap().message(),
        "price table version 1 is published and immutable"
    );
}
