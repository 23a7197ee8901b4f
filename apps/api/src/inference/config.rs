use std::num::NonZeroU16;
use std::time::Duration;

use anyhow::{Context, ensure};
use secrecy::SecretString;
use serde_json::{Map, Value};
use url::Url;

use crate::config::Variables;

const DEFAULT_TEXT_CHARACTERS_PER_SECOND: usize = 160;
const DEFAULT_IMAGE_TIMEOUT_SECONDS: u32 = 120;
const DEFAULT_IMAGE_SIZE: &str = "1024x1024";
/// With the endpoint's backoff, the retries span 16 to 32 s.
const DEFAULT_MAX_RETRIES: usize = 6;

#[derive(Debug, Clone)]
pub struct InferenceConfig {
    pub text: EndpointConfig,
    pub safety: EndpointConfig,
    pub image: EndpointConfig,
    pub transcription: EndpointConfig,
    pub speech: Option<EndpointConfig>,
    pub image_size: String,
    /// Runs from the start of one image's job.
    pub image_timeout: Duration,
    /// The speed of one text stream, from which the wait in the queue is estimated.
    pub text_characters_per_second: usize,
}

#[derive(Debug, Clone)]
pub struct EndpointConfig {
    /// The capability's variable prefix, such as `TEXT`.
    pub capability: &'static str,
    pub base_url: Url,
    pub model: Option<String>,
    pub api_key: Option<SecretString>,
    pub concurrency: usize,
    pub max_retries: usize,
    /// Fields that are added to every request, overriding the client's own.
    pub extra_body: Map<String, Value>,
}

impl InferenceConfig {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let read_required = |capability, default_concurrency, fallback: Option<&EndpointConfig>| {
            read_endpoint(variables, capability, default_concurrency, fallback)?
                .with_context(|| format!("{capability}_BASE_URL is required"))
        };
        let text = read_required("TEXT", 6, None)?;
        Ok(Self {
            safety: read_required("SAFETY", 2, Some(&text))?,
            image: read_required("IMAGE", 2, None)?,
            transcription: read_required("TRANSCRIPTION", 4, None)?,
            speech: read_endpoint(variables, "SPEECH", 2, None)?,
            image_size: variables.parse_or("IMAGE_SIZE", DEFAULT_IMAGE_SIZE.to_owned())?,
            image_timeout: variables
                .parse_seconds_or("IMAGE_TIMEOUT_SECONDS", DEFAULT_IMAGE_TIMEOUT_SECONDS)?,
            text_characters_per_second: variables
                .parse_optional::<NonZeroU16>("TEXT_CHARACTERS_PER_SECOND")?
                .map_or(DEFAULT_TEXT_CHARACTERS_PER_SECOND, |value| {
                    value.get().into()
                }),
            text,
        })
    }
}

/// `fallback` applies only while the capability has no `BASE_URL` of its own, so that one
/// server's key is never sent to another.
fn read_endpoint(
    variables: &Variables,
    capability: &'static str,
    default_concurrency: usize,
    fallback: Option<&EndpointConfig>,
) -> anyhow::Result<Option<EndpointConfig>> {
    let build_name = |setting| format!("{capability}_{setting}");
    let own_base_url = variables.parse_optional::<Url>(&build_name("BASE_URL"))?;
    let (base_url, fallback) = match (own_base_url, fallback) {
        (Some(base_url), _) => (base_url, None),
        (None, Some(fallback)) => (fallback.base_url.clone(), Some(fallback)),
        (None, None) => return Ok(None),
    };
    ensure!(
        matches!(base_url.scheme(), "http" | "https"),
        "{capability}_BASE_URL must start with http:// or https://"
    );
    Ok(Some(EndpointConfig {
        capability,
        base_url,
        model: variables
            .parse_optional(&build_name("MODEL"))?
            .or_else(|| fallback?.model.clone()),
        api_key: variables
            .get(&build_name("API_KEY"))
            .map(SecretString::from)
            .or_else(|| fallback?.api_key.clone()),
        concurrency: variables
            .parse_optional::<NonZeroU16>(&build_name("CONCURRENCY"))?
            .map_or(default_concurrency, |value| value.get().into()),
        max_retries: variables
            .parse_optional(&build_name("MAX_RETRIES"))?
            .or(fallback.map(|config| config.max_retries))
            .unwrap_or(DEFAULT_MAX_RETRIES),
        extra_body: variables
            .parse_optional(&build_name("EXTRA_BODY"))?
            .or(fallback.map(|config| config.extra_body.clone()))
            .unwrap_or_default(),
    }))
}

#[cfg(test)]
mod tests {
    use std::collections::HashMap;

    use super::*;

    fn load_config(overrides: &[(&str, &str)]) -> anyhow::Result<InferenceConfig> {
        let mut variables = HashMap::from([
            ("TEXT_BASE_URL", "http://127.0.0.1:1/v1"),
            ("IMAGE_BASE_URL", "http://127.0.0.1:2/v1"),
            ("TRANSCRIPTION_BASE_URL", "http://127.0.0.1:3/v1"),
        ]);
        variables.extend(overrides.iter().copied());
        InferenceConfig::from_variables(&variables.into_iter().collect())
    }

    #[test]
    fn safety_defaults_to_the_text_server() {
        let config = load_config(&[("TEXT_MODEL", "writer")]).unwrap();
        assert_eq!(config.safety.base_url, config.text.base_url);
        assert_eq!(config.safety.model.as_deref(), Some("writer"));
    }

    #[test]
    fn a_separate_safety_server_does_not_receive_the_text_key() {
        let overrides = [
            ("TEXT_API_KEY", "key"),
            ("SAFETY_BASE_URL", "http://127.0.0.1:4/v1"),
        ];
        assert!(load_config(&overrides).unwrap().safety.api_key.is_none());
    }

    #[test]
    fn speech_is_optional() {
        assert!(load_config(&[]).unwrap().speech.is_none());
    }

    #[test]
    fn errors_name_the_variable() {
        for (name, value) in [
            ("IMAGE_BASE_URL", " "),
            ("TEXT_BASE_URL", "localhost:8080"),
            ("TEXT_CONCURRENCY", "0"),
            ("SAFETY_EXTRA_BODY", "[1]"),
        ] {
            let message = load_config(&[(name, value)]).unwrap_err().to_string();
            assert!(message.starts_with(name), "{message}");
        }
    }
}
