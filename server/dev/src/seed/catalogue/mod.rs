mod assets;
mod postcodes;
mod quotes;
mod records;

pub use assets::upload_asset;
pub use quotes::{TEST_LOGINS, find_by_name, save_demo_quote};

use std::path::Path;

use anyhow::Context;
use chrono::TimeDelta;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use super::OPERATOR_EMAIL;
use crate::api_client::ApiClient;
use crate::local_server::LocalServer;

/// The difference in each base price between price table versions 1 and 2.
const PRICE_REDUCTION_JPY: i64 = 50_000;

pub async fn seed_catalogue(server: &LocalServer) -> anyhow::Result<()> {
    server.clock.follow_system_clock();
    server.clock.advance_by(TimeDelta::days(-31));
    let operator = server.sign_in_operator(OPERATOR_EMAIL).await;
    let (prices, _, _) = tokio::try_join!(
        records::create_records(&operator),
        assets::create_videos(&operator),
        postcodes::import_postcodes(&operator),
    )?;
    publish_prices(&operator, create_earlier_prices(&prices)).await;
    quotes::save_expired_quote(server).await;

    server.clock.advance_by(TimeDelta::days(24));
    quotes::save_outdated_quote(server).await;
    publish_prices(&server.sign_in_operator(OPERATOR_EMAIL).await, prices).await;

    server.clock.follow_system_clock();
    quotes::save_valid_quotes(server).await;
    Ok(())
}

fn create_earlier_prices(prices: &Value) -> Value {
    let mut earlier_prices = prices.clone();
    for price in earlier_prices["grades"]
        .as_object_mut()
        .into_iter()
        .flat_map(|grades| grades.values_mut())
    {
        price["basePriceJpy"] = json!(
            price["basePriceJpy"]
                .as_i64()
                .map(|amount| amount + PRICE_REDUCTION_JPY)
        );
    }
    earlier_prices
}

pub fn create_text_pair(japanese: &str, english: &str) -> Value {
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

/// Returns `object` with the fields of `overrides` added or replaced.
pub fn merge_fields(object: &Value, overrides: Value) -> Value {
    let fields = [object, &overrides]
        .into_iter()
        .filter_map(Value::as_object)
        .flatten();
    fields
        .map(|(name, value)| (name.clone(), value.clone()))
        .collect()
}

fn read_json<T: DeserializeOwned>(path: &Path) -> anyhow::Result<T> {
    let bytes = std::fs::read(path).with_context(|| format!("cannot read {}", path.display()))?;
    Ok(serde_json::from_slice(&bytes)?)
}
