use ruri_dev::api_client::{ApiResponse, get_id};
use ruri_dev::seed::orders::get_text;
use serde_json::Value;

use crate::orders::fixtures::{Purchase, SalesServer, save_profile, select_column};

pub const IMPORT_PATH: &str = "/operator/uploads/statements";
pub const PREVIEW_PATH: &str = "/operator/uploads/statements/preview";

pub struct PendingDeposit<'a> {
    pub purchase: Purchase<'a>,
    pub payment: Value,
    pub reference: String,
}

/// Starts the ¥50,000 deposit transfer of a new customer named `name_kana`.
pub async fn start_deposit<'a>(server: &'a SalesServer, name_kana: &str) -> PendingDeposit<'a> {
    let email = format!("{}@example.com", uuid::Uuid::new_v4());
    let customer = server.sign_in_customer(&email).await;
    save_profile(&customer, "見本 太郎", name_kana, "090-1234-5678").await;
    let purchase = server.place_order(&customer, None).await;
    purchase.advance_to("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    PendingDeposit {
        reference: get_text(&payment["referenceNumber"]).to_owned(),
        purchase,
        payment,
    }
}

/// A row dated on the test server's first day.
pub fn create_row(description: &str, amount_jpy: i64, balance_jpy: i64) -> String {
    format!("20270401,{description},{amount_jpy},,{balance_jpy},")
}

pub async fn upload_rows(server: &SalesServer, path: &str, rows: &[&str]) -> ApiResponse {
    let text = format!(
        "日付,摘要,入金金額,出金金額,残高,メモ\r\n{}",
        rows.join("\r\n")
    );
    let bytes = encoding_rs::SHIFT_JIS.encode(&text).0.into_owned();
    let operator = server.sign_in_default_operator().await;
    operator.post_file(path, bytes).await
}

/// Returns each row's outcome.
pub async fn import_rows(server: &SalesServer, rows: &[&str]) -> Value {
    let report = upload_rows(server, IMPORT_PATH, rows).await;
    select_column(&report.expect_success()["rows"], "outcome")
}

pub async fn list_rows(server: &SalesServer) -> Value {
    let page = server.get_as_operator("/statement-rows").await;
    page.expect_success()["items"].take()
}

/// Imports ¥50,000 without a reference number, and returns the stored row.
pub async fn import_deposit_row(server: &SalesServer, description: &str) -> Value {
    import_rows(server, &[&create_row(description, 50_000, 50_000)]).await;
    list_rows(server).await[0].take()
}

pub fn get_row_path(row: &Value, action: &str) -> String {
    format!("/statement-rows/{}/{action}", get_id(row))
}

pub async fn assign_row(server: &SalesServer, row: &Value, payment: &Value) -> ApiResponse {
    let request = serde_json::json!({ "paymentId": payment["id"] });
    let path = get_row_path(row, "assignment");
    server.post_as_operator(&path, request).await
}
