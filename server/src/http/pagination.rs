use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

pub const MAX_PAGE_SIZE: u8 = 100;
const DEFAULT_PAGE_SIZE: u8 = 50;

/// Selects a page of a list that is ordered by descending id, which is newest first.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageRequest {
    /// The previous page's `nextCursor`.
    cursor: Option<Uuid>,
    #[param(value_type = Option<u8>, minimum = 1, maximum = 100)]
    limit: Option<PageSize>,
}

#[derive(Clone, Copy, Deserialize)]
#[serde(try_from = "i64")]
struct PageSize(u8);

impl TryFrom<i64> for PageSize {
    type Error = String;

    fn try_from(limit: i64) -> Result<Self, String> {
        match u8::try_from(limit) {
            Ok(size @ 1..=MAX_PAGE_SIZE) => Ok(Self(size)),
            _ => Err(format!(
                "{limit} is not between 1 and MAX_PAGE_SIZE {MAX_PAGE_SIZE}"
            )),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<Uuid>,
}

impl PageRequest {
    /// The exclusive upper bound for `WHERE id < $1`.
    pub fn get_cursor(&self) -> Uuid {
        self.cursor.unwrap_or(Uuid::max())
    }

    /// The SQL `LIMIT`: one row more than the page, which reveals whether a next page exists.
    pub fn get_query_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    pub fn build_page<T>(&self, mut items: Vec<T>, get_id: impl Fn(&T) -> Uuid) -> Page<T> {
        let page_size = usize::from(self.get_page_size());
        let next_cursor = (items.len() > page_size).then(|| get_id(&items[page_size - 1]));
        items.truncate(page_size);
        Page { items, next_cursor }
    }

    fn get_page_size(&self) -> u8 {
        self.limit.map_or(DEFAULT_PAGE_SIZE, |size| size.0)
    }
}
