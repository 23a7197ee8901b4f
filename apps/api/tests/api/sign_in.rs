use futures_util::future::{join, join_all};
use serde_json::json;

use crate::harness::{TestApp, TestResponse};

const EMAIL: &str = "mina@example.com";

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    app.anonymous()
        .post("/auth/code", json!({ "email": email, "language": "en" }))
        .await
}

async fn receive_code(app: &TestApp) -> String {
    request_code(app, EMAIL).await.expect_status(200);
    app.mailbox.get_latest_code(EMAIL)
}

async fn submit_code(app: &TestApp, code: &str) -> TestResponse {
    app.anonymous()
        .post(
            "/auth/verify",
            json!({ "email": EMAIL, "code": code, "language": "ja" }),
        )
        .await
}

fn build_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

#[actix_web::test]
async fn the_mailed_code_creates_an_account_in_the_chosen_language() {
    let app = TestApp::spawn().await;

    let session = submit_code(&app, &receive_code(&app).await)
        .await
        .expect_status(200);

    assert_eq!(session["user"]["email"], EMAIL);
    assert_eq!(session["user"]["language"], "ja");
}

#[actix_web::test]
async fn the_mail_is_in_the_chosen_language() {
    let app = TestApp::spawn().await;

    app.anonymous()
        .post("/auth/code", json!({ "email": EMAIL, "language": "ko" }))
        .await
        .expect_status(200);

    assert!(app.mailbox.list_bodies(EMAIL)[0].contains("인증번호를 입력해 주세요"));
}

#[actix_web::test]
async fn an_address_typed_differently_reaches_the_same_account() {
    let app = TestApp::spawn().await;
    let user = app.sign_in_as(EMAIL).await;

    request_code(&app, " Mina＠Example.COM ")
        .await
        .expect_status(200);
    let session = submit_code(&app, &app.mailbox.get_latest_code(EMAIL))
        .await
        .expect_status(200);

    assert_eq!(session["user"]["id"], user.id.to_string());
}

#[actix_web::test]
async fn a_code_in_full_width_digits_is_accepted() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;
    let full_width_code: String = code
        .chars()
        .map(|digit| char::from_u32('０' as u32 + digit.to_digit(10).unwrap()).unwrap())
        .collect();

    submit_code(&app, &full_width_code).await.expect_status(200);
}

#[actix_web::test]
async fn a_malformed_address_is_named() {
    let app = TestApp::spawn().await;

    request_code(&app, "mina.example.com")
        .await
        .assert_invalid_field("email");
}

#[actix_web::test]
async fn the_reply_does_not_reveal_whether_an_account_exists() {
    let app = TestApp::spawn().await;
    app.sign_in_as(EMAIL).await;

    let known = request_code(&app, EMAIL).await;
    let unknown = request_code(&app, "nobody@example.com").await;

    assert_eq!((known.status, known.bytes), (unknown.status, unknown.bytes));
}

#[actix_web::test]
async fn a_wrong_code_leaves_the_right_one_usable() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;

    submit_code(&app, build_wrong_code(&code))
        .await
        .assert_error(400, "invalid_code");

    submit_code(&app, &code).await.expect_status(200);
}

#[actix_web::test]
async fn two_simultaneous_uses_of_a_code_sign_in_once() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;

    let (first, second) = join(submit_code(&app, &code), submit_code(&app, &code)).await;

    assert_eq!(
        (
            first.status.min(second.status),
            first.status.max(second.status)
        ),
        (200, 400)
    );
}

#[actix_web::test]
async fn an_expired_code_is_refused() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;
    app.execute_sql("UPDATE one_time_codes SET expires_at = expires_at - interval '10 minutes'");

    submit_code(&app, &code)
        .await
        .assert_error(400, "code_expired");
}

#[actix_web::test]
async fn parallel_guesses_get_five_attempts_in_all() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app).await;

    let responses = join_all((0..8).map(|_| submit_code(&app, build_wrong_code(&code)))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.body["code"] == "invalid_code")
            .count(),
        5
    );
    submit_code(&app, &code)
        .await
        .assert_error(400, "code_expired");
}

#[actix_web::test]
async fn a_resend_does_not_reset_the_twenty_failures_of_a_day() {
    let app = TestApp::spawn().await;
    for _ in 0..4 {
        let code = receive_code(&app).await;
        join_all((0..5).map(|_| submit_code(&app, build_wrong_code(&code)))).await;
    }

    submit_code(&app, &receive_code(&app).await)
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn an_early_resend_is_told_how_long_to_wait() {
    let app = TestApp::spawn_with(&[("CODE_RESEND_SECONDS", "600")]).await;
    receive_code(&app).await;

    let response = request_code(&app, EMAIL).await;

    response.assert_error(429, "rate_limited");
    assert!((1..=600).contains(&response.body["retryAfterSeconds"].as_u64().unwrap()));
    assert!(response.headers.contains_key("retry-after"));
}

#[actix_web::test]
async fn replicas_share_the_limit_of_five_sends_an_hour() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    for _ in 0..5 {
        receive_code(&app).await;
    }

    request_code(&replica, EMAIL)
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn one_client_cannot_mail_unlimited_addresses() {
    let app = TestApp::spawn_with(&[("CODE_SENDS_PER_IP_PER_HOUR", "1")]).await;
    receive_code(&app).await;

    request_code(&app, "other@example.com")
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn a_code_can_be_requested_again_at_once_after_a_mail_outage() {
    let app = TestApp::spawn_with(&[("CODE_RESEND_SECONDS", "600")]).await;
    app.mailbox.set_refusing(true);
    request_code(&app, EMAIL)
        .await
        .assert_error(503, "mail_unavailable");
    app.mailbox.set_refusing(false);

    submit_code(&app, &receive_code(&app).await)
        .await
        .expect_status(200);
}
