//! Black-box tests: each starts the real server on its own database and storage directory.

#![allow(clippy::unwrap_used, reason = "a panic is how a test fails")]

mod children;
mod essay_collections;
mod essays;
mod events;
mod guardian;
mod harness;
mod http;
mod identity_provider;
mod inference;
mod inference_server;
mod jobs;
mod media;
mod narration;
mod photos;
mod sessions;
mod sign_in;
mod social_sign_in;
mod stories;
