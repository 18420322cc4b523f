//! The operator's order search, which matches the start of a stored term.

use std::collections::BTreeSet;

use serde::Deserialize;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::OrderStatus;
use super::model::Order;
use crate::error::ApiResult;
use crate::input::{KanaName, Phone, create_match_key};
use crate::money::Yen;

/// Keeps a term within the size of an index entry.
const MAX_TERM_LENGTH: usize = 64;

#[derive(Clone, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OrderFilter {
    /// Any part of an order number, name, kana or phone number, or the start of an email address.
    search: Option<String>,
    status: Option<OrderStatus>,
    #[param(inline)]
    task: Option<OrderTask>,
}

#[derive(Clone, Copy, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum OrderTask {
    DocumentsToCheck,
    DefectsToResolve,
}

pub struct OrderMatch {
    pub order: Json<Order>,
    pub paid_jpy: Yen,
}

pub async fn store_search_terms(connection: &mut PgConnection, order: &Order) -> ApiResult<()> {
    let buyer = &order.buyer;
    let mut terms = BTreeSet::from([create_term(&buyer.email)]);
    for text in [
        &order.order_number,
        &buyer.name_kanji,
        &buyer.name_kana,
        &buyer.phone,
    ] {
        // Every suffix is stored, so that any part of the text is the start of a term.
        let term = create_term(text);
        let suffixes = term.char_indices().map(|(index, _)| &term[index..]);
        terms.extend(suffixes.map(str::to_owned));
    }
    sqlx::query!(
        "INSERT INTO order_search_terms (term, order_id) SELECT unnest($1::text[]), $2",
        &Vec::from_iter(terms),
        order.id.0,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the matching orders with an id below `cursor`, newest first.
pub async fn find_orders(
    pool: &PgPool,
    filter: &OrderFilter,
    cursor: Uuid,
    limit: i64,
) -> ApiResult<Vec<OrderMatch>> {
    let prefix = filter.search.as_deref().map(create_search_prefix);
    Ok(sqlx::query_as!(
        OrderMatch,
        r#"SELECT to_json(orders) AS "order!: _",
                  (SELECT coalesce(sum(received_jpy - refunded_jpy), 0)::bigint
                   FROM payment_details WHERE target_id = orders.id) AS "paid_jpy!: _"
           FROM orders
           WHERE id < $1 AND ($3::order_status IS NULL OR status = $3)
             AND ($4::text IS NULL OR id = ANY(ARRAY(SELECT order_id FROM order_search_terms WHERE term ^@ $4)))
             AND ($5::text IS NULL OR id = ANY(ARRAY(SELECT order_id FROM order_tasks WHERE task = $5)))
           ORDER BY id DESC LIMIT $2"#,
        cursor,
        limit,
        filter.status as Option<OrderStatus>,
        prefix.filter(|prefix| !prefix.is_empty()),
        filter.task as Option<OrderTask>,
    )
    .fetch_all(pool)
    .await?)
}

pub fn create_search_prefix(search: &str) -> String {
    let is_international = create_match_key(search).starts_with('+');
    match is_international.then(|| search.parse::<Phone>()) {
        Some(Ok(phone)) => create_term(&phone),
        _ => create_term(search),
    }
}

/// Ignores width, case, spaces and separators, and the difference between the two kana scripts.
fn create_term(text: &str) -> String {
    let kana = text.parse::<KanaName>();
    create_match_key(kana.as_deref().unwrap_or(text))
        .chars()
        .filter(|&character| !character.is_control() && !"-−ー()".contains(character))
        .take(MAX_TERM_LENGTH)
        .collect()
}
