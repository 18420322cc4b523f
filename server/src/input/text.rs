use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::define_string;
use crate::language::LocalizedText;

pub const MAX_NAME_LENGTH: usize = 100;
pub const MAX_ADDRESS_LINE_LENGTH: usize = 200;
pub const MAX_NOTE_LENGTH: usize = 2000;
/// Both languages of a document fit in one JSON body.
pub const MAX_DOCUMENT_LENGTH: usize = 15_000;

// Names are not normalized: NFKC replaces old forms of kanji that are part of legal names.
define_string!(
    #[derive(ToSchema)]
    Name,
    |input| parse_line(input, "MAX_NAME_LENGTH", MAX_NAME_LENGTH)
);
define_string!(
    #[derive(ToSchema)]
    AddressLine,
    |input| parse_line(input, "MAX_ADDRESS_LINE_LENGTH", MAX_ADDRESS_LINE_LENGTH)
);
define_string!(
    #[derive(ToSchema)]
    Note,
    |input| parse_lines(input, "MAX_NOTE_LENGTH", MAX_NOTE_LENGTH)
);
define_string!(
    #[derive(ToSchema)]
    DocumentText,
    |input| parse_lines(input, "MAX_DOCUMENT_LENGTH", MAX_DOCUMENT_LENGTH)
);
define_string!(
    #[derive(ToSchema)]
    KanaName,
    parse_kana_name
);

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct LocalizedName {
    pub ja: Name,
    pub en: Name,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct LocalizedNote {
    pub ja: Note,
    pub en: Note,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct LocalizedDocument {
    pub ja: DocumentText,
    pub en: DocumentText,
}

impl From<&LocalizedName> for LocalizedText {
    fn from(name: &LocalizedName) -> Self {
        Self::new(name.ja.as_str(), name.en.as_str())
    }
}

/// Returns a key under which text compares equal regardless of width, case and spaces.
pub fn create_match_key(text: &str) -> String {
    text.nfkc()
        .filter(|character| !character.is_whitespace())
        .flat_map(char::to_uppercase)
        .collect()
}

fn parse_line(input: &str, limit_name: &str, max_length: usize) -> Result<String, String> {
    let text = input.trim();
    validate_text(text, limit_name, max_length)?;
    Ok(text.to_owned())
}

fn parse_lines(input: &str, limit_name: &str, max_length: usize) -> Result<String, String> {
    let text = input.trim().replace("\r\n", "\n");
    validate_text(&text.replace(['\n', '\t'], " "), limit_name, max_length)?;
    Ok(text)
}

fn validate_text(text: &str, limit_name: &str, max_length: usize) -> Result<(), String> {
    let length = text.chars().count();
    if length == 0 {
        return Err("text is empty".to_owned());
    }
    if length > max_length {
        return Err(format!("length {length} exceeds {limit_name} {max_length}"));
    }
    if text.contains(char::is_control) {
        return Err("text contains a control character".to_owned());
    }
    Ok(())
}

fn parse_kana_name(input: &str) -> Result<String, String> {
    let katakana: String = input.nfkc().map(convert_to_katakana).collect();
    let name = katakana.split_whitespace().collect::<Vec<_>>().join(" ");
    if !name
        .chars()
        .all(|character| matches!(character, 'ァ'..='ヾ' | ' '))
    {
        return Err("text contains a character that is not kana".to_owned());
    }
    parse_line(&name, "MAX_NAME_LENGTH", MAX_NAME_LENGTH)
}

pub(super) fn convert_to_katakana(character: char) -> char {
    const KATAKANA_OFFSET: u32 = 'ァ' as u32 - 'ぁ' as u32;
    match character {
        'ぁ'..='ゖ' | 'ゝ' | 'ゞ' => {
            char::from_u32(character as u32 + KATAKANA_OFFSET).unwrap_or(character)
        }
        '-' | '−' => 'ー',
        _ => character,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn converts_hiragana_and_half_width_kana_to_katakana() {
        for input in ["やまだ　たろう", "ﾔﾏﾀﾞ ﾀﾛｳ", " ヤマダ  タロウ "] {
            assert_eq!(input.parse::<KanaName>().unwrap().as_str(), "ヤマダ タロウ");
        }
    }

    #[test]
    fn accepts_long_vowel_mark_middle_dot_and_vu_in_kana_name() {
        assert_eq!(
            "マリー・ヴェラ".parse::<KanaName>().unwrap().as_str(),
            "マリー・ヴェラ"
        );
    }

    #[test]
    fn rejects_kanji_in_kana_name() {
        assert_eq!(
            "山田".parse::<KanaName>().unwrap_err(),
            "text contains a character that is not kana"
        );
    }

    #[test]
    fn keeps_old_forms_of_names_unchanged() {
        for input in ["髙橋", "𠮷田", "佐々木", "O'Brien", "\u{FA19}"] {
            assert_eq!(input.parse::<Name>().unwrap().as_str(), input);
        }
    }

    #[test]
    fn counts_name_length_in_characters() {
        assert!("𠮷".repeat(100).parse::<Name>().is_ok());
        assert_eq!(
            "𠮷".repeat(101).parse::<Name>().unwrap_err(),
            "length 101 exceeds MAX_NAME_LENGTH 100"
        );
    }

    #[test]
    fn rejects_control_character_in_name() {
        assert_eq!(
            "a\0b".parse::<Name>().unwrap_err(),
            "text contains a control character"
        );
    }

    #[test]
    fn keeps_line_breaks_in_note() {
        assert_eq!("a\r\nb".parse::<Note>().unwrap().as_str(), "a\nb");
    }

    #[test]
    fn match_key_ignores_width_case_and_spaces() {
        assert_eq!(create_match_key("山田　ＪＯｈｎ"), "山田JOHN");
    }

    #[test]
    fn match_key_distinguishes_variant_kanji() {
        assert_ne!(create_match_key("高橋"), create_match_key("髙橋"));
    }
}
