use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::users::UserId;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;

const CHANNEL: &str = "live_updates";

/// The kind of resource that changed. The app refetches it, so an update carries no data.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LiveTopic {
    Orders,
    Referrals,
    ShopOrders,
    TestDriveBookings,
}

/// Notifies every connected device of `user_id` when the transaction on `connection` commits.
pub async fn publish_update(
    connection: &mut PgConnection,
    user_id: UserId,
    topic: LiveTopic,
) -> ApiResult<()> {
    let payload = serde_json::to_string(&(user_id, topic)).map_err(ApiError::internal)?;
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload)
        .execute(connection)
        .await?;
    Ok(())
}

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
