use chrono::{DateTime, Utc};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// The sort key of the last item of a page.
#[derive(Clone, Copy)]
pub struct Cursor {
    pub updated_at: DateTime<Utc>,
    pub id: Uuid,
}

impl Cursor {
    pub fn encode(self) -> String {
        format!(
            "{}_{}",
            self.updated_at.timestamp_micros(),
            self.id.simple()
        )
    }

    pub fn decode(encoded: &str) -> ApiResult<Self> {
        Self::parse(encoded).ok_or_else(|| {
            ApiError::invalid_field("cursor", "cursor must be the nextCursor of a page")
        })
    }

    fn parse(encoded: &str) -> Option<Self> {
        let (microseconds, id) = encoded.split_once('_')?;
        // PostgreSQL refuses the earliest dates that chrono can hold.
        let microseconds = microseconds
            .parse()
            .ok()
            .filter(|value: &i64| *value >= 0)?;
        Some(Self {
            updated_at: DateTime::from_timestamp_micros(microseconds)?,
            id: id.parse().ok()?,
        })
    }
}
