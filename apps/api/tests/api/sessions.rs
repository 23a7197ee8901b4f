use dotori_api::auth::{TokenKeys, delete_expired_credentials};
use serde_json::json;

use crate::harness::{TestApp, TestClient};

#[actix_web::test]
async fn a_token_identifies_its_account() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;

    assert_eq!(
        user.get("/me").await.expect_status(200)["email"],
        user.email
    );
}

#[actix_web::test]
async fn a_token_signed_with_another_secret_is_refused() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let session_id = app.state.token_keys.read_session_id(&user.token).unwrap();
    let other_keys = TokenKeys::new(&"another secret of at least 32 bytes".into()).unwrap();

    let forger = TestClient {
        token: other_keys.issue_token(session_id).unwrap(),
        ..user
    };

    forger.get("/me").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn signing_out_ends_only_that_session() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in().await;
    let tablet = app.sign_in_as(&phone.email).await;

    phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    phone.get("/me").await.assert_error(401, "unauthorized");
    tablet.get("/me").await.expect_status(200);
}

#[actix_web::test]
async fn a_session_ends_after_ninety_idle_days() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    app.execute_sql("UPDATE sessions SET last_used_at = last_used_at - interval '90 days 1 hour'");

    user.get("/me").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn using_a_session_restarts_its_idle_time() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    app.execute_sql("UPDATE sessions SET last_used_at = last_used_at - interval '89 days'");
    user.get("/me").await.expect_status(200);

    app.execute_sql("UPDATE sessions SET last_used_at = last_used_at - interval '89 days'");

    user.get("/me").await.expect_status(200);
}

#[actix_web::test]
async fn the_sweep_deletes_only_idle_sessions() {
    let app = TestApp::spawn().await;
    app.sign_in().await;
    app.execute_sql("UPDATE sessions SET last_used_at = last_used_at - interval '91 days'");
    let active_user = app.sign_in().await;

    delete_expired_credentials(&app.state, &mut app.database.connect()).unwrap();

    assert_eq!(app.count_rows("sessions"), 1);
    active_user.get("/me").await.expect_status(200);
}

#[actix_web::test]
async fn the_language_can_be_changed() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;

    user.patch("/me", json!({ "language": "zh" }))
        .await
        .expect_status(200);

    assert_eq!(user.get("/me").await.body["language"], "zh");
}
