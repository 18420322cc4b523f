use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::migrate::Migrator;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

pub static MIGRATOR: Migrator = sqlx::migrate!();

pub const POOL_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_CONNECTIONS: u32 = 16;
/// SQLx tests a connection on release, so a recently used one needs no second round trip.
const MAX_UNTESTED_IDLE_TIME: Duration = Duration::from_secs(1);
const SESSION_SETTINGS: [(&str, &str); 4] = [
    // Compiling a query costs more than running any of this server's queries.
    ("jit", "off"),
    // The default assumes a spinning disk, and prefers table scans to indexes.
    ("random_page_cost", "1.1"),
    // Shorter than the request timeout. A cancelled request's query would otherwise keep waiting,
    // and keep its connection, so retries on one locked row would exhaust the pool.
    ("lock_timeout", "12s"),
    // Releases the locks of an instance that has frozen or lost its network.
    ("idle_in_transaction_session_timeout", "20s"),
];

/// Opens one connection, with an error that names the cause and the setting.
pub async fn open_connection(options: &PgConnectOptions) -> anyhow::Result<PgConnection> {
    let message = "cannot connect to PostgreSQL; start it, or set DATABASE_URL to its address";
    let connection = tokio::time::timeout(POOL_TIMEOUT, PgConnection::connect_with(options));
    connection.await.context(message)?.context(message)
}

pub async fn create_pool(options: PgConnectOptions) -> anyhow::Result<PgPool> {
    // A pool retries a closed port until its timeout and then reports only PoolTimedOut.
    open_connection(&options).await?.close().await?;
    Ok(PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(POOL_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options.options(SESSION_SETTINGS)))
}

pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    PostgresStorage::setup(pool)
        .await
        .context("job queue migration failed")?;
    MIGRATOR
        .run(pool)
        .await
        .context("database migration failed")
}
