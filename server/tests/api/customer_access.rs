//! Sends every customer operation in the OpenAPI document that takes an id, with one customer's
//! ids and another's session. An operation whose id or body is unknown here fails the test.

use std::collections::HashMap;

use reqwest::Method;
use ruri_dev::api_client::{ApiClient, ApiResponse, get_id, send_request};
use ruri_dev::seed::orders::{
    Purchase, create_delivery_request, create_inspection_request, get_text,
};
use serde_json::{Value, json};

use crate::accounts::fixtures::create_address;
use crate::documents::fixtures::list_order_documents;
use crate::shop::fixtures::ShopServer;
use crate::test_drives::fixtures::book_sample_slot;

/// Inputs that do not identify a customer's record.
const PUBLIC_ID_NAMES: [&str; 7] = [
    "accessoryIds",
    "bodyColourId",
    "cursor",
    "gradeId",
    "interiorColourId",
    "productId",
    "slotId",
];

struct Operation {
    method: Method,
    path: String,
    definition: Value,
    query_id_names: Vec<String>,
    body_id_names: Vec<String>,
}

/// The records of the server's buyer.
struct Records<'a> {
    server: &'a ShopServer,
    purchase: Purchase<'a>,
    /// By field name, or by the part of a path that precedes the parameter.
    values: HashMap<&'static str, String>,
}

/// Returns the names under which `schema`, which has the name `name`, takes private ids.
fn list_id_names(document: &Value, name: &str, schema: &Value) -> Vec<String> {
    if let Some(reference) = schema["$ref"].as_str() {
        return list_id_names(document, name, document.pointer(&reference[1..]).unwrap());
    }
    if schema["format"] == "uuid" && !PUBLIC_ID_NAMES.contains(&name) {
        return vec![name.to_owned()];
    }
    let properties = schema["properties"].as_object().into_iter().flatten();
    let variants = ["allOf", "anyOf", "oneOf"].into_iter();
    let variants = variants.flat_map(|key| schema[key].as_array()).flatten();
    let children = variants.chain(schema.get("items"));
    children
        .map(|child| (name, child))
        .chain(properties.map(|(name, child)| (name.as_str(), child)))
        .flat_map(|(name, child)| list_id_names(document, name, child))
        .collect()
}

fn parse_operation(document: &Value, path: &str, method: &str, definition: &Value) -> Operation {
    let parameters = definition["parameters"].as_array().into_iter().flatten();
    let contents = definition["requestBody"]["content"].as_object();
    Operation {
        method: method.to_uppercase().parse().unwrap(),
        path: path.to_owned(),
        definition: definition.clone(),
        query_id_names: parameters
            .filter(|parameter| parameter["in"] == "query")
            .flat_map(|item| list_id_names(document, get_text(&item["name"]), &item["schema"]))
            .collect(),
        body_id_names: (contents.into_iter().flatten())
            .flat_map(|(_, content)| list_id_names(document, "body", &content["schema"]))
            .collect(),
    }
}

/// Deletions come last, so that the other operations find their records.
fn list_operations_with_id() -> Vec<Operation> {
    let document = json!(ruri_server::http::build_openapi());
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, definition) in path_item.as_object().unwrap() {
            let mut requirements = definition["security"].as_array().into_iter().flatten();
            if requirements.any(|requirement| requirement.get("customer").is_some()) {
                operations.push(parse_operation(&document, path, method, definition));
            }
        }
    }
    operations.retain(|operation| {
        operation.path.contains('{')
            || !operation.query_id_names.is_empty()
            || !operation.body_id_names.is_empty()
    });
    operations.sort_by_key(|operation| operation.method == Method::DELETE);
    operations
}

