use ruri_dev::api_client::ApiClient;
use ruri_dev::identity::create_endpoints;
use ruri_server::http::build_router;
use ruri_server::payments::PaymentProviders;
use ruri_server::server::serve_http;
use ruri_server::state::{AppState, Dependencies};
use serde_json::json;
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use super::fixtures::{SalesServer, get_payment_path};

/// Returns the buyer's client for an instance that has production's providers.
async fn start_instance_without_cards(server: &SalesServer) -> ApiClient {
    let dependencies = Dependencies {
        clock: server.clock.clone(),
        payment_providers: PaymentProviders::default(),
        identity_endpoints: create_endpoints(&server.buyer.base_url),
    };
    let (config, pool) = (server.state.config.clone(), server.state.pool.clone());
    let router = build_router(AppState::new(config, pool, dependencies).unwrap());
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let mut buyer = server.buyer.clone();
    buyer.base_url = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(serve_http(router, listener, CancellationToken::new()));
    buyer
}

#[tokio::test]
async fn refuses_card_and_offers_only_bank_transfer() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase
        .create_payment("deposit", "key-1")
        .await
        .expect_success();
    let buyer = start_instance_without_cards(&server).await;
    let request = json!({ "method": "card", "paymentToken": "test_succeeded" });
    buyer
        .post(&get_payment_path(&payment, "/confirm"), request)
        .await
        .expect_problem(422, "payment_method_unavailable");
    let payment = buyer
        .get(&get_payment_path(&payment, ""))
        .await
        .expect_success();
    assert_eq!(payment["availableMethods"], json!(["bank_transfer"]));
}
