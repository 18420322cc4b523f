use serde::Deserialize;
use utoipa::ToSchema;

use super::model::ShopOrderItem;
use super::products::ProductId;

const MAX_QUANTITY: i32 = 10;
const MAX_LINE_COUNT: usize = 100;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CartLine {
    pub product_id: ProductId,
    /// From 1 to 10, also after lines of the same product are merged.
    pub quantity: i32,
}

/// Valid lines, one for each product, in the customer's order.
#[derive(Deserialize)]
#[serde(try_from = "Vec<CartLine>")]
pub struct Cart {
    pub lines: Vec<CartLine>,
}

impl TryFrom<Vec<CartLine>> for Cart {
    type Error = String;

    fn try_from(request_lines: Vec<CartLine>) -> Result<Self, String> {
        let line_count = request_lines.len();
        if !(1..=MAX_LINE_COUNT).contains(&line_count) {
            return Err(format!(
                "length {line_count} is not between 1 and MAX_LINE_COUNT {MAX_LINE_COUNT}"
            ));
        }
        let mut lines: Vec<CartLine> = Vec::new();
        for line in request_lines {
            line.validate_quantity()?;
            let is_same_product = |other: &&mut CartLine| other.product_id == line.product_id;
            match lines.iter_mut().find(is_same_product) {
                Some(merged_line) => {
                    merged_line.quantity += line.quantity;
                    merged_line.validate_quantity()?;
                }
                None => lines.push(line),
            }
        }
        Ok(Self { lines })
    }
}

impl CartLine {
    fn validate_quantity(&self) -> Result<(), String> {
        if (1..=MAX_QUANTITY).contains(&self.quantity) {
            return Ok(());
        }
        Err(format!(
            "quantity {} is not between 1 and MAX_QUANTITY {MAX_QUANTITY} for productId {}",
            self.quantity, self.product_id
        ))
    }
}

impl Cart {
    pub fn matches_items(&self, items: &[ShopOrderItem]) -> bool {
        let quantities = items.iter().map(|item| (item.product_id, item.quantity));
        quantities.eq(self
            .lines
            .iter()
            .map(|line| (line.product_id, line.quantity)))
    }
}
