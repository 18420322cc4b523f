use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::auth::AuthenticatedOperator;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json};
use crate::input::Amount;
use crate::settings::{Setting, Versioned, parse_row, save_setting};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_shipping_fee, update_shipping_fee))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShippingFee {
    /// For one order to anywhere in Japan, with consumption tax.
    pub amount_jpy: Amount,
}

impl Setting for ShippingFee {
    const KEY: &'static str = "shipping_fee";
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShopSettings {
    /// `null` until an operator saves it, and checkout is refused until then.
    #[schema(required)]
    shipping_fee: Option<Versioned<ShippingFee>>,
}

/// Get the shipping fee with its version.
#[utoipa::path(
    get, path = "/operator/shipping-fee", tag = "shop", security(("operator" = [])),
    responses((status = OK, body = ShopSettings)),
)]
async fn get_shipping_fee(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
) -> ApiResult<Json<ShopSettings>> {
    let row = sqlx::query!(
        "SELECT version, value FROM settings WHERE key = $1",
        ShippingFee::KEY
    )
    .fetch_optional(&state.pool)
    .await?;
    let shipping_fee = parse_row(row.map(|row| (row.version, row.value)))?;
    Ok(Json(ShopSettings { shipping_fee }))
}

/// Save the shipping fee. Existing orders keep theirs.
#[utoipa::path(
    put, path = "/operator/shipping-fee", tag = "shop", security(("operator" = [])),
    request_body = Versioned<ShippingFee>, responses((status = OK, body = Versioned<ShippingFee>)),
)]
async fn update_shipping_fee(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Json(request): Json<Versioned<ShippingFee>>,
) -> ApiResult<Json<Versioned<ShippingFee>>> {
    save_setting(&state, operator, ShippingFee::KEY, request).await
}
