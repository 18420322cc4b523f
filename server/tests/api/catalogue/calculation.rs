use ruri_dev::seed::catalogue::{create_text_pair, publish_prices};
use serde_json::json;

use super::context::{TestContext, select_columns};
use super::fixtures::{
    create_accessory_details, create_colour_details, create_model_details, create_record,
};
use crate::support::TestServer;

#[tokio::test]
async fn itemizes_quote() {
    let context = TestContext::start().await;
    let quote = context.calculate_quote(json!({ "bodyColourId": context.catalogue.blue_id, "accessoryIds": [context.catalogue.accessory_id] })).await.expect_success();
    assert_eq!(
        select_columns(&quote["lines"], &["/kind", "/label/en", "/amountJpy"]),
        json!([
            ["vehicle", "Minamo Core", 4_000_000],
            ["option", "Blue", 55_000],
            ["accessory", "Floor mats", 35_000],
            ["transport", "Transport (Mainland)", 60_000],
            ["fee", "Agency fee", 40_000],
            ["fee", "Statutory fee", 35_000],
            ["tax", "Consumption tax (10%)", 419_000],
            ["tax", "Environmental performance tax", 180_000],
            ["tax", "Weight tax", 50_000],
            ["insurance", "Compulsory insurance (37 months)", 25_000],
        ])
    );
    assert_eq!(quote["totalJpy"], 4_899_000);
}

#[tokio::test]
async fn shows_subsidy_without_subtracting_it() {
    let context = TestContext::start().await;
    let quote = context.calculate_quote(json!({})).await.expect_success();
    assert_eq!(quote["car"]["subsidyJpy"], 850_000);
    assert_eq!(quote["totalJpy"], 4_800_000);
}

#[tokio::test]
async fn counts_repeated_accessory_once() {
    let context = TestContext::start().await;
    let id = &context.catalogue.accessory_id;
    let quote = context
        .calculate_quote(json!({ "accessoryIds": [id, id] }))
        .await
        .expect_success();
    assert_eq!(quote["totalJpy"], 4_838_500);
}

#[tokio::test]
async fn uses_transport_and_insurance_of_okinawa_band() {
    let context = TestContext::start().await;
    let quote = context
        .calculate_quote(json!({ "deliveryPostcode": "〒９００ー０００１" }))
        .await
        .expect_success();
    assert_eq!(quote["totalJpy"], 4_897_000);
}

#[tokio::test]
async fn refuses_remote_island() {
    let context = TestContext::start().await;
    let response = context
        .calculate_quote(json!({ "deliveryPostcode": "1002101" }))
        .await;
    assert_eq!(
        response.expect_problem(422, "delivery_not_available")["field"],
        "deliveryPostcode"
    );
}

#[tokio::test]
async fn refuses_unknown_postcode() {
    let context = TestContext::start().await;
    let response = context
        .calculate_quote(json!({ "deliveryPostcode": "9999999" }))
        .await;
    assert_eq!(
        response.expect_problem(422, "postcode_not_found")["field"],
        "deliveryPostcode"
    );
}

#[tokio::test]
async fn asks_for_prefecture_of_postcode_in_two() {
    let context = TestContext::start().await;
    let response = context
        .calculate_quote(json!({ "deliveryPostcode": "4980000" }))
        .await;
    assert_eq!(
        response.expect_problem(422, "prefecture_required")["parameters"]["prefectures"],
        json!(["三重県", "愛知県"])
    );
}

#[tokio::test]
async fn delivers_to_chosen_prefecture() {
    let context = TestContext::start().await;
    let quote = context
        .calculate_quote(json!({ "deliveryPostcode": "4980000", "deliveryPrefecture": "愛知県" }))
        .await
        .expect_success();
    assert_eq!(quote["destination"]["city"], "弥富市");
}

#[tokio::test]
async fn refuses_cheaper_prefecture_than_the_postcodes() {
    let context = TestContext::start().await;
    let response = context
        .calculate_quote(json!({ "deliveryPostcode": "0010010", "deliveryPrefecture": "東京都" }))
        .await;
    response.expect_problem(422, "prefecture_mismatch");
}

