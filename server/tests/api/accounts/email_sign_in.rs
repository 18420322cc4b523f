use chrono::TimeDelta;
use futures::future::join_all;
use ruri_dev::api_client::ApiResponse;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::TestServer;

async fn verify_code(server: &TestServer, code: &str) -> ApiResponse {
    server
        .anonymous
        .post("/auth/verify", json!({ "email": EMAIL, "code": code }))
        .await
}

fn get_wrong_code(mail: &SignInMail) -> &'static str {
    if mail.code == "000000" {
        "000001"
    } else {
        "000000"
    }
}

#[tokio::test]
async fn creates_account_without_profile_from_link() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    let session = verify_token(&server, &mail.token).await.expect_success();
    let user = create_session_client(&server, &session)
        .get("/me")
        .await
        .expect_success();
    assert_eq!(
        [&user["email"], &user["nameKanji"], &user["language"]],
        [&json!(EMAIL), &Value::Null, &json!("en")]
    );
}

#[tokio::test]
async fn mails_https_app_link() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    assert_eq!(
        mail.link.as_str(),
        format!("https://app.ruri.example/sign-in?token={}", mail.token)
    );
}

#[tokio::test]
async fn writes_mail_in_requested_language() {
    let server = TestServer::start().await;
    let request = json!({ "email": EMAIL, "language": "ja" });
    server
        .anonymous
        .post("/auth/email-link", request)
        .await
        .expect_success();
    let mail = server.inbox.take_mail(EMAIL, "").await;
    assert_eq!(mail.subject, "Ruriにログイン");
}

#[tokio::test]
async fn matches_email_ignoring_case_and_spaces() {
    let server = TestServer::start().await;
    let user = server
        .sign_in_customer(EMAIL)
        .await
        .get("/me")
        .await
        .expect_success();
    request_link(&server.anonymous, " Buyer@Example.COM ")
        .await
        .expect_success();
    let mail = take_sign_in_mail(&server, EMAIL).await;
    assert_eq!(
        verify_token(&server, &mail.token).await.expect_success()["user"]["id"],
        user["id"]
    );
}

#[tokio::test]
async fn answers_alike_for_known_and_unknown_address() {
    let server = TestServer::start().await;
    server.sign_in_customer(EMAIL).await;
    for email in [EMAIL, "unknown@example.com"] {
        let response = request_link(&server.anonymous, email).await;
        assert_eq!(
            (response.status.as_u16(), response.text.as_str()),
            (204, "")
        );
    }
}

#[tokio::test]
async fn rejects_used_link() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    verify_token(&server, &mail.token).await.expect_success();
    verify_token(&server, &mail.token)
        .await
        .expect_problem(422, "sign_in_link_used");
}

#[tokio::test]
async fn creates_one_session_from_concurrent_verifications() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    join_all((0..10).map(|_| verify_token(&server, &mail.token))).await;
    assert_eq!(count_rows(&server, "sessions").await, 1);
}

#[tokio::test]
async fn accepts_link_just_before_15_minutes() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    server.clock.advance_by(TimeDelta::seconds(899));
    verify_token(&server, &mail.token).await.expect_success();
}

#[tokio::test]
async fn rejects_link_at_15_minutes() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    server.clock.advance_by(TimeDelta::minutes(15));
    verify_token(&server, &mail.token)
        .await
        .expect_problem(422, "sign_in_link_expired");
}

#[tokio::test]
async fn rejects_unknown_token() {
    let server = TestServer::start().await;
    verify_token(&server, "unknown")
        .await
        .expect_problem(422, "sign_in_link_invalid");
}

#[tokio::test]
async fn accepts_code_in_full_width_digits() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    let code: String = mail
        .code
        .bytes()
        .filter_map(|digit| char::from_u32(u32::from(digit) + 0xFEE0))
        .collect();
    assert_eq!(
        verify_code(&server, &code).await.expect_success()["user"]["email"],
        EMAIL
    );
}

#[tokio::test]
async fn accepts_code_of_earlier_mail_after_resend() {
    let server = TestServer::start().await;
    let earlier_mail = request_sign_in_mail(&server).await;
    request_sign_in_mail(&server).await;
    verify_code(&server, &earlier_mail.code)
        .await
        .expect_success();
}

#[tokio::test]
async fn consumes_link_with_its_code() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    verify_code(&server, &mail.code).await.expect_success();
    verify_token(&server, &mail.token)
        .await
        .expect_problem(422, "sign_in_link_used");
}

#[tokio::test]
async fn accepts_code_at_fifth_attempt() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    for remaining_count in [4, 3, 2, 1] {
        let problem = verify_code(&server, get_wrong_code(&mail))
            .await
            .expect_problem(422, "sign_in_code_incorrect");
        assert_eq!(
            problem["parameters"]["remainingAttemptCount"],
            remaining_count
        );
    }
    verify_code(&server, &mail.code).await.expect_success();
}

#[tokio::test]
async fn rejects_code_after_five_concurrent_attempts() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    join_all((0..5).map(|_| verify_code(&server, get_wrong_code(&mail)))).await;
    verify_code(&server, &mail.code)
        .await
        .expect_problem(422, "sign_in_code_expired");
}

#[tokio::test]
async fn rejects_code_at_15_minutes() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    server.clock.advance_by(TimeDelta::minutes(15));
    verify_code(&server, &mail.code)
        .await
        .expect_problem(422, "sign_in_code_expired");
}

#[tokio::test]
async fn rejects_code_of_another_address() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    let request = json!({ "email": "other@example.com", "code": mail.code });
    server
        .anonymous
        .post("/auth/verify", request)
        .await
        .expect_problem(422, "sign_in_code_expired");
}

#[tokio::test]
async fn names_missing_code() {
    let server = TestServer::start().await;
    server
        .anonymous
        .post("/auth/verify", json!({ "email": EMAIL }))
        .await
        .expect_invalid_field("code");
}

#[tokio::test]
async fn stores_token_only_as_hash() {
    let server = TestServer::start().await;
    let mail = request_sign_in_mail(&server).await;
    let query =
        "SELECT token_hash = sha256($1::bytea) AND strpos(convert_from(job, 'UTF8'), $1) = 0
                 FROM sign_in_requests, apalis.jobs";
    let is_hashed: bool = sqlx::query_scalar(query)
        .bind(mail.token)
        .fetch_one(&server.state.pool)
        .await
        .unwrap();
    assert!(is_hashed);
}

#[tokio::test]
async fn starts_link_lifetime_when_delayed_mail_is_sent() {
    let server = TestServer::start().await;
    server.inbox.set_available(false);
    request_link(&server.anonymous, EMAIL)
        .await
        .expect_success();
    server.inbox.wait_for_refused_connections(1).await;
    server.clock.advance_by(TimeDelta::minutes(20));
    server.inbox.set_available(true);
    let mail = take_sign_in_mail(&server, EMAIL).await;
    verify_token(&server, &mail.token).await.expect_success();
}
