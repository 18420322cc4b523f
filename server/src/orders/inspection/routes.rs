use axum::extract::State;
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::mail::{Defect, send_defect_notice, send_resolution_notice};
use super::{InspectionItem, InspectionResultId};
use crate::auth::{AuthenticatedOperator, AuthenticatedUser};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::input::Note;
use crate::live::{LiveTopic, publish_update};
use crate::orders::aggregate::load_aggregate;
use crate::orders::model::{lock_order, lock_own_order};
use crate::orders::operator_routes::{OperatorOrderDetail, OrderResponse, commit_operator_change};
use crate::orders::responses::{OrderDetail, commit_customer_change};
use crate::orders::{OrderErrorCode, OrderId};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(submit_inspection))
        .routes(routes!(resolve_defect))
}

#[derive(Deserialize, ToSchema)]
struct InspectionRequest {
    /// One for each item.
    results: Vec<InspectionResultRequest>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InspectionResultRequest {
    item: InspectionItem,
    has_defect: bool,
    /// Required for a defect.
    note: Option<Note>,
}

/// Submit the handover inspection, from the delivery date until 7 days after the delivery.
#[utoipa::path(
    post, path = "/orders/{id}/inspection", tag = "orders", security(("customer" = [])),
    params(("id" = OrderId, Path)),
    request_body = InspectionRequest, responses((status = OK, body = OrderDetail)),
)]
async fn submit_inspection(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(order_id): Path<OrderId>,
    Json(InspectionRequest { results }): Json<InspectionRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let defects = validate_results(&results)?;
    let mut transaction = state.pool.begin().await?;
    let order = lock_own_order(&mut transaction, user_id, order_id).await?;
    let aggregate = load_aggregate(&mut transaction, order_id).await?;
    let now = state.now();
    if aggregate.find_inspection_due_date(now).is_none() {
        let detail = format!("the inspection of order {order_id} is submitted or not open");
        return Err(ApiError::conflict(
            OrderErrorCode::InspectionNotOpen,
            detail,
        ));
    }
    for result in &results {
        sqlx::query!(
            "INSERT INTO inspection_results (id, order_id, delivery_date, item, has_defect, note, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7)",
            InspectionResultId::generate().0,
            order_id.0,
            order.delivery_date,
            result.item as InspectionItem,
            result.has_defect,
            result.note.as_deref(),
            now,
        )
        .execute(&mut *transaction)
        .await?;
    }
    if !defects.is_empty() {
        send_defect_notice(&state, &mut transaction, &order, defects).await?;
    }
    publish_update(&mut transaction, user_id, LiveTopic::Orders).await?;
    commit_customer_change(&state, transaction, order_id).await
}

/// Returns the defects among `results`.
fn validate_results(results: &[InspectionResultRequest]) -> ApiResult<Vec<Defect<'_>>> {
    let has_result = |item| results.iter().any(|result| result.item == item);
    let items = InspectionItem::ALL;
    if results.len() != items.len() || !items.into_iter().all(has_result) {
        let detail = format!("results must contain each of {items:?} once");
        return Err(ApiError::invalid_field("results", detail));
    }
    let indexed_results = results.iter().enumerate();
    indexed_results
        .filter(|(_, result)| result.has_defect)
        .map(|(index, result)| match result.note.as_deref() {
            Some(note) => Ok((result.item, note)),
            None => Err(ApiError::invalid_field(
                format!("results[{index}].note"),
                "note is required when hasDefect is true",
            )),
        })
        .collect()
}

#[derive(Deserialize, ToSchema)]
struct DefectResolutionRequest {
    /// Shown to the customer.
    resolution: Note,
}

/// Record how a reported defect was resolved, and tell the customer.
#[utoipa::path(
    post, path = "/operator/orders/{id}/defects/{resultId}/resolution", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path), ("resultId" = InspectionResultId, Path)),
    request_body = DefectResolutionRequest, responses((status = OK, body = OperatorOrderDetail)),
)]
async fn resolve_defect(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path((order_id, result_id)): Path<(OrderId, InspectionResultId)>,
    Json(DefectResolutionRequest { resolution }): Json<DefectResolutionRequest>,
) -> OrderResponse {
    let mut transaction = state.pool.begin().await?;
    let order = lock_order(&mut transaction, order_id).await?;
    let row = sqlx::query!(
        r#"UPDATE inspection_results SET resolution = $3, resolved_at = $4
           WHERE id = $1 AND order_id = $2 AND has_defect AND resolved_at IS NULL
           RETURNING item AS "item: InspectionItem", note AS "note!""#,
        result_id.0,
        order_id.0,
        resolution.as_str(),
        state.now(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        let detail = format!("order {order_id} has no unresolved defect {result_id}");
        ApiError::conflict(OrderErrorCode::DefectNotOpen, detail)
    })?;
    let defect = (row.item, row.note.as_str());
    send_resolution_notice(&state, &mut transaction, &order, defect, &resolution).await?;
    publish_update(&mut transaction, order.user_id, LiveTopic::Orders).await?;
    let details = json!({ "item": row.item, "resolution": resolution });
    let audit = ("resolve_defect", details);
    commit_operator_change(&state, transaction, operator, &order, audit).await
}
