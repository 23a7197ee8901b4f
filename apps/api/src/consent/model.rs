use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::limits::{GUARDIAN_MAX_AGE, GUARDIAN_MIN_AGE};

/// Raise this when the app's consent text changes in meaning.
pub const CONSENT_VERSION: i32 = 1;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GuardianStatus {
    /// Whether the account has passed verification, and so has a PIN.
    pub is_verified: bool,
    pub has_photo_consent: bool,
    #[schema(required)]
    pub verified_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub revoked_at: Option<DateTime<Utc>>,
    /// When this session locks again, or null while it is locked.
    #[schema(required)]
    pub unlocked_until: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GuardianVerification {
    pub challenge_id: Uuid,
    pub answer: i64,
    pub birth_year: i32,
    pub pin: String,
    pub photo_consent: bool,
}

/// Exactly one of `pin` and `code`.
#[derive(Deserialize, ToSchema)]
pub struct UnlockRequest {
    #[schema(nullable = false)]
    pub pin: Option<String>,
    #[schema(nullable = false)]
    pub code: Option<String>,
}

/// Exactly one of `currentPin` and `code`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PinChange {
    pub new_pin: String,
    #[schema(nullable = false)]
    pub current_pin: Option<String>,
    #[schema(nullable = false)]
    pub code: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConsentUpdate {
    pub photo_consent: bool,
}

/// Accepts anyone who turns 18 by the end of `current_year`.
pub fn validate_birth_year(birth_year: i32, current_year: i32) -> ApiResult<()> {
    match usize::try_from(current_year.saturating_sub(birth_year)) {
        Ok(GUARDIAN_MIN_AGE..=GUARDIAN_MAX_AGE) => Ok(()),
        Ok(..GUARDIAN_MIN_AGE) => Err(ApiError::new(
            ErrorCode::GuardianTooYoung,
            "a guardian must be an adult",
        )
        .with_field("birthYear")
        .with_limit(GUARDIAN_MIN_AGE)),
        _ => Err(ApiError::invalid_field(
            "birthYear",
            "birthYear is not a possible year of birth",
        )),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_error_code(birth_year: i32) -> Option<ErrorCode> {
        validate_birth_year(birth_year, 2027)
            .err()
            .map(|error| error.code)
    }

    #[test]
    fn the_minimum_age_is_eighteen() {
        assert_eq!(get_error_code(2009), None);
        assert_eq!(get_error_code(2010), Some(ErrorCode::GuardianTooYoung));
    }

    #[test]
    fn an_impossible_year_is_invalid() {
        for birth_year in [85, 1906, 2028, i32::MIN, i32::MAX] {
            assert_eq!(
                get_error_code(birth_year),
                Some(ErrorCode::InvalidRequest),
                "{birth_year}"
            );
        }
    }
}
