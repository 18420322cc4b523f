//! The operator's description of the bank's CSV.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::ReconciliationErrorCode;
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::input::{Name, create_match_key};
use crate::state::AppState;

const COLUMN_FIELDS: [&str; 4] = [
    "dateColumn",
    "amountColumn",
    "descriptionColumn",
    "balanceColumn",
];

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_statement_format, update_statement_format))
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "statement_encoding", rename_all = "snake_case")]
pub enum StatementEncoding {
    ShiftJis,
    Utf8,
}

/// Each column is named by its header.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementFormat {
    pub encoding: StatementEncoding,
    pub date_column: Name,
    /// The incoming amount, or one signed column for both directions.
    pub amount_column: Name,
    pub description_column: Name,
    pub balance_column: Name,
    pub version: i32,
}

impl StatementFormat {
    /// In the order of COLUMN_FIELDS.
    pub fn get_column_names(&self) -> [&str; 4] {
        [
            &self.date_column,
            &self.amount_column,
            &self.description_column,
            &self.balance_column,
        ]
    }

    fn validate_columns_differ(&self) -> ApiResult<()> {
        let keys = self.get_column_names().map(create_match_key);
        match (1..keys.len()).find(|&index| keys[..index].contains(&keys[index])) {
            None => Ok(()),
            Some(index) => Err(ApiError::unprocessable(
                ReconciliationErrorCode::StatementColumnRepeated,
                COLUMN_FIELDS[index],
                format!("column {} is already mapped", keys[index]),
            )),
        }
    }
}

pub async fn load_statement_format(pool: &PgPool) -> ApiResult<StatementFormat> {
    let query = sqlx::query_as!(
        StatementFormat,
        r#"SELECT encoding AS "encoding: _", date_column AS "date_column: _", amount_column AS "amount_column: _",
               description_column AS "description_column: _", balance_column AS "balance_column: _", version
           FROM statement_format"#,
    );
    Ok(query.fetch_one(pool).await?)
}

/// Get the encoding and column mapping of bank statements.
#[utoipa::path(
    get, path = "/operator/statement-format", tag = "reconciliation",
    responses((status = OK, body = StatementFormat)), security(("operator" = []))
)]
async fn get_statement_format(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
) -> ApiResult<Json<StatementFormat>> {
    Ok(Json(load_statement_format(&state.pool).await?))
}

/// Set the encoding and column mapping of bank statements.
#[utoipa::path(
    put, path = "/operator/statement-format", tag = "reconciliation", request_body = StatementFormat,
    responses((status = OK, body = StatementFormat)), security(("operator" = []))
)]
async fn update_statement_format(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(format): Json<StatementFormat>,
) -> ApiResult<Json<StatementFormat>> {
    format.validate_columns_differ()?;
    let mut transaction = state.pool.begin().await?;
    let version = sqlx::query_scalar!(
        "UPDATE statement_format SET encoding = $1, date_column = $2, amount_column = $3,
             description_column = $4, balance_column = $5, version = version + 1
         WHERE version = $6 RETURNING version",
        format.encoding as StatementEncoding,
        format.date_column.as_str(),
        format.amount_column.as_str(),
        format.description_column.as_str(),
        format.balance_column.as_str(),
        format.version,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::version_conflict("setting", "statement_format"))?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "update_statement_format",
        "statement_format",
        json!(format),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(StatementFormat { version, ..format }))
}
