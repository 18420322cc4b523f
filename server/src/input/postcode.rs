use utoipa::ToSchema;

use super::{define_string, has_digits, normalize_digits};

define_string!(
    /// Seven digits. Full-width digits, 〒 and separators are accepted in requests.
    #[derive(ToSchema)]
    Postcode,
    parse_postcode
);

fn parse_postcode(input: &str) -> Result<String, String> {
    let mut digits = normalize_digits(input);
    digits.retain(|character| !matches!(character, '-' | '〒') && !character.is_whitespace());
    if !has_digits(&digits, 7) {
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
