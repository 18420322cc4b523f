use std::time::Duration;

use apalis::prelude::*;
use apalis_cron::{CronScheduler, Tick};
use tokio_util::sync::CancellationToken;

use crate::error::ApiResult;
use crate::state::AppState;
use crate::{auth, orders, payments, quotes, shop, test_drives};

const EVERY_MINUTE: &str = "0 * * * * *";
/// Ticks run one at a time, so a query on a dead connection would otherwise stop all later ones.
const TICK_TIMEOUT: Duration = Duration::from_secs(10 * 60);

/// Calls `run_scheduled_tasks` every minute until `shutdown`.
pub async fn run_scheduler(state: AppState, shutdown: CancellationToken) {
    let schedule: cron::Schedule = EVERY_MINUTE
        .parse()
        .expect("EVERY_MINUTE is a cron expression");
    let worker = WorkerBuilder::new("scheduler")
        .backend(CronScheduler::new(schedule))
        .concurrency(1)
        .data(state)
        .build(handle_tick);
    if let Some(Err(error)) = shutdown.run_until_cancelled(worker.run()).await {
        tracing::error!("scheduler stopped: {error}");
    }
}

async fn handle_tick(_: Tick, state: Data<AppState>) -> Result<(), BoxDynError> {
    Ok(tokio::time::timeout(TICK_TIMEOUT, run_scheduled_tasks(&state)).await??)
}

/// Does all work that is due. Each task finds its rows by query and claims them atomically, so a
/// missed tick loses nothing and several instances can run it at once.
pub async fn run_scheduled_tasks(state: &AppState) -> ApiResult<()> {
    // An array, so that one area's failure does not skip the others.
    let results = [
        payments::run_scheduled_tasks(state).await,
        orders::run_scheduled_tasks(state).await,
        shop::run_scheduled_tasks(state).await,
        quotes::run_scheduled_tasks(state).await,
        test_drives::run_scheduled_tasks(state).await,
        auth::run_scheduled_tasks(state).await,
        delete_finished_jobs(state).await,
    ];
    results.into_iter().collect()
}

/// Payloads hold mail content, so a job that will not run again is not kept.
async fn delete_finished_jobs(state: &AppState) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM apalis.jobs
         WHERE status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts)"
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
