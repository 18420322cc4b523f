use std::fmt::Display;

use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::mail::{Mail, MailAttachment, enqueue_mail};
use crate::state::AppState;
use crate::users::{UserId, find_recipient};

/// Builds a mail to a customer from pairs of Japanese and English text.
pub struct Notice {
    pub language: Language,
    mail: Mail,
}

impl Notice {
    /// The mail's button opens `app_path` in the app. Returns `None` for a deleted account.
    pub async fn start(
        state: &AppState,
        connection: &mut PgConnection,
        user_id: UserId,
        app_path: &str,
    ) -> ApiResult<Option<Self>> {
        let Some(recipient) = find_recipient(connection, user_id).await? else {
            return Ok(None);
        };
        let language = recipient.language;
        let label = language.select_text("アプリで確認する", "View in the app");
        let url = state.config.app_link_url.join(app_path);
        let salutation = recipient
            .name_kanji
            .map(|name| language.select_text(format!("{name} 様"), format!("Dear {name},")));
        let mail = Mail {
            recipient: recipient.email,
            language,
            paragraphs: Vec::from_iter(salutation),
            action: Some((label.to_owned(), url.map_err(ApiError::internal)?)),
            ..Mail::default()
        };
        Ok(Some(Self { language, mail }))
    }

    pub fn with_subject(mut self, japanese: &str, english: &str) -> Self {
        self.mail.subject = self.language.select_text(japanese, english).to_owned();
        self
    }

    pub fn with_paragraph(mut self, japanese: &str, english: &str) -> Self {
        let paragraph = self.language.select_text(japanese, english);
        self.mail.paragraphs.push(paragraph.to_owned());
        self
    }

    pub fn with_detail(mut self, japanese: &str, english: &str, value: impl Display) -> Self {
        let label = self.language.select_text(japanese, english).to_owned();
        self.mail.details.push((label, value.to_string()));
        self
    }

    pub fn with_attachment(mut self, attachment: MailAttachment) -> Self {
        self.mail.attachment = Some(attachment);
        self
    }

    pub async fn send_notice(self, connection: &mut PgConnection) -> ApiResult<()> {
        enqueue_mail(connection, self.mail).await
    }
}
