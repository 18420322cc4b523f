use std::ops::RangeInclusive;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use super::prices::AnnualRate;
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Query};
use crate::input::Amount;
use crate::money::Yen;
use crate::state::AppState;

const TERM_MONTHS: RangeInclusive<u8> = 6..=120;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_monthly_estimate))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct MonthlyEstimateRequest {
    total_jpy: Amount,
    down_payment_jpy: Amount,
    #[param(minimum = 6, maximum = 120)]
    term_months: u8,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MonthlyEstimate {
    principal_jpy: Yen,
    monthly_payment_jpy: Yen,
    total_interest_jpy: Yen,
    annual_rate_basis_points: AnnualRate,
}

/// Estimate the equal monthly payments of a loan at the current annual rate.
#[utoipa::path(
    get, path = "/monthly-estimate", tag = "pricing", params(MonthlyEstimateRequest),
    responses((status = OK, body = MonthlyEstimate))
)]
async fn get_monthly_estimate(
    State(state): State<AppState>,
    Query(request): Query<MonthlyEstimateRequest>,
) -> ApiResult<Json<MonthlyEstimate>> {
    let (total, down_payment, term_months) = (
        request.total_jpy.0,
        request.down_payment_jpy.0,
        request.term_months,
    );
    if !TERM_MONTHS.contains(&term_months) {
        let detail = format!("termMonths {term_months} is outside TERM_MONTHS {TERM_MONTHS:?}");
        return Err(ApiError::invalid_field("termMonths", detail));
    }
    if down_payment > total {
        let detail = format!("downPaymentJpy {down_payment} exceeds totalJpy {total}");
        return Err(ApiError::invalid_field("downPaymentJpy", detail));
    }
    let snapshot = state
        .catalogue_cache
        .get_current_snapshot(&state.pool)
        .await?;
    let rate = snapshot.get_price_table()?.prices.annual_rate_basis_points;
    Ok(Json(calculate_monthly_estimate(
        total - down_payment,
        term_months,
        rate,
    )))
}

fn calculate_monthly_estimate(
    principal: Yen,
    term_months: u8,
    rate: AnnualRate,
) -> MonthlyEstimate {
    let monthly_payment = if rate.0 == 0 {
        principal.0 / i64::from(term_months)
    } else {
        let monthly_rate = f64::from(rate.0) / 10_000.0 / 12.0;
        let discount_factor = (1.0 + monthly_rate).powi(-i32::from(term_months));
        (principal.0 as f64 * monthly_rate / (1.0 - discount_factor)) as i64
    };
    MonthlyEstimate {
        principal_jpy: principal,
        monthly_payment_jpy: Yen(monthly_payment),
        // Rounding the payment down can leave the sum a few yen below the principal.
        total_interest_jpy: (Yen(monthly_payment * i64::from(term_months)) - principal)
            .max(Yen::ZERO),
        annual_rate_basis_points: rate,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn estimates_53906_yen_for_three_million_over_60_months_at_3_percent() {
        let estimate = calculate_monthly_estimate(Yen(3_000_000), 60, AnnualRate(300));
        assert_eq!(
            (estimate.monthly_payment_jpy, estimate.total_interest_jpy),
            (Yen(53_906), Yen(234_360))
        );
    }

    #[test]
    fn charges_no_interest_at_zero_rate() {
        let estimate = calculate_monthly_estimate(Yen(1_000_000), 36, AnnualRate(0));
        assert_eq!(
            (estimate.monthly_payment_jpy, estimate.total_interest_jpy),
            (Yen(27_777), Yen(0))
        );
    }
}
