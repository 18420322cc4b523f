//! What happens next to an order, who acts, and by when.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::OrderStatus;
use super::aggregate::{MIN_DELIVERY_DELAY, OrderAggregate};
use super::model::BALANCE_PERIOD;
use super::registration_documents::RegistrationDocumentStatus;
use crate::clock::to_business_date;
use crate::payments::{Refund, RefundStatus};

/// From the posting of a document to its check.
const DOCUMENT_CHECK_PERIOD: TimeDelta = TimeDelta::days(7);
/// From the receipt of the last document.
const MIN_REGISTRATION_PERIOD: TimeDelta = TimeDelta::days(7);
const DEFECT_RESOLUTION_PERIOD: TimeDelta = TimeDelta::days(14);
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
    SendDocuments,
    ResendDocuments,
    CheckDocuments,
    RegisterVehicle,
    SetUpDelivery,
    ScheduleDelivery,
    DeliverVehicle,
    InspectVehicle,
    ResolveDefects,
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
    if let Some(step) = find_handover_step(aggregate, now) {
        return Some(step);
    }
    let order = &aggregate.order;
    let started_at = order.status_changed_at;
    Some(match order.status {
        OrderStatus::AwaitingSignature => build_step(SignContract, aggregate.get_expiry()?),
        OrderStatus::AwaitingDeposit => build_step(PayDeposit, aggregate.get_expiry()?),
        OrderStatus::Confirmed => find_registration_step(aggregate)?,
        OrderStatus::BalanceDue => build_step(PayBalance, started_at + BALANCE_PERIOD),
        OrderStatus::PaidInFull if order.delivery_date.is_none() => {
            build_step(SetUpDelivery, started_at + DELIVERY_SETUP_PERIOD)
        }
        OrderStatus::PaidInFull => {
            build_step(ScheduleDelivery, order.updated_at + SCHEDULING_PERIOD)
        }
        OrderStatus::DeliveryScheduled => build_dated_step(DeliverVehicle, order.delivery_date?),
        OrderStatus::Delivered | OrderStatus::Cancelled => {
            let has_payout_account = aggregate.payout_account.is_some();
            let mut refunds = aggregate.refunds.iter();
            refunds.find_map(|refund| find_refund_step(refund, has_payout_account))?
        }
    })
}

fn find_registration_step(aggregate: &OrderAggregate) -> Option<NextStep> {
    use RegistrationDocumentStatus::{Received, Returned, Sent};

    let documents = || aggregate.registration_documents.iter();
    let unsent_documents = documents().filter(|document| document.is_unsent());
    if let Some(document) = unsent_documents.min_by_key(|document| document.due_date) {
        let has_return = documents().any(|document| document.status == Returned);
        let action = if has_return {
            ResendDocuments
        } else {
            SendDocuments
        };
        return Some(build_dated_step(action, document.due_date));
    }
    let find_last_change = |status| {
        let matches = documents().filter(|document| document.status == status);
        matches.map(|document| document.status_changed_at).max()
    };
    if let Some(sent_at) = find_last_change(Sent) {
        return Some(build_step(CheckDocuments, sent_at + DOCUMENT_CHECK_PERIOD));
    }
    // The last date that still allows a delivery within the window.
    let window = aggregate.delivery_windows.last()?;
    let planned_date = window.to_date - MIN_DELIVERY_DELAY - BALANCE_PERIOD;
    let earliest_date = to_business_date(find_last_change(Received)? + MIN_REGISTRATION_PERIOD);
    Some(build_dated_step(
        RegisterVehicle,
        planned_date.max(earliest_date),
    ))
}

fn find_handover_step(aggregate: &OrderAggregate, now: DateTime<Utc>) -> Option<NextStep> {
    // A past due date means that the delivery is late, which is not the customer's step.
    let inspection_date = aggregate.find_inspection_due_date(now);
    if let Some(due_date) = inspection_date.filter(|&date| date >= to_business_date(now)) {
        return Some(build_dated_step(InspectVehicle, due_date));
    }
    let mut results = aggregate.inspection_results.iter();
    let defect = results.find(|result| result.is_open_defect())?;
    Some(build_step(
        ResolveDefects,
        defect.created_at + DEFECT_RESOLUTION_PERIOD,
    ))
}

fn find_refund_step(refund: &Refund, has_payout_account: bool) -> Option<NextStep> {
    let action = match refund.status {
        RefundStatus::Declined | RefundStatus::Paid => return None,
        _ if !has_payout_account => AddPayoutAccount,
        RefundStatus::ToDecide => DecideRefund,
        RefundStatus::Approved => PayRefund,
    };
    let started_at = refund.decided_at.unwrap_or(refund.created_at);
    Some(build_step(action, started_at + REFUND_STEP_PERIOD))
}

fn build_step(action: NextStepAction, due_at: DateTime<Utc>) -> NextStep {
    build_dated_step(action, to_business_date(due_at))
}

fn build_dated_step(action: NextStepAction, due_date: NaiveDate) -> NextStep {
    let actor = match action {
        SignContract | PayDeposit | PayBalance | CompleteTransfer | SendDocuments
        | ResendDocuments | SetUpDelivery | InspectVehicle | AddPayoutAccount => {
            NextStepActor::Customer
        }
        VerifyPayment | CheckDocuments | RegisterVehicle | ScheduleDelivery | DeliverVehicle
        | ResolveDefects | DecideRefund | PayRefund => NextStepActor::Ruri,
    };
    NextStep {
        action,
        actor,
        due_date,
    }
}
