use chrono::{DateTime, Utc};
use serde::de::DeserializeOwned;
use serde_json::Value;
use sqlx::PgExecutor;

use super::model::{LegalDocumentKind, Setting};
use crate::auth::AccountErrorCode;
use crate::error::{ApiError, ApiResult};
use crate::input::LocalizedDocument;

/// Fails with `settings_missing` until an operator has saved the setting.
pub async fn load_setting<T: Setting>(executor: impl PgExecutor<'_>) -> ApiResult<T> {
    find_setting(executor)
        .await?
        .ok_or_else(|| create_missing_error(T::KEY))
}

pub async fn find_setting<T: Setting>(executor: impl PgExecutor<'_>) -> ApiResult<Option<T>> {
    Ok(find_value(executor, T::KEY).await?.map(|(value, _)| value))
}

/// Returns the document and the time of its last change.
pub async fn load_dated_document(
    executor: impl PgExecutor<'_>,
    kind: LegalDocumentKind,
) -> ApiResult<(LocalizedDocument, DateTime<Utc>)> {
    let key = kind.get_key();
    find_value(executor, key)
        .await?
        .ok_or_else(|| create_missing_error(key))
}

pub async fn load_legal_document(
    executor: impl PgExecutor<'_>,
    kind: LegalDocumentKind,
) -> ApiResult<LocalizedDocument> {
    Ok(load_dated_document(executor, kind).await?.0)
}

async fn find_value<T: DeserializeOwned>(
    executor: impl PgExecutor<'_>,
    key: &str,
) -> ApiResult<Option<(T, DateTime<Utc>)>> {
    let row = sqlx::query!("SELECT value, updated_at FROM settings WHERE key = $1", key)
        .fetch_optional(executor)
        .await?;
    row.map(|row| Ok((parse_value(row.value)?, row.updated_at)))
        .transpose()
}

pub fn parse_value<T: DeserializeOwned>(value: Value) -> ApiResult<T> {
    serde_json::from_value(value).map_err(ApiError::internal)
}

fn create_missing_error(key: &str) -> ApiError {
    let detail =
        format!("setting {key} is unset; an operator must save it in the console's settings");
    tracing::warn!("{detail}");
    ApiError::conflict(AccountErrorCode::SettingsMissing, detail).with_parameter("setting", key)
}
