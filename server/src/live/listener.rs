use std::time::Duration;

use sqlx::postgres::PgListener;
use tokio::time::{sleep, timeout};
use tokio_util::sync::CancellationToken;

use super::events::{CHANNEL, LiveEvent};
use crate::database::POOL_TIMEOUT;
use crate::state::AppState;

const RESTART_DELAY: Duration = Duration::from_secs(1);
/// An idle connection is tested this often, because a dropped network path reports no error.
const PING_INTERVAL: Duration = Duration::from_secs(30);

/// Forwards notifications to this instance's sockets until `shutdown`.
pub async fn run_live_listener(state: AppState, shutdown: CancellationToken) {
    let restart_loop = async {
        loop {
            if let Err(error) = forward_notifications(&state).await {
                tracing::warn!("live update listener stopped and will restart: {error:#}");
            }
            sleep(RESTART_DELAY).await;
        }
    };
    shutdown.run_until_cancelled(restart_loop).await;
}

/// Returns when the connection is lost.
async fn forward_notifications(state: &AppState) -> anyhow::Result<()> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    timeout(POOL_TIMEOUT, listener.listen(CHANNEL)).await??;
    state.live_hub.send_to_all(LiveEvent::Gap);
    loop {
        let Ok(result) = timeout(PING_INTERVAL, listener.try_recv()).await else {
            timeout(POOL_TIMEOUT, sqlx::query("SELECT 1").execute(&mut listener)).await??;
            continue;
        };
        let Some(notification) = result? else {
            return Ok(());
        };
        let (user_id, event) = serde_json::from_str(notification.payload())?;
        state.live_hub.send_to_user(user_id, event);
    }
}
