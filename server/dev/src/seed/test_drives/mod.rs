//! Runs at each start, so every step skips what already exists.

mod bookings;

use chrono::{Days, NaiveDate};
use ruri_server::clock::to_business_date;
use serde_json::{Value, json};

use super::{OPERATOR_EMAIL, Role, TestLogin};
use crate::api_client::{ApiClient, get_id};
use crate::local_server::LocalServer;

const CUSTOMER_EMAIL: &str = "test-drives@example.com";
const START_TIMES: [&str; 6] = ["10:00", "11:00", "13:00", "14:00", "15:00", "16:00"];
const SLOT_DAYS: Days = Days::new(28);
/// The store with the full slot and the test login's bookings.
const MAIN_STORE_NAME: &str = "Ruri Tokyo Aoyama";

pub const TEST_LOGINS: &[TestLogin] = &[TestLogin {
    email: CUSTOMER_EMAIL,
    role: Role::Customer,
    description: "Test drives: one an hour ahead (too late to cancel), one later, one attended",
}];

pub async fn seed_test_drives(server: &LocalServer) -> anyhow::Result<()> {
    let operator = server.sign_in_operator(OPERATOR_EMAIL).await;
    let today = to_business_date(server.state.now());
    let catalogue = operator.get("/catalogue").await.expect_success();
    let records = operator
        .get("/operator/stores?limit=100")
        .await
        .expect_success();
    let samples: Vec<Value> = serde_json::from_str(include_str!("stores.json"))?;

    for (index, mut details) in (0..).zip(samples) {
        let model_ids: Vec<_> = get_items(&catalogue["models"])
            .iter()
            .filter(|model| get_items(&details["models"]).contains(&model["name"]["en"]))
            .map(|model| model["id"].clone())
            .collect();
        if model_ids.is_empty() {
            continue;
        }
        details["modelIds"] = json!(model_ids);
        details["openFromDate"] = json!(today - Days::new(14 + 5 * index));
        details["openToDate"] = json!(today + SLOT_DAYS + Days::new(30 + 7 * index));
        let record = get_items(&records["items"])
            .iter()
            .find(|record| record["details"]["name"] == details["name"]);
        let store = open_store(&operator, record, details, today).await;
        let schedule = create_schedule(
            &store["details"]["modelIds"],
            today,
            today + SLOT_DAYS,
            &START_TIMES,
        );
        // A store that a developer has edited in the console may refuse the schedule.
        let response = operator
            .post(
                &format!("/operator/stores/{}/slots", get_id(&store)),
                schedule,
            )
            .await;
        if response.status.is_success() && store["details"]["name"]["en"] == MAIN_STORE_NAME {
            bookings::seed_bookings(server, &store).await?;
        }
    }
    Ok(())
}

/// Creates the store, or extends its open dates when they end before the slots would.
async fn open_store(
    operator: &ApiClient,
    record: Option<&Value>,
    details: Value,
    today: NaiveDate,
) -> Value {
    let Some(mut record) = record.cloned() else {
        return operator
            .post("/operator/stores", details)
            .await
            .expect_success();
    };
    if record["details"]["openToDate"].as_str() >= Some(&(today + SLOT_DAYS).to_string()) {
        return record;
    }
    record["details"]["openToDate"] = details["openToDate"].clone();
    let path = format!("/operator/stores/{}", get_id(&record));
    operator.put(&path, record).await.expect_success()
}

/// Daily 45-minute slots of capacity 2.
pub fn create_schedule(
    model_ids: &Value,
    from_date: NaiveDate,
    to_date: NaiveDate,
    start_times: &[&str],
) -> Value {
    json!({
        "modelIds": model_ids, "fromDate": from_date, "toDate": to_date, "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "startTimes": start_times, "durationMinutes": 45, "capacity": 2,
    })
}

fn get_items(array: &Value) -> &[Value] {
    array.as_array().map_or(&[], Vec::as_slice)
}
