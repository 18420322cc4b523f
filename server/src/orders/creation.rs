use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json as SqlJson;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use super::contract::{SaleTerm, create_contract, list_sale_terms};
use super::mail::send_status_notice;
use super::model::{DEPOSIT_JPY, Order, OrderBuyer};
use super::responses::{OrderDetail, commit_customer_change};
use super::search::store_search_terms;
use super::transition::append_status_event;
use super::{Actor, Cause, OrderErrorCode, OrderId};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult, ConstraintExt, ErrorCode};
use crate::http::{ApiRouter, Json, Query};
use crate::input::{Amount, LocalizedDocument, Postcode, Prefecture};
use crate::money::Yen;
use crate::pricing::QuoteLine;
use crate::quotes::{CarDescription, OrderableQuote, QuoteId, lock_orderable_quote};
use crate::referrals::{
    REWARD_JPY, ReferralCode, create_referral, is_first_order, validate_referral_code,
};
use crate::settings::{LegalDocumentKind, load_legal_document};
use crate::state::AppState;
use crate::users::{Buyer, UserId, lock_buyer};

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(preview_order))
        .routes(routes!(create_order))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct PreviewRequest {
    quote_id: QuoteId,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OrderPreview {
    quote_id: QuoteId,
    quote_expires_at: DateTime<Utc>,
    buyer: OrderBuyer,
    car: CarDescription,
    lines: Vec<QuoteLine>,
    /// The value to send as `expectedTotalJpy`.
    total_jpy: Yen,
    deposit_jpy: Yen,
    balance_jpy: Yen,
    delivery_postcode: Postcode,
    delivery_prefecture: Prefecture,
    can_use_referral_code: bool,
    referral_reward_jpy: Yen,
    sale_terms: Vec<SaleTerm>,
    terms: LocalizedDocument,
}

/// Show the order that a quote would become, at current prices.
#[utoipa::path(
    get, path = "/orders/preview", tag = "orders", security(("customer" = [])),
    params(PreviewRequest), responses((status = OK, body = OrderPreview)),
)]
async fn preview_order(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Query(request): Query<PreviewRequest>,
) -> ApiResult<Json<OrderPreview>> {
    // Rolled back, so that a preview never changes the saved quote.
    let mut transaction = state.pool.begin().await?;
    let buyer = lock_buyer(&mut transaction, user_id).await?;
    let quote = lock_orderable_quote(&state, &mut transaction, user_id, request.quote_id).await?;
    Ok(Json(OrderPreview {
        can_use_referral_code: is_first_order(&mut transaction, user_id).await?,
        terms: load_legal_document(&mut *transaction, LegalDocumentKind::Terms).await?,
        sale_terms: list_sale_terms(&quote.car),
        quote_id: quote.id,
        quote_expires_at: quote.expires_at,
        buyer: copy_buyer(buyer),
        car: quote.car,
        lines: quote.lines,
        total_jpy: quote.total_jpy,
        deposit_jpy: DEPOSIT_JPY,
        balance_jpy: quote.total_jpy - DEPOSIT_JPY,
        delivery_postcode: quote.delivery_postcode,
        delivery_prefecture: quote.delivery_prefecture,
        referral_reward_jpy: REWARD_JPY,
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateOrderRequest {
    quote_id: QuoteId,
    /// The total that the customer saw.
    expected_total_jpy: Amount,
    /// A blank code is the same as none.
    referral_code: Option<ReferralCode>,
}

/// Place an order for a quote, or get the order that the quote already has.
#[utoipa::path(
    post, path = "/orders", tag = "orders", security(("customer" = [])),
    request_body = CreateOrderRequest, responses((status = OK, body = OrderDetail)),
)]
async fn create_order(
    State(state): State<AppState>,
    AuthenticatedUser(user_id): AuthenticatedUser,
    Json(request): Json<CreateOrderRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let mut transaction = state.pool.begin().await?;
    let buyer = lock_buyer(&mut transaction, user_id).await?;
    // First, because an ordered quote may have expired, and must keep the prices of its order.
    if let Some(order_id) = find_quote_order(&mut transaction, user_id, request.quote_id).await? {
        return commit_customer_change(&state, transaction, order_id).await;
    }
    let quote = lock_orderable_quote(&state, &mut transaction, user_id, request.quote_id).await?;
    validate_total(
        request.expected_total_jpy.0,
        quote.total_jpy,
        OrderErrorCode::OrderTotalChanged,
    )?;
    let code = request.referral_code.filter(|code| !code.is_empty());
    let referrer_id = match &code {
        Some(code) => Some(validate_referral_code(&mut transaction, user_id, code).await?),
        None => None,
    };

    let (language, now) = (buyer.language, state.now());
    let order = insert_order(&mut transaction, user_id, buyer, quote, code, now).await?;
    create_contract(&mut transaction, &order, language).await?;
    store_search_terms(&mut transaction, &order).await?;
    if let Some(referrer_id) = referrer_id {
        create_referral(&mut transaction, referrer_id, user_id, order.id, now).await?;
    }
    let cause = Cause::new(Actor::Customer);
    append_status_event(&mut transaction, &order, cause).await?;
    send_status_notice(&state, &mut transaction, &order, cause).await?;
    commit_customer_change(&state, transaction, order.id).await
}

async fn find_quote_order(
    connection: &mut PgConnection,
    user_id: UserId,
    quote_id: QuoteId,
) -> ApiResult<Option<OrderId>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT id AS "id: OrderId" FROM orders WHERE quote_id = $1 AND user_id = $2 AND status <> 'cancelled'"#,
        quote_id.0,
        user_id.0,
    )
    .fetch_optional(connection)
    .await?)
}

