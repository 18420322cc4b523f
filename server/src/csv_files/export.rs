//! CSV downloads for Japanese Excel.

use axum::body::Body;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use futures::{StreamExt, stream};
use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, ApiResult};

pub const EXPORT_BATCH_SIZE: i64 = 1000;
/// Without it, Japanese Excel reads the file as Shift_JIS, which also lacks names such as 𠮷田.
const BYTE_ORDER_MARK: &str = "\u{FEFF}";

pub struct CsvBatch<Cursor> {
    pub rows: Vec<Vec<String>>,
    /// `None` ends the file.
    pub next_cursor: Option<Cursor>,
}

/// Loads one batch at a time, so that a slow download holds neither the file nor a connection.
pub async fn stream_csv<Cursor, Batch>(
    file_name: &str,
    header_row: &[&str],
    first_cursor: Cursor,
    load_batch: impl Fn(Cursor) -> Batch + Send + 'static,
) -> ApiResult<Response>
where
    Cursor: Send + 'static,
    Batch: Future<Output = ApiResult<CsvBatch<Cursor>>> + Send + 'static,
{
    // Loaded before the response starts, so that its failure is a problem response.
    let first_batch = load_batch(first_cursor).await?;
    let first_chunk = [
        BYTE_ORDER_MARK.as_bytes(),
        &encode_rows([header_row])?,
        &encode_rows(first_batch.rows)?,
    ]
    .concat();
    let later_chunks = stream::try_unfold(first_batch.next_cursor, move |cursor| {
        let batch = cursor.map(&load_batch);
        async move {
            let Some(batch) = batch else { return Ok(None) };
            let batch = batch.await?;
            ApiResult::Ok(Some((encode_rows(batch.rows)?, batch.next_cursor)))
        }
    });
    let body = Body::from_stream(stream::iter([Ok(first_chunk)]).chain(later_chunks));
    let disposition = format!("attachment; filename=\"{file_name}\"");
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
        (header::CONTENT_DISPOSITION, &disposition),
    ];
    Ok((headers, body).into_response())
}

fn encode_rows<Row>(rows: impl IntoIterator<Item = Row>) -> ApiResult<Vec<u8>>
where
    Row: IntoIterator<Item: AsRef<[u8]>>,
{
    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .from_writer(Vec::new());
    for row in rows {
        writer.write_record(row).map_err(ApiError::internal)?;
    }
    writer.into_inner().map_err(ApiError::internal)
}

/// Prefixes an apostrophe to typed text that Excel would read as a formula, a number or a date.
pub fn escape_cell(text: &str) -> String {
    let normalized: String = text.trim_start().nfkc().collect();
    let is_formula = normalized.starts_with(['=', '+', '-', '@']);
    let is_numeric = !text.is_empty() && !normalized.contains(char::is_alphabetic);
    if is_formula || is_numeric {
        format!("'{text}")
    } else {
        text.to_owned()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn escapes_formulas_numbers_and_dates() {
        for text in ["=SUM(A1)", "＝A1", "+A1", "-A1", "@A1", "007", "1-2"] {
            assert_eq!(escape_cell(text), format!("'{text}"));
        }
    }

    #[test]
    fn keeps_ordinary_text() {
        for text in ["𠮷田 花子", "O'Brien", "1a@example.com", ""] {
            assert_eq!(escape_cell(text), text);
        }
    }
}
