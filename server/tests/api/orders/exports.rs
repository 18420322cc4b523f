use chrono::TimeDelta;
use reqwest::Method;
use ruri_dev::api_client::get_id;

use super::fixtures::{SalesServer, save_profile};

/// Reads the bytes, because decoding a response as text removes its byte order mark.
async fn download_lines(server: &SalesServer, path: &str) -> Vec<String> {
    let operator = server.sign_in_default_operator().await;
    let response = operator
        .build_request(Method::GET, path)
        .send()
        .await
        .unwrap();
    let text = String::from_utf8(response.bytes().await.unwrap().to_vec()).unwrap();
    let content = text.strip_prefix('\u{FEFF}').unwrap();
    content
        .split_terminator("\r\n")
        .map(str::to_owned)
        .collect()
}

#[tokio::test]
async fn exports_filtered_orders_and_keeps_formula_as_text() {
    let server = SalesServer::start().await;
    server.create_purchase("awaiting_signature").await;
    save_profile(&server.buyer, "=SUM(1,2)", "ミホン", "090-1234-5678").await;
    server.create_purchase("confirmed").await;
    assert_eq!(
        download_lines(&server, "/operator/orders/export?status=confirmed").await,
        [
            "注文番号,注文日,状態,氏名,フリガナ,電話番号,メールアドレス,車両,支払総額,入金額,車台番号,納車日,納車先",
            "R100002,2027-04-01,成約,\"'=SUM(1,2)\",ミホン,090-1234-5678,buyer@example.com,ミナモ コア,4800000,50000,,,",
        ]
    );
}

#[tokio::test]
async fn exports_ledger_entries_of_inclusive_date_range() {
    let server = SalesServer::start().await;
    let purchase = server.create_purchase("awaiting_deposit").await;
    let payment = purchase.start_transfer("deposit").await;
    let mut entries = Vec::new();
    for amount_jpy in [1, 2, 3, 4] {
        entries.push(purchase.record_transfer(&payment, amount_jpy).await);
        server.clock.advance_by(TimeDelta::days(1));
    }
    let lines = download_lines(
        &server,
        "/operator/ledger-entries/export?fromDate=2027-04-02&toDate=2027-04-03",
    )
    .await;
    assert_eq!(
        lines[1..],
        [
            format!(
                "2027-04-02,入金,2,R100001,申込金,ミホン タロウ,10000016,手入力,,{}",
                get_id(&entries[1])
            ),
            format!(
                "2027-04-03,入金,3,R100001,申込金,ミホン タロウ,10000016,手入力,,{}",
                get_id(&entries[2])
            ),
        ]
    );
}

#[tokio::test]
async fn exports_every_entry_of_ledger_longer_than_one_batch() {
    let server = SalesServer::start().await;
    server.create_purchase("confirmed").await;
    let insertion = "INSERT INTO ledger_entries (id, payment_id, kind, amount_jpy, booked_date, source, created_at)
                     SELECT gen_random_uuid(), id, 'receipt', 1, '2027-04-01', 'operator', now()
                     FROM payments, generate_series(1, 2500)";
    sqlx::query(insertion)
        .execute(&server.state.pool)
        .await
        .unwrap();
    let lines = download_lines(
        &server,
        "/operator/ledger-entries/export?fromDate=2027-04-01&toDate=2027-04-01",
    )
    .await;
    assert_eq!(lines[1..].len(), 2501);
}

#[tokio::test]
async fn refuses_reversed_date_range() {
    let server = SalesServer::start().await;
    server
        .get_as_operator("/ledger-entries/export?fromDate=2027-04-02&toDate=2027-04-01")
        .await
        .expect_invalid_field("fromDate");
}
