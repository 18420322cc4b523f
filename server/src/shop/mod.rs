//! The goods shop: products, their stock, and shop orders from checkout to delivery.
//!
//! A transaction locks a shop order before any product, and products in the order of their ids.

mod aggregate;
mod cancellation;
mod cart;
mod checkout;
mod customer_routes;
mod fulfilment_routes;
mod mail;
mod model;
mod operator_routes;
mod payment_target;
mod product_routes;
mod products;
mod shipping_fee;
mod stock;
mod terms;

use serde::Serialize;
use utoipa::ToSchema;

pub use cancellation::run_scheduled_tasks;
pub use model::{ShopOrderId, ShopOrderItem, has_order_in_progress};
pub use payment_target::{apply_payment, lock_payment_target};

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    products::build_routes()
        .merge(terms::build_routes())
        .merge(checkout::build_routes())
        .merge(customer_routes::build_routes())
        .merge(product_routes::build_routes())
        .merge(shipping_fee::build_routes())
        .merge(stock::build_routes())
        .merge(operator_routes::build_routes())
        .merge(fulfilment_routes::build_routes())
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ShopErrorCode {
    /// The products in `parameters.productIds` have too little stock, or are not on sale.
    StockShortfall,
    ShopTotalChanged,
    TooManyUnpaidShopOrders,
    /// The shop order's status, which is in `parameters.status`, does not allow the request.
    InvalidShopOrderStatus,
    StockOutOfRange,
    ProductHasOrders,
}
