//! HTTP plumbing that every area shares.

mod extract;
mod health;
mod middleware;
mod openapi;
mod pagination;
mod router;

pub use extract::{Json, Path, Query};
pub use pagination::{Page, PageRequest};
pub use router::{ApiRouter, build_openapi, build_router};
