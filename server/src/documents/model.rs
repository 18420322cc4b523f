use askama::Template;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::id::define_id;
use crate::language::Language;
use crate::money::Yen;
use crate::payments::PaymentKind;

define_id!(DocumentId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "document_kind", rename_all = "snake_case")]
pub enum DocumentKind {
    Quote,
    Contract,
    Receipt,
    Invoice,
}

// Deserialized from a row of the document_details view, whose names are in snake case.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct DocumentSummary {
    pub id: DocumentId,
    pub kind: DocumentKind,
    pub number: String,
    /// The amount received for a receipt, and otherwise the order's total.
    pub amount_jpy: Yen,
    /// Present for a receipt.
    #[schema(required)]
    pub payment_kind: Option<PaymentKind>,
    /// True for a receipt whose ledger entry has been reversed.
    pub is_void: bool,
    pub issued_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RenderedDocument {
    /// The name for a PDF, without an extension.
    file_name: String,
    /// A complete page that has no script and loads nothing.
    html: String,
}

/// The values that `documents/page.html` shows on every document.
pub struct Heading {
    pub language: Language,
    pub title: String,
    pub number: String,
    pub issued_date: String,
    /// Why the document is no longer valid.
    pub warning: Option<&'static str>,
}

impl Heading {
    pub fn format_file_name(&self) -> String {
        format!("{}_{}", self.title.replace(' ', "_"), self.number)
    }
}

impl RenderedDocument {
    pub fn new(heading: &Heading, template: &impl Template) -> ApiResult<Self> {
        Ok(Self {
            file_name: heading.format_file_name(),
            html: template.render().map_err(ApiError::internal)?,
        })
    }
}
