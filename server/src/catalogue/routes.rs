use axum::body::Bytes;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{IntoResponse, Response};
use axum_extra::TypedHeader;
use axum_extra::headers::{ContentType, ETag, HeaderMapExt, IfNoneMatch};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::{Catalogue, Model};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::pricing::{CONSUMPTION_TAX_PERCENT, PriceTable};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_catalogue))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Catalogue)]
struct CatalogueResponse<'a> {
    models: &'a [Model],
    #[schema(required)]
    price_table_version: Option<i32>,
    consumption_tax_percent: i64,
}

pub(super) fn serialize_catalogue(
    catalogue: &Catalogue,
    price_table: Option<&PriceTable>,
) -> ApiResult<Bytes> {
    let response = CatalogueResponse {
        models: &catalogue.models,
        price_table_version: price_table.map(|table| table.version),
        consumption_tax_percent: CONSUMPTION_TAX_PERCENT,
    };
    Ok(serde_json::to_vec(&response)
        .map_err(ApiError::internal)?
        .into())
}

/// Get every offered model with its grades, colours and accessories.
#[utoipa::path(
    get, path = "/catalogue", tag = "catalogue",
    responses((status = OK, body = CatalogueResponse), (status = NOT_MODIFIED))
)]
async fn get_catalogue(
    State(state): State<AppState>,
    request_headers: HeaderMap,
) -> ApiResult<Response> {
    let snapshot = state
        .catalogue_cache
        .get_current_snapshot(&state.pool)
        .await?;
    // A new release may serialize the same revision differently.
    let etag: ETag = format!("\"{}-{}\"", env!("CARGO_PKG_VERSION"), snapshot.revision)
        .parse()
        .map_err(ApiError::internal)?;
    let is_unchanged = request_headers
        .typed_get::<IfNoneMatch>()
        .is_some_and(|condition| !condition.precondition_passes(&etag));
    let headers = (
        TypedHeader(etag),
        [(header::CACHE_CONTROL, "public, no-cache")],
    );
    if is_unchanged {
        return Ok((StatusCode::NOT_MODIFIED, headers).into_response());
    }
    Ok((
        headers,
        TypedHeader(ContentType::json()),
        snapshot.response_body.clone(),
    )
        .into_response())
}
