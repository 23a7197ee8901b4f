use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde_json::{Value, json};

use super::provider::{CLIENT_ID, REFRESH_TOKEN};
use super::scenario::Scenario;
use crate::harness::{TestClient, wait_until};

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
