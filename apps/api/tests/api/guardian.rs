use chrono::{Datelike, Utc};
use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::harness::{PIN, TestApp, TestClient, TestResponse, wait_until};

const WRONG_PIN: &str = "0000";

async fn verify_with(user: &TestClient, field: &str, value: Value) -> TestResponse {
    let mut request = user.build_verification().await;
    request[field] = value;
    user.post("/guardian/verify", request).await
}

async fn sign_in_locked_guardian(app: &TestApp) -> TestClient {
    let user = app.sign_in().await;
    user.verify_guardian().await;
    user.lock_guardian().await;
    user
}

async fn unlock(user: &TestClient, pin: &str) -> TestResponse {
    user.post("/guardian/unlock", json!({ "pin": pin })).await
}

async fn is_unlocked(user: &TestClient) -> bool {
    user.get("/guardian").await.expect_status(200)["unlockedUntil"].is_string()
}

async fn receive_guardian_code(app: &TestApp, user: &TestClient) -> String {
    user.post("/guardian/code", json!({}))
        .await
        .expect_status(200);
    app.mailbox.get_latest_code(&user.email)
}

/// Enters wrong PINs, letting each lock run out first.
async fn fail_pin(app: &TestApp, user: &TestClient, failure_count: usize) {
    for _ in 0..failure_count {
        app.execute_sql("UPDATE consents SET pin_locked_until = NULL");
        unlock(user, WRONG_PIN).await.expect_status(403);
    }
}

#[actix_web::test]
async fn a_new_account_is_unverified() {
    let app = TestApp::spawn().await;

    let status = app
        .sign_in()
        .await
        .get("/guardian")
        .await
        .expect_status(200);

    let expected = json!({ "isVerified": false, "hasPhotoConsent": false, "verifiedAt": null, "revokedAt": null, "unlockedUntil": null });
    assert_eq!(status, expected);
}

#[actix_web::test]
async fn verification_is_possible_without_photo_consent() {
    let app = TestApp::spawn().await;

    let status = verify_with(&app.sign_in().await, "photoConsent", json!(false))
        .await
        .expect_status(200);

    assert_eq!(
        (&status["isVerified"], &status["hasPhotoConsent"]),
        (&json!(true), &json!(false))
    );
}

#[actix_web::test]
async fn consent_is_stored_with_its_version_and_confirmed_by_mail() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;

    user.verify_guardian().await;

    assert_eq!(
        app.count_rows("consents WHERE photo_consent AND consent_version = 1"),
        1
    );
    let mail = wait_until("the confirmation arrives", async || {
        app.mailbox.list_bodies(&user.email).get(1).cloned()
    })
    .await;
    assert!(mail.contains("withdraw your consent"));
}

#[actix_web::test]
async fn a_wrong_answer_leaves_the_challenge_usable() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let request = user.build_verification().await;
    let mut wrong_request = request.clone();
    wrong_request["answer"] = json!(1);

    user.post("/guardian/verify", wrong_request)
        .await
        .assert_error(400, "wrong_answer");

    user.post("/guardian/verify", request)
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn five_wrong_answers_use_up_the_challenge() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let request = user.build_verification().await;
    let mut wrong_request = request.clone();
    wrong_request["answer"] = json!(1);

    join_all((0..5).map(|_| user.post("/guardian/verify", wrong_request.clone()))).await;

    user.post("/guardian/verify", request)
        .await
        .assert_error(400, "challenge_expired");
}

#[actix_web::test]
async fn the_challenge_of_another_account_is_refused() {
    let app = TestApp::spawn().await;
    let request = app.sign_in().await.build_verification().await;

    app.sign_in()
        .await
        .post("/guardian/verify", request)
        .await
        .assert_error(400, "challenge_expired");
}

#[actix_web::test]
async fn a_minor_is_refused() {
    let app = TestApp::spawn().await;

    let response = verify_with(
        &app.sign_in().await,
        "birthYear",
        json!(Utc::now().year() - 10),
    )
    .await;

    response.assert_error(400, "guardian_too_young");
}

#[actix_web::test]
async fn a_pin_must_be_four_digits() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;

    for pin in ["123", "12345", "12a4"] {
        verify_with(&user, "pin", json!(pin))
            .await
            .assert_invalid_field("pin");
    }
}

#[actix_web::test]
async fn passing_the_gate_again_neither_replaces_the_pin_nor_unlocks() {
    let app = TestApp::spawn().await;
    let user = sign_in_locked_guardian(&app).await;

    verify_with(&user, "pin", json!(WRONG_PIN))
        .await
        .assert_error(409, "pin_already_set");

    assert!(!is_unlocked(&user).await);
    unlock(&user, WRONG_PIN)
        .await
        .assert_error(403, "wrong_pin");
}

#[actix_web::test]
async fn the_pin_unlocks_only_the_session_that_entered_it() {
    let app = TestApp::spawn().await;
    let phone = sign_in_locked_guardian(&app).await;
    let tablet = app.sign_in_as(&phone.email).await;

    unlock(&phone, PIN).await.expect_status(200);

    assert_eq!(
        (is_unlocked(&phone).await, is_unlocked(&tablet).await),
        (true, false)
    );
}

