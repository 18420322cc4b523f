//! Uploads the demo media of dev/media/assets.

use std::path::PathBuf;

use futures::future::join_all;
use serde::Deserialize;
use serde_json::{Value, json};

use super::read_json;
use crate::api_client::ApiClient;
use crate::local_server::get_repository_root;

pub fn get_asset_path(name: &str) -> PathBuf {
    get_repository_root().join("dev/media/assets").join(name)
}

/// Returns the media key of the asset at the relative path `name`.
pub async fn upload_asset(operator: &ApiClient, name: &str) -> String {
    let kind = match name.rsplit('.').next() {
        Some("glb") => "glb",
        Some("mp4") => "video",
        _ => "image",
    };
    let content = std::fs::read(get_asset_path(name))
        .unwrap_or_else(|error| panic!("cannot read asset {name}: {error}"));
    let response = operator
        .post_file(&format!("/operator/uploads/media?kind={kind}"), content)
        .await;
    response.expect_success()["key"]
        .as_str()
        .expect("key is a string")
        .to_owned()
}

pub async fn upload_gallery(operator: &ApiClient, model_slug: &str) -> Vec<String> {
    let names = (1..).map(|number| format!("models/{model_slug}/gallery/{number}.webp"));
    let names: Vec<_> = names
        .take_while(|name| get_asset_path(name).exists())
        .collect();
    join_all(names.iter().map(|name| upload_asset(operator, name))).await
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DemoVideo {
    slug: String,
    title: Value,
    duration_sec: u16,
}

pub async fn create_videos(operator: &ApiClient) -> anyhow::Result<()> {
    let videos: Vec<DemoVideo> = read_json(&get_asset_path("videos/videos.json"))?;
    // The list shows the newest first.
    for video in videos.iter().rev() {
        let details = json!({
            "title": video.title,
            "durationSec": video.duration_sec,
            "thumbKey": upload_asset(operator, &format!("videos/{}.webp", video.slug)).await,
            "streamKey": upload_asset(operator, &format!("videos/{}.mp4", video.slug)).await,
        });
        operator
            .post("/operator/videos", details)
            .await
            .expect_success();
    }
    Ok(())
}
