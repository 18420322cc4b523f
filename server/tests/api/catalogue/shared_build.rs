use reqwest::Method;
use ruri_dev::api_client::{ApiResponse, send_request};
use ruri_dev::seed::catalogue::create_text_pair;
use serde_json::json;

use super::context::TestContext;
use crate::support::TestServer;

async fn open_shared_build(context: &TestContext, language: &str) -> ApiResponse {
    let catalogue = &context.catalogue;
    let path = format!(
        "/build?gradeId={}&bodyColourId={}&interiorColourId={}&accessoryIds={}",
        catalogue.grade_id, catalogue.blue_id, catalogue.interior_id, catalogue.accessory_id
    );
    let request = context.server.anonymous.build_request(Method::GET, &path);
    send_request(request.header("accept-language", language)).await
}

#[tokio::test]
async fn shows_image_and_price_with_tax() {
    let context = TestContext::start().await;
    let page = open_shared_build(&context, "en-GB").await.text;
    for expected in [
        "<h1>Minamo Core</h1>",
        "¥4,499,000",
        "/media/public/hero.webp?redirect=true",
        "Floor mats",
    ] {
        assert!(page.contains(expected), "{page}");
    }
}

#[tokio::test]
async fn links_to_same_configuration_in_app() {
    let context = TestContext::start().await;
    let page = open_shared_build(&context, "en").await.text;
    let catalogue = &context.catalogue;
    let expected_query = format!(
        "gradeId={}&#38;bodyColourId={}&#38;interiorColourId={}&#38;accessoryIds={}",
        catalogue.grade_id, catalogue.blue_id, catalogue.interior_id, catalogue.accessory_id
    );
    assert!(page.contains(&expected_query), "{page}");
}

#[tokio::test]
async fn links_to_app_store_listing() {
    let context = TestContext::start().await;
    let page = open_shared_build(&context, "en").await.text;
    assert!(page.contains("https://play.google.com/store/"), "{page}");
}

#[tokio::test]
async fn uses_browser_language() {
    let context = TestContext::start().await;
    let page = open_shared_build(&context, "ja-JP,en;q=0.8").await.text;
    assert!(page.contains("<h1>ミナモ コア</h1>"), "{page}");
}

#[tokio::test]
async fn escapes_catalogue_text() {
    let context = TestContext::start().await;
    context
        .update_record(
            "grades",
            &context.catalogue.grade_id,
            json!({ "name": create_text_pair("コア", "<b>") }),
        )
        .await
        .expect_success();
    let page = open_shared_build(&context, "en").await.text;
    assert!(page.contains("<h1>Minamo &#60;b&#62;</h1>"), "{page}");
}

#[tokio::test]
async fn explains_discontinued_build() {
    let context = TestContext::start().await;
    context
        .deactivate_record("colours", &context.catalogue.blue_id)
        .await;
    let response = open_shared_build(&context, "en").await;
    assert_eq!(response.status, 404);
    assert!(response.text.contains("This build is not available"));
}

#[tokio::test]
async fn explains_truncated_link() {
    let server = TestServer::start().await;
    let response = server.anonymous.get("/build?gradeId=0199").await;
    assert_eq!(response.status, 404);
    assert!(response.text.contains("この仕様は表示できません"));
}
