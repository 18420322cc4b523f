//! A TCP proxy in front of PostgreSQL, which a test stops to cause an outage.

use sqlx::postgres::PgConnectOptions;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpSocket, TcpStream, UnixStream};
use tokio::task::{JoinHandle, JoinSet};

pub struct DatabaseProxy {
    upstream: PgConnectOptions,
    port: u16,
    task: JoinHandle<()>,
    /// Bound but not listening, so that no other test takes the port during the outage.
    _port_reservation: TcpSocket,
}

impl DatabaseProxy {
    pub fn start(upstream: PgConnectOptions) -> Self {
        let reservation = bind_socket(0);
        let port = reservation.local_addr().unwrap().port();
        let task = spawn_proxy(port, &upstream);
        Self {
            upstream,
            port,
            task,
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

    pub fn end_outage(&mut self) {
        self.task = spawn_proxy(self.port, &self.upstream);
    }
}

fn bind_socket(port: u16) -> TcpSocket {
    let socket = TcpSocket::new_v4().unwrap();
    socket.set_reuseport(true).unwrap();
    socket.bind(([127, 0, 0, 1], port).into()).unwrap();
    socket
}

fn spawn_proxy(port: u16, upstream: &PgConnectOptions) -> JoinHandle<()> {
    tokio::spawn(accept_connections(
        bind_socket(port).listen(64).unwrap(),
        upstream.clone(),
    ))
}

async fn accept_connections(listener: TcpListener, upstream: PgConnectOptions) {
    let mut connections = JoinSet::new();
    while let Ok((client, _)) = listener.accept().await {
        connections.spawn(forward_connection(client, upstream.clone()));
    }
}

async fn forward_connection(
    mut client: TcpStream,
    upstream: PgConnectOptions,
) -> std::io::Result<(u64, u64)> {
    let (host, port) = (upstream.get_host(), upstream.get_port());
    if host.starts_with('/') {
        let mut server = UnixStream::connect(format!("{host}/.s.PGSQL.{port}")).await?;
        copy_bidirectional(&mut client, &mut server).await
    } else {
        copy_bidirectional(&mut client, &mut TcpStream::connect((host, port)).await?).await
    }
}
