use derive_more::Deref;
use ruri_dev::api_client::{ApiClient, ApiResponse, get_id};
use ruri_dev::seed::catalogue::{create_text_pair, merge_fields};
pub use ruri_dev::seed::shop::{ShopPurchase, create_checkout_request};
use ruri_dev::seed::shop::{create_stocked_product, save_shipping_fee};
use serde_json::{Value, json};

use crate::orders::fixtures::SalesServer;

/// A server that sells a ¥2,000 mug with stock 20. Shipping is ¥660.
#[derive(Deref)]
pub struct ShopServer {
    #[deref]
    server: SalesServer,
    pub operator: ApiClient,
    pub mug: Value,
}

pub fn create_product_request(overrides: Value) -> Value {
    let request = json!({
        "name": create_text_pair("マグカップ", "Mug"),
        "description": create_text_pair("磁器製です。", "Made of porcelain."),
        "category": "lifestyle",
        "imageKeys": ["public/mug.webp"],
        "priceJpy": 2000,
        "isActive": true,
    });
    merge_fields(&request, overrides)
}

pub fn get_product_path(product: &Value) -> String {
    format!("/operator/products/{}", get_id(product))
}

impl ShopServer {
    pub async fn start() -> Self {
        let server = SalesServer::start().await;
        let operator = server.sign_in_default_operator().await;
        save_shipping_fee(&operator).await;
        let request = create_product_request(json!({}));
        Self {
            mug: create_stocked_product(&operator, request, &json!(20)).await,
            operator,
            server,
        }
    }

    /// Creates a ¥3,000 product.
    pub async fn create_cap(&self, stock: i64) -> Value {
        let overrides = json!({ "name": create_text_pair("キャップ", "Cap"), "priceJpy": 3000 });
        let request = create_product_request(overrides);
        create_stocked_product(&self.operator, request, &json!(stock)).await
    }

    pub async fn update_mug(&self, overrides: Value) -> ApiResponse {
        let mut request = create_product_request(overrides);
        request["version"] = self.mug["version"].clone();
        self.operator
            .put(&get_product_path(&self.mug), request)
            .await
    }

    pub async fn submit_checkout(&self, request: Value) -> ApiResponse {
        self.buyer.post("/shop-orders", request).await
    }

    /// A request for two mugs, which totals ¥4,660.
    pub fn create_mug_request(&self, overrides: Value) -> Value {
        merge_fields(&create_checkout_request(&[(&self.mug, 2)]), overrides)
    }

    /// Creates the buyer's order of two mugs, paid by card as far as `status` requires.
    pub async fn order_mugs(&self, status: &str) -> ShopPurchase<'_> {
        let purchase = ShopPurchase::place_order(self, &self.buyer, &[(&self.mug, 2)]).await;
        purchase.advance_to(status).await;
        purchase
    }

    pub async fn get_stock(&self, product: &Value) -> Value {
        let page = self
            .operator
            .get("/operator/products")
            .await
            .expect_success();
        let mut products = page["items"].as_array().unwrap().iter();
        products.find(|item| item["id"] == product["id"]).unwrap()["stock"].clone()
    }
}

pub async fn get_status(purchase: &ShopPurchase<'_>) -> Value {
    purchase.get_order().await["status"].take()
}
