use serde_json::json;

use super::provider::SigningKey;
use super::scenario::{CODE_CHALLENGE, CODE_VERIFIER, Scenario, read_redirect_parameters};

#[actix_web::test]
async fn an_unlisted_redirect_uri_is_refused() {
    let scenario = Scenario::start().await;

    scenario
        .request_authorization("google", "other://auth/callback")
        .await
        .assert_invalid_field("redirect_uri");
}

#[actix_web::test]
async fn a_forged_state_is_refused() {
    let scenario = Scenario::start().await;
    let authorization = scenario.authorize("google").await;
    let code = scenario
        .provider
        .issue_code(&authorization["nonce"], json!({}))
        .await;

    scenario
        .call_back("google", "forged", &code)
        .await
        .assert_error(400, "sign_in_failed");
}

#[actix_web::test]
async fn a_replayed_state_is_refused() {
    let scenario = Scenario::start().await;
    let authorization = scenario.authorize("google").await;
    let first_code = scenario
        .provider
        .issue_code(&authorization["nonce"], json!({}))
        .await;
    let second_code = scenario
        .provider
        .issue_code(&authorization["nonce"], json!({}))
        .await;
    scenario
        .call_back("google", &authorization["state"], &first_code)
        .await
        .expect_status(303);

    scenario
        .call_back("google", &authorization["state"], &second_code)
        .await
        .assert_error(400, "sign_in_failed");
}

#[actix_web::test]
async fn a_state_of_another_provider_is_refused() {
    let scenario = Scenario::start().await;
    let authorization = scenario.authorize("google").await;
    let code = scenario
        .provider
        .issue_code(&authorization["nonce"], json!({}))
        .await;

    scenario
        .call_back("apple", &authorization["state"], &code)
        .await
        .assert_error(400, "sign_in_failed");
}

#[actix_web::test]
async fn a_forged_provider_code_signs_nobody_in() {
    let scenario = Scenario::start().await;
    let authorization = scenario.authorize("google").await;

    let response = scenario
        .call_back("google", &authorization["state"], "forged")
        .await;

    scenario.assert_nobody_signed_in(&read_redirect_parameters(&response));
}

#[actix_web::test]
async fn a_token_with_the_nonce_of_another_sign_in_signs_nobody_in() {
    let scenario = Scenario::start().await;
    let other_authorization = scenario.authorize("google").await;

    let result = scenario
        .return_to_app("google", json!({ "nonce": other_authorization["nonce"] }))
        .await;

    scenario.assert_nobody_signed_in(&result);
}

#[actix_web::test]
async fn a_token_with_a_wrong_audience_issuer_or_expiry_signs_nobody_in() {
    let scenario = Scenario::start().await;

    for overrides in [
        json!({ "aud": "other" }),
        json!({ "iss": "https://other.example" }),
        json!({ "exp": 1 }),
    ] {
        scenario.assert_nobody_signed_in(&scenario.return_to_app("google", overrides).await);
    }
}

#[actix_web::test]
async fn a_token_signed_with_another_key_signs_nobody_in() {
    let mut scenario = Scenario::start().await;
    scenario.provider.signing_key = SigningKey::generate();

    scenario.assert_nobody_signed_in(&scenario.return_to_app("google", json!({})).await);
}

#[actix_web::test]
async fn the_app_code_is_useless_without_its_verifier() {
    let scenario = Scenario::start().await;
    let result = scenario.return_to_app("google", json!({})).await;

    scenario
        .exchange(&result["code"], CODE_CHALLENGE)
        .await
        .assert_error(400, "sign_in_failed");
}

#[actix_web::test]
async fn the_app_code_works_once() {
    let scenario = Scenario::start().await;
    let result = scenario.return_to_app("google", json!({})).await;
    scenario
        .exchange(&result["code"], CODE_VERIFIER)
        .await
        .expect_status(200);

    scenario
        .exchange(&result["code"], CODE_VERIFIER)
        .await
        .assert_error(400, "sign_in_failed");
}

#[actix_web::test]
async fn an_expired_app_code_is_refused() {
    let scenario = Scenario::start().await;
    let result = scenario.return_to_app("google", json!({})).await;
    scenario
        .app
        .execute_sql("UPDATE oidc_grants SET expires_at = expires_at - interval '2 minutes'");

    scenario
        .exchange(&result["code"], CODE_VERIFIER)
        .await
        .assert_error(400, "sign_in_failed");
}
