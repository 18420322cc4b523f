use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::mail::send_transfer_instructions;
use super::model::{PaymentToken, load_payment};
use super::target::lock_loaded_payment;
use super::transfer::start_transfer;
use super::{Payment, PaymentErrorCode, PaymentMethod, PaymentStatus};
use crate::error::{ApiError, ApiResult};
use crate::live::publish_update;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ConfirmPaymentRequest {
    method: PaymentMethod,
    /// Required for a card.
    payment_token: Option<PaymentToken>,
}

/// Fixes the payment's method and stores the request for its provider. The first confirmation
/// decides; a repeated one, or one of a finished payment, changes nothing.
pub(super) async fn store_confirmation(
    state: &AppState,
    connection: &mut PgConnection,
    payment: Payment,
    request: &ConfirmPaymentRequest,
) -> ApiResult<()> {
    validate_method(state, request)?;
    let (target, payment) = lock_loaded_payment(connection, payment).await?;
    let payment_id = payment.id;
    if payment.status != PaymentStatus::Pending || payment.method == Some(request.method) {
        return Ok(());
    }
    if let Some(method) = payment.method {
        let detail = format!("payment {payment_id} is already confirmed with method {method:?}");
        let error = ApiError::conflict(PaymentErrorCode::PaymentMethodConflict, detail);
        return Err(error.with_field("method"));
    }

    match request.method {
        PaymentMethod::Card => {
            sqlx::query!(
                "UPDATE payments SET method = 'card' WHERE id = $1",
                payment_id.0
            )
            .execute(&mut *connection)
            .await?;
        }
        PaymentMethod::BankTransfer => {
            start_transfer(connection, payment_id, state.now()).await?;
            let payment = load_payment(connection, payment_id).await?;
            send_transfer_instructions(state, connection, &target, &payment).await?;
        }
    }
    sqlx::query!(
        "INSERT INTO provider_requests (payment_id, payment_token) VALUES ($1, $2)",
        payment_id.0,
        request.payment_token.as_ref().map(PaymentToken::as_str),
    )
    .execute(&mut *connection)
    .await?;
    publish_update(connection, target.user_id, target.live_topic).await
}

fn validate_method(state: &AppState, request: &ConfirmPaymentRequest) -> ApiResult<()> {
    let method = request.method;
    if state.payment_providers.find_provider(method).is_none() {
        let detail = format!("method {method:?} has no configured provider");
        let code = PaymentErrorCode::PaymentMethodUnavailable;
        return Err(ApiError::unprocessable(code, "method", detail));
    }
    if method == PaymentMethod::Card && request.payment_token.is_none() {
        let detail = "paymentToken is required for method card";
        return Err(ApiError::invalid_field("paymentToken", detail));
    }
    Ok(())
}
