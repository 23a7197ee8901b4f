use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::SendConsentConfirmation;
use super::model::{CONSENT_VERSION, GuardianStatus};
use crate::auth::{self, AuthenticatedUser};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs::{self, JobOptions};
use crate::photos;
use crate::schema::consents;

#[diesel::dsl::auto_type(no_type_alias)]
fn select_consent(user_id: Uuid) -> _ {
    consents::table.filter(consents::user_id.eq(user_id))
}

/// Requires active photo consent. In a transaction, it also holds off a revocation until the commit.
pub fn require_photo_consent(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    match select_consent(user_id)
        .select(consents::photo_consent)
        .for_share()
        .first(connection)
        .optional()?
    {
        Some(true) => Ok(()),
        Some(false) => Err(ApiError::new(
            ErrorCode::ConsentRequired,
            "photo consent is required",
        )),
        None => Err(ApiError::new(
            ErrorCode::VerificationRequired,
            "guardian verification is required",
        )),
    }
}

pub(super) fn find_status(
    connection: &mut PgConnection,
    user: AuthenticatedUser,
) -> ApiResult<GuardianStatus> {
    let (has_photo_consent, verified_at, revoked_at) = select_consent(user.id)
        .select((
            consents::photo_consent,
            consents::verified_at.nullable(),
            consents::revoked_at,
        ))
        .first::<(bool, Option<DateTime<Utc>>, Option<DateTime<Utc>>)>(connection)
        .optional()?
        .unwrap_or_default();
    Ok(GuardianStatus {
        is_verified: verified_at.is_some(),
        has_photo_consent,
        verified_at,
        revoked_at,
        unlocked_until: auth::find_unlock_expiry(connection, user.session_id)?,
    })
}

/// Records the verification. An existing PIN is never replaced, since a child may pass the gate.
pub(super) fn insert_consent(
    connection: &mut PgConnection,
    user_id: Uuid,
    birth_year: i32,
    pin_hash: &str,
) -> ApiResult<()> {
    let inserted_count = diesel::insert_into(consents::table)
        .values((
            consents::user_id.eq(user_id),
            consents::birth_year.eq(birth_year),
            consents::pin_hash.eq(pin_hash),
        ))
        .on_conflict_do_nothing()
        .execute(connection)?;
    if inserted_count == 0 {
        return Err(ApiError::new(
            ErrorCode::PinAlreadySet,
            "the account already has a PIN",
        ));
    }
    Ok(())
}

pub(super) fn update_pin(
    connection: &mut PgConnection,
    user_id: Uuid,
    pin_hash: &str,
) -> ApiResult<()> {
    diesel::update(select_consent(user_id))
        .set(consents::pin_hash.eq(pin_hash))
        .execute(connection)?;
    Ok(())
}

pub(super) fn grant_photo_consent(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let updated_count =
        diesel::update(select_consent(user_id).filter(consents::photo_consent.eq(false)))
            .set((
                consents::photo_consent.eq(true),
                consents::consent_version.eq(CONSENT_VERSION),
                consents::consented_at.eq(Utc::now()),
                consents::revoked_at.eq(None::<DateTime<Utc>>),
            ))
            .execute(connection)?;
    if updated_count == 0 {
        return Ok(());
    }
    let options = JobOptions {
        user_id,
        subject_ids: Vec::new(),
        priority_at: Utc::now(),
    };
    jobs::enqueue(connection, &SendConsentConfirmation { user_id }, options)
}

pub(super) fn revoke_photo_consent(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    diesel::update(select_consent(user_id).filter(consents::photo_consent))
        .set((
            consents::photo_consent.eq(false),
            consents::revoked_at.eq(Utc::now()),
        ))
        .execute(connection)?;
    photos::delete_all_photos(connection, user_id)
}
