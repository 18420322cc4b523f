use chrono::NaiveDate;
use sqlx::PgConnection;

use super::aggregate::load_aggregate;
use super::model::{BALANCE_PERIOD, OFFER_PERIOD, Order};
use super::registration_documents::add_unsent_documents;
use super::{Actor, Cause, Notice, OrderStatus};
use crate::clock::to_business_date;
use crate::error::ApiResult;
use crate::money::Yen;
use crate::state::AppState;

pub async fn send_status_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
    cause: Cause<'_>,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    let language = notice.language;
    let format_deadline =
        |period| language.format_date(to_business_date(order.status_changed_at + period));
    let notice = match order.status {
        OrderStatus::AwaitingSignature => notice
            .with_subject("ご注文を受け付けました", "We have received your order")
            .with_paragraph(
                "ご注文ありがとうございます。アプリで契約内容をご確認のうえ、ご署名ください。期限を過ぎると、ご注文は自動的にキャンセルとなります。",
                "Thank you for your order. Please read and sign the contract in the app. An order that is not signed in time is cancelled.",
            )
            .with_detail("お支払い総額", "Total", order.total_jpy)
            .with_detail("ご署名期限", "Sign by", format_deadline(OFFER_PERIOD)),
        OrderStatus::AwaitingDeposit => notice
            .with_subject("申込金のお支払いのお願い", "Please pay your deposit")
            .with_paragraph(
                "ご署名ありがとうございます。申込金のお支払いをもって、ご成約となります。",
                "Thank you for signing. Your order is confirmed once the deposit is paid.",
            )
            .with_detail("申込金", "Deposit", order.deposit_jpy)
            .with_detail("お支払い期限", "Pay by", format_deadline(OFFER_PERIOD)),
        OrderStatus::Confirmed => describe_confirmation(connection, notice, order).await?,
        OrderStatus::BalanceDue => notice
            .with_subject("残金のお支払いのお願い", "Your balance is due")
            .with_paragraph(
                "お車の登録が完了しました。アプリから残金をお支払いください。",
                "Your car is registered. Please pay the balance in the app.",
            )
            .with_detail("残金", "Balance", order.get_balance())
            .with_detail("お支払い期限", "Pay by", format_deadline(BALANCE_PERIOD)),
        OrderStatus::PaidInFull => notice
            .with_subject("納車希望日をお選びください", "Choose your delivery date")
            .with_paragraph(
                "代金のお支払いがすべて完了しました。アプリで納車先とご希望の日時をお選びください。",
                "Your car is paid in full. In the app, please choose the address and date of your delivery.",
            ),
        OrderStatus::DeliveryScheduled => add_reason(add_delivery(notice, order), cause)
            .with_subject("納車日が決まりました", "Your delivery is scheduled")
            .with_paragraph(
                "下記の日時にお車をお届けいたします。",
                "We will deliver your car at the time below.",
            ),
        OrderStatus::Delivered => notice
            .with_subject("納車が完了しました", "Your car has been delivered")
            .with_paragraph(
                "Ruriをお選びいただき、ありがとうございました。適格請求書はアプリでご確認いただけます。どうぞ安全にドライブをお楽しみください。",
                "Thank you for choosing Ruri. Your qualified invoice is in the app. We hope you enjoy every drive.",
            ),
        OrderStatus::Cancelled => describe_cancellation(notice, cause),
    };
    notice.send_notice(connection).await
}

async fn describe_confirmation(
    connection: &mut PgConnection,
    notice: Notice,
    order: &Order,
) -> ApiResult<Notice> {
    let aggregate = load_aggregate(connection, order.id).await?;
    let window = aggregate
        .get_delivery_window()?
        .format_dates(notice.language);
    let notice = notice
        .with_subject("ご成約ありがとうございます", "Your order is confirmed")
        .with_paragraph(
            "お車の準備を始めます。登録に必要な書類をご郵送ください。取得方法はアプリでご案内しています。登録が完了しましたら、残金のお支払いをご案内いたします。",
            "We will now prepare your car. Please post the documents that we need to register it; the app explains how to get each one. We will ask for the balance once it is registered.",
        )
        .with_detail("納車予定時期", "Estimated delivery", window);
    add_unsent_documents(connection, notice, &aggregate.registration_documents).await
}

fn describe_cancellation(notice: Notice, cause: Cause<'_>) -> Notice {
    let notice = notice.with_subject("ご注文をキャンセルしました", "Your order is cancelled");
    if cause.actor == Actor::System {
        return notice.with_paragraph(
            "期限までにご署名または申込金のお手続きがなかったため、ご注文をキャンセルしました。お見積もりからあらためてご注文いただけます。",
            "We cancelled this order because it was not signed, or its deposit not started, in time. You can order again from your quote.",
        );
    }
    add_reason(notice, cause).with_paragraph(
        "下記のご注文をキャンセルしました。お支払い済みの代金がある場合は、ご返金について別途ご連絡いたします。",
        "The order below is cancelled. If you have paid anything, we will write to you about its refund.",
    )
}

pub async fn send_delivery_change_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    add_delivery(notice, order)
        .with_subject(
            "納車情報を更新しました",
            "Your delivery details are updated",
        )
        .with_paragraph(
            "納車について、下記の内容で承りました。",
            "We have noted the following for your delivery.",
        )
        .send_notice(connection)
        .await
}

pub async fn send_balance_reminder(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
    due_jpy: Yen,
    due_date: NaiveDate,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    let due_date = notice.language.format_date(due_date);
    notice
        .with_subject("残金のお支払い期限のお知らせ", "A reminder about your balance")
        .with_paragraph(
            "残金のご入金がまだ確認できておりません。行き違いでお振り込み済みの場合は、ご容赦ください。",
            "We have not yet received your balance. If you have just transferred it, please ignore this message.",
        )
        .with_detail("お支払い残額", "Amount due", due_jpy)
        .with_detail("お支払い期限", "Pay by", due_date)
        .send_notice(connection)
        .await
}

pub async fn send_delivery_reminder(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    add_delivery(notice, order)
        .with_subject("明日、お車をお届けします", "Your car arrives tomorrow")
        .with_paragraph(
            "明日、下記のとおりお伺いいたします。お立ち会いのうえ、アプリのチェックリストでお車をご確認ください。",
            "We will bring your car tomorrow. Please be there to receive it, and check it with the list in the app.",
        )
        .send_notice(connection)
        .await
}

pub async fn start_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
) -> ApiResult<Option<Notice>> {
    let target = order.to_payment_target();
    target.start_notice(state, connection).await
}

fn add_delivery(mut notice: Notice, order: &Order) -> Notice {
    let language = notice.language;
    if let Some(date) = order.delivery_date {
        let (japanese, english) = match order.status {
            OrderStatus::DeliveryScheduled => ("納車日", "Delivery date"),
            _ => ("納車希望日", "Preferred date"),
        };
        notice = notice.with_detail(japanese, english, language.format_date(date));
    }
    match &order.delivery {
        Some(delivery) => notice
            .with_detail("時間帯", "Time", delivery.band.get_label(language))
            .with_detail("納車先", "Address", delivery.address.format_line())
            .with_detail("ご連絡先", "Contact phone", &delivery.phone),
        None => notice,
    }
}

fn add_reason(notice: Notice, cause: Cause<'_>) -> Notice {
    match cause.reason {
        Some(reason) => notice.with_detail("理由", "Reason", reason),
        None => notice,
    }
}
