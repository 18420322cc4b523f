//! Creates and drops databases on the PostgreSQL server that DATABASE_URL names.

use anyhow::{Context, ensure};
use ruri_server::database::open_connection;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, PgConnection};

/// The local socket, as the current user.
const DEFAULT_DATABASE_URL: &str = "postgres:///postgres";

pub fn read_server_options() -> anyhow::Result<PgConnectOptions> {
    let url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned());
    url.parse().context("DATABASE_URL is not a PostgreSQL URL")
}

pub struct DatabaseServer {
    connection: PgConnection,
}

impl DatabaseServer {
    pub async fn connect() -> anyhow::Result<Self> {
        Ok(Self {
            connection: open_connection(&read_server_options()?).await?,
        })
    }

    /// Waits until no other process holds the lock, which is released when `self` is dropped.
    pub async fn acquire_lock(&mut self) -> anyhow::Result<()> {
        self.execute_statement("SELECT pg_advisory_lock(hashtext('ruri-dev'))".to_owned())
            .await
    }

    pub async fn has_database(&mut self, name: &str) -> anyhow::Result<bool> {
        let query =
            sqlx::query_scalar("SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)");
        Ok(query.bind(name).fetch_one(&mut self.connection).await?)
    }

    pub async fn create_database(&mut self, name: &str, template: &str) -> anyhow::Result<()> {
        let statement = format!(
            "CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'",
            validate_name(name)?,
            validate_name(template)?
        );
        self.execute_statement(statement)
            .await
            .context("cannot create a database; the role in DATABASE_URL needs CREATEDB")
    }

    pub async fn rename_database(&mut self, name: &str, new_name: &str) -> anyhow::Result<()> {
        self.execute_statement(format!(
            "ALTER DATABASE {} RENAME TO {}",
            validate_name(name)?,
            validate_name(new_name)?
        ))
        .await
    }

    pub async fn drop_database(&mut self, name: &str) -> anyhow::Result<()> {
        self.execute_statement(format!(
            "DROP DATABASE IF EXISTS {} WITH (FORCE)",
            validate_name(name)?
        ))
        .await
    }

    async fn execute_statement(&mut self, statement: String) -> anyhow::Result<()> {
        sqlx::raw_sql(AssertSqlSafe(statement))
            .execute(&mut self.connection)
            .await?;
        Ok(())
    }
}

/// A database name cannot be a bound parameter, so it is restricted to safe characters.
fn validate_name(name: &str) -> anyhow::Result<&str> {
    let is_safe = name
        .bytes()
        .all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'_'));
    ensure!(
        is_safe,
        "database name {name:?} may contain only a-z, 0-9 and _"
    );
    Ok(name)
}
