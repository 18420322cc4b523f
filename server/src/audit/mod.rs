use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::operators::OperatorId;
use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use std::fmt::Display;
use uuid::Uuid;

/// Records an operator change in its own transaction. `action` is the name of the handler.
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

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
}
