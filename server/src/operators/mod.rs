//! Staff accounts for the console.

mod routes;

pub use routes::build_routes;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use crate::auth::AccountErrorCode;
use crate::error::{ApiError, ApiResult, ConstraintExt};
use crate::id::define_id;
use crate::input::{Email, Name};

define_id!(OperatorId);

pub async fn insert_operator(
    connection: &mut PgConnection,
    email: &Email,
    name: &Name,
    now: DateTime<Utc>,
) -> ApiResult<OperatorId> {
    let operator_id = OperatorId::generate();
    sqlx::query!(
        "INSERT INTO operators (id, email, name, created_at) VALUES ($1, $2, $3, $4)",
        operator_id.0,
        email.as_str(),
        name.as_str(),
        now,
    )
    .execute(connection)
    .await
    .on_constraint("operators_email_key", || {
        ApiError::conflict(
            AccountErrorCode::OperatorEmailTaken,
            "an operator with this email exists",
        )
        .with_field("email")
    })?;
    Ok(operator_id)
}
