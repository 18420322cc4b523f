use std::collections::BTreeSet;
use std::path::Path;

use anyhow::Context;
use axum::extract::{Request, State};
use serde::Serialize;
use serde_json::json;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::file::{PostcodeRow, parse_postcode_file};
use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json};
use crate::media::{FILE_LIMIT, UploadBody, receive_upload};
use crate::state::AppState;

/// A pooled connection keeps a buffer of the size of its largest statement.
const BATCH_ROW_COUNT: usize = 5000;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(import_postcodes))
        .routes(routes!(count_postcodes))
}

/// Returns the number of rows that the file has.
pub async fn import_postcode_file(pool: &PgPool, path: &Path) -> anyhow::Result<usize> {
    let create_context = || format!("cannot import {}", path.display());
    let bytes = tokio::fs::read(path).await.with_context(create_context)?;
    let rows = parse_postcode_file(&bytes).with_context(create_context)?;
    let mut transaction = pool.begin().await?;
    replace_postcodes(&mut transaction, &rows).await?;
    transaction.commit().await?;
    Ok(rows.len())
}

/// Replaces only the postcodes that `rows` has, so that a partial file removes no others.
async fn replace_postcodes(connection: &mut PgConnection, rows: &[PostcodeRow]) -> ApiResult<()> {
    // Concurrent imports would each miss the other's rows. The lock does not block lookups.
    sqlx::query!("LOCK TABLE postcodes IN SHARE ROW EXCLUSIVE MODE")
        .execute(&mut *connection)
        .await?;
    let distinct_rows = Vec::from_iter(BTreeSet::from_iter(rows));
    // Every deletion precedes the insertions, because one postcode's rows can span two batches.
    for batch in distinct_rows.chunks(BATCH_ROW_COUNT) {
        sqlx::query!(
            "DELETE FROM postcodes WHERE postcode IN (SELECT unnest($1::text[]))",
            &list_column(batch, |row| &row.postcode) as &[&str]
        )
        .execute(&mut *connection)
        .await?;
    }
    for batch in distinct_rows.chunks(BATCH_ROW_COUNT) {
        sqlx::query!(
            "INSERT INTO postcodes (postcode, municipality_code, prefecture, city, town, is_business)
             SELECT * FROM unnest($1::text[], $2::text[], $3::text[], $4::text[], $5::text[], $6::boolean[])",
            &list_column(batch, |row| &row.postcode) as &[&str],
            &list_column(batch, |row| &row.municipality_code) as &[&str],
            &list_column(batch, |row| row.prefecture) as &[&str],
            &list_column(batch, |row| &row.city) as &[&str],
            &list_column(batch, |row| &row.town) as &[&str],
            &Vec::from_iter(batch.iter().map(|row| row.is_business)),
        )
        .execute(&mut *connection)
        .await?;
    }
    sqlx::query!("ANALYZE postcodes")
        .execute(connection)
        .await?;
    Ok(())
}

fn list_column<'a>(rows: &[&'a PostcodeRow], get_value: fn(&PostcodeRow) -> &str) -> Vec<&'a str> {
    rows.iter().map(|row| get_value(row)).collect()
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PostcodeImport {
    row_count: usize,
}

/// Import Japan Post's utf_ken_all.csv or JIGYOSYO.CSV, of at most 50 MiB.
#[utoipa::path(
    post, path = "/operator/uploads/postcodes", tag = "postcodes",
    request_body(content = UploadBody, content_type = "application/octet-stream"),
    responses((status = OK, body = PostcodeImport)), security(("operator" = []))
)]
async fn import_postcodes(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    request: Request,
) -> ApiResult<Json<PostcodeImport>> {
    let file = receive_upload(request, FILE_LIMIT).await?;
    let parse_file =
        move || parse_postcode_file(&std::fs::read(file.path()).map_err(ApiError::internal)?);
    let rows = tokio::task::spawn_blocking(parse_file)
        .await
        .map_err(ApiError::internal)??;
    let result = PostcodeImport {
        row_count: rows.len(),
    };
    let mut transaction = state.pool.begin().await?;
    replace_postcodes(&mut transaction, &rows).await?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "import_postcodes",
        "postcodes",
        json!(result),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(result))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PostcodeCounts {
    town_postcode_count: i64,
    business_postcode_count: i64,
}

/// Count the imported postcodes of each kind.
#[utoipa::path(
    get, path = "/operator/postcode-counts", tag = "postcodes",
    responses((status = OK, body = PostcodeCounts)), security(("operator" = []))
)]
async fn count_postcodes(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
) -> ApiResult<Json<PostcodeCounts>> {
    let counts = sqlx::query_as!(
        PostcodeCounts,
        r#"SELECT count(DISTINCT postcode) FILTER (WHERE NOT is_business) AS "town_postcode_count!",
                  count(DISTINCT postcode) FILTER (WHERE is_business) AS "business_postcode_count!"
           FROM postcodes"#
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(counts))
}
