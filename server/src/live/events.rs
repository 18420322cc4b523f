use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::users::UserId;

pub const CHANNEL: &str = "live_updates";

/// The kind of resource that changed. The app refetches it, so an update carries no data.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LiveTopic {
    Orders,
    Referrals,
    ShopOrders,
    TestDriveBookings,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub enum LiveEvent {
    Update(LiveTopic),
    /// One of the user's sessions ended, so each socket checks its own.
    SessionRevoked,
    /// Events may have been missed.
    Gap,
}

/// Notifies every connected device of `user_id` when the transaction on `connection` commits.
pub async fn publish_update(
    connection: &mut PgConnection,
    user_id: UserId,
    topic: LiveTopic,
) -> ApiResult<()> {
    publish_event(connection, user_id, LiveEvent::Update(topic)).await
}

/// Closes the user's sockets whose session the transaction on `connection` deletes.
pub async fn publish_session_revocation(
    connection: &mut PgConnection,
    user_id: UserId,
) -> ApiResult<()> {
    publish_event(connection, user_id, LiveEvent::SessionRevoked).await
}

async fn publish_event(
    connection: &mut PgConnection,
    user_id: UserId,
    event: LiveEvent,
) -> ApiResult<()> {
    let payload = serde_json::to_string(&(user_id, event)).map_err(ApiError::internal)?;
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload)
        .execute(connection)
        .await?;
    Ok(())
}
