//! An HTTP client for the seed and the tests, which use the API as the app and the console do.

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::Value;

#[derive(Clone)]
pub struct ApiClient {
    http_client: reqwest::Client,
    pub base_url: String,
    pub token: Option<String>,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub text: String,
    /// `Value::Null` if the body is not JSON.
    pub body: Value,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        // The API is plain HTTP on loopback, so loading the system's certificates is skipped.
        let http_client = reqwest::Client::builder()
            .tls_certs_only([])
            .no_proxy()
            .redirect(reqwest::redirect::Policy::none())
            .build()
            .expect("HTTP client configuration is valid");
        Self {
            http_client,
            base_url,
            token: None,
        }
    }

    pub fn with_token(&self, token: impl Into<String>) -> Self {
        Self {
            token: Some(token.into()),
            ..self.clone()
        }
    }

    /// `target` is a path of the API, or an absolute URL that the API returned.
    pub fn build_request(&self, method: Method, target: &str) -> RequestBuilder {
        if !target.starts_with('/') {
            return self.http_client.request(method, target);
        }
        let request = self
            .http_client
            .request(method, format!("{}{target}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    /// Posts `content` as the whole request body.
    pub async fn post_file(&self, path: &str, content: impl Into<reqwest::Body>) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).body(content)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.expect("server accepts the request");
    let (status, headers) = (response.status(), response.headers().clone());
    let text = response.text().await.expect("server sends the whole body");
    let body = serde_json::from_str(&text).unwrap_or_default();
    ApiResponse {
        status,
        headers,
        text,
        body,
    }
}

impl ApiResponse {
    /// Returns the JSON body, and panics unless the status is 2xx.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            self.status.is_success(),
            "expected 2xx, received {}: {}",
            self.status,
            self.text
        );
        self.body
    }

    /// Returns the problem body, and panics unless it has this status and code.
    #[track_caller]
    pub fn expect_problem(self, status: u16, code: &str) -> Value {
        assert_eq!(
            (self.status.as_u16(), self.body["code"].as_str()),
            (status, Some(code)),
            "{}",
            self.text
        );
        self.body
    }

    #[track_caller]
    pub fn expect_invalid_field(self, field: &str) {
        assert_eq!(self.expect_problem(422, "invalid_field")["field"], field);
    }
}

/// Returns the `id` of a JSON resource.
#[track_caller]
pub fn get_id(resource: &Value) -> &str {
    resource["id"]
        .as_str()
        .unwrap_or_else(|| panic!("expected a string id in {resource}"))
}
