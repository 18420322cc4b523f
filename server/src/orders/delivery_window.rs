//! The dates between which the car is expected, from the deposit until a delivery is scheduled.

use axum::extract::State;
use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::aggregate::load_aggregate;
use super::mail::start_notice;
use super::model::{Order, lock_order};
use super::operator_routes::{OperatorOrderDetail, OrderResponse, commit_operator_change};
use super::registration_documents::{create_documents, postpone_documents};
use super::{OrderErrorCode, OrderId};
use crate::auth::AuthenticatedOperator;
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::input::Note;
use crate::language::Language;
use crate::live::{LiveTopic, publish_update};
use crate::state::AppState;

/// For a grade without a lead time.
const DEFAULT_LEAD_WEEKS: (u8, u8) = (8, 11);
/// Catches a mistyped year.
const MAX_WINDOW_HORIZON: TimeDelta = TimeDelta::days(730);

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(change_delivery_window))
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct DeliveryWindow {
    pub from_date: NaiveDate,
    pub to_date: NaiveDate,
    /// Why the operator changed the window. The first window has none.
    #[schema(required)]
    reason: Option<String>,
    created_at: DateTime<Utc>,
}

impl DeliveryWindow {
    pub fn format_dates(&self, language: Language) -> String {
        let dates = [self.from_date, self.to_date].map(|date| language.format_date(date));
        dates.join(language.select_text("〜", " – "))
    }
}

/// Stores the first window and the document checklist. A deposit paid again keeps both.
pub async fn plan_delivery(connection: &mut PgConnection, order: &Order) -> ApiResult<()> {
    let lead_time = order.car.lead_time.as_ref();
    let (min_weeks, max_weeks) =
        lead_time.map_or(DEFAULT_LEAD_WEEKS, |time| (time.min_weeks, time.max_weeks));
    let today = to_business_date(order.status_changed_at);
    let window = DeliveryWindow {
        from_date: today + TimeDelta::weeks(min_weeks.into()),
        to_date: today + TimeDelta::weeks(max_weeks.into()),
        reason: None,
        created_at: order.status_changed_at,
    };
    if create_documents(connection, order, &window).await? {
        append_window(connection, order.id, &window).await?;
    }
    Ok(())
}

async fn append_window(
    connection: &mut PgConnection,
    order_id: OrderId,
    window: &DeliveryWindow,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO delivery_windows (order_id, from_date, to_date, reason, created_at) VALUES ($1, $2, $3, $4, $5)",
        order_id.0,
        window.from_date,
        window.to_date,
        window.reason,
        window.created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeliveryWindowRequest {
    version: i32,
    from_date: NaiveDate,
    to_date: NaiveDate,
    /// Shown to the customer.
    reason: Note,
}

/// Change the estimated delivery window, and tell the customer.
#[utoipa::path(
    post, path = "/operator/orders/{id}/delivery-windows", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path)),
    request_body = DeliveryWindowRequest, responses((status = OK, body = OperatorOrderDetail)),
)]
async fn change_delivery_window(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(order_id): Path<OrderId>,
    Json(request): Json<DeliveryWindowRequest>,
) -> OrderResponse {
    let mut transaction = state.pool.begin().await?;
    let order = lock_order(&mut transaction, order_id).await?;
    order.require_status(order.status.has_estimated_delivery())?;
    order.require_version(request.version)?;
    let aggregate = load_aggregate(&mut transaction, order_id).await?;
    let previous_window = aggregate.get_delivery_window()?;
    let window = DeliveryWindow {
        from_date: request.from_date,
        to_date: request.to_date,
        reason: Some(request.reason.to_string()),
        created_at: state.now(),
    };
    validate_change(previous_window, &window)?;

    append_window(&mut transaction, order_id, &window).await?;
    postpone_documents(&mut transaction, order_id, &window).await?;
    sqlx::query!(
        "UPDATE orders SET version = version + 1 WHERE id = $1",
        order_id.0
    )
    .execute(&mut *transaction)
    .await?;
    publish_update(&mut transaction, order.user_id, LiveTopic::Orders).await?;
    if let Some(notice) = start_notice(&state, &mut transaction, &order).await? {
        let language = notice.language;
        notice
            .with_subject(
                "納車予定時期の変更のお知らせ",
                "Your estimated delivery has changed",
            )
            .with_paragraph(
                "お車の納車予定時期が、下記のとおり変更になりました。",
                "The dates between which we expect to deliver your car have changed.",
            )
            .with_detail(
                "変更前",
                "Previous estimate",
                previous_window.format_dates(language),
            )
            .with_detail("変更後", "New estimate", window.format_dates(language))
            .with_detail("理由", "Reason", &request.reason)
            .send_notice(&mut transaction)
            .await?;
    }
    let audit = ("change_delivery_window", json!(request));
    commit_operator_change(&state, transaction, operator, &order, audit).await
}

fn validate_change(previous: &DeliveryWindow, window: &DeliveryWindow) -> ApiResult<()> {
    let today = to_business_date(window.created_at);
    let latest_date = today + MAX_WINDOW_HORIZON;
    // A window that has already opened can keep its start.
    for (field, date, earliest_date) in [
        ("fromDate", window.from_date, previous.from_date.min(today)),
        ("toDate", window.to_date, window.from_date.max(today)),
    ] {
        if !(earliest_date..=latest_date).contains(&date) {
            let detail = format!("{field} {date} is outside {earliest_date} to {latest_date}");
            let code = OrderErrorCode::DeliveryWindowOutOfRange;
            return Err(ApiError::unprocessable(code, field, detail)
                .with_parameter("earliestDate", earliest_date)
                .with_parameter("latestDate", latest_date));
        }
    }
    if (window.from_date, window.to_date) == (previous.from_date, previous.to_date) {
        let code = OrderErrorCode::DeliveryWindowUnchanged;
        let detail = "fromDate and toDate equal those of the current window";
        return Err(ApiError::unprocessable(code, "toDate", detail));
    }
    Ok(())
}
