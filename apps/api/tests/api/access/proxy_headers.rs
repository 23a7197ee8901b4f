use reqwest::Method;
use serde_json::json;

use crate::harness::{TestApp, TestResponse, generate_email};

async fn spawn_app(trusted_proxy_count: &str) -> TestApp {
    TestApp::spawn_with(&[
        ("CODE_SENDS_PER_IP_PER_HOUR", "1"),
        ("TRUSTED_PROXY_COUNT", trusted_proxy_count),
    ])
    .await
}

async fn request_code(app: &TestApp, forwarded_for: &str) -> TestResponse {
    let request = app
        .anonymous()
        .build_request(Method::POST, "/auth/code")
        .header("X-Forwarded-For", forwarded_for)
        .json(&json!({ "email": generate_email(), "language": "en" }));
    TestResponse::fetch(request).await
}

#[actix_web::test]
async fn without_a_trusted_proxy_the_header_does_not_evade_the_rate_limit() {
    let app = spawn_app("0").await;
    request_code(&app, "192.0.2.1").await.expect_status(200);

    request_code(&app, "192.0.2.2")
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn behind_a_trusted_proxy_the_limit_follows_the_address_that_it_appended() {
    let app = spawn_app("1").await;
    request_code(&app, "192.0.2.1").await.expect_status(200);

    request_code(&app, "192.0.2.2").await.expect_status(200);
    request_code(&app, "192.0.2.3, 192.0.2.1")
        .await
        .assert_error(429, "rate_limited");
}
