mod database;
mod inbox;
mod locks;
mod proxy;
mod server;

pub use inbox::DEFERRED_RECIPIENT;
pub use proxy::DatabaseProxy;
pub use server::TestServer;
