use serde_json::json;

use super::context::{TestContext, select_columns};
use super::fixtures::TOWN_FILE;
use crate::support::TestServer;

const IMPORT_PATH: &str = "/operator/uploads/postcodes";
const BUSINESS_ROW: &str = "13104,\"\",\"東京都庁\",\"東京都\",\"新宿区\",\"西新宿\",\"２丁目８－１\",\"1638001\",\"16001\",\"新宿\",0,0,0\r\n";

#[tokio::test]
async fn resolves_prefecture_and_deliverability() {
    let context = TestContext::start().await;
    for (postcode, prefecture, is_deliverable) in [
        ("100-0001", "東京都", true),
        ("001-0010", "北海道", true),
        ("656-0025", "兵庫県", true),
        ("900-0001", "沖縄県", true),
        ("100-2101", "東京都", false),
        ("952-0011", "新潟県", false),
        ("739-0588", "広島県", false),
    ] {
        let result = context
            .server
            .anonymous
            .get(&format!("/postcodes/{postcode}"))
            .await
            .expect_success();
        assert_eq!(
            select_columns(&result["candidates"], &["/prefecture", "/isDeliverable"]),
            json!([[prefecture, is_deliverable]])
        );
    }
}

#[tokio::test]
async fn lists_every_candidate_without_notes() {
    let context = TestContext::start().await;
    let result = context
        .server
        .anonymous
        .get("/postcodes/4980000")
        .await
        .expect_success();
    assert_eq!(
        select_columns(&result["candidates"], &["/city", "/town"]),
        json!([["桑名郡木曽岬町", ""], ["弥富市", ""]])
    );
}

#[tokio::test]
async fn reports_unknown_postcode() {
    let context = TestContext::start().await;
    context
        .server
        .anonymous
        .get("/postcodes/999-9999")
        .await
        .expect_problem(404, "postcode_not_found");
}

#[tokio::test]
async fn names_malformed_postcode() {
    let server = TestServer::start().await;
    server
        .anonymous
        .get("/postcodes/100")
        .await
        .expect_invalid_field("postcode");
}

#[tokio::test]
async fn reports_empty_table_as_configuration_error() {
    let server = TestServer::start().await;
    server
        .anonymous
        .get("/postcodes/1000001")
        .await
        .expect_problem(503, "postcodes_not_imported");
}

#[tokio::test]
async fn adds_business_postcodes_from_shift_jis_file() {
    let context = TestContext::start().await;
    let file = encoding_rs::SHIFT_JIS.encode(BUSINESS_ROW).0.into_owned();
    context
        .operator
        .post_file(IMPORT_PATH, file)
        .await
        .expect_success();
    let result = context
        .server
        .anonymous
        .get("/postcodes/163-8001")
        .await
        .expect_success();
    assert_eq!(result["candidates"][0]["prefecture"], "東京都");
    assert_eq!(
        context
            .operator
            .get("/operator/postcode-counts")
            .await
            .expect_success(),
        json!({ "townPostcodeCount": 8, "businessPostcodeCount": 1 })
    );
}

#[tokio::test]
async fn replaces_rows_of_reimported_postcode() {
    let context = TestContext::start().await;
    let file = TOWN_FILE.replace("\"千代田\"", "\"新町\"");
    let (first, second) = tokio::join!(
        context.operator.post_file(IMPORT_PATH, file.clone()),
        context.operator.post_file(IMPORT_PATH, file)
    );
    for response in [first, second] {
        response.expect_success();
    }
    let result = context
        .server
        .anonymous
        .get("/postcodes/1000001")
        .await
        .expect_success();
    assert_eq!(
        select_columns(&result["candidates"], &["/town"]),
        json!([["新町"]])
    );
}

#[tokio::test]
async fn keeps_every_town_of_postcode_that_spans_two_batches() {
    let server = TestServer::start().await;
    let rows =
        (0..5001).map(|index| format!("13101,,1000001,,,,東京都,千代田区,町{index},,,,,,\n"));
    let operator = server.sign_in_default_operator().await;
    operator
        .post_file(IMPORT_PATH, String::from_iter(rows))
        .await
        .expect_success();

    let result = server
        .anonymous
        .get("/postcodes/1000001")
        .await
        .expect_success();
    assert_eq!(result["candidates"].as_array().unwrap().len(), 5001);
}

#[tokio::test]
async fn refuses_whole_file_and_names_its_bad_row() {
    let server = TestServer::start().await;
    let operator = server.sign_in_default_operator().await;
    let response = operator
        .post_file(IMPORT_PATH, format!("{TOWN_FILE}13101,\"100"))
        .await;
    assert_eq!(
        response.expect_problem(422, "postcode_file_invalid")["parameters"],
        json!({ "rowNumber": 10, "cause": "columns" })
    );
    assert_eq!(
        operator
            .get("/operator/postcode-counts")
            .await
            .expect_success()["townPostcodeCount"],
        0
    );
}

#[tokio::test]
async fn refuses_empty_file() {
    let server = TestServer::start().await;
    let response = server
        .sign_in_default_operator()
        .await
        .post_file(IMPORT_PATH, "")
        .await;
    assert_eq!(
        response.expect_problem(422, "postcode_file_invalid")["parameters"]["cause"],
        "empty"
    );
}

#[tokio::test]
async fn imports_file_from_disk() {
    let server = TestServer::start().await;
    let path = concat!(
        env!("CARGO_MANIFEST_DIR"),
        "/tests/api/catalogue/data/utf_ken_all.csv"
    );
    let row_count = ruri_server::postcodes::import_postcode_file(&server.state.pool, path.as_ref())
        .await
        .unwrap();
    assert_eq!(row_count, 9);
    server
        .anonymous
        .get("/postcodes/1000001")
        .await
        .expect_success();
}
