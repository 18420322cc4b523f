use ruri_dev::api_client::{ApiClient, ApiResponse, get_id};
use ruri_dev::seed::OPERATOR_EMAIL;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::TestServer;

const COLLEAGUE_EMAIL: &str = "colleague@ruri.example";

async fn request_operator_link(server: &TestServer, email: &str) {
    let request = json!({ "email": email, "language": "en" });
    server
        .anonymous
        .post("/auth/operator/email-link", request)
        .await
        .expect_success();
}

async fn verify_operator_token(server: &TestServer, token: &str) -> ApiResponse {
    server
        .anonymous
        .post("/auth/operator/verify", json!({ "token": token }))
        .await
}

async fn create_colleague(operator: &ApiClient) -> ApiResponse {
    operator
        .post(
            "/operator/operators",
            json!({ "email": COLLEAGUE_EMAIL, "name": "見本 次郎" }),
        )
        .await
}

async fn deactivate_operator(actor: &ApiClient, target: &Value) -> ApiResponse {
    let request =
        json!({ "name": target["name"], "isActive": false, "version": target["version"] });
    actor
        .put(&format!("/operator/operators/{}", get_id(target)), request)
        .await
}

#[tokio::test]
async fn signs_in_created_operator_by_console_link() {
    let server = TestServer::start().await;
    create_colleague(&server.sign_in_default_operator().await)
        .await
        .expect_success();
    request_operator_link(&server, COLLEAGUE_EMAIL).await;
    let mail = take_sign_in_mail(&server, COLLEAGUE_EMAIL).await;
    assert_eq!(mail.link.path(), "/console/sign-in");
    let session = verify_operator_token(&server, &mail.token)
        .await
        .expect_success();
    assert_eq!(
        create_session_client(&server, &session)
            .get("/operator/me")
            .await
            .expect_success()["name"],
        "見本 次郎"
    );
}

#[tokio::test]
async fn sends_no_mail_to_unknown_operator() {
    let server = TestServer::start().await;
    request_operator_link(&server, EMAIL).await;
    assert!(server.list_delivered_mail().await.is_empty());
}

#[tokio::test]
async fn rejects_customer_link_for_operator_address() {
    let server = TestServer::start().await;
    server.sign_in_default_operator().await;
    request_link(&server.anonymous, OPERATOR_EMAIL)
        .await
        .expect_success();
    let mail = take_sign_in_mail(&server, OPERATOR_EMAIL).await;
    verify_operator_token(&server, &mail.token)
        .await
        .expect_problem(422, "sign_in_link_invalid");
}

#[tokio::test]
async fn rejects_duplicate_email() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    create_colleague(&operator).await.expect_success();
    create_colleague(&operator)
        .await
        .expect_problem(409, "operator_email_taken");
}

#[tokio::test]
async fn ends_session_of_deactivated_operator() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let record = create_colleague(&operator).await.expect_success();
    let colleague = server.sign_in_operator(COLLEAGUE_EMAIL).await;
    deactivate_operator(&operator, &record)
        .await
        .expect_success();
    colleague
        .get("/operator/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn rejects_link_mailed_before_deactivation() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let record = create_colleague(&operator).await.expect_success();
    request_operator_link(&server, COLLEAGUE_EMAIL).await;
    let mail = take_sign_in_mail(&server, COLLEAGUE_EMAIL).await;
    deactivate_operator(&operator, &record)
        .await
        .expect_success();
    verify_operator_token(&server, &mail.token)
        .await
        .expect_problem(422, "sign_in_link_invalid");
}

#[tokio::test]
async fn refuses_to_deactivate_own_account() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let record = operator.get("/operator/me").await.expect_success();
    deactivate_operator(&operator, &record)
        .await
        .expect_problem(422, "cannot_deactivate_self");
}

#[tokio::test]
async fn keeps_one_of_two_operators_who_deactivate_each_other() {
    let server = TestServer::start().await;
    let (first, second) = (
        server.sign_in_default_operator().await,
        server.sign_in_operator(COLLEAGUE_EMAIL).await,
    );
    let first_record = first.get("/operator/me").await.expect_success();
    let second_record = second.get("/operator/me").await.expect_success();
    tokio::join!(
        deactivate_operator(&first, &second_record),
        deactivate_operator(&second, &first_record)
    );
    assert_eq!(count_rows(&server, "operators WHERE is_active").await, 1);
}

#[tokio::test]
async fn rejects_update_of_stale_version() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let record = create_colleague(&operator).await.expect_success();
    deactivate_operator(&operator, &record)
        .await
        .expect_success();
    deactivate_operator(&operator, &record)
        .await
        .expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn lists_changes_in_audit_log_newest_first() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let record = create_colleague(&operator).await.expect_success();
    deactivate_operator(&operator, &record)
        .await
        .expect_success();
    let entries = &operator
        .get("/operator/audit-entries")
        .await
        .expect_success()["items"];
    assert_eq!(
        [&entries[0]["action"], &entries[1]["action"]],
        ["update_operator", "create_operator"]
    );
}

#[tokio::test]
async fn filters_audit_log_by_operator() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let record = create_colleague(&operator).await.expect_success();
    let path = format!("/operator/audit-entries?operatorId={}", get_id(&record));
    assert_eq!(
        operator.get(&path).await.expect_success()["items"],
        json!([])
    );
}
