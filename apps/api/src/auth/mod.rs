//! Sign-in, sessions and one-time codes.

mod codes;
mod extractor;
pub mod oidc;
mod routes;
mod secret_hash;
mod sessions;
mod token;

use diesel::prelude::*;

pub use self::codes::{CodePurpose, CodeSent, delete_codes, parse_digits, redeem_code, send_code};
pub use self::extractor::{AuthenticatedUser, authenticate, resolve_session};
pub use self::routes::configure;
pub use self::secret_hash::{hash_secret, verify_secret};
pub use self::sessions::{find_unlock_expiry, lock_all_sessions, lock_session, unlock_session};
pub use self::token::TokenKeys;
use crate::database::get_current_time;
use crate::error::ApiResult;
use crate::schema::{oidc_grants, oidc_requests, one_time_codes};
use crate::state::AppState;

/// Sweep for codes, unfinished sign-ins and sessions that can no longer be used.
pub fn delete_expired_credentials(_: &AppState, connection: &mut PgConnection) -> ApiResult<()> {
    let now = get_current_time();
    diesel::delete(one_time_codes::table.filter(one_time_codes::expires_at.le(now)))
        .execute(connection)?;
    diesel::delete(oidc_requests::table.filter(oidc_requests::expires_at.le(now)))
        .execute(connection)?;
    diesel::delete(oidc_grants::table.filter(oidc_grants::expires_at.le(now)))
        .execute(connection)?;
    sessions::delete_idle_sessions(connection)
}
