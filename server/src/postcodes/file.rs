//! Reads Japan Post's utf_ken_all.csv (towns, UTF-8) and JIGYOSYO.CSV (businesses, Shift_JIS).

use encoding_rs::{SHIFT_JIS, UTF_8};
use serde::Serialize;

use crate::catalogue::CatalogueErrorCode;
use crate::csv_files::{read_rows, split_lines};
use crate::error::{ApiError, ApiResult};
use crate::input::{PREFECTURES, has_digits};

const TOWN_FILE_COLUMN_COUNT: usize = 15;
const BUSINESS_FILE_COLUMN_COUNT: usize = 13;
/// utf_ken_all.csv has about 125,000 rows.
const MAX_POSTCODE_ROW_COUNT: usize = 200_000;

#[derive(Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct PostcodeRow {
    pub postcode: String,
    pub municipality_code: String,
    pub prefecture: &'static str,
    pub city: String,
    pub town: String,
    pub is_business: bool,
}

#[derive(Clone, Copy, Serialize)]
#[serde(rename_all = "snake_case")]
enum Cause {
    Empty,
    TooManyRows,
    Encoding,
    Columns,
    Postcode,
    MunicipalityCode,
    Address,
}

/// Refuses the whole file at its first unreadable row.
pub fn parse_postcode_file(bytes: &[u8]) -> ApiResult<Vec<PostcodeRow>> {
    let encoding = if str::from_utf8(bytes).is_ok() {
        UTF_8
    } else {
        SHIFT_JIS
    };
    let (text, _, _) = encoding.decode(bytes);
    if let Some((row_number, _)) = split_lines(&text).nth(MAX_POSTCODE_ROW_COUNT) {
        return Err(create_file_error(row_number, Cause::TooManyRows));
    }
    let mut rows = Vec::new();
    for (row_number, cells) in read_rows(&text) {
        let create_error = |cause| create_file_error(row_number, cause);
        let cells = cells.map_err(|_| create_error(Cause::Columns))?;
        if cells.iter().any(|cell| !cell.trim().is_empty()) {
            rows.push(parse_row(&cells).map_err(create_error)?);
        }
    }
    if rows.is_empty() {
        return Err(create_file_error(1, Cause::Empty));
    }
    Ok(rows)
}

fn parse_row(cells: &[String]) -> Result<PostcodeRow, Cause> {
    let (postcode_index, address_index, is_business) = match cells.len() {
        TOWN_FILE_COLUMN_COUNT => (2, 6, false),
        BUSINESS_FILE_COLUMN_COUNT => (7, 3, true),
        _ => return Err(Cause::Columns),
    };
    let (municipality_code, postcode) = (cells[0].trim(), cells[postcode_index].trim());
    let [prefecture, city, town] = [0, 1, 2].map(|offset| cells[address_index + offset].trim());
    if [prefecture, city, town]
        .iter()
        .any(|text| text.contains(char::REPLACEMENT_CHARACTER))
    {
        return Err(Cause::Encoding);
    }
    if !has_digits(postcode, 7) {
        return Err(Cause::Postcode);
    }
    if !has_digits(municipality_code, 5) {
        return Err(Cause::MunicipalityCode);
    }
    // The first two digits of a municipality code are its prefecture's number.
    let expected_prefecture = municipality_code[..2]
        .parse::<usize>()
        .ok()
        .and_then(|number| PREFECTURES.get(number.checked_sub(1)?));
    let prefecture = expected_prefecture
        .filter(|&&name| name == prefecture)
        .ok_or(Cause::Address)?;
    if city.is_empty() || city.contains('\0') || town.contains('\0') {
        return Err(Cause::Address);
    }
    Ok(PostcodeRow {
        postcode: postcode.to_owned(),
        municipality_code: municipality_code.to_owned(),
        prefecture,
        city: city.to_owned(),
        town: remove_town_notes(town).to_owned(),
        is_business,
    })
}

