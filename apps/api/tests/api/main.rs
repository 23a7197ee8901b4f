//! Black-box tests: each starts the real server on its own database and storage directory.

#![allow(clippy::unwrap_used, reason = "a panic is how a test fails")]

mod essay_collections;
mod essays;
mod harness;
mod inference;
mod inference_server;
mod sign_in;
