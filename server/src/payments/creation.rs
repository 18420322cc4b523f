use std::fmt::Display;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{find_active_payment, load_payment};
use super::target::lock_target;
use super::{
    AmountDue, IdempotencyKey, Payment, PaymentErrorCode, PaymentId, PaymentKind, PaymentTarget,
};
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::users::UserId;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CreatePaymentRequest {
    order_id: Uuid,
    kind: PaymentKind,
    idempotency_key: IdempotencyKey,
}

/// Returns the payment with this key, or else the active one of this kind, or else a new one.
pub(super) async fn find_or_create_payment(
    connection: &mut PgConnection,
    user_id: UserId,
    request: &CreatePaymentRequest,
    now: DateTime<Utc>,
) -> ApiResult<Payment> {
    let target = lock_target(connection, request.kind, request.order_id).await?;
    if target.user_id != user_id {
        return Err(ApiError::not_found("order", target.id));
    }

    let key = &request.idempotency_key;
    let keyed_payment_id = sqlx::query_scalar!(
        "SELECT id FROM payments WHERE user_id = $1 AND idempotency_key = $2",
        user_id.0,
        key.as_str(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(payment_id) = keyed_payment_id {
        let payment = load_payment(connection, payment_id.into()).await?;
        if (payment.target_id, payment.kind) != (target.id, request.kind) {
            return Err(create_key_reuse_error(key));
        }
        return Ok(payment);
    }

    if !target.is_cancelled
        && let Some(payment) = find_active_payment(connection, target.id, request.kind).await?
    {
        return Ok(payment);
    }
    let Some(amount_due) = target.amount_due.filter(|due| due.kind == request.kind) else {
        let detail = format!("order {} has no {:?} due", target.id, request.kind);
        return Err(ApiError::conflict(PaymentErrorCode::PaymentNotDue, detail));
    };
    let payment_id = insert_payment(connection, &target, amount_due, Some(key), now).await?;
    load_payment(connection, payment_id).await
}

pub(super) async fn insert_payment(
    connection: &mut PgConnection,
    target: &PaymentTarget,
    amount_due: AmountDue,
    idempotency_key: Option<&IdempotencyKey>,
    now: DateTime<Utc>,
) -> ApiResult<PaymentId> {
    let payment_id = PaymentId::generate();
    let key = idempotency_key.map(IdempotencyKey::as_str);
    sqlx::query!(
        "INSERT INTO payments (id, user_id, kind, target_id, target_number, payer_name_kana, amount_jpy, idempotency_key, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        payment_id.0,
        target.user_id.0,
        amount_due.kind as PaymentKind,
        target.id,
        target.number,
        target.payer_name_kana,
        amount_due.amount_jpy.0,
        key,
        now,
    )
    .execute(connection)
    .await
    .on_constraint("payments_idempotency_key", || {
        create_key_reuse_error(key.unwrap_or_default())
    })?;
    Ok(payment_id)
}

pub fn create_key_reuse_error(key: impl Display) -> ApiError {
    let detail = format!("idempotency key {key} was used with different parameters");
    ApiError::conflict(PaymentErrorCode::IdempotencyKeyReused, detail).with_field("idempotencyKey")
}
