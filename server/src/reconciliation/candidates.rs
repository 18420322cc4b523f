//! Suggestions for assigning a transfer that has no reference number.

use std::cmp::Reverse;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use super::payer::contains_payer_name;
use super::rows::{StatementRowId, load_statement_row};
use crate::auth::AuthenticatedOperator;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Path, Query};
use crate::input::Name;
use crate::orders::create_search_prefix;
use crate::payments::Payment;
use crate::state::AppState;

const MAX_CANDIDATE_COUNT: usize = 20;
/// A search ranks only this many of the newest matching orders, and as many shop orders.
const MAX_SEARCHED_ORDER_COUNT: i64 = 100;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(list_statement_candidates))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CandidateFilter {
    /// An order number, a reference number, or a name in kana. It also finds finished payments.
    search: Option<Name>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StatementCandidate {
    payment: Payment,
    has_same_name: bool,
    has_same_amount: bool,
    /// A transfer with this amount was recorded by hand, so assigning only links it.
    is_recorded: bool,
}

/// List the payments that a transfer may belong to, most likely first.
#[utoipa::path(
    get, path = "/operator/statement-rows/{id}/candidates", tag = "reconciliation",
    params(("id" = StatementRowId, Path), CandidateFilter),
    responses((status = OK, body = Vec<StatementCandidate>)), security(("operator" = []))
)]
async fn list_statement_candidates(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
    Path(id): Path<StatementRowId>,
    Query(filter): Query<CandidateFilter>,
) -> ApiResult<Json<Vec<StatementCandidate>>> {
    let mut connection = state.pool.acquire().await?;
    let (transfer, _) = load_statement_row(&mut connection, id).await?;
    let term = filter.search.as_deref().map(create_search_prefix);
    let rows = sqlx::query_file!(
        "src/reconciliation/candidates.sql",
        transfer.booked_date,
        transfer.amount_jpy.0,
        term.filter(|term| !term.is_empty()),
        MAX_SEARCHED_ORDER_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut candidates = Vec::from_iter(rows.into_iter().map(|row| StatementCandidate {
        has_same_name: contains_payer_name(&transfer.description, &row.payment.payer_name_kana),
        has_same_amount: row.payment.remaining_jpy == transfer.amount_jpy,
        is_recorded: row.is_recorded,
        payment: row.payment.0,
    }));
    candidates.sort_by_key(|candidate| {
        Reverse((
            candidate.has_same_name,
            candidate.is_recorded,
            candidate.has_same_amount,
            candidate.payment.id,
        ))
    });
    candidates.truncate(MAX_CANDIDATE_COUNT);
    Ok(Json(candidates))
}
