use chrono::TimeDelta;
use futures::future::join_all;
use ruri_dev::api_client::get_id;
use ruri_dev::seed::orders::{create_order_request, get_text};
use serde_json::json;

use super::fixtures::{Purchase, SalesServer, save_profile, select_column, select_fields};
use crate::catalogue::fixtures::raise_grade_price;

#[tokio::test]
async fn previews_price_buyer_and_sale_terms() {
    let server = SalesServer::start().await;
    let path = format!(
        "/orders/preview?quoteId={}",
        get_id(&server.save_quote().await)
    );
    let preview = server.buyer.get(&path).await.expect_success();
    assert_eq!(
        select_fields(
            &preview,
            &["totalJpy", "depositJpy", "balanceJpy", "canUseReferralCode"]
        ),
        json!([4_800_000, 50_000, 4_750_000, true])
    );
    assert_eq!(preview["buyer"]["nameKanji"], "見本 太郎");
    assert_eq!(
        select_column(&select_column(&preview["saleTerms"], "label"), "en"),
        json!([
            "Quantity",
            "When and how to pay",
            "Delivery",
            "Offer deadline",
            "Cancellation and returns"
        ])
    );
}

#[tokio::test]
async fn creates_order_that_awaits_signature_for_seven_days() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let order = purchase.get_order().await;
    assert_eq!(
        select_fields(
            &order,
            &[
                "orderNumber",
                "totalJpy",
                "depositJpy",
                "paidJpy",
                "expiresAt",
                "canSign"
            ]
        ),
        json!([
            "R100001",
            4_800_000,
            50_000,
            0,
            "2027-04-08T03:00:00Z",
            true
        ])
    );
}

#[tokio::test]
async fn acceptance_check_5_refuses_order_for_quote_31_days_old() {
    let server = SalesServer::start().await;
    let request = create_order_request(&server.save_quote().await, None);
    server.clock.advance_by(TimeDelta::days(31));
    server
        .buyer
        .post("/orders", request)
        .await
        .expect_problem(409, "quote_expired");
}

#[tokio::test]
async fn refuses_total_other_than_current_one() {
    let server = SalesServer::start().await;
    let request = create_order_request(&server.save_quote().await, None);
    raise_grade_price(&server, &server.catalogue).await;
    let problem = server
        .buyer
        .post("/orders", request)
        .await
        .expect_problem(409, "order_total_changed");
    assert_eq!(
        problem["parameters"],
        json!({ "totalJpy": 4_910_000, "differenceJpy": 110_000 })
    );
    assert_eq!(server.buyer.get("/orders").await.body["items"], json!([]));
}

#[tokio::test]
async fn creates_one_order_for_concurrent_requests() {
    let server = SalesServer::start().await;
    let request = create_order_request(&server.save_quote().await, None);
    let responses = join_all((0..10).map(|_| server.buyer.post("/orders", request.clone()))).await;
    for response in responses {
        assert_eq!(response.expect_success()["orderNumber"], "R100001");
    }
}

#[tokio::test]
async fn returns_existing_order_after_its_quote_expires() {
    let server = SalesServer::start().await;
    let quote = server.save_quote().await;
    let purchase = Purchase::place_order(&server, &server.buyer, &quote, None).await;
    server.clock.advance_by(TimeDelta::days(31));
    let repeated = Purchase::place_order(&server, &server.buyer, &quote, None).await;
    assert_eq!(repeated.order_id, purchase.order_id);
}

#[tokio::test]
async fn orders_quote_again_after_cancellation() {
    let server = SalesServer::start().await;
    let quote = server.save_quote().await;
    let purchase = Purchase::place_order(&server, &server.buyer, &quote, None).await;
    purchase.cancel_order().await.expect_success();
    let second = Purchase::place_order(&server, &server.buyer, &quote, None).await;
    assert_eq!(second.get_order().await["orderNumber"], "R100002");
}

#[tokio::test]
async fn keeps_order_when_prices_profile_and_quote_change() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    let order = purchase.get_order().await;
    raise_grade_price(&server, &server.catalogue).await;
    save_profile(
        &server.buyer,
        "別名 花子",
        "ベツメイ ハナコ",
        "080-1111-2222",
    )
    .await;
    let quote_path = format!("/quotes/{}", get_text(&order["quoteId"]));
    server.buyer.delete(&quote_path).await.expect_success();
    assert_eq!(purchase.get_order().await, order);
}

#[tokio::test]
async fn names_invalid_field_of_order_request() {
    let server = SalesServer::start().await;
    let quote = server.save_quote().await;
    for (field, value) in [
        ("quoteId", json!("1")),
        ("expectedTotalJpy", json!(-1)),
        ("referralCode", json!(1)),
    ] {
        let mut request = create_order_request(&quote, None);
        request[field] = value;
        server
            .buyer
            .post("/orders", request)
            .await
            .expect_invalid_field(field);
    }
}

#[tokio::test]
async fn lists_orders_newest_first_by_page() {
    let server = SalesServer::start().await;
    for _ in 0..3 {
        server.create_purchase("awaiting_signature").await;
    }
    let page = server.buyer.get("/orders?limit=2").await.expect_success();
    let next_page = server
        .buyer
        .get(&format!("/orders?cursor={}", get_text(&page["nextCursor"])))
        .await;
    assert_eq!(
        select_column(&page["items"], "orderNumber"),
        json!(["R100003", "R100002"])
    );
    assert_eq!(
        select_column(&next_page.body["items"], "orderNumber"),
        json!(["R100001"])
    );
}
