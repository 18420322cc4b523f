use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::model::{LegalDocumentKind, Seller};
use super::store::{load_dated_document, load_setting};
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Path};
use crate::input::LocalizedDocument;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_seller))
        .routes(routes!(get_legal_document))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LegalDocument {
    /// Plain text. A line that starts with `# ` is a heading.
    text: LocalizedDocument,
    updated_at: DateTime<Utc>,
}

/// Get the seller's details and support contact.
#[utoipa::path(get, path = "/seller", tag = "settings", responses((status = OK, body = Seller)))]
async fn get_seller(State(state): State<AppState>) -> ApiResult<Json<Seller>> {
    Ok(Json(load_setting(&state.pool).await?))
}

/// Get the terms, the privacy policy or the seller's notice.
#[utoipa::path(
    get, path = "/legal-documents/{kind}", tag = "settings",
    params(("kind" = inline(LegalDocumentKind), Path)),
    responses((status = OK, body = LegalDocument)),
)]
async fn get_legal_document(
    State(state): State<AppState>,
    Path(kind): Path<LegalDocumentKind>,
) -> ApiResult<Json<LegalDocument>> {
    let (text, updated_at) = load_dated_document(&state.pool, kind).await?;
    Ok(Json(LegalDocument { text, updated_at }))
}
