use std::time::Duration;

use futures::{SinkExt, StreamExt};
use ruri_dev::api_client::{ApiClient, ApiResponse};
pub use ruri_dev::seed::accounts::save_sample_settings;
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};
use url::Url;

use crate::support::TestServer;

pub const EMAIL: &str = "buyer@example.com";
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

pub struct SignInMail {
    pub link: Url,
    pub token: String,
    pub code: String,
}

pub async fn request_link(client: &ApiClient, email: &str) -> ApiResponse {
    client
        .post(
            "/auth/email-link",
            json!({ "email": email, "language": "en" }),
        )
        .await
}

pub async fn take_sign_in_mail(server: &TestServer, email: &str) -> SignInMail {
    let text = server.inbox.take_mail(email, "Sign in").await.text;
    let link: Url = text
        .lines()
        .find(|line| line.starts_with("http"))
        .unwrap()
        .parse()
        .unwrap();
    let code = text
        .lines()
        .find_map(|line| line.strip_prefix("Verification code: "));
    SignInMail {
        token: link.query_pairs().next().unwrap().1.into_owned(),
        code: code.unwrap().to_owned(),
        link,
    }
}

pub async fn request_sign_in_mail(server: &TestServer) -> SignInMail {
    request_link(&server.anonymous, EMAIL)
        .await
        .expect_success();
    take_sign_in_mail(server, EMAIL).await
}

pub async fn verify_token(server: &TestServer, token: &str) -> ApiResponse {
    server
        .anonymous
        .post("/auth/verify", json!({ "token": token }))
        .await
}

pub fn create_session_client(server: &TestServer, session: &Value) -> ApiClient {
    server
        .anonymous
        .with_token(session["token"].as_str().unwrap())
}

pub fn create_address(street: &str) -> Value {
    json!({ "postcode": "1000001", "prefecture": "東京都", "city": "千代田区", "street": street })
}

pub async fn count_rows(server: &TestServer, table: &str) -> i64 {
    sqlx::query_scalar(sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}")))
        .fetch_one(&server.state.pool)
        .await
        .unwrap()
}

pub struct LiveSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveSocket {
    /// Returns once the server has subscribed the socket to `customer`'s updates.
    pub async fn connect(customer: &ApiClient) -> Self {
        let mut socket = Self::send_token(customer, customer.token.as_ref().unwrap()).await;
        assert_eq!(socket.receive_message().await, json!({ "type": "ready" }));
        socket
    }

    pub async fn send_token(client: &ApiClient, token: &str) -> Self {
        let url = format!("{}/ws", client.base_url.replace("http", "ws"));
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream
            .send(Message::text(json!({ "token": token }).to_string()))
            .await
            .unwrap();
        Self(stream)
    }

    /// A close frame is returned as `{"type": "close", "code": …}`.
    pub async fn receive_message(&mut self) -> Value {
        let message = tokio::time::timeout(RECEIVE_TIMEOUT, self.0.next()).await;
        match message.unwrap().unwrap().unwrap() {
            Message::Close(frame) => {
                json!({ "type": "close", "code": u16::from(frame.unwrap().code) })
            }
            message => serde_json::from_str(message.to_text().unwrap()).unwrap(),
        }
    }

    /// Returns the next update or close frame. An instance repeats `ready` when it starts listening.
    pub async fn receive_event(&mut self) -> Value {
        loop {
            let message = self.receive_message().await;
            if message["type"] == "update" || message["type"] == "close" {
                return message;
            }
        }
    }
}
