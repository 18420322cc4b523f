use phonenumber::country::Id::JP;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::{define_string, normalize_digits};

pub const MAX_EMAIL_LENGTH: usize = 254;
pub const MAX_PHONE_LENGTH: usize = 40;

define_string!(
    /// An email address in lower case.
    #[derive(ToSchema)]
    Email,
    parse_email
);
define_string!(
    /// A Japanese phone number in national format, such as 090-1234-5678.
    #[derive(ToSchema)]
    Phone,
    parse_phone
);

fn parse_email(input: &str) -> Result<String, String> {
    let email = input.nfkc().collect::<String>().trim().to_lowercase();
    if email.len() > MAX_EMAIL_LENGTH {
        return Err(format!(
            "length {} exceeds MAX_EMAIL_LENGTH {MAX_EMAIL_LENGTH}",
            email.len()
        ));
    }
    match email.parse::<lettre::Address>() {
        Ok(address) if email.is_ascii() && address.domain().contains('.') => Ok(email),
        _ => Err("text is not an email address".to_owned()),
    }
}

fn parse_phone(input: &str) -> Result<String, String> {
    let length = input.chars().count();
    if length > MAX_PHONE_LENGTH {
        return Err(format!(
            "length {length} exceeds MAX_PHONE_LENGTH {MAX_PHONE_LENGTH}"
        ));
    }
    // With hyphens, phonenumber reads +8190-1234-5678 as having the country code 8190.
    let digits = normalize_digits(input).replace('-', "");
    match phonenumber::parse(Some(JP), digits) {
        Ok(number) if number.is_valid() && number.country().id() == Some(JP) => Ok(number
            .format()
            .mode(phonenumber::Mode::National)
            .to_string()),
        _ => Err("text is not a Japanese phone number".to_owned()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalizes_phone_as_typed() {
        for input in [
            "０９０－１２３４－５６７８",
            "+81 90-1234-5678",
            "09012345678",
            "090ー1234ー5678",
        ] {
            assert_eq!(input.parse::<Phone>().unwrap().as_str(), "090-1234-5678");
        }
    }

    #[test]
    fn accepts_landline_with_parentheses() {
        assert_eq!(
            "03（5321）1111".parse::<Phone>().unwrap().as_str(),
            "03-5321-1111"
        );
    }

    #[test]
    fn accepts_ip_phone() {
        assert_eq!(
            "050-1234-5678".parse::<Phone>().unwrap().as_str(),
            "050-1234-5678"
        );
    }

    #[test]
    fn rejects_short_phone() {
        assert_eq!(
            "090-1234".parse::<Phone>().unwrap_err(),
            "text is not a Japanese phone number"
        );
    }

    #[test]
    fn normalizes_email_case_width_and_spaces() {
        assert_eq!(
            " Buyer＠Example.COM ".parse::<Email>().unwrap().as_str(),
            "buyer@example.com"
        );
    }

    #[test]
    fn rejects_email_without_domain_suffix() {
        assert_eq!(
            "buyer@example".parse::<Email>().unwrap_err(),
            "text is not an email address"
        );
    }
}
