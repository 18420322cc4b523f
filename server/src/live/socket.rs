use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::http::StatusCode;
use axum::response::Response;
use serde::{Deserialize, Serialize};
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::events::{LiveEvent, LiveTopic};
use crate::auth::{SessionOwner, find_session_owner};
use crate::error::{ApiError, ApiResult, RequestErrorCode};
use crate::http::ApiRouter;
use crate::state::AppState;
use crate::users::UserId;

const MAX_MESSAGE_BYTES: usize = 4 * 1024;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Below the 60-second idle timeout of common proxies.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
/// The close code for a session that is unknown, expired or revoked.
const UNAUTHENTICATED: u16 = 4401;

/// A failure, as the code with which the socket is closed.
type SocketResult<T> = Result<T, u16>;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(open_live_socket))
}

#[derive(Deserialize)]
struct AuthenticationMessage {
    token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
enum LiveMessage {
    /// Every later change will be announced. Earlier ones may have been missed, so refetch.
    Ready,
    Update {
        topic: LiveTopic,
    },
    Heartbeat,
}

/// Open a WebSocket. The client's first message is `{"token": "<session token>"}`.
#[utoipa::path(get, path = "/ws", tag = "live", responses((status = SWITCHING_PROTOCOLS, body = LiveMessage)))]
async fn open_live_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| {
        ApiError::new(
            StatusCode::BAD_REQUEST,
            RequestErrorCode::MalformedRequest,
            rejection.body_text(),
        )
    })?;
    Ok(upgrade
        .max_message_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        // The default read buffer takes 128 KiB per connection.
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .on_upgrade(async move |mut socket| {
            let Err(code) = forward_events(&state, &mut socket).await;
            let frame = CloseFrame {
                code,
                reason: describe_close_code(code).into(),
            };
            send_frame(&mut socket, Message::Close(Some(frame)))
                .await
                .ok();
        }))
}

async fn forward_events(
    state: &AppState,
    socket: &mut WebSocket,
) -> SocketResult<std::convert::Infallible> {
    let text = timeout(AUTHENTICATION_TIMEOUT, receive_text(socket))
        .await
        .map_err(|_| close_code::POLICY)??;
    let AuthenticationMessage { token } =
        serde_json::from_str(&text).map_err(|_| close_code::POLICY)?;
    let mut subscription = state
        .live_hub
        .subscribe_user(authenticate_user(state, &token).await?);
    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    // A gap checks the session again, which covers a sign-out just before the subscription.
    let mut event = LiveEvent::Gap;
    loop {
        match event {
            LiveEvent::Update(topic) => {
                send_message(socket, &LiveMessage::Update { topic }).await?
            }
            LiveEvent::SessionRevoked => {
                authenticate_user(state, &token).await?;
            }
            LiveEvent::Gap => {
                authenticate_user(state, &token).await?;
                send_message(socket, &LiveMessage::Ready).await?;
            }
        }
        event = loop {
            tokio::select! {
                event = subscription.receive_event() => break event,
                _ = heartbeat.tick() => send_message(socket, &LiveMessage::Heartbeat).await?,
                // The protocol has no second client message.
                text = receive_text(socket) => return text.and(Err(close_code::POLICY)),
            }
        };
    }
}

async fn authenticate_user(state: &AppState, token: &str) -> SocketResult<UserId> {
    match find_session_owner(state, token).await {
        Ok(Some(SessionOwner::User(user_id))) => Ok(user_id),
        Ok(_) => Err(UNAUTHENTICATED),
        Err(_) => Err(close_code::AGAIN),
    }
}

async fn receive_text(socket: &mut WebSocket) -> SocketResult<String> {
    loop {
        match socket.recv().await {
            Some(Ok(Message::Text(text))) => return Ok(text.to_string()),
            Some(Ok(Message::Ping(_) | Message::Pong(_))) => {}
            Some(Ok(Message::Close(_))) | None => return Err(close_code::NORMAL),
            Some(Ok(Message::Binary(_)) | Err(_)) => return Err(close_code::POLICY),
        }
    }
}

async fn send_message(socket: &mut WebSocket, message: &LiveMessage) -> SocketResult<()> {
    send_frame(
        socket,
        Message::text(serde_json::json!(message).to_string()),
    )
    .await
}

async fn send_frame(socket: &mut WebSocket, frame: Message) -> SocketResult<()> {
    match timeout(SEND_TIMEOUT, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(close_code::AWAY),
    }
}

fn describe_close_code(code: u16) -> String {
    match code {
        UNAUTHENTICATED => "the token is unknown, expired or revoked".to_owned(),
        close_code::POLICY => {
            format!("expected one token message within MAX_MESSAGE_BYTES {MAX_MESSAGE_BYTES}")
        }
        _ => String::new(),
    }
}
