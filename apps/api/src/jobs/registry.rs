use std::sync::Arc;

use diesel::PgConnection;
use futures_util::future::BoxFuture;
use serde_json::Value;

use super::{Job, Lease};
use crate::config::Config;
use crate::error::ApiResult;
use crate::state::AppState;

/// The job types that a worker can run.
#[derive(Default)]
pub struct JobRegistry(pub(super) Vec<JobHandler>);

/// A [`Job`] implementation with its type erased.
#[derive(Clone, Copy)]
pub(super) struct JobHandler {
    pub kind: &'static str,
    pub max_attempts: i32,
    pub get_capacity: fn(&Config) -> usize,
    pub run: fn(Value, Arc<AppState>, Lease) -> BoxFuture<'static, ApiResult<()>>,
    pub record_failure: fn(Value, &mut PgConnection) -> ApiResult<()>,
}

impl JobRegistry {
    pub fn list_kinds(&self) -> Vec<&'static str> {
        self.0.iter().map(|handler| handler.kind).collect()
    }

    pub fn register<J: Job>(mut self) -> Self {
        self.0.push(JobHandler {
            kind: J::KIND,
            max_attempts: J::MAX_ATTEMPTS,
            get_capacity: J::get_capacity,
            run: |payload, state, lease| {
                Box::pin(async move {
                    serde_json::from_value::<J>(payload)?
                        .run(&state, &lease)
                        .await
                })
            },
            record_failure: |payload, connection| match serde_json::from_value::<J>(payload) {
                Ok(job) => job.record_failure(connection),
                // An unreadable payload names no record, and its job must still leave the queue.
                Err(_) => Ok(()),
            },
        });
        self
    }
}
