//! The whole account as one ZIP file that opens with no server.
//!
//! The archive is written on a blocking thread and streamed as it grows. Memory holds one record at
//! a time, besides the table of contents, and no database connection is held while the client reads.

mod account;
mod archive;
mod document;
mod file_name;
mod labels;
mod records;
mod routes;

pub use self::routes::configure;
