use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::car::{build_order_quote, build_saved_quote};
use super::contract::render_contract;
use super::invoice::{build_car_invoice, build_shop_invoice};
use super::model::{DocumentId, DocumentKind, DocumentSummary, RenderedDocument};
use super::receipt::build_receipt;
use super::store::{IssuedDocument, list_summaries, load_document};
use crate::auth::{AuthenticatedOperator, AuthenticatedUser};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path, Query};
use crate::language::Language;
use crate::quotes::{QuoteId, load_quote};
use crate::settings::{Seller, load_setting};
use crate::state::AppState;
use crate::users::lock_buyer;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_documents))
        .routes(routes!(get_document))
        .routes(routes!(get_quote_document))
        .routes(routes!(list_operator_documents))
        .routes(routes!(get_operator_document))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ListRequest {
    /// The id of an order or a shop order.
    order_id: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct RenderRequest {
    /// Japanese by default. A contract is always in the language in which it was signed.
    language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
struct IssuedDocuments {
    /// Oldest first.
    documents: Vec<DocumentSummary>,
}

/// List the documents issued for one of the customer's orders or shop orders.
#[utoipa::path(
    get, path = "/documents", tag = "documents", security(("customer" = [])),
    params(ListRequest), responses((status = OK, body = IssuedDocuments)),
)]
async fn list_documents(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Query(request): Query<ListRequest>,
) -> ApiResult<Json<IssuedDocuments>> {
    let documents = list_summaries(&state.pool, Some(user_id), request.order_id).await?;
    Ok(Json(IssuedDocuments { documents }))
}

/// Render one of the customer's documents.
#[utoipa::path(
    get, path = "/documents/{id}", tag = "documents", security(("customer" = [])),
    params(("id" = DocumentId, Path), RenderRequest), responses((status = OK, body = RenderedDocument)),
)]
async fn get_document(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<DocumentId>,
    Query(request): Query<RenderRequest>,
) -> ApiResult<Json<RenderedDocument>> {
    let document = load_document(&state.pool, Some(user_id), id).await?;
    render_document(&state, &document, request).await.map(Json)
}

/// Render a saved quote as it is today.
#[utoipa::path(
    get, path = "/quotes/{id}/document", tag = "documents", security(("customer" = [])),
    params(("id" = QuoteId, Path), RenderRequest), responses((status = OK, body = RenderedDocument)),
)]
async fn get_quote_document(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<QuoteId>,
    Query(request): Query<RenderRequest>,
) -> ApiResult<Json<RenderedDocument>> {
    let mut connection = state.pool.acquire().await?;
    let quote = load_quote(&state, &mut connection, user_id, id).await?;
    let buyer = lock_buyer(&mut connection, user_id).await?;
    let seller: Seller = load_setting(&mut *connection).await?;
    let language = request.language.unwrap_or_default();
    let statement = build_saved_quote(&quote, &buyer.name_kanji, &seller, language, state.now());
    statement.render_document().map(Json)
}

/// List the documents issued for an order or a shop order.
#[utoipa::path(
    get, path = "/operator/documents", tag = "documents", security(("operator" = [])),
    params(ListRequest), responses((status = OK, body = IssuedDocuments)),
)]
async fn list_operator_documents(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Query(request): Query<ListRequest>,
) -> ApiResult<Json<IssuedDocuments>> {
    let documents = list_summaries(&state.pool, None, request.order_id).await?;
    Ok(Json(IssuedDocuments { documents }))
}

/// Render any customer's document.
#[utoipa::path(
    get, path = "/operator/documents/{id}", tag = "documents", security(("operator" = [])),
    params(("id" = DocumentId, Path), RenderRequest), responses((status = OK, body = RenderedDocument)),
)]
async fn get_operator_document(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Path(id): Path<DocumentId>,
    Query(request): Query<RenderRequest>,
) -> ApiResult<Json<RenderedDocument>> {
    let document = load_document(&state.pool, None, id).await?;
    render_document(&state, &document, request).await.map(Json)
}

async fn render_document(
    state: &AppState,
    document: &IssuedDocument,
    request: RenderRequest,
) -> ApiResult<RenderedDocument> {
    let language = request.language.unwrap_or_default();
    let DocumentSummary { id, kind, .. } = document.summary;
    let create_error = || ApiError::internal(format!("{kind:?} {id} has no source record"));
    match kind {
        DocumentKind::Quote => {
            let order = document.car_order.as_ref().ok_or_else(create_error)?;
            build_order_quote(document, order, language).render_document()
        }
        DocumentKind::Invoice => match (&document.car_order, &document.shop_order) {
            (Some(order), _) => build_car_invoice(document, order, language).render_document(),
            (_, Some(order)) => build_shop_invoice(document, order, language).render_document(),
            (None, None) => Err(create_error()),
        },
        DocumentKind::Receipt => {
            let payment = document.receipt.as_ref().ok_or_else(create_error)?;
            build_receipt(document, payment, language).render_document()
        }
        DocumentKind::Contract => {
            let contract = document.contract.as_ref().ok_or_else(create_error)?;
            render_contract(&state.media, document, contract).await
        }
    }
}
