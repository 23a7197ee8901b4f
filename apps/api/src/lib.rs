//! The Dotori API server.

pub mod inference;
pub mod language;
pub mod text;
