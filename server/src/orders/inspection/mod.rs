//! The customer's check of the car at the handover, and the defects that it reports.

mod mail;
mod routes;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use routes::build_routes;

use super::OrderStatus;
use super::aggregate::OrderAggregate;
use crate::clock::to_business_date;
use crate::id::define_id;

/// How long the inspection stays open after the order is marked as delivered.
const INSPECTION_PERIOD: TimeDelta = TimeDelta::days(7);

define_id!(InspectionResultId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "inspection_item", rename_all = "snake_case")]
pub enum InspectionItem {
    Paint,
    Glass,
    Wheels,
    Interior,
    Accessories,
    Keys,
    Documents,
}

impl InspectionItem {
    const ALL: [Self; 7] = [
        Self::Paint,
        Self::Glass,
        Self::Wheels,
        Self::Interior,
        Self::Accessories,
        Self::Keys,
        Self::Documents,
    ];
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct InspectionResult {
    id: InspectionResultId,
    /// Identifies the inspection: a rescheduled delivery has its own.
    delivery_date: NaiveDate,
    item: InspectionItem,
    has_defect: bool,
    #[schema(required)]
    note: Option<String>,
    /// What the operator did about the defect.
    #[schema(required)]
    resolution: Option<String>,
    #[schema(required)]
    resolved_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl InspectionResult {
    pub fn is_open_defect(&self) -> bool {
        self.has_defect && self.resolved_at.is_none()
    }
}

impl OrderAggregate {
    /// Returns the inspection's due date, or `None` unless the customer can submit one at `now`.
    pub fn find_inspection_due_date(&self, now: DateTime<Utc>) -> Option<NaiveDate> {
        let delivery_date = self.order.delivery_date?;
        let mut results = self.inspection_results.iter();
        if results.any(|result| result.delivery_date == delivery_date) {
            return None;
        }
        let today = to_business_date(now);
        match self.order.status {
            OrderStatus::DeliveryScheduled => (delivery_date <= today).then_some(delivery_date),
            OrderStatus::Delivered => {
                let last_date = to_business_date(self.order.status_changed_at) + INSPECTION_PERIOD;
                (today <= last_date).then_some(last_date)
            }
            _ => None,
        }
    }
}
