//! A saved quote as the customer sees it now. Reading a quote never changes it.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::calculation::calculate_current_lines;
use super::store::{QuoteRow, load_quote_row};
use super::{CarDescription, QuoteId};
use crate::catalogue::{AccessoryId, ColourId, ColourKind, Configuration, GradeId, Snapshot};
use crate::error::ApiResult;
use crate::input::{Postcode, Prefecture};
use crate::language::LocalizedText;
use crate::money::Yen;
use crate::pricing::{LineChange, QuoteLine, compare_lines, sum_lines};
use crate::state::AppState;
use crate::users::UserId;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Quote {
    pub id: QuoteId,
    pub status: QuoteStatus,
    grade_id: GradeId,
    body_colour_id: ColourId,
    interior_colour_id: ColourId,
    accessory_ids: Vec<AccessoryId>,
    delivery_postcode: Postcode,
    delivery_prefecture: Prefecture,
    pub car: CarDescription,
    /// At the current prices while the quote is valid, and otherwise as last saved.
    pub lines: Vec<QuoteLine>,
    pub total_jpy: Yen,
    price_table_version: i32,
    /// Present if a valid quote was last saved at an older price table version.
    #[schema(required)]
    price_update: Option<PriceUpdate>,
    unavailable_items: Vec<UnavailableItem>,
    is_deliverable: bool,
    /// The order of this quote that is not cancelled.
    #[schema(required)]
    order_id: Option<Uuid>,
    created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QuoteStatus {
    Valid,
    Expired,
    /// An item is no longer offered, or the postcode is no longer deliverable.
    Unavailable,
    Ordered,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PriceUpdate {
    previous_total_jpy: Yen,
    changed_lines: Vec<LineChange>,
}

#[derive(Serialize, ToSchema)]
struct UnavailableItem {
    id: Uuid,
    name: LocalizedText,
}

impl Quote {
    pub fn new(row: QuoteRow, snapshot: &Snapshot, now: DateTime<Utc>) -> ApiResult<Self> {
        let configuration = row.get_configuration();
        let unavailable_items = list_unavailable_items(snapshot, &configuration)?;
        let status = if row.order_id.is_some() {
            QuoteStatus::Ordered
        } else if !unavailable_items.is_empty() || !row.is_deliverable {
            QuoteStatus::Unavailable
        } else if row.is_expired(now) {
            QuoteStatus::Expired
        } else {
            QuoteStatus::Valid
        };
        let (lines, price_table_version) = if status == QuoteStatus::Valid {
            (
                calculate_current_lines(snapshot, &configuration, &row.delivery_prefecture)?,
                snapshot.get_price_table()?.version,
            )
        } else {
            (row.lines.0.clone(), row.price_table_version)
        };
        let price_update = (price_table_version != row.price_table_version).then(|| PriceUpdate {
            previous_total_jpy: row.total_jpy,
            changed_lines: compare_lines(&row.lines, &lines),
        });
        Ok(Self {
            id: row.id,
            status,
            grade_id: row.grade_id,
            body_colour_id: row.body_colour_id,
            interior_colour_id: row.interior_colour_id,
            car: CarDescription::new(&snapshot.records, &configuration)?,
            accessory_ids: configuration.accessory_ids.into_iter().collect(),
            delivery_postcode: row.delivery_postcode,
            delivery_prefecture: row.delivery_prefecture,
            total_jpy: sum_lines(&lines),
            lines,
            price_table_version,
            price_update,
            unavailable_items,
            is_deliverable: row.is_deliverable,
            order_id: row.order_id,
            created_at: row.created_at,
            expires_at: row.expires_at,
        })
    }
}

pub async fn load_quote(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: UserId,
    id: QuoteId,
) -> ApiResult<Quote> {
    let row = load_quote_row(connection, user_id, id).await?;
    let snapshot = state
        .catalogue_cache
        .get_snapshot(connection, row.catalogue_revision)
        .await?;
    Quote::new(row, &snapshot, state.now())
}

fn list_unavailable_items(
    snapshot: &Snapshot,
    configuration: &Configuration,
) -> ApiResult<Vec<UnavailableItem>> {
    let records = &snapshot.records;
    let Ok((model, _)) = snapshot.catalogue.find_grade(configuration.grade_id) else {
        let grade = records.find_grade(configuration.grade_id)?;
        let name = records.qualify_name(Some(grade.details.model_id), &grade.details.name);
        return Ok(vec![UnavailableItem {
            id: grade.id.0,
            name,
        }]);
    };
    let mut items = Vec::new();
    for (id, kind) in [
        (configuration.body_colour_id, ColourKind::Body),
        (configuration.interior_colour_id, ColourKind::Interior),
    ] {
        if model.find_colour(id, kind).is_none() {
            let name = (&records.find_colour(id)?.details.name).into();
            items.push(UnavailableItem { id: id.0, name });
        }
    }
    for &id in &configuration.accessory_ids {
        if !model.has_accessory(id) {
            let name = (&records.find_accessory(id)?.details.name).into();
            items.push(UnavailableItem { id: id.0, name });
        }
    }
    Ok(items)
}
