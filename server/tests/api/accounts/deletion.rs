use ruri_dev::api_client::get_id;
use ruri_server::users::{UserId, lock_buyer};
use serde_json::{Value, json};

use super::fixtures::*;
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
async fn refuses_purchase_authenticated_before_deletion() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let user_id = UserId(
        get_id(&customer.get("/me").await.expect_success())
            .parse()
            .unwrap(),
    );
    customer.delete("/me").await.expect_success();
    let result = lock_buyer(&mut server.state.pool.acquire().await.unwrap(), user_id).await;
    assert_eq!(result.err().unwrap().status, 401);
}
