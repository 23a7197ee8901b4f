//! A loopback OpenID provider whose ID tokens a test can tamper with.

use std::collections::HashMap;

use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair, KeyPair};
use base64::Engine;
use base64::prelude::{BASE64_STANDARD, BASE64_URL_SAFE_NO_PAD};
use chrono::Utc;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::matchers::{body_string_contains, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

pub const CLIENT_ID: &str = "app.dotori.signin";
pub const REFRESH_TOKEN: &str = "provider-refresh-token";

pub struct SigningKey {
    pub pem: String,
    pub jwk: Value,
}

impl SigningKey {
    pub fn generate() -> Self {
        let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
        let private_key = BASE64_STANDARD.encode(key_pair.to_pkcs8v1().unwrap());
        // An uncompressed point is a tag byte followed by the two coordinates.
        let (x, y) = key_pair.public_key().as_ref()[1..].split_at(32);
        Self {
            pem: format!("-----BEGIN PRIVATE KEY-----\n{private_key}\n-----END PRIVATE KEY-----"),
            jwk: json!({
                "kty": "EC",
                "crv": "P-256",
                "x": BASE64_URL_SAFE_NO_PAD.encode(x),
                "y": BASE64_URL_SAFE_NO_PAD.encode(y),
            }),
        }
    }
}

pub struct IdentityProvider {
    pub server: MockServer,
    /// Signs ID tokens. Replacing it does not change the published key.
    pub signing_key: SigningKey,
}

impl IdentityProvider {
    pub async fn start() -> Self {
        let provider = Self {
            server: MockServer::builder().start().await,
            signing_key: SigningKey::generate(),
        };
        let issuer = provider.server.uri();
        let metadata = json!({
            "issuer": issuer,
            "authorization_endpoint": format!("{issuer}/authorize"),
            "token_endpoint": format!("{issuer}/token"),
            "revocation_endpoint": format!("{issuer}/revoke"),
            "jwks_uri": format!("{issuer}/keys"),
            "response_types_supported": ["code"],
            "subject_types_supported": ["public"],
            "id_token_signing_alg_values_supported": ["ES256"],
        });
        let keys = json!({ "keys": [provider.signing_key.jwk] });
        for (route, body) in [
            ("/.well-known/openid-configuration", metadata),
            ("/keys", keys),
            ("/revoke", json!({})),
        ] {
            Mock::given(path(route))
                .respond_with(ResponseTemplate::new(200).set_body_json(body))
                .mount(&provider.server)
                .await;
        }
        provider
    }

    /// Returns a single-use code for a valid ID token, with `overrides` applied to its claims.
    pub async fn issue_code(&self, nonce: &str, overrides: Value) -> String {
        let now = Utc::now().timestamp();
        let mut claims = json!({
            "iss": self.server.uri(),
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "iat": now,
            "exp": now + 600,
            "nonce": nonce,
            "email": "mina@example.com",
            "email_verified": true,
        });
        claims
            .as_object_mut()
            .unwrap()
            .extend(overrides.as_object().unwrap().clone());
        let key = EncodingKey::from_ec_pem(self.signing_key.pem.as_bytes()).unwrap();
        let tokens = json!({
            "token_type": "Bearer",
            "access_token": "provider-access-token",
            "refresh_token": REFRESH_TOKEN,
            "id_token": jsonwebtoken::encode(&Header::new(Algorithm::ES256), &claims, &key).unwrap(),
        });

        let code = Uuid::new_v4().to_string();
        Mock::given(path("/token"))
            .and(body_string_contains(&code))
            .respond_with(ResponseTemplate::new(200).set_body_json(tokens))
            .up_to_n_times(1)
            .mount(&self.server)
            .await;
        code
    }

    /// The form fields of the latest request to `route`.
    pub async fn find_form(&self, route: &str) -> Option<HashMap<String, String>> {
        let requests = self.server.received_requests().await?;
        let request = requests
            .iter()
            .rfind(|request| request.url.path() == route)?;
        Some(
            url::form_urlencoded::parse(&request.body)
                .into_owned()
                .collect(),
        )
    }
}
