use derive_more::Deref;
use ruri_dev::api_client::{ApiClient, ApiResponse, get_id};
use ruri_dev::seed::catalogue::merge_fields;
use ruri_dev::seed::test_drives::create_schedule;
use serde_json::{Value, json};

use crate::catalogue::fixtures::{create_model_details, create_record};
use crate::support::TestServer;

pub const CUSTOMER_EMAIL: &str = "customer@example.com";

/// A server with a store that is open in April 2027. Its clock is at noon on Thursday 1 April.
#[derive(Deref)]
pub struct StoreServer {
    #[deref]
    server: TestServer,
    pub operator: ApiClient,
    pub customer: ApiClient,
    pub model_id: String,
    pub store_id: String,
}

impl StoreServer {
    pub async fn start() -> Self {
        let server = TestServer::start().await;
        let operator = server.sign_in_default_operator().await;
        let customer = server.sign_in_customer(CUSTOMER_EMAIL).await;
        let model_id = create_record(&operator, "models", create_model_details()).await;
        let store_id = create_record(&operator, "stores", create_store_details(&model_id)).await;
        Self {
            server,
            operator,
            customer,
            model_id,
            store_id,
        }
    }

    /// `time` is in Japan, as `2027-04-03T10:00:00`.
    pub fn set_japan_time(&self, time: &str) {
        self.clock
            .set_time(format!("{time}+09:00").parse().unwrap());
    }

    /// `overrides` replace fields of a schedule with one slot of capacity 2, on 3 April at 10:00.
    pub async fn generate_slots(&self, overrides: Value) -> ApiResponse {
        let schedule = json!({
            "modelIds": [self.model_id], "fromDate": "2027-04-03", "toDate": "2027-04-03",
            "weekdays": [1, 2, 3, 4, 5, 6, 7], "startTimes": ["10:00"], "durationMinutes": 45, "capacity": 2,
        });
        self.operator
            .post(
                &format!("/operator/stores/{}/slots", self.store_id),
                merge_fields(&schedule, overrides),
            )
            .await
    }

    /// Returns the id of a new slot, which must be later than the store's others.
    pub async fn create_slot(&self, date: &str, time: &str) -> String {
        self.generate_slots(json!({ "fromDate": date, "toDate": date, "startTimes": [time] }))
            .await
            .expect_success();
        get_id(self.list_slots().await.last().unwrap()).to_owned()
    }

    /// Books a new slot as the default customer, and returns the booking.
    pub async fn create_booking(&self, date: &str, time: &str) -> Value {
        book_slot(&self.customer, &self.create_slot(date, time).await)
            .await
            .expect_success()
    }

    pub async fn list_slots(&self) -> Vec<Value> {
        list_items(&self.anonymous, &format!("/stores/{}/slots", self.store_id)).await
    }

    pub async fn update_store(&self, version: i32, overrides: Value) -> ApiResponse {
        let details = merge_fields(&create_store_details(&self.model_id), overrides);
        self.operator
            .put(
                &format!("/operator/stores/{}", self.store_id),
                json!({ "version": version, "details": details }),
            )
            .await
    }

    pub async fn get_booking(&self, booking: &Value) -> Value {
        self.customer
            .get(&format!("/test-drive-bookings/{}", get_id(booking)))
            .await
            .expect_success()
    }

    pub async fn remove_booked_slot(&self, booking: &Value) -> ApiResponse {
        self.operator
            .delete(&format!(
                "/operator/slots/{}",
                booking["slotId"].as_str().unwrap()
            ))
            .await
    }
}

pub fn create_store_details(model_id: &str) -> Value {
    json!({
        "name": { "ja": "青山", "en": "Aoyama" }, "prefecture": "東京都",
        "address": { "ja": "港区南青山5丁目", "en": "Minami-Aoyama 5" }, "lat": 35.66, "lng": 139.71,
        "openFromDate": "2027-04-01", "openToDate": "2027-04-30", "modelIds": [model_id],
    })
}

pub async fn list_items(client: &ApiClient, path: &str) -> Vec<Value> {
    client.get(path).await.expect_success()["items"]
        .as_array()
        .unwrap()
        .clone()
}

pub fn select_field<'a>(items: &'a [Value], pointer: &str) -> Vec<&'a Value> {
    items
        .iter()
        .map(|item| item.pointer(pointer).unwrap())
        .collect()
}

pub async fn book_slot(customer: &ApiClient, slot_id: &str) -> ApiResponse {
    customer
        .post("/test-drive-bookings", json!({ "slotId": slot_id }))
        .await
}

pub async fn cancel_booking(customer: &ApiClient, booking: &Value) -> ApiResponse {
    customer
        .post(
            &format!("/test-drive-bookings/{}/cancel", get_id(booking)),
            json!({}),
        )
        .await
}

/// Opens a store with one slot, for a server other than `StoreServer`, and returns its booking.
pub async fn book_sample_slot(operator: &ApiClient, customer: &ApiClient, model_id: &str) -> Value {
    let store_id = create_record(operator, "stores", create_store_details(model_id)).await;
    let path = format!("/stores/{store_id}/slots");
    let date = "2027-04-03".parse().unwrap();
    let schedule = create_schedule(&json!([model_id]), date, date, &["10:00"]);
    let response = operator.post(&format!("/operator{path}"), schedule).await;
    response.expect_success();
    let slots = list_items(customer, &path).await;
    book_slot(customer, get_id(&slots[0]))
        .await
        .expect_success()
}
