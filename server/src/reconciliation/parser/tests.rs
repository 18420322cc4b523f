use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use serde_json::json;

use super::*;

const HEADER: &str = "日付,摘要,入金金額,出金金額,残高,メモ";
const COLUMNS: [&str; 4] = ["日付", "入金金額", "摘要", "残高"];

fn create_format(encoding: StatementEncoding, columns: [&str; 4]) -> StatementFormat {
    let [
        date_column,
        amount_column,
        description_column,
        balance_column,
    ] = columns.map(|name| name.parse().unwrap());
    StatementFormat {
        encoding,
        date_column,
        amount_column,
        description_column,
        balance_column,
        version: 1,
    }
}

fn parse_text(text: &str, columns: [&str; 4]) -> ApiResult<Vec<Transfer>> {
    let format = create_format(StatementEncoding::ShiftJis, columns);
    let rows = parse_statement(&encoding_rs::SHIFT_JIS.encode(text).0, &format)?;
    Ok(rows.into_iter().map(|row| row.transfer).collect())
}

fn parse_rows(rows: &str) -> ApiResult<Vec<Transfer>> {
    parse_text(&format!("{HEADER}\n{rows}"), COLUMNS)
}

fn create_expected_transfer() -> Transfer {
    Transfer {
        booked_date: "2026-09-07".parse().unwrap(),
        amount_jpy: Yen(192_800),
        description: "ヤマダ タロウ".to_owned(),
        balance_jpy: Some(Yen(1_000_000)),
        repeat_index: 0,
    }
}

#[track_caller]
fn assert_row_error(result: ApiResult<Vec<Transfer>>, code: Code, row_number: usize) {
    let error = result.unwrap_err();
    assert_eq!(
        (error.code, &error.parameters["rowNumber"]),
        (code.into(), &json!(row_number))
    );
}

#[test]
fn reads_mufg_layout_with_quoted_thousands() {
    let text = "日付,摘要,摘要内容,支払い金額,預かり金額,差引残高\n\
        2026/9/7,振込,ﾔﾏﾀﾞ ﾀﾛｳ,,\"192,800\",\"1,000,000\"\n\
        2026/9/8,手数料,,440,,\"999,560\"";
    let transfers = parse_text(text, ["日付", "預かり金額", "摘要内容", "差引残高"]);
    assert_eq!(transfers.unwrap(), [create_expected_transfer()]);
}

#[test]
fn reads_smbc_layout() {
    let text = "年月日,お引出し,お預入れ,お取り扱い内容,残高\n2026/9/7,,192800,ﾔﾏﾀﾞ　ﾀﾛｳ,1000000";
    let transfers = parse_text(text, ["年月日", "お預入れ", "お取り扱い内容", "残高"]);
    assert_eq!(transfers.unwrap(), [create_expected_transfer()]);
}

#[test]
fn reads_rakuten_layout_with_signed_amount() {
    let text = "取引日,入出金(円),残高(円),入出金先内容\n\
        20260906,-440,807200,手数料\n20260907,192800,1000000,ヤマダ　タロウ";
    let columns = ["取引日", "入出金（円）", "入出金先内容", "残高(円)"];
    assert_eq!(
        parse_text(text, columns).unwrap(),
        [create_expected_transfer()]
    );
}

#[test]
fn skips_total_note_and_repeated_header() {
    let rows = format!("{HEADER}\n20260907,ﾔﾏﾀﾞ ﾀﾛｳ,192800,,1000000,\n合計,,192800,,,\n以上");
    assert_eq!(parse_rows(&rows).unwrap(), [create_expected_transfer()]);
}

#[test]
fn numbers_rows_with_equal_contents() {
    let transfers = parse_rows(&"20260907,ﾔﾏﾀﾞ,50000,,,\n".repeat(2)).unwrap();
    assert_eq!(
        Vec::from_iter(transfers.iter().map(|row| row.repeat_index)),
        [0, 1]
    );
}

#[test]
fn counts_blank_lines_in_row_number_of_error() {
    let result = parse_rows("\r\n\r\n9/7/2026,ﾔﾏﾀﾞ,192800,,1000000,");
    assert_row_error(result, Code::StatementDateInvalid, 4);
}

