//! The CSV files that operators upload and download.

mod export;
mod import;

pub use export::{CsvBatch, EXPORT_BATCH_SIZE, escape_cell, stream_csv};
pub use import::{CsvRowError, read_rows, split_lines};
