use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::id::define_id;
use crate::input::define_string;
use crate::money::Yen;
use crate::users::UserId;

const MAX_TOKEN_LENGTH: usize = 255;

define_id!(PaymentId);
define_string!(
    /// Chosen by the client, and repeated when it retries a request.
    #[derive(ToSchema)]
    IdempotencyKey,
    parse_token
);
define_string!(
    /// A card processor's opaque reference to a card.
    #[derive(ToSchema)]
    PaymentToken,
    parse_token
);

fn parse_token(input: &str) -> Result<String, String> {
    if !(1..=MAX_TOKEN_LENGTH).contains(&input.len())
        || !input.bytes().all(|byte| byte.is_ascii_graphic())
    {
        return Err(format!(
            "text must have 1 to MAX_TOKEN_LENGTH {MAX_TOKEN_LENGTH} printable ASCII characters"
        ));
    }
    Ok(input.to_owned())
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_kind", rename_all = "snake_case")]
pub enum PaymentKind {
    Deposit,
    Balance,
    Shop,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_method", rename_all = "snake_case")]
pub enum PaymentMethod {
    Card,
    BankTransfer,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_status", rename_all = "snake_case")]
pub enum PaymentStatus {
    Pending,
    Succeeded,
    Failed,
    Refunded,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_failure_reason", rename_all = "snake_case")]
pub enum PaymentFailureReason {
    Declined,
    Abandoned,
    CancelledByOperator,
    OrderCancelled,
}

// Deserialized from a row of the payment_details view, whose names are in snake case.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct Payment {
    pub id: PaymentId,
    pub user_id: UserId,
    pub kind: PaymentKind,
    /// The id of the order or shop order that this payment pays for.
    pub target_id: Uuid,
    /// That order's number.
    pub target_number: String,
    pub payer_name_kana: String,
    pub status: PaymentStatus,
    /// `null` until the customer confirms the payment.
    #[schema(required)]
    pub method: Option<PaymentMethod>,
    pub amount_jpy: Yen,
    /// Receipts minus reversals.
    pub received_jpy: Yen,
    pub refunded_jpy: Yen,
    /// What a pending payment still needs; otherwise 0.
    pub remaining_jpy: Yen,
    #[schema(required)]
    pub provider_ref: Option<String>,
    /// The number that the payer adds to their name in a bank transfer.
    #[schema(required)]
    pub reference_number: Option<String>,
    /// The deadline of a bank transfer.
    #[schema(required)]
    pub due_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub failure_reason: Option<PaymentFailureReason>,
    #[schema(required)]
    pub failed_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl Payment {
    /// A target has at most one active payment of each kind.
    pub fn is_active(&self) -> bool {
        matches!(
            self.status,
            PaymentStatus::Pending | PaymentStatus::Succeeded
        )
    }

    /// Confirmed by the customer, and waiting for the provider or the bank.
    pub fn is_in_progress(&self) -> bool {
        self.status == PaymentStatus::Pending && self.method.is_some()
    }

    pub fn is_pending_transfer(&self) -> bool {
        self.status == PaymentStatus::Pending && self.method == Some(PaymentMethod::BankTransfer)
    }

    /// Money received, less reversals and refunds.
    pub fn get_net_amount(&self) -> Yen {
        self.received_jpy - self.refunded_jpy
    }

    /// When a payment that the customer had confirmed failed.
    pub fn get_confirmed_failure_time(&self) -> Option<DateTime<Utc>> {
        self.method.and(self.failed_at)
    }

    /// The part of the received money that counts toward the price.
    pub fn get_applied_amount(&self) -> Yen {
        if self.is_active() {
            self.received_jpy.min(self.amount_jpy)
        } else {
            Yen::ZERO
        }
    }
}

pub(super) async fn load_payment(
    connection: &mut PgConnection,
    payment_id: PaymentId,
) -> ApiResult<Payment> {
    let payment = sqlx::query_scalar!(
        r#"SELECT to_json(payment) AS "payment!: Json<Payment>" FROM payment_details payment WHERE id = $1"#,
        payment_id.0,
    )
    .fetch_optional(connection)
    .await?;
    let Json(payment) = payment.ok_or_else(|| ApiError::not_found("payment", payment_id))?;
    Ok(payment)
}

pub(super) async fn load_own_payment(
    connection: &mut PgConnection,
    user_id: UserId,
    payment_id: PaymentId,
) -> ApiResult<Payment> {
    let payment = load_payment(connection, payment_id).await?;
    if payment.user_id != user_id {
        return Err(ApiError::not_found("payment", payment_id));
    }
    Ok(payment)
}

pub async fn list_target_payments(
    connection: &mut PgConnection,
    target_id: Uuid,
) -> ApiResult<Vec<Payment>> {
    let payments = sqlx::query_scalar!(
        r#"SELECT to_json(payment) AS "payment!: Json<Payment>" FROM payment_details payment
           WHERE target_id = $1 ORDER BY id"#,
        target_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(payments.into_iter().map(|payment| payment.0).collect())
}

pub(super) async fn find_active_payment(
    connection: &mut PgConnection,
    target_id: Uuid,
    kind: PaymentKind,
) -> ApiResult<Option<Payment>> {
    let payments = list_target_payments(connection, target_id).await?;
    Ok(payments
        .into_iter()
        .find(|payment| payment.kind == kind && payment.is_active()))
}
