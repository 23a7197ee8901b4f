use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::media::MediaKey;
use crate::schema::likeness_photos;

#[derive(Clone, Debug, Insertable, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = likeness_photos)]
pub struct Photo {
    pub id: Uuid,
    pub subject: PhotoSubject,
    /// Null for a parent's photo, which serves every child.
    #[schema(required)]
    pub child_id: Option<Uuid>,
    pub storage_key: MediaKey,
    pub face_count: i32,
    pub created_at: DateTime<Utc>,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum PhotoSubject {
    Child,
    Parent,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PhotoInput {
    /// Makes the request safe to repeat.
    #[schema(nullable = false)]
    id: Option<Uuid>,
    subject: PhotoSubject,
    /// Required for a child's photo and ignored for a parent's.
    child_id: Option<Uuid>,
    /// The key of an image uploaded with `PUT /media/{key}`.
    storage_key: MediaKey,
    /// As counted on the device.
    face_count: i32,
}

impl PhotoInput {
    pub fn validate(self) -> ApiResult<Photo> {
        if self.face_count != 1 {
            return Err(ApiError::new(
                ErrorCode::FaceCountInvalid,
                "the photo must show exactly one face",
            )
            .with_field("faceCount"));
        }
        let child_id = match (self.subject, self.child_id) {
            (PhotoSubject::Child, None) => {
                return Err(ApiError::invalid_field(
                    "childId",
                    "childId is required for a child's photo",
                ));
            }
            (PhotoSubject::Child, child_id) => child_id,
            (PhotoSubject::Parent, _) => None,
        };
        Ok(Photo {
            id: self.id.unwrap_or_else(Uuid::new_v4),
            subject: self.subject,
            child_id,
            storage_key: self.storage_key,
            face_count: self.face_count,
            created_at: Utc::now(),
        })
    }
}
