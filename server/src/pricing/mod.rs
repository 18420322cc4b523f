//! Versioned price tables, and the calculations that use them.

mod calculation;
mod comparison;
mod completeness;
mod draft;
mod monthly_estimate;
mod prices;
mod published;
mod sample_quote;

pub use calculation::{
    CONSUMPTION_TAX_KEY, CONSUMPTION_TAX_PERCENT, QuoteLine, QuoteLineKind, add_consumption_tax,
    calculate_consumption_tax, calculate_quote, sum_lines,
};
pub use comparison::{LineChange, compare_lines};
pub use prices::{AccessoryPrice, ColourPrice, GradePrice, Prices, TransportBand};
pub use published::{PriceTable, find_current_price_table, load_price_table};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    draft::build_routes()
        .merge(published::build_routes())
        .merge(sample_quote::build_routes())
        .merge(monthly_estimate::build_routes())
}
