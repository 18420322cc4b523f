//! The shop's periods and limits, and the terms of sale that state them.

use axum::extract::State;
use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::shipping_fee::ShippingFee;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json};
use crate::language::LocalizedText;
use crate::money::Yen;
use crate::orders::SaleTerm;
use crate::settings::load_setting;
use crate::state::AppState;

/// How long an order without a pending payment keeps its stock.
pub const RESERVATION_PERIOD: TimeDelta = TimeDelta::minutes(30);
const SHIPPING_BUSINESS_DAYS: u32 = 5;
const DEFECT_REPORT_DAYS: u32 = 8;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_shop_terms))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShopTerms {
    /// For one order to anywhere in Japan, with consumption tax.
    shipping_jpy: Yen,
    delivery_timing: LocalizedText,
    sale_terms: Vec<SaleTerm>,
}

/// Get the shipping fee, and the terms of sale that the checkout shows.
#[utoipa::path(get, path = "/shop-terms", tag = "shop", responses((status = OK, body = ShopTerms)))]
async fn get_shop_terms(State(state): State<AppState>) -> ApiResult<Json<ShopTerms>> {
    let fee: ShippingFee = load_setting(&state.pool).await?;
    Ok(Json(ShopTerms {
        shipping_jpy: fee.amount_jpy.0,
        delivery_timing: describe_delivery_timing(),
        sale_terms: list_sale_terms(),
    }))
}

pub fn describe_delivery_timing() -> LocalizedText {
    LocalizedText::new(
        format!("ご入金の確認から{SHIPPING_BUSINESS_DAYS}営業日以内に発送します。"),
        format!("We ship within {SHIPPING_BUSINESS_DAYS} business days of receiving your payment."),
    )
}

fn list_sale_terms() -> Vec<SaleTerm> {
    let minutes = RESERVATION_PERIOD.num_minutes();
    let payment = LocalizedText::new(
        "ご注文の確定後、アプリでご案内する方法でお支払いください。銀行振込の手数料はお客様のご負担となります。",
        "Pay after placing the order, by a method offered in the app. Bank transfer fees are at your expense.",
    );
    let deadline = LocalizedText::new(
        format!(
            "ご注文から{minutes}分以内にお支払いのお手続きがない場合、ご注文は自動的にキャンセルされます。"
        ),
        format!("The order is cancelled unless you start its payment within {minutes} minutes."),
    );
    let returns = LocalizedText::new(
        format!(
            "発送前はアプリからキャンセルできます。発送後は、お客様のご都合による返品はできません。不良品は、到着から{DEFECT_REPORT_DAYS}日以内にご連絡いただければ、当社の負担で交換します。"
        ),
        format!(
            "You can cancel in the app until we ship. After that, you cannot return goods for your own reasons. Tell us about a defect within {DEFECT_REPORT_DAYS} days of arrival, and we will replace the item at our expense."
        ),
    );
    vec![
        SaleTerm::new("お支払いの時期と方法", "When and how to pay", payment),
        SaleTerm::new("お引き渡し時期", "Delivery", describe_delivery_timing()),
        SaleTerm::new("お申し込みの期限", "Offer deadline", deadline),
        SaleTerm::new("キャンセル・返品", "Cancellation and returns", returns),
    ]
}
