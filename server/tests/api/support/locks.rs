//! Forces the order of two requests by queueing them behind a database lock.

use std::time::Duration;

use sqlx::{Postgres, Transaction};

use super::TestServer;

impl TestServer {
    /// Holds the locks that `query` takes until the transaction is dropped.
    pub async fn hold_locks(&self, query: &'static str) -> Transaction<'static, Postgres> {
        let mut transaction = self.state.pool.begin().await.unwrap();
        sqlx::query(query).execute(&mut *transaction).await.unwrap();
        transaction
    }

    /// Starts `first` and then `second`, each until it waits for a lock, and then releases `locks`.
    pub async fn run_in_lock_order<First, Second>(
        &self,
        locks: Transaction<'static, Postgres>,
        first: impl Future<Output = First>,
        second: impl Future<Output = Second>,
    ) -> (First, Second) {
        let second = async {
            self.wait_for_lock_waiters(1).await;
            second.await
        };
        let release = async {
            self.wait_for_lock_waiters(2).await;
            locks.rollback().await.unwrap();
        };
        let (first, second, ()) = tokio::join!(first, second, release);
        (first, second)
    }

    async fn wait_for_lock_waiters(&self, expected_count: i64) {
        let query = "SELECT count(*) >= $1 FROM pg_stat_activity
                     WHERE datname = current_database() AND wait_event_type = 'Lock'";
        let poll = async {
            let mut interval = tokio::time::interval(Duration::from_millis(10));
            let create_query = || sqlx::query_scalar::<_, bool>(query).bind(expected_count);
            while !create_query().fetch_one(&self.state.pool).await.unwrap() {
                interval.tick().await;
            }
        };
        let result = tokio::time::timeout(Duration::from_secs(10), poll).await;
        result
            .unwrap_or_else(|_| panic!("expected {expected_count} transactions to wait for locks"));
    }
}
