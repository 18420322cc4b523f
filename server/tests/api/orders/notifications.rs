use chrono::TimeDelta;
use serde_json::json;

use super::fixtures::SalesServer;
use crate::accounts::fixtures::LiveSocket;

#[tokio::test]
async fn mails_each_step_in_language_of_customer() {
    let server = SalesServer::start().await;
    server
        .buyer
        .put("/me/language", json!({ "language": "en" }))
        .await
        .expect_success();
    server.create_purchase("delivered").await;
    let mut subjects: Vec<_> = server
        .list_delivered_mail()
        .await
        .into_iter()
        .map(|mail| mail.subject)
        .collect();
    subjects.sort();
    assert_eq!(
        subjects,
        [
            "Choose your delivery date",
            "Please pay your deposit",
            "We have received your order",
            "We have received your payment",
            "We have received your payment",
            "Your balance is due",
            "Your car has been delivered",
            "Your delivery details are updated",
            "Your delivery is scheduled",
            "Your order is confirmed",
        ]
    );
}

#[tokio::test]
async fn addresses_customer_by_name() {
    let server = SalesServer::start().await;
    server.create_purchase("awaiting_signature").await;
    let text = &server.list_buyer_mail("").await[0];
    assert_eq!(text.lines().next(), Some("見本 太郎 様"));
}

#[tokio::test]
async fn sends_prepayment_notice_with_legal_items() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("balance_due").await;
    purchase.pay_by_transfer("balance", 2_000_000).await;
    let notices = server.list_buyer_mail("ご入金を確認しました").await;
    let text = notices
        .iter()
        .find(|text| text.contains("受領金額: ¥2,000,000"))
        .unwrap();
    for item in [
        "お申し込みを承諾",
        "受領金額の累計: ¥2,050,000",
        "受領日: 2027年4月1日",
        "商品: ミナモ コア",
        "お引き渡し時期: 代金全額",
        "販売業者: Ruri株式会社",
        "所在地: 〒100-0005",
        "電話番号: 0120-000-000",
    ] {
        assert!(text.contains(item), "{item} is missing from {text}");
    }
}

#[tokio::test]
async fn mails_transfer_details_once() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    purchase.start_transfer("deposit").await;
    purchase.start_transfer("deposit").await;
    let mail = server.list_buyer_mail("お振込先").await;
    assert_eq!(mail.len(), 1);
    assert!(
        mail[0].contains("振込依頼人名: 10000016 ミホン タロウ"),
        "{}",
        mail[0]
    );
}

#[tokio::test]
async fn completes_order_during_smtp_outage() {
    let server = SalesServer::start().await;
    server.inbox.set_available(false);
    let purchase = server.create_purchase("confirmed").await;
    assert_eq!(purchase.get_order().await["paidJpy"], 50_000);
}

#[tokio::test]
async fn reminds_of_balance_once_two_days_before_due_date() {
    let server = SalesServer::start().await;
    server.create_purchase("balance_due").await;
    for (delay_days, expected_count) in [(4, 0), (1, 1), (1, 1)] {
        server.clock.advance_by(TimeDelta::days(delay_days));
        tokio::join!(server.run_scheduled_tasks(), server.run_scheduled_tasks());
        assert_eq!(
            server.list_buyer_mail("お支払い期限のお知らせ").await.len(),
            expected_count
        );
    }
}

#[tokio::test]
async fn sends_no_reminder_for_paid_balance() {
    let server = SalesServer::start().await;
    server.create_purchase("paid_in_full").await;
    server.clock.advance_by(TimeDelta::days(6));
    server.run_scheduled_tasks().await;
    assert_eq!(
        server.list_buyer_mail("お支払い期限のお知らせ").await.len(),
        0
    );
}

#[tokio::test]
async fn reminds_of_delivery_once_at_nine_on_previous_day() {
    let server = SalesServer::start().await;
    server.create_purchase("delivery_scheduled").await;
    for (time, expected_count) in [
        ("2027-04-14T08:59:00+09:00", 0),
        ("2027-04-14T09:00:00+09:00", 1),
        ("2027-04-14T09:01:00+09:00", 1),
    ] {
        server.clock.set_time(time.parse().unwrap());
        server.run_scheduled_tasks().await;
        assert_eq!(server.list_buyer_mail("明日").await.len(), expected_count);
    }
}

#[tokio::test]
async fn announces_operator_change_on_websocket() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("confirmed").await;
    let mut socket = LiveSocket::connect(&server.buyer).await;
    purchase.register_vehicle().await.expect_success();
    assert_eq!(
        socket.receive_event().await,
        json!({ "type": "update", "topic": "orders" })
    );
}
