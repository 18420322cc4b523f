use std::net::{IpAddr, Ipv4Addr};
use std::path::PathBuf;

use anyhow::Context;
use clap::Parser;
use ruri_dev::database::{DatabaseServer, read_server_options};
use ruri_dev::local_server::{LocalServer, LocalServerOptions, bind_port, get_repository_root};
use ruri_dev::seed;
use ruri_server::{database, jobs, server};
use url::Url;

/// Ruri's development server. It creates its own database on the server that DATABASE_URL names.
#[derive(Parser)]
struct Arguments {
    /// 127.0.0.1, or 0.0.0.0 to admit a phone on the local network.
    #[arg(long, default_value = "127.0.0.1")]
    host: IpAddr,
    #[arg(long, default_value_t = 8080)]
    port: u16,
    #[arg(long, default_value_t = 9000)]
    s3_port: u16,
    /// The port of a proxy in front of --s3-port, through which the server sends its S3 requests.
    #[arg(long)]
    s3_proxy_port: Option<u16>,
    #[arg(long, default_value_t = 1025)]
    smtp_port: u16,
    /// The host name in URLs that clients receive.
    #[arg(long, default_value = "127.0.0.1")]
    public_host: String,
    /// The origin of links in mail.
    #[arg(long, default_value = "http://127.0.0.1:8082")]
    app_url: Url,
    #[arg(long, default_value = "ruri_dev")]
    database_name: String,
    /// Holds the S3 files. A relative path starts at the repository root.
    #[arg(long, default_value = ".dev-data")]
    data_directory: PathBuf,
    /// Delete the database and the S3 files, and seed them again.
    #[arg(long)]
    reset: bool,
    /// Serve the existing database as it is, as a further instance does.
    #[arg(long, conflicts_with = "reset")]
    no_seed: bool,
}

impl Arguments {
    fn get_s3_directory(&self) -> PathBuf {
        get_repository_root().join(&self.data_directory).join("s3")
    }

    /// Options with free ports that no client knows, and no job worker.
    fn create_private_options(&self, database_name: &str) -> anyhow::Result<LocalServerOptions> {
        Ok(LocalServerOptions {
            host: Ipv4Addr::LOCALHOST.into(),
            port: 0,
            s3_port: 0,
            s3_proxy_port: None,
            smtp_port: self.smtp_port,
            public_host: self.public_host.clone(),
            app_url: self.app_url.clone(),
            database: read_server_options()?.database(database_name),
            data_directory: self.get_s3_directory(),
            should_run_jobs: false,
        })
    }
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    server::initialize_logging();
    let arguments = Arguments::parse();
    // Fail before seeding, and before resetting the database of a running server.
    bind_port(arguments.host, arguments.port, "API").await?;
    bind_port(arguments.host, arguments.s3_port, "S3").await?;
    if !arguments.no_seed {
        prepare_database(&arguments).await?;
    }

    let server = LocalServer::start(LocalServerOptions {
        host: arguments.host,
        port: arguments.port,
        s3_port: arguments.s3_port,
        s3_proxy_port: arguments.s3_proxy_port,
        should_run_jobs: true,
        ..arguments.create_private_options(&arguments.database_name)?
    })
    .await?;
    let shutdown = server::create_shutdown_token()?;
    jobs::run_scheduler(server.state.clone(), shutdown).await;
    server.stop_server().await;
    Ok(())
}

async fn prepare_database(arguments: &Arguments) -> anyhow::Result<()> {
    let name = &arguments.database_name;
    let mut database_server = DatabaseServer::connect().await?;
    if arguments.reset {
        database_server.drop_database(name).await?;
        if arguments.get_s3_directory().exists() {
            std::fs::remove_dir_all(arguments.get_s3_directory())?;
        }
    }
    if !database_server.has_database(name).await? {
        // The database gets its name last, so an interrupted seed is never mistaken for a whole one.
        let incomplete_name = format!("{name}_incomplete");
        database_server.drop_database(&incomplete_name).await?;
        database_server
            .create_database(&incomplete_name, "template0")
            .await?;
        run_seed_step(arguments, &incomplete_name, seed::seed_database).await?;
        database_server
            .rename_database(&incomplete_name, name)
            .await?;
    }
    run_seed_step(arguments, name, seed::refresh_seed).await
}

async fn run_seed_step(
    arguments: &Arguments,
    database_name: &str,
    step: impl AsyncFnOnce(&LocalServer) -> anyhow::Result<()>,
) -> anyhow::Result<()> {
    let server = LocalServer::start(arguments.create_private_options(database_name)?).await?;
    database::run_migrations(&server.state.pool)
        .await
        .context("`npm run dev:reset` recreates the database")?;
    step(&server).await?;
    server.stop_server().await;
    Ok(())
}
