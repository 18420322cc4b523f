use serde_json::json;

use super::fixtures::{Purchase, SalesServer};

/// Returns an order that awaits its deposit on an instance with production's providers.
async fn create_production_purchase(server: &SalesServer) -> Purchase<'_> {
    let mut purchase = server.create_purchase("awaiting_deposit").await;
    let config = server.state.config.clone();
    purchase.customer.base_url = server.start_production_instance(config).await.base_url;
    purchase
}

#[tokio::test]
async fn refuses_card() {
    let server = SalesServer::start().await;
    let purchase = create_production_purchase(&server).await;
    let response = purchase.pay_by_card("deposit", "test_succeeded").await;
    response.expect_problem(422, "payment_method_unavailable");
}

#[tokio::test]
async fn offers_only_bank_transfer() {
    let server = SalesServer::start().await;
    let purchase = create_production_purchase(&server).await;
    let payment = purchase.open_payment("deposit").await;
    assert_eq!(payment["availableMethods"], json!(["bank_transfer"]));
}