#[tokio::test]
async fn refuses_interior_colour_as_body_colour() {
    let context = TestContext::start().await;
    let response = context
        .calculate_quote(json!({ "bodyColourId": context.catalogue.interior_id }))
        .await;
    assert_eq!(
        response.expect_problem(422, "item_unavailable")["field"],
        "bodyColourId"
    );
}

#[tokio::test]
async fn refuses_priced_items_of_another_model() {
    let context = TestContext::start().await;
    let model_id = create_record(&context.operator, "models", create_model_details()).await;
    let colour_details = create_colour_details(&model_id, "body", create_text_pair("赤", "Red"));
    let colour_id = create_record(&context.operator, "colours", colour_details).await;
    let accessory_id = create_record(
        &context.operator,
        "accessories",
        create_accessory_details(Some(&model_id)),
    )
    .await;
    let mut prices = context.catalogue.create_prices();
    prices["colours"][&colour_id] = json!({ "surchargeJpy": 0 });
    prices["accessories"][&accessory_id] = json!({ "priceJpy": 1, "installFeeJpy": 0 });
    publish_prices(&context.operator, prices).await;

    for (field, value) in [
        ("bodyColourId", json!(colour_id)),
        ("accessoryIds", json!([accessory_id])),
    ] {
        let response = context.calculate_quote(json!({ field: value })).await;
        assert_eq!(
            response.expect_problem(422, "item_unavailable")["field"],
            field
        );
    }
}

#[tokio::test]
async fn names_invalid_field() {
    let context = TestContext::start().await;
    for (field, value) in [
        ("gradeId", json!("core")),
        ("accessoryIds", json!(null)),
        ("deliveryPostcode", json!("100")),
        ("deliveryPrefecture", json!("横浜")),
    ] {
        context
            .calculate_quote(json!({ field: value }))
            .await
            .expect_invalid_field(field);
    }
}

#[tokio::test]
async fn describes_car_with_front_image_of_its_colour() {
    let context = TestContext::start().await;
    let catalogue = &context.catalogue;
    let images = ["side", "front"].map(|angle| {
        json!({
            "gradeId": catalogue.grade_id, "colourId": catalogue.blue_id, "angle": angle,
            "imageKey": format!("public/blue-{angle}.webp"),
        })
    });
    context
        .update_record(
            "models",
            &catalogue.model_id,
            json!({ "exteriorImages": images }),
        )
        .await
        .expect_success();
    for (colour_id, expected_key) in [
        (&catalogue.blue_id, "public/blue-front.webp"),
        (&catalogue.white_id, "public/hero.webp"),
    ] {
        let quote = context
            .calculate_quote(json!({ "bodyColourId": colour_id }))
            .await
            .expect_success();
        assert_eq!(quote["car"]["imageKey"], expected_key);
    }
}

#[tokio::test]
async fn estimates_monthly_payment_at_published_rate() {
    let context = TestContext::start().await;
    let path = "/monthly-estimate?totalJpy=4800000&downPaymentJpy=1800000&termMonths=60";
    assert_eq!(
        context.server.anonymous.get(path).await.expect_success(),
        json!({
            "principalJpy": 3_000_000, "monthlyPaymentJpy": 53_906,
            "totalInterestJpy": 234_360, "annualRateBasisPoints": 300,
        })
    );
}

#[tokio::test]
async fn refuses_monthly_estimate_outside_limits() {
    let server = TestServer::start().await;
    for (query, field) in [
        ("downPaymentJpy=0&termMonths=5", "termMonths"),
        ("downPaymentJpy=0&termMonths=121", "termMonths"),
        ("downPaymentJpy=101&termMonths=60", "downPaymentJpy"),
        ("downPaymentJpy=-1&termMonths=60", "downPaymentJpy"),
    ] {
        let path = format!("/monthly-estimate?totalJpy=100&{query}");
        server
            .anonymous
            .get(&path)
            .await
            .expect_invalid_field(field);
    }
}
