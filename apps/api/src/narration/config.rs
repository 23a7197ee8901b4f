use serde::Serialize;
use utoipa::ToSchema;

use crate::config::Variables;
use crate::language::Language;

const MEGABYTE: i64 = 1024 * 1024;

#[derive(Clone, Serialize, ToSchema)]
pub struct Voice {
    /// The speech server's name for the voice.
    pub id: String,
    pub language: Language,
}

pub struct NarrationConfig {
    /// The first voice of a language is its default.
    pub voices: Vec<Voice>,
    /// Per account. Cached audio does not count.
    pub syntheses_per_hour: i32,
    pub account_cache_bytes: i64,
    pub shared_cache_bytes: i64,
}

impl NarrationConfig {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let read_voices = |language: Language| {
            let name = format!("SPEECH_VOICES_{}", language.code().to_uppercase());
            variables
                .get_list(&name)
                .into_iter()
                .map(move |id| Voice { id, language })
        };
        Ok(Self {
            voices: Language::ALL.into_iter().flat_map(read_voices).collect(),
            syntheses_per_hour: variables.parse_or("MAX_NARRATIONS_PER_HOUR", 600)?,
            account_cache_bytes: variables
                .parse_or("NARRATION_ACCOUNT_CACHE_BYTES", 200 * MEGABYTE)?,
            shared_cache_bytes: variables
                .parse_or("NARRATION_SHARED_CACHE_BYTES", 2048 * MEGABYTE)?,
        })
    }

    /// Falls back to the default, because a phone can remember a voice that has been removed.
    pub fn select_voice(&self, language: Language, preferred_id: Option<&str>) -> Option<&str> {
        let mut ids = self
            .voices
            .iter()
            .filter(|voice| voice.language == language)
            .map(|voice| voice.id.as_str());
        ids.clone()
            .find(|id| Some(*id) == preferred_id)
            .or_else(|| ids.next())
    }
}
