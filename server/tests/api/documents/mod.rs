mod access;
mod content;
pub mod fixtures;
mod issuing;
mod receipts;
mod saved_quote;
mod shop;
