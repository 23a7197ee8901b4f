use serde_json::json;

use super::scenario::{Scenario, read_redirect_parameters};
use crate::harness::TestApp;

#[actix_web::test]
async fn only_configured_providers_are_listed() {
    let app = TestApp::spawn_with(&[
        ("OIDC_GOOGLE_CLIENT_ID", "id"),
        ("OIDC_GOOGLE_CLIENT_SECRET", "secret"),
    ])
    .await;

    let body = app
        .anonymous()
        .get("/auth/providers")
        .await
        .expect_status(200);

    assert_eq!(body, json!({ "providers": ["google"] }));
}

#[actix_web::test]
async fn a_first_sign_in_creates_an_account_in_the_chosen_language() {
    let scenario = Scenario::start().await;

    let session = scenario.sign_in("google", json!({})).await;

    assert_eq!(session["user"]["email"], "mina@example.com");
    assert_eq!(session["user"]["language"], "ko");
}

#[actix_web::test]
async fn the_app_gets_its_own_state_back() {
    let scenario = Scenario::start().await;

    assert_eq!(
        scenario.return_to_app("google", json!({})).await["state"],
        "app-state"
    );
}

#[actix_web::test]
async fn a_verified_address_links_to_the_existing_account() {
    let scenario = Scenario::start().await;
    let user = scenario.app.sign_in_as("mina@example.com").await;

    let session = scenario
        .sign_in("google", json!({ "email": "Mina@Example.com" }))
        .await;

    assert_eq!(session["user"]["id"], user.id.to_string());
}

#[actix_web::test]
async fn an_unverified_address_does_not_link_to_the_existing_account() {
    let scenario = Scenario::start().await;
    scenario.app.sign_in_as("mina@example.com").await;

    let result = scenario
        .return_to_app("google", json!({ "email_verified": false }))
        .await;

    scenario.assert_nobody_signed_in(&result);
}

#[actix_web::test]
async fn the_subject_identifies_the_account_after_its_address_changes() {
    let scenario = Scenario::start().await;
    let first_session = scenario.sign_in("google", json!({})).await;

    let second_session = scenario
        .sign_in("google", json!({ "email": "new@example.com" }))
        .await;

    assert_eq!(second_session["user"]["id"], first_session["user"]["id"]);
}

#[actix_web::test]
async fn an_unavailable_provider_returns_the_browser_to_the_app() {
    let scenario = Scenario::start().await;
    scenario.provider.server.reset().await;

    scenario.assert_nobody_signed_in(&scenario.authorize("google").await);
}

#[actix_web::test]
async fn declining_at_the_provider_is_reported_to_the_app() {
    let scenario = Scenario::start().await;
    let state = &scenario.authorize("google").await["state"];

    let response = scenario
        .app
        .anonymous()
        .get(&format!(
            "/auth/oidc/google/callback?state={state}&error=access_denied"
        ))
        .await;

    assert_eq!(
        read_redirect_parameters(&response)["error"],
        "access_denied"
    );
}
