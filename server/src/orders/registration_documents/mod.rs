//! The documents that the buyer posts between the deposit and the registration.

mod mail;
mod reminders;
mod routes;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;

pub use mail::add_unsent_documents;
pub use reminders::send_document_reminders;
pub use routes::build_routes;

use super::OrderId;
use super::delivery_window::DeliveryWindow;
use super::model::Order;
use crate::clock::to_business_date;
use crate::error::ApiResult;
use reminders::get_first_reminder_date;

/// The least time to obtain and post a document. A parking certificate takes about a week.
const MIN_SENDING_PERIOD: TimeDelta = TimeDelta::days(14);
/// From the deadline to the start of the delivery window: registration, balance and transport.
const DEADLINE_LEAD: TimeDelta = TimeDelta::days(28);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "registration_document_kind", rename_all = "snake_case")]
pub enum RegistrationDocumentKind {
    SealCertificate,
    PowerOfAttorney,
    ParkingCertificate,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "registration_document_status", rename_all = "snake_case")]
pub enum RegistrationDocumentStatus {
    ToSend,
    Sent,
    Received,
    Returned,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct RegistrationDocument {
    kind: RegistrationDocumentKind,
    pub status: RegistrationDocumentStatus,
    /// Kept from a return until the replacement is received.
    #[schema(required)]
    return_reason: Option<String>,
    /// The last day to post it.
    pub due_date: NaiveDate,
    pub status_changed_at: DateTime<Utc>,
}

impl RegistrationDocument {
    pub fn is_unsent(&self) -> bool {
        use RegistrationDocumentStatus::{Returned, ToSend};
        matches!(self.status, ToSend | Returned)
    }
}

/// Returns false if the order already has its checklist.
pub async fn create_documents(
    connection: &mut PgConnection,
    order: &Order,
    window: &DeliveryWindow,
) -> ApiResult<bool> {
    let today = to_business_date(order.status_changed_at);
    let due_date = (window.from_date - DEADLINE_LEAD).max(today + MIN_SENDING_PERIOD);
    let insertion = sqlx::query!(
        "INSERT INTO registration_documents (order_id, kind, due_date, reminder_date, status_changed_at)
         SELECT $1, unnest(enum_range(NULL::registration_document_kind)), $2, $3, $4
         ON CONFLICT DO NOTHING",
        order.id.0,
        due_date,
        get_first_reminder_date(due_date),
        order.status_changed_at,
    )
    .execute(connection)
    .await?;
    Ok(insertion.rows_affected() > 0)
}

/// Certificates expire, so their deadline follows a delay. It never becomes earlier.
pub async fn postpone_documents(
    connection: &mut PgConnection,
    order_id: OrderId,
    window: &DeliveryWindow,
) -> ApiResult<()> {
    let due_date = window.from_date - DEADLINE_LEAD;
    sqlx::query!(
        "UPDATE registration_documents SET due_date = $2, reminder_date = $3 WHERE order_id = $1 AND due_date < $2",
        order_id.0,
        due_date,
        get_first_reminder_date(due_date),
    )
    .execute(connection)
    .await?;
    Ok(())
}
