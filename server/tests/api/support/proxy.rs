//! A TCP proxy in front of PostgreSQL, which a test stops to cause an outage.

use sqlx::postgres::PgConnectOptions;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpSocket, TcpStream, UnixStream};
use tokio::task::{JoinHandle, JoinSet};
use tokio_util::sync::CancellationToken;

pub struct DatabaseProxy {
    upstream: PgConnectOptions,
    port: u16,
    task: JoinHandle<()>,
    hang: CancellationToken,
    /// Bound but not listening, so that no other test takes the port during the outage.
    _port_reservation: TcpSocket,
}

impl DatabaseProxy {
    pub fn start(upstream: PgConnectOptions) -> Self {
        let reservation = bind_socket(0);
        let port = reservation.local_addr().unwrap().port();
        let hang = CancellationToken::new();
        let task = spawn_proxy(port, &upstream, &hang);
        Self {
            upstream,
            port,
            task,
            hang,
            _port_reservation: reservation,
        }
    }

    pub fn get_options(&self) -> PgConnectOptions {
        self.upstream.clone().host("127.0.0.1").port(self.port)
    }

    /// Closes the port and every connection.
    pub async fn begin_outage(&mut self) {
        self.task.abort();
        (&mut self.task).await.unwrap_err();
    }

    /// Keeps the port and every connection open, but forwards nothing more.
    pub fn begin_hang(&self) {
        self.hang.cancel();
    }

    pub fn end_outage(&mut self) {
        self.task = spawn_proxy(self.port, &self.upstream, &self.hang);
    }
}

fn bind_socket(port: u16) -> TcpSocket {
    let socket = TcpSocket::new_v4().unwrap();
    socket.set_reuseport(true).unwrap();
    socket.bind(([127, 0, 0, 1], port).into()).unwrap();
    socket
}

fn spawn_proxy(port: u16, upstream: &PgConnectOptions, hang: &CancellationToken) -> JoinHandle<()> {
    tokio::spawn(accept_connections(
        bind_socket(port).listen(64).unwrap(),
        upstream.clone(),
        hang.clone(),
    ))
}

async fn accept_connections(
    listener: TcpListener,
    upstream: PgConnectOptions,
    hang: CancellationToken,
) {
    let mut connections = JoinSet::new();
    while let Ok((mut client, _)) = listener.accept().await {
        let (upstream, hang) = (upstream.clone(), hang.clone());
        connections.spawn(async move {
            tokio::select! {
                biased;
                () = hang.cancelled() => std::future::pending().await,
                result = forward_connection(&mut client, upstream) => result,
            }
        });
    }
}

async fn forward_connection(
    client: &mut TcpStream,
    upstream: PgConnectOptions,
) -> std::io::Result<(u64, u64)> {
    let (host, port) = (upstream.get_host(), upstream.get_port());
    if host.starts_with('/') {
        let mut server = UnixStream::connect(format!("{host}/.s.PGSQL.{port}")).await?;
        copy_bidirectional(client, &mut server).await
    } else {
        copy_bidirectional(client, &mut TcpStream::connect((host, port)).await?).await
    }
}
