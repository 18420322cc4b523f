use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::signature::{SignatureForm, draw_signature};
use crate::api_client::{ApiClient, ApiResponse, get_id, send_request};
use crate::local_server::LocalServer;
use crate::seed::OPERATOR_EMAIL;
use crate::seed::payments::{confirm_card, confirm_transfer, record_transfer};

/// Takes one order through the API, as its customer and an operator do.
pub struct Purchase<'a> {
    server: &'a LocalServer,
    pub customer: ApiClient,
    pub order_id: String,
}

pub fn create_order_request(quote: &Value, referral_code: Option<&str>) -> Value {
    json!({ "quoteId": quote["id"], "expectedTotalJpy": quote["totalJpy"], "referralCode": referral_code })
}

pub fn create_delivery_request(postcode: &str, prefecture: &str) -> Value {
    json!({
        "address": { "postcode": postcode, "prefecture": prefecture, "city": "千代田区", "street": "千代田0-1" },
        "band": "am",
        "phone": "090-1234-5678",
    })
}

impl<'a> Purchase<'a> {
    pub async fn place_order(
        server: &'a LocalServer,
        customer: &ApiClient,
        quote: &Value,
        referral_code: Option<&str>,
    ) -> Self {
        let request = create_order_request(quote, referral_code);
        let order = customer.post("/orders", request).await.expect_success();
        Self {
            server,
            customer: customer.clone(),
            order_id: get_id(&order).to_owned(),
        }
    }

    /// Takes the next step, paying by card, until the order has `status`.
    pub async fn advance_to(&self, status: &str) {
        let mut order = self.get_order().await;
        loop {
            let response = match get_text(&order["status"]) {
                current_status if current_status == status => return,
                "awaiting_signature" => self.sign_contract(self.create_signature().await).await,
                "awaiting_deposit" => self.pay_by_card("deposit", "test_succeeded").await,
                "confirmed" => self.register_vehicle().await,
                "balance_due" => self.pay_by_card("balance", "test_succeeded").await,
                "paid_in_full" => {
                    let date = &order["offeredDeliveryDates"][0];
                    self.set_up_delivery(date).await.expect_success();
                    self.schedule_delivery(date, None).await
                }
                "delivery_scheduled" => self.post_as_operator("handover", json!({})).await,
                current_status => panic!("status {current_status} does not lead to {status}"),
            };
            response.expect_success();
            let previous_status = order["status"].take();
            order = self.get_order().await;
            assert_ne!(order["status"], previous_status, "status did not advance");
        }
    }

    pub async fn get_order(&self) -> Value {
        self.customer.get(&self.get_path("")).await.expect_success()
    }

    /// Returns the path of the order, followed by `suffix`.
    pub fn get_path(&self, suffix: &str) -> String {
        format!("/orders/{}{suffix}", self.order_id)
    }

    pub async fn create_signature(&self) -> SignatureForm {
        let contract = self.customer.get(&self.get_path("/contract")).await;
        SignatureForm {
            png: draw_signature(),
            signed_name: get_text(&self.get_order().await["buyer"]["nameKanji"]).to_owned(),
            contract_hash: get_text(&contract.expect_success()["hash"]).to_owned(),
        }
    }

    pub async fn sign_contract(&self, form: SignatureForm) -> ApiResponse {
        let path = self.get_path("/signature");
        let request = self.customer.build_request(Method::POST, &path);
        send_request(request.multipart(form.into())).await
    }

    pub async fn create_payment(&self, kind: &str, idempotency_key: &str) -> ApiResponse {
        let request =
            json!({ "orderId": self.order_id, "kind": kind, "idempotencyKey": idempotency_key });
        self.customer.post("/payments", request).await
    }

    /// Returns a payment that is not yet confirmed.
    pub async fn open_payment(&self, kind: &str) -> Value {
        let response = self.create_payment(kind, &Uuid::new_v4().to_string()).await;
        response.expect_success()
    }

    pub async fn pay_by_card(&self, kind: &str, payment_token: &str) -> ApiResponse {
        confirm_card(
            &self.customer,
            &self.open_payment(kind).await,
            payment_token,
        )
        .await
    }

    /// Returns a card payment that succeeds after 30 seconds.
    pub async fn start_card_payment(&self, kind: &str) -> Value {
        let response = self.pay_by_card(kind, "test_pending").await;
        response.expect_success()
    }

    /// Returns the pending payment.
    pub async fn start_transfer(&self, kind: &str) -> Value {
        let response = confirm_transfer(&self.customer, &self.open_payment(kind).await).await;
        response.expect_success()
    }

    /// Returns the ledger entry of a transfer of `amount_jpy` for a new payment.
    pub async fn pay_by_transfer(&self, kind: &str, amount_jpy: i64) -> Value {
        let payment = self.start_transfer(kind).await;
        self.record_transfer(&payment, amount_jpy).await
    }

    /// Records a transfer that arrived today, and returns its ledger entry.
    pub async fn record_transfer(&self, payment: &Value, amount_jpy: i64) -> Value {
        record_transfer(self.server, payment, amount_jpy).await
    }

    pub async fn cancel_order(&self) -> ApiResponse {
        let path = self.get_path("/cancel");
        self.customer.post(&path, json!({})).await
    }

    pub async fn register_vehicle(&self) -> ApiResponse {
        let order_number = &self.get_order().await["orderNumber"];
        let request = json!({ "chassisNumber": format!("RURI-{}", get_text(order_number)) });
        self.post_as_operator("registration", request).await
    }

    pub async fn set_up_delivery(&self, date: &Value) -> ApiResponse {
        let mut request = create_delivery_request("1000001", "東京都");
        request["date"] = date.clone();
        let path = self.get_path("/delivery");
        self.customer.put(&path, request).await
    }

    pub async fn schedule_delivery(&self, date: &Value, reason: Option<&str>) -> ApiResponse {
        let version = &self.get_order().await["version"];
        let request = json!({ "version": version, "date": date, "band": "am", "reason": reason });
        self.post_as_operator("schedule", request).await
    }

    pub async fn post_as_operator(&self, action: &str, request: Value) -> ApiResponse {
        let path = format!("/operator/orders/{}/{action}", self.order_id);
        self.sign_in_operator().await.post(&path, request).await
    }

    /// A new session each time, because the clock may have passed the last one's expiry.
    async fn sign_in_operator(&self) -> ApiClient {
        self.server.sign_in_operator(OPERATOR_EMAIL).await
    }
}

#[track_caller]
pub fn get_text(value: &Value) -> &str {
    value
        .as_str()
        .unwrap_or_else(|| panic!("expected a string, received {value}"))
}
