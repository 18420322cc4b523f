mod progress;
mod purchase;
mod signature;

use chrono::{TimeDelta, Utc};
pub use progress::{DOCUMENT_KINDS, create_inspection_request};
pub use purchase::{Purchase, create_delivery_request, create_order_request, get_text};
use serde_json::json;
pub use signature::{SignatureForm, draw_signature, encode_png};

use super::catalogue::{find_by_name, save_demo_quote};
use super::{Role, TestLogin};
use crate::api_client::ApiClient;
use crate::local_server::LocalServer;

const ORDERS_EMAIL: &str = "orders@example.com";
const BALANCE_EMAIL: &str = "balance@example.com";
const TRANSFERS_EMAIL: &str = "transfers@example.com";
const REFERRER_EMAIL: &str = "referrer@example.com";
const TOKYO_POSTCODE: &str = "1000001";

pub const TEST_LOGINS: &[TestLogin] = &[
    TestLogin {
        email: ORDERS_EMAIL,
        role: Role::Customer,
        description: "An order in every status, and a refund",
    },
    TestLogin {
        email: BALANCE_EMAIL,
        role: Role::Customer,
        description: "An order with the deposit paid and the balance due",
    },
    TestLogin {
        email: TRANSFERS_EMAIL,
        role: Role::Customer,
        description: "Bank transfers: pending, partly received and overdue",
    },
    TestLogin {
        email: REFERRER_EMAIL,
        role: Role::Customer,
        description: "Referrals: pending, earned and void",
    },
    TestLogin {
        email: progress::REGISTRATION_EMAIL,
        role: Role::Customer,
        description: "Registration documents in each status, and a changed delivery window",
    },
    TestLogin {
        email: progress::HANDOVER_EMAIL,
        role: Role::Customer,
        description: "Handover inspections: due today, with defects, and passed",
    },
];

