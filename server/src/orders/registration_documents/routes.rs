use axum::extract::State;
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::RegistrationDocumentStatus::{self, Received, Returned, Sent, ToSend};
use super::mail::{send_completion_notice, send_return_notice};
use super::reminders::get_first_reminder_date;
use super::{MIN_SENDING_PERIOD, RegistrationDocument, RegistrationDocumentKind};
use crate::auth::{AuthenticatedOperator, AuthenticatedUser};
use crate::clock::to_business_date;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::input::Note;
use crate::live::{LiveTopic, publish_update};
use crate::orders::aggregate::load_aggregate;
use crate::orders::model::{Order, lock_order, lock_own_order};
use crate::orders::operator_routes::{OperatorOrderDetail, OrderResponse, commit_operator_change};
use crate::orders::responses::{OrderDetail, commit_customer_change};
use crate::orders::{OrderErrorCode, OrderId, OrderStatus};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(mark_registration_document))
        .routes(routes!(receive_registration_document))
        .routes(routes!(return_registration_document))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DocumentMarkRequest {
    is_sent: bool,
}

/// Mark a registration document as sent, or undo that. Repeating the request changes nothing.
#[utoipa::path(
    put, path = "/orders/{id}/registration-documents/{kind}", tag = "orders", security(("customer" = [])),
    params(("id" = OrderId, Path), ("kind" = inline(RegistrationDocumentKind), Path)),
    request_body = DocumentMarkRequest, responses((status = OK, body = OrderDetail)),
)]
async fn mark_registration_document(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path((order_id, kind)): Path<(OrderId, RegistrationDocumentKind)>,
    Json(request): Json<DocumentMarkRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let mut transaction = state.pool.begin().await?;
    let order = lock_own_order(&mut transaction, user_id, order_id).await?;
    let (mut document, _) = load_document(&mut transaction, &order, kind).await?;
    reject_status(&document, Received)?;
    let status = match document.return_reason {
        _ if request.is_sent => Sent,
        Some(_) => Returned,
        None => ToSend,
    };
    if document.status != status {
        document.status = status;
        store_status(&state, &mut transaction, &order, &document).await?;
    }
    commit_customer_change(&state, transaction, order_id).await
}

/// Record that a registration document has arrived and is valid.
#[utoipa::path(
    post, path = "/operator/orders/{id}/registration-documents/{kind}/receipt", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path), ("kind" = inline(RegistrationDocumentKind), Path)),
    responses((status = OK, body = OperatorOrderDetail)),
)]
async fn receive_registration_document(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path((order_id, kind)): Path<(OrderId, RegistrationDocumentKind)>,
) -> OrderResponse {
    let mut transaction = state.pool.begin().await?;
    let order = lock_order(&mut transaction, order_id).await?;
    let (mut document, other_documents) = load_document(&mut transaction, &order, kind).await?;
    reject_status(&document, Received)?;
    document.status = Received;
    document.return_reason = None;
    store_status(&state, &mut transaction, &order, &document).await?;
    if other_documents.iter().all(|other| other.status == Received) {
        send_completion_notice(&state, &mut transaction, &order).await?;
    }
    let audit = ("receive_registration_document", json!({ "kind": kind }));
    commit_operator_change(&state, transaction, operator, &order, audit).await
}

#[derive(Deserialize, ToSchema)]
struct DocumentReturnRequest {
    /// Shown to the customer.
    reason: Note,
}

/// Return a registration document, and give the customer at least 14 days to replace it.
#[utoipa::path(
    post, path = "/operator/orders/{id}/registration-documents/{kind}/return", tag = "orders", security(("operator" = [])),
    params(("id" = OrderId, Path), ("kind" = inline(RegistrationDocumentKind), Path)),
    request_body = DocumentReturnRequest, responses((status = OK, body = OperatorOrderDetail)),
)]
async fn return_registration_document(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path((order_id, kind)): Path<(OrderId, RegistrationDocumentKind)>,
    Json(DocumentReturnRequest { reason }): Json<DocumentReturnRequest>,
) -> OrderResponse {
    let mut transaction = state.pool.begin().await?;
    let order = lock_order(&mut transaction, order_id).await?;
    let (mut document, _) = load_document(&mut transaction, &order, kind).await?;
    reject_status(&document, Returned)?;
    let earliest_due_date = to_business_date(state.now()) + MIN_SENDING_PERIOD;
    document.status = Returned;
    document.return_reason = Some(reason.to_string());
    document.due_date = document.due_date.max(earliest_due_date);
    store_status(&state, &mut transaction, &order, &document).await?;
    send_return_notice(&state, &mut transaction, &order, document, &reason).await?;
    let details = json!({ "kind": kind, "reason": reason });
    let audit = ("return_registration_document", details);
    commit_operator_change(&state, transaction, operator, &order, audit).await
}

/// Returns the document of `kind` and the other documents of a locked, confirmed order.
async fn load_document(
    connection: &mut PgConnection,
    order: &Order,
    kind: RegistrationDocumentKind,
) -> ApiResult<(RegistrationDocument, Vec<RegistrationDocument>)> {
    order.require_status(order.status == OrderStatus::Confirmed)?;
    let aggregate = load_aggregate(connection, order.id).await?;
    let mut documents = aggregate.registration_documents;
    let index = documents.iter().position(|document| document.kind == kind);
    let index = index.ok_or_else(|| ApiError::not_found("document", format!("{kind:?}")))?;
    Ok((documents.remove(index), documents))
}

fn reject_status(
    document: &RegistrationDocument,
    status: RegistrationDocumentStatus,
) -> ApiResult<()> {
    if document.status != status {
        return Ok(());
    }
    let detail = format!("document {:?} already has status {status:?}", document.kind);
    let code = OrderErrorCode::InvalidDocumentStatus;
    Err(ApiError::conflict(code, detail))
}

/// Stores the document and publishes the update. A new deadline restarts the reminders.
async fn store_status(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
    document: &RegistrationDocument,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE registration_documents
         SET status = $3, return_reason = $4, due_date = $5, status_changed_at = $7,
             reminder_date = CASE WHEN due_date = $5 THEN reminder_date ELSE $6 END
         WHERE order_id = $1 AND kind = $2",
        order.id.0,
        document.kind as RegistrationDocumentKind,
        document.status as RegistrationDocumentStatus,
        document.return_reason,
        document.due_date,
        get_first_reminder_date(document.due_date),
        state.now(),
    )
    .execute(&mut *connection)
    .await?;
    publish_update(connection, order.user_id, LiveTopic::Orders).await
}
