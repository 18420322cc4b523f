use serde_json::{Value, json};

use super::fixtures::*;
use crate::orders::fixtures::{SalesServer, get_totals, select_fields};

async fn list_candidates(server: &SalesServer, row: &Value, query: &str) -> Value {
    let path = get_row_path(row, &format!("candidates{query}"));
    let candidates = server.get_as_operator(&path).await.expect_success();
    let candidates = candidates.as_array().unwrap().iter();
    candidates
        .map(|candidate| candidate["payment"]["payerNameKana"].clone())
        .collect()
}

#[tokio::test]
async fn assignment_credits_payment() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    let row = import_deposit_row(&server, "ﾔﾏﾀﾞ ﾀﾛｳ").await;
    assign_row(&server, &row, &deposit.payment)
        .await
        .expect_success();
    assert_eq!(get_totals(&deposit.purchase).await[0], "confirmed");
}

#[tokio::test]
async fn concurrent_assignments_credit_one_order() {
    let server = SalesServer::start().await;
    let first = start_deposit(&server, "ヤマダ タロウ").await;
    let second = start_deposit(&server, "ヤマダ ハナコ").await;
    let row = import_deposit_row(&server, "ﾔﾏﾀﾞ").await;
    let (first_response, second_response) = server
        .run_in_lock_order(
            server.hold_locks("SELECT FROM orders FOR UPDATE").await,
            assign_row(&server, &row, &first.payment),
            assign_row(&server, &row, &second.payment),
        )
        .await;
    first_response.expect_success();
    second_response.expect_problem(409, "statement_row_changed");
    assert_eq!(get_totals(&second.purchase).await[1], 0);
}

#[tokio::test]
async fn refuses_assignment_to_unknown_payment() {
    let server = SalesServer::start().await;
    let row = import_deposit_row(&server, "ﾔﾏﾀﾞ").await;
    let response = assign_row(&server, &row, &json!({ "id": uuid::Uuid::nil() })).await;
    response.expect_problem(404, "not_found");
}

#[tokio::test]
async fn reversed_row_can_be_assigned_to_another_order() {
    let server = SalesServer::start().await;
    let mistaken = start_deposit(&server, "ヤマダ タロウ").await;
    let intended = start_deposit(&server, "サトウ キョウコ").await;
    let row = import_deposit_row(&server, &mistaken.reference).await;
    let entry = json!({ "id": row["ledgerEntryId"] });
    server.reverse_receipt(&entry).await.expect_success();
    assign_row(&server, &row, &intended.payment)
        .await
        .expect_success();
    assert_eq!(get_totals(&mistaken.purchase).await[0], "awaiting_deposit");
    assert_eq!(get_totals(&intended.purchase).await[0], "confirmed");
}

#[tokio::test]
async fn second_import_does_not_repeat_reversed_match() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    let row = import_deposit_row(&server, &deposit.reference).await;
    let entry = json!({ "id": row["ledgerEntryId"] });
    server.reverse_receipt(&entry).await.expect_success();
    assert_eq!(
        import_deposit_row(&server, &deposit.reference).await["status"],
        "unmatched"
    );
}

#[tokio::test]
async fn refuses_to_reopen_matched_row() {
    let server = SalesServer::start().await;
    let deposit = start_deposit(&server, "ヤマダ タロウ").await;
    let row = import_deposit_row(&server, &deposit.reference).await;
    let path = get_row_path(&row, "reopening");
    let response = server.post_as_operator(&path, json!({})).await;
    response.expect_problem(409, "statement_row_changed");
}

#[tokio::test]
async fn ignored_row_keeps_reason_and_leaves_unmatched_list() {
    let server = SalesServer::start().await;
    let path = get_row_path(&import_deposit_row(&server, "利息").await, "exclusion");
    let request = json!({ "reason": "Interest" });
    server
        .post_as_operator(&path, request)
        .await
        .expect_success();
    let fields = select_fields(&list_rows(&server).await[0], &["status", "ignoredReason"]);
    assert_eq!(fields, json!(["ignored", "Interest"]));
    let page = server
        .get_as_operator("/statement-rows?status=unmatched")
        .await;
    assert_eq!(page.expect_success()["items"], json!([]));
}

#[tokio::test]
async fn lists_candidate_with_same_name_first() {
    let server = SalesServer::start().await;
    start_deposit(&server, "サトウ キョウコ").await;
    start_deposit(&server, "ヤマダ タロウ").await;
    let row = import_deposit_row(&server, "ﾌﾘｺﾐ ｻﾄｳ ｷﾖｳｺ").await;
    let names = list_candidates(&server, &row, "").await;
    assert_eq!(names, json!(["サトウ キョウコ", "ヤマダ タロウ"]));
}

#[tokio::test]
async fn search_in_hiragana_finds_cancelled_order() {
    let server = SalesServer::start().await;
    start_deposit(&server, "ヤマダ タロウ").await;
    let deposit = start_deposit(&server, "サトウ キョウコ").await;
    deposit.purchase.cancel_order().await.expect_success();
    let row = import_deposit_row(&server, "ｻﾄｳ").await;
    let names = list_candidates(&server, &row, "?search=さとうきょうこ").await;
    assert_eq!(names, json!(["サトウ キョウコ"]));
}
