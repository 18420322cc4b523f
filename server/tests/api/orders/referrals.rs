use ruri_dev::api_client::{ApiClient, ApiResponse, get_id};
use ruri_dev::seed::orders::create_order_request;
use serde_json::{Value, json};

use super::fixtures::{BUYER_EMAIL, SalesServer, get_referral_code, select_column, select_fields};

async fn create_referrer(server: &SalesServer) -> (ApiClient, String) {
    let referrer = server.sign_in_customer("referrer@example.com").await;
    let code = get_referral_code(&referrer).await;
    (referrer, code)
}

async fn check_code(server: &SalesServer, code: &str) -> ApiResponse {
    server
        .buyer
        .post("/referrals/check", json!({ "referralCode": code }))
        .await
}

async fn list_referrals(customer: &ApiClient) -> Value {
    customer.get("/referrals").await.expect_success()["items"].clone()
}

async fn pay_reward(server: &SalesServer, reward: &Value) -> ApiResponse {
    server
        .post_as_operator(
            &format!("/rewards/{}/payout", get_id(reward)),
            json!({ "paidDate": "2027-04-01" }),
        )
        .await
}

/// Returns the referrer and their reward for the buyer's order in `status`.
async fn create_reward(server: &SalesServer, status: &str) -> (ApiClient, Value) {
    let (referrer, code) = create_referrer(server).await;
    let purchase = server.place_order(&server.buyer, Some(&code)).await;
    purchase.advance_to(status).await;
    let reward = list_referrals(&referrer).await[0].take();
    (referrer, reward)
}

#[tokio::test]
async fn acceptance_check_9_refuses_own_code() {
    let server = SalesServer::start().await;
    let code = get_referral_code(&server.buyer).await;
    check_code(&server, &code)
        .await
        .expect_problem(422, "referral_code_own");
    let request = create_order_request(&server.save_quote().await, Some(&code));
    server
        .buyer
        .post("/orders", request)
        .await
        .expect_problem(422, "referral_code_own");
    assert_eq!(server.buyer.get("/orders").await.body["items"], json!([]));
}

#[tokio::test]
async fn refuses_unknown_code() {
    let server = SalesServer::start().await;
    for code in ["OOOOOOOO", "a\0"] {
        assert_eq!(
            check_code(&server, code)
                .await
                .expect_problem(422, "referral_code_unknown")["field"],
            "referralCode"
        );
    }
}

#[tokio::test]
async fn matches_code_ignoring_case_width_and_spaces() {
    let server = SalesServer::start().await;
    let (_, code) = create_referrer(&server).await;
    let to_full_width = |character| char::from_u32(character as u32 + 0xFEE0).unwrap();
    let first_half: String = code[..4].chars().map(to_full_width).collect();
    let typed_code = format!(" {first_half}　{} ", code[4..].to_lowercase());
    assert_eq!(
        check_code(&server, &typed_code).await.expect_success(),
        json!({ "referralCode": code, "rewardJpy": 30_000 })
    );
}

#[tokio::test]
async fn treats_blank_code_as_none() {
    let server = SalesServer::start().await;
    let order = server
        .place_order(&server.buyer, Some(" "))
        .await
        .get_order()
        .await;
    assert_eq!(
        select_fields(&order, &["referralCodeUsed", "referralStatus"]),
        json!([null, null])
    );
}

#[tokio::test]
async fn refuses_code_after_first_order() {
    let server = SalesServer::start().await;
    let (_, code) = create_referrer(&server).await;
    server.create_purchase("awaiting_signature").await;
    let response = check_code(&server, &code).await;
    response.expect_problem(422, "referral_not_first_order");
}

#[tokio::test]
async fn accepts_code_after_order_cancelled_before_deposit() {
    let server = SalesServer::start().await;
    let (_, code) = create_referrer(&server).await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.cancel_order().await.expect_success();
    check_code(&server, &code).await.expect_success();
}

#[tokio::test]
async fn refuses_code_after_order_cancelled_after_deposit() {
    let server = SalesServer::start().await;
    let (_, code) = create_referrer(&server).await;
    let purchase = server.create_purchase("confirmed").await;
    purchase.cancel_order().await.expect_success();
    let response = check_code(&server, &code).await;
    response.expect_problem(422, "referral_not_first_order");
}

