use std::collections::BTreeSet;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::CarDescription;
use crate::catalogue::{AccessoryId, ColourId, Configuration, GradeId, Snapshot};
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json};
use crate::input::{Postcode, Prefecture};
use crate::money::Yen;
use crate::postcodes::{Destination, DestinationFields, find_postcode_candidates};
use crate::pricing::{self, QuoteLine, sum_lines};
use crate::state::AppState;

const DESTINATION_FIELDS: DestinationFields = DestinationFields {
    postcode: "deliveryPostcode",
    prefecture: "deliveryPrefecture",
};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(calculate_quote))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct QuoteRequest {
    grade_id: GradeId,
    body_colour_id: ColourId,
    interior_colour_id: ColourId,
    /// A repeated accessory counts once.
    #[schema(value_type = Vec<AccessoryId>)]
    accessory_ids: BTreeSet<AccessoryId>,
    delivery_postcode: Postcode,
    /// Required only for a postcode that lies in several prefectures.
    delivery_prefecture: Option<Prefecture>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct QuoteCalculation {
    pub lines: Vec<QuoteLine>,
    pub total_jpy: Yen,
    pub price_table_version: i32,
    pub car: CarDescription,
    pub destination: Destination,
    #[serde(skip)]
    pub configuration: Configuration,
}

/// Calculate a quote at the current prices without saving it.
#[utoipa::path(
    post, path = "/quotes/calculate", tag = "quotes", request_body = QuoteRequest,
    responses((status = OK, body = QuoteCalculation))
)]
async fn calculate_quote(
    State(state): State<AppState>,
    Json(request): Json<QuoteRequest>,
) -> ApiResult<Json<QuoteCalculation>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        calculate_request(&state, &mut connection, request).await?,
    ))
}

pub(super) async fn calculate_request(
    state: &AppState,
    connection: &mut PgConnection,
    request: QuoteRequest,
) -> ApiResult<QuoteCalculation> {
    let candidates = find_postcode_candidates(connection, &request.delivery_postcode).await?;
    let destination =
        candidates.select_destination(request.delivery_prefecture.as_ref(), DESTINATION_FIELDS)?;
    let snapshot = state
        .catalogue_cache
        .get_snapshot(connection, candidates.catalogue_revision)
        .await?;
    let configuration = Configuration {
        grade_id: request.grade_id,
        body_colour_id: request.body_colour_id,
        interior_colour_id: request.interior_colour_id,
        accessory_ids: request.accessory_ids,
    };
    let lines = calculate_current_lines(&snapshot, &configuration, &destination.prefecture)?;
    Ok(QuoteCalculation {
        total_jpy: sum_lines(&lines),
        lines,
        price_table_version: snapshot.get_price_table()?.version,
        car: CarDescription::new(&snapshot.records, &configuration)?,
        destination,
        configuration,
    })
}

pub(super) fn calculate_current_lines(
    snapshot: &Snapshot,
    configuration: &Configuration,
    prefecture: &Prefecture,
) -> ApiResult<Vec<QuoteLine>> {
    let selection = snapshot.catalogue.select_items(configuration)?;
    let prices = &snapshot.get_price_table()?.prices;
    Ok(pricing::calculate_quote(
        &selection,
        &prices.fees,
        prices.find_band(prefecture)?,
    ))
}
