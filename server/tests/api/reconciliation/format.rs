use serde_json::{Value, json};

use super::fixtures::PREVIEW_PATH;
use crate::support::TestServer;

const FORMAT_PATH: &str = "/operator/statement-format";

fn create_format() -> Value {
    json!({
        "encoding": "utf8", "dateColumn": "取引日", "amountColumn": "入出金(円)",
        "descriptionColumn": "入出金先内容", "balanceColumn": "残高(円)", "version": 1,
    })
}

#[tokio::test]
async fn reads_statement_in_saved_format() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    operator
        .put(FORMAT_PATH, create_format())
        .await
        .expect_success();
    let statement = "取引日,入出金(円),残高(円),入出金先内容\n20270331,192800,192800,ヤマダ";
    let report = operator.post_file(PREVIEW_PATH, statement).await;
    assert_eq!(report.expect_success()["rows"][0]["amountJpy"], 192_800);
}

#[tokio::test]
async fn refuses_format_with_stale_version() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    operator
        .put(FORMAT_PATH, create_format())
        .await
        .expect_success();
    let response = operator.put(FORMAT_PATH, create_format()).await;
    response.expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn refuses_one_column_for_two_fields() {
    let server = TestServer::start().await;
    let mut format = create_format();
    format["balanceColumn"] = json!("入出金（円）");
    let operator = server.sign_in_default_operator().await;
    let response = operator.put(FORMAT_PATH, format).await;
    let problem = response.expect_problem(422, "statement_column_repeated");
    assert_eq!(problem["field"], "balanceColumn");
}
