//! Branded mail, which is queued with the change that causes it and sent by a job.

mod mailer;
mod message;

pub use mailer::{Mailer, SendError};
pub use message::{Mail, MailAttachment, enqueue_mail};
