use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::define_string;

define_string!(
    /// Seven digits. Full-width digits, 〒 and separators are accepted in requests.
    #[derive(ToSchema)]
    Postcode,
    parse_postcode
);

/// Applies NFKC and maps every dash that an IME produces to `-`, which NFKC does not.
pub(super) fn normalize_digits(input: &str) -> String {
    input
        .nfkc()
        .map(|character| match character {
            'ー' | '−' | '‐'..='―' => '-',
            _ => character,
        })
        .collect()
}

fn parse_postcode(input: &str) -> Result<String, String> {
    let mut digits = normalize_digits(input);
    digits.retain(|character| !matches!(character, '-' | '〒') && !character.is_whitespace());
    if digits.len() != 7 || !digits.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err("a postcode must have 7 digits".to_owned());
    }
    Ok(digits)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalizes_postcode_as_typed() {
        for input in [
            "１００－０００１",
            "〒100-0001",
            "100ー0001",
            "100−0001",
            " 100 0001 ",
        ] {
            assert_eq!(input.parse::<Postcode>().unwrap().as_str(), "1000001");
        }
    }

    #[test]
    fn rejects_postcode_without_seven_digits() {
        for input in ["100-001", "10000011", "100-000a", ""] {
            assert_eq!(
                input.parse::<Postcode>().unwrap_err(),
                "a postcode must have 7 digits"
            );
        }
    }
}
