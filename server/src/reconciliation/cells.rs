//! Dates and amounts as banks and spreadsheets spell them. The text is already in NFKC.

use chrono::NaiveDate;

use crate::money::Yen;

const YEAR_BEFORE_REIWA: i32 = 2018;
const MAX_AMOUNT_DIGIT_COUNT: usize = 15;
const NEGATIVE_SIGNS: [char; 4] = ['-', '−', '▲', '△'];

pub fn split_digit_groups(text: &str) -> impl Iterator<Item = &str> {
    text.split(|character: char| !character.is_ascii_digit())
        .filter(|group| !group.is_empty())
}

/// Accepts only dates that start with a full or Reiwa year; any other order is ambiguous.
/// A weekday or time after the date is ignored.
pub fn parse_date(text: &str) -> Option<NaiveDate> {
    let is_reiwa = text.starts_with("令和") || text.starts_with('R');
    let groups: Vec<&str> = split_digit_groups(text).collect();
    let (year, month, day) = match groups[..] {
        [digits, ..] if digits.len() == 8 => (&digits[..4], &digits[4..6], &digits[6..]),
        [year, month, day, ..] if is_reiwa || year.len() == 4 => (year, month, day),
        _ => return None,
    };
    let year_offset = if is_reiwa { YEAR_BEFORE_REIWA } else { 0 };
    NaiveDate::from_ymd_opt(
        i32::from(year.parse::<u16>().ok()?) + year_offset,
        month.parse().ok()?,
        day.parse().ok()?,
    )
}

pub fn is_blank_amount(text: &str) -> bool {
    matches!(remove_currency(text).as_str(), "" | "-" | "−" | "―")
}

pub fn parse_amount(text: &str) -> Option<Yen> {
    let number = remove_currency(text);
    let negative_magnitude = number
        .strip_prefix(NEGATIVE_SIGNS)
        .or_else(|| number.strip_suffix(NEGATIVE_SIGNS))
        .or_else(|| number.strip_prefix('(')?.strip_suffix(')'));
    match negative_magnitude {
        Some(magnitude) => parse_magnitude(magnitude).map(|amount| -amount),
        None => parse_magnitude(number.strip_prefix('+').unwrap_or(&number)),
    }
}

fn remove_currency(text: &str) -> String {
    // Shift_JIS has the yen sign at the backslash's code.
    text.replace("JPY", "").replace(['¥', '\\', '円', ' '], "")
}

fn parse_magnitude(text: &str) -> Option<Yen> {
    // Three decimals are refused: `50.000` may mean fifty thousand.
    let integer = text
        .strip_suffix(".00")
        .or_else(|| text.strip_suffix(".0"))
        .unwrap_or(text);
    let digits = integer.replace(',', "");
    let is_valid = integer.split(',').skip(1).all(|group| group.len() == 3)
        && digits.len() <= MAX_AMOUNT_DIGIT_COUNT
        && digits.bytes().all(|byte| byte.is_ascii_digit());
    digits.parse().ok().filter(|_| is_valid).map(Yen)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_every_year_first_date_spelling() {
        for text in [
            "2026/9/7",
            "2026-09-07",
            "2026.9.7",
            "20260907",
            "2026年9月7日(月)",
            "2026/09/07 15:04",
            "令和8年9月7日",
            "R8.9.7",
        ] {
            assert_eq!(parse_date(text), "2026-09-07".parse().ok(), "{text}");
        }
    }

    #[test]
    fn rejects_ambiguous_or_impossible_date() {
        for text in ["9/7/2026", "26/9/7", "9月7日", "46272", "2026/2/30", ""] {
            assert_eq!(parse_date(text), None, "{text}");
        }
    }

    #[test]
    fn parses_every_positive_amount_spelling() {
        for text in [
            "192800",
            "192,800",
            "¥192,800",
            "\\192,800",
            "192,800 円",
            "+192800",
            "192800.00",
        ] {
            assert_eq!(parse_amount(text), Some(Yen(192_800)), "{text}");
        }
    }

    #[test]
    fn parses_every_negative_amount_spelling() {
        for text in ["-440", "−440", "▲440", "△440", "(440)", "440-", "-¥440"] {
            assert_eq!(parse_amount(text), Some(Yen(-440)), "{text}");
        }
    }

    #[test]
    fn rejects_ambiguous_amount() {
        for text in ["50.000", "192,80", "1.5", "4.7E+06", "--5", "5万"] {
            assert_eq!(parse_amount(text), None, "{text}");
        }
    }
}
