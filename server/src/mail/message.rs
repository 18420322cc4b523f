use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use url::Url;

use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_job};
use crate::language::Language;

/// The content of one message. Every value is plain text, which the HTML template escapes.
#[derive(Clone, Debug, Default, Serialize, Deserialize)]
pub struct Mail {
    pub recipient: String,
    pub language: Language,
    pub subject: String,
    pub paragraphs: Vec<String>,
    /// Shown in large type, below the paragraphs.
    pub verification_code: Option<String>,
    /// A table of labels and values, below the paragraphs.
    pub details: Vec<(String, String)>,
    /// The label and address of the message's button.
    pub action: Option<(String, Url)>,
    pub attachment: Option<MailAttachment>,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct MailAttachment {
    pub file_name: String,
    pub content_type: String,
    pub content: String,
}

/// Queues `mail`, which is sent only if the transaction on `connection` commits.
pub async fn enqueue_mail(connection: &mut PgConnection, mail: Mail) -> ApiResult<()> {
    enqueue_job(connection, &Job::SendMail(Box::new(mail))).await
}
