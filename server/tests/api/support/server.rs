use std::net::Ipv4Addr;
use std::time::Duration;

use derive_more::Deref;
use ruri_dev::api_client::ApiClient;
use ruri_dev::identity::create_endpoints;
use ruri_dev::local_server::{LocalServer, LocalServerOptions};
use ruri_dev::seed::OPERATOR_EMAIL;
use ruri_server::config::Config;
use ruri_server::http::build_router;
use ruri_server::payments::PaymentProviders;
use ruri_server::server::serve_http;
use ruri_server::state::{AppState, Dependencies};
use sqlx::postgres::PgConnectOptions;
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use super::DatabaseProxy;
use super::database::TestDatabase;
use super::inbox::{Inbox, ReceivedMail};

/// A Thursday, at noon in Japan. The clock stays here until a test moves it.
const START_TIME: &str = "2027-04-01T03:00:00Z";

#[derive(Deref)]
pub struct TestServer {
    #[deref]
    server: LocalServer,
    pub inbox: Inbox,
    data_directory: TempDir,
    database: TestDatabase,
}

impl TestServer {
    pub async fn start() -> Self {
        let database = TestDatabase::create().await;
        Self::start_with_options(database.get_options(), database).await
    }

    pub async fn start_behind_proxy() -> (Self, DatabaseProxy) {
        let database = TestDatabase::create().await;
        let proxy = DatabaseProxy::start(database.get_options());
        (
            Self::start_with_options(proxy.get_options(), database).await,
            proxy,
        )
    }

    async fn start_with_options(options: PgConnectOptions, database: TestDatabase) -> Self {
        let inbox = Inbox::start().await;
        let data_directory = TempDir::new().unwrap();
        let server = start_instance(options, &inbox, &data_directory, None).await;
        Self {
            server,
            inbox,
            data_directory,
            database,
        }
    }

    /// Starts another instance on the same database, S3 directory and inbox. It has its own clock.
    pub async fn start_second_instance(&self) -> LocalServer {
        self.start_instance_with_s3_proxy(None).await
    }

    pub async fn start_instance_with_s3_proxy(&self, port: Option<u16>) -> LocalServer {
        let options = self.database.get_options();
        start_instance(options, &self.inbox, &self.data_directory, port).await
    }

    /// Starts an instance with `config` and production's payment providers. Returns a client
    /// without a session.
    pub async fn start_production_instance(&self, config: Config) -> ApiClient {
        let dependencies = Dependencies {
            clock: self.clock.clone(),
            payment_providers: PaymentProviders::default(),
            identity_endpoints: create_endpoints(&self.anonymous.base_url),
        };
        let state = AppState::new(config, self.state.pool.clone(), dependencies).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let client = ApiClient::new(format!("http://{}", listener.local_addr().unwrap()));
        tokio::spawn(serve_http(
            build_router(state),
            listener,
            CancellationToken::new(),
        ));
        client
    }

    pub async fn sign_in_default_operator(&self) -> ApiClient {
        self.sign_in_operator(OPERATOR_EMAIL).await
    }

    pub async fn run_scheduled_tasks(&self) {
        ruri_server::jobs::run_scheduled_tasks(&self.state)
            .await
            .unwrap();
    }

    /// Waits until the job queue is empty, so that the result also shows what was not sent.
    pub async fn list_delivered_mail(&self) -> Vec<ReceivedMail> {
        let wait_for_empty_queue = async {
            let mut interval = tokio::time::interval(Duration::from_millis(20));
            let query = "SELECT EXISTS (SELECT FROM apalis.jobs WHERE status <> 'Done')";
            while sqlx::query_scalar(query)
                .fetch_one(&self.state.pool)
                .await
                .unwrap()
            {
                interval.tick().await;
            }
        };
        tokio::time::timeout(Duration::from_secs(60), wait_for_empty_queue)
            .await
            .unwrap();
        self.inbox.list_mail()
    }
}

async fn start_instance(
    database: PgConnectOptions,
    inbox: &Inbox,
    data_directory: &TempDir,
    s3_proxy_port: Option<u16>,
) -> LocalServer {
    let options = LocalServerOptions {
        host: Ipv4Addr::LOCALHOST.into(),
        port: 0,
        s3_port: 0,
        s3_proxy_port,
        smtp_port: inbox.port,
        public_host: "127.0.0.1".to_owned(),
        app_url: "https://app.ruri.example".parse().unwrap(),
        database,
        data_directory: data_directory.path().to_owned(),
        should_run_jobs: true,
    };
    let server = LocalServer::start(options).await.unwrap();
    server.clock.set_time(START_TIME.parse().unwrap());
    server
}
