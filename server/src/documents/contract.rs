use askama::Template;
use base64::prelude::{BASE64_STANDARD, Engine};

use super::model::{Heading, RenderedDocument};
use super::statement::Row;
use super::store::{IssuedDocument, SignedContract};
use crate::error::ApiResult;
use crate::media::MediaStore;

const HEADING_PREFIX: &str = "# ";
const LABEL_SEPARATOR: &str = ": ";

#[derive(Template)]
#[template(path = "documents/contract.html")]
struct ContractPage<'a> {
    heading: Heading,
    blocks: Vec<Block<'a>>,
    contract: &'a SignedContract,
    signed_time: String,
    signature_base64: String,
}

enum Block<'a> {
    Heading(&'a str),
    Paragraph(&'a str),
    Fields(Vec<Row>),
    Amounts(Vec<Row>),
}

/// Renders the stored text, so a contract exists only in the language in which it was signed.
pub async fn render_contract(
    media: &MediaStore,
    document: &IssuedDocument,
    contract: &SignedContract,
) -> ApiResult<RenderedDocument> {
    let language = contract.language;
    let (title, body) = contract.text.split_once('\n').unwrap_or_default();
    let page = ContractPage {
        heading: document.create_heading(language, title.trim_start_matches(HEADING_PREFIX)),
        blocks: body.split("\n\n").flat_map(parse_section).collect(),
        contract,
        signed_time: format!("{} JST", language.format_time(contract.signed_at)),
        // Embedded, because a signed URL would expire and a PDF may be made offline.
        signature_base64: BASE64_STANDARD.encode(media.get_object(&contract.signature_key).await?),
    };
    RenderedDocument::new(&page.heading, &page)
}

fn parse_section(section: &str) -> Vec<Block<'_>> {
    let lines: Vec<_> = section.lines().collect();
    let is_heading = |line: &str| line.starts_with(HEADING_PREFIX);
    let groups = lines.chunk_by(|first, second| !is_heading(first) && !is_heading(second));
    let blocks = groups.flat_map(|lines| match lines[0].strip_prefix(HEADING_PREFIX) {
        Some(heading) => vec![Block::Heading(heading)],
        None => parse_body(lines),
    });
    blocks.collect()
}

/// Several lines that are all `label: value` form a table. Any other line is a paragraph.
fn parse_body<'a>(lines: &[&'a str]) -> Vec<Block<'a>> {
    let parse_rows = |split_line: fn(&str) -> Option<(&str, &str)>| {
        let rows = lines.iter().map(|line| split_line(line));
        let rows = rows.map(|pair| pair.map(|(label, value)| Row::new(label, value)));
        rows.collect::<Option<Vec<_>>>()
            .filter(|rows| rows.len() > 1)
    };
    if let Some(rows) = parse_rows(split_amount_line) {
        vec![Block::Amounts(rows)]
    } else if let Some(rows) = parse_rows(|line| line.split_once(LABEL_SEPARATOR)) {
        vec![Block::Fields(rows)]
    } else {
        lines.iter().copied().map(Block::Paragraph).collect()
    }
}

fn split_amount_line(line: &str) -> Option<(&str, &str)> {
    line.rsplit_once(LABEL_SEPARATOR)
        .filter(|(_, value)| value.starts_with('¥'))
}
