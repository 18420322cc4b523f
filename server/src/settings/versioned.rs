//! A setting as an operator loads and saves it.

use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use utoipa::ToSchema;

use super::store::parse_value;
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::state::AppState;

#[derive(Serialize, Deserialize, ToSchema)]
pub struct Versioned<T> {
    /// In a request, the version that was loaded, or 0 for a setting that is unset.
    version: i32,
    pub(super) value: T,
}

pub fn parse_row<T: DeserializeOwned>(
    row: Option<(i32, Value)>,
) -> ApiResult<Option<Versioned<T>>> {
    row.map(|(version, value)| parse_value(value).map(|value| Versioned { version, value }))
        .transpose()
}

pub async fn save_setting<T: Serialize>(
    state: &AppState,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    key: &str,
    request: Versioned<T>,
) -> ApiResult<Json<Versioned<T>>> {
    let value = json!(request.value);
    let mut transaction = state.pool.begin().await?;
    let version = sqlx::query_scalar!(
        "INSERT INTO settings (key, value, version, updated_at) VALUES ($1, $2, 1, $4)
         ON CONFLICT (key) DO UPDATE SET value = $2, version = settings.version + 1, updated_at = $4
         WHERE settings.version = $3
         RETURNING version",
        key,
        value,
        request.version,
        state.now(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::version_conflict("setting", key))?;
    // The audit log is the only history of a setting, so it keeps the whole value.
    record_audit_entry(
        &mut transaction,
        operator_id,
        "update_setting",
        key,
        value,
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(Versioned {
        version,
        value: request.value,
    }))
}
