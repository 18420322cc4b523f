use sqlx::PgConnection;

use super::{RegistrationDocument, RegistrationDocumentKind};
use crate::error::ApiResult;
use crate::orders::Notice;
use crate::orders::mail::start_notice;
use crate::orders::model::Order;
use crate::settings::{Seller, load_setting};
use crate::state::AppState;

/// Adds the deadline of each document that the customer has to post, and the postal address.
pub async fn add_unsent_documents(
    connection: &mut PgConnection,
    mut notice: Notice,
    documents: &[RegistrationDocument],
) -> ApiResult<Notice> {
    let language = notice.language;
    for document in documents.iter().filter(|document| document.is_unsent()) {
        let (japanese, english) = match document.kind {
            RegistrationDocumentKind::SealCertificate => ("印鑑証明書", "Seal certificate"),
            RegistrationDocumentKind::PowerOfAttorney => ("委任状", "Power of attorney"),
            RegistrationDocumentKind::ParkingCertificate => {
                ("車庫証明", "Parking space certificate")
            }
        };
        let date = language.format_date(document.due_date);
        let deadline = language.select_text(format!("{date}までに投函"), format!("Post by {date}"));
        notice = notice.with_detail(japanese, english, deadline);
    }
    let Seller { name, address, .. } = load_setting(connection).await?;
    let recipient = language.select_text(
        format!("{}\n{}", address.ja, name.ja),
        format!("{}\n{}", name.en, address.en),
    );
    Ok(notice.with_detail("書類の送付先", "Post to", recipient))
}

pub async fn send_reminder(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
    documents: &[RegistrationDocument],
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    add_unsent_documents(connection, notice, documents)
        .await?
        .with_subject("登録書類のご提出期限のお知らせ", "A reminder about your registration documents")
        .with_paragraph(
            "お車の登録に必要な書類のご提出期限が近づいています。すでに投函済みの場合は、アプリで「送付済み」にしてください。",
            "We need the documents below to register your car. If you have posted them, please mark them as sent in the app.",
        )
        .send_notice(connection)
        .await
}

pub async fn send_return_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
    document: RegistrationDocument,
    reason: &str,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    add_unsent_documents(connection, notice, &[document])
        .await?
        .with_detail("理由", "Reason", reason)
        .with_subject("登録書類の再提出のお願い", "Please send a document again")
        .with_paragraph(
            "下記の書類は、お車の登録に使用できませんでした。お手数をおかけしますが、あらためてお送りください。",
            "We cannot use the document below to register your car. We are sorry to ask you to send it again.",
        )
        .send_notice(connection)
        .await
}

pub async fn send_completion_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    notice
        .with_subject("登録書類をすべて受領しました", "We have all your registration documents")
        .with_paragraph(
            "書類をお送りいただき、ありがとうございました。お車の登録が完了しましたら、あらためてご連絡いたします。",
            "Thank you for sending them. We will write again when your car is registered.",
        )
        .send_notice(connection)
        .await
}
