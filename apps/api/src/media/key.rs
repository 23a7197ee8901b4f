use std::fmt;

use diesel::deserialize::{self, FromSql, FromSqlRow};
use diesel::expression::AsExpression;
use diesel::pg::{Pg, PgValue};
use diesel::serialize::{self, Output, ToSql};
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use uuid::fmt::Hyphenated;

const EXTENSION_MAX_LENGTH: usize = 5;

/// A file's name, `<uuid>.<extension>`, which is always safe to use as one path segment.
#[derive(
    Clone, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema, AsExpression, FromSqlRow,
)]
#[serde(try_from = "String")]
#[schema(examples("0b9c1c0e-6f55-4c5e-9d0b-3a4f6f1f8e21.jpg"))]
#[diesel(sql_type = Text)]
pub struct MediaKey(String);

#[derive(Debug, thiserror::Error)]
#[error("a media key must have the form <uuid>.<extension>")]
pub struct InvalidMediaKeyError;

impl MediaKey {
    pub fn generate(extension: &'static str) -> Self {
        Self(format!("{}.{extension}", Uuid::new_v4()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for MediaKey {
    type Error = InvalidMediaKeyError;

    fn try_from(key: String) -> Result<Self, Self::Error> {
        let (stem, extension) = key.split_once('.').ok_or(InvalidMediaKeyError)?;
        let is_valid = stem.parse::<Hyphenated>().is_ok()
            && (1..=EXTENSION_MAX_LENGTH).contains(&extension.len())
            && extension
                .chars()
                .all(|character| character.is_ascii_alphanumeric());
        // Keys that differ only in case would be one file on a case-insensitive volume.
        is_valid
            .then(|| Self(key.to_ascii_lowercase()))
            .ok_or(InvalidMediaKeyError)
    }
}

impl fmt::Display for MediaKey {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl ToSql<Text, Pg> for MediaKey {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Pg>) -> serialize::Result {
        ToSql::<Text, Pg>::to_sql(&self.0, output)
    }
}

impl FromSql<Text, Pg> for MediaKey {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        Ok(<String as FromSql<Text, Pg>>::from_sql(value)?.try_into()?)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const ID: &str = "0b9c1c0e-6f55-4c5e-9d0b-3a4f6f1f8e21";

    #[test]
    fn a_key_is_stored_in_lower_case() {
        let key = MediaKey::try_from(format!("{}.M4A", ID.to_uppercase())).unwrap();
        assert_eq!(key.as_str(), format!("{ID}.m4a"));
    }

    #[test]
    fn anything_but_a_uuid_and_an_extension_is_refused() {
        let keys = [
            ID.into(),
            format!("{ID}."),
            format!("../{ID}.jpg"),
            format!("{ID}.a/../b"),
            "photo.jpg".into(),
        ];
        for key in keys {
            assert!(MediaKey::try_from(key.clone()).is_err(), "{key}");
        }
    }
}
