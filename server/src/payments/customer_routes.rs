use axum::extract::State;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json as SqlJson;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::cancellation::abandon_unpaid_payment;
use super::confirmation::{ConfirmPaymentRequest, store_confirmation};
use super::creation::{CreatePaymentRequest, find_or_create_payment};
use super::model::load_own_payment;
use super::recheck::recheck_payment;
use super::{Payment, PaymentId, PaymentMethod, PaymentStatus};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::http::{ApiRouter, Json, Page, PageRequest, Path, Query};
use crate::input::BankAccount;
use crate::money::Yen;
use crate::orders::Actor;
use crate::settings::load_setting;
use crate::state::AppState;
use crate::users::UserId;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(create_payment))
        .routes(routes!(list_pending_payments))
        .routes(routes!(get_payment))
        .routes(routes!(confirm_payment))
        .routes(routes!(abandon_payment))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PaymentDetail {
    #[serde(flatten)]
    payment: Payment,
    /// The methods that this server accepts.
    available_methods: Vec<PaymentMethod>,
    /// The account to transfer to, while a bank transfer is pending.
    #[schema(required)]
    bank_account: Option<BankAccount>,
    can_abandon: bool,
}

/// Start a payment for the amount that the order has due, or get the one that exists.
#[utoipa::path(
    post, path = "/payments", tag = "payments", security(("customer" = [])),
    request_body = CreatePaymentRequest, responses((status = OK, body = PaymentDetail)),
)]
async fn create_payment(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(request): Json<CreatePaymentRequest>,
) -> ApiResult<Json<PaymentDetail>> {
    let mut transaction = state.pool.begin().await?;
    let payment = find_or_create_payment(&mut transaction, user_id, &request, state.now()).await?;
    let detail = build_detail(&state, &mut transaction, payment).await?;
    transaction.commit().await?;
    Ok(detail)
}

/// Pay by the chosen method. A declined card gives a payment with status `failed`, not an error.
#[utoipa::path(
    post, path = "/payments/{id}/confirm", tag = "payments", security(("customer" = [])),
    params(("id" = PaymentId, Path)),
    request_body = ConfirmPaymentRequest, responses((status = OK, body = PaymentDetail)),
)]
async fn confirm_payment(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(payment_id): Path<PaymentId>,
    Json(request): Json<ConfirmPaymentRequest>,
) -> ApiResult<Json<PaymentDetail>> {
    let mut transaction = state.pool.begin().await?;
    let payment = load_own_payment(&mut transaction, user_id, payment_id).await?;
    store_confirmation(&state, &mut transaction, payment, &request).await?;
    transaction.commit().await?;
    recheck_and_load(&state, user_id, payment_id).await
}

/// Get a payment, after asking its provider for the outcome if that is still unknown.
#[utoipa::path(
    get, path = "/payments/{id}", tag = "payments", security(("customer" = [])),
    params(("id" = PaymentId, Path)), responses((status = OK, body = PaymentDetail)),
)]
async fn get_payment(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(payment_id): Path<PaymentId>,
) -> ApiResult<Json<PaymentDetail>> {
    let mut connection = state.pool.acquire().await?;
    let payment = load_own_payment(&mut connection, user_id, payment_id).await?;
    if !payment.is_in_progress() || payment.is_pending_transfer() {
        return build_detail(&state, &mut connection, payment).await;
    }
    drop(connection);
    recheck_and_load(&state, user_id, payment_id).await
}

/// Give up an unconfirmed payment, or a bank transfer for which nothing has arrived.
#[utoipa::path(
    post, path = "/payments/{id}/abandon", tag = "payments", security(("customer" = [])),
    params(("id" = PaymentId, Path)), responses((status = OK, body = PaymentDetail)),
)]
async fn abandon_payment(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Path(payment_id): Path<PaymentId>,
) -> ApiResult<Json<PaymentDetail>> {
    let mut transaction = state.pool.begin().await?;
    load_own_payment(&mut transaction, user_id, payment_id).await?;
    abandon_unpaid_payment(&state, &mut transaction, payment_id).await?;
    let payment = load_own_payment(&mut transaction, user_id, payment_id).await?;
    let detail = build_detail(&state, &mut transaction, payment).await?;
    transaction.commit().await?;
    Ok(detail)
}

/// List the confirmed payments that have no result yet, which the app rechecks at launch.
#[utoipa::path(
    get, path = "/payments/pending", tag = "payments", security(("customer" = [])),
    params(PageRequest), responses((status = OK, body = Page<Payment>)),
)]
async fn list_pending_payments(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Query(page): Query<PageRequest>,
) -> ApiResult<Json<Page<Payment>>> {
    let payments = sqlx::query_scalar!(
        r#"SELECT to_json(payment) AS "payment!: SqlJson<Payment>" FROM payment_details payment
           WHERE user_id = $1 AND status = 'pending' AND method IS NOT NULL AND id < $2
           ORDER BY id DESC LIMIT $3"#,
        user_id.0,
        page.get_cursor(),
        page.get_query_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let payments = payments.into_iter().map(|payment| payment.0).collect();
    Ok(Json(page.build_page(payments, |payment| payment.id.0)))
}

async fn recheck_and_load(
    state: &AppState,
    user_id: UserId,
    payment_id: PaymentId,
) -> ApiResult<Json<PaymentDetail>> {
    recheck_payment(state, payment_id, Actor::Customer).await?;
    let mut connection = state.pool.acquire().await?;
    let payment = load_own_payment(&mut connection, user_id, payment_id).await?;
    build_detail(state, &mut connection, payment).await
}

async fn build_detail(
    state: &AppState,
    connection: &mut PgConnection,
    payment: Payment,
) -> ApiResult<Json<PaymentDetail>> {
    let bank_account = if payment.is_pending_transfer() {
        Some(load_setting(connection).await?)
    } else {
        None
    };
    Ok(Json(PaymentDetail {
        available_methods: state.payment_providers.list_methods(),
        bank_account,
        can_abandon: payment.status == PaymentStatus::Pending
            && payment.method != Some(PaymentMethod::Card)
            && payment.received_jpy == Yen::ZERO,
        payment,
    }))
}
