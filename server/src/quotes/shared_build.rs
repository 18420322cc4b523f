//! The page that a shared build's link shows where the app is not installed.

use std::collections::BTreeSet;

use askama::Template;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{Html, IntoResponse, Response};
use serde::Deserialize;
use url::Url;
use utoipa::IntoParams;
use utoipa_axum::routes;

use super::CarDescription;
use crate::auth::AuthConfig;
use crate::catalogue::{AccessoryId, ColourId, Configuration, GradeId, Selection};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Query};
use crate::language::Language;
use crate::money::Yen;
use crate::pricing::add_consumption_tax;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_shared_build_page))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SharedBuildRequest {
    grade_id: GradeId,
    body_colour_id: ColourId,
    interior_colour_id: ColourId,
    /// Separated by commas.
    accessory_ids: Option<String>,
}

impl SharedBuildRequest {
    fn parse_configuration(self) -> Option<Configuration> {
        let accessory_ids = self.accessory_ids.unwrap_or_default();
        let accessory_ids: Result<BTreeSet<_>, _> = accessory_ids
            .split_terminator(',')
            .map(|id| id.parse().map(AccessoryId))
            .collect();
        Some(Configuration {
            grade_id: self.grade_id,
            body_colour_id: self.body_colour_id,
            interior_colour_id: self.interior_colour_id,
            accessory_ids: accessory_ids.ok()?,
        })
    }
}

#[derive(Template)]
#[template(path = "shared_build.html")]
struct SharedBuildPage<'a> {
    language: Language,
    build: Option<SharedBuild>,
    app_url: String,
    config: &'a AuthConfig,
}

struct SharedBuild {
    car: CarDescription,
    image_url: Option<Url>,
    accessory_names: Vec<String>,
    price_with_tax: Yen,
    app_url: String,
}

/// Get a web page with a build's image and price. It holds no personal data.
#[utoipa::path(
    get, path = "/build", tag = "quotes", params(SharedBuildRequest),
    responses(
        (status = OK, body = String, content_type = "text/html"),
        (status = NOT_FOUND, body = String, content_type = "text/html"),
    )
)]
async fn get_shared_build_page(
    State(state): State<AppState>,
    headers: HeaderMap,
    request: ApiResult<Query<SharedBuildRequest>>,
) -> ApiResult<Response> {
    let language = Language::from_headers(&headers);
    let snapshot = state
        .catalogue_cache
        .get_current_snapshot(&state.pool)
        .await?;
    // A person reads this page, so a damaged link gets the page too, not a problem response.
    let configuration = request
        .ok()
        .and_then(|Query(request)| request.parse_configuration());
    let mut build = None;
    if let Some(configuration) = configuration
        && let Ok(selection) = snapshot.catalogue.select_items(&configuration)
    {
        let car = CarDescription::new(&snapshot.records, &configuration)?;
        build = Some(describe_build(
            &state.config.public_url,
            car,
            &selection,
            language,
        ));
    }
    let (status, app_url) = match &build {
        Some(build) => (StatusCode::OK, build.app_url.clone()),
        None => (StatusCode::NOT_FOUND, "ruri://".to_owned()),
    };
    let page = SharedBuildPage {
        language,
        build,
        app_url,
        config: &state.config.auth,
    };
    let page = page.render().map_err(ApiError::internal)?;
    Ok((status, Html(page)).into_response())
}

fn describe_build(
    public_url: &Url,
    car: CarDescription,
    selection: &Selection,
    language: Language,
) -> SharedBuild {
    let accessories = selection.accessories.iter();
    let accessory_total = accessories
        .clone()
        .map(|accessory| accessory.price.calculate_total())
        .sum();
    let accessory_ids: Vec<_> = accessories
        .clone()
        .map(|accessory| accessory.id.to_string())
        .collect();
    SharedBuild {
        image_url: car
            .image_key
            .as_ref()
            .and_then(|key| public_url.join(&format!("/media/{key}?redirect=true")).ok()),
        accessory_names: accessories
            .map(|accessory| {
                language
                    .select_text(&accessory.details.name.ja, &accessory.details.name.en)
                    .to_string()
            })
            .collect(),
        price_with_tax: add_consumption_tax(selection.calculate_vehicle_price() + accessory_total),
        app_url: format!(
            "ruri://build?modelId={}&gradeId={}&bodyColourId={}&interiorColourId={}&accessoryIds={}",
            car.model_id,
            car.grade_id,
            car.body_colour.id,
            car.interior_colour.id,
            accessory_ids.join(",")
        ),
        car,
    }
}
