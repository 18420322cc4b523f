use std::net::SocketAddr;
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use clap::{Args, Parser};
use ruri_server::auth::IdentityEndpoints;
use ruri_server::clock::SystemClock;
use ruri_server::config::Config;
use ruri_server::input::{Email, Name};
use ruri_server::payments::PaymentProviders;
use ruri_server::state::{AppState, Dependencies};
use ruri_server::{database, http, jobs, live, operators, postcodes, server};
use sqlx::PgPool;
use tokio::net::TcpListener;

/// Ruri's API server.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Serve the API, the viewer and the console, and run background jobs.
    Serve {
        #[arg(long, env = "LISTEN_ADDRESS", default_value = "127.0.0.1:8080")]
        listen_address: SocketAddr,
        #[command(flatten)]
        database: DatabaseArgs,
        #[command(flatten)]
        config: Box<Config>,
    },
    /// Apply pending database migrations.
    Migrate(DatabaseArgs),
    /// Create an account for the operator console.
    CreateOperator {
        #[arg(long)]
        email: Email,
        #[arg(long)]
        name: Name,
        #[command(flatten)]
        database: DatabaseArgs,
    },
    /// Import Japan Post's utf_ken_all.csv and JIGYOSYO.CSV.
    ImportPostcodes {
        #[arg(required = true)]
        files: Vec<PathBuf>,
        #[command(flatten)]
        database: DatabaseArgs,
    },
    /// Print the OpenAPI document.
    ExportOpenapi,
}

#[derive(Args)]
struct DatabaseArgs {
    #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
    database_url: String,
}

impl DatabaseArgs {
    async fn create_pool(&self) -> anyhow::Result<PgPool> {
        let options = self
            .database_url
            .parse()
            .context("DATABASE_URL is not a PostgreSQL URL")?;
        database::create_pool(options).await
    }
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    server::initialize_logging();
    match Command::parse() {
        Command::Serve {
            listen_address,
            database,
            config,
        } => {
            serve_api(listen_address, database.create_pool().await?, *config).await?;
        }
        Command::Migrate(database) => {
            database::run_migrations(&database.create_pool().await?).await?
        }
        Command::CreateOperator {
            email,
            name,
            database,
        } => {
            let mut connection = database.create_pool().await?.acquire().await?;
            operators::insert_operator(&mut connection, &email, &name, chrono::Utc::now()).await?;
            println!("Created operator {email}");
        }
        Command::ImportPostcodes { files, database } => {
            let pool = database.create_pool().await?;
            for file in files {
                let row_count = postcodes::import_postcode_file(&pool, &file).await?;
                println!("Imported {row_count} rows from {}", file.display());
            }
        }
        Command::ExportOpenapi => println!("{}", http::build_openapi().to_pretty_json()?),
    }
    Ok(())
}

async fn serve_api(listen_address: SocketAddr, pool: PgPool, config: Config) -> anyhow::Result<()> {
    let dependencies = Dependencies {
        clock: Arc::new(SystemClock),
        payment_providers: PaymentProviders::default(),
        identity_endpoints: IdentityEndpoints::default(),
    };
    let state = AppState::new(config, pool, dependencies)?;
    let listener = TcpListener::bind(listen_address)
        .await
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {listen_address}"))?;
    tracing::info!(%listen_address, "listening");
    let shutdown = server::create_shutdown_token()?;
    tokio::join!(
        server::serve_http(
            http::build_router(state.clone()),
            listener,
            shutdown.clone()
        ),
        live::run_live_listener(state.clone(), shutdown.clone()),
        jobs::run_job_worker(state.clone(), shutdown.clone()),
        jobs::run_scheduler(state, shutdown),
    );
    Ok(())
}
