//! Sign-in with Google and Apple.
//!
//! Neither provider can redirect to a phone app portably, so there are two authorization-code flows,
//! one inside the other: the API is the provider's confidential client, and the app is the API's
//! public client, bound by PKCE.

mod client;
mod config;
mod repository;
mod revocation;
mod routes;

pub use self::client::OidcClient;
pub use self::config::OidcConfig;
pub use self::revocation::{RevokeIdentityToken, enqueue_token_revocations};
pub use self::routes::configure;
