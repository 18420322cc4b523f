//! Bank statements, and the matching of their incoming transfers to payments.

mod assignment;
mod candidates;
mod cells;
mod format;
mod import;
mod matching;
mod parser;
mod payer;
mod rows;

use serde::Serialize;
use utoipa::ToSchema;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    format::build_routes()
        .merge(import::build_routes())
        .merge(rows::build_routes())
        .merge(candidates::build_routes())
        .merge(assignment::build_routes())
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReconciliationErrorCode {
    StatementEncodingInvalid,
    StatementHeaderNotFound,
    StatementRowMalformed,
    StatementDateInvalid,
    StatementDateOutOfRange,
    StatementAmountInvalid,
    StatementDescriptionTooLong,
    StatementTooManyRows,
    StatementColumnRepeated,
    /// Another operator handled the row first.
    StatementRowChanged,
}
