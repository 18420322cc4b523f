use ruri_server::mail::{Mail, MailAttachment, enqueue_mail};

use crate::support::{DEFERRED_RECIPIENT, TestServer};

const RECIPIENT: &str = "buyer@example.com";

fn create_mail(paragraph: &str) -> Mail {
    Mail {
        recipient: RECIPIENT.to_owned(),
        subject: "ご注文".to_owned(),
        paragraphs: vec![paragraph.to_owned()],
        ..Mail::default()
    }
}

async fn queue_mail(server: &TestServer, mail: Mail) {
    enqueue_mail(&mut server.state.pool.acquire().await.unwrap(), mail)
        .await
        .unwrap();
}

#[tokio::test]
async fn escapes_markup_in_html_part() {
    let server = TestServer::start().await;
    queue_mail(&server, create_mail("<b>𠮷田</b>")).await;
    let mail = server.inbox.take_mail(RECIPIENT, "ご注文").await;
    assert!(
        mail.html.contains("&#60;b&#62;𠮷田&#60;/b&#62;"),
        "{}",
        mail.html
    );
}

#[tokio::test]
async fn keeps_markup_literal_in_text_part() {
    let server = TestServer::start().await;
    queue_mail(&server, create_mail("<b>𠮷田</b>")).await;
    let mail = server.inbox.take_mail(RECIPIENT, "ご注文").await;
    assert_eq!(mail.text.lines().next(), Some("<b>𠮷田</b>"));
}

#[tokio::test]
async fn sends_attachment() {
    let server = TestServer::start().await;
    let attachment = MailAttachment {
        file_name: "note.txt".to_owned(),
        content_type: "text/plain".to_owned(),
        content: "content".to_owned(),
    };
    queue_mail(
        &server,
        Mail {
            attachment: Some(attachment),
            ..create_mail("text")
        },
    )
    .await;
    let mail = server.inbox.take_mail(RECIPIENT, "ご注文").await;
    assert_eq!(
        mail.attachments,
        [("note.txt".to_owned(), "content".to_owned())]
    );
}

#[tokio::test]
async fn sends_nothing_for_rolled_back_transaction() {
    let server = TestServer::start().await;
    let mut transaction = server.state.pool.begin().await.unwrap();
    enqueue_mail(&mut transaction, create_mail("text"))
        .await
        .unwrap();
    transaction.rollback().await.unwrap();
    assert!(server.list_delivered_mail().await.is_empty());
}

#[tokio::test]
async fn sends_mail_once_with_two_instances() {
    let server = TestServer::start().await;
    let _second_instance = server.start_second_instance().await;
    for _ in 0..30 {
        queue_mail(&server, create_mail("text")).await;
    }
    assert_eq!(server.list_delivered_mail().await.len(), 30);
}

#[tokio::test]
async fn delivers_queued_mail_after_smtp_outage() {
    let server = TestServer::start().await;
    server.inbox.set_available(false);
    queue_mail(&server, create_mail("text")).await;
    server.inbox.wait_for_refused_connections(3).await;
    server.inbox.set_available(true);
    assert_eq!(server.list_delivered_mail().await.len(), 1);
}

#[tokio::test]
async fn delivers_queued_mail_after_database_outage_longer_than_pool_timeout() {
    let (server, mut proxy) = TestServer::start_behind_proxy().await;
    server.inbox.set_available(false);
    queue_mail(&server, create_mail("text")).await;
    server.inbox.wait_for_refused_connections(1).await;

    proxy.begin_outage().await;
    // Each request waits for the pool timeout, so the outage outlasts the worker's too.
    for _ in 0..3 {
        server
            .anonymous
            .get("/health")
            .await
            .expect_problem(503, "service_unavailable");
    }
    proxy.end_outage();
    server.inbox.set_available(true);

    assert_eq!(server.list_delivered_mail().await.len(), 1);
}

#[tokio::test]
async fn delivers_mail_queued_behind_more_deferred_mail_than_worker_concurrency() {
    let server = TestServer::start().await;
    for _ in 0..40 {
        let mail = Mail {
            recipient: DEFERRED_RECIPIENT.to_owned(),
            ..create_mail("deferred")
        };
        queue_mail(&server, mail).await;
    }
    queue_mail(&server, create_mail("text")).await;
    let mail = server.inbox.take_mail(RECIPIENT, "ご注文").await;
    assert_eq!(mail.text.lines().next(), Some("text"));
}
