use derive_more::Deref;
use ruri_dev::api_client::{ApiClient, ApiResponse, get_id};
pub use ruri_dev::seed::orders::Purchase;
use ruri_dev::seed::orders::get_text;
pub use ruri_dev::seed::payments::get_payment_path;
use serde_json::{Value, json};

use crate::accounts::fixtures::save_sample_settings;
use crate::catalogue::fixtures::{TestCatalogue, publish_catalogue, save_quote};
use crate::support::TestServer;

pub const BUYER_EMAIL: &str = "buyer@example.com";

/// A server with the settings and the catalogue that selling needs. An order totals ¥4,800,000.
#[derive(Deref)]
pub struct SalesServer {
    #[deref]
    server: TestServer,
    pub catalogue: TestCatalogue,
    pub buyer: ApiClient,
}

impl SalesServer {
    pub async fn start() -> Self {
        let server = TestServer::start().await;
        save_sample_settings(&server).await;
        Self {
            catalogue: publish_catalogue(&server).await,
            buyer: server.sign_in_customer(BUYER_EMAIL).await,
            server,
        }
    }

    pub async fn save_quote(&self) -> Value {
        save_quote(&self.buyer, &self.catalogue).await
    }

    /// Creates an order of the buyer, paid by card as far as `status` requires.
    pub async fn create_purchase(&self, status: &str) -> Purchase<'_> {
        let purchase = self.place_order(&self.buyer, None).await;
        purchase.advance_to(status).await;
        purchase
    }

    pub async fn place_order(&self, customer: &ApiClient, code: Option<&str>) -> Purchase<'_> {
        let quote = save_quote(customer, &self.catalogue).await;
        Purchase::place_order(self, customer, &quote, code).await
    }

    pub async fn get_as_operator(&self, path: &str) -> ApiResponse {
        let operator = self.sign_in_default_operator().await;
        operator.get(&format!("/operator{path}")).await
    }

    pub async fn post_as_operator(&self, path: &str, request: Value) -> ApiResponse {
        let operator = self.sign_in_default_operator().await;
        operator.post(&format!("/operator{path}"), request).await
    }

    pub async fn reverse_receipt(&self, entry: &Value) -> ApiResponse {
        let path = format!("/ledger-entries/{}/reversal", get_id(entry));
        let request = json!({ "reason": "Paid by another customer" });
        self.post_as_operator(&path, request).await
    }

    pub async fn decide_refund(&self, refund: &Value, approved_jpy: i64) -> ApiResponse {
        let request = json!({
            "expectedAmountJpy": refund["amountJpy"], "approvedJpy": approved_jpy, "reason": "Registration costs",
        });
        let path = format!("/refunds/{}/decision", get_id(refund));
        self.post_as_operator(&path, request).await
    }

    pub async fn pay_refund(&self, refund: &Value) -> ApiResponse {
        let path = format!("/refunds/{}/payout", get_id(refund));
        let request = json!({ "paidDate": "2027-04-01" });
        self.post_as_operator(&path, request).await
    }

    pub async fn list_work_kinds(&self) -> Value {
        let queue = self.get_as_operator("/work-queue").await.expect_success();
        select_column(&queue["sections"], "kind")
    }

    pub async fn list_charges(&self) -> Vec<i64> {
        self.card_provider.list_charged_amounts().await.unwrap()
    }

    /// Returns the text of each delivered mail to the buyer whose subject contains `subject_part`.
    pub async fn list_buyer_mail(&self, subject_part: &str) -> Vec<String> {
        let mail = self.list_delivered_mail().await.into_iter();
        mail.filter(|mail| mail.recipient == BUYER_EMAIL && mail.subject.contains(subject_part))
            .map(|mail| mail.text)
            .collect()
    }
}

pub async fn get_referral_code(customer: &ApiClient) -> String {
    get_text(&customer.get("/me").await.expect_success()["referralCode"]).to_owned()
}

pub async fn save_profile(customer: &ApiClient, name_kanji: &str, name_kana: &str, phone: &str) {
    let profile = json!({ "nameKanji": name_kanji, "nameKana": name_kana, "phone": phone });
    customer.put("/me/profile", profile).await.expect_success();
}

pub async fn save_payout_account(customer: &ApiClient) {
    let account = json!({
        "bankName": "見本銀行", "branchName": "駅前支店", "accountType": "ordinary",
        "accountNumber": "7654321", "holderName": "ミホン タロウ",
    });
    let response = customer.put("/me/payout-account", account).await;
    response.expect_success();
}

/// Returns the array of the values that `object` has at `keys`.
pub fn select_fields(object: &Value, keys: &[&str]) -> Value {
    keys.iter().map(|&key| object[key].clone()).collect()
}

/// Returns the array of the value that each of `items` has at `key`.
pub fn select_column(items: &Value, key: &str) -> Value {
    let items = items.as_array().unwrap().iter();
    items.map(|item| item[key].clone()).collect()
}

/// Returns `[status, paidJpy, dueJpy]`.
pub async fn get_totals(purchase: &Purchase<'_>) -> Value {
    select_fields(
        &purchase.get_order().await,
        &["status", "paidJpy", "dueJpy"],
    )
}

/// Returns `[status, amountJpy]` for each refund.
pub async fn list_refunds(purchase: &Purchase<'_>) -> Value {
    let order = purchase.get_order().await;
    let refunds = order["refunds"].as_array().unwrap().iter();
    refunds
        .map(|refund| select_fields(refund, &["status", "amountJpy"]))
        .collect()
}

/// Returns `[action, actor, dueDate]`.
pub async fn get_next_step(purchase: &Purchase<'_>) -> Value {
    select_fields(
        &purchase.get_order().await["nextStep"],
        &["action", "actor", "dueDate"],
    )
}
