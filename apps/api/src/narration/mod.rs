//! Text read aloud by the operator's speech server, behind a bounded cache.

mod cache;
mod config;
mod routes;

pub use self::config::NarrationConfig;
pub use self::routes::configure;