#[actix_web::test]
async fn a_pin_in_full_width_digits_is_accepted() {
    let app = TestApp::spawn().await;

    unlock(&sign_in_locked_guardian(&app).await, "２５８０")
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn the_unlock_ends_after_fifteen_minutes() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    user.verify_guardian().await;

    app.execute_sql("UPDATE sessions SET unlocked_until = unlocked_until - interval '15 minutes'");

    user.put("/guardian/consent", json!({ "photoConsent": false }))
        .await
        .assert_error(403, "unlock_required");
}

#[actix_web::test]
async fn the_fifth_wrong_pin_locks_out_even_the_right_one() {
    let app = TestApp::spawn().await;
    let user = sign_in_locked_guardian(&app).await;
    fail_pin(&app, &user, 4).await;

    assert_eq!(unlock(&user, WRONG_PIN).await.body["retryAfterSeconds"], 30);

    unlock(&user, PIN).await.assert_error(429, "pin_locked");
}

#[actix_web::test]
async fn parallel_guesses_cannot_outrun_the_lock() {
    let app = TestApp::spawn().await;
    let user = sign_in_locked_guardian(&app).await;

    let responses = join_all((0..12).map(|_| unlock(&user, WRONG_PIN))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.body["code"] == "wrong_pin")
            .count(),
        5
    );
}

#[actix_web::test]
async fn the_right_pin_clears_the_failures() {
    let app = TestApp::spawn().await;
    let user = sign_in_locked_guardian(&app).await;
    fail_pin(&app, &user, 4).await;
    unlock(&user, PIN).await.expect_status(200);

    fail_pin(&app, &user, 4).await;

    unlock(&user, PIN).await.expect_status(200);
}

#[actix_web::test]
async fn after_ten_wrong_pins_the_right_one_no_longer_works() {
    let app = TestApp::spawn().await;
    let user = sign_in_locked_guardian(&app).await;
    fail_pin(&app, &user, 10).await;
    app.execute_sql("UPDATE consents SET pin_locked_until = NULL");

    unlock(&user, PIN)
        .await
        .assert_error(403, "pin_reset_required");
}

#[actix_web::test]
async fn a_mailed_code_resets_a_blocked_pin() {
    let app = TestApp::spawn().await;
    let user = sign_in_locked_guardian(&app).await;
    fail_pin(&app, &user, 10).await;
    let code = receive_guardian_code(&app, &user).await;

    user.put("/guardian/pin", json!({ "newPin": "1357", "code": code }))
        .await
        .expect_status(200);

    unlock(&user, "1357").await.expect_status(200);
}

#[actix_web::test]
async fn a_sign_in_code_does_not_stand_in_for_the_pin() {
    let app = TestApp::spawn().await;
    let user = sign_in_locked_guardian(&app).await;
    user.post(
        "/auth/code",
        json!({ "email": user.email, "language": "en" }),
    )
    .await
    .expect_status(200);

    let response = user
        .post(
            "/guardian/unlock",
            json!({ "code": app.mailbox.get_latest_code(&user.email) }),
        )
        .await;

    response.assert_error(400, "code_expired");
}

#[actix_web::test]
async fn a_mailed_code_unlocks_an_account_with_no_pin() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    let code = receive_guardian_code(&app, &user).await;

    user.post("/guardian/unlock", json!({ "code": code }))
        .await
        .expect_status(200);

    assert!(is_unlocked(&user).await);
}

#[actix_web::test]
async fn changing_the_pin_needs_the_old_one_even_while_unlocked() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    user.verify_guardian().await;

    user.put("/guardian/pin", json!({ "newPin": "1357" }))
        .await
        .assert_invalid_field("currentPin");
    user.put(
        "/guardian/pin",
        json!({ "newPin": "1357", "currentPin": WRONG_PIN }),
    )
    .await
    .assert_error(403, "wrong_pin");
}

#[actix_web::test]
async fn changing_the_pin_replaces_the_old_one() {
    let app = TestApp::spawn().await;
    let user = sign_in_locked_guardian(&app).await;

    user.put(
        "/guardian/pin",
        json!({ "newPin": "1357", "currentPin": PIN }),
    )
    .await
    .expect_status(200);

    unlock(&user, PIN).await.assert_error(403, "wrong_pin");
    unlock(&user, "1357").await.expect_status(200);
}

#[actix_web::test]
async fn changing_the_pin_locks_the_other_sessions() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in().await;
    phone.verify_guardian().await;
    let tablet = app.sign_in_as(&phone.email).await;

    tablet
        .put(
            "/guardian/pin",
            json!({ "newPin": "1357", "currentPin": PIN }),
        )
        .await
        .expect_status(200);

    assert!(!is_unlocked(&phone).await);
}

#[actix_web::test]
async fn revoking_consent_keeps_the_pin() {
    let app = TestApp::spawn().await;
    let user = app.sign_in().await;
    user.verify_guardian().await;

    let status = user
        .put("/guardian/consent", json!({ "photoConsent": false }))
        .await
        .expect_status(200);

    assert!(status["revokedAt"].is_string());
    unlock(&user, PIN).await.expect_status(200);
}
