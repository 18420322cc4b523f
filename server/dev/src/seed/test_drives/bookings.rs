use anyhow::Context;
use chrono::{DateTime, Days, DurationRound, NaiveDate, TimeDelta, Utc};
use ruri_server::clock::{BUSINESS_TIME_ZONE, to_business_date};
use serde_json::{Value, json};

use super::{CUSTOMER_EMAIL, create_schedule, get_items};
use crate::api_client::{ApiClient, ApiResponse, get_id};
use crate::local_server::LocalServer;
use crate::seed::OPERATOR_EMAIL;

const OTHER_CUSTOMER_EMAILS: [&str; 2] = ["driver-1@example.com", "driver-2@example.com"];

/// A refused booking is ignored: a developer may have booked the same slot or date.
pub async fn seed_bookings(server: &LocalServer, store: &Value) -> anyhow::Result<()> {
    let now = server.state.now();
    let today = to_business_date(now);
    let customer = server.sign_in_customer(CUSTOMER_EMAIL).await;
    let page = customer.get("/test-drive-bookings").await.expect_success();
    let bookings = get_items(&page["items"]);

    if bookings.is_empty() {
        seed_attended_booking(server, store, today - Days::new(7)).await?;
    }
    let full_slot_start = create_instant(today + Days::new(1), 11)?;
    for email in OTHER_CUSTOMER_EMAILS {
        book_slot(
            server,
            &server.sign_in_customer(email).await,
            store,
            full_slot_start,
        )
        .await?;
    }
    if !bookings.iter().any(|booking| booking["canCancel"] == true) {
        book_slot(
            server,
            &customer,
            store,
            create_instant(today + Days::new(6), 14)?,
        )
        .await?;
    }

    let starts_at = (now + TimeDelta::hours(1)).duration_round_up(TimeDelta::minutes(15))?;
    for booking in bookings
        .iter()
        .filter(|booking| booking["status"] == "booked")
    {
        let previous_start: DateTime<Utc> = serde_json::from_value(booking["startsAt"].clone())?;
        if previous_start != starts_at
            && to_business_date(previous_start) == to_business_date(starts_at)
        {
            // A customer has one booking a day, and cancellation closes 2 hours before it.
            server.clock.set_time(previous_start - TimeDelta::hours(3));
            customer
                .post(
                    &format!("/test-drive-bookings/{}/cancel", get_id(booking)),
                    json!({}),
                )
                .await
                .expect_success();
            server.clock.follow_system_clock();
        }
    }
    book_slot(server, &customer, store, starts_at).await?;
    Ok(())
}

async fn seed_attended_booking(
    server: &LocalServer,
    store: &Value,
    date: NaiveDate,
) -> anyhow::Result<()> {
    server.clock.set_time(create_instant(date, 9)?);
    let customer = server.sign_in_customer(CUSTOMER_EMAIL).await;
    let booking = book_slot(server, &customer, store, create_instant(date, 13)?)
        .await?
        .expect_success();
    let operator = server.sign_in_operator(OPERATOR_EMAIL).await;
    operator
        .post(
            &format!("/operator/bookings/{}/attend", get_id(&booking)),
            json!({}),
        )
        .await
        .expect_success();
    server.clock.follow_system_clock();
    Ok(())
}

/// Books the store's first model, and creates the slot if it is missing.
async fn book_slot(
    server: &LocalServer,
    customer: &ApiClient,
    store: &Value,
    starts_at: DateTime<Utc>,
) -> anyhow::Result<ApiResponse> {
    let operator = server.sign_in_operator(OPERATOR_EMAIL).await;
    let model_id = &store["details"]["modelIds"][0];
    let date = to_business_date(starts_at);
    let time = starts_at
        .with_timezone(&BUSINESS_TIME_ZONE)
        .format("%H:%M")
        .to_string();
    let path = format!("/operator/stores/{}/slots", get_id(store));
    operator
        .post(
            &path,
            create_schedule(&json!([model_id]), date, date, &[&time]),
        )
        .await
        .expect_success();
    let slots = operator
        .get(&format!("{path}?date={date}"))
        .await
        .expect_success();
    let slot = get_items(&slots["items"])
        .iter()
        .find(|slot| slot["modelId"] == *model_id && slot["startsAt"] == json!(starts_at))
        .with_context(|| format!("no slot starts at {starts_at}"))?;
    Ok(customer
        .post("/test-drive-bookings", json!({ "slotId": slot["id"] }))
        .await)
}

fn create_instant(date: NaiveDate, hour: u32) -> anyhow::Result<DateTime<Utc>> {
    date.and_hms_opt(hour, 0, 0)
        .and_then(|time| time.and_local_timezone(BUSINESS_TIME_ZONE).single())
        .map(|instant| instant.to_utc())
        .with_context(|| format!("hour {hour} does not exist on {date}"))
}
