use std::fs::{self, File};
use std::io::{self, ErrorKind, Write};
use std::path::{Path, PathBuf};
use std::sync::Arc;

use anyhow::Context;
use tempfile::NamedTempFile;
use tokio::sync::Semaphore;

use super::{FileKind, MediaKey};
use crate::cpu_pool::run_with_permit;
use crate::error::{ApiError, ApiResult};

const SHARD_NAME_LENGTH: usize = 2;
/// Keeps a burst of writes from occupying the blocking threads that database calls need too.
const MAX_CONCURRENT_WRITES: usize = 32;

/// The storage directory: `<kind>/<first two characters of the key>/<key>`.
/// Apart from `read` and `run_write`, its methods block.
#[derive(Clone)]
pub struct Storage {
    root_directory: PathBuf,
    write_permits: Arc<Semaphore>,
}

impl Storage {
    pub fn open(root_directory: &Path) -> anyhow::Result<Self> {
        let storage = Self {
            root_directory: root_directory.into(),
            write_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_WRITES)),
        };
        fs::create_dir_all(storage.get_temporary_directory()).with_context(|| {
            format!(
                "cannot create STORAGE_DIRECTORY {}",
                root_directory.display()
            )
        })?;
        Ok(storage)
    }

    pub fn get_path(&self, kind: FileKind, key: &MediaKey) -> PathBuf {
        self.get_directory(kind, key).join(key.as_str())
    }

    pub async fn read(&self, kind: FileKind, key: &MediaKey) -> ApiResult<Vec<u8>> {
        tokio::fs::read(self.get_path(kind, key))
            .await
            .map_err(convert_read_error)
    }

    /// Runs the blocking `write` off the async threads.
    pub(super) async fn run_write<T: Send + 'static>(
        &self,
        write: impl FnOnce(&Self) -> io::Result<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self.write_permits.clone().acquire_owned().await;
        let permit = permit.map_err(ApiError::internal)?;
        let storage = self.clone();
        run_with_permit(permit, move || Ok(write(&storage)?)).await
    }

    /// Writes a file that is deleted on drop unless it is persisted.
    pub fn write_temporary_file(&self, content: &[u8]) -> io::Result<NamedTempFile> {
        let mut file = NamedTempFile::new_in(self.get_temporary_directory())?;
        file.write_all(content)?;
        Ok(file)
    }

    /// On the same volume as the files, so that moving one into place is atomic.
    pub(super) fn get_temporary_directory(&self) -> PathBuf {
        self.root_directory.join("tmp")
    }

    /// Moves a synced `file` into place. If `key` already has a file, that one stays.
    /// The move is durable only after [`Self::sync_directory`].
    pub(super) fn persist(
        &self,
        file: NamedTempFile,
        kind: FileKind,
        key: &MediaKey,
    ) -> io::Result<()> {
        fs::create_dir_all(self.get_directory(kind, key))?;
        match file.persist_noclobber(self.get_path(kind, key)) {
            Err(failure) if failure.error.kind() != ErrorKind::AlreadyExists => Err(failure.error),
            _ => Ok(()),
        }
    }

    pub(super) fn sync_directory(&self, kind: FileKind, key: &MediaKey) -> io::Result<()> {
        File::open(self.get_directory(kind, key))?.sync_all()
    }

    pub(super) fn remove(&self, kind: FileKind, key: &MediaKey) -> io::Result<()> {
        match fs::remove_file(self.get_path(kind, key)) {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
            result => result,
        }
    }

    fn get_directory(&self, kind: FileKind, key: &MediaKey) -> PathBuf {
        let (shard_name, _) = key.as_str().split_at(SHARD_NAME_LENGTH);
        self.root_directory
            .join(<&str>::from(kind))
            .join(shard_name)
    }
}

pub(super) fn convert_read_error(error: io::Error) -> ApiError {
    match error.kind() {
        ErrorKind::NotFound => super::repository::build_not_found_error(),
        _ => error.into(),
    }
}
