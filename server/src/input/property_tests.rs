use std::fmt::{Debug, Display};
use std::str::FromStr;

use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::bank_account::{AccountNumber, HolderName};
use super::*;

const DASH: &str = "[-－ー−‐―]?";
const SPACES: &str = "[ 　]{0,2}";

/// Replaces the ASCII characters that the bits of `mask` select with their full-width forms.
fn convert_to_full_width(text: &str, mask: u64) -> String {
    const OFFSET: u32 = '！' as u32 - '!' as u32;
    let characters = text.chars().enumerate().map(|(index, character)| {
        if character.is_ascii_graphic() && mask >> (index % 64) & 1 == 1 {
            char::from_u32(character as u32 + OFFSET).unwrap()
        } else {
            character
        }
    });
    characters.collect()
}

/// Stored values are parsed again when they are read, so a parser must accept its own output.
fn assert_stable<T>(input: &str)
where
    T: FromStr<Err = String> + Display + Debug + PartialEq,
{
    if let Ok(value) = input.parse::<T>() {
        assert_eq!(value.to_string().parse(), Ok(value), "input {input:?}");
    }
}

fn generate_text() -> impl Strategy<Value = String> {
    prop_oneof![
        any::<String>(),
        "[ぁ-ゞァ-ヾｦ-ﾟ 　-]{1,12}",
        "[0-9０-９()（）+〒 ー-]{1,14}",
        "[a-cＡ-Ｃ.+ \"]{1,6}[@＠][a-cＡ-Ｃ]{1,3}[.．。][a-c]{2}",
        "[aあ 　\r\n\t]{1,8}",
    ]
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::with_cases(2000) })]

    #[test]
    fn parsers_accept_their_own_output_unchanged(input in generate_text()) {
        assert_stable::<AccountNumber>(&input);
        assert_stable::<Email>(&input);
        assert_stable::<HolderName>(&input);
        assert_stable::<KanaName>(&input);
        assert_stable::<Name>(&input);
        assert_stable::<Note>(&input);
        assert_stable::<Phone>(&input);
        assert_stable::<Postcode>(&input);
    }

    #[test]
    fn postcode_ignores_width_mark_and_separator(
        area in "[0-9]{3}", district in "[0-9]{4}", mark in "〒?", dash in DASH, spaces in SPACES, mask: u64,
    ) {
        let input = convert_to_full_width(&format!("{mark}{spaces}{area}{dash}{district}{spaces}"), mask);
        prop_assert_eq!(input.parse::<Postcode>().unwrap().to_string(), area + &district);
    }

    #[test]
    fn phone_ignores_width_separator_and_country_code(
        prefix in "0|\\+81 ?", middle in "[1-9][0-9]{3}", last in "[0-9]{4}", dash in DASH, mask: u64,
    ) {
        let input = convert_to_full_width(&format!("{prefix}90{dash}{middle}{dash}{last}"), mask);
        prop_assert_eq!(input.parse::<Phone>().unwrap().to_string(), format!("090-{middle}-{last}"));
    }

    #[test]
    fn email_ignores_width_case_and_surrounding_spaces(
        email in "[a-zA-Z0-9]{1,12}@[a-zA-Z]{1,8}\\.jp", spaces in SPACES, mask: u64,
    ) {
        let input = convert_to_full_width(&format!("{spaces}{email}{spaces}"), mask);
        prop_assert_eq!(input.parse::<Email>().unwrap().to_string(), email.to_lowercase());
    }

    #[test]
    fn match_key_ignores_width_case_and_spaces(text in "[a-z0-9山田]{1,12}", spaces in SPACES, mask: u64) {
        let input = convert_to_full_width(&text, mask).replace('山', &format!("山{spaces}"));
        prop_assert_eq!(create_match_key(&input), text.to_uppercase());
    }
}
