//! The languages of the app and of its records.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// An ISO 639-1 code. `zh` is Simplified Chinese.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
pub enum Language {
    Ko,
    En,
    Zh,
    Ja,
}

impl Language {
    pub const ALL: [Self; 4] = [Self::Ko, Self::En, Self::Zh, Self::Ja];

    pub fn code(self) -> &'static str {
        match self {
            Self::Ko => "ko",
            Self::En => "en",
            Self::Zh => "zh",
            Self::Ja => "ja",
        }
    }

    pub fn english_name(self) -> &'static str {
        match self {
            Self::Ko => "Korean",
            Self::En => "English",
            Self::Zh => "Simplified Chinese",
            Self::Ja => "Japanese",
        }
    }
}
