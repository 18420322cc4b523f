use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::input::{create_match_key, define_string};
use crate::orders::OrderErrorCode;
use crate::users::UserId;

define_string!(
    /// Matched ignoring case, width and spaces.
    #[derive(ToSchema)]
    ReferralCode,
    |input| Ok(create_match_key(input).replace(char::is_control, ""))
);

/// Returns the code's owner, if `user_id` may use the code on a new order.
pub async fn validate_referral_code(
    connection: &mut PgConnection,
    user_id: UserId,
    code: &ReferralCode,
) -> ApiResult<UserId> {
    let referrer_id = sqlx::query_scalar!(
        r#"SELECT id AS "id: UserId" FROM users WHERE referral_code = $1 AND deleted_at IS NULL"#,
        code.as_str(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| create_code_error(OrderErrorCode::ReferralCodeUnknown, "does not exist"))?;
    if referrer_id == user_id {
        let code = OrderErrorCode::ReferralCodeOwn;
        return Err(create_code_error(code, "is the user's own"));
    }
    if !is_first_order(connection, user_id).await? {
        return Err(create_not_first_order_error());
    }
    Ok(referrer_id)
}

/// An order that was cancelled before its deposit was paid does not count.
pub async fn is_first_order(connection: &mut PgConnection, user_id: UserId) -> ApiResult<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT NOT EXISTS (
               SELECT FROM orders WHERE user_id = $1 AND (status <> 'cancelled' OR EXISTS (
                   SELECT FROM payments WHERE target_id = orders.id AND payments.status IN ('succeeded', 'refunded')
               ))
           ) AS "is_first_order!""#,
        user_id.0,
    )
    .fetch_one(connection)
    .await?)
}

pub(super) fn create_not_first_order_error() -> ApiError {
    let code = OrderErrorCode::ReferralNotFirstOrder;
    create_code_error(code, "applies only to the user's first order")
}

fn create_code_error(code: OrderErrorCode, cause: &str) -> ApiError {
    ApiError::unprocessable(code, "referralCode", format!("referralCode {cause}"))
}
