mod purchase;

use std::collections::HashMap;

use chrono::{TimeDelta, Utc};
pub use purchase::{SHIPPING_JPY, ShopPurchase, create_checkout_request};
use serde_json::{Value, json};

use super::catalogue::{merge_fields, upload_asset};
use super::orders::get_text;
use super::{OPERATOR_EMAIL, Role, TestLogin};
use crate::api_client::{ApiClient, get_id};
use crate::local_server::LocalServer;

const SHOP_EMAIL: &str = "shop@example.com";

pub const TEST_LOGINS: &[TestLogin] = &[TestLogin {
    email: SHOP_EMAIL,
    role: Role::Customer,
    description: "A shop order in every status, and a refund",
}];

pub async fn seed_shop(server: &LocalServer) -> anyhow::Result<()> {
    let operator = server.sign_in_operator(OPERATOR_EMAIL).await;
    save_shipping_fee(&operator).await;
    let samples: Vec<Value> = serde_json::from_str(include_str!("products.json"))?;
    let mut products = HashMap::new();
    // The Shop lists the newest product first.
    for sample in samples.iter().rev() {
        let slug = get_text(&sample["slug"]);
        let mut image_keys = Vec::new();
        for number in 1..=2 {
            image_keys
                .push(upload_asset(&operator, &format!("products/{slug}-{number}.webp")).await);
        }
        let request = merge_fields(sample, json!({ "imageKeys": image_keys, "isActive": true }));
        products.insert(
            slug,
            create_stocked_product(&operator, request, &sample["stock"]).await,
        );
    }
    seed_shop_orders(server, &products).await;
    Ok(())
}

pub async fn save_shipping_fee(operator: &ApiClient) {
    let request = json!({ "version": 0, "value": { "amountJpy": SHIPPING_JPY } });
    operator
        .put("/operator/shipping-fee", request)
        .await
        .expect_success();
}

pub async fn create_stocked_product(operator: &ApiClient, request: Value, stock: &Value) -> Value {
    let product = operator
        .post("/operator/products", request)
        .await
        .expect_success();
    let path = format!("/operator/products/{}/stock-adjustments", get_id(&product));
    let adjustment =
        json!({ "version": product["version"], "change": stock, "reason": "初回入荷" });
    operator.post(&path, adjustment).await.expect_success()
}

async fn seed_shop_orders(server: &LocalServer, products: &HashMap<&str, Value>) {
    let customer = server.sign_in_customer(SHOP_EMAIL).await;
    let profile = json!({ "nameKanji": "見本 三郎", "nameKana": "ミホン サブロウ", "phone": "090-1234-5678" });
    customer.put("/me/profile", profile).await.expect_success();
    let address = create_checkout_request(&[])["address"].take();
    customer.post("/addresses", address).await.expect_success();
    let place_past_order = async |age_days, lines: &[(&str, i64)]| {
        server
            .clock
            .set_time(Utc::now() - TimeDelta::days(age_days));
        let items = lines
            .iter()
            .map(|&(slug, quantity)| (&products[slug], quantity));
        ShopPurchase::place_order(server, &customer, &Vec::from_iter(items)).await
    };

    let delivered = place_past_order(21, &[("key-case", 1), ("mug", 2)]).await;
    for status in ["paid", "shipped", "delivered"] {
        delivered.advance_to(status).await;
        server.clock.advance_by(TimeDelta::days(2));
    }
    let cancelled = place_past_order(9, &[("storage-box", 1)]).await;
    cancelled.advance_to("paid").await;
    cancelled.cancel_order().await.expect_success();
    let shipped = place_past_order(4, &[("tumbler", 2), ("cap", 1), ("tote-bag", 1)]).await;
    shipped.advance_to("paid").await;
    server.clock.advance_by(TimeDelta::days(3));
    shipped.advance_to("shipped").await;
    place_past_order(2, &[("phone-mount", 1)])
        .await
        .advance_to("paid")
        .await;
    // The transfer keeps this order from expiring.
    place_past_order(1, &[("cap", 2)])
        .await
        .start_transfer()
        .await;
}
