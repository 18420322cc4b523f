use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::text::convert_to_katakana;
use super::{Name, define_string, normalize_digits};
use crate::language::Language;

const ACCOUNT_NUMBER_LENGTH: usize = 7;

define_string!(
    /// Seven digits. A shorter number is padded with leading zeros, as banks do.
    #[derive(ToSchema)]
    AccountNumber,
    parse_account_number
);
define_string!(
    /// An account holder's name in the characters of a domestic transfer, such as カ)ルリ.
    #[derive(ToSchema)]
    HolderName,
    parse_holder_name
);

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankAccount {
    pub bank_name: Name,
    pub branch_name: Name,
    pub account_type: BankAccountType,
    pub account_number: AccountNumber,
    pub holder_name: HolderName,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BankAccountType {
    Ordinary,
    Current,
}

impl BankAccountType {
    pub fn get_label(self, language: Language) -> &'static str {
        match self {
            Self::Ordinary => language.select_text("普通", "Ordinary"),
            Self::Current => language.select_text("当座", "Current"),
        }
    }
}

fn parse_account_number(input: &str) -> Result<String, String> {
    let digits = normalize_digits(input).replace([' ', '-'], "");
    let has_valid_length = (1..=ACCOUNT_NUMBER_LENGTH).contains(&digits.len());
    if !has_valid_length || !digits.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err(format!("text is not 1 to {ACCOUNT_NUMBER_LENGTH} digits"));
    }
    Ok(format!("{digits:0>ACCOUNT_NUMBER_LENGTH$}"))
}

fn parse_holder_name(input: &str) -> Result<String, String> {
    let katakana: String = input.nfkc().map(convert_to_katakana).collect();
    let words: Vec<_> = katakana.split_whitespace().collect();
    let name = words.join(" ").to_ascii_uppercase();
    let is_allowed = |character| matches!(character, 'ァ'..='ヾ' | 'A'..='Z' | '0'..='9' | ' ' | '(' | ')' | '.' | '/');
    if !name.chars().all(is_allowed) {
        return Err("text contains a character that a bank transfer cannot carry".to_owned());
    }
    name.parse::<Name>().map(|name| name.to_string())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn pads_full_width_account_number() {
        let number = "１２３４５".parse::<AccountNumber>().unwrap();
        assert_eq!(number.as_str(), "0012345");
    }

    #[test]
    fn rejects_account_number_of_eight_digits() {
        let error = "12345678".parse::<AccountNumber>().unwrap_err();
        assert_eq!(error, "text is not 1 to 7 digits");
    }

    #[test]
    fn normalizes_company_holder_name() {
        let name = "ｶ）るり　ａｂｃ".parse::<HolderName>().unwrap();
        assert_eq!(name.as_str(), "カ)ルリ ABC");
    }

    #[test]
    fn rejects_kanji_in_holder_name() {
        assert!("山田".parse::<HolderName>().is_err());
    }
}
