//! A listener that never accepts simulates a hung dependency: clients connect, and get no response.

use ruri_server::mail::{Mail, Mailer};
use tokio::net::TcpListener;

use crate::orders::fixtures::SalesServer;
use crate::support::TestServer;

#[tokio::test]
async fn returns_503_when_database_hangs() {
    let (server, proxy) = TestServer::start_behind_proxy().await;
    proxy.begin_hang();
    let response = server.anonymous.get("/health").await;
    response.expect_problem(503, "service_unavailable");
}

#[tokio::test]
async fn returns_503_and_keeps_order_unsigned_when_s3_hangs() {
    let server = SalesServer::start().await;
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let port = listener.local_addr().unwrap().port();
    let instance = server.start_instance_with_s3_proxy(Some(port)).await;
    let mut purchase = server.create_purchase("awaiting_signature").await;
    purchase.customer.base_url = instance.anonymous.base_url.clone();

    let signature = purchase.create_signature().await;
    let response = purchase.sign_contract(signature).await;
    response.expect_problem(503, "service_unavailable");
    assert_eq!(purchase.get_order().await["status"], "awaiting_signature");
}

#[tokio::test]
async fn reports_transient_failure_when_smtp_hangs() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    let mailer = Mailer::new(&url, "no-reply@ruri.example".parse().unwrap()).unwrap();
    let mail = Mail {
        recipient: "buyer@example.com".to_owned(),
        ..Mail::default()
    };
    assert_eq!(
        mailer.send_mail(&mail).await.unwrap_err().to_string(),
        "SMTP relay is unavailable: deadline has elapsed"
    );
}

#[tokio::test]
async fn ends_query_that_waits_for_lock_before_its_request_times_out() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let _locks = server.hold_locks("SELECT FROM orders FOR UPDATE").await;
    let response = purchase.cancel_order().await;
    let problem = response.expect_problem(503, "service_unavailable");
    assert_eq!(problem["detail"], "the database is unavailable");
}

#[tokio::test]
async fn releases_locks_of_frozen_transaction() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let _locks = server.hold_locks("SELECT FROM orders FOR UPDATE").await;
    // The first attempt ends after 12 seconds, and the transaction after 20.
    purchase.cancel_order().await;
    let order = purchase.cancel_order().await.expect_success();
    assert_eq!(order["status"], "cancelled");
}
