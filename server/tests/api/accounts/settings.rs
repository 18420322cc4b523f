use serde_json::{Value, json};

use super::fixtures::save_sample_settings;
use crate::support::TestServer;

const CLOSED_DAYS_PATH: &str = "/operator/settings/closed-days";

fn create_closed_days_request(version: i32, weekdays: &[u8]) -> Value {
    json!({ "version": version, "value": { "weekdays": weekdays, "dates": [] } })
}

#[tokio::test]
async fn names_unset_setting() {
    let server = TestServer::start().await;
    let problem = server
        .anonymous
        .get("/seller")
        .await
        .expect_problem(409, "settings_missing");
    assert_eq!(problem["parameters"]["setting"], "seller");
}

#[tokio::test]
async fn shows_saved_seller_to_anonymous_caller() {
    let server = TestServer::start().await;
    save_sample_settings(&server).await;
    let seller = server.anonymous.get("/seller").await.expect_success();
    assert_eq!(seller["supportEmail"], "support@ruri.example");
}

#[tokio::test]
async fn shows_saved_legal_document_to_anonymous_caller() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let request = json!({ "version": 0, "value": { "ja": "# 規約\r\n本文", "en": "Terms" } });
    operator
        .put("/operator/settings/legal-documents/terms", request)
        .await
        .expect_success();
    assert_eq!(
        server
            .anonymous
            .get("/legal-documents/terms")
            .await
            .expect_success(),
        json!({ "text": { "ja": "# 規約\n本文", "en": "Terms" }, "updatedAt": "2027-04-01T03:00:00Z" })
    );
}

#[tokio::test]
async fn normalizes_invoice_registration_number() {
    let server = TestServer::start().await;
    save_sample_settings(&server).await;
    let operator = server.sign_in_default_operator().await;
    let mut request = operator.get("/operator/settings").await.expect_success()["seller"].take();
    request["value"]["invoiceRegistrationNumber"] = json!("ｔ９－８７６５‐４３２１―０９８７");
    let seller = operator
        .put("/operator/settings/seller", request)
        .await
        .expect_success();
    assert_eq!(
        seller["value"]["invoiceRegistrationNumber"],
        "T9876543210987"
    );
}

#[tokio::test]
async fn rejects_update_of_stale_version() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    operator
        .put(CLOSED_DAYS_PATH, create_closed_days_request(0, &[2]))
        .await
        .expect_success();
    operator
        .put(CLOSED_DAYS_PATH, create_closed_days_request(0, &[3]))
        .await
        .expect_problem(409, "version_conflict");
    let settings = operator.get("/operator/settings").await.expect_success();
    assert_eq!(settings["closedDays"], create_closed_days_request(1, &[2]));
}

#[tokio::test]
async fn rejects_closing_every_weekday() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let request = create_closed_days_request(0, &[0, 1, 2, 3, 4, 5, 6]);
    operator
        .put(CLOSED_DAYS_PATH, request)
        .await
        .expect_invalid_field("value.weekdays");
}
