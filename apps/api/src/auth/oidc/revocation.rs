use std::sync::Arc;

use chrono::Utc;
use diesel::PgConnection;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::config::IdentityProvider;
use super::repository;
use crate::config::Config;
use crate::error::ApiResult;
use crate::jobs::{self, Job, JobOptions, Lease};
use crate::state::AppState;

/// Ends Dotori's authorization at the provider after an account is deleted.
#[derive(Deserialize, Serialize)]
pub struct RevokeIdentityToken {
    provider: IdentityProvider,
    refresh_token: String,
}

impl Job for RevokeIdentityToken {
    const KIND: &'static str = "revoke_identity_token";
    /// With the queue's backoff, this outlasts a provider outage of half a day.
    const MAX_ATTEMPTS: i32 = 10;

    fn get_capacity(_: &Config) -> usize {
        2
    }

    async fn run(&self, state: &Arc<AppState>, _: &Lease) -> ApiResult<()> {
        if let Some(config) = state.config.oidc.find_provider(self.provider) {
            state
                .oidc
                .revoke_refresh_token(config, &self.refresh_token)
                .await?;
        }
        Ok(())
    }
}

/// Call it before the account's identities are deleted.
pub fn enqueue_token_revocations(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    for (provider, refresh_token) in repository::list_refresh_tokens(connection, user_id)? {
        // The job belongs to no account, so that it is not cancelled with this one.
        let options = JobOptions {
            user_id: Uuid::nil(),
            subject_ids: Vec::new(),
            priority_at: Utc::now(),
        };
        jobs::enqueue(
            connection,
            &RevokeIdentityToken {
                provider,
                refresh_token,
            },
            options,
        )?;
    }
    Ok(())
}
