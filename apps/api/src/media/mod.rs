//! Private files: photos, illustrations, recordings, narration and PDFs.
//!
//! A file is kept for as long as a row names its key. Triggers count those references (see
//! `track_file_column` in the migrations), so other modules store files and never delete them.

mod cleanup;
pub mod image;
mod key;
mod model;
mod repository;
mod routes;
mod storage;
mod store;
mod upload;

pub use self::cleanup::{
    delete_abandoned_temporary_files, request_expired_file_deletion, run_file_deletion,
};
pub use self::key::MediaKey;
pub use self::model::{FileKind, FileOwner, MediaType, StoredFile};
pub use self::repository::{
    disown_files, expire_unattached_files, find_readable_file, find_upload, sum_stored_bytes,
};
pub use self::routes::{configure, serve_file};
pub use self::storage::Storage;
pub use self::store::store_file;
pub use self::upload::configure_uploads;
