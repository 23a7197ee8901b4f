//! Six-digit codes, sent by mail and stored hashed.

use chrono::{TimeDelta, Utc};
use diesel::prelude::*;
use diesel::sql_types::Text;
use rand::RngExt;
use serde::Serialize;
use utoipa::ToSchema;

use super::{hash_secret, verify_secret};
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::language::Language;
use crate::limits::CODE_LENGTH;
use crate::mail::Mail;
use crate::rate_limit::{DAY, HOUR, RateLimit};
use crate::schema::one_time_codes;
use crate::state::AppState;
use crate::text::normalize_digits;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const SEND_LIMIT: RateLimit = RateLimit {
    name: "code_sends",
    max_count: 5,
    window: HOUR,
    error_code: ErrorCode::RateLimited,
};
const FAILURE_LIMIT: RateLimit = RateLimit {
    name: "code_failures",
    max_count: 20,
    window: DAY,
    error_code: ErrorCode::RateLimited,
};

#[derive(Clone, Copy, Debug, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum CodePurpose {
    SignIn,
    Guardian,
}

impl CodePurpose {
    /// Each purpose has its own limits, so that a stranger who guesses sign-in codes cannot block a PIN reset.
    fn build_limit_subject(self, email: &str) -> String {
        format!("{self:?} {email}")
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeSent {
    resend_after_seconds: u64,
}

/// Returns the ASCII digits of a code or PIN that has `length` digits.
pub fn parse_digits(input: &str, field: &str, length: usize) -> ApiResult<String> {
    let digits = normalize_digits(input);
    if digits.len() == length && digits.chars().all(|character| character.is_ascii_digit()) {
        return Ok(digits);
    }
    Err(
        ApiError::invalid_field(field, format!("{field} must be {length} digits"))
            .with_limit(length),
    )
}

/// Mails a new code, which replaces the previous one. A mail that cannot be sent counts toward no limit.
pub async fn send_code(
    state: &AppState,
    email: &str,
    purpose: CodePurpose,
    language: Language,
) -> ApiResult<CodeSent> {
    let limits = list_send_limits(&state.config);
    let subject = purpose.build_limit_subject(email);
    state
        .database
        .transaction(move |connection| {
            limits
                .iter()
                .try_for_each(|limit| limit.consume(connection, &subject))
        })
        .await?;

    if let Err(error) = store_and_mail_code(state, email, purpose, language).await {
        let subject = purpose.build_limit_subject(email);
        state
            .database
            .run(move |connection| {
                limits
                    .iter()
                    .try_for_each(|limit| limit.refund(connection, &subject))
            })
            .await?;
        return Err(error);
    }
    Ok(CodeSent {
        resend_after_seconds: state.config.code_resend_interval.as_secs(),
    })
}

fn list_send_limits(config: &Config) -> [RateLimit; 2] {
    let resend_limit = RateLimit {
        name: "code_resends",
        max_count: 1,
        window: config.code_resend_interval,
        ..SEND_LIMIT
    };
    [SEND_LIMIT, resend_limit]
}

async fn store_and_mail_code(
    state: &AppState,
    email: &str,
    purpose: CodePurpose,
    language: Language,
) -> ApiResult<()> {
    let code: String = (0..CODE_LENGTH)
        .map(|_| rand::rng().random_range('0'..='9'))
        .collect();
    let key = (
        one_time_codes::email.eq(email.to_owned()),
        one_time_codes::purpose.eq(purpose),
    );
    let values = (
        one_time_codes::code_hash.eq(hash_secret(&state.cpu, code.clone()).await?),
        one_time_codes::attempt_count.eq(0),
        one_time_codes::expires_at.eq(Utc::now() + CODE_LIFETIME),
    );
    state
        .database
        .run(move |connection| {
            Ok(diesel::insert_into(one_time_codes::table)
                .values((key, values.clone()))
                .on_conflict((one_time_codes::email, one_time_codes::purpose))
                .do_update()
                .set(values)
                .execute(connection)?)
        })
        .await?;

    let mail = match purpose {
        CodePurpose::SignIn => Mail::for_sign_in_code(language, &code),
        CodePurpose::Guardian => Mail::for_guardian_code(language, &code),
    };
    state.mailer.send(email, mail).await
}

/// Accepts the address's current code, once.
pub async fn redeem_code(
    state: &AppState,
    email: &str,
    purpose: CodePurpose,
    input: &str,
) -> ApiResult<()> {
    let code = parse_digits(input, "code", CODE_LENGTH)?;
    let address = email.to_owned();
    let code_hash = state
        .database
        .transaction(move |connection| begin_attempt(connection, &address, purpose))
        .await?;

    if !verify_secret(&state.cpu, code, code_hash.clone()).await? {
        return Err(ApiError::new(ErrorCode::InvalidCode, "the code is wrong").with_field("code"));
    }
    let address = email.to_owned();
    state
        .database
        .transaction(move |connection| complete_attempt(connection, &address, purpose, &code_hash))
        .await
}

/// Counts the attempt as a failure before the slow comparison, so parallel guesses cannot exceed the limits.
fn begin_attempt(
    connection: &mut PgConnection,
    email: &str,
    purpose: CodePurpose,
) -> ApiResult<String> {
    FAILURE_LIMIT.consume(connection, &purpose.build_limit_subject(email))?;
    diesel::update(one_time_codes::table.find((email, purpose)))
        .filter(one_time_codes::expires_at.gt(Utc::now()))
        .filter(one_time_codes::attempt_count.lt(MAX_ATTEMPTS_PER_CODE))
        .set(one_time_codes::attempt_count.eq(one_time_codes::attempt_count + 1))
        .returning(one_time_codes::code_hash)
        .get_result(connection)
        .optional()?
        .ok_or_else(build_expiry_error)
}

fn complete_attempt(
    connection: &mut PgConnection,
    email: &str,
    purpose: CodePurpose,
    code_hash: &str,
) -> ApiResult<()> {
    FAILURE_LIMIT.refund(connection, &purpose.build_limit_subject(email))?;
    let deleted_count = diesel::delete(one_time_codes::table.find((email, purpose)))
        .filter(one_time_codes::code_hash.eq(code_hash))
        .execute(connection)?;
    if deleted_count == 1 {
        Ok(())
    } else {
        Err(build_expiry_error())
    }
}

pub fn delete_codes(connection: &mut PgConnection, email: &str) -> ApiResult<()> {
    diesel::delete(one_time_codes::table.filter(one_time_codes::email.eq(email)))
        .execute(connection)?;
    Ok(())
}

fn build_expiry_error() -> ApiError {
    ApiError::new(
        ErrorCode::CodeExpired,
        "the code is expired or used up; request a new one",
    )
    .with_field("code")
}
