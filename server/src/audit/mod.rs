//! The log of every change that an operator makes.

mod routes;

pub use routes::build_routes;

use std::fmt::Display;

use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::operators::OperatorId;

/// Records an operator change in the transaction that makes it. `action` is the name of the handler.
pub async fn record_audit_entry(
    connection: &mut PgConnection,
    operator_id: OperatorId,
    action: &str,
    subject: impl Display,
    details: Value,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO audit_entries (id, operator_id, action, subject, details, created_at) VALUES ($1, $2, $3, $4, $5, $6)",
        Uuid::now_v7(), operator_id.0, action, subject.to_string(), details, now,
    ).execute(connection).await?;
    Ok(())
}
