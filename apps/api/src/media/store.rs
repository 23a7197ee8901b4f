use std::time::Duration;

use diesel::{Connection, PgConnection};
use tempfile::NamedTempFile;

use super::{FileKind, FileOwner, MediaKey, MediaType, StoredFile, repository};
use crate::error::ApiResult;
use crate::rate_limit::HOUR;
use crate::state::AppState;

/// Stores a file that the server made. It is deleted after an hour unless a row names its key.
pub async fn store_file(
    state: &AppState,
    owner: FileOwner,
    kind: FileKind,
    media_type: MediaType,
    content: Vec<u8>,
) -> ApiResult<MediaKey> {
    let key = MediaKey::generate(media_type.get_extension());
    let file = StoredFile {
        key: key.clone(),
        kind,
        media_type,
        size_bytes: content.len() as i64,
    };
    let temporary_file = write_temporary_file(state, content).await?;
    commit_file(state, owner, file, temporary_file, HOUR, |_| Ok(())).await?;
    Ok(key)
}

pub(super) async fn write_temporary_file(
    state: &AppState,
    content: Vec<u8>,
) -> ApiResult<NamedTempFile> {
    let storage = state.storage.clone();
    Ok(tokio::task::spawn_blocking(move || storage.write_temporary_file(&content)).await??)
}

/// Registers `file` and moves its content into place. `admit` can refuse it, in the registering transaction.
///
/// The row commits first and the rename happens under its lock, so a crash at any point leaves at
/// worst a row that expires, never a file without a row.
pub(super) async fn commit_file(
    state: &AppState,
    owner: FileOwner,
    file: StoredFile,
    temporary_file: NamedTempFile,
    retention: Duration,
    admit: impl FnOnce(&mut PgConnection) -> ApiResult<()> + Send + 'static,
) -> ApiResult<()> {
    let temporary_file = tokio::task::spawn_blocking(move || {
        temporary_file.as_file().sync_all().map(|()| temporary_file)
    })
    .await??;
    let storage = state.storage.clone();
    state
        .database
        .run(move |connection| {
            connection.transaction(|connection| {
                repository::insert_file(connection, owner, &file, retention)?;
                admit(connection)
            })?;
            connection.transaction(|connection| {
                repository::lock_live_file(connection, &file.key)?;
                Ok(storage.persist(temporary_file, file.kind, &file.key)?)
            })
        })
        .await
}
