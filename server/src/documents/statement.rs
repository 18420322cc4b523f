//! The layout that a quote, a receipt and an invoice share.

use askama::Template;

use super::model::{Heading, RenderedDocument};
use crate::error::ApiResult;
use crate::language::Language;
use crate::settings::Seller;

#[derive(Template)]
#[template(path = "documents/statement.html")]
pub struct Statement<'a> {
    pub heading: Heading,
    pub recipient_name: &'a str,
    pub seller: &'a Seller,
    pub introduction: &'static str,
    pub amount: Row,
    pub fields: Vec<Row>,
    pub tables: Vec<Table>,
    pub totals: Vec<Row>,
    pub notes: Vec<String>,
}

pub struct Table {
    pub title: &'static str,
    pub rows: Vec<Row>,
    pub subtotals: Vec<Row>,
}

pub struct Row {
    pub label: String,
    pub value: String,
}

impl Row {
    pub fn new(label: impl Into<String>, value: impl ToString) -> Self {
        Self {
            label: label.into(),
            value: value.to_string(),
        }
    }

    pub fn from_order_number(language: Language, order_number: &str) -> Self {
        Self::new(
            language.select_text("注文番号", "Order number"),
            order_number,
        )
    }
}

impl Statement<'_> {
    pub fn render_document(&self) -> ApiResult<RenderedDocument> {
        RenderedDocument::new(&self.heading, self)
    }

    fn select_text<'a>(&self, japanese: &'a str, english: &'a str) -> &'a str {
        self.heading.language.select_text(japanese, english)
    }
}