impl<'a> Records<'a> {
    async fn create(server: &'a ShopServer) -> Self {
        let buyer = &server.buyer;
        let purchase = server.create_purchase("balance_due").await;
        let payment = purchase.start_transfer("balance").await;
        let contract = buyer.get(&purchase.get_path("/contract")).await.body;
        let quote = server.save_quote().await;
        let address = buyer.post("/addresses", create_address("1-1")).await.body;
        let shop_order_id = server.order_mugs("awaiting_payment").await.order_id;
        let documents = list_order_documents(&purchase).await;
        let booking = book_sample_slot(&server.operator, buyer, &server.catalogue.model_id).await;
        let values = [
            ("orderId", purchase.order_id.as_str()),
            ("quoteId", get_id(&quote)),
            ("/addresses", get_id(&address)),
            ("/documents", get_id(&documents[0])),
            ("/media", get_text(&contract["signatureKey"])),
            ("/orders", &purchase.order_id),
            ("/orders/{id}/registration-documents", "seal_certificate"),
            ("/payments", get_id(&payment)),
            ("/quotes", get_id(&quote)),
            ("/shop-orders", &shop_order_id),
            ("/test-drive-bookings", get_id(&booking)),
        ];
        Self {
            values: HashMap::from(values.map(|(key, value)| (key, value.to_owned()))),
            server,
            purchase,
        }
    }

    fn get_value(&self, key: &str) -> &str {
        let value = self.values.get(key);
        value.unwrap_or_else(|| panic!("add a value for {key} to Records::create"))
    }

    /// Returns the body's fields other than its ids.
    fn create_body(&self, operation_id: &str) -> Value {
        match operation_id {
            "confirm_payment" => json!({ "method": "bank_transfer" }),
            "create_order" => json!({ "expectedTotalJpy": 4_800_000 }),
            "create_payment" => json!({ "kind": "balance", "idempotencyKey": "key-1" }),
            "mark_registration_document" => json!({ "isSent": true }),
            "set_up_delivery" => create_delivery_request("1000001", "東京都"),
            "submit_inspection" => create_inspection_request(&[]),
            "update_address" => create_address("2-2"),
            "update_quote" => self.server.catalogue.create_quote_request(),
            _ => json!({}),
        }
    }

    fn fill_path(&self, path: &str) -> String {
        let segments = Vec::from_iter(path.split('/'));
        let values = segments.iter().enumerate().map(|(index, segment)| {
            if segment.starts_with('{') {
                self.get_value(&segments[..index].join("/"))
            } else {
                segment
            }
        });
        Vec::from_iter(values).join("/")
    }

    async fn send_operation(&self, client: &ApiClient, operation: &Operation) -> ApiResponse {
        let operation_id = get_text(&operation.definition["operationId"]);
        let path = self.fill_path(&operation.path);
        let mut request = client.build_request(operation.method.clone(), &path);
        for name in &operation.query_id_names {
            request = request.query(&[(name, self.get_value(name))]);
        }
        if operation_id == "sign_order" {
            request = request.multipart(self.purchase.create_signature().await.into());
        } else if operation.definition.get("requestBody").is_some() {
            let mut body = self.create_body(operation_id);
            for name in &operation.body_id_names {
                body[name] = json!(self.get_value(name));
            }
            request = request.json(&body);
        }
        send_request(request).await
    }
}

#[test]
fn finds_operations_with_id_in_path_query_or_body() {
    let operations = list_operations_with_id();
    let paths = Vec::from_iter(operations.iter().map(|operation| operation.path.as_str()));
    for expected_path in ["/orders/{id}", "/orders/preview", "/payments"] {
        assert!(paths.contains(&expected_path), "{expected_path}");
    }
}

#[tokio::test]
async fn every_operation_with_id_finds_record_only_for_its_owner() {
    let server = ShopServer::start().await;
    let records = Records::create(&server).await;
    let other_customer = server.sign_in_customer("other@example.com").await;
    for operation in list_operations_with_id() {
        let name = format!("{} {}", operation.method, operation.path);
        let response = records.send_operation(&other_customer, &operation).await;
        assert_eq!(response.status, 404, "{name}: {}", response.text);

        // Shows that the session caused the 404. The record's status may refuse the operation.
        let response = records.send_operation(&server.buyer, &operation).await;
        let has_found_record = response.status.is_success() || response.status == 409;
        assert!(has_found_record, "{name} as its owner: {}", response.text);
    }
}