/// Returns an empty string if the column holds a note or a list instead of one town.
fn remove_town_notes(column: &str) -> &str {
    let town = column.split_once('（').map_or(column, |(town, _)| town);
    // 一円 alone is a real town in 滋賀県. After a municipality's name it means "all of it".
    let is_note = town.ends_with("場合") || (town.ends_with("一円") && town != "一円");
    if is_note || town.contains(['、', '〜', '～', '）']) {
        ""
    } else {
        town
    }
}

fn create_file_error(row_number: usize, cause: Cause) -> ApiError {
    let description = match cause {
        Cause::Empty => "the file has no rows",
        Cause::TooManyRows => {
            &format!("the file exceeds MAX_POSTCODE_ROW_COUNT {MAX_POSTCODE_ROW_COUNT}")
        }
        Cause::Encoding => "the text is neither UTF-8 nor Shift_JIS",
        Cause::Columns => {
            "expected the 15 comma-separated columns of utf_ken_all.csv or the 13 of JIGYOSYO.CSV, unzipped and without a header"
        }
        Cause::Postcode => {
            "the postcode does not have 7 digits; a spreadsheet may have removed leading zeros"
        }
        Cause::MunicipalityCode => {
            "the municipality code does not have 5 digits; a spreadsheet may have removed a leading zero"
        }
        Cause::Address => {
            "the city is missing, or the prefecture does not match the municipality code"
        }
    };
    ApiError::unprocessable(
        CatalogueErrorCode::PostcodeFileInvalid,
        "file",
        format!("row {row_number}: {description}"),
    )
    .with_parameter("rowNumber", row_number)
    .with_parameter("cause", cause)
}

#[cfg(test)]
mod tests {
    use super::*;

    const TOWN_ROW: &str = r#"01101,"001  ","0010010","ホッカイドウ","サッポロシキタク","キタ１０ジョウニシ","北海道","札幌市北区","北十条西（１〜４丁目）",1,0,1,0,0,0"#;

    #[test]
    fn removes_notes_from_town() {
        for (column, expected) in [
            ("以下に掲載がない場合", ""),
            ("三田市の次に番地がくる場合", ""),
            ("小菅村の次に６６４番地以降がくる場合", ""),
            ("直島町一円", ""),
            ("一円", "一円"),
            ("宮島町（網之浦）", "宮島町"),
            ("井道、奥井道、内井道", ""),
            ("千代田", "千代田"),
        ] {
            assert_eq!(remove_town_notes(column), expected);
        }
    }

    #[test]
    fn reads_same_row_with_bom_crlf_and_blank_rows() {
        let rows =
            parse_postcode_file(format!("\u{FEFF}\r\n{TOWN_ROW}\r\n,,,\r\n").as_bytes()).unwrap();
        let expected = PostcodeRow {
            postcode: "0010010".to_owned(),
            municipality_code: "01101".to_owned(),
            prefecture: "北海道",
            city: "札幌市北区".to_owned(),
            town: "北十条西".to_owned(),
            is_business: false,
        };
        assert_eq!(rows, [expected]);
    }

    #[test]
    fn rejects_file_over_row_limit() {
        let text = "\n".repeat(200_000) + TOWN_ROW;
        assert_eq!(
            parse_postcode_file(text.as_bytes()).unwrap_err().detail,
            "row 200001: the file exceeds MAX_POSTCODE_ROW_COUNT 200000"
        );
    }

    #[test]
    fn names_row_whose_postcode_lost_leading_zeros() {
        let text = format!(
            "{TOWN_ROW}\r\n\r\n{}\r\n",
            TOWN_ROW.replace("0010010", "10010")
        );
        assert_eq!(
            parse_postcode_file(text.as_bytes()).unwrap_err().detail,
            "row 3: the postcode does not have 7 digits; a spreadsheet may have removed leading zeros"
        );
    }
}
