use std::collections::BTreeSet;

use chrono::{Datelike, NaiveDate};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::input::{
    BankAccount, Email, LocalizedName, LocalizedNote, Name, Phone, create_match_key, define_string,
    has_digits, normalize_digits,
};

const REGISTRATION_DIGIT_COUNT: usize = 13;

/// A value that is stored under one key of the `settings` table.
pub trait Setting: Serialize + DeserializeOwned {
    const KEY: &'static str;
}

define_string!(
    /// A qualified invoice issuer's number: T and 13 digits.
    #[derive(ToSchema)]
    InvoiceRegistrationNumber,
    parse_registration_number
);

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Seller {
    pub name: LocalizedName,
    pub representative: Name,
    pub address: LocalizedNote,
    pub phone: Phone,
    pub support_email: Email,
    pub support_hours: LocalizedName,
    pub invoice_registration_number: InvoiceRegistrationNumber,
}

impl Setting for Seller {
    const KEY: &'static str = "seller";
}

impl Setting for BankAccount {
    const KEY: &'static str = "bank_account";
}

/// The days on which no car is delivered.
#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
pub struct ClosedDays {
    /// Days of every week, from 0 for Sunday to 6 for Saturday.
    pub weekdays: BTreeSet<u32>,
    #[serde(deserialize_with = "crate::input::deserialize_dates")]
    pub dates: BTreeSet<NaiveDate>,
}

impl Setting for ClosedDays {
    const KEY: &'static str = "closed_days";
}

impl ClosedDays {
    pub fn contains_date(&self, date: NaiveDate) -> bool {
        self.dates.contains(&date)
            || self
                .weekdays
                .contains(&date.weekday().num_days_from_sunday())
    }
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LegalDocumentKind {
    Terms,
    PrivacyPolicy,
    /// The payment, delivery and return terms that follow the seller's details in its legal notice.
    SellerNotice,
}

impl LegalDocumentKind {
    pub(super) fn get_key(self) -> &'static str {
        match self {
            Self::Terms => "terms",
            Self::PrivacyPolicy => "privacy_policy",
            Self::SellerNotice => "seller_notice",
        }
    }
}

fn parse_registration_number(input: &str) -> Result<String, String> {
    let number = normalize_digits(&create_match_key(input)).replace('-', "");
    let is_valid = number
        .strip_prefix('T')
        .is_some_and(|digits| has_digits(digits, REGISTRATION_DIGIT_COUNT));
    if !is_valid {
        return Err(format!(
            "text is not T and {REGISTRATION_DIGIT_COUNT} digits"
        ));
    }
    Ok(number)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn closes_listed_date_and_weekday_only() {
        let closed_days = ClosedDays {
            weekdays: [3].into(),
            dates: ["2027-04-02".parse().unwrap()].into(),
        };
        let results = ["2027-03-31", "2027-04-01", "2027-04-02"]
            .map(|date| closed_days.contains_date(date.parse().unwrap()));
        assert_eq!(results, [true, false, true]);
    }
}
