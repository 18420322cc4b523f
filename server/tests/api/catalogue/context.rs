use ruri_dev::api_client::{ApiClient, ApiResponse, get_id};
use ruri_dev::seed::catalogue::merge_fields;
use serde_json::{Value, json};

use super::fixtures::{TestCatalogue, publish_catalogue, save_quote};
use crate::support::TestServer;

pub const CUSTOMER_EMAIL: &str = "customer@example.com";

/// A server with the test catalogue published.
pub struct TestContext {
    pub server: TestServer,
    pub catalogue: TestCatalogue,
    pub operator: ApiClient,
    pub customer: ApiClient,
}

impl TestContext {
    pub async fn start() -> Self {
        let server = TestServer::start().await;
        Self {
            catalogue: publish_catalogue(&server).await,
            operator: server.sign_in_default_operator().await,
            customer: server.sign_in_customer(CUSTOMER_EMAIL).await,
            server,
        }
    }

    pub fn create_request(&self, overrides: Value) -> Value {
        merge_fields(&self.catalogue.create_quote_request(), overrides)
    }

    pub async fn calculate_quote(&self, overrides: Value) -> ApiResponse {
        self.server
            .anonymous
            .post("/quotes/calculate", self.create_request(overrides))
            .await
    }

    /// Saves the standard quote and returns its path.
    pub async fn save_standard_quote(&self) -> String {
        format!(
            "/quotes/{}",
            get_id(&save_quote(&self.customer, &self.catalogue).await)
        )
    }

    pub async fn list_models(&self) -> Value {
        self.server
            .anonymous
            .get("/catalogue")
            .await
            .expect_success()["models"]
            .take()
    }

    pub async fn update_record(&self, collection: &str, id: &str, overrides: Value) -> ApiResponse {
        let records = self
            .operator
            .get("/operator/catalogue")
            .await
            .expect_success();
        let record = records[collection]
            .as_array()
            .unwrap()
            .iter()
            .find(|record| record["id"] == id)
            .unwrap();
        let update = json!({ "version": record["version"], "details": merge_fields(&record["details"], overrides) });
        self.operator
            .put(&format!("/operator/{collection}/{id}"), update)
            .await
    }

    pub async fn deactivate_record(&self, collection: &str, id: &str) {
        self.update_record(collection, id, json!({ "isActive": false }))
            .await
            .expect_success();
    }
}

/// Returns the values at the JSON `pointers` of each element of `items`.
pub fn select_columns(items: &Value, pointers: &[&str]) -> Value {
    let select_row = |item: &Value| {
        pointers
            .iter()
            .map(|pointer| item.pointer(pointer).unwrap().clone())
            .collect::<Value>()
    };
    items.as_array().unwrap().iter().map(select_row).collect()
}
