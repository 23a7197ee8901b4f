use std::fs::File;
use std::io::{self, BufWriter, ErrorKind, Write};
use std::sync::Arc;
use std::time::Duration;

use bytes::Bytes;
use chrono::{Datelike, Timelike, Utc};
use diesel::PgConnection;
use tokio::runtime::Handle;
use tokio::sync::mpsc::Sender;
use uuid::Uuid;
use zip::write::{SimpleFileOptions, StreamWriter};
use zip::{CompressionMethod, ZipWriter};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::media::{self, MediaKey};
use crate::state::AppState;

const CHUNK_BYTES: usize = 64 * 1024;
/// A client that stops reading would otherwise hold a thread for ever.
const STALL_TIMEOUT: Duration = Duration::from_secs(120);
/// Media barely compresses, but some unarchivers cannot read an uncompressed entry of a streamed ZIP.
const COMPRESSION_LEVEL: i64 = 2;

/// The sending end of the response body. An error aborts the response.
pub type BodySender = Sender<ApiResult<Bytes>>;

/// One account's ZIP stream, with blocking access to that account's records and files.
pub struct Archive {
    pub user_id: Uuid,
    /// Files that a record names but that were gone when their turn came.
    pub missing_file_count: usize,
    state: Arc<AppState>,
    writer: ZipWriter<StreamWriter<BufWriter<BodyWriter>>>,
    options: SimpleFileOptions,
}

impl Archive {
    pub fn new(state: Arc<AppState>, user_id: Uuid, body: BodySender) -> Self {
        let options = SimpleFileOptions::default()
            .compression_method(CompressionMethod::Deflated)
            .compression_level(Some(COMPRESSION_LEVEL))
            .last_modified_time(get_current_zip_time());
        let writer = ZipWriter::new_stream(BufWriter::with_capacity(CHUNK_BYTES, BodyWriter(body)));
        Self {
            user_id,
            missing_file_count: 0,
            state,
            writer,
            options,
        }
    }

    /// Runs `query` on one snapshot, with the account's id.
    pub fn read<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut PgConnection, Uuid) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let user_id = self.user_id;
        Handle::current().block_on(self.state.database.run(move |connection| {
            connection
                .build_transaction()
                .repeatable_read()
                .read_only()
                .run(|connection| query(connection, user_id))
        }))
    }

    pub fn add_text(&mut self, path: &str, text: &str) -> ApiResult<()> {
        self.writer
            .start_file(path, self.options)
            .map_err(ApiError::internal)?;
        Ok(self.writer.write_all(text.as_bytes())?)
    }

    /// Copies a stored file to `<directory>/<stem>.<extension>` and returns its name, or `None` if it is gone.
    pub fn add_media(
        &mut self,
        directory: &str,
        stem: &str,
        key: &MediaKey,
    ) -> ApiResult<Option<String>> {
        let Some((mut content, extension)) = self.open_media(key.clone())? else {
            tracing::warn!(%key, "a file is missing from the export");
            self.missing_file_count += 1;
            return Ok(None);
        };
        let name = format!("{stem}.{extension}");
        self.writer
            .start_file(format!("{directory}/{name}"), self.options)
            .map_err(ApiError::internal)?;
        io::copy(&mut content, &mut self.writer)?;
        Ok(Some(name))
    }

    pub fn finish(self) -> ApiResult<()> {
        Ok(self
            .writer
            .finish()
            .map_err(ApiError::internal)?
            .into_inner()
            .flush()?)
    }

    fn open_media(&self, key: MediaKey) -> ApiResult<Option<(File, &'static str)>> {
        let file = match self
            .read(move |connection, user_id| media::find_readable_file(connection, user_id, &key))
        {
            Err(error) if error.code == ErrorCode::MediaNotFound => return Ok(None),
            result => result?,
        };
        match File::open(self.state.storage.get_path(file.kind, &file.key)) {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
            result => Ok(Some((result?, file.media_type.get_extension()))),
        }
    }
}

struct BodyWriter(BodySender);

impl Write for BodyWriter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        Handle::current()
            .block_on(
                self.0
                    .send_timeout(Ok(Bytes::copy_from_slice(bytes)), STALL_TIMEOUT),
            )
            .map_err(|_| io::Error::new(ErrorKind::BrokenPipe, "the client stopped reading"))?;
        Ok(bytes.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}

fn get_current_zip_time() -> zip::DateTime {
    let now = Utc::now();
    let [month, day, hour, minute] =
        [now.month(), now.day(), now.hour(), now.minute()].map(|value| value as u8);
    zip::DateTime::from_date_and_time(now.year() as u16, month, day, hour, minute, 0)
        .unwrap_or_default()
}
