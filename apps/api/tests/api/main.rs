//! Black-box tests: each starts the real server on its own database and storage directory.

#![allow(clippy::unwrap_used, reason = "a panic is how a test fails")]

mod access;
mod account_deletion;
mod children;
mod essay_collections;
mod essays;
mod events;
mod export;
mod faults;
mod full_account;
mod guardian;
mod harness;
mod http;
mod inference;
mod inference_server;
mod jobs;
mod library;
mod media;
mod moods;
mod narration;
mod photos;
mod process;
mod server_process;
mod sessions;
mod sign_in;
mod social_sign_in;
mod stories;
