use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::language::Language;
use crate::schema::users;

#[derive(Clone, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub language: Language,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub(super) struct UserUpdate {
    pub language: Language,
}
