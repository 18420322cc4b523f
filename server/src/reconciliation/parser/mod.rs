//! Reads a bank's CSV. A file is accepted or refused whole.

#[cfg(test)]
mod tests;

use std::borrow::Cow;
use std::cmp::max_by_key;
use std::collections::HashMap;

use chrono::NaiveDate;
use unicode_normalization::UnicodeNormalization;

use super::ReconciliationErrorCode as Code;
use super::cells::{is_blank_amount, parse_amount, parse_date};
use super::format::{StatementEncoding, StatementFormat};
use crate::csv_files::{CsvRowError, read_rows, split_lines};
use crate::error::{ApiError, ApiResult};
use crate::input::create_match_key;
use crate::money::Yen;

const MAX_STATEMENT_ROW_COUNT: usize = 20_000;
const MAX_DESCRIPTION_LENGTH: usize = 200;
const MAX_QUOTED_VALUE_LENGTH: usize = 40;
const TOTAL_LABELS: [&str; 4] = ["合計", "総合計", "小計", "TOTAL"];

/// The contents that identify an incoming transfer across overlapping files.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct Transfer {
    pub booked_date: NaiveDate,
    pub amount_jpy: Yen,
    pub description: String,
    pub balance_jpy: Option<Yen>,
    /// The count of earlier rows with the same contents in the same file.
    pub repeat_index: i32,
}

#[derive(Debug)]
pub struct ParsedRow {
    pub row_number: usize,
    pub transfer: Transfer,
}

struct Record {
    row_number: usize,
    cells: Vec<String>,
}

struct Header {
    cell_count: usize,
    /// In the order of `StatementFormat::get_column_names`.
    column_indexes: [usize; 4],
}

/// Returns the incoming transfers, in the file's order.
pub fn parse_statement(bytes: &[u8], format: &StatementFormat) -> ApiResult<Vec<ParsedRow>> {
    let text = decode_text(bytes, format.encoding)?;
    validate_row_count(&text)?;
    let column_keys = format.get_column_names().map(create_match_key);
    let mut header = None;
    let mut most_similar_header = [None; 4];
    let mut repeat_counts = HashMap::new();
    let mut rows = Vec::new();
    for (row_number, cells) in read_rows(&text) {
        let record = create_record(row_number, cells)?;
        let indexes = find_columns(&record, &column_keys);
        // Joined exports repeat the header.
        if let [Some(date), Some(amount), Some(description), Some(balance)] = indexes {
            header = Some(Header {
                cell_count: record.cells.len(),
                column_indexes: [date, amount, description, balance],
            });
        } else if let Some(header) = &header
            && let Some(mut transfer) = parse_transfer(&record, header)?
        {
            let repeat_count = repeat_counts.entry(transfer.clone()).or_insert(0);
            transfer.repeat_index = *repeat_count;
            *repeat_count += 1;
            rows.push(ParsedRow {
                row_number,
                transfer,
            });
        }
        most_similar_header = max_by_key(most_similar_header, indexes, |indexes| {
            indexes.iter().flatten().count()
        });
    }
    match header {
        Some(_) => Ok(rows),
        None => Err(create_header_error(format, most_similar_header)),
    }
}

pub fn create_row_error(code: Code, row_number: usize, value: &str, cause: &str) -> ApiError {
    let value: String = value.chars().take(MAX_QUOTED_VALUE_LENGTH).collect();
    let detail = format!("row {row_number}: {value:?} {cause}");
    ApiError::unprocessable(code, "file", detail)
        .with_parameter("rowNumber", row_number)
        .with_parameter("value", value)
}

/// A byte order mark overrides `encoding`.
fn decode_text(bytes: &[u8], encoding: StatementEncoding) -> ApiResult<Cow<'_, str>> {
    let (text, encoding, has_errors) = match encoding {
        StatementEncoding::ShiftJis => encoding_rs::SHIFT_JIS.decode(bytes),
        StatementEncoding::Utf8 => encoding_rs::UTF_8.decode(bytes),
    };
    if has_errors
        && let Some((row_number, _)) =
            split_lines(&text).find(|(_, line)| line.contains(char::REPLACEMENT_CHARACTER))
    {
        let (code, cause) = (
            Code::StatementEncodingInvalid,
            "is not the encoding of this row",
        );
        return Err(create_row_error(code, row_number, encoding.name(), cause));
    }
    Ok(text)
}