/// Fails with `code` unless the total is the one that the customer saw.
pub fn validate_total(
    expected_jpy: Yen,
    total_jpy: Yen,
    code: impl Into<ErrorCode>,
) -> ApiResult<()> {
    if expected_jpy == total_jpy {
        return Ok(());
    }
    let detail = format!("expectedTotalJpy {expected_jpy} differs from the total {total_jpy}");
    let error = ApiError::conflict(code, detail);
    Err(error
        .with_field("expectedTotalJpy")
        .with_parameter("totalJpy", total_jpy)
        .with_parameter("differenceJpy", total_jpy - expected_jpy))
}

async fn insert_order(
    connection: &mut PgConnection,
    user_id: UserId,
    buyer: Buyer,
    quote: OrderableQuote,
    referral_code: Option<ReferralCode>,
    now: DateTime<Utc>,
) -> ApiResult<Order> {
    let SqlJson(order) = sqlx::query_scalar!(
        r#"INSERT INTO orders (
               id, user_id, quote_id, status, buyer, car, lines, total_jpy, deposit_jpy, price_table_version,
               quoted_postcode, quoted_prefecture, referral_code_used, created_at, status_changed_at, updated_at
           ) VALUES ($1, $2, $3, 'awaiting_signature', $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $13, $13)
           RETURNING to_json(orders) AS "order!: SqlJson<Order>""#,
        OrderId::generate().0,
        user_id.0,
        quote.id.0,
        SqlJson(copy_buyer(buyer)) as _,
        SqlJson(&quote.car) as _,
        SqlJson(&quote.lines) as _,
        quote.total_jpy.0,
        DEPOSIT_JPY.0,
        quote.price_table_version,
        quote.delivery_postcode.as_str(),
        quote.delivery_prefecture.as_str(),
        referral_code.as_deref(),
        now,
    )
    .fetch_one(connection)
    .await
    .on_constraint("orders_total_exceeds_deposit", || {
        let detail = format!("total {} does not exceed {DEPOSIT_JPY}", quote.total_jpy);
        ApiError::conflict(OrderErrorCode::OrderTotalBelowDeposit, detail)
    })?;
    Ok(order)
}

pub fn copy_buyer(buyer: Buyer) -> OrderBuyer {
    OrderBuyer {
        name_kanji: buyer.name_kanji,
        name_kana: buyer.name_kana,
        phone: buyer.phone,
        email: buyer.email,
    }
}
