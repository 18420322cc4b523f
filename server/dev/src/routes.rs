//! Routes that exist only in development.

use axum::Router;
use axum::extract::State;
use axum::routing::{get, post};
use ruri_server::auth::{SessionOwner, create_session};
use ruri_server::error::ApiResult;
use ruri_server::http::Json;
use ruri_server::input::Email;
use ruri_server::language::Language;
use ruri_server::operators::OperatorId;
use ruri_server::state::AppState;
use ruri_server::users::{UserId, find_or_create_user};
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgConnection;

use crate::seed::{self, Role};

pub fn build_dev_router(state: AppState) -> Router {
    Router::new()
        .route("/dev/sessions", post(create_dev_session))
        .route("/dev/scheduled-tasks", post(run_tasks_now))
        .route(
            "/dev/test-logins",
            get(async || Json(seed::list_test_logins())),
        )
        .merge(seed::reconciliation::build_dev_routes())
        .with_state(state)
}

/// Runs the scheduler's tasks without waiting for the next minute.
async fn run_tasks_now(State(state): State<AppState>) -> ApiResult<()> {
    ruri_server::jobs::run_scheduled_tasks(&state).await
}

#[derive(Deserialize)]
struct DevSessionRequest {
    email: Email,
    role: Role,
}

/// Signs in without mail, and creates the account if it does not exist.
async fn create_dev_session(
    State(state): State<AppState>,
    Json(request): Json<DevSessionRequest>,
) -> ApiResult<Json<Value>> {
    let mut transaction = state.pool.begin().await?;
    let owner = match request.role {
        Role::Customer => {
            SessionOwner::User(upsert_customer(&state, &mut transaction, &request.email).await?)
        }
        Role::Operator => {
            SessionOwner::Operator(upsert_operator(&state, &mut transaction, &request.email).await?)
        }
    };
    let token = create_session(&mut transaction, owner, state.now()).await?;
    transaction.commit().await?;
    Ok(Json(json!({ "token": token })))
}

async fn upsert_customer(
    state: &AppState,
    connection: &mut PgConnection,
    email: &Email,
) -> ApiResult<UserId> {
    let user_id = find_or_create_user(connection, email, Language::Ja, state.now()).await?;
    sqlx::query(
        "UPDATE users SET name_kanji = '見本 太郎', name_kana = 'ミホン タロウ', phone = '090-1234-5678'
         WHERE id = $1 AND name_kanji IS NULL",
    )
    .bind(user_id)
    .execute(connection)
    .await?;
    Ok(user_id)
}

async fn upsert_operator(
    state: &AppState,
    connection: &mut PgConnection,
    email: &Email,
) -> ApiResult<OperatorId> {
    let query = sqlx::query_scalar(
        "INSERT INTO operators (id, email, name, created_at) VALUES ($1, $2, 'テスト担当', $3)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id",
    );
    Ok(query
        .bind(OperatorId::generate())
        .bind(email)
        .bind(state.now())
        .fetch_one(connection)
        .await?)
}
