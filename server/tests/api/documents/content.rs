use base64::prelude::{BASE64_STANDARD, Engine};
use ruri_dev::api_client::get_id;

use super::fixtures::{
    assert_contains_text, list_order_documents, render_documents, render_latest_document,
};
use crate::orders::fixtures::{SalesServer, save_profile};

async fn render_documents_for_name(name: &str) -> Vec<String> {
    let server = SalesServer::start().await;
    save_profile(&server.buyer, name, "ヨシダ タロウ", "090-1234-5678").await;
    let purchase = server.create_purchase("delivered").await;
    let pages = render_documents(&server.buyer, &purchase.order_id, "ja").await;
    assert_eq!(pages.len(), 5);
    pages
}

#[tokio::test]
async fn invoice_states_every_item_of_qualified_invoice() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("delivery_scheduled").await;
    server
        .clock
        .set_time("2027-04-16T03:00:00Z".parse().unwrap());
    purchase.advance_to("delivered").await;
    assert_contains_text(
        &render_latest_document(&purchase, "ja").await,
        &[
            "適格請求書 書類番号 R100001-5 発行日 2027年4月16日",
            "見本 太郎 様",
            "Ruri株式会社",
            "登録番号 T1234567890123",
            "取引日（納車日） 2027年4月15日",
            "車台番号 RURI-R100001",
            "10%対象 小計（税抜） ¥4,100,000 消費税（10%） ¥410,000",
            "非課税・不課税 小計 ¥290,000",
            "合計 ¥4,800,000 ご入金済み ¥4,800,000 お支払い残額 ¥0",
        ],
    );
}

#[tokio::test]
async fn renders_quote_in_english() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_signature").await;
    assert_contains_text(
        &render_latest_document(&purchase, "en").await,
        &[
            "Quote Number R100001-1 Issued 1 April 2027",
            "Total, including tax ¥4,800,000",
            "Ruri Co., Ltd.",
        ],
    );
}

#[tokio::test]
async fn names_file_after_title_and_number() {
    let server = SalesServer::start().await;
    let documents = list_order_documents(&server.create_purchase("confirmed").await).await;
    let path = format!("/documents/{}", get_id(&documents[2]));
    let receipt = server.buyer.get(&path).await.expect_success();
    assert_eq!(receipt["fileName"], "領収書_R100001-3");
}

#[tokio::test]
async fn contract_embeds_signature_and_hash() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let signature = purchase.create_signature().await;
    let html = render_latest_document(&purchase, "ja").await;
    let png_base64 = BASE64_STANDARD.encode(signature.png);
    assert!(html.contains(&format!(r#"src="data:image/png;base64,{png_base64}""#)));
    assert_contains_text(
        &html,
        &["署名日時 2027年4月1日 12:00 JST", &signature.contract_hash],
    );
}

#[tokio::test]
async fn contract_stays_in_language_of_signing() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    assert_contains_text(
        &render_latest_document(&purchase, "en").await,
        &[
            "自動車売買契約書",
            "申込金 ¥50,000 残金 ¥4,750,000",
            "第1条（アカウント） お客様は、",
        ],
    );
}

#[tokio::test]
async fn keeps_rare_kanji_in_name() {
    for html in render_documents_for_name("𠮷田 髙\u{FA19}").await {
        assert_contains_text(&html, &["𠮷田 髙\u{FA19}"]);
    }
}

#[tokio::test]
async fn escapes_markup_in_name() {
    for html in render_documents_for_name("<b>O'Brien</b> & Co").await {
        assert!(
            html.contains("&#60;b&#62;O&#39;Brien&#60;/b&#62; &#38; Co"),
            "{html}"
        );
        assert!(!html.contains("<b>"), "{html}");
    }
}

#[tokio::test]
async fn does_not_turn_name_into_contract_heading() {
    let pages = render_documents_for_name("# 特約").await;
    assert!(pages[1].contains("<td># 特約</td>"), "{}", pages[1]);
}
