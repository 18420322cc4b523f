//! What happens next to an order, who acts, and by when.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::OrderStatus;
use super::aggregate::OrderAggregate;
use super::model::BALANCE_PERIOD;
use crate::clock::to_business_date;
use crate::payments::{Refund, RefundStatus};

/// For a grade without a lead time.
const DEFAULT_REGISTRATION_PERIOD: TimeDelta = TimeDelta::weeks(8);
const PAYMENT_VERIFICATION_PERIOD: TimeDelta = TimeDelta::days(1);
const DELIVERY_SETUP_PERIOD: TimeDelta = TimeDelta::days(7);
const SCHEDULING_PERIOD: TimeDelta = TimeDelta::days(3);
/// For the decision, and again for the payout.
const REFUND_STEP_PERIOD: TimeDelta = TimeDelta::days(14);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NextStepAction {
    SignContract,
    PayDeposit,
    PayBalance,
    CompleteTransfer,
    VerifyPayment,
    RegisterVehicle,
    SetUpDelivery,
    ScheduleDelivery,
    DeliverVehicle,
    AddPayoutAccount,
    DecideRefund,
    PayRefund,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NextStepActor {
    Customer,
    Ruri,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NextStep {
    pub action: NextStepAction,
    pub actor: NextStepActor,
    /// A date in Japan. It can be in the past.
    pub due_date: NaiveDate,
}

use NextStepAction::*;

/// Returns `None` once nothing is left to do.
pub fn find_next_step(aggregate: &OrderAggregate, now: DateTime<Utc>) -> Option<NextStep> {
    if let Some(payment) = aggregate.find_payment_in_progress() {
        return Some(match payment.due_at {
            Some(due_at) => build_step(CompleteTransfer, due_at),
            None => build_step(VerifyPayment, now + PAYMENT_VERIFICATION_PERIOD),
        });
    }
    let order = &aggregate.order;
    let since = order.status_changed_at;
    Some(match order.status {
        OrderStatus::AwaitingSignature => build_step(SignContract, aggregate.get_expiry()?),
        OrderStatus::AwaitingDeposit => build_step(PayDeposit, aggregate.get_expiry()?),
        OrderStatus::Confirmed => {
            let lead_time = order.car.lead_time.as_ref();
            let period = lead_time.map_or(DEFAULT_REGISTRATION_PERIOD, |lead_time| {
                TimeDelta::weeks(lead_time.max_weeks.into())
            });
            build_step(RegisterVehicle, since + period)
        }
        OrderStatus::BalanceDue => build_step(PayBalance, since + BALANCE_PERIOD),
        OrderStatus::PaidInFull if order.delivery_date.is_none() => {
            build_step(SetUpDelivery, since + DELIVERY_SETUP_PERIOD)
        }
        OrderStatus::PaidInFull => {
            build_step(ScheduleDelivery, order.updated_at + SCHEDULING_PERIOD)
        }
        OrderStatus::DeliveryScheduled => NextStep {
            action: DeliverVehicle,
            actor: NextStepActor::Ruri,
            due_date: order.delivery_date?,
        },
        OrderStatus::Delivered | OrderStatus::Cancelled => {
            let has_payout_account = aggregate.payout_account.is_some();
            let mut refunds = aggregate.refunds.iter();
            refunds.find_map(|refund| find_refund_step(refund, has_payout_account))?
        }
    })
}

fn find_refund_step(refund: &Refund, has_payout_account: bool) -> Option<NextStep> {
    let action = match refund.status {
        RefundStatus::Declined | RefundStatus::Paid => return None,
        _ if !has_payout_account => AddPayoutAccount,
        RefundStatus::ToDecide => DecideRefund,
        RefundStatus::Approved => PayRefund,
    };
    let since = refund.decided_at.unwrap_or(refund.created_at);
    Some(build_step(action, since + REFUND_STEP_PERIOD))
}

fn build_step(action: NextStepAction, due_at: DateTime<Utc>) -> NextStep {
    let actor = match action {
        SignContract | PayDeposit | PayBalance | CompleteTransfer | SetUpDelivery
        | AddPayoutAccount => NextStepActor::Customer,
        VerifyPayment | RegisterVehicle | ScheduleDelivery | DeliverVehicle | DecideRefund
        | PayRefund => NextStepActor::Ruri,
    };
    NextStep {
        action,
        actor,
        due_date: to_business_date(due_at),
    }
}
