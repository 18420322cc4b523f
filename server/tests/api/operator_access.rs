//! Covers every `/operator` route in the OpenAPI document, including those added later.

use reqwest::Method;
use ruri_dev::api_client::{ApiClient, send_request};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::TestServer;

struct Operation {
    method: Method,
    path: String,
    security: Value,
}

fn list_operator_operations() -> Vec<Operation> {
    let document = json!(ruri_server::http::build_openapi());
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                security: operation["security"].clone(),
            });
        }
    }
    operations.retain(|operation| operation.path.starts_with("/operator/"));
    assert!(!operations.is_empty());
    operations
}

fn fill_path_parameters(path: &str) -> String {
    let id = Uuid::nil().to_string();
    let segments = path.split('/').map(|segment| {
        if segment.starts_with('{') {
            &id
        } else {
            segment
        }
    });
    Vec::from_iter(segments).join("/")
}

async fn assert_every_route_responds(client: &ApiClient, expected_status: u16) {
    for Operation { method, path, .. } in list_operator_operations() {
        let request = client.build_request(method.clone(), &fill_path_parameters(&path));
        let response = send_request(request).await;
        assert_eq!(response.status, expected_status, "{method} {path}");
    }
}

#[tokio::test]
async fn every_operator_route_refuses_anonymous_caller() {
    let server = TestServer::start().await;
    assert_every_route_responds(&server.anonymous, 401).await;
}

#[tokio::test]
async fn every_operator_route_refuses_customer() {
    let server = TestServer::start().await;
    let customer = server.sign_in_customer("customer@example.com").await;
    assert_every_route_responds(&customer, 403).await;
}

#[test]
fn every_operator_route_documents_operator_security() {
    for Operation {
        method,
        path,
        security,
    } in list_operator_operations()
    {
        assert_eq!(security, json!([{ "operator": [] }]), "{method} {path}");
    }
}
