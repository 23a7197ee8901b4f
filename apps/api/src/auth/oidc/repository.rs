use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::{TimeDelta, Utc};
use diesel::prelude::*;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::client::Identity;
use super::config::IdentityProvider;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::language::Language;
use crate::schema::{identities, oidc_grants, oidc_requests};
use crate::users::{self, User};

const REQUEST_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const GRANT_LIFETIME: TimeDelta = TimeDelta::minutes(2);

/// A sign-in that is waiting for the provider's callback.
#[derive(Clone, Insertable, Queryable, Selectable)]
#[diesel(table_name = oidc_requests)]
pub struct PendingSignIn {
    pub provider: IdentityProvider,
    pub nonce: String,
    pub provider_code_verifier: String,
    pub app_redirect_uri: String,
    pub app_state: String,
    pub app_code_challenge: String,
    pub language: Language,
}

pub fn insert_request(
    connection: &mut PgConnection,
    state: &str,
    sign_in: &PendingSignIn,
) -> ApiResult<()> {
    diesel::insert_into(oidc_requests::table)
        .values((
            oidc_requests::state_hash.eq(hash_value(state)),
            oidc_requests::expires_at.eq(Utc::now() + REQUEST_LIFETIME),
            sign_in,
        ))
        .execute(connection)?;
    Ok(())
}

/// Deletes and returns the sign-in, so that each `state` works once.
pub fn take_request(
    connection: &mut PgConnection,
    provider: IdentityProvider,
    state: &str,
) -> ApiResult<PendingSignIn> {
    diesel::delete(oidc_requests::table.find(hash_value(state)))
        .filter(oidc_requests::provider.eq(provider))
        .filter(oidc_requests::expires_at.gt(Utc::now()))
        .returning(PendingSignIn::as_returning())
        .get_result(connection)
        .optional()?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::SignInFailed,
                "state is unknown, expired or already used",
            )
        })
}

/// Returns the identity's account. A new identity joins or creates the account of its verified address.
pub fn link_identity(
    connection: &mut PgConnection,
    identity: &Identity,
    language: Language,
) -> ApiResult<Uuid> {
    let stored_identity = identities::table.find((identity.provider, &identity.subject));
    let user_id = match stored_identity
        .select(identities::user_id)
        .first(connection)
        .optional()?
    {
        Some(user_id) => user_id,
        None => {
            let email = identity.verified_email.as_deref().ok_or_else(|| {
                ApiError::new(
                    ErrorCode::SignInFailed,
                    "the identity has no verified e-mail address",
                )
            })?;
            users::find_or_create_user(connection, email, language)?.id
        }
    };
    diesel::insert_into(identities::table)
        .values((
            identities::provider.eq(identity.provider),
            identities::subject.eq(&identity.subject),
            identities::user_id.eq(user_id),
        ))
        .on_conflict_do_nothing()
        .execute(connection)?;
    if let Some(refresh_token) = &identity.refresh_token {
        diesel::update(stored_identity)
            .set(identities::refresh_token.eq(refresh_token))
            .execute(connection)?;
    }
    Ok(user_id)
}

/// Returns the code that the app exchanges for a session.
pub fn insert_grant(
    connection: &mut PgConnection,
    user_id: Uuid,
    code_challenge: &str,
) -> ApiResult<String> {
    let code = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    diesel::insert_into(oidc_grants::table)
        .values((
            oidc_grants::code_hash.eq(hash_value(&code)),
            oidc_grants::user_id.eq(user_id),
            oidc_grants::app_code_challenge.eq(code_challenge),
            oidc_grants::expires_at.eq(Utc::now() + GRANT_LIFETIME),
        ))
        .execute(connection)?;
    Ok(code)
}

/// Deletes the grant and returns its account, if `code_verifier` matches the app's challenge.
pub fn take_grant(
    connection: &mut PgConnection,
    code: &str,
    code_verifier: &str,
) -> ApiResult<User> {
    let user_id = diesel::delete(oidc_grants::table.find(hash_value(code)))
        .filter(oidc_grants::app_code_challenge.eq(hash_value(code_verifier)))
        .filter(oidc_grants::expires_at.gt(Utc::now()))
        .returning(oidc_grants::user_id)
        .get_result(connection)
        .optional()?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::SignInFailed,
                "code is unknown, expired, used or not for this codeVerifier",
            )
        })?;
    users::find_user(connection, user_id)
}

pub fn list_refresh_tokens(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Vec<(IdentityProvider, String)>> {
    Ok(identities::table
        .filter(identities::user_id.eq(user_id))
        .filter(identities::refresh_token.is_not_null())
        .select((
            identities::provider,
            identities::refresh_token.assume_not_null(),
        ))
        .load(connection)?)
}

/// SHA-256 in base64url, which is also PKCE's S256 transformation.
fn hash_value(value: &str) -> String {
    BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(value))
}
