mod access;
mod content;
mod fixtures;
mod issuing;
mod receipts;
mod saved_quote;
