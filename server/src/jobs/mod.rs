//! Background work on apalis: a durable queue, and tasks that run every minute.

mod queue;
mod scheduler;

pub use queue::{Job, enqueue_job, run_job_worker};
pub use scheduler::{run_scheduled_tasks, run_scheduler};
