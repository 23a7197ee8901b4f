//! Behavior that every route shares.

use dotori_api::limits::JSON_BODY_MAX_BYTES;
use dotori_api::openapi::build_document;
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::harness::{TestApp, TestClient, TestResponse};

const PUBLIC_PATHS: [&str; 8] = [
    "/auth/code",
    "/auth/verify",
    "/auth/providers",
    "/auth/oidc/token",
    "/auth/oidc/{provider}/authorize",
    "/auth/oidc/{provider}/callback",
    "/health/live",
    "/health/ready",
];

/// Every documented operation that is not public, with well-formed path parameters.
fn list_private_operations() -> Vec<(Method, String)> {
    let document = serde_json::to_value(build_document()).unwrap();
    let id = Uuid::new_v4();
    let mut operations = Vec::new();
    for (pattern, methods) in document["paths"].as_object().unwrap() {
        if PUBLIC_PATHS.contains(&pattern.as_str()) {
            continue;
        }
        let segments = pattern.split('/').map(|segment| match segment {
            "{key}" => format!("{id}.pdf"),
            "{index}" => "0".into(),
            _ if segment.starts_with('{') => id.to_string(),
            _ => segment.into(),
        });
        let path = segments.collect::<Vec<_>>().join("/");
        for method in methods.as_object().unwrap().keys() {
            operations.push((method.to_uppercase().parse().unwrap(), path.clone()));
        }
    }
    operations
}

async fn assert_every_operation_is_unauthorized(client: &TestClient) {
    for (method, path) in list_private_operations() {
        let response = TestResponse::fetch(client.build_request(method.clone(), &path)).await;
        assert_eq!(response.status, 401, "{method} {path}: {}", response.body);
    }
}

async fn post_raw_child(user: &TestClient, body: String) -> TestResponse {
    TestResponse::fetch(user.build_request(Method::POST, "/children").body(body)).await
}

async fn get_allowed_origin(app: &TestApp, origin: &str) -> Option<String> {
    let response = TestResponse::fetch(
        app.anonymous()
            .build_request(Method::GET, "/health/live")
            .header("Origin", origin),
    )
    .await;
    Some(
        response
            .headers
            .get("access-control-allow-origin")?
            .to_str()
            .unwrap()
            .into(),
    )
}

#[actix_web::test]
async fn every_private_operation_refuses_a_request_with_no_token() {
    let app = TestApp::spawn().await;

    assert_every_operation_is_unauthorized(&app.anonymous()).await;
}

#[actix_web::test]
async fn every_private_operation_refuses_an_expired_session() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    app.execute_sql("UPDATE sessions SET last_used_at = now() - interval '91 days'");

    assert_every_operation_is_unauthorized(&user).await;
}

#[actix_web::test]
async fn malformed_json_is_a_client_error() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let deep_json = format!(r#"{{"unknown":{}"#, "[".repeat(100_000));

    for body in [
        String::new(),
        "{".into(),
        r#"{"name":"\ud800"}"#.into(),
        deep_json,
    ] {
        post_raw_child(&user, body)
            .await
            .assert_error(400, "invalid_request");
    }
}

#[actix_web::test]
async fn an_oversized_json_body_is_refused_with_the_limit() {
    let app = TestApp::spawn().await;

    let response = post_raw_child(&app.sign_in().await, " ".repeat(JSON_BODY_MAX_BYTES + 1)).await;

    response.assert_error(413, "payload_too_large");
    assert_eq!(response.body["limit"], JSON_BODY_MAX_BYTES);
}

#[actix_web::test]
async fn an_unknown_route_and_a_malformed_id_get_the_error_body() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;

    user.get("/unknown").await.assert_error(404, "not_found");
    user.get("/children/not-an-id")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn an_internal_error_does_not_reveal_its_cause() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    app.execute_sql("ALTER TABLE children RENAME TO renamed_children");

    let body = user.get("/children").await.expect_status(500);

    assert_eq!(
        body,
        json!({ "code": "internal_error", "message": "internal error" })
    );
}

#[actix_web::test]
async fn every_response_has_its_own_request_id() {
    let app = TestApp::spawn().await;

    let first = app.anonymous().get("/health/live").await;
    let second = app.anonymous().get("/unknown").await;

    assert_ne!(
        first.headers["x-request-id"],
        second.headers["x-request-id"]
    );
}

#[actix_web::test]
async fn cors_is_off_unless_configured() {
    let app = TestApp::spawn().await;

    assert_eq!(
        get_allowed_origin(&app, "http://preview.example").await,
        None
    );
}

#[actix_web::test]
async fn cors_allows_only_the_configured_origins() {
    let app = TestApp::spawn_with(&[("CORS_ALLOWED_ORIGINS", "http://preview.example")]).await;

    assert_eq!(
        get_allowed_origin(&app, "http://preview.example")
            .await
            .unwrap(),
        "http://preview.example"
    );
    assert_eq!(get_allowed_origin(&app, "http://other.example").await, None);
}

#[actix_web::test]
async fn readiness_fails_while_the_storage_directory_is_missing() {
    let app = TestApp::spawn().await;
    app.anonymous()
        .get("/health/ready")
        .await
        .expect_status(200);

    std::fs::remove_dir_all(app.storage_directory.path()).unwrap();

    app.anonymous()
        .get("/health/ready")
        .await
        .assert_error(503, "storage_unavailable");
}
