use std::sync::LazyLock;

use bytes::Bytes;
use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::redirect::Policy;
use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;
use uuid::Uuid;

/// Keeps no connection, since each test has its own runtime and a connection belongs to one.
static HTTP_CLIENT: LazyLock<Client> = LazyLock::new(|| {
    Client::builder()
        .no_proxy()
        .redirect(Policy::none())
        .pool_max_idle_per_host(0)
        .build()
        .unwrap()
});

/// Calls the API as one account, or anonymously while `token` is empty.
#[derive(Clone, Default)]
pub struct TestClient {
    pub base_url: String,
    pub id: Uuid,
    pub email: String,
    pub token: String,
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Bytes,
    /// `Null` unless the body is JSON.
    pub body: Value,
}

impl TestClient {
    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::DELETE, path)).await
    }

    pub async fn upload(&self, key: &str, content: impl Into<Vec<u8>>) -> TestResponse {
        let form = Form::new().part("file", Part::bytes(content.into()).file_name("upload"));
        TestResponse::fetch(
            self.build_request(Method::PUT, &format!("/media/{key}"))
                .multipart(form),
        )
        .await
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = HTTP_CLIENT.request(method, format!("{}{path}", self.base_url));
        if self.token.is_empty() {
            request
        } else {
            request.bearer_auth(&self.token)
        }
    }
}

impl TestResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let bytes = response.bytes().await.unwrap();
        let body = serde_json::from_slice(&bytes).unwrap_or_default();
        Self {
            status,
            headers,
            bytes,
            body,
        }
    }

    /// Asserts the status and returns the JSON body.
    #[track_caller]
    pub fn expect_status(&self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "{}", self.body);
        self.body.clone()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (expected_status, Some(expected_code)),
            "{}",
            self.body
        );
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_field: &str) {
        self.assert_error(400, "invalid_request");
        assert_eq!(self.body["field"], expected_field, "{}", self.body);
    }
}
