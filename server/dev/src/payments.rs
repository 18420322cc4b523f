//! A card processor for development and tests.

use std::sync::{Arc, Mutex};

use async_trait::async_trait;
use chrono::TimeDelta;
use ruri_server::clock::Clock;
use ruri_server::payments::{
    PaymentFailureReason, PaymentId, PaymentProvider, ProviderOutcome, ProviderRequest,
};
use sqlx::PgPool;
use tokio::sync::oneshot;

use crate::clock::FakeClock;

const PENDING_DURATION: TimeDelta = TimeDelta::seconds(30);

/// Keeps its charges in a table, so that they survive a restart and all instances share them.
pub struct FakeCardProvider {
    pool: PgPool,
    clock: Arc<FakeClock>,
    interception: Mutex<Option<Interception>>,
}

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum PausePoint {
    BeforeCharge,
    AfterCharge,
}

type Interception = (PausePoint, oneshot::Sender<PausedSubmission>);

/// Dropping it makes the submission fail, as if the network had lost the message.
pub struct PausedSubmission(oneshot::Sender<()>);

impl PausedSubmission {
    pub fn resume_submission(self) {
        self.0.send(()).expect("the submission is still waiting");
    }
}

impl FakeCardProvider {
    pub async fn create(pool: PgPool, clock: Arc<FakeClock>) -> sqlx::Result<Self> {
        // succeeds_at is NULL for a charge that is declined or cancelled.
        sqlx::query(
            "CREATE TABLE IF NOT EXISTS fake_card_charges (
                 payment_id uuid PRIMARY KEY, amount_jpy bigint NOT NULL, succeeds_at timestamptz
             )",
        )
        .execute(&pool)
        .await?;
        Ok(Self {
            pool,
            clock,
            interception: Mutex::default(),
        })
    }

    /// Returns the amount of every charge that has succeeded, oldest payment first.
    pub async fn list_charged_amounts(&self) -> sqlx::Result<Vec<i64>> {
        let query =
            "SELECT amount_jpy FROM fake_card_charges WHERE succeeds_at <= $1 ORDER BY payment_id";
        let amounts = sqlx::query_scalar(query).bind(self.clock.now());
        amounts.fetch_all(&self.pool).await
    }

    /// The receiver completes when the next submission has stopped at `point`.
    pub fn pause_next_submission(&self, point: PausePoint) -> oneshot::Receiver<PausedSubmission> {
        let (sender, receiver) = oneshot::channel();
        *self.interception.lock().unwrap() = Some((point, sender));
        receiver
    }

    async fn wait_if_paused(&self, current_point: PausePoint) -> anyhow::Result<()> {
        let is_current = |(point, _): &mut Interception| *point == current_point;
        let interception = self.interception.lock().unwrap().take_if(is_current);
        if let Some((_, announcer)) = interception {
            let (sender, receiver) = oneshot::channel();
            // If nobody listens, the unsent PausedSubmission is dropped and the wait fails.
            announcer.send(PausedSubmission(sender)).ok();
            receiver.await?;
        }
        Ok(())
    }

    async fn get_outcome(&self, payment_id: PaymentId) -> anyhow::Result<ProviderOutcome> {
        let query = "SELECT succeeds_at <= $2 FROM fake_card_charges WHERE payment_id = $1";
        let has_succeeded: Option<bool> = sqlx::query_scalar(query)
            .bind(payment_id)
            .bind(self.clock.now())
            .fetch_one(&self.pool)
            .await?;
        Ok(match has_succeeded {
            Some(true) => ProviderOutcome::Succeeded {
                provider_ref: format!("fake_{payment_id}"),
            },
            Some(false) => ProviderOutcome::Processing,
            None => ProviderOutcome::Failed(PaymentFailureReason::Declined),
        })
    }
}

#[async_trait]
impl PaymentProvider for FakeCardProvider {
    async fn submit_payment(&self, request: &ProviderRequest) -> anyhow::Result<ProviderOutcome> {
        self.wait_if_paused(PausePoint::BeforeCharge).await?;
        let succeeds_at = match request.payment_token.as_deref() {
            Some("test_succeeded") => Some(self.clock.now()),
            Some("test_pending") => Some(self.clock.now() + PENDING_DURATION),
            _ => None,
        };
        sqlx::query("INSERT INTO fake_card_charges VALUES ($1, $2, $3) ON CONFLICT DO NOTHING")
            .bind(request.payment_id)
            .bind(request.amount_jpy)
            .bind(succeeds_at)
            .execute(&self.pool)
            .await?;
        let outcome = self.get_outcome(request.payment_id).await?;
        self.wait_if_paused(PausePoint::AfterCharge).await?;
        Ok(outcome)
    }

    async fn cancel_payment(&self, payment_id: PaymentId) -> anyhow::Result<ProviderOutcome> {
        sqlx::query(
            "INSERT INTO fake_card_charges AS charge VALUES ($1, 0, NULL)
             ON CONFLICT (payment_id) DO UPDATE SET succeeds_at = NULL WHERE charge.succeeds_at > $2",
        )
        .bind(payment_id)
        .bind(self.clock.now())
        .execute(&self.pool)
        .await?;
        self.get_outcome(payment_id).await
    }
}
