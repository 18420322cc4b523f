//! An SMTP server that keeps the mail it receives.

use std::time::Duration;

use mail_parser::{MessageParser, MimeHeaders};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

/// The inbox answers this recipient with a temporary failure.
pub const DEFERRED_RECIPIENT: &str = "deferred@example.com";
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
    /// File names and contents.
    pub attachments: Vec<(String, String)>,
}

#[derive(Default)]
struct InboxState {
    messages: Vec<ReceivedMail>,
    is_unavailable: bool,
    refused_connection_count: usize,
}

pub struct Inbox {
    pub port: u16,
    state: watch::Sender<InboxState>,
}

impl Inbox {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let inbox = Self {
            port: listener.local_addr().unwrap().port(),
            state: watch::Sender::default(),
        };
        let state = inbox.state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(handle_connection(stream, state.clone()));
            }
        });
        inbox
    }

    pub fn set_available(&self, is_available: bool) {
        self.state
            .send_modify(|state| state.is_unavailable = !is_available);
    }

    pub fn list_mail(&self) -> Vec<ReceivedMail> {
        self.state.borrow().messages.clone()
    }

    /// Waits for a message to `recipient` whose subject contains `subject_part`, and removes it.
    pub async fn take_mail(&self, recipient: &str, subject_part: &str) -> ReceivedMail {
        let find_index = |state: &InboxState| {
            state
                .messages
                .iter()
                .position(|mail| mail.recipient == recipient && mail.subject.contains(subject_part))
        };
        self.wait_until(|state| find_index(state).is_some()).await;
        let index = find_index(&self.state.borrow()).unwrap();
        let mail = self.state.borrow().messages[index].clone();
        self.state
            .send_modify(|state| drop(state.messages.remove(index)));
        mail
    }

    pub async fn wait_for_refused_connections(&self, count: usize) {
        self.wait_until(|state| state.refused_connection_count >= count)
            .await;
    }

    async fn wait_until(&self, condition: impl FnMut(&InboxState) -> bool) {
        let mut receiver = self.state.subscribe();
        let has_timed_out = tokio::time::timeout(WAIT_TIMEOUT, receiver.wait_for(condition))
            .await
            .is_err();
        assert!(
            !has_timed_out,
            "timeout; the inbox has {:#?}",
            self.list_mail()
        );
    }
}

async fn handle_connection(
    mut stream: TcpStream,
    state: watch::Sender<InboxState>,
) -> std::io::Result<()> {
    if state.borrow().is_unavailable {
        state.send_modify(|state| state.refused_connection_count += 1);
        return Ok(());
    }
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command.contains(DEFERRED_RECIPIENT) {
            writer.write_all(b"450 try later\r\n").await?;
            continue;
        }
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += line.strip_prefix('.').unwrap_or(&line);
                source += "\r\n";
            }
            state.send_modify(|state| state.messages.push(parse_mail(&source)));
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> ReceivedMail {
    let message = MessageParser::default().parse(source).unwrap();
    ReceivedMail {
        recipient: message
            .to()
            .unwrap()
            .first()
            .unwrap()
            .address()
            .unwrap()
            .to_owned(),
        subject: message.subject().unwrap().to_owned(),
        text: message.body_text(0).unwrap().into_owned(),
        html: message.body_html(0).unwrap().into_owned(),
        attachments: message
            .attachments()
            .map(|part| {
                (
                    part.attachment_name().unwrap().to_owned(),
                    part.text_contents().unwrap().to_owned(),
                )
            })
            .collect(),
    }
}
