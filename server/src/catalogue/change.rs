use std::fmt::Display;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use serde::Serialize;
use serde_json::json;
use sqlx::PgTransaction;

use super::Snapshot;
use crate::audit::record_audit_entry;
use crate::error::ApiResult;
use crate::operators::OperatorId;
use crate::state::AppState;

/// A transaction that changes the catalogue or publishes prices. These run one at a time, so a
/// check against `snapshot` holds until the commit.
pub struct CatalogueChange {
    pub transaction: PgTransaction<'static>,
    /// The state before this change.
    pub snapshot: Arc<Snapshot>,
    operator_id: OperatorId,
    now: DateTime<Utc>,
}

impl CatalogueChange {
    pub async fn begin(state: &AppState, operator_id: OperatorId) -> ApiResult<Self> {
        let mut transaction = state.pool.begin().await?;
        let revision = sqlx::query_scalar!("SELECT revision FROM catalogue_revision FOR UPDATE")
            .fetch_one(&mut *transaction)
            .await?;
        let snapshot = state
            .catalogue_cache
            .get_snapshot(&mut transaction, revision)
            .await?;
        Ok(Self {
            transaction,
            snapshot,
            operator_id,
            now: state.now(),
        })
    }

    /// Commits with an audit entry and a new revision, which invalidates every instance's cache.
    pub async fn commit_change(
        mut self,
        action: &str,
        subject: impl Display,
        details: impl Serialize,
    ) -> ApiResult<()> {
        sqlx::query!("UPDATE catalogue_revision SET revision = gen_random_uuid()")
            .execute(&mut *self.transaction)
            .await?;
        record_audit_entry(
            &mut self.transaction,
            self.operator_id,
            action,
            subject,
            json!(details),
            self.now,
        )
        .await?;
        Ok(self.transaction.commit().await?)
    }
}
