//! The Dotori API server.
