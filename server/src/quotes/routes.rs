use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::routes;

use super::QuoteId;
use super::calculation::{QuoteRequest, calculate_request};
use super::ordering::apply_current_prices;
use super::store::{
    find_or_insert_quote, list_quote_rows, lock_quote_row, renew_quote, replace_quote,
};
use super::view::{Quote, load_quote};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::state::AppState;
use crate::users::lock_user;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_quotes, create_quote))
        .routes(routes!(get_quote, update_quote, delete_quote))
        .routes(routes!(recalculate_quote))
}

/// List the customer's saved quotes, newest first.
#[utoipa::path(
    get, path = "/quotes", tag = "quotes", params(PageRequest),
    responses((status = OK, body = Page<Quote>)), security(("customer" = []))
)]
async fn list_quotes(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<Quote>>> {
    let mut connection = state.pool.acquire().await?;
    let rows = list_quote_rows(
        &mut connection,
        user_id,
        None,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .await?;
    let mut quotes = Vec::new();
    if let Some(revision) = rows.first().map(|row| row.catalogue_revision) {
        let snapshot = state
            .catalogue_cache
            .get_snapshot(&mut connection, revision)
            .await?;
        for row in rows {
            quotes.push(Quote::new(row, &snapshot, state.now())?);
        }
    }
    Ok(Json(page.build_page(quotes, |quote| quote.id.0)))
}

/// Save a quote for 30 days. Saving an equal quote again returns the first while it is valid.
#[utoipa::path(
    post, path = "/quotes", tag = "quotes", request_body = QuoteRequest,
    responses((status = CREATED, body = Quote)), security(("customer" = []))
)]
async fn create_quote(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(request): Json<QuoteRequest>,
) -> ApiResult<(StatusCode, Json<Quote>)> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let calculation = calculate_request(&state, &mut transaction, request).await?;
    let id = find_or_insert_quote(&mut transaction, user_id, &calculation, state.now()).await?;
    let quote = load_quote(&state, &mut transaction, user_id, id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(quote)))
}

/// Get a saved quote, recalculated at the current prices if it is valid.
#[utoipa::path(
    get, path = "/quotes/{id}", tag = "quotes", params(("id" = QuoteId, Path)),
    responses((status = OK, body = Quote)), security(("customer" = []))
)]
async fn get_quote(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<QuoteId>,
) -> ApiResult<Json<Quote>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_quote(&state, &mut connection, user_id, id).await?,
    ))
}

/// Change a saved quote's items or postcode. Its expiry stays the same.
#[utoipa::path(
    put, path = "/quotes/{id}", tag = "quotes", params(("id" = QuoteId, Path)), request_body = QuoteRequest,
    responses((status = OK, body = Quote)), security(("customer" = []))
)]
async fn update_quote(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<QuoteId>,
    Json(request): Json<QuoteRequest>,
) -> ApiResult<Json<Quote>> {
    let mut transaction = state.pool.begin().await?;
    lock_quote_row(&mut transaction, user_id, id)
        .await?
        .validate_not_expired(state.now())?;
    let calculation = calculate_request(&state, &mut transaction, request).await?;
    replace_quote(&mut transaction, id, &calculation).await?;
    let quote = load_quote(&state, &mut transaction, user_id, id).await?;
    transaction.commit().await?;
    Ok(Json(quote))
}

/// Save the current prices in a quote, and renew it for 30 days if it has expired.
#[utoipa::path(
    post, path = "/quotes/{id}/recalculate", tag = "quotes", params(("id" = QuoteId, Path)),
    responses((status = OK, body = Quote)), security(("customer" = []))
)]
async fn recalculate_quote(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<QuoteId>,
) -> ApiResult<Json<Quote>> {
    let mut transaction = state.pool.begin().await?;
    let row = lock_quote_row(&mut transaction, user_id, id).await?;
    if row.is_expired(state.now()) {
        renew_quote(&mut transaction, id, state.now()).await?;
    }
    apply_current_prices(&state, &mut transaction, row).await?;
    let quote = load_quote(&state, &mut transaction, user_id, id).await?;
    transaction.commit().await?;
    Ok(Json(quote))
}

/// Delete a saved quote. Its order, if any, is not affected.
#[utoipa::path(
    delete, path = "/quotes/{id}", tag = "quotes", params(("id" = QuoteId, Path)),
    responses((status = NO_CONTENT)), security(("customer" = []))
)]
async fn delete_quote(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(id): Path<QuoteId>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM quotes WHERE id = $1 AND user_id = $2 RETURNING id",
        id.0,
        user_id.0
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("quote", id))?;
    Ok(StatusCode::NO_CONTENT)
}
