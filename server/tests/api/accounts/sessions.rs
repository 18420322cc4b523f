use chrono::TimeDelta;
use serde_json::Value;

use super::fixtures::*;
use crate::support::TestServer;

#[tokio::test]
async fn revokes_session_at_sign_out() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    customer
        .post("/auth/sign-out", Value::Null)
        .await
        .expect_success();
    customer
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn keeps_other_device_signed_in_at_sign_out() {
    let server = TestServer::start().await;
    let (phone, tablet) = (
        server.sign_in_customer(EMAIL).await,
        server.sign_in_customer(EMAIL).await,
    );
    phone
        .post("/auth/sign-out", Value::Null)
        .await
        .expect_success();
    tablet.get("/me").await.expect_success();
}

#[tokio::test]
async fn expires_customer_session_after_90_unused_days() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    server.clock.advance_by(TimeDelta::days(90));
    customer
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn extends_customer_session_on_use() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    for _ in 0..2 {
        server.clock.advance_by(TimeDelta::days(89));
        customer.get("/me").await.expect_success();
    }
}

#[tokio::test]
async fn expires_operator_session_after_12_hours_despite_use() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    server.clock.advance_by(TimeDelta::hours(11));
    operator.get("/operator/me").await.expect_success();
    server.clock.advance_by(TimeDelta::hours(1));
    operator
        .get("/operator/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn removes_only_expired_sessions() {
    let server = TestServer::start().await;
    server.sign_in_default_operator().await;
    let customer = server.sign_in_customer(EMAIL).await;
    server.clock.advance_by(TimeDelta::hours(12));
    server.run_scheduled_tasks().await;
    assert_eq!(count_rows(&server, "sessions").await, 1);
    customer.get("/me").await.expect_success();
}

#[tokio::test]
async fn removes_sign_in_request_one_day_after_expiry() {
    let server = TestServer::start().await;
    request_sign_in_mail(&server).await;
    for (duration, expected_count) in [(TimeDelta::days(1), 1), (TimeDelta::minutes(16), 0)] {
        server.clock.advance_by(duration);
        server.run_scheduled_tasks().await;
        assert_eq!(
            count_rows(&server, "sign_in_requests").await,
            expected_count
        );
    }
}

#[tokio::test]
async fn removes_finished_mail_job() {
    let server = TestServer::start().await;
    request_link(&server.anonymous, EMAIL)
        .await
        .expect_success();
    server.list_delivered_mail().await;
    server.run_scheduled_tasks().await;
    assert_eq!(count_rows(&server, "apalis.jobs").await, 0);
}
