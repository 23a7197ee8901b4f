use anyhow::Context;
use chrono::{TimeDelta, Utc};
use diesel::sql_types::Text;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use openidconnect::{ClientId, ClientSecret, IssuerUrl};
use serde::{Deserialize, Serialize};
use serde_json::json;
use url::Url;
use utoipa::ToSchema;

use crate::config::Variables;

const APP_REDIRECT_URI: &str = "dotori://auth/callback";
const SIGNED_SECRET_LIFETIME: TimeDelta = TimeDelta::minutes(5);

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Deserialize,
    Serialize,
    ToSchema,
    diesel::types::Enum,
    strum::Display,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum IdentityProvider {
    Google,
    Apple,
}

pub struct OidcConfig {
    pub(super) providers: Vec<ProviderConfig>,
    /// The only addresses to which a sign-in may return.
    pub(super) app_redirect_uris: Vec<Url>,
}

pub(super) struct ProviderConfig {
    pub provider: IdentityProvider,
    pub issuer_url: IssuerUrl,
    pub client_id: ClientId,
    credential: ClientCredential,
}

enum ClientCredential {
    Secret(ClientSecret),
    /// Apple issues no secret: the client signs a short-lived one.
    SigningKey {
        team_id: String,
        key_id: String,
        private_key: EncodingKey,
    },
}

impl OidcConfig {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let google = ProviderConfig::from_variables(variables, IdentityProvider::Google)?;
        let apple = ProviderConfig::from_variables(variables, IdentityProvider::Apple)?;
        let mut app_redirect_uris = vec![APP_REDIRECT_URI.parse()?];
        app_redirect_uris.extend(variables.parse_optional::<Url>("OIDC_APP_REDIRECT_URI")?);
        Ok(Self {
            providers: google.into_iter().chain(apple).collect(),
            app_redirect_uris,
        })
    }

    pub(super) fn find_provider(&self, provider: IdentityProvider) -> Option<&ProviderConfig> {
        self.providers
            .iter()
            .find(|config| config.provider == provider)
    }
}

impl ProviderConfig {
    /// Returns `None` for a provider with no client id.
    fn from_variables(
        variables: &Variables,
        provider: IdentityProvider,
    ) -> anyhow::Result<Option<Self>> {
        let (prefix, default_issuer_url) = match provider {
            IdentityProvider::Google => ("OIDC_GOOGLE", "https://accounts.google.com"),
            IdentityProvider::Apple => ("OIDC_APPLE", "https://appleid.apple.com"),
        };
        let Some(client_id) = variables.parse_optional(&format!("{prefix}_CLIENT_ID"))? else {
            return Ok(None);
        };
        let issuer_url =
            variables.parse_or(&format!("{prefix}_ISSUER_URL"), default_issuer_url.into())?;
        let secret_name = format!("{prefix}_CLIENT_SECRET");
        let credential =
            if provider == IdentityProvider::Apple && variables.get(&secret_name).is_none() {
                read_apple_signing_key(variables)?
            } else {
                ClientCredential::Secret(ClientSecret::new(variables.parse_required(&secret_name)?))
            };
        Ok(Some(Self {
            provider,
            issuer_url: IssuerUrl::new(issuer_url)
                .with_context(|| format!("{prefix}_ISSUER_URL is invalid"))?,
            client_id: ClientId::new(client_id),
            credential,
        }))
    }

    pub fn create_client_secret(&self) -> anyhow::Result<ClientSecret> {
        match &self.credential {
            ClientCredential::Secret(secret) => Ok(secret.clone()),
            ClientCredential::SigningKey {
                team_id,
                key_id,
                private_key,
            } => {
                let header = Header {
                    kid: Some(key_id.clone()),
                    ..Header::new(Algorithm::ES256)
                };
                let now = Utc::now();
                let claims = json!({
                    "iss": team_id,
                    "sub": self.client_id,
                    "aud": self.issuer_url,
                    "iat": now.timestamp(),
                    "exp": (now + SIGNED_SECRET_LIFETIME).timestamp(),
                });
                Ok(ClientSecret::new(jsonwebtoken::encode(
                    &header,
                    &claims,
                    private_key,
                )?))
            }
        }
    }
}

fn read_apple_signing_key(variables: &Variables) -> anyhow::Result<ClientCredential> {
    // Many environment files cannot hold a line break, so `\n` stands for one.
    let pem = variables
        .parse_required::<String>("OIDC_APPLE_PRIVATE_KEY")?
        .replace("\\n", "\n");
    Ok(ClientCredential::SigningKey {
        team_id: variables.parse_required("OIDC_APPLE_TEAM_ID")?,
        key_id: variables.parse_required("OIDC_APPLE_KEY_ID")?,
        private_key: EncodingKey::from_ec_pem(pem.as_bytes())
            .context("OIDC_APPLE_PRIVATE_KEY is not an EC private key in PEM form")?,
    })
}
