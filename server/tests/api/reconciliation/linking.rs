//! Rows of transfers that an operator has already recorded by hand.

use serde_json::json;

use super::fixtures::*;
use crate::orders::fixtures::{SalesServer, get_totals};

async fn record_deposit<'a>(server: &'a SalesServer, name_kana: &str) -> PendingDeposit<'a> {
    let deposit = start_deposit(server, name_kana).await;
    deposit
        .purchase
        .record_transfer(&deposit.payment, 50_000)
        .await;
    deposit
}

#[tokio::test]
async fn links_row_with_reference_number_without_crediting() {
    let server = SalesServer::start().await;
    let deposit = record_deposit(&server, "ヤマダ タロウ").await;
    assert_eq!(
        import_deposit_row(&server, &deposit.reference).await["status"],
        "linked"
    );
    assert_eq!(get_totals(&deposit.purchase).await[1], 50_000);
}

#[tokio::test]
async fn links_only_row_with_date_and_amount_of_receipt() {
    let server = SalesServer::start().await;
    record_deposit(&server, "ヤマダ タロウ").await;
    assert_eq!(
        import_deposit_row(&server, "ｶ)ﾐﾎﾝｼﾖｳｼﾞ").await["status"],
        "linked"
    );
}

#[tokio::test]
async fn links_receipt_to_one_row_only() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    deposit
        .purchase
        .record_transfer(&deposit.payment, 25_000)
        .await;
    let first_part = create_row(&deposit.reference, 25_000, 25_000);
    let second_part = create_row(&deposit.reference, 25_000, 50_000);
    assert_eq!(
        import_rows(&server, &[&first_part]).await,
        json!(["linked"])
    );
    assert_eq!(
        import_rows(&server, &[&second_part]).await,
        json!(["matched"])
    );
}

#[tokio::test]
async fn credits_equal_deposit_with_another_reference_number() {
    let server = SalesServer::start().await;
    record_deposit(&server, "ヤマダ タロウ").await;
    let other = start_deposit(&server, "サトウ キョウコ").await;
    assert_eq!(
        import_deposit_row(&server, &other.reference).await["status"],
        "matched"
    );
}

#[tokio::test]
async fn chooses_between_equal_rows_by_payer_name() {
    let server = SalesServer::start().await;
    record_deposit(&server, "サトウ キョウコ").await;
    let other_row = create_row("ﾔﾏﾀﾞ ﾀﾛｳ", 50_000, 50_000);
    let payer_row = create_row("ｻﾄｳ ｷﾖｳｺ", 50_000, 100_000);
    let outcomes = import_rows(&server, &[&other_row, &payer_row]).await;
    assert_eq!(outcomes, json!(["unmatched", "linked"]));
}

#[tokio::test]
async fn links_neither_of_two_equally_likely_rows() {
    let server = SalesServer::start().await;
    record_deposit(&server, "サトウ キョウコ").await;
    let first_row = create_row("ﾔﾏﾀﾞ ﾀﾛｳ", 50_000, 50_000);
    let second_row = create_row("ｽｽﾞｷ ﾊﾅｺ", 50_000, 100_000);
    let outcomes = import_rows(&server, &[&first_row, &second_row]).await;
    assert_eq!(outcomes, json!(["unmatched", "unmatched"]));
}

#[tokio::test]
async fn links_row_to_neither_of_two_equally_likely_receipts() {
    let server = SalesServer::start().await;
    record_deposit(&server, "サトウ キョウコ").await;
    record_deposit(&server, "スズキ ハナコ").await;
    let row = import_deposit_row(&server, "ﾔﾏﾀﾞ ﾀﾛｳ").await;
    assert_eq!(row["status"], "unmatched");
}

/// Comparing every row with every other would take hours.
#[tokio::test]
async fn previews_largest_file_whose_rows_all_fit_one_receipt() {
    let server = SalesServer::start().await;
    record_deposit(&server, "サトウ キョウコ").await;
    let row = create_row("ｻﾄｳ ｷﾖｳｺ", 50_000, 50_000);
    let report = upload_rows(&server, PREVIEW_PATH, &vec![row.as_str(); 19_999]).await;
    assert_eq!(
        report.expect_success()["rows"][19_998]["outcome"],
        "unmatched"
    );
}

#[tokio::test]
async fn never_links_reversed_receipt() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    let entry = deposit
        .purchase
        .record_transfer(&deposit.payment, 50_000)
        .await;
    server.reverse_receipt(&entry).await.expect_success();
    assert_eq!(
        import_deposit_row(&server, &deposit.reference).await["status"],
        "matched"
    );
}

#[tokio::test]
async fn assigning_row_recorded_after_its_import_only_links_it() {
    let server = SalesServer::start().await;
    let row = import_deposit_row(&server, "ﾔﾏﾀﾞ ﾀﾛｳ").await;
    let deposit = record_deposit(&server, "ヤマダ タロウ").await;
    assign_row(&server, &row, &deposit.payment)
        .await
        .expect_success();
    assert_eq!(list_rows(&server).await[0]["status"], "linked");
    assert_eq!(get_totals(&deposit.purchase).await[1], 50_000);
}

#[tokio::test]
async fn reopening_linked_row_keeps_receipt() {
    let server = SalesServer::start().await;
    let deposit = record_deposit(&server, "ヤマダ タロウ").await;
    let path = get_row_path(&import_deposit_row(&server, "ｻﾄｳ").await, "reopening");
    server
        .post_as_operator(&path, json!({}))
        .await
        .expect_success();
    assert_eq!(list_rows(&server).await[0]["status"], "unmatched");
    assert_eq!(get_totals(&deposit.purchase).await[1], 50_000);
}

/// Records the deposit on 2 April, a day after the date of the test statements.
async fn record_deposit_a_day_late(server: &SalesServer) -> PendingDeposit<'_> {
    server.clock.advance_by(chrono::TimeDelta::days(1));
    record_deposit(server, "ヤマダ タロウ").await
}

#[tokio::test]
async fn never_credits_row_whose_amount_was_recorded_under_another_date() {
    let server = SalesServer::start().await;
    let deposit = record_deposit_a_day_late(&server).await;
    let row = import_deposit_row(&server, &deposit.reference).await;
    assert_eq!(row["status"], "unmatched");
    assert_eq!(get_totals(&deposit.purchase).await[1], 50_000);
}

#[tokio::test]
async fn assigning_row_recorded_under_another_date_only_links_it() {
    let server = SalesServer::start().await;
    let deposit = record_deposit_a_day_late(&server).await;
    let row = import_deposit_row(&server, &deposit.reference).await;
    let response = assign_row(&server, &row, &deposit.payment).await;
    response.expect_success();
    assert_eq!(list_rows(&server).await[0]["status"], "linked");
    assert_eq!(get_totals(&deposit.purchase).await[1], 50_000);
}
