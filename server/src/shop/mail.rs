//! The payments module sends the transfer details, and the notice that confirms a paid order.

use sqlx::PgConnection;

use super::model::{Shipment, ShopOrder, ShopOrderStatus};
use crate::error::ApiResult;
use crate::orders::{Actor, Cause, Notice};
use crate::state::AppState;

/// `order` is as it was before `shipment` was stored.
pub async fn send_shipment_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &ShopOrder,
    shipment: &Shipment,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    let notice = match order.status {
        ShopOrderStatus::Shipped => notice
            .with_subject("お問い合わせ番号の訂正", "A correction to your tracking number")
            .with_paragraph(
                "先にお知らせした配送情報に誤りがございました。正しくは下記のとおりです。",
                "The shipping details that we sent you were wrong. These are the correct ones.",
            ),
        _ => notice
            .with_subject("商品を発送しました", "Your order has shipped")
            .with_paragraph(
                "ご注文の商品を発送しました。配送状況は、お問い合わせ番号で配送業者にご確認いただけます。",
                "Your goods are on their way. You can follow them with the carrier, using the tracking number.",
            ),
    };
    let destination = &order.destination;
    notice
        .with_detail("配送業者", "Carrier", &shipment.carrier)
        .with_detail(
            "お問い合わせ番号",
            "Tracking number",
            shipment.tracking_number.as_str(),
        )
        .with_detail("お受取人", "Recipient", &destination.recipient_name)
        .with_detail("お届け先", "Address", destination.address.format_line())
        .send_notice(connection)
        .await
}

pub async fn send_delivery_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &ShopOrder,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    notice
        .with_subject("商品をお届けしました", "Your order has been delivered")
        .with_paragraph(
            "お買い上げありがとうございました。万一、商品に不具合がございましたら、サポートまでご連絡ください。",
            "Thank you for shopping with Ruri. If anything is wrong with your goods, please contact support.",
        )
        .send_notice(connection)
        .await
}

pub async fn send_cancellation_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &ShopOrder,
    cause: Cause<'_>,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    let notice = notice.with_subject(
        "ショップのご注文をキャンセルしました",
        "Your shop order is cancelled",
    );
    let mut notice = match cause.actor {
        Actor::System => notice.with_paragraph(
            "期限までにお支払いのお手続きがなかったため、下記のご注文をキャンセルしました。ショップからあらためてご注文いただけます。",
            "We cancelled the order below because its payment was not started in time. You can order again in the Shop.",
        ),
        _ => notice.with_paragraph(
            "下記のご注文をキャンセルしました。お支払い済みの代金がある場合は、ご返金について別途ご連絡いたします。",
            "The order below is cancelled. If you have paid anything, we will write to you about its refund.",
        ),
    };
    if let Some(reason) = cause.reason {
        notice = notice.with_detail("理由", "Reason", reason);
    }
    notice.send_notice(connection).await
}

async fn start_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &ShopOrder,
) -> ApiResult<Option<Notice>> {
    order
        .to_payment_target()
        .start_notice(state, connection)
        .await
}
