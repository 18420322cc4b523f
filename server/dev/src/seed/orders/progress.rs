//! Delivery windows, registration documents and handover inspections.

use chrono::TimeDelta;
use ruri_server::clock::to_business_date;
use serde_json::{Value, json};

use super::{Purchase, advance_over_time, create_customer, place_past_order, set_days_ago};
use crate::api_client::{ApiResponse, get_id};
use crate::local_server::LocalServer;

pub const REGISTRATION_EMAIL: &str = "registration@example.com";
pub const HANDOVER_EMAIL: &str = "handover@example.com";

pub const DOCUMENT_KINDS: [&str; 3] = [
    "seal_certificate",
    "power_of_attorney",
    "parking_certificate",
];

/// Each of `defects` is an item and its note. The other items pass.
pub fn create_inspection_request(defects: &[(&str, &str)]) -> Value {
    let items = [
        "paint",
        "glass",
        "wheels",
        "interior",
        "accessories",
        "keys",
        "documents",
    ];
    let results = items.map(|item| {
        let defect = defects.iter().find(|defect| defect.0 == item);
        json!({ "item": item, "hasDefect": defect.is_some(), "note": defect.map(|defect| defect.1) })
    });
    json!({ "results": results })
}

impl Purchase<'_> {
    pub async fn change_window(&self, from_date: &str, to_date: &str, reason: &str) -> ApiResponse {
        let version = &self.get_order().await["version"];
        let request = json!({ "version": version, "fromDate": from_date, "toDate": to_date, "reason": reason });
        self.post_as_operator("delivery-windows", request).await
    }

    pub async fn mark_document(&self, kind: &str, is_sent: bool) -> ApiResponse {
        let path = self.get_path(&format!("/registration-documents/{kind}"));
        self.customer.put(&path, json!({ "isSent": is_sent })).await
    }

    pub async fn receive_document(&self, kind: &str) -> ApiResponse {
        let action = format!("registration-documents/{kind}/receipt");
        self.post_as_operator(&action, json!({})).await
    }

    pub async fn return_document(&self, kind: &str, reason: &str) -> ApiResponse {
        let action = format!("registration-documents/{kind}/return");
        self.post_as_operator(&action, json!({ "reason": reason }))
            .await
    }

    pub async fn submit_inspection(&self, defects: &[(&str, &str)]) -> ApiResponse {
        let request = create_inspection_request(defects);
        self.customer
            .post(&self.get_path("/inspection"), request)
            .await
    }

    pub async fn resolve_defect(&self, result: &Value, resolution: &str) -> ApiResponse {
        let action = format!("defects/{}/resolution", get_id(result));
        self.post_as_operator(&action, json!({ "resolution": resolution }))
            .await
    }
}

pub async fn seed_registrations(server: &LocalServer) {
    let customer =
        create_customer(server, REGISTRATION_EMAIL, "見本 三郎", "ミホン サブロウ").await;
    for (car, received_count, has_return) in [
        (("Nagi", "Plus", "green"), 3, false),
        (("Takane", "Core", "silver"), 0, false),
        (("Minamo", "Plus", "blue"), 1, true),
    ] {
        let purchase = place_past_order(server, &customer, car, None, 12).await;
        advance_over_time(server, &purchase, "confirmed").await;
        set_days_ago(server, 4);
        for kind in DOCUMENT_KINDS {
            purchase.mark_document(kind, true).await.expect_success();
        }
        set_days_ago(server, 1);
        for kind in &DOCUMENT_KINDS[..received_count] {
            purchase.receive_document(kind).await.expect_success();
        }
        if has_return {
            let reason = "押印が印鑑証明書の印影と異なります。実印で押し直してください。";
            purchase
                .return_document("power_of_attorney", reason)
                .await
                .expect_success();
            delay_delivery(server, &purchase).await;
        }
    }
}

async fn delay_delivery(server: &LocalServer, purchase: &Purchase<'_>) {
    let today = to_business_date(server.state.now());
    let [from_date, to_date] = [12, 14].map(|weeks| (today + TimeDelta::weeks(weeks)).to_string());
    let reason = "大雪の影響で、工場からの出荷が遅れています。";
    purchase
        .change_window(&from_date, &to_date, reason)
        .await
        .expect_success();
}

pub async fn seed_handovers(server: &LocalServer) {
    let customer = create_customer(server, HANDOVER_EMAIL, "見本 四郎", "ミホン シロウ").await;
    let purchase = place_past_order(server, &customer, ("Nagi", "Core", "sand"), None, 50).await;
    advance_over_time(server, &purchase, "delivered").await;
    purchase.submit_inspection(&[]).await.expect_success();

    let purchase = place_past_order(server, &customer, ("Takane", "Plus", "red"), None, 37).await;
    advance_over_time(server, &purchase, "delivered").await;
    let defects = [
        ("paint", "左後ろのドアに、3 cmほどの線傷があります。"),
        ("keys", "スペアキーが入っていません。"),
    ];
    let order = purchase.submit_inspection(&defects).await.expect_success();
    set_days_ago(server, 1);
    let resolution = "スペアキーを書留でお送りしました。";
    purchase
        .resolve_defect(&order["inspectionResults"][5], resolution)
        .await
        .expect_success();

    let purchase =
        place_past_order(server, &customer, ("Minamo", "Sport", "white"), None, 36).await;
    advance_over_time(server, &purchase, "delivery_scheduled").await;
    set_days_ago(server, 0);
    let today = json!(to_business_date(server.state.now()));
    let reason = Some("お客様のご希望により変更しました。");
    purchase
        .schedule_delivery(&today, reason)
        .await
        .expect_success();
}
