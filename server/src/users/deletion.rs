//! Account deletion. Every area that holds a customer's data has one line here.

use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use utoipa_axum::routes;

use super::UserId;
use super::store::create_deleted_error;
use crate::auth::{AccountErrorCode, AuthenticatedUser, unlink_identities};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::live::publish_session_revocation;
use crate::orders::{self, DeletionBlocker};
use crate::shop;
use crate::state::AppState;
use crate::test_drives;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(delete_account))
}

/// Delete the customer's account. Contracts, signatures and payments are retained.
#[utoipa::path(delete, path = "/me", tag = "users", security(("customer" = [])), responses((status = NO_CONTENT)))]
async fn delete_account(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    // Conflicts with lock_user, so nothing is created between the check and the commit.
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR UPDATE",
        user_id.0
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_deleted_error)?;
    if let Some((code, cause)) = find_blocker(&mut transaction, user_id).await? {
        return Err(ApiError::conflict(
            code,
            format!("user {user_id} has {cause}"),
        ));
    }
    remove_customer_data(&state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the error code and description of whatever prevents the deletion.
async fn find_blocker(
    connection: &mut PgConnection,
    user_id: UserId,
) -> ApiResult<Option<(AccountErrorCode, &'static str)>> {
    use AccountErrorCode::*;

    if shop::has_order_in_progress(connection, user_id).await? {
        return Ok(Some((
            DeletionBlockedByShopOrder,
            "a shop order in progress",
        )));
    }
    let blocker = orders::find_deletion_blocker(connection, user_id).await?;
    Ok(blocker.map(|blocker| match blocker {
        DeletionBlocker::OrderInProgress => (DeletionBlockedByOrder, "an order in progress"),
        DeletionBlocker::PaymentInProgress => (DeletionBlockedByPayment, "an unresolved payment"),
        DeletionBlocker::RefundOwed => (DeletionBlockedByRefund, "an unpaid refund"),
        DeletionBlocker::RewardOwed => (DeletionBlockedByReward, "an unpaid reward"),
    }))
}

async fn remove_customer_data(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: UserId,
) -> ApiResult<()> {
    unlink_identities(connection, user_id).await?;
    test_drives::cancel_future_bookings(connection, user_id, state.now()).await?;
    sqlx::query!(
        "WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = $1),
              deleted_addresses AS (DELETE FROM addresses WHERE user_id = $1),
              deleted_quotes AS (DELETE FROM quotes WHERE user_id = $1),
              deleted_requests AS (DELETE FROM sign_in_requests
                                   WHERE role = 'customer' AND email = (SELECT email FROM users WHERE id = $1))
         UPDATE users SET email = NULL, name_kanji = NULL, name_kana = NULL, phone = NULL,
                          payout_account = NULL, deleted_at = $2
         WHERE id = $1",
        user_id.0, state.now(),
    )
    .execute(&mut *connection)
    .await?;
    publish_session_revocation(connection, user_id).await
}
