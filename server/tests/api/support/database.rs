use std::hash::{DefaultHasher, Hash, Hasher};

use ruri_dev::database::{DatabaseServer, read_server_options};
use ruri_server::database::{MIGRATOR, create_pool, run_migrations};
use sqlx::postgres::PgConnectOptions;
use uuid::Uuid;

/// A migrated database, which is dropped with this value.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("ruri_test_{}", Uuid::new_v4().simple());
        let template_name = prepare_template().await;
        let mut server = DatabaseServer::connect().await.unwrap();
        server.create_database(&name, &template_name).await.unwrap();
        Self { name }
    }

    pub fn get_options(&self) -> PgConnectOptions {
        read_server_options()
            .unwrap()
            .database(&self.name)
            .options([("synchronous_commit", "off")])
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // The test's runtime cannot block on a future, so another thread runs its own.
        let name = self.name.clone();
        let cleanup = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()?;
            runtime.block_on(async { DatabaseServer::connect().await?.drop_database(&name).await })
        });
        if let Ok(Err(error)) = cleanup.join() {
            eprintln!("cannot drop database {}: {error:#}", self.name);
        }
    }
}

/// Copying a template is much faster than migrating. Its name changes with the migrations.
async fn prepare_template() -> String {
    let mut hasher = DefaultHasher::new();
    MIGRATOR
        .iter()
        .for_each(|migration| migration.checksum.hash(&mut hasher));
    let name = format!("ruri_template_{:x}", hasher.finish());
    let mut server = DatabaseServer::connect().await.unwrap();
    server.acquire_lock().await.unwrap();
    if !server.has_database(&name).await.unwrap() {
        let incomplete_name = format!("{name}_incomplete");
        server.drop_database(&incomplete_name).await.unwrap();
        server
            .create_database(&incomplete_name, "template0")
            .await
            .unwrap();
        let pool = create_pool(read_server_options().unwrap().database(&incomplete_name))
            .await
            .unwrap();
        run_migrations(&pool).await.unwrap();
        pool.close().await;
        server
            .rename_database(&incomplete_name, &name)
            .await
            .unwrap();
    }
    name
}
