use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;

use super::aggregate::OrderAggregate;
use super::model::Order;
use super::{OrderErrorCode, OrderStatus};
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult};
use crate::input::{Phone, PostalAddress};
use crate::language::Language;
use crate::live::{LiveTopic, publish_update};
use crate::money::Yen;
use crate::postcodes::{DestinationFields, find_postcode_candidates};
use crate::pricing::{calculate_consumption_tax, load_price_table};
use crate::settings::{ClosedDays, Seller, find_setting, load_setting};

const OFFERED_DATE_COUNT: usize = 45;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DeliveryBand {
    Am,
    Pm,
    Evening,
}

impl DeliveryBand {
    pub fn get_label(self, language: Language) -> &'static str {
        match self {
            Self::Am => language.select_text("午前", "Morning"),
            Self::Pm => language.select_text("午後", "Afternoon"),
            Self::Evening => language.select_text("夕方", "Evening"),
        }
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Delivery {
    pub address: PostalAddress,
    pub band: DeliveryBand,
    /// Not a `Phone`, which would be parsed again on every read.
    pub phone: String,
}

impl Delivery {
    pub fn new(address: PostalAddress, band: DeliveryBand, phone: &Phone) -> ApiResult<Self> {
        address.validate_point("address.")?;
        let phone = phone.to_string();
        Ok(Self {
            address,
            band,
            phone,
        })
    }
}

/// The dates that the customer can choose from.
pub async fn list_offered_dates(
    connection: &mut PgConnection,
    aggregate: &OrderAggregate,
    now: DateTime<Utc>,
) -> ApiResult<Vec<NaiveDate>> {
    let (OrderStatus::PaidInFull, Some(earliest_date)) = (
        aggregate.order.status,
        aggregate.get_earliest_delivery_date(),
    ) else {
        return Ok(Vec::new());
    };
    let closed_days: ClosedDays = find_setting(connection).await?.unwrap_or_default();
    let tomorrow = to_business_date(now) + TimeDelta::days(1);
    Ok(earliest_date
        .max(tomorrow)
        .iter_days()
        .filter(|&date| !closed_days.contains_date(date))
        .take(OFFERED_DATE_COUNT)
        .collect())
}

pub fn create_date_error(date: NaiveDate, earliest_date: Option<NaiveDate>) -> ApiError {
    let detail = format!("date {date} is not available for this delivery");
    ApiError::unprocessable(OrderErrorCode::DeliveryDateUnavailable, "date", detail)
        .with_parameter("earliestDate", earliest_date)
}

/// Refuses a remote island, and a transport band that costs more than the quoted one.
pub async fn validate_destination(
    connection: &mut PgConnection,
    order: &Order,
    address: &PostalAddress,
) -> ApiResult<()> {
    let fields = DestinationFields {
        postcode: "address.postcode",
        prefecture: "address.prefecture",
    };
    find_postcode_candidates(&mut *connection, &address.postcode)
        .await?
        .select_destination(Some(&address.prefecture), fields)?;
    if address.prefecture == order.quoted_prefecture {
        return Ok(());
    }

    let prices = load_price_table(&mut *connection, order.price_table_version).await?;
    let quoted_jpy = prices.find_band(&order.quoted_prefecture)?.transport_jpy.0;
    let extra_jpy = prices.find_band(&address.prefecture)?.transport_jpy.0 - quoted_jpy;
    if extra_jpy <= Yen::ZERO {
        return Ok(());
    }
    let difference_jpy = extra_jpy + calculate_consumption_tax(extra_jpy);
    let seller: Seller = load_setting(connection).await?;
    let detail = format!(
        "transport to {} costs {difference_jpy} more, with tax, than to the quoted {}",
        address.prefecture, order.quoted_prefecture
    );
    let code = OrderErrorCode::DeliveryBandMoreExpensive;
    Err(ApiError::unprocessable(code, "address.postcode", detail)
        .with_parameter("differenceJpy", difference_jpy)
        .with_parameter("supportPhone", seller.phone)
        .with_parameter("supportEmail", seller.support_email))
}

/// Stores the `delivery` and `delivery_date` of a locked order.
pub async fn store_delivery(
    connection: &mut PgConnection,
    order: &Order,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE orders SET delivery = $2, delivery_date = $3, updated_at = $4, version = version + 1 WHERE id = $1",
        order.id.0,
        order.delivery.as_ref().map(Json) as _,
        order.delivery_date,
        now,
    )
    .execute(&mut *connection)
    .await?;
    publish_update(connection, order.user_id, LiveTopic::Orders).await
}
