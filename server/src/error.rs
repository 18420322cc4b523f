//! Errors, returned to clients as RFC 9457 problem details.

use std::fmt;

use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use derive_more::From;
use serde::Serialize;
use serde_json::{Map, Value, json};
use sqlx::error::DatabaseError;
use utoipa::ToSchema;

use crate::auth::AccountErrorCode;
use crate::catalogue::CatalogueErrorCode;
use crate::orders::OrderErrorCode;
use crate::payments::PaymentErrorCode;
use crate::reconciliation::ReconciliationErrorCode;
use crate::shop::ShopErrorCode;
use crate::test_drives::TestDriveErrorCode;

pub type ApiResult<T> = Result<T, ApiError>;

/// The stable identifier of an error, which clients translate into user text.
#[derive(Clone, Copy, Debug, PartialEq, Eq, From, Serialize, ToSchema)]
#[serde(untagged)]
pub enum ErrorCode {
    Request(RequestErrorCode),
    Account(AccountErrorCode),
    Catalogue(CatalogueErrorCode),
    Order(OrderErrorCode),
    Payment(PaymentErrorCode),
    Reconciliation(ReconciliationErrorCode),
    Shop(ShopErrorCode),
    TestDrive(TestDriveErrorCode),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RequestErrorCode {
    MalformedRequest,
    InvalidField,
    BodyTooLarge,
    Unauthenticated,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    /// The record changed after the operator loaded it.
    VersionConflict,
    /// Another record refers to the one being deleted.
    RecordInUse,
    ServiceUnavailable,
    InternalError,
}

#[derive(Debug)]
pub struct ApiError {
    pub status: StatusCode,
    pub code: ErrorCode,
    pub detail: String,
    pub field: Option<String>,
    pub parameters: Map<String, Value>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: impl Into<ErrorCode>, detail: impl Into<String>) -> Self {
        Self {
            status,
            code: code.into(),
            detail: detail.into(),
            field: None,
            parameters: Map::new(),
        }
    }

    /// 409: the request is valid, but the current state does not allow it.
    pub fn conflict(code: impl Into<ErrorCode>, detail: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, detail)
    }

    /// 422: the value of `field` breaks the rule that `code` names.
    pub fn unprocessable(
        code: impl Into<ErrorCode>,
        field: impl Into<String>,
        detail: impl Into<String>,
    ) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, detail).with_field(field)
    }

    pub fn invalid_field(field: impl Into<String>, detail: impl Into<String>) -> Self {
        Self::unprocessable(RequestErrorCode::InvalidField, field, detail)
    }

    /// 404, also for a resource that belongs to another user.
    pub fn not_found(resource: &str, id: impl fmt::Display) -> Self {
        let detail = format!("{resource} {id} does not exist");
        Self::new(StatusCode::NOT_FOUND, RequestErrorCode::NotFound, detail)
    }

    pub fn version_conflict(resource: &str, id: impl fmt::Display) -> Self {
        let detail = format!("{resource} {id} has a newer version than the request's");
        Self::conflict(RequestErrorCode::VersionConflict, detail).with_field("version")
    }

    /// 503: a dependency failed, and the same request may succeed later.
    pub fn unavailable(dependency: &str, cause: impl fmt::Display) -> Self {
        tracing::error!("{dependency} is unavailable: {cause:#}");
        let detail = format!("{dependency} is unavailable");
        Self::new(
            StatusCode::SERVICE_UNAVAILABLE,
            RequestErrorCode::ServiceUnavailable,
            detail,
        )
    }

    /// 500. The cause is logged and never sent to the client.
    pub fn internal(cause: impl fmt::Display) -> Self {
        tracing::error!("{cause:#}");
        let detail = "internal error; the log has its cause under the x-request-id";
        Self::new(
            StatusCode::INTERNAL_SERVER_ERROR,
            RequestErrorCode::InternalError,
            detail,
        )
    }

    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        self.field = Some(field.into());
        self
    }

    pub fn with_parameter(mut self, name: &str, value: impl Serialize) -> Self {
        self.parameters.insert(name.to_owned(), json!(value));
        self
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.detail)
    }
}

impl std::error::Error for ApiError {}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match error {
            sqlx::Error::PoolTimedOut | sqlx::Error::Io(_) => {
                Self::unavailable("the database", error)
            }
            sqlx::Error::Database(cause) if is_transient_error(cause.as_ref()) => {
                Self::unavailable("the database", cause)
            }
            _ => Self::internal(error),
        }
    }
}

fn is_transient_error(error: &dyn DatabaseError) -> bool {
    // SQLSTATE prefixes: connection exception, deadlock, insufficient resources, shutdown or
    // cancellation, lock timeout, and idle transaction timeout.
    const PREFIXES: [&str; 6] = ["08", "40", "53", "57", "55P03", "25P03"];
    let code = error.code().unwrap_or_default();
    PREFIXES.iter().any(|prefix| code.starts_with(prefix))
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(error)
    }
}

pub trait ConstraintExt<T> {
    /// Maps a violation of the database constraint `name` to an API error. Calls can be chained.
    fn on_constraint(
        self,
        name: &str,
        create_error: impl FnOnce() -> ApiError,
    ) -> Result<T, QueryError>;
}

#[derive(Debug, From)]
pub enum QueryError {
    Database(sqlx::Error),
    Constraint(ApiError),
}

impl<T, E: Into<QueryError>> ConstraintExt<T> for Result<T, E> {
    fn on_constraint(
        self,
        name: &str,
        create_error: impl FnOnce() -> ApiError,
    ) -> Result<T, QueryError> {
        self.map_err(|error| match error.into() {
            QueryError::Database(sqlx::Error::Database(error))
                if error.constraint() == Some(name) =>
            {
                QueryError::Constraint(create_error())
            }
            error => error,
        })
    }
}

impl From<QueryError> for ApiError {
    fn from(error: QueryError) -> Self {
        match error {
            QueryError::Database(error) => error.into(),
            QueryError::Constraint(error) => error,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct Problem {
    status: u16,
    title: String,
    code: ErrorCode,
    /// A technical description, for developers.
    detail: String,
    /// The request field at fault, as a path such as `address.postcode`.
    #[schema(required)]
    field: Option<String>,
    /// Values for the user's message.
    #[schema(value_type = std::collections::BTreeMap<String, Value>)]
    parameters: Map<String, Value>,
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let problem = Problem {
            status: self.status.as_u16(),
            title: self
                .status
                .canonical_reason()
                .unwrap_or_default()
                .to_owned(),
            code: self.code,
            detail: self.detail,
            field: self.field,
            parameters: self.parameters,
        };
        let headers = [(header::CONTENT_TYPE, "application/problem+json")];
        (self.status, headers, axum::Json(problem)).into_response()
    }
}
