use futures::future::join_all;
use serde_json::json;

use super::fixtures::*;
use crate::orders::fixtures::{SalesServer, get_totals, list_refunds, select_column};

#[tokio::test]
async fn credits_row_with_full_width_reference_number() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    assert_eq!(deposit.reference, "10000016");
    let row = create_row("ﾔﾏﾀﾞ ﾀﾛｳ１０００００１６", 50_000, 50_000);
    assert_eq!(import_rows(&server, &[&row]).await, json!(["matched"]));
    assert_eq!(
        get_totals(&deposit.purchase).await,
        json!(["confirmed", 50_000, 4_750_000])
    );
}

#[tokio::test]
async fn preview_reports_match_and_changes_nothing() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    let row = create_row(&deposit.reference, 50_000, 50_000);
    let report = upload_rows(&server, PREVIEW_PATH, &[&row])
        .await
        .expect_success();
    assert_eq!(report["rows"][0]["target"]["number"], "R100001");
    assert_eq!(list_rows(&server).await, json!([]));
    assert_eq!(get_totals(&deposit.purchase).await[0], "awaiting_deposit");
}

#[tokio::test]
async fn never_credits_row_by_name_and_amount() {
    let server = SalesServer::start().await;
    start_deposit(&server, "ヤマダ タロウ").await;
    assert_eq!(
        import_deposit_row(&server, "ﾔﾏﾀﾞ ﾀﾛｳ").await["status"],
        "unmatched"
    );
}

#[tokio::test]
async fn leaves_row_with_two_reference_numbers_unmatched() {
    let server = SalesServer::start().await;
    let first = start_deposit(&server, "ヤマダ タロウ").await;
    let second = start_deposit(&server, "ヤマダ ハナコ").await;
    let description = format!("{} {}", first.reference, second.reference);
    assert_eq!(
        import_deposit_row(&server, &description).await["status"],
        "unmatched"
    );
}

#[tokio::test]
async fn overlapping_file_credits_only_its_new_rows() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    let first_part = create_row(&deposit.reference, 25_000, 25_000);
    let second_part = create_row(&deposit.reference, 25_000, 50_000);
    import_rows(&server, &[&first_part]).await;
    let outcomes = import_rows(&server, &[&first_part, &second_part]).await;
    assert_eq!(outcomes, json!(["duplicate", "matched"]));
    assert_eq!(
        get_totals(&deposit.purchase).await,
        json!(["confirmed", 50_000, 4_750_000])
    );
}

#[tokio::test]
async fn recognizes_duplicate_in_another_spelling() {
    let server = SalesServer::start().await;
    import_rows(&server, &["20270401,ﾔﾏﾀﾞ ﾀﾛｳ,50000,,,"]).await;
    let outcomes = import_rows(&server, &["2027/4/1,ヤマダ　タロウ,\"50,000\",,,"]).await;
    assert_eq!(outcomes, json!(["duplicate"]));
}

#[tokio::test]
async fn leaves_repeated_row_of_one_file_unmatched() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    let row = create_row(&deposit.reference, 50_000, 50_000);
    assert_eq!(
        import_rows(&server, &[&row, &row]).await,
        json!(["matched", "unmatched"])
    );
}

#[tokio::test]
async fn concurrent_imports_credit_row_once() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    let row = create_row(&deposit.reference, 50_000, 50_000);
    let rows = [row.as_str()];
    let outcomes = join_all((0..8).map(|_| import_rows(&server, &rows))).await;
    assert_eq!(
        outcomes
            .iter()
            .filter(|outcome| outcome[0] == "matched")
            .count(),
        1
    );
    assert_eq!(get_totals(&deposit.purchase).await[1], 50_000);
}

#[tokio::test]
async fn transfer_after_cancellation_becomes_refund() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    deposit.purchase.cancel_order().await.expect_success();
    import_deposit_row(&server, &deposit.reference).await;
    assert_eq!(
        list_refunds(&deposit.purchase).await,
        json!([["to_decide", 50_000]])
    );
}

#[tokio::test]
async fn refuses_whole_file_with_one_unreadable_row() {
    let server = SalesServer::start().await;
    let rows = ["20270401,ﾔﾏﾀﾞ,50000,,50000,", "20270431,ｻﾄｳ,50000,,100000,"];
    let response = upload_rows(&server, IMPORT_PATH, &rows).await;
    let problem = response.expect_problem(422, "statement_date_invalid");
    assert_eq!(
        problem["parameters"],
        json!({ "rowNumber": 3, "value": "20270431" })
    );
    assert_eq!(list_rows(&server).await, json!([]));
}

#[tokio::test]
async fn refuses_row_dated_in_future() {
    let server = SalesServer::start().await;
    let response = upload_rows(&server, IMPORT_PATH, &["20270402,ﾔﾏﾀﾞ,1,,1,"]).await;
    response.expect_problem(422, "statement_date_out_of_range");
}

#[tokio::test]
async fn audits_import() {
    let server = SalesServer::start().await;
    import_deposit_row(&server, "ﾔﾏﾀﾞ").await;
    let entries = server.get_as_operator("/audit-entries?limit=1").await;
    let actions = select_column(&entries.expect_success()["items"], "action");
    assert_eq!(actions, json!(["import_statement"]));
}
