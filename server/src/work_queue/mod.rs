//! Everything that waits for an operator, as the console's home page shows it.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedOperator;
use crate::clock::to_business_date;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json};
use crate::language::LocalizedText;
use crate::money::Yen;
use crate::payments::PaymentKind;
use crate::state::AppState;

const MAX_ITEMS_PER_SECTION: i32 = 5;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_work_queue))
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum WorkKind {
    DocumentsToCheck,
    DefectsToResolve,
    OrdersToRegister,
    DeliveriesToSchedule,
    /// Scheduled for today or earlier.
    DeliveriesDue,
    TestDrivesToday,
    UnmatchedTransfers,
    OverdueTransfers,
    RefundsToDecide,
    RefundsToPay,
    RewardsToPay,
    ShopOrdersToShip,
}

#[derive(Serialize, ToSchema)]
struct WorkQueue {
    /// Only the kinds that have work.
    sections: Vec<WorkSection>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
struct WorkSection {
    kind: WorkKind,
    item_count: i64,
    /// The five oldest.
    items: Vec<WorkItem>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
struct WorkItem {
    id: Uuid,
    /// The customer, or a transfer's description.
    name: String,
    /// The order or shop order.
    #[schema(required)]
    target_id: Option<Uuid>,
    #[schema(required)]
    target_number: Option<String>,
    #[schema(required)]
    payment_kind: Option<PaymentKind>,
    #[schema(required)]
    model_name: Option<LocalizedText>,
    #[schema(required)]
    amount_jpy: Option<Yen>,
    /// When the item started to wait, or when it is due.
    pending_at: DateTime<Utc>,
}

/// Get the work that waits for an operator.
#[utoipa::path(
    get, path = "/operator/work-queue", tag = "work queue",
    responses((status = OK, body = WorkQueue)), security(("operator" = []))
)]
async fn get_work_queue(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
) -> ApiResult<Json<WorkQueue>> {
    let now = state.now();
    let sections = sqlx::query_file_scalar!(
        "src/work_queue/sections.sql",
        now,
        to_business_date(now),
        MAX_ITEMS_PER_SECTION,
    )
    .fetch_all(&state.pool)
    .await?;
    let sections = sections.into_iter().map(|section| section.0).collect();
    Ok(Json(WorkQueue { sections }))
}