#[tokio::test]
async fn accepts_code_on_one_of_two_concurrent_orders() {
    let server = SalesServer::start().await;
    let (referrer, code) = create_referrer(&server).await;
    let mut quote_request = server.catalogue.create_quote_request();
    quote_request["bodyColourId"] = json!(server.catalogue.blue_id);
    let quotes = [
        server.save_quote().await,
        server
            .buyer
            .post("/quotes", quote_request)
            .await
            .expect_success(),
    ];
    let [first, second] = quotes.map(|quote| {
        server
            .buyer
            .post("/orders", create_order_request(&quote, Some(&code)))
    });
    let locks = server.hold_locks("LOCK contracts").await;
    let (first, second) = server.run_in_lock_order(locks, first, second).await;
    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [200, 422]);
    assert_eq!(
        select_column(&list_referrals(&referrer).await, "status"),
        json!(["pending"])
    );
}

#[tokio::test]
async fn earns_30000_yen_for_each_party_at_delivery() {
    let server = SalesServer::start().await;
    let (referrer, code) = create_referrer(&server).await;
    let purchase = server.place_order(&server.buyer, Some(&code)).await;
    purchase.advance_to("delivery_scheduled").await;
    assert_eq!(list_referrals(&referrer).await[0]["status"], "pending");
    purchase.advance_to("delivered").await;
    for (customer, role) in [(&referrer, "referrer"), (&server.buyer, "referee")] {
        assert_eq!(
            select_fields(
                &list_referrals(customer).await[0],
                &["role", "status", "rewardJpy"]
            ),
            json!([role, "earned", 30_000])
        );
    }
}

#[tokio::test]
async fn voids_referral_on_cancellation_and_allows_another() {
    let server = SalesServer::start().await;
    let (referrer, code) = create_referrer(&server).await;
    server
        .place_order(&server.buyer, Some(&code))
        .await
        .cancel_order()
        .await
        .expect_success();
    server.place_order(&server.buyer, Some(&code)).await;
    assert_eq!(
        select_column(&list_referrals(&referrer).await, "status"),
        json!(["pending", "void"])
    );
}

#[tokio::test]
async fn shows_referrer_nothing_of_referee_or_order() {
    let server = SalesServer::start().await;
    let (referrer, code) = create_referrer(&server).await;
    server.place_order(&server.buyer, Some(&code)).await;
    let referrals = list_referrals(&referrer).await;
    let mut fields: Vec<_> = referrals[0].as_object().unwrap().keys().collect();
    fields.sort();
    assert_eq!(
        fields,
        ["createdAt", "id", "paidDate", "rewardJpy", "role", "status"]
    );
}

#[tokio::test]
async fn refuses_payout_of_pending_reward() {
    let server = SalesServer::start().await;
    let (_, reward) = create_reward(&server, "delivery_scheduled").await;
    let response = pay_reward(&server, &reward).await;
    response.expect_problem(409, "reward_not_payable");
}

#[tokio::test]
async fn refuses_second_payout_of_reward() {
    let server = SalesServer::start().await;
    let (_, reward) = create_reward(&server, "delivered").await;
    pay_reward(&server, &reward).await.expect_success();
    let response = pay_reward(&server, &reward).await;
    response.expect_problem(409, "reward_not_payable");
}

#[tokio::test]
async fn shows_payout_date_to_referrer() {
    let server = SalesServer::start().await;
    let (referrer, reward) = create_reward(&server, "delivered").await;
    pay_reward(&server, &reward).await.expect_success();
    assert_eq!(list_referrals(&referrer).await[0]["paidDate"], "2027-04-01");
}

#[tokio::test]
async fn keeps_reward_of_other_party_unpaid() {
    let server = SalesServer::start().await;
    let (_, reward) = create_reward(&server, "delivered").await;
    pay_reward(&server, &reward).await.expect_success();
    let page = server.get_as_operator("/rewards?isPaid=false").await;
    assert_eq!(
        select_column(&page.expect_success()["items"], "email"),
        json!([BUYER_EMAIL])
    );
}
