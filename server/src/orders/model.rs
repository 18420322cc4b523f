use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;

use super::delivery::Delivery;
use super::{OrderErrorCode, OrderStatus};
use crate::error::{ApiError, ApiResult};
use crate::id::define_id;
use crate::input::{Name, Postcode, Prefecture, create_match_key, define_string, normalize_digits};
use crate::money::Yen;
use crate::pricing::QuoteLine;
use crate::quotes::{CarDescription, QuoteId};
use crate::users::UserId;

pub const DEPOSIT_JPY: Yen = Yen(50_000);
/// How long an order waits for its signature, and then for its deposit to be started.
pub const OFFER_PERIOD: TimeDelta = TimeDelta::days(7);
/// From the registration to the balance's due date.
pub const BALANCE_PERIOD: TimeDelta = TimeDelta::days(7);

define_id!(OrderId);
define_string!(
    /// Letters, digits and hyphens, in upper case.
    #[derive(ToSchema)]
    ChassisNumber,
    parse_chassis_number
);

fn parse_chassis_number(input: &str) -> Result<String, String> {
    let number = normalize_digits(&create_match_key(input));
    let is_allowed = |character: char| character.is_ascii_alphanumeric() || character == '-';
    if !number.chars().all(is_allowed) {
        return Err("text contains a character other than A-Z, 0-9 and -".to_owned());
    }
    number.parse::<Name>().map(|name| name.to_string())
}

/// The buyer's details at the time of ordering.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderBuyer {
    pub name_kanji: String,
    pub name_kana: String,
    pub phone: String,
    pub email: String,
}

// Deserialized from a row of the orders table, whose names are in snake case.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct Order {
    pub id: OrderId,
    pub order_number: String,
    pub user_id: UserId,
    /// The quote may since have been deleted.
    pub quote_id: QuoteId,
    pub status: OrderStatus,
    pub buyer: OrderBuyer,
    pub car: CarDescription,
    pub lines: Vec<QuoteLine>,
    pub total_jpy: Yen,
    pub deposit_jpy: Yen,
    pub price_table_version: i32,
    pub quoted_postcode: Postcode,
    pub quoted_prefecture: Prefecture,
    #[schema(required)]
    pub referral_code_used: Option<String>,
    #[schema(required)]
    pub chassis_number: Option<String>,
    #[schema(required)]
    pub delivery: Option<Delivery>,
    /// The customer's preferred date until the status is `delivery_scheduled`.
    #[schema(required)]
    pub delivery_date: Option<NaiveDate>,
    #[schema(required)]
    pub cancelled_reason: Option<String>,
    pub version: i32,
    pub created_at: DateTime<Utc>,
    pub status_changed_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

impl Order {
    pub fn get_balance(&self) -> Yen {
        self.total_jpy - self.deposit_jpy
    }

    pub fn require_version(&self, version: i32) -> ApiResult<()> {
        if version != self.version {
            return Err(ApiError::version_conflict("order", self.id));
        }
        Ok(())
    }

    /// Fails with `invalid_order_status` unless the status allows the request.
    pub fn require_status(&self, is_allowed: bool) -> ApiResult<()> {
        if is_allowed {
            return Ok(());
        }
        let detail = format!(
            "status {:?} of order {} does not allow this request",
            self.status, self.id
        );
        let error = ApiError::conflict(OrderErrorCode::InvalidOrderStatus, detail);
        Err(error.with_parameter("status", self.status))
    }
}

pub async fn lock_order(connection: &mut PgConnection, order_id: OrderId) -> ApiResult<Order> {
    let order = sqlx::query_scalar!(
        r#"SELECT to_json(orders) AS "order!: Json<Order>" FROM orders WHERE id = $1 FOR UPDATE"#,
        order_id.0,
    )
    .fetch_optional(connection)
    .await?;
    let Json(order) = order.ok_or_else(|| ApiError::not_found("order", order_id))?;
    Ok(order)
}

pub async fn lock_own_order(
    connection: &mut PgConnection,
    user_id: UserId,
    order_id: OrderId,
) -> ApiResult<Order> {
    let order = lock_order(connection, order_id).await?;
    if order.user_id != user_id {
        return Err(ApiError::not_found("order", order_id));
    }
    Ok(order)
}
