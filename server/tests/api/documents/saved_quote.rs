use ruri_dev::api_client::get_id;
use ruri_dev::seed::catalogue::publish_prices;
use serde_json::json;

use super::fixtures::{assert_contains_text, get_html};
use crate::orders::fixtures::SalesServer;

async fn save_quote_and_get_path(server: &SalesServer) -> String {
    format!("/quotes/{}/document", get_id(&server.save_quote().await))
}

#[tokio::test]
async fn states_total_and_expiry_date() {
    let server = SalesServer::start().await;
    let path = save_quote_and_get_path(&server).await;
    assert_contains_text(
        &get_html(&server.buyer, &path).await,
        &[
            "御見積書",
            "お見積金額（税込） ¥4,800,000-",
            "有効期限 2027年5月1日",
        ],
    );
}

#[tokio::test]
async fn marks_expired_quote() {
    let server = SalesServer::start().await;
    let path = save_quote_and_get_path(&server).await;
    server
        .clock
        .set_time("2027-05-02T03:00:00Z".parse().unwrap());
    let html = get_html(&server.buyer, &path).await;
    assert_contains_text(&html, &["この見積書は有効期限を過ぎています。"]);
}

#[tokio::test]
async fn shows_zero_tax_as_exempt_at_current_prices() {
    let server = SalesServer::start().await;
    let path = save_quote_and_get_path(&server).await;
    let mut prices = server.catalogue.create_prices();
    prices["grades"][&server.catalogue.grade_id]["environmentalTaxJpy"] = json!(0);
    publish_prices(&server.sign_in_default_operator().await, prices).await;
    let html = get_html(&server.buyer, &path).await;
    assert_contains_text(&html, &["環境性能割 非課税", "合計 ¥4,620,000"]);
}