#[test]
fn rejects_unreadable_amount() {
    let result = parse_rows("20260907,ﾔﾏﾀﾞ,19万,,1000000,");
    assert_row_error(result, Code::StatementAmountInvalid, 2);
}

#[test]
fn rejects_unquoted_thousands_separator() {
    let result = parse_rows("20260907,ﾔﾏﾀﾞ,192,800,,1000000,");
    assert_row_error(result, Code::StatementRowMalformed, 2);
}

#[test]
fn rejects_truncated_row() {
    assert_row_error(
        parse_rows("20260907,ﾔﾏﾀﾞ,192"),
        Code::StatementRowMalformed,
        2,
    );
}

#[test]
fn rejects_unclosed_quotation_mark() {
    let result = parse_rows("20260907,ﾔﾏﾀﾞ,1,,1,\"memo\n20260908,ｻﾄｳ,2,,3,\n");
    assert_row_error(result, Code::StatementRowMalformed, 2);
}

#[test]
fn rejects_file_in_other_encoding() {
    let format = create_format(StatementEncoding::Utf8, COLUMNS);
    let error = parse_statement(&encoding_rs::SHIFT_JIS.encode(HEADER).0, &format).unwrap_err();
    assert_eq!(
        error.detail,
        "row 1: \"UTF-8\" is not the encoding of this row"
    );
}

#[test]
fn names_missing_columns() {
    let error = parse_text("明細\n日付,摘要,お預入れ,残高", COLUMNS).unwrap_err();
    assert_eq!(error.parameters["columns"], "入金金額");
}

#[test]
fn rejects_row_over_column_limit() {
    let error = parse_rows(&",".repeat(100)).unwrap_err();
    assert_eq!(error.detail, "row 2 exceeds MAX_COLUMN_COUNT 100");
}

#[test]
fn rejects_file_over_row_limit() {
    let error = parse_rows(&"20260907,ﾔﾏﾀﾞ,1,,1,\n".repeat(20_000)).unwrap_err();
    assert_eq!(error.detail, "file exceeds MAX_STATEMENT_ROW_COUNT 20000");
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn reads_same_transfer_from_every_file_variant(
        day_offset in 0..3650u64,
        amount in 1..1_000_000_000i64,
        date_format in prop::sample::select(&["%Y/%-m/%-d", "%Y%m%d", "%Y-%m-%d", "%Y年%m月%d日"][..]),
        line_ending in prop::sample::select(&["\n", "\r\n", "\r"][..]),
        preamble in prop::sample::select(&["", "入出金明細\n", "口座番号,1234567\n\n"][..]),
        blank_rows in prop::sample::select(&["", "\n\n", ",,,,,\n"][..]),
        has_currency_format: bool,
        has_byte_order_mark: bool,
    ) {
        let booked_date = NaiveDate::from_ymd_opt(2024, 1, 1).unwrap() + chrono::Days::new(day_offset);
        let date = booked_date.format(date_format);
        let amount_text = if has_currency_format { format!("\"{}\"", Yen(amount)) } else { amount.to_string() };
        let text = format!("{preamble}{HEADER}\n{blank_rows}{date},ﾔﾏﾀﾞ ﾀﾛｳ,{amount_text},,1000000,\n{blank_rows}")
            .replace('\n', line_ending);
        let bytes = if has_byte_order_mark {
            format!("\u{feff}{text}").into_bytes()
        } else {
            encoding_rs::SHIFT_JIS.encode(&text).0.into_owned()
        };
        let rows = parse_statement(&bytes, &create_format(StatementEncoding::ShiftJis, COLUMNS)).unwrap();
        let expected = Transfer { booked_date, amount_jpy: Yen(amount), ..create_expected_transfer() };
        prop_assert_eq!(Vec::from_iter(rows.into_iter().map(|row| row.transfer)), [expected]);
    }

    #[test]
    fn returns_only_positive_amounts_or_client_error(rows in "[0-9,\"\n\r/.R¥ﾔ -]{0,120}") {
        match parse_rows(&rows) {
            Ok(transfers) => prop_assert!(transfers.iter().all(|row| row.amount_jpy > Yen::ZERO)),
            Err(error) => prop_assert_eq!(error.status, 422),
        }
    }
}
