use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::auth::send_sign_in_mail;
use crate::error::{ApiError, ApiResult};
use crate::mail::{Mail, SendError};
use crate::state::AppState;

const QUEUE_NAME: &str = "ruri-jobs";
const CONCURRENCY: usize = 16;
/// With MAX_RETRY_DELAY, a job outlasts an outage of about a day.
const MAX_ATTEMPTS: usize = 1500;
const MAX_RETRY_DELAY: Duration = Duration::from_secs(60);
/// Finds jobs that no notification announces: retries, and those of a failed worker.
const POLL_INTERVAL: Duration = Duration::from_secs(2);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MAX_MISSED_HEARTBEATS: usize = 4;
const RESTART_DELAY: Duration = Duration::from_secs(1);

/// A job may run more than once. Its payload is stored, so it must not hold a token.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Job {
    SendMail(Box<Mail>),
    SendSignInMail { request_id: Uuid },
}

/// Queues `job`, which runs only if the transaction on `connection` commits.
pub async fn enqueue_job(connection: &mut PgConnection, job: &Job) -> ApiResult<()> {
    let payload = serde_json::to_vec(job).map_err(ApiError::internal)?;
    let task = TaskBuilder::new(payload).max_attempts(MAX_ATTEMPTS).build();
    apalis_postgres::queries::push_tasks(connection, QUEUE_NAME, vec![task])
        .await
        .map_err(|error| ApiError::unavailable("the job queue", error))
}

/// Runs jobs until `shutdown`. An apalis worker exits when the database is unreachable, so this restarts it.
pub async fn run_job_worker(state: AppState, shutdown: CancellationToken) {
    while !shutdown.is_cancelled() {
        if let Err(error) = run_worker_once(&state, shutdown.clone()).await {
            tracing::error!("job worker stopped and will restart: {error:#}");
            shutdown
                .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
                .await;
        }
    }
}

async fn run_worker_once(state: &AppState, shutdown: CancellationToken) -> anyhow::Result<()> {
    let config = Config::default()
        .queue(QUEUE_NAME)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS);
    let backend = PostgresStorage::<Job>::new(&state.pool)
        .with_config(config)
        .with_pubsub()
        .poll_with_strategy(Strategy::new().interval(POLL_INTERVAL));
    // A unique name lets the heartbeat timeout return a stopped worker's jobs to the queue.
    WorkerBuilder::new(format!("jobs-{}", Uuid::new_v4()))
        .backend(backend)
        .concurrency(CONCURRENCY)
        .data(state.clone())
        .build(run_job)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<(), std::io::Error>(())
        })
        .await?;
    Ok(())
}

async fn run_job(job: Job, task_id: TaskId, state: Data<AppState>) -> Result<(), BoxDynError> {
    let result: anyhow::Result<()> = match job {
        Job::SendMail(mail) => state.mailer.send_mail(&mail).await.map_err(Into::into),
        Job::SendSignInMail { request_id } => send_sign_in_mail(&state, request_id).await,
    };
    let Err(error) = result else { return Ok(()) };
    if let Some(SendError::Permanent(_)) = error.downcast_ref() {
        tracing::error!("job failed permanently: {error:#}");
        return Ok(());
    }
    tracing::warn!("job failed and will be retried: {error:#}");
    delay_retry(&state, &task_id).await?;
    Err(error.into())
}

/// apalis fetches a failed job again at its run_at. Its retry layer would wait in memory instead,
/// where CONCURRENCY failing jobs would block all others.
async fn delay_retry(state: &AppState, task_id: &TaskId) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE apalis.jobs SET run_at = now() + make_interval(secs => least(2 ^ least(attempts, 16), $2))
         WHERE id = $1",
        task_id.to_string(),
        MAX_RETRY_DELAY.as_secs_f64(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
