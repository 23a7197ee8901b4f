use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::language::Language;
use crate::limits::VOICE_MAX_LENGTH;
use crate::schema::users;
use crate::text::Text;

#[derive(Clone, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub language: Language,
    /// The preferred voice, or null for the language's default.
    #[schema(required)]
    pub narration_voice: Option<String>,
    pub created_at: DateTime<Utc>,
}

/// An absent field is left as it is.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct UserUpdate {
    #[schema(nullable = false)]
    language: Option<Language>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<String>)]
    narration_voice: Option<Option<Text>>,
}

#[derive(AsChangeset)]
#[diesel(table_name = users)]
pub(super) struct UserChanges {
    language: Option<Language>,
    narration_voice: Option<Option<String>>,
}

impl UserUpdate {
    pub fn validate(self) -> ApiResult<UserChanges> {
        let narration_voice = match self.narration_voice {
            Some(Some(voice)) => Some(Some(
                voice.into_bounded("narrationVoice", 1..=VOICE_MAX_LENGTH)?,
            )),
            Some(None) => Some(None),
            None => None,
        };
        Ok(UserChanges {
            language: self.language,
            narration_voice,
        })
    }
}

/// Tells an explicit `null` from an absent field.
fn deserialize_present<'de, D: Deserializer<'de>, T: Deserialize<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}
