use std::collections::HashMap;

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::model::{ClosedDays, LegalDocumentKind, Seller, Setting};
use super::versioned::{Versioned, parse_row, save_setting};
use crate::auth::AuthenticatedOperator;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path};
use crate::input::{BankAccount, LocalizedDocument};
use crate::state::AppState;

const DAYS_PER_WEEK: u32 = 7;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_settings))
        .routes(routes!(update_seller))
        .routes(routes!(update_bank_account))
        .routes(routes!(update_closed_days))
        .routes(routes!(update_legal_document))
}

/// A setting is `null` until an operator saves it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Settings {
    #[schema(required)]
    seller: Option<Versioned<Seller>>,
    #[schema(required)]
    bank_account: Option<Versioned<BankAccount>>,
    #[schema(required)]
    closed_days: Option<Versioned<ClosedDays>>,
    #[schema(required)]
    terms: Option<Versioned<LocalizedDocument>>,
    #[schema(required)]
    privacy_policy: Option<Versioned<LocalizedDocument>>,
    #[schema(required)]
    seller_notice: Option<Versioned<LocalizedDocument>>,
}

/// Get every setting with its version.
#[utoipa::path(
    get, path = "/operator/settings", tag = "settings", security(("operator" = [])),
    responses((status = OK, body = Settings)),
)]
async fn get_settings(
    State(state): State<AppState>,
    _: AuthenticatedOperator,
) -> ApiResult<Json<Settings>> {
    let mut rows: HashMap<_, _> = sqlx::query!("SELECT key, version, value FROM settings")
        .fetch_all(&state.pool)
        .await?
        .into_iter()
        .map(|row| (row.key, (row.version, row.value)))
        .collect();
    Ok(Json(Settings {
        seller: parse_row(rows.remove(Seller::KEY))?,
        bank_account: parse_row(rows.remove(BankAccount::KEY))?,
        closed_days: parse_row(rows.remove(ClosedDays::KEY))?,
        terms: parse_row(rows.remove(LegalDocumentKind::Terms.get_key()))?,
        privacy_policy: parse_row(rows.remove(LegalDocumentKind::PrivacyPolicy.get_key()))?,
        seller_notice: parse_row(rows.remove(LegalDocumentKind::SellerNotice.get_key()))?,
    }))
}

/// Save the seller's details.
#[utoipa::path(
    put, path = "/operator/settings/seller", tag = "settings", security(("operator" = [])),
    request_body = Versioned<Seller>, responses((status = OK, body = Versioned<Seller>)),
)]
async fn update_seller(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Json(request): Json<Versioned<Seller>>,
) -> ApiResult<Json<Versioned<Seller>>> {
    save_setting(&state, operator, Seller::KEY, request).await
}

/// Save the bank account to which customers transfer.
#[utoipa::path(
    put, path = "/operator/settings/bank-account", tag = "settings", security(("operator" = [])),
    request_body = Versioned<BankAccount>, responses((status = OK, body = Versioned<BankAccount>)),
)]
async fn update_bank_account(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Json(request): Json<Versioned<BankAccount>>,
) -> ApiResult<Json<Versioned<BankAccount>>> {
    save_setting(&state, operator, BankAccount::KEY, request).await
}

/// Save the days on which no car is delivered.
#[utoipa::path(
    put, path = "/operator/settings/closed-days", tag = "settings", security(("operator" = [])),
    request_body = Versioned<ClosedDays>, responses((status = OK, body = Versioned<ClosedDays>)),
)]
async fn update_closed_days(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Json(request): Json<Versioned<ClosedDays>>,
) -> ApiResult<Json<Versioned<ClosedDays>>> {
    let weekdays = &request.value.weekdays;
    let is_in_range = weekdays.iter().all(|&weekday| weekday < DAYS_PER_WEEK);
    let has_open_weekday = (0..DAYS_PER_WEEK).any(|weekday| !weekdays.contains(&weekday));
    if !is_in_range || !has_open_weekday {
        let detail = "weekdays must be from 0 to 6, and must leave one weekday open";
        return Err(ApiError::invalid_field("value.weekdays", detail));
    }
    save_setting(&state, operator, ClosedDays::KEY, request).await
}

/// Save the terms, the privacy policy or the seller's notice.
#[utoipa::path(
    put, path = "/operator/settings/legal-documents/{kind}", tag = "settings", security(("operator" = [])),
    params(("kind" = inline(LegalDocumentKind), Path)),
    request_body = Versioned<LocalizedDocument>,
    responses((status = OK, body = Versioned<LocalizedDocument>)),
)]
async fn update_legal_document(
    State(state): State<AppState>,
    operator: AuthenticatedOperator,
    Path(kind): Path<LegalDocumentKind>,
    Json(request): Json<Versioned<LocalizedDocument>>,
) -> ApiResult<Json<Versioned<LocalizedDocument>>> {
    save_setting(&state, operator, kind.get_key(), request).await
}
