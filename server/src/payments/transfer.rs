//! Reference numbers and deadlines of bank transfers.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;

use super::PaymentId;
use crate::error::ApiResult;
use crate::input::has_digits;

pub(super) const TRANSFER_PERIOD: TimeDelta = TimeDelta::days(7);
const REFERENCE_NUMBER_LENGTH: usize = 8;

/// Makes a payment without a method a bank transfer, with a reference number and a deadline.
pub(super) async fn start_transfer(
    connection: &mut PgConnection,
    payment_id: PaymentId,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let serial_number = sqlx::query_scalar!(r#"SELECT nextval('payment_references') AS "serial!""#)
        .fetch_one(&mut *connection)
        .await?;
    sqlx::query!(
        "UPDATE payments SET method = 'bank_transfer', reference_number = $2, due_at = $3 WHERE id = $1",
        payment_id.0,
        append_check_digit(&serial_number.to_string()),
        now + TRANSFER_PERIOD,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub fn is_valid_reference_number(text: &str) -> bool {
    has_digits(text, REFERENCE_NUMBER_LENGTH)
        && append_check_digit(&text[..REFERENCE_NUMBER_LENGTH - 1]) == text
}

/// Luhn's algorithm, so that one mistyped digit never gives another customer's number.
fn append_check_digit(digits: &str) -> String {
    let sum: u32 = digits
        .chars()
        .rev()
        .filter_map(|character| character.to_digit(10))
        .zip([2, 1].into_iter().cycle())
        .map(|(digit, weight)| digit * weight / 10 + digit * weight % 10)
        .sum();
    format!("{digits}{}", (10 - sum % 10) % 10)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn appends_luhn_check_digit() {
        assert_eq!(append_check_digit("7992739871"), "79927398713");
    }

    #[test]
    fn rejects_reference_number_with_any_one_digit_changed() {
        let reference_number = "10000016";
        assert!(is_valid_reference_number(reference_number));
        for index in 0..REFERENCE_NUMBER_LENGTH {
            for digit in '0'..='9' {
                let mut changed = reference_number.to_owned();
                changed.replace_range(index..=index, &digit.to_string());
                assert_eq!(
                    is_valid_reference_number(&changed),
                    changed == reference_number
                );
            }
        }
    }
}
