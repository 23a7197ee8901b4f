//! The API's side of the flow with the provider.

use std::time::Duration;

use anyhow::{Context, anyhow};
use oauth2_reqwest::ReqwestClient;
use openidconnect::core::{CoreAuthenticationFlow, CoreClient, CoreProviderMetadata};
use openidconnect::{
    AuthType, AuthorizationCode, CsrfToken, EndpointMaybeSet, EndpointNotSet, EndpointSet, Nonce,
    OAuth2TokenResponse, PkceCodeChallenge, PkceCodeVerifier, RedirectUrl, Scope, TokenResponse,
};
use serde::Deserialize;
use url::Url;

use super::config::{IdentityProvider, ProviderConfig};
use crate::mail::parse_email_address;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

type DiscoveredClient = CoreClient<
    EndpointSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointMaybeSet,
    EndpointMaybeSet,
>;

pub struct OidcClient {
    http_client: reqwest::Client,
    public_url: Url,
}

/// Where to send the browser, and the secrets that its callback must match.
pub(super) struct Authorization {
    pub url: Url,
    pub state: String,
    pub nonce: String,
    pub code_verifier: String,
}

pub(super) struct Identity {
    pub provider: IdentityProvider,
    pub subject: String,
    /// `None` unless the provider has verified the address.
    pub verified_email: Option<String>,
    /// Kept only where the provider requires its revocation when the account is deleted.
    pub refresh_token: Option<String>,
}

#[derive(Deserialize)]
struct RevocationMetadata {
    revocation_endpoint: Url,
}

impl OidcClient {
    pub fn new(public_url: &Url) -> anyhow::Result<Self> {
        let http_client = reqwest::Client::builder()
            .redirect(reqwest::redirect::Policy::none())
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Self {
            http_client,
            public_url: public_url.clone(),
        })
    }

    pub(super) async fn begin_authorization(
        &self,
        config: &ProviderConfig,
    ) -> anyhow::Result<Authorization> {
        let client = self.discover_provider(config).await?;
        let (code_challenge, code_verifier) = PkceCodeChallenge::new_random_sha256();
        let (extra_name, extra_value) = match config.provider {
            IdentityProvider::Google => ("prompt", "select_account"),
            // Apple refuses a request for the `email` scope in any other mode.
            IdentityProvider::Apple => ("response_mode", "form_post"),
        };
        let (url, state, nonce) = client
            .authorize_url(
                CoreAuthenticationFlow::AuthorizationCode,
                CsrfToken::new_random,
                Nonce::new_random,
            )
            .add_scope(Scope::new("email".into()))
            .set_pkce_challenge(code_challenge)
            .add_extra_param(extra_name, extra_value)
            .url();
        Ok(Authorization {
            url,
            state: state.into_secret(),
            nonce: nonce.secret().clone(),
            code_verifier: code_verifier.into_secret(),
        })
    }

    /// Exchanges the provider's code and checks the ID token's signature, issuer, audience, expiry and nonce.
    pub(super) async fn fetch_identity(
        &self,
        config: &ProviderConfig,
        code: String,
        code_verifier: String,
        nonce: String,
    ) -> anyhow::Result<Identity> {
        let client = self.discover_provider(config).await?;
        let tokens = client
            .exchange_code(AuthorizationCode::new(code))?
            .set_pkce_verifier(PkceCodeVerifier::new(code_verifier))
            .request_async(&ReqwestClient::from(self.http_client.clone()))
            .await
            // The sources of this error can quote the response.
            .map_err(|error| anyhow!("token request failed: {error}"))?;
        let id_token = tokens
            .id_token()
            .context("the token response has no ID token")?;
        let claims = id_token.claims(&client.id_token_verifier(), &Nonce::new(nonce))?;

        let email = claims
            .email()
            .filter(|_| claims.email_verified() == Some(true));
        let refresh_token = tokens
            .refresh_token()
            .filter(|_| config.provider == IdentityProvider::Apple);
        Ok(Identity {
            provider: config.provider,
            subject: claims.subject().to_string(),
            verified_email: email.and_then(|email| parse_email_address(email).ok()),
            refresh_token: refresh_token.map(|token| token.secret().clone()),
        })
    }

    /// RFC 7009. The endpoint is read separately, since OpenID Connect's own metadata does not define it.
    pub(super) async fn revoke_refresh_token(
        &self,
        config: &ProviderConfig,
        token: &str,
    ) -> anyhow::Result<()> {
        let discovery_url = config.issuer_url.join(".well-known/openid-configuration")?;
        let metadata: RevocationMetadata = self
            .http_client
            .get(discovery_url)
            .send()
            .await?
            .error_for_status()?
            .json()
            .await?;
        let client_secret = config.create_client_secret()?;
        let form = [
            ("client_id", config.client_id.as_str()),
            ("client_secret", client_secret.secret()),
            ("token", token),
            ("token_type_hint", "refresh_token"),
        ];
        self.http_client
            .post(metadata.revocation_endpoint)
            .form(&form)
            .send()
            .await?
            .error_for_status()?;
        Ok(())
    }

    /// Fetches the metadata and keys anew for each sign-in, so a key rotation needs no handling.
    async fn discover_provider(&self, config: &ProviderConfig) -> anyhow::Result<DiscoveredClient> {
        let http_client = ReqwestClient::from(self.http_client.clone());
        let metadata =
            CoreProviderMetadata::discover_async(config.issuer_url.clone(), &http_client).await?;
        let base_url = self.public_url.as_str().trim_end_matches('/');
        let callback_url =
            RedirectUrl::new(format!("{base_url}/auth/oidc/{}/callback", config.provider))?;
        Ok(CoreClient::from_provider_metadata(
            metadata,
            config.client_id.clone(),
            Some(config.create_client_secret()?),
        )
        .set_auth_type(AuthType::RequestBody)
        .set_redirect_uri(callback_url))
    }
}
