use std::collections::HashMap;

use reqwest::Method;
use serde_json::{Value, json};
use url::Url;

use super::provider::{CLIENT_ID, IdentityProvider, SigningKey};
use crate::harness::{TestApp, TestResponse};

/// The example pair of RFC 7636.
pub const CODE_VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
pub const CODE_CHALLENGE: &str = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";
const APP_REDIRECT_URI: &str = "dotori://auth/callback";

pub type Parameters = HashMap<String, String>;

pub struct Scenario {
    pub app: TestApp,
    pub provider: IdentityProvider,
    pub apple_key: SigningKey,
}

impl Scenario {
    pub async fn start() -> Self {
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

    pub async fn request_authorization(&self, name: &str, redirect_uri: &str) -> TestResponse {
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
    pub async fn authorize(&self, name: &str) -> Parameters {
        read_redirect_parameters(&self.request_authorization(name, APP_REDIRECT_URI).await)
    }

    pub async fn call_back(&self, name: &str, state: &str, code: &str) -> TestResponse {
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
    pub async fn return_to_app(&self, name: &str, claim_overrides: Value) -> Parameters {
        let authorization = self.authorize(name).await;
        let code = self
            .provider
            .issue_code(&authorization["nonce"], claim_overrides)
            .await;
        read_redirect_parameters(&self.call_back(name, &authorization["state"], &code).await)
    }

    pub async fn exchange(&self, code: &str, code_verifier: &str) -> TestResponse {
        self.app
            .anonymous()
            .post(
                "/auth/oidc/token",
                json!({ "code": code, "codeVerifier": code_verifier }),
            )
            .await
    }

    pub async fn sign_in(&self, name: &str, claim_overrides: Value) -> Value {
        let result = self.return_to_app(name, claim_overrides).await;
        self.exchange(&result["code"], CODE_VERIFIER)
            .await
            .expect_status(200)
    }

    pub fn assert_nobody_signed_in(&self, result: &Parameters) {
        assert_eq!(result["error"], "sign_in_failed");
        assert_eq!(self.app.count_rows("oidc_grants"), 0);
    }
}

pub fn read_redirect_parameters(response: &TestResponse) -> Parameters {
    response.expect_status(303);
    let location = Url::parse(response.headers["location"].to_str().unwrap()).unwrap();
    location.query_pairs().into_owned().collect()
}
