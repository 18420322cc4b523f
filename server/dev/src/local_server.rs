//! The production router and job worker, with fakes and a local S3 server as dependencies.

use std::net::IpAddr;
use std::path::{Path, PathBuf};
use std::sync::Arc;

use anyhow::Context;
use ruri_server::auth::AuthConfig;
use ruri_server::config::Config;
use ruri_server::payments::PaymentProviders;
use ruri_server::state::{AppState, Dependencies};
use ruri_server::{database, http, jobs, live, server};
use serde_json::json;
use sqlx::postgres::PgConnectOptions;
use tokio::net::TcpListener;
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;
use tower_http::cors::CorsLayer;
use url::Url;

use crate::api_client::ApiClient;
use crate::clock::FakeClock;
use crate::identity::{self, FakeIdentityIssuer};
use crate::payments::FakeCardProvider;
use crate::{routes, s3};

/// A port of 0 selects a free one.
pub struct LocalServerOptions {
    pub host: IpAddr,
    pub port: u16,
    pub s3_port: u16,
    /// The port to which the server sends its S3 requests, in place of `s3_port`.
    pub s3_proxy_port: Option<u16>,
    pub smtp_port: u16,
    /// The host name in URLs that clients receive.
    pub public_host: String,
    pub app_url: Url,
    pub database: PgConnectOptions,
    pub data_directory: PathBuf,
    pub should_run_jobs: bool,
}

pub struct LocalServer {
    pub state: AppState,
    pub clock: Arc<FakeClock>,
    pub card_provider: Arc<FakeCardProvider>,
    pub identity_issuer: Arc<FakeIdentityIssuer>,
    /// A client without a session.
    pub anonymous: ApiClient,
    shutdown: CancellationToken,
    tasks: JoinSet<()>,
}

impl LocalServer {
    pub async fn start(options: LocalServerOptions) -> anyhow::Result<Self> {
        let listener = bind_port(options.host, options.port, "API").await?;
        let s3_listener = bind_port(options.host, options.s3_port, "S3").await?;
        let (port, s3_port) = (
            listener.local_addr()?.port(),
            s3_listener.local_addr()?.port(),
        );

        let clock = Arc::new(FakeClock::default());
        let pool = database::create_pool(options.database.clone()).await?;
        let card_provider = Arc::new(FakeCardProvider::create(pool.clone(), clock.clone()).await?);
        let identity_issuer = Arc::new(FakeIdentityIssuer::default());
        let base_url = format!("http://127.0.0.1:{port}");
        let dependencies = Dependencies {
            clock: clock.clone(),
            payment_providers: PaymentProviders {
                card: Some(card_provider.clone()),
            },
            identity_endpoints: identity::create_endpoints(&base_url),
        };
        let config = create_config(
            &options,
            port,
            s3_port,
            identity_issuer.create_auth_config(),
        )?;
        let state = AppState::new(config, pool, dependencies)?;
        // The browser preview has another origin. A phone needs no CORS, so production has none.
        let router = http::build_router(state.clone())
            .merge(routes::build_dev_router(state.clone()))
            .merge(identity::build_identity_router(identity_issuer.clone()))
            .layer(CorsLayer::very_permissive());

        let shutdown = CancellationToken::new();
        let s3_server = axum::serve(s3_listener, s3::build_s3_router(&options.data_directory)?);
        tokio::spawn(
            s3_server
                .with_graceful_shutdown(shutdown.clone().cancelled_owned())
                .into_future(),
        );
        let mut tasks = JoinSet::new();
        tasks.spawn(server::serve_http(router, listener, shutdown.clone()));
        tasks.spawn(live::run_live_listener(state.clone(), shutdown.clone()));
        if options.should_run_jobs {
            tasks.spawn(jobs::run_job_worker(state.clone(), shutdown.clone()));
        }
        let anonymous = ApiClient::new(base_url);
        Ok(Self {
            state,
            clock,
            card_provider,
            identity_issuer,
            anonymous,
            shutdown,
            tasks,
        })
    }

    pub async fn stop_server(self) {
        self.shutdown.cancel();
        self.tasks.join_all().await;
        self.state.pool.close().await;
    }

    /// Returns a client for the customer, who is created with a complete profile if needed.
    pub async fn sign_in_customer(&self, email: &str) -> ApiClient {
        self.create_session(email, "customer").await
    }

    pub async fn sign_in_operator(&self, email: &str) -> ApiClient {
        self.create_session(email, "operator").await
    }

    async fn create_session(&self, email: &str, role: &str) -> ApiClient {
        let response = self
            .anonymous
            .post("/dev/sessions", json!({ "email": email, "role": role }))
            .await;
        self.anonymous.with_token(
            response.expect_success()["token"]
                .as_str()
                .expect("token is a string"),
        )
    }
}

pub fn get_repository_root() -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR")).join("../..")
}

pub async fn bind_port(host: IpAddr, port: u16, service_name: &str) -> anyhow::Result<TcpListener> {
    TcpListener::bind((host, port)).await.with_context(|| {
        format!("cannot listen on {service_name} port {port}; free it, or set DEV_PORT_OFFSET to move every port")
    })
}

fn create_config(
    options: &LocalServerOptions,
    port: u16,
    s3_port: u16,
    auth: AuthConfig,
) -> anyhow::Result<Config> {
    let public_host = &options.public_host;
    let s3_request_port = options.s3_proxy_port.unwrap_or(s3_port);
    Ok(Config {
        public_url: format!("http://{public_host}:{port}").parse()?,
        app_link_url: options.app_url.clone(),
        smtp_url: format!("smtp://127.0.0.1:{}", options.smtp_port),
        mail_from: "Ruri <no-reply@ruri.example>".parse()?,
        viewer_directory: get_repository_root().join("viewer/dist"),
        console_directory: get_repository_root().join("console/dist"),
        auth,
        s3: s3::create_s3_config(
            format!("http://127.0.0.1:{s3_request_port}").parse()?,
            format!("http://{public_host}:{s3_port}").parse()?,
        ),
    })
}
