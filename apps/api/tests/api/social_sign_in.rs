use std::collections::HashMap;

use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use reqwest::Method;
use serde_json::{Value, json};
use url::Url;

use crate::harness::{TestApp, TestClient, TestResponse, wait_until};
use crate::identity_provider::{CLIENT_ID, IdentityProvider, REFRESH_TOKEN, SigningKey};

/// The example pair of RFC 7636.
const CODE_VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
const CODE_CHALLENGE: &str = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";
const APP_REDIRECT_URI: &str = "dotori://auth/callback";

type Parameters = HashMap<String, String>;

struct Scenario {
    app: TestApp,
    provider: IdentityProvider,
    apple_key: SigningKey,
}

impl Scenario {
    async fn start() -> Self {
        let provider = IdentityProvider::start().await;
        let apple_key = SigningKey::generate();
        let app = TestApp::spawn_with(&[
            ("OIDC_GOOGLE_ISSUER_URL", &provider.server.uri()),
            ("OIDC_GOOGLE_CLIENT_ID", CLIENT_ID),
            ("OIDC_GOOGLE_CLIENT_SECRET", "google-secret"),
            ("OIDC_APPLE_ISSUER_URL", &provider.server.uri()),
            ("OIDC_APPLE_CLIENT_ID", CLIENT_ID),
            ("OIDC_APPLE_TEAM_ID", "TEAM"),
            ("OIDC_APPLE_KEY_ID", "KEY"),
            (
                "OIDC_APPLE_PRIVATE_KEY",
                &apple_key.pem.replace('\n', "\\n"),
            ),
        ])
        .await;
        Self {
            app,
            provider,
            apple_key,
        }
    }

    async fn request_authorization(&self, name: &str, redirect_uri: &str) -> TestResponse {
        let request = self
            .app
            .anonymous()
            .build_request(Method::GET, &format!("/auth/oidc/{name}/authorize"))
            .query(&[
                ("redirect_uri", redirect_uri),
                ("state", "app-state"),
                ("code_challenge", CODE_CHALLENGE),
                ("code_challenge_method", "S256"),
                ("language", "ko"),
            ]);
        TestResponse::fetch(request).await
    }

    /// Returns the parameters that the provider would receive.
    async fn authorize(&self, name: &str) -> Parameters {
        read_redirect_parameters(&self.request_authorization(name, APP_REDIRECT_URI).await)
    }

    async fn call_back(&self, name: &str, state: &str, code: &str) -> TestResponse {
        let path = format!("/auth/oidc/{name}/callback");
        let fields = [("state", state), ("code", code)];
        let client = self.app.anonymous();
        TestResponse::fetch(match name {
            "apple" => client.build_request(Method::POST, &path).form(&fields),
            _ => client.build_request(Method::GET, &path).query(&fields),
        })
        .await
    }

    /// Runs the browser's part, and returns the parameters that the app would receive.
    async fn return_to_app(&self, name: &str, claim_overrides: Value) -> Parameters {
        let authorization = self.authorize(name).await;
        let code = self
            .provider
            .issue_code(&authorization["nonce"], claim_overrides)
            .await;
        read_redirect_parameters(&self.call_back(name, &authorization["state"], &code).await)
    }

    async fn exchange(&self, code: &str, code_verifier: &str) -> TestResponse {
        self.app
            .anonymous()
            .post(
                "/auth/oidc/token",
                json!({ "code": code, "codeVerifier": code_verifier }),
            )
            .await
    }

    async fn sign_in(&self, name: &str, claim_overrides: Value) -> Value {
        let result = self.return_to_app(name, claim_overrides).await;
        self.exchange(&result["code"], CODE_VERIFIER)
            .await
            .expect_status(200)
    }

    fn assert_nobody_signed_in(&self, result: &Parameters) {
        assert_eq!(result["error"], "sign_in_failed");
        assert_eq!(self.app.count_rows("oidc_grants"), 0);
    }
}

fn read_redirect_parameters(response: &TestResponse) -> Parameters {
    response.expect_status(303);
    let location = Url::parse(response.headers["location"].to_str().unwrap()).unwrap();
    location.query_pairs().into_owned().collect()
}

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
async fn an_unlisted_redirect_uri_is_refused() {
    let scenario = Scenario::start().await;

    scenario
        .request_authorization("google", "other://auth/callback")
        .await
        .assert_invalid_field("redirect_uri");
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

#[actix_web::test]
async fn apple_is_asked_for_a_form_post() {
    let scenario = Scenario::start().await;

    assert_eq!(
        scenario.authorize("apple").await["response_mode"],
        "form_post"
    );
}

#[actix_web::test]
async fn apple_may_report_a_verified_address_as_a_string() {
    let scenario = Scenario::start().await;

    let session = scenario
        .sign_in("apple", json!({ "email_verified": "true" }))
        .await;

    assert_eq!(session["user"]["email"], "mina@example.com");
}

#[actix_web::test]
async fn apple_receives_a_client_secret_signed_with_the_team_key() {
    let scenario = Scenario::start().await;

    scenario.sign_in("apple", json!({})).await;

    let form = scenario.provider.find_form("/token").await.unwrap();
    let key =
        DecodingKey::from_jwk(&serde_json::from_value(scenario.apple_key.jwk.clone()).unwrap())
            .unwrap();
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&[scenario.provider.server.uri()]);
    let secret = jsonwebtoken::decode::<Value>(&form["client_secret"], &key, &validation).unwrap();
    assert_eq!(secret.header.kid.as_deref(), Some("KEY"));
    assert_eq!(secret.claims["iss"], "TEAM");
    assert_eq!(secret.claims["sub"], CLIENT_ID);
}

#[actix_web::test]
async fn deleting_the_account_revokes_the_apple_token() {
    let scenario = Scenario::start().await;
    let session = scenario.sign_in("apple", json!({})).await;
    let user = TestClient {
        token: session["token"].as_str().unwrap().into(),
        ..scenario.app.anonymous()
    };
    user.verify_guardian().await;

    user.delete("/me").await.expect_status(204);

    let form = wait_until("the token is revoked", async || {
        scenario.provider.find_form("/revoke").await
    })
    .await;
    assert_eq!(form["token"], REFRESH_TOKEN);
}
