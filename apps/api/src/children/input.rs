use diesel::prelude::*;
use serde::Deserialize;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Appearance, Companion, CompanionKind, Gender};
use crate::error::{ApiError, ApiResult};
use crate::limits::{
    CHILD_MAX_AGE, CHILD_MIN_AGE, CHILD_NAME_MAX_LENGTH, COMPANION_DESCRIPTION_MAX_LENGTH,
    COMPANION_MAX_COUNT, COMPANION_NAME_MAX_LENGTH, INTEREST_MAX_COUNT, INTEREST_MAX_LENGTH,
};
use crate::schema::children;
use crate::text::Text;

#[derive(Deserialize, ToSchema)]
pub(super) struct ChildInput {
    /// Makes a create safe to repeat. Ignored by an update.
    #[schema(nullable = false)]
    pub id: Option<Uuid>,
    name: Text,
    age: i32,
    gender: Gender,
    interests: Vec<Text>,
    appearance: Option<Appearance>,
    #[serde(default)]
    #[schema(value_type = Vec<Companion>)]
    companions: Vec<CompanionInput>,
}

#[derive(Deserialize)]
struct CompanionInput {
    kind: CompanionKind,
    name: Text,
    #[serde(default)]
    description: Text,
}

/// A validated profile, as stored.
#[derive(AsChangeset, Insertable)]
#[diesel(table_name = children, treat_none_as_null = true)]
pub(super) struct ChildFields {
    name: String,
    age: i32,
    gender: Gender,
    interests: Vec<String>,
    appearance: Option<Value>,
    companions: Value,
}

impl ChildInput {
    pub fn validate(self) -> ApiResult<ChildFields> {
        Ok(ChildFields {
            name: self.name.into_bounded("name", 1..=CHILD_NAME_MAX_LENGTH)?,
            age: validate_age(self.age)?,
            gender: self.gender,
            interests: validate_interests(self.interests)?,
            appearance: self.appearance.map(serde_json::to_value).transpose()?,
            companions: serde_json::to_value(validate_companions(self.companions)?)?,
        })
    }
}

fn validate_age(age: i32) -> ApiResult<i32> {
    let nearest_valid_age = age.clamp(CHILD_MIN_AGE as i32, CHILD_MAX_AGE as i32);
    if age == nearest_valid_age {
        return Ok(age);
    }
    let message = format!("age must be from {CHILD_MIN_AGE} to {CHILD_MAX_AGE}");
    Err(ApiError::invalid_field("age", message).with_limit(nearest_valid_age))
}

/// Drops repeats, ignoring case.
fn validate_interests(inputs: Vec<Text>) -> ApiResult<Vec<String>> {
    let build_count_error = |limit: usize| {
        ApiError::invalid_field(
            "interests",
            format!("interests must have 1 to {INTEREST_MAX_COUNT} items"),
        )
        .with_limit(limit)
    };
    let mut interests: Vec<String> = Vec::new();
    for input in inputs {
        let interest = input.into_bounded("interests", 1..=INTEREST_MAX_LENGTH)?;
        if !interests
            .iter()
            .any(|other| other.to_lowercase() == interest.to_lowercase())
        {
            interests.push(interest);
        }
        if interests.len() > INTEREST_MAX_COUNT {
            return Err(build_count_error(INTEREST_MAX_COUNT));
        }
    }
    if interests.is_empty() {
        Err(build_count_error(1))
    } else {
        Ok(interests)
    }
}

fn validate_companions(inputs: Vec<CompanionInput>) -> ApiResult<Vec<Companion>> {
    if inputs.len() > COMPANION_MAX_COUNT {
        let message = format!("companions must have at most {COMPANION_MAX_COUNT} items");
        return Err(ApiError::invalid_field("companions", message).with_limit(COMPANION_MAX_COUNT));
    }
    let validate_companion = |(index, input): (usize, CompanionInput)| {
        let validate_text = |text: Text, field, length| {
            text.into_bounded(field, length).map_err(|error| {
                ApiError::from(error).with_field(format!("companions[{index}].{field}"))
            })
        };
        Ok(Companion {
            kind: input.kind,
            name: validate_text(input.name, "name", 1..=COMPANION_NAME_MAX_LENGTH)?,
            description: validate_text(
                input.description,
                "description",
                0..=COMPANION_DESCRIPTION_MAX_LENGTH,
            )?,
        })
    };
    inputs
        .into_iter()
        .enumerate()
        .map(validate_companion)
        .collect()
}
