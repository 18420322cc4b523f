use serde_json::{Value, json};

use super::TestLogin;
use crate::api_client::ApiClient;
use crate::local_server::LocalServer;

pub const TEST_LOGINS: &[TestLogin] = &[];

pub async fn seed_catalogue(_server: &LocalServer) -> anyhow::Result<()> {
    Ok(())
}

pub fn localize(japanese: &str, english: &str) -> Value {
    json!({ "ja": japanese, "en": english })
}

pub async fn publish_prices(operator: &ApiClient, prices: Value) {
    let path = "/operator/price-table-draft";
    let version = &operator.get(path).await.expect_success()["version"];
    let draft = operator
        .put(path, json!({ "version": version, "prices": prices }))
        .await
        .expect_success();
    operator
        .post(
            "/operator/price-tables",
            json!({ "draftVersion": draft["version"] }),
        )
        .await
        .expect_success();
}
