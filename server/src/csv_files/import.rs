//! Reads CSV that has one row per line. The csv crate's reader has no limit on a row's size, and
//! takes 8 bytes for each comma, so this uses its parser with fixed buffers.

use csv_core::{ReadRecordResult, Reader};
use derive_more::Display;

/// Japan Post's longest row has about 1,900 bytes.
const MAX_ROW_BYTES: usize = 4096;
const MAX_COLUMN_COUNT: usize = 100;

#[derive(Debug, PartialEq, Eq, Display)]
pub enum CsvRowError {
    #[display("exceeds MAX_ROW_BYTES {MAX_ROW_BYTES}")]
    TooLong,
    #[display("exceeds MAX_COLUMN_COUNT {MAX_COLUMN_COUNT}")]
    TooManyColumns,
    #[display("has an unclosed quotation mark or a line break in a cell")]
    UnclosedQuote,
}

/// Returns each line with its number, from 1. A line ends in LF, CRLF or CR.
pub fn split_lines(text: &str) -> impl Iterator<Item = (usize, &str)> {
    (1..).zip(text.lines().flat_map(|line| line.split('\r')))
}

/// Returns the number and the cells of each line that is not empty.
pub fn read_rows(text: &str) -> impl Iterator<Item = (usize, Result<Vec<String>, CsvRowError>)> {
    let mut reader = Reader::new();
    split_lines(text)
        .filter(|(_, line)| !line.is_empty())
        .map(move |(row_number, line)| (row_number, split_cells(&mut reader, line)))
}

fn split_cells(reader: &mut Reader, line: &str) -> Result<Vec<String>, CsvRowError> {
    if line.len() > MAX_ROW_BYTES {
        return Err(CsvRowError::TooLong);
    }
    let input = format!("{line}\n");
    let (mut output, mut ends) = (vec![0; input.len()], [0; MAX_COLUMN_COUNT]);
    reader.reset();
    let (result, _, _, cell_count) = reader.read_record(input.as_bytes(), &mut output, &mut ends);
    match result {
        ReadRecordResult::Record => {
            let ends = &ends[..cell_count];
            let ranges = [0].iter().chain(ends).zip(ends);
            let cells = ranges.map(|(&start, &end)| String::from_utf8_lossy(&output[start..end]));
            Ok(cells.map(String::from).collect())
        }
        ReadRecordResult::OutputEndsFull => Err(CsvRowError::TooManyColumns),
        _ => Err(CsvRowError::UnclosedQuote),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read_first_row(text: &str) -> Result<Vec<String>, CsvRowError> {
        read_rows(text).next().unwrap().1
    }

    #[test]
    fn unquotes_cells() {
        let cells = read_first_row(r#"山田,,"1,000","a ""b""""#).unwrap();
        assert_eq!(cells, ["山田", "", "1,000", r#"a "b""#]);
    }

    #[test]
    fn numbers_rows_by_line_with_any_line_ending() {
        let row_numbers = read_rows("a\r\n\r\nb\n\nc\r\rd").map(|(row_number, _)| row_number);
        assert_eq!(Vec::from_iter(row_numbers), [1, 3, 5, 7]);
    }

    #[test]
    fn limits_row_to_4096_bytes() {
        assert_eq!(read_first_row(&"a".repeat(4096)).unwrap()[0].len(), 4096);
        assert_eq!(read_first_row(&"a".repeat(4097)), Err(CsvRowError::TooLong));
    }

    #[test]
    fn limits_row_to_100_columns() {
        assert_eq!(read_first_row(&",".repeat(99)).unwrap().len(), 100);
        assert_eq!(
            read_first_row(&",".repeat(100)),
            Err(CsvRowError::TooManyColumns)
        );
    }

    #[test]
    fn rejects_line_break_in_quoted_cell() {
        assert_eq!(
            read_first_row("a,\"b\nc\""),
            Err(CsvRowError::UnclosedQuote)
        );
    }
}
