use serde_json::{Value, json};

use super::fixtures::*;
use crate::orders::fixtures::SalesServer;
use crate::support::TestServer;

#[tokio::test]
async fn ends_every_session() {
    let server = TestServer::start().await;
    let (phone, tablet) = (
        server.sign_in_customer(EMAIL).await,
        server.sign_in_customer(EMAIL).await,
    );
    phone.delete("/me").await.expect_success();
    tablet
        .get("/addresses")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn removes_personal_data() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    request_sign_in_mail(&server).await;
    customer
        .post("/addresses", create_address("1-1"))
        .await
        .expect_success();
    customer.delete("/me").await.expect_success();

    let query = "SELECT jsonb_build_array(email, name_kanji, name_kana, phone) FROM users";
    let profile: Value = sqlx::query_scalar(query)
        .fetch_one(&server.state.pool)
        .await
        .unwrap();
    assert_eq!(profile, json!([null, null, null, null]));
    assert_eq!(count_rows(&server, "addresses").await, 0);
    assert_eq!(count_rows(&server, "sign_in_requests").await, 0);
}

#[tokio::test]
async fn starts_new_account_for_same_address() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let deleted_user = customer.get("/me").await.expect_success();
    customer.delete("/me").await.expect_success();
    let mail = request_sign_in_mail(&server).await;
    assert_ne!(
        verify_token(&server, &mail.token).await.expect_success()["user"]["id"],
        deleted_user["id"]
    );
}

#[tokio::test]
async fn refuses_while_order_is_in_progress() {
    let server = SalesServer::start().await;
    server.create_purchase("confirmed").await;
    server
        .buyer
        .delete("/me")
        .await
        .expect_problem(409, "deletion_blocked_by_order");
    server.buyer.get("/me").await.expect_success();
}

#[tokio::test]
async fn refuses_while_refund_is_owed() {
    let server = SalesServer::start().await;
    server
        .create_purchase("confirmed")
        .await
        .cancel_order()
        .await
        .expect_success();
    server
        .buyer
        .delete("/me")
        .await
        .expect_problem(409, "deletion_blocked_by_refund");
}

#[tokio::test]
async fn refuses_while_reward_is_owed() {
    let server = SalesServer::start().await;
    let referrer = server.sign_in_customer("referrer@example.com").await;
    let user = referrer.get("/me").await.expect_success();
    server
        .place_order(&server.buyer, user["referralCode"].as_str())
        .await
        .advance_to("delivered")
        .await;
    referrer
        .delete("/me")
        .await
        .expect_problem(409, "deletion_blocked_by_reward");
}

#[tokio::test]
async fn removes_quotes_and_retains_contract_and_payments() {
    let server = SalesServer::start().await;
    server.create_purchase("delivered").await;
    server.buyer.delete("/me").await.expect_success();
    for (table, expected_count) in [("quotes", 0), ("contracts", 1), ("payments", 2)] {
        assert_eq!(count_rows(&server, table).await, expected_count, "{table}");
    }
}
