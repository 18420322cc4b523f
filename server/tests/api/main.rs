//! Tests of the HTTP API. Each test has its own server, database, S3 directory and inbox.

mod accounts;
mod catalogue;
mod customer_access;
mod documents;
mod foundation;
mod operator_access;
mod orders;
mod reconciliation;
mod shop;
mod support;
mod test_drives;
mod work_queue;
