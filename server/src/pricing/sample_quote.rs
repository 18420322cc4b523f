use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use super::draft::load_draft;
use super::{Prices, QuoteLine, calculate_quote, sum_lines};
use crate::auth::AuthenticatedOperator;
use crate::catalogue::{Catalogue, ColourKind, Configuration, GradeId, build_catalogue};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Query};
use crate::input::Prefecture;
use crate::money::Yen;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_sample_quote))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SampleQuoteRequest {
    grade_id: GradeId,
    prefecture: Prefecture,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SampleQuote {
    lines: Vec<QuoteLine>,
    total_jpy: Yen,
    /// The same car at the published prices, if it is offered.
    #[schema(required)]
    current_total_jpy: Option<Yen>,
}

/// Calculate a quote at the draft's prices for a grade in its model's first colours.
#[utoipa::path(
    get, path = "/operator/price-table-draft/sample-quote", tag = "pricing", params(SampleQuoteRequest),
    responses((status = OK, body = SampleQuote)), security(("operator" = []))
)]
async fn get_sample_quote(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(request): Query<SampleQuoteRequest>,
) -> ApiResult<Json<SampleQuote>> {
    let draft = load_draft(&mut *state.pool.acquire().await?).await?;
    let snapshot = state
        .catalogue_cache
        .get_current_snapshot(&state.pool)
        .await?;
    let draft_catalogue = build_catalogue(&snapshot.records, &draft.prices);
    let configuration = create_default_configuration(&draft_catalogue, request.grade_id)?;
    let calculate_lines = |catalogue: &Catalogue, prices: &Prices| -> ApiResult<Vec<QuoteLine>> {
        let band = prices.find_band(&request.prefecture)?;
        Ok(calculate_quote(
            &catalogue.select_items(&configuration)?,
            &prices.fees,
            band,
        ))
    };
    let lines = calculate_lines(&draft_catalogue, &draft.prices)?;
    let current_lines = snapshot
        .price_table
        .as_ref()
        .and_then(|table| calculate_lines(&snapshot.catalogue, &table.prices).ok());
    Ok(Json(SampleQuote {
        total_jpy: sum_lines(&lines),
        current_total_jpy: current_lines.as_deref().map(sum_lines),
        lines,
    }))
}

fn create_default_configuration(
    catalogue: &Catalogue,
    grade_id: GradeId,
) -> ApiResult<Configuration> {
    let (model, _) = catalogue.find_grade(grade_id)?;
    let find_first_colour = |kind| {
        let colour = model
            .colours
            .iter()
            .find(|colour| colour.details.kind == kind);
        colour.map(|colour| colour.id).ok_or_else(|| {
            ApiError::internal(format!("offered model {} has no {kind:?} colour", model.id))
        })
    };
    Ok(Configuration {
        grade_id,
        body_colour_id: find_first_colour(ColourKind::Body)?,
        interior_colour_id: find_first_colour(ColourKind::Interior)?,
        accessory_ids: Default::default(),
    })
}
