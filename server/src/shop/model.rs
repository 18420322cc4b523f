use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;

use super::ShopErrorCode;
use super::products::{Product, ProductId};
use crate::error::{ApiError, ApiResult};
use crate::id::define_id;
use crate::input::{Name, PostalAddress, create_match_key, define_string, normalize_digits};
use crate::language::LocalizedText;
use crate::money::Yen;
use crate::orders::{Actor, OrderBuyer};
use crate::users::UserId;

define_id!(ShopOrderId);
define_string!(
    /// Letters and digits, in upper case. Spaces and hyphens are removed.
    #[derive(ToSchema)]
    TrackingNumber,
    parse_tracking_number
);

fn parse_tracking_number(input: &str) -> Result<String, String> {
    let number = normalize_digits(&create_match_key(input)).replace('-', "");
    if !number.bytes().all(|byte| byte.is_ascii_alphanumeric()) {
        return Err("text contains a character other than A-Z and 0-9".to_owned());
    }
    number.parse::<Name>().map(|name| name.to_string())
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "shop_order_status", rename_all = "snake_case")]
pub enum ShopOrderStatus {
    AwaitingPayment,
    Paid,
    Shipped,
    Delivered,
    Cancelled,
}

impl ShopOrderStatus {
    pub fn allows_cancellation(self) -> bool {
        matches!(self, Self::AwaitingPayment | Self::Paid)
    }

    /// A shipped order's tracking number can be corrected.
    pub fn allows_shipment(self) -> bool {
        matches!(self, Self::Paid | Self::Shipped)
    }

    pub fn allows_reversal(self) -> bool {
        !matches!(self, Self::Shipped | Self::Delivered)
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopOrderItem {
    pub product_id: ProductId,
    pub name: LocalizedText,
    pub image_key: String,
    /// For one unit, with consumption tax.
    pub price_jpy: Yen,
    pub quantity: i32,
}

impl ShopOrderItem {
    pub fn new(product: &Product, quantity: i32) -> Self {
        Self {
            product_id: product.id,
            name: product.name.clone(),
            image_key: product.image_keys[0].clone(),
            price_jpy: product.price_jpy,
            quantity,
        }
    }

    pub fn get_amount(&self) -> Yen {
        Yen(self.price_jpy.0 * i64::from(self.quantity))
    }
}

#[derive(PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShippingDestination {
    pub recipient_name: Name,
    // Not a Phone, which every read of an order would parse again.
    pub phone: String,
    pub address: PostalAddress,
}

#[derive(PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shipment {
    pub carrier: Name,
    pub tracking_number: TrackingNumber,
}

// Deserialized from a row of the shop_orders table, whose names are in snake case.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct ShopOrder {
    pub id: ShopOrderId,
    pub order_number: String,
    pub user_id: UserId,
    pub status: ShopOrderStatus,
    pub buyer: OrderBuyer,
    pub destination: ShippingDestination,
    pub items: Vec<ShopOrderItem>,
    pub shipping_jpy: Yen,
    pub total_jpy: Yen,
    #[schema(required)]
    pub shipment: Option<Shipment>,
    /// `system` for an order that expired.
    #[schema(required)]
    pub cancelled_by: Option<Actor>,
    #[schema(required)]
    pub cancelled_reason: Option<String>,
    pub version: i32,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub paid_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub shipped_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub delivered_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub cancelled_at: Option<DateTime<Utc>>,
}

impl ShopOrder {
    /// Fails with `invalid_shop_order_status` unless the status allows the request.
    pub fn require_status(&self, is_allowed: bool) -> ApiResult<()> {
        if is_allowed {
            return Ok(());
        }
        let (id, status) = (self.id, self.status);
        let detail = format!("status {status:?} of shop order {id} does not allow this request");
        let error = ApiError::conflict(ShopErrorCode::InvalidShopOrderStatus, detail);
        Err(error.with_parameter("status", status))
    }

    pub fn require_owner(&self, user_id: UserId) -> ApiResult<()> {
        if self.user_id != user_id {
            return Err(ApiError::not_found("shop order", self.id));
        }
        Ok(())
    }
}

pub async fn lock_shop_order(
    connection: &mut PgConnection,
    order_id: ShopOrderId,
) -> ApiResult<ShopOrder> {
    let order = sqlx::query_scalar!(
        r#"SELECT to_json(shop_orders) AS "order!: Json<ShopOrder>" FROM shop_orders WHERE id = $1 FOR UPDATE"#,
        order_id.0,
    )
    .fetch_optional(connection)
    .await?;
    let Json(order) = order.ok_or_else(|| ApiError::not_found("shop order", order_id))?;
    Ok(order)
}

pub async fn has_order_in_progress(
    connection: &mut PgConnection,
    user_id: UserId,
) -> ApiResult<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM shop_orders WHERE user_id = $1 AND status NOT IN ('delivered', 'cancelled')
           ) AS "exists!""#,
        user_id.0,
    )
    .fetch_one(connection)
    .await?)
}
