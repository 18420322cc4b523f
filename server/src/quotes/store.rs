//! The SQL of saved quotes.

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::QuoteId;
use super::calculation::QuoteCalculation;
use crate::catalogue::{AccessoryId, CatalogueErrorCode, ColourId, Configuration, GradeId};
use crate::error::{ApiError, ApiResult};
use crate::input::{Postcode, Prefecture};
use crate::money::Yen;
use crate::pricing::{QuoteLine, sum_lines};
use crate::users::UserId;

pub const QUOTE_LIFETIME: TimeDelta = TimeDelta::days(30);

pub struct QuoteRow {
    pub id: QuoteId,
    pub grade_id: GradeId,
    pub body_colour_id: ColourId,
    pub interior_colour_id: ColourId,
    pub accessory_ids: Vec<Uuid>,
    pub delivery_postcode: Postcode,
    pub delivery_prefecture: Prefecture,
    pub lines: Json<Vec<QuoteLine>>,
    pub total_jpy: Yen,
    pub price_table_version: i32,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    pub is_deliverable: bool,
    pub order_id: Option<Uuid>,
    pub catalogue_revision: Uuid,
}

impl QuoteRow {
    pub fn get_configuration(&self) -> Configuration {
        Configuration {
            grade_id: self.grade_id,
            body_colour_id: self.body_colour_id,
            interior_colour_id: self.interior_colour_id,
            accessory_ids: self
                .accessory_ids
                .iter()
                .copied()
                .map(AccessoryId)
                .collect(),
        }
    }

    pub fn is_expired(&self, now: DateTime<Utc>) -> bool {
        self.expires_at <= now
    }

    pub fn validate_not_expired(&self, now: DateTime<Utc>) -> ApiResult<()> {
        if self.is_expired(now) {
            let detail = format!(
                "quote {} expired at {}; recalculate it",
                self.id, self.expires_at
            );
            return Err(ApiError::conflict(CatalogueErrorCode::QuoteExpired, detail));
        }
        Ok(())
    }
}

/// Returns up to `limit` of a user's quotes, newest first: those before `cursor`, or only `id`.
pub async fn list_quote_rows(
    connection: &mut PgConnection,
    user_id: UserId,
    id: Option<QuoteId>,
    cursor: Uuid,
    limit: i64,
) -> ApiResult<Vec<QuoteRow>> {
    let rows = sqlx::query_as!(
        QuoteRow,
        r#"SELECT id, grade_id, body_colour_id, interior_colour_id, accessory_ids,
               delivery_postcode AS "delivery_postcode: _", delivery_prefecture AS "delivery_prefecture: _",
               lines AS "lines: _", total_jpy, price_table_version, created_at, expires_at,
               EXISTS (
                   SELECT FROM postcode_candidates
                   WHERE postcode = delivery_postcode AND prefecture = delivery_prefecture AND is_deliverable
               ) AS "is_deliverable!",
               (SELECT id FROM orders WHERE quote_id = quotes.id AND status <> 'cancelled') AS order_id,
               (SELECT revision FROM catalogue_revision) AS "catalogue_revision!"
           FROM quotes WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2) AND id < $3
           ORDER BY id DESC LIMIT $4"#,
        user_id.0,
        id.map(|id| id.0),
        cursor,
        limit,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows)
}

pub async fn load_quote_row(
    connection: &mut PgConnection,
    user_id: UserId,
    id: QuoteId,
) -> ApiResult<QuoteRow> {
    let mut rows = list_quote_rows(connection, user_id, Some(id), Uuid::max(), 1).await?;
    rows.pop().ok_or_else(|| ApiError::not_found("quote", id))
}

/// Locks the quote, and keeps the catalogue and prices from changing, until the transaction ends.
pub async fn lock_quote_row(
    connection: &mut PgConnection,
    user_id: UserId,
    id: QuoteId,
) -> ApiResult<QuoteRow> {
    sqlx::query!(
        "SELECT id FROM quotes, catalogue_revision WHERE id = $1 AND user_id = $2
         FOR UPDATE OF quotes FOR SHARE OF catalogue_revision",
        id.0,
        user_id.0,
    )
    .fetch_optional(&mut *connection)
    .await?;
    load_quote_row(connection, user_id, id).await
}

/// Returns the user's equal quote if one is still open, so that a repeated request adds nothing.
pub async fn find_or_insert_quote(
    connection: &mut PgConnection,
    user_id: UserId,
    calculation: &QuoteCalculation,
    now: DateTime<Utc>,
) -> ApiResult<QuoteId> {
    let (configuration, destination) = (&calculation.configuration, &calculation.destination);
    let id = sqlx::query_scalar!(
        r#"WITH existing AS (
               SELECT id FROM quotes
               WHERE (user_id, grade_id, body_colour_id, interior_colour_id, accessory_ids) = ($2, $3, $4, $5, $6)
                   AND (delivery_postcode, delivery_prefecture, price_table_version) = ($7, $8, $11) AND expires_at > $12
                   AND NOT EXISTS (SELECT FROM orders WHERE quote_id = quotes.id AND status <> 'cancelled')
               LIMIT 1
           ), inserted AS (
               INSERT INTO quotes (
                   id, user_id, grade_id, body_colour_id, interior_colour_id, accessory_ids, delivery_postcode,
                   delivery_prefecture, lines, total_jpy, price_table_version, created_at, expires_at
               )
               SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13 WHERE NOT EXISTS (SELECT FROM existing)
               RETURNING id
           )
           SELECT id AS "id!" FROM existing UNION ALL SELECT id FROM inserted"#,
        QuoteId::generate().0,
        user_id.0,
        configuration.grade_id.0,
        configuration.body_colour_id.0,
        configuration.interior_colour_id.0,
        &list_accessory_uuids(configuration),
        destination.postcode.as_str(),
        destination.prefecture.as_str(),
        json!(calculation.lines),
        calculation.total_jpy.0,
        calculation.price_table_version,
        now,
        now + QUOTE_LIFETIME,
    )
    .fetch_one(connection)
    .await?;
    Ok(id.into())
}

pub async fn replace_quote(
    connection: &mut PgConnection,
    id: QuoteId,
    calculation: &QuoteCalculation,
) -> ApiResult<()> {
    let (configuration, destination) = (&calculation.configuration, &calculation.destination);
    sqlx::query!(
        "UPDATE quotes SET grade_id = $2, body_colour_id = $3, interior_colour_id = $4, accessory_ids = $5,
             delivery_postcode = $6, delivery_prefecture = $7, lines = $8, total_jpy = $9, price_table_version = $10
         WHERE id = $1",
        id.0,
        configuration.grade_id.0,
        configuration.body_colour_id.0,
        configuration.interior_colour_id.0,
        &list_accessory_uuids(configuration),
        destination.postcode.as_str(),
        destination.prefecture.as_str(),
        json!(calculation.lines),
        calculation.total_jpy.0,
        calculation.price_table_version,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn save_quote_prices(
    connection: &mut PgConnection,
    id: QuoteId,
    lines: &[QuoteLine],
    price_table_version: i32,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE quotes SET lines = $2, total_jpy = $3, price_table_version = $4 WHERE id = $1",
        id.0,
        json!(lines),
        sum_lines(lines).0,
        price_table_version,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn renew_quote(
    connection: &mut PgConnection,
    id: QuoteId,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE quotes SET expires_at = $2, reminded_at = NULL WHERE id = $1",
        id.0,
        now + QUOTE_LIFETIME
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn list_accessory_uuids(configuration: &Configuration) -> Vec<Uuid> {
    configuration.accessory_ids.iter().map(|id| id.0).collect()
}
