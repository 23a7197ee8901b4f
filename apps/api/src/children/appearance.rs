use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Draws the child's avatar and describes the child to the illustrator.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Appearance {
    pub skin_tone: SkinTone,
    pub hair_color: HairColor,
    pub hair_style: HairStyle,
    pub has_glasses: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SkinTone {
    Light,
    Fair,
    Medium,
    Tan,
    Dark,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema, strum::Display,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "lowercase")]
pub enum HairColor {
    Black,
    Brown,
    Blond,
    Red,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum HairStyle {
    Short,
    Bob,
    Long,
    Pigtails,
    Curly,
}

impl Appearance {
    /// An English phrase for an image prompt.
    pub fn describe(&self) -> String {
        let skin = match self.skin_tone {
            SkinTone::Light => "very light",
            SkinTone::Fair => "fair",
            SkinTone::Medium => "light brown",
            SkinTone::Tan => "brown",
            SkinTone::Dark => "dark brown",
        };
        let color = self.hair_color;
        let hair = match self.hair_style {
            HairStyle::Short => format!("short {color} hair"),
            HairStyle::Bob => format!("{color} hair in a chin-length bob"),
            HairStyle::Long => format!("long {color} hair"),
            HairStyle::Pigtails => format!("{color} hair in two pigtails"),
            HairStyle::Curly => format!("curly {color} hair"),
        };
        let glasses = if self.has_glasses {
            ", round glasses"
        } else {
            ""
        };
        format!("{skin} skin, {hair}{glasses}")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_description_names_every_part() {
        let appearance = Appearance {
            skin_tone: SkinTone::Tan,
            hair_color: HairColor::Black,
            hair_style: HairStyle::Pigtails,
            has_glasses: true,
        };
        assert_eq!(
            appearance.describe(),
            "brown skin, black hair in two pigtails, round glasses"
        );
    }
}
