use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::mail::send_refund_notice;
use super::target::lock_payment;
use super::{Payment, PaymentErrorCode, PaymentId, PaymentKind, PaymentTarget};
use crate::error::{ApiError, ApiResult};
use crate::id::define_id;
use crate::money::Yen;
use crate::state::AppState;

define_id!(RefundId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "refund_status", rename_all = "snake_case")]
pub enum RefundStatus {
    ToDecide,
    Approved,
    Declined,
    Paid,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct Refund {
    pub id: RefundId,
    pub payment_id: PaymentId,
    pub payment_kind: PaymentKind,
    pub target_id: Uuid,
    pub target_number: String,
    pub status: RefundStatus,
    /// The money that was received and is no longer due.
    pub amount_jpy: Yen,
    #[schema(required)]
    pub approved_jpy: Option<Yen>,
    /// The operator's explanation of the decision.
    #[schema(required)]
    pub reason: Option<String>,
    #[schema(required)]
    pub decided_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub paid_date: Option<NaiveDate>,
    pub created_at: DateTime<Utc>,
}

impl Refund {
    /// Still to be decided or paid.
    pub fn is_open(&self) -> bool {
        matches!(self.status, RefundStatus::ToDecide | RefundStatus::Approved)
    }
}

/// Keeps the invariant that a payment's refunds add up to its money that is not due.
pub(super) async fn update_refund_to_decide(
    state: &AppState,
    connection: &mut PgConnection,
    target: &PaymentTarget,
    payment: &Payment,
) -> ApiResult<()> {
    let excess_jpy = if target.is_cancelled {
        payment.received_jpy
    } else {
        payment.received_jpy - payment.get_applied_amount()
    };
    let totals = sqlx::query!(
        r#"SELECT coalesce(sum(amount_jpy), 0)::bigint AS "all_jpy!",
                  coalesce(sum(amount_jpy) FILTER (WHERE status = 'paid'), 0)::bigint AS "paid_jpy!"
           FROM refunds WHERE payment_id = $1"#,
        payment.id.0,
    )
    .fetch_one(&mut *connection)
    .await?;

    // Only a reversal lowers the excess. It withdraws the unpaid refunds, to be decided again.
    let mut assigned_jpy = Yen(totals.all_jpy);
    if excess_jpy < assigned_jpy {
        assigned_jpy = Yen(totals.paid_jpy);
        if excess_jpy < assigned_jpy {
            let detail = format!("payment {} has paid refunds of {assigned_jpy}", payment.id);
            let code = PaymentErrorCode::ReceiptAlreadyRefunded;
            return Err(ApiError::conflict(code, detail));
        }
        sqlx::query!(
            "DELETE FROM refunds WHERE payment_id = $1 AND status <> 'paid'",
            payment.id.0
        )
        .execute(&mut *connection)
        .await?;
    }
    if excess_jpy == assigned_jpy {
        return Ok(());
    }

    let refund_id = sqlx::query_scalar!(
        "INSERT INTO refunds (id, payment_id, amount_jpy, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (payment_id) WHERE status = 'to_decide'
         DO UPDATE SET amount_jpy = refunds.amount_jpy + excluded.amount_jpy RETURNING id",
        RefundId::generate().0,
        payment.id.0,
        (excess_jpy - assigned_jpy).0,
        state.now(),
    )
    .fetch_one(&mut *connection)
    .await?;
    let refund = load_refund(connection, refund_id.into()).await?;
    send_refund_notice(state, connection, target, &refund).await
}

pub(super) async fn load_refund(
    connection: &mut PgConnection,
    refund_id: RefundId,
) -> ApiResult<Refund> {
    let refund = sqlx::query_scalar!(
        r#"SELECT to_json(refund) AS "refund!: Json<Refund>" FROM refund_details refund WHERE id = $1"#,
        refund_id.0,
    )
    .fetch_optional(connection)
    .await?;
    let Json(refund) = refund.ok_or_else(|| ApiError::not_found("refund", refund_id))?;
    Ok(refund)
}

/// Locks the refund's target, and returns both as they are under that lock.
pub(super) async fn lock_refund(
    connection: &mut PgConnection,
    refund_id: RefundId,
) -> ApiResult<(PaymentTarget, Refund)> {
    let payment_id = load_refund(connection, refund_id).await?.payment_id;
    let (target, _) = lock_payment(connection, payment_id).await?;
    Ok((target, load_refund(connection, refund_id).await?))
}
