use ruri_dev::api_client::ApiClient;
use ruri_dev::seed::catalogue::{create_text_pair, merge_fields};
use serde_json::{Value, json};

use super::context::select_columns;
use super::fixtures::create_record;
use crate::support::TestServer;

fn create_video_details(title: &str) -> Value {
    json!({
        "title": create_text_pair("動画", title), "durationSec": 90,
        "thumbKey": "public/a.webp", "streamKey": "public/a.mp4",
    })
}

async fn list_titles(server: &TestServer) -> Value {
    select_columns(
        &server.anonymous.get("/videos").await.expect_success()["items"],
        &["/title/en"],
    )
}

/// Returns the path of the new video.
async fn create_video(operator: &ApiClient, title: &str) -> String {
    format!(
        "/operator/videos/{}",
        create_record(operator, "videos", create_video_details(title)).await
    )
}

#[tokio::test]
async fn lists_videos_newest_first() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    create_video(&operator, "First").await;
    create_video(&operator, "Second").await;
    assert_eq!(list_titles(&server).await, json!([["Second"], ["First"]]));
}

#[tokio::test]
async fn keeps_first_of_two_updates_of_one_version() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let path = create_video(&operator, "Original").await;
    let create_update = |title| json!({ "version": 1, "details": create_video_details(title) });
    operator
        .put(&path, create_update("First"))
        .await
        .expect_success();
    operator
        .put(&path, create_update("Second"))
        .await
        .expect_problem(409, "version_conflict");
    assert_eq!(list_titles(&server).await, json!([["First"]]));
}

#[tokio::test]
async fn deletes_video() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    operator
        .delete(&create_video(&operator, "Original").await)
        .await
        .expect_success();
    assert_eq!(list_titles(&server).await, json!([]));
}

#[tokio::test]
async fn names_invalid_field() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    for (field, value) in [
        ("durationSec", json!(0)),
        ("streamKey", json!("public/a.webp")),
    ] {
        let details = merge_fields(&create_video_details("Title"), json!({ field: value }));
        operator
            .post("/operator/videos", details)
            .await
            .expect_invalid_field(field);
    }
}