fn validate_row_count(text: &str) -> ApiResult<()> {
    if split_lines(text).nth(MAX_STATEMENT_ROW_COUNT).is_none() {
        return Ok(());
    }
    let detail = format!("file exceeds MAX_STATEMENT_ROW_COUNT {MAX_STATEMENT_ROW_COUNT}");
    let error = ApiError::unprocessable(Code::StatementTooManyRows, "file", detail);
    Err(error.with_parameter("maxRowCount", MAX_STATEMENT_ROW_COUNT))
}

fn create_record(row_number: usize, cells: Result<Vec<String>, CsvRowError>) -> ApiResult<Record> {
    let cells = cells.map_err(|cause| {
        let detail = format!("row {row_number} {cause}");
        ApiError::unprocessable(Code::StatementRowMalformed, "file", detail)
            .with_parameter("rowNumber", row_number)
    })?;
    let cells = cells.iter().map(|cell| normalize_cell(cell)).collect();
    Ok(Record { row_number, cells })
}

fn normalize_cell(cell: &str) -> String {
    let text = cell.nfkc().collect::<String>();
    let text = text.replace(char::is_control, " ");
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

fn find_columns(record: &Record, column_keys: &[String; 4]) -> [Option<usize>; 4] {
    let keys = Vec::from_iter(record.cells.iter().map(|cell| create_match_key(cell)));
    column_keys
        .each_ref()
        .map(|column_key| keys.iter().position(|key| key == column_key))
}

/// Names the columns that have no entry in `indexes`.
fn create_header_error(format: &StatementFormat, indexes: [Option<usize>; 4]) -> ApiError {
    let missing_names: Vec<&str> = std::iter::zip(format.get_column_names(), indexes)
        .filter_map(|(name, index)| index.is_none().then_some(name))
        .collect();
    let columns = missing_names.join(", ");
    let detail = format!("no comma-separated header row has the columns {columns}");
    ApiError::unprocessable(Code::StatementHeaderNotFound, "file", detail)
        .with_parameter("columns", columns)
}

/// Returns `None` for a row that is not an incoming transfer: a withdrawal, a note or a total.
fn parse_transfer(record: &Record, header: &Header) -> ApiResult<Option<Transfer>> {
    let Record { row_number, cells } = record;
    let create_error = |code, value: &str, cause| create_row_error(code, *row_number, value, cause);
    let mapped_cells = header.column_indexes.map(|index| cells.get(index));
    let [date, amount, description, balance] =
        mapped_cells.map(|cell| cell.map_or("", String::as_str));
    let booked_date = parse_date(date);
    let is_total = |cell: &String| TOTAL_LABELS.contains(&create_match_key(cell).as_str());
    if booked_date.is_none() && (is_blank_amount(amount) || cells.iter().any(is_total)) {
        return Ok(None);
    }
    // An unquoted `192,800` adds a cell, and would otherwise be read as ¥192.
    if cells.len() > header.cell_count || mapped_cells.contains(&None) {
        let cause = "starts a row whose cell count differs from the header's";
        return Err(create_error(Code::StatementRowMalformed, &cells[0], cause));
    }

    let parse_optional_amount = |text| match parse_amount(text) {
        None if !is_blank_amount(text) => {
            let cause = "is not an amount in whole yen";
            Err(create_error(Code::StatementAmountInvalid, text, cause))
        }
        amount => Ok(amount),
    };
    let Some(amount_jpy) = parse_optional_amount(amount)?.filter(|amount| *amount > Yen::ZERO)
    else {
        return Ok(None);
    };
    if description.chars().count() > MAX_DESCRIPTION_LENGTH {
        let code = Code::StatementDescriptionTooLong;
        return Err(
            create_error(code, description, "exceeds MAX_DESCRIPTION_LENGTH")
                .with_parameter("maxLength", MAX_DESCRIPTION_LENGTH),
        );
    }
    let cause = "is not a date in year, month, day order";
    Ok(Some(Transfer {
        booked_date: booked_date
            .ok_or_else(|| create_error(Code::StatementDateInvalid, date, cause))?,
        amount_jpy,
        description: description.to_owned(),
        balance_jpy: parse_optional_amount(balance)?,
        repeat_index: 0,
    }))
}
