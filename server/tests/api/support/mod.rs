mod database;
mod inbox;
mod proxy;
mod server;

pub use proxy::DatabaseProxy;
pub use server::TestServer;
