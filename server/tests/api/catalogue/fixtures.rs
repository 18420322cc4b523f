//! A small published catalogue whose standard quote totals ¥4,800,000.

use ruri_dev::api_client::{ApiClient, get_id};
use ruri_dev::seed::catalogue::{create_text_pair, publish_prices};
use ruri_server::input::PREFECTURES;
use serde_json::{Value, json};

use crate::support::TestServer;

pub const TOWN_FILE: &str = include_str!("data/utf_ken_all.csv");

pub struct TestCatalogue {
    pub model_id: String,
    pub grade_id: String,
    pub white_id: String,
    pub blue_id: String,
    pub interior_id: String,
    pub accessory_id: String,
}

impl TestCatalogue {
    /// The white car without accessories, delivered to Tokyo.
    pub fn create_quote_request(&self) -> Value {
        json!({
            "gradeId": self.grade_id, "bodyColourId": self.white_id, "interiorColourId": self.interior_id,
            "accessoryIds": [], "deliveryPostcode": "1000001",
        })
    }

    pub fn create_prices(&self) -> Value {
        let mainland = &PREFECTURES[1..46];
        json!({
            "grades": {
                &self.grade_id: { "basePriceJpy": 4_000_000, "environmentalTaxJpy": 180_000, "weightTaxJpy": 50_000 },
            },
            "colours": {
                &self.white_id: { "surchargeJpy": 0 },
                &self.blue_id: { "surchargeJpy": 55_000 },
                &self.interior_id: { "surchargeJpy": 0 },
            },
            "accessories": { &self.accessory_id: { "priceJpy": 30_000, "installFeeJpy": 5_000 } },
            "fees": [
                { "name": create_text_pair("登録代行費用", "Agency fee"), "amountJpy": 40_000, "isTaxable": true },
                { "name": create_text_pair("法定費用", "Statutory fee"), "amountJpy": 35_000, "isTaxable": false },
            ],
            "bands": [
                { "name": create_text_pair("本土", "Mainland"), "prefectures": mainland, "transportJpy": 60_000, "insuranceJpy": 25_000 },
                { "name": create_text_pair("北海道", "Hokkaido"), "prefectures": ["北海道"], "transportJpy": 110_000, "insuranceJpy": 25_000 },
                { "name": create_text_pair("沖縄", "Okinawa"), "prefectures": ["沖縄県"], "transportJpy": 160_000, "insuranceJpy": 12_000 },
            ],
            "annualRateBasisPoints": 300,
        })
    }
}

pub fn create_model_details() -> Value {
    json!({
        "name": create_text_pair("ミナモ", "Minamo"), "tagline": create_text_pair("セダン", "A sedan"),
        "description": create_text_pair("説明", "Description"), "bodyType": "sedan", "heroImageKey": "public/hero.webp",
        "galleryImageKeys": [], "viewer": null, "exteriorImages": [], "interiorImages": [],
        "isActive": true, "sortOrder": 1,
    })
}

pub fn create_grade_details(model_id: &str) -> Value {
    json!({
        "modelId": model_id, "name": create_text_pair("コア", "Core"), "description": create_text_pair("説明", "Description"),
        "specs": {
            "powertrain": "hybrid", "drivetrain": "front", "seatCount": 5,
            "lengthMm": 4700, "widthMm": 1850, "heightMm": 1440, "fuelEconomyKmPerLitre": 22.4,
        },
        "equipment": [{ "category": "comfort", "name": create_text_pair("シートヒーター", "Heated seats") }],
        "leadTime": { "minWeeks": 6, "maxWeeks": 8 }, "subsidyJpy": 850_000, "viewerNodeNames": [],
        "isActive": true, "sortOrder": 1,
    })
}

pub fn create_colour_details(model_id: &str, kind: &str, name: Value) -> Value {
    json!({
        "modelId": model_id, "kind": kind, "name": name, "hex": "#26428B", "finish": "solid",
        "isActive": true, "sortOrder": 1,
    })
}

pub fn create_accessory_details(model_id: Option<&str>) -> Value {
    json!({
        "modelId": model_id, "name": create_text_pair("フロアマット", "Floor mats"),
        "description": create_text_pair("説明", "Description"), "imageKey": null, "isActive": true, "sortOrder": 1,
    })
}

/// Returns the id of the new record.
pub async fn create_record(operator: &ApiClient, collection: &str, details: Value) -> String {
    let response = operator
        .post(&format!("/operator/{collection}"), details)
        .await;
    get_id(&response.expect_success()).to_owned()
}

/// Creates the records without prices.
pub async fn create_catalogue(operator: &ApiClient) -> TestCatalogue {
    let model_id = create_record(operator, "models", create_model_details()).await;
    let create_colour = |kind, name| {
        create_record(
            operator,
            "colours",
            create_colour_details(&model_id, kind, name),
        )
    };
    TestCatalogue {
        grade_id: create_record(operator, "grades", create_grade_details(&model_id)).await,
        white_id: create_colour("body", create_text_pair("ホワイト", "White")).await,
        blue_id: create_colour("body", create_text_pair("ブルー", "Blue")).await,
        interior_id: create_colour("interior", create_text_pair("チャコール", "Charcoal")).await,
        accessory_id: create_record(operator, "accessories", create_accessory_details(None)).await,
        model_id,
    }
}

/// Also imports the postcodes of `TOWN_FILE`.
pub async fn publish_catalogue(server: &TestServer) -> TestCatalogue {
    let operator = server.sign_in_default_operator().await;
    operator
        .post_file("/operator/uploads/postcodes", TOWN_FILE)
        .await
        .expect_success();
    let catalogue = create_catalogue(&operator).await;
    publish_prices(&operator, catalogue.create_prices()).await;
    catalogue
}

/// Publishes a version in which the standard quote totals ¥4,910,000.
pub async fn raise_grade_price(server: &TestServer, catalogue: &TestCatalogue) {
    let mut prices = catalogue.create_prices();
    prices["grades"][&catalogue.grade_id]["basePriceJpy"] = json!(4_100_000);
    publish_prices(&server.sign_in_default_operator().await, prices).await;
}

/// Returns the customer's earlier standard quote if it is still valid and has no order.
pub async fn save_quote(customer: &ApiClient, catalogue: &TestCatalogue) -> Value {
    customer
        .post("/quotes", catalogue.create_quote_request())
        .await
        .expect_success()
}
