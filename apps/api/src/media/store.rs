use std::time::Duration;

use diesel::{Connection, PgConnection};
use tempfile::NamedTempFile;

use super::{FileKind, FileOwner, MediaKey, MediaType, StoredFile, repository};
use crate::error::ApiResult;
use crate::state::AppState;

const UNATTACHED_FILE_RETENTION: Duration = Duration::from_hours(1);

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
    commit_file(state, file, temporary_file, move |connection, file| {
        repository::insert_file(connection, owner, file, UNATTACHED_FILE_RETENTION)
    })
    .await?;
    Ok(key)
}

pub(super) async fn write_temporary_file(
    state: &AppState,
    content: Vec<u8>,
) -> ApiResult<NamedTempFile> {
    state
        .storage
        .run_write(move |storage| storage.write_temporary_file(&content))
        .await
}

/// Calls `register`, which commits the row of `file` or refuses it, and moves the content into place.
///
/// The row commits first and the rename happens under its lock, so a crash at any point leaves at
/// worst a row that expires, never a file without a row.
pub(super) async fn commit_file(
    state: &AppState,
    file: StoredFile,
    temporary_file: NamedTempFile,
    register: impl FnOnce(&mut PgConnection, &StoredFile) -> ApiResult<()> + Send + 'static,
) -> ApiResult<()> {
    let temporary_file = state
        .storage
        .run_write(move |_| temporary_file.as_file().sync_all().map(|()| temporary_file))
        .await?;
    let (kind, key) = (file.kind, file.key.clone());
    let storage = state.storage.clone();
    state
        .database
        .run(move |connection| {
            register(connection, &file)?;
            connection.transaction(|connection| {
                repository::lock_live_file(connection, &file.key)?;
                Ok(storage.persist(temporary_file, file.kind, &file.key)?)
            })
        })
        .await?;
    state
        .storage
        .run_write(move |storage| storage.sync_directory(kind, &key))
        .await
}
