//! Settings, read once at start-up from environment variables.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::SocketAddr;
use std::num::{NonZeroU32, NonZeroUsize};
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use secrecy::SecretString;
use url::Url;

use crate::auth::oidc::OidcConfig;
use crate::database::add_connection_defaults;
use crate::inference::InferenceConfig;
use crate::mail::MailConfig;
use crate::narration::NarrationConfig;
use crate::quota::Quotas;

const JWT_SECRET_MIN_LENGTH: usize = 32;

pub struct Config {
    pub bind_address: SocketAddr,
    pub metrics_address: Option<SocketAddr>,
    pub public_url: Url,
    pub cors_allowed_origins: Vec<String>,
    pub trusted_proxy_count: usize,
    /// `None` starts one worker per CPU.
    pub http_worker_count: Option<NonZeroUsize>,
    pub shutdown_timeout: Duration,
    pub database_url: SecretString,
    pub database_pool_size: NonZeroU32,
    pub database_timeout: Duration,
    pub storage_directory: PathBuf,
    pub jwt_secret: SecretString,
    pub code_resend_interval: Duration,
    pub sign_ins_per_ip_per_hour: i32,
    pub generation_timeout: Duration,
    pub job_lease_duration: Duration,
    pub inference: InferenceConfig,
    pub mail: MailConfig,
    pub oidc: OidcConfig,
    pub narration: NarrationConfig,
    pub quotas: Quotas,
}

impl Config {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let database_url: String = variables.parse_required("DATABASE_URL")?;
        let jwt_secret: String = variables.parse_required("JWT_SECRET")?;
        ensure!(
            jwt_secret.len() >= JWT_SECRET_MIN_LENGTH,
            "JWT_SECRET must be at least {JWT_SECRET_MIN_LENGTH} bytes long"
        );
        let job_lease_duration = variables.parse_seconds_or("JOB_LEASE_SECONDS", 15)?;
        ensure!(
            !job_lease_duration.is_zero(),
            "JOB_LEASE_SECONDS must be positive"
        );
        let database_timeout = variables.parse_seconds_or("DATABASE_TIMEOUT_SECONDS", 15)?;
        ensure!(
            !database_timeout.is_zero(),
            "DATABASE_TIMEOUT_SECONDS must be positive"
        );

        Ok(Self {
            bind_address: variables.parse_or("BIND_ADDRESS", ([127, 0, 0, 1], 8080).into())?,
            metrics_address: variables.parse_optional("METRICS_ADDRESS")?,
            public_url: variables.parse_required("PUBLIC_URL")?,
            cors_allowed_origins: variables.get_list("CORS_ALLOWED_ORIGINS"),
            trusted_proxy_count: variables.parse_or("TRUSTED_PROXY_COUNT", 0)?,
            http_worker_count: variables.parse_optional("HTTP_WORKER_COUNT")?,
            shutdown_timeout: variables.parse_seconds_or("SHUTDOWN_TIMEOUT_SECONDS", 25)?,
            database_url: add_connection_defaults(database_url).into(),
            database_pool_size: variables.parse_or("DATABASE_POOL_SIZE", 10.try_into()?)?,
            database_timeout,
            storage_directory: variables.parse_required("STORAGE_DIRECTORY")?,
            jwt_secret: jwt_secret.into(),
            code_resend_interval: variables.parse_seconds_or("CODE_RESEND_SECONDS", 60)?,
            sign_ins_per_ip_per_hour: variables.parse_or("CODE_SENDS_PER_IP_PER_HOUR", 30)?,
            generation_timeout: variables.parse_seconds_or("GENERATION_TIMEOUT_SECONDS", 90)?,
            job_lease_duration,
            inference: InferenceConfig::from_variables(variables)?,
            mail: MailConfig::from_variables(variables)?,
            oidc: OidcConfig::from_variables(variables)?,
            narration: NarrationConfig::from_variables(variables)?,
            quotas: Quotas::from_variables(variables)?,
        })
    }
}

/// Named settings. An empty value counts as unset, and every error names its variable.
pub struct Variables(HashMap<String, String>);

impl Variables {
    pub fn from_environment() -> Self {
        std::env::vars_os()
            .filter_map(|(name, value)| Some((name.into_string().ok()?, value.into_string().ok()?)))
            .collect()
    }

    pub fn get(&self, name: &str) -> Option<&str> {
        let value = self.0.get(name)?.trim();
        (!value.is_empty()).then_some(value)
    }

    /// Splits a comma-separated value.
    pub fn get_list(&self, name: &str) -> Vec<String> {
        let items = self.get(name).unwrap_or_default().split(',').map(str::trim);
        items
            .filter(|item| !item.is_empty())
            .map(String::from)
            .collect()
    }

    pub fn parse_optional<T: FromStr<Err: Display>>(
        &self,
        name: &str,
    ) -> anyhow::Result<Option<T>> {
        self.get(name)
            .map(str::parse)
            .transpose()
            .map_err(|error| anyhow!("{name} is invalid: {error}"))
    }

    pub fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }

    pub fn parse_or<T: FromStr<Err: Display>>(&self, name: &str, default: T) -> anyhow::Result<T> {
        Ok(self.parse_optional(name)?.unwrap_or(default))
    }

    pub fn parse_seconds_or(&self, name: &str, default_seconds: u32) -> anyhow::Result<Duration> {
        Ok(Duration::from_secs(
            self.parse_or(name, default_seconds)?.into(),
        ))
    }
}

impl<Name: Into<String>, Value: Into<String>> FromIterator<(Name, Value)> for Variables {
    fn from_iter<I: IntoIterator<Item = (Name, Value)>>(pairs: I) -> Self {
        Self(
            pairs
                .into_iter()
                .map(|(name, value)| (name.into(), value.into()))
                .collect(),
        )
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_error_message(pairs: &[(&str, &str)]) -> String {
        let variables = pairs.iter().copied().collect();
        Config::from_variables(&variables)
            .err()
            .unwrap()
            .to_string()
    }

    #[test]
    fn an_empty_required_variable_is_named() {
        assert_eq!(
            get_error_message(&[("DATABASE_URL", " ")]),
            "DATABASE_URL is not set"
        );
    }

    #[test]
    fn a_short_jwt_secret_is_refused() {
        let message =
            get_error_message(&[("DATABASE_URL", "postgres://"), ("JWT_SECRET", "short")]);
        assert_eq!(message, "JWT_SECRET must be at least 32 bytes long");
    }

    #[test]
    fn an_unparsable_variable_is_named() {
        let variables = Variables::from_iter([("MAX_CHILDREN", "many")]);
        let error = variables.parse_or("MAX_CHILDREN", 20).unwrap_err();
        assert!(error.to_string().starts_with("MAX_CHILDREN is invalid"));
    }
}
