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
use crate::input::{KanaName, Name, create_match_key};
use crate::payments::Payment;
use crate::state::AppState;

const MAX_CANDIDATE_COUNT: usize = 20;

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
    /// A transfer with this date and amount was recorded by hand, so assigning only links it.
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
    let rows = sqlx::query!(
        r#"WITH recorded AS (SELECT target_id FROM unlinked_receipts WHERE booked_date = $1 AND amount_jpy = $2)
           SELECT DISTINCT ON (target_id) to_json(payment) AS "payment!: sqlx::types::Json<Payment>",
               target_id IN (TABLE recorded) AS "is_recorded!"
           FROM payment_details payment
           WHERE CASE WHEN $3::text IS NULL
               THEN (status = 'pending' AND method = 'bank_transfer') OR target_id IN (TABLE recorded)
               ELSE reference_number = $3 OR strpos(target_number, $3) > 0
                   OR strpos(replace(payer_name_kana, ' ', ''), $3) > 0
           END
           ORDER BY target_id, id DESC"#,
        transfer.booked_date,
        transfer.amount_jpy.0,
        filter.search.as_deref().map(create_search_key),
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

fn create_search_key(search: &str) -> String {
    create_match_key(search.parse::<KanaName>().as_deref().unwrap_or(search))
}
