//! Clients for the operator's inference servers, over the OpenAI-compatible protocol.

pub mod chat;
mod config;
mod endpoint;
mod error;
pub mod image;
pub mod safety;
pub mod speech;
pub mod transcription;

pub use config::{EndpointConfig, InferenceConfig};
pub use endpoint::{Endpoint, FilePart, Reply};
pub use error::InferenceError;

/// One endpoint per capability.
pub struct Inference {
    pub text: Endpoint,
    pub safety: Endpoint,
    pub image: Endpoint,
    pub transcription: Endpoint,
    pub speech: Option<Endpoint>,
    image_size: String,
}

impl Inference {
    pub fn new(config: &InferenceConfig) -> anyhow::Result<Self> {
        let client = endpoint::build_http_client()?;
        let create_endpoint = |config: &EndpointConfig| Endpoint::new(client.clone(), config);
        Ok(Self {
            text: create_endpoint(&config.text),
            safety: create_endpoint(&config.safety),
            image: create_endpoint(&config.image),
            transcription: create_endpoint(&config.transcription),
            speech: config.speech.as_ref().map(create_endpoint),
            image_size: config.image_size.clone(),
        })
    }
}
