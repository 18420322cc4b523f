use serde_json::{Value, json};
use uuid::Uuid;

use crate::api_client::{ApiClient, ApiResponse, get_id};
use crate::local_server::LocalServer;
use crate::seed::OPERATOR_EMAIL;
use crate::seed::orders::get_text;
use crate::seed::payments::{confirm_card, confirm_transfer};

pub const SHIPPING_JPY: i64 = 660;

/// Takes one shop order through the API, as its customer and an operator do.
pub struct ShopPurchase<'a> {
    server: &'a LocalServer,
    customer: ApiClient,
    pub order_id: String,
}

/// `items` are products with their quantities. Each request has a new idempotency key.
pub fn create_checkout_request(items: &[(&Value, i64)]) -> Value {
    let amounts = items.iter().map(|(product, quantity)| {
        product["priceJpy"].as_i64().expect("product has a price") * quantity
    });
    let lines = items
        .iter()
        .map(|(product, quantity)| json!({ "productId": product["id"], "quantity": quantity }));
    json!({
        "idempotencyKey": Uuid::new_v4(),
        "items": Value::from_iter(lines),
        "recipientName": "見本 三郎",
        "phone": "090-1234-5678",
        "address": { "postcode": "1000001", "prefecture": "東京都", "city": "千代田区", "street": "千代田0-1" },
        "expectedTotalJpy": amounts.sum::<i64>() + SHIPPING_JPY,
    })
}

impl<'a> ShopPurchase<'a> {
    pub async fn place_order(
        server: &'a LocalServer,
        customer: &ApiClient,
        items: &[(&Value, i64)],
    ) -> Self {
        let response = customer
            .post("/shop-orders", create_checkout_request(items))
            .await;
        Self {
            server,
            customer: customer.clone(),
            order_id: get_id(&response.expect_success()).to_owned(),
        }
    }

    /// Takes the next step, paying by card, until the order has `status`.
    pub async fn advance_to(&self, status: &str) {
        loop {
            let response = match get_text(&self.get_order().await["status"]) {
                current_status if current_status == status => return,
                "awaiting_payment" => self.pay_by_card("test_succeeded").await,
                "paid" => self.ship_order("0000-1234-5678").await,
                "shipped" => self.post_as_operator("delivery", json!({})).await,
                current_status => panic!("status {current_status} does not lead to {status}"),
            };
            response.expect_success();
        }
    }

    pub fn get_path(&self) -> String {
        format!("/shop-orders/{}", self.order_id)
    }

    pub async fn get_order(&self) -> Value {
        self.customer.get(&self.get_path()).await.expect_success()
    }

    pub async fn create_payment(&self) -> ApiResponse {
        let request =
            json!({ "orderId": self.order_id, "kind": "shop", "idempotencyKey": Uuid::new_v4() });
        self.customer.post("/payments", request).await
    }

    pub async fn pay_by_card(&self, payment_token: &str) -> ApiResponse {
        let payment = self.create_payment().await.expect_success();
        confirm_card(&self.customer, &payment, payment_token).await
    }

    /// Returns the pending payment.
    pub async fn start_transfer(&self) -> Value {
        let payment = self.create_payment().await.expect_success();
        confirm_transfer(&self.customer, &payment)
            .await
            .expect_success()
    }

    pub async fn cancel_order(&self) -> ApiResponse {
        let path = format!("{}/cancel", self.get_path());
        self.customer.post(&path, json!({})).await
    }

    pub async fn ship_order(&self, tracking_number: &str) -> ApiResponse {
        let shipment = json!({ "carrier": "見本運輸", "trackingNumber": tracking_number });
        let request = json!({ "version": self.get_order().await["version"], "shipment": shipment });
        let operator = self.server.sign_in_operator(OPERATOR_EMAIL).await;
        operator
            .put(&format!("/operator{}/shipment", self.get_path()), request)
            .await
    }

    pub async fn post_as_operator(&self, action: &str, request: Value) -> ApiResponse {
        let operator = self.server.sign_in_operator(OPERATOR_EMAIL).await;
        operator
            .post(&format!("/operator{}/{action}", self.get_path()), request)
            .await
    }
}
