use serde_json::json;

use super::fixtures::*;
use crate::support::TestServer;

#[tokio::test]
async fn normalizes_kana_and_phone_and_keeps_kanji() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let profile = json!({ "nameKanji": "𠮷田\u{FA19}", "nameKana": "よしだ　じん", "phone": "+81 80-1234-5678" });
    customer.put("/me/profile", profile).await.expect_success();
    let user = customer.get("/me").await.expect_success();
    assert_eq!(
        [&user["nameKanji"], &user["nameKana"], &user["phone"]],
        ["𠮷田\u{FA19}", "ヨシダ ジン", "080-1234-5678"]
    );
}

#[tokio::test]
async fn keeps_profile_when_phone_is_invalid() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let profile = json!({ "nameKanji": "山田", "nameKana": "ヤマダ", "phone": "090" });
    customer
        .put("/me/profile", profile)
        .await
        .expect_invalid_field("phone");
    assert_eq!(
        customer.get("/me").await.expect_success()["nameKanji"],
        "見本 太郎"
    );
}

#[tokio::test]
async fn saves_language() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let user = customer
        .put("/me/language", json!({ "language": "en" }))
        .await
        .expect_success();
    assert_eq!(user["language"], "en");
}

#[tokio::test]
async fn normalizes_payout_account() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer(EMAIL).await;
    let account = json!({
        "bankName": "見本銀行", "branchName": "本店", "accountType": "ordinary",
        "accountNumber": "１２３４５６", "holderName": "ﾐﾎﾝ ﾀﾛｳ",
    });
    let account = &customer
        .put("/me/payout-account", account)
        .await
        .expect_success()["payoutAccount"];
    assert_eq!(
        [&account["accountNumber"], &account["holderName"]],
        ["0123456", "ミホン タロウ"]
    );
}

#[tokio::test]
async fn refuses_operator_session() {
    let server = TestServer::start().await;
    server
        .sign_in_default_operator()
        .await
        .get("/me")
        .await
        .expect_problem(403, "forbidden");
}
