//! What a transfer's description says about its payer.

use std::collections::BTreeSet;

use super::cells::split_digit_groups;
use crate::input::create_match_key;
use crate::payments::is_valid_reference_number;

const HYPHENS: [char; 4] = ['-', '−', '‐', 'ー'];
const SMALL_KANA: &str = "ァィゥェォッャュョヮヵヶ";
const LARGE_KANA: &str = "アイウエオツヤユヨワカケ";

pub fn extract_reference_numbers(description: &str) -> BTreeSet<String> {
    // Some payers type the number in groups, as in `1000-0016`.
    let joined_description = create_match_key(description).replace(HYPHENS, "");
    split_digit_groups(description)
        .chain(split_digit_groups(&joined_description))
        .filter(|digits| is_valid_reference_number(digits))
        .map(str::to_owned)
        .collect()
}

pub fn contains_payer_name(description: &str, name_kana: &str) -> bool {
    create_bank_name_key(description).contains(&create_bank_name_key(name_kana))
}

/// Banks print names without small kana or middle dots, and with a hyphen for the long vowel.
fn create_bank_name_key(name: &str) -> String {
    create_match_key(name)
        .replace(HYPHENS, "-")
        .replace(['・', '.'], "")
        .chars()
        .map(|character| {
            SMALL_KANA
                .chars()
                .zip(LARGE_KANA.chars())
                .find(|(small, _)| *small == character)
                .map_or(character, |(_, large)| large)
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn extracts_reference_number_wherever_payer_put_it() {
        for description in [
            "10000016 ヤマダ タロウ",
            "ヤマダ タロウ 10000016",
            "振込 10000016ヤマダタロウ",
            "振込2 10000016 ヤマダ",
            "１０００００１６ ヤマダ",
            "1000-0016 ヤマダ",
            "1000 0016 ヤマダ",
        ] {
            let numbers = Vec::from_iter(extract_reference_numbers(description));
            assert_eq!(numbers, ["10000016"], "{description}");
        }
    }

    #[test]
    fn ignores_number_with_wrong_check_digit_or_length() {
        for description in ["10000017 ヤマダ", "910000016 ヤマダ", "ヤマダ"] {
            assert!(extract_reference_numbers(description).is_empty());
        }
    }

    #[test]
    fn recognizes_name_in_bank_spelling() {
        assert!(contains_payer_name("ﾌﾘｺﾐ ｻﾄｳ ｷﾖｳｺ", "サトウ キョウコ"));
        assert!(contains_payer_name("ｽﾐｽ ﾏﾘ-", "スミス・マリー"));
    }

    #[test]
    fn distinguishes_names_with_same_family_name() {
        assert!(!contains_payer_name("ｻﾄｳ ﾊﾅｺ", "サトウ キョウコ"));
    }
}
