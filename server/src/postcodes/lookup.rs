use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::catalogue::CatalogueErrorCode;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::input::{Postcode, Prefecture};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_postcode))
}

#[derive(Serialize, ToSchema)]
pub struct PostcodeCandidates {
    pub postcode: Postcode,
    pub candidates: Vec<PostcodeCandidate>,
    /// Read in the same query, so that a quote calculation needs no second one.
    #[serde(skip)]
    pub catalogue_revision: Uuid,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct PostcodeCandidate {
    pub prefecture: Prefecture,
    pub city: String,
    /// Empty if the postcode covers the rest of the city.
    pub town: String,
    pub is_deliverable: bool,
}

/// A postcode to which cars are delivered.
#[derive(Serialize, ToSchema)]
pub struct Destination {
    pub postcode: Postcode,
    pub prefecture: Prefecture,
    pub city: String,
}

/// The request fields that an error names.
#[derive(Clone, Copy)]
pub struct DestinationFields<'a> {
    pub postcode: &'a str,
    pub prefecture: &'a str,
}

/// Returns no candidates for an unknown postcode, and an error if no postcodes are imported.
pub async fn find_postcode_candidates(
    connection: &mut PgConnection,
    postcode: &Postcode,
) -> ApiResult<PostcodeCandidates> {
    // min() reads the index. EXISTS would scan the pages that a repeated import has emptied.
    let row = sqlx::query!(
        r#"SELECT revision, (SELECT min(postcode) FROM postcodes) IS NOT NULL AS "is_imported!", (
               SELECT json_agg(candidate ORDER BY prefecture, city, town)
               FROM postcode_candidates candidate WHERE postcode = $1
           ) AS "candidates: SqlJson<Vec<PostcodeCandidate>>"
           FROM catalogue_revision"#,
        postcode.as_str(),
    )
    .fetch_one(connection)
    .await?;
    if !row.is_imported {
        let detail = "the postcodes table is empty; run ruri-server import-postcodes";
        tracing::error!("{detail}");
        return Err(ApiError::new(
            StatusCode::SERVICE_UNAVAILABLE,
            CatalogueErrorCode::PostcodesNotImported,
            detail,
        ));
    }
    Ok(PostcodeCandidates {
        postcode: postcode.clone(),
        candidates: row
            .candidates
            .map(|candidates| candidates.0)
            .unwrap_or_default(),
        catalogue_revision: row.revision,
    })
}

impl PostcodeCandidates {
    /// `prefecture` is required only for a postcode that lies in several.
    pub fn select_destination(
        &self,
        prefecture: Option<&Prefecture>,
        fields: DestinationFields,
    ) -> ApiResult<Destination> {
        let prefecture = self.select_prefecture(prefecture, fields)?;
        let candidate = self
            .candidates
            .iter()
            .find(|candidate| candidate.prefecture == *prefecture && candidate.is_deliverable)
            .ok_or_else(|| {
                create_undeliverable_error(StatusCode::UNPROCESSABLE_ENTITY)
                    .with_field(fields.postcode)
            })?;
        Ok(Destination {
            postcode: self.postcode.clone(),
            prefecture: prefecture.clone(),
            city: candidate.city.clone(),
        })
    }

    fn select_prefecture<'a>(
        &'a self,
        requested: Option<&'a Prefecture>,
        fields: DestinationFields,
    ) -> ApiResult<&'a Prefecture> {
        let mut prefectures: Vec<_> = self
            .candidates
            .iter()
            .map(|candidate| &candidate.prefecture)
            .collect();
        prefectures.dedup();
        let (code, problem) = match (prefectures.as_slice(), requested) {
            ([], _) => {
                return Err(
                    self.create_not_found_error(StatusCode::UNPROCESSABLE_ENTITY, fields.postcode)
                );
            }
            ([only], None) => return Ok(only),
            (_, Some(requested)) if prefectures.contains(&requested) => return Ok(requested),
            (_, Some(_)) => (
                CatalogueErrorCode::PrefectureMismatch,
                "does not contain the postcode",
            ),
            (_, None) => (
                CatalogueErrorCode::PrefectureRequired,
                "is required for a postcode in several prefectures",
            ),
        };
        let detail = format!("{} {problem}", fields.prefecture);
        Err(ApiError::unprocessable(code, fields.prefecture, detail)
            .with_parameter("prefectures", prefectures))
    }

    fn create_not_found_error(&self, status: StatusCode, field: &str) -> ApiError {
        let detail = format!("postcode {} does not exist", self.postcode);
        ApiError::new(status, CatalogueErrorCode::PostcodeNotFound, detail).with_field(field)
    }
}

pub fn create_undeliverable_error(status: StatusCode) -> ApiError {
    ApiError::new(
        status,
        CatalogueErrorCode::DeliveryNotAvailable,
        "the postcode is on a remote island",
    )
}

/// Get the places that a postcode covers.
#[utoipa::path(
    get, path = "/postcodes/{postcode}", tag = "postcodes", params(("postcode" = Postcode, Path)),
    responses((status = OK, body = PostcodeCandidates))
)]
async fn get_postcode(
    State(state): State<AppState>,
    Path(postcode): Path<Postcode>,
) -> ApiResult<Json<PostcodeCandidates>> {
    let result = find_postcode_candidates(&mut *state.pool.acquire().await?, &postcode).await?;
    if result.candidates.is_empty() {
        return Err(result.create_not_found_error(StatusCode::NOT_FOUND, "postcode"));
    }
    Ok(Json(result))
}
