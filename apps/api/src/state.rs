use crate::auth::TokenKeys;
use crate::auth::oidc::OidcClient;
use crate::config::Config;
use crate::cpu_pool::CpuPool;
use crate::database::Database;
use crate::events::EventHub;
use crate::inference::Inference;
use crate::mail::Mailer;
use crate::media::Storage;

/// The clients and pools that handlers, jobs and sweeps share. It holds nothing that another replica needs.
pub struct AppState {
    pub config: Config,
    pub cpu: CpuPool,
    pub database: Database,
    pub events: EventHub,
    pub inference: Inference,
    pub mailer: Mailer,
    pub oidc: OidcClient,
    pub storage: Storage,
    pub token_keys: TokenKeys,
}

impl AppState {
    pub fn new(config: Config) -> anyhow::Result<Self> {
        Ok(Self {
            cpu: CpuPool::default(),
            database: Database::new(
                &config.database_url,
                config.database_pool_size,
                config.database_timeout,
            ),
            events: EventHub::default(),
            inference: Inference::new(&config.inference)?,
            mailer: Mailer::new(&config.mail)?,
            oidc: OidcClient::new(&config.public_url)?,
            storage: Storage::open(&config.storage_directory)?,
            token_keys: TokenKeys::new(&config.jwt_secret)?,
            config,
        })
    }
}
