//! Extractors whose rejections are problem responses that name the field.

use std::fmt::Display;

use axum::body::Bytes;
use axum::extract::path::ErrorKind;
use axum::extract::rejection::PathRejection;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult, RequestErrorCode};

pub const MAX_JSON_BYTES: usize = 64 * 1024;

pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let body = Bytes::from_request(request, state)
            .await
            .map_err(|rejection| {
                if rejection.status() != StatusCode::PAYLOAD_TOO_LARGE {
                    return create_malformed_error(rejection);
                }
                let detail = format!("body exceeds MAX_JSON_BYTES {MAX_JSON_BYTES}");
                ApiError::new(rejection.status(), RequestErrorCode::BodyTooLarge, detail)
            })?;
        let mut deserializer = serde_json::Deserializer::from_slice(&body);
        let value = serde_path_to_error::deserialize(&mut deserializer).map_err(|error| {
            if error.inner().is_data() {
                create_field_error(&error)
            } else {
                create_malformed_error(error)
            }
        })?;
        deserializer.end().map_err(create_malformed_error)?;
        Ok(Self(value))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let pairs = url::form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map(Self)
            .map_err(|error| create_field_error(&error))
    }
}

pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let error = match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(axum::extract::Path(value)) => return Ok(Self(value)),
            Err(PathRejection::FailedToDeserializePathParams(error)) => error,
            Err(rejection) => return Err(ApiError::internal(rejection)),
        };
        let field = match error.kind() {
            ErrorKind::ParseErrorAtKey { key, .. }
            | ErrorKind::DeserializeError { key, .. }
            | ErrorKind::InvalidUtf8InPathParam { key } => key,
            _ => "path",
        };
        Err(ApiError::invalid_field(field, error.body_text()))
    }
}

fn create_malformed_error(cause: impl Display) -> ApiError {
    let detail = format!("body is not valid JSON: {cause}");
    ApiError::new(
        StatusCode::BAD_REQUEST,
        RequestErrorCode::MalformedRequest,
        detail,
    )
}

fn create_field_error(error: &serde_path_to_error::Error<impl Display>) -> ApiError {
    let message = error.inner().to_string();
    let path = error.path().to_string();
    // serde reports a missing field at its parent's path, and names it only in the message.
    let missing_field = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    let field = match (path.as_str(), missing_field) {
        (".", Some(name)) => name.to_owned(),
        (".", None) => "body".to_owned(),
        (_, Some(name)) => format!("{path}.{name}"),
        (_, None) => path,
    };
    let detail = format!("{field}: {message}");
    ApiError::invalid_field(field, detail)
}
