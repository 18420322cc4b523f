use axum::http::{HeaderMap, header};
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::clock::BUSINESS_TIME_ZONE;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "language", rename_all = "snake_case")]
pub enum Language {
    #[default]
    Ja,
    En,
}

impl Language {
    /// The language of a web page: Japanese unless the browser prefers another.
    pub fn from_headers(headers: &HeaderMap) -> Self {
        match headers.get(header::ACCEPT_LANGUAGE) {
            Some(value) if !value.as_bytes().starts_with(b"ja") => Self::En,
            _ => Self::Ja,
        }
    }

    pub fn select_text<T>(self, japanese: T, english: T) -> T {
        match self {
            Self::Ja => japanese,
            Self::En => english,
        }
    }

    pub fn format_date(self, date: NaiveDate) -> String {
        date.format(self.select_text("%Y年%-m月%-d日", "%-d %B %Y"))
            .to_string()
    }

    /// The date and time in Japan, to the minute.
    pub fn format_time(self, instant: DateTime<Utc>) -> String {
        let time = instant.with_timezone(&BUSINESS_TIME_ZONE);
        format!(
            "{} {}",
            self.format_date(time.date_naive()),
            time.format("%H:%M")
        )
    }
}

/// Text in both languages. Requests use `input::LocalizedName` or `input::LocalizedNote`.
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct LocalizedText {
    pub ja: String,
    pub en: String,
}

impl LocalizedText {
    pub fn new(japanese: impl Into<String>, english: impl Into<String>) -> Self {
        Self {
            ja: japanese.into(),
            en: english.into(),
        }
    }

    pub fn get_text(&self, language: Language) -> &str {
        language.select_text(&self.ja, &self.en)
    }
}
