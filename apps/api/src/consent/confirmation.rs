use std::sync::Arc;

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::config::Config;
use crate::error::ApiResult;
use crate::jobs::{Job, Lease};
use crate::mail::Mail;
use crate::state::AppState;
use crate::users;

/// Mails the account that photo consent was given, and how to revoke it.
#[derive(Deserialize, Serialize)]
pub struct SendConsentConfirmation {
    pub(super) user_id: Uuid,
}

impl Job for SendConsentConfirmation {
    const KIND: &'static str = "send_consent_confirmation";
    /// With the queue's backoff, this outlasts a mail outage of half a day.
    const MAX_ATTEMPTS: i32 = 10;

    fn get_capacity(_: &Config) -> usize {
        4
    }

    async fn run(&self, state: &Arc<AppState>, _: &Lease) -> ApiResult<()> {
        let user_id = self.user_id;
        let user = state
            .database
            .run(move |connection| users::find_user(connection, user_id))
            .await?;
        state
            .mailer
            .send(&user.email, Mail::for_photo_consent(user.language))
            .await
    }
}
