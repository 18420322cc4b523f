//! Development tooling: a local server with fakes, and its seed data. Integration tests use it too.

pub mod api_client;
pub mod clock;
pub mod database;
pub mod identity;
pub mod local_server;
pub mod payments;
pub mod routes;
pub mod s3;
pub mod seed;
