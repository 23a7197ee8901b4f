use std::fs;
use std::sync::Arc;
use std::time::Duration;

use diesel::PgConnection;
use tokio::sync::Notify;

use super::{Storage, repository};
use crate::error::ApiResult;
use crate::notifications::{self, Notification};
use crate::state::AppState;

const DELETION_BATCH_SIZE: i64 = 200;
const TEMPORARY_FILE_RETENTION: Duration = Duration::from_hours(1);

/// Deletes expired files at start-up and whenever `file_release` is signalled. Never returns.
pub async fn run_file_deletion(state: Arc<AppState>, file_release: Arc<Notify>) {
    loop {
        let storage = state.storage.clone();
        let deleted_count = state
            .database
            .transaction(move |connection| delete_expired_batch(connection, &storage))
            .await
            .inspect_err(|error| tracing::error!(%error, "cannot delete expired files"))
            .unwrap_or_default();
        if deleted_count == 0 {
            file_release.notified().await;
        }
    }
}

/// A file that cannot be removed keeps its row, so the next sweep tries it again.
fn delete_expired_batch(connection: &mut PgConnection, storage: &Storage) -> ApiResult<usize> {
    let mut removed_keys = Vec::new();
    for file in repository::claim_expired_files(connection, DELETION_BATCH_SIZE)? {
        match storage.remove(file.kind, &file.key) {
            Ok(()) => removed_keys.push(file.key),
            Err(error) => tracing::error!(key = %file.key, %error, "cannot remove a file"),
        }
    }
    repository::delete_files(connection, &removed_keys)
}

/// Sweep for files that expire with time, and for deletions that failed before.
pub fn request_expired_file_deletion(_: &AppState, connection: &mut PgConnection) -> ApiResult<()> {
    notifications::send(connection, &Notification::FileReleased)
}

/// Sweep for the partial files that a killed process leaves behind.
pub fn delete_abandoned_temporary_files(state: &AppState, _: &mut PgConnection) -> ApiResult<()> {
    for entry in fs::read_dir(state.storage.get_temporary_directory())? {
        let entry = entry?;
        // The file may have been moved into place since the listing.
        let Ok(metadata) = entry.metadata() else {
            continue;
        };
        if metadata
            .modified()?
            .elapsed()
            .is_ok_and(|age| age > TEMPORARY_FILE_RETENTION)
        {
            fs::remove_file(entry.path())?;
        }
    }
    Ok(())
}
