use unicode_normalization::UnicodeNormalization;

/// Applies NFKC and maps every dash that an IME produces to `-`, which NFKC does not.
pub fn normalize_digits(input: &str) -> String {
    input
        .nfkc()
        .map(|character| match character {
            'ー' | '−' | '‐'..='―' => '-',
            _ => character,
        })
        .collect()
}

/// Whether `text` is exactly `digit_count` ASCII digits.
pub fn has_digits(text: &str, digit_count: usize) -> bool {
    text.len() == digit_count && text.bytes().all(|byte| byte.is_ascii_digit())
}