/// The English model name, grade name and body colour slug.
type Car = (&'static str, &'static str, &'static str);

pub async fn seed_orders(server: &LocalServer) -> anyhow::Result<()> {
    seed_referrals(server).await;
    seed_every_status(server).await;
    seed_transfers(server).await;
    seed_balance_due(server).await;
    progress::seed_registrations(server).await;
    progress::seed_handovers(server).await;
    server.clock.follow_system_clock();
    Ok(())
}

async fn seed_every_status(server: &LocalServer) {
    let customer = create_customer(server, ORDERS_EMAIL, "見本 一郎", "ミホン イチロウ").await;
    for (age_days, car, status) in [
        (75, ("Nagi", "Core", "white"), "delivered"),
        (30, ("Takane", "Plus", "green"), "delivery_scheduled"),
        (22, ("Minamo", "Plus", "silver"), "paid_in_full"),
        (18, ("Minamo", "Sport", "red"), "balance_due"),
        (6, ("Takane", "Core", "sand"), "confirmed"),
        (1, ("Nagi", "Plus", "blue"), "awaiting_deposit"),
        (0, ("Minamo", "Core", "blue"), "awaiting_signature"),
    ] {
        let purchase = place_past_order(server, &customer, car, None, age_days).await;
        advance_over_time(server, &purchase, status).await;
    }
    let purchase = place_past_order(server, &customer, ("Nagi", "Core", "red"), None, 3).await;
    purchase.advance_to("confirmed").await;
    set_days_ago(server, 1);
    purchase.cancel_order().await.expect_success();
}

async fn seed_transfers(server: &LocalServer) {
    let customer = create_customer(server, TRANSFERS_EMAIL, "見本 京子", "ミホン キョウコ").await;
    let purchase = place_past_order(server, &customer, ("Takane", "Core", "white"), None, 18).await;
    advance_over_time(server, &purchase, "balance_due").await;
    let payment = purchase.start_transfer("balance").await;
    set_days_ago(server, 1);
    purchase.record_transfer(&payment, 2_000_000).await;

    for (age_days, colour) in [(9, "green"), (1, "silver")] {
        let car = ("Nagi", "Plus", colour);
        let purchase = place_past_order(server, &customer, car, None, age_days).await;
        purchase.advance_to("awaiting_deposit").await;
        purchase.start_transfer("deposit").await;
    }
}

async fn seed_referrals(server: &LocalServer) {
    let referrer = create_customer(server, REFERRER_EMAIL, "見本 春子", "ミホン ハルコ").await;
    let user = referrer.get("/me").await.expect_success();
    let code = Some(get_text(&user["referralCode"]));
    for (age_days, email, name_kanji, name_kana, status) in [
        (
            60,
            "referee1@example.com",
            "見本 夏子",
            "ミホン ナツコ",
            "delivered",
        ),
        (
            25,
            "referee2@example.com",
            "見本 秋子",
            "ミホン アキコ",
            "cancelled",
        ),
        (
            8,
            "referee3@example.com",
            "見本 冬子",
            "ミホン フユコ",
            "confirmed",
        ),
    ] {
        let referee = create_customer(server, email, name_kanji, name_kana).await;
        let car = ("Minamo", "Core", "white");
        let purchase = place_past_order(server, &referee, car, code, age_days).await;
        if status == "cancelled" {
            purchase.cancel_order().await.expect_success();
        } else {
            advance_over_time(server, &purchase, status).await;
        }
    }
}

/// These options give the total of ¥4,800,000 that acceptance check 8 starts from.
async fn seed_balance_due(server: &LocalServer) {
    let customer = create_customer(server, BALANCE_EMAIL, "見本 次郎", "ミホン ジロウ").await;
    set_days_ago(server, 16);
    let catalogue = customer.get("/catalogue").await.expect_success();
    let model = find_by_name(&catalogue["models"], "Minamo");
    let find_id = |collection: &str, name| &find_by_name(&model[collection], name)["id"];
    let request = json!({
        "gradeId": find_id("grades", "Core"),
        "bodyColourId": find_id("colours", "Ruri Blue"),
        "interiorColourId": find_id("colours", "Tan"),
        "accessoryIds": [find_id("accessories", "Dash camera"), find_id("accessories", "200 V charging cable")],
        "deliveryPostcode": TOKYO_POSTCODE,
    });
    let quote = customer.post("/quotes", request).await.expect_success();
    let purchase = Purchase::place_order(server, &customer, &quote, None).await;
    advance_over_time(server, &purchase, "balance_due").await;
}

async fn create_customer(
    server: &LocalServer,
    email: &str,
    name_kanji: &str,
    name_kana: &str,
) -> ApiClient {
    set_days_ago(server, 80);
    let customer = server.sign_in_customer(email).await;
    let profile =
        json!({ "nameKanji": name_kanji, "nameKana": name_kana, "phone": "090-1234-5678" });
    customer.put("/me/profile", profile).await.expect_success();
    customer
}

async fn place_past_order<'a>(
    server: &'a LocalServer,
    customer: &ApiClient,
    (model_name, grade_name, colour): Car,
    referral_code: Option<&str>,
    age_days: i64,
) -> Purchase<'a> {
    set_days_ago(server, age_days);
    let quote = save_demo_quote(customer, model_name, grade_name, colour, TOKYO_POSTCODE).await;
    Purchase::place_order(server, customer, &quote, referral_code).await
}

/// Moves the clock before each step, so that the order's timeline has realistic dates.
async fn advance_over_time(server: &LocalServer, purchase: &Purchase<'_>, final_status: &str) {
    for (delay_days, status) in [
        (0, "awaiting_signature"),
        (0, "awaiting_deposit"),
        (1, "confirmed"),
        (14, "balance_due"),
        (4, "paid_in_full"),
        (2, "delivery_scheduled"),
        (13, "delivered"),
    ] {
        server.clock.advance_by(TimeDelta::days(delay_days));
        purchase.advance_to(status).await;
        if status == final_status {
            return;
        }
    }
}

fn set_days_ago(server: &LocalServer, day_count: i64) {
    let time = Utc::now() - TimeDelta::days(day_count);
    server.clock.set_time(time);
}
