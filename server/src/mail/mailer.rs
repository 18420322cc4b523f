use std::time::Duration;

use anyhow::Context;
use askama::Template;
use lettre::message::{Attachment, Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::Mail;

/// lettre's own timeout covers only the connection.
const SEND_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(Template)]
#[template(path = "mail.html")]
struct HtmlBody<'a> {
    mail: &'a Mail,
}

#[derive(Template)]
#[template(path = "mail.txt")]
struct TextBody<'a> {
    mail: &'a Mail,
}

#[derive(Debug, derive_more::Display)]
pub enum SendError {
    /// The message can never be sent, so a retry is useless.
    #[display("mail was rejected: {_0:#}")]
    Permanent(anyhow::Error),
    #[display("SMTP relay is unavailable: {_0:#}")]
    Transient(anyhow::Error),
}

impl std::error::Error for SendError {}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: builder.build(),
            sender,
        })
    }

    pub async fn send_mail(&self, mail: &Mail) -> Result<(), SendError> {
        let message = self.build_message(mail).map_err(SendError::Permanent)?;
        match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => Ok(()),
            Ok(Err(error)) => Err(classify_smtp_error(&error)),
            Err(elapsed) => Err(SendError::Transient(elapsed.into())),
        }
    }

    fn build_message(&self, mail: &Mail) -> anyhow::Result<Message> {
        let mut body = MultiPart::alternative_plain_html(
            TextBody { mail }.render()?,
            HtmlBody { mail }.render()?,
        );
        if let Some(attachment) = mail.attachment.clone() {
            let part = Attachment::new(attachment.file_name)
                .body(attachment.content, attachment.content_type.parse()?);
            body = MultiPart::mixed().multipart(body).singlepart(part);
        }
        Ok(Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(&mail.subject)
            .message_id(None)
            .multipart(body)?)
    }
}

/// A reply's text often repeats the recipient's address, so only its code is kept for the log.
fn classify_smtp_error(error: &lettre::transport::smtp::Error) -> SendError {
    match error.status().map(u16::from) {
        // Other 5xx replies, such as a failed login, are resolved by correcting the configuration.
        Some(code @ 550..=553) => SendError::Permanent(anyhow::anyhow!("SMTP reply {code}")),
        Some(code) => SendError::Transient(anyhow::anyhow!("SMTP reply {code}")),
        None => SendError::Transient(anyhow::anyhow!("{error}")),
    }
}
