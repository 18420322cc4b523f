//! The payment requests that car orders and shop orders share.

use ruri_server::clock::to_business_date;
use serde_json::{Value, json};
use uuid::Uuid;

use super::OPERATOR_EMAIL;
use crate::api_client::{ApiClient, ApiResponse, get_id};
use crate::local_server::LocalServer;

pub async fn confirm_card(customer: &ApiClient, payment: &Value, token: &str) -> ApiResponse {
    let request = json!({ "method": "card", "paymentToken": token });
    customer
        .post(&get_payment_path(payment, "/confirm"), request)
        .await
}

pub async fn confirm_transfer(customer: &ApiClient, payment: &Value) -> ApiResponse {
    let request = json!({ "method": "bank_transfer" });
    customer
        .post(&get_payment_path(payment, "/confirm"), request)
        .await
}

pub async fn abandon_payment(customer: &ApiClient, payment: &Value) -> ApiResponse {
    customer
        .post(&get_payment_path(payment, "/abandon"), json!({}))
        .await
}

/// Records a transfer that arrived today, and returns its ledger entry.
pub async fn record_transfer(server: &LocalServer, payment: &Value, amount_jpy: i64) -> Value {
    let path = format!("/operator{}", get_payment_path(payment, "/receipts"));
    let today = to_business_date(server.state.now());
    let request =
        json!({ "idempotencyKey": Uuid::new_v4(), "amountJpy": amount_jpy, "receivedDate": today });
    let operator = server.sign_in_operator(OPERATOR_EMAIL).await;
    operator.post(&path, request).await.expect_success()
}

pub fn get_payment_path(payment: &Value, suffix: &str) -> String {
    format!("/payments/{}{suffix}", get_id(payment))
}
