use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::audit::record_audit_entry;
use crate::auth::AuthenticatedOperator;
use crate::catalogue::CatalogueErrorCode;
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::id::define_id;
use crate::input::{Postcode, create_match_key, define_string, has_digits};
use crate::state::AppState;

define_id!(RemoteIslandId);
define_string!(
    /// The five digits of JIS X 0401 and X 0402. A sixth, the check digit, is dropped.
    #[derive(ToSchema)]
    MunicipalityCode,
    parse_municipality_code
);

fn parse_municipality_code(input: &str) -> Result<String, String> {
    let digits = create_match_key(input);
    if !has_digits(&digits, 5) && !has_digits(&digits, 6) {
        return Err("a municipality code must have 5 digits".to_owned());
    }
    Ok(digits[..5].to_owned())
}

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_remote_islands, create_remote_island))
        .routes(routes!(delete_remote_island))
}

/// Either a municipality or a range of postcodes.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RemoteIsland {
    id: RemoteIslandId,
    #[schema(required)]
    municipality_code: Option<String>,
    #[schema(required)]
    first_postcode: Option<String>,
    #[schema(required)]
    last_postcode: Option<String>,
    /// The municipality, or the first town of the range. Null until its postcodes are imported.
    #[schema(required)]
    place_name: Option<String>,
}

/// List the remote islands.
#[utoipa::path(
    get, path = "/operator/remote-islands", tag = "postcodes", params(PageRequest),
    responses((status = OK, body = Page<RemoteIsland>)), security(("operator" = []))
)]
async fn list_remote_islands(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<RemoteIsland>>> {
    let islands = sqlx::query_as!(
        RemoteIsland,
        "SELECT id, municipality_code, first_postcode, last_postcode, coalesce(
             (SELECT prefecture || city FROM postcodes WHERE municipality_code = island.municipality_code LIMIT 1),
             (SELECT prefecture || city || town FROM postcodes
              WHERE postcode BETWEEN first_postcode AND last_postcode ORDER BY postcode LIMIT 1)
         ) AS place_name
         FROM remote_islands island WHERE id < $1 ORDER BY id DESC LIMIT $2",
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(islands, |island| island.id.0)))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RemoteIslandRequest {
    municipality_code: Option<MunicipalityCode>,
    first_postcode: Option<Postcode>,
    /// Defaults to `firstPostcode`.
    last_postcode: Option<Postcode>,
}

/// Stop deliveries to a municipality or to a range of postcodes.
#[utoipa::path(
    post, path = "/operator/remote-islands", tag = "postcodes", request_body = RemoteIslandRequest,
    responses((status = CREATED, body = RemoteIsland)), security(("operator" = []))
)]
async fn create_remote_island(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Json(request): Json<RemoteIslandRequest>,
) -> ApiResult<(StatusCode, Json<RemoteIsland>)> {
    let field = if request.municipality_code.is_some() {
        "municipalityCode"
    } else {
        "firstPostcode"
    };
    let create_duplicate_error = || {
        ApiError::conflict(
            CatalogueErrorCode::RemoteIslandExists,
            format!("{field} is already listed"),
        )
        .with_field(field)
    };
    let mut transaction = state.pool.begin().await?;
    let island = sqlx::query_as!(
        RemoteIsland,
        "INSERT INTO remote_islands (id, municipality_code, first_postcode, last_postcode)
         VALUES ($1, $2, $3, coalesce($4, $3))
         RETURNING id, municipality_code, first_postcode, last_postcode, (
             SELECT prefecture || city || CASE WHEN $2 IS NULL THEN town ELSE '' END FROM postcodes
             WHERE municipality_code = $2 OR postcode BETWEEN $3 AND coalesce($4, $3) ORDER BY postcode LIMIT 1
         ) AS place_name",
        RemoteIslandId::generate().0,
        request.municipality_code.as_ref().map(MunicipalityCode::as_str),
        request.first_postcode.as_deref(),
        request.last_postcode.as_deref(),
    )
    .fetch_one(&mut *transaction)
    .await
    .on_constraint("remote_islands_municipality_key", create_duplicate_error)
    .on_constraint("remote_islands_range_key", create_duplicate_error)
    .on_constraint("remote_islands_range_is_ordered", || ApiError::invalid_field("lastPostcode", "lastPostcode precedes firstPostcode"))
    .on_constraint("remote_islands_have_one_kind", || ApiError::invalid_field(field, "send either municipalityCode or firstPostcode"))?;
    if island.place_name.is_none() {
        let code = match request.municipality_code {
            Some(_) => CatalogueErrorCode::MunicipalityNotFound,
            None => CatalogueErrorCode::PostcodeNotFound,
        };
        return Err(ApiError::unprocessable(
            code,
            field,
            format!("{field} matches no imported postcode"),
        ));
    }
    record_audit_entry(
        &mut transaction,
        operator_id,
        "create_remote_island",
        island.id,
        json!(island),
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(island)))
}

/// Allow deliveries to a listed place again.
#[utoipa::path(
    delete, path = "/operator/remote-islands/{id}", tag = "postcodes", params(("id" = RemoteIslandId, Path)),
    responses((status = NO_CONTENT)), security(("operator" = []))
)]
async fn delete_remote_island(
    State(state): State<AppState>,
    AuthenticatedOperator(operator_id): AuthenticatedOperator,
    Path(id): Path<RemoteIslandId>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let details = sqlx::query_scalar!(r#"DELETE FROM remote_islands WHERE id = $1 RETURNING to_jsonb(remote_islands) AS "details!""#, id.0)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("remote island", id))?;
    record_audit_entry(
        &mut transaction,
        operator_id,
        "delete_remote_island",
        id,
        details,
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
