//! The rows of a story and its pages.
//!
//! Diesel caches an `INSERT` as a prepared statement only with `treat_none_as_default_value = false`.

use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::jsonb::Jsonb;
use super::model::{ArtStyle, Character, ImageStatus, StoryFailureReason, StoryStatus};
use super::premise::Premise;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs::JobOptions;
use crate::language::Language;
use crate::media::MediaKey;
use crate::moods::Mood;
use crate::schema::{stories, story_illustrations, story_pages};

/// Names a story together with its owner, so that no lookup can omit the owner.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, Queryable)]
pub struct StoryKey {
    pub user_id: Uuid,
    pub story_id: Uuid,
}

#[derive(Clone, PartialEq, Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = stories, treat_none_as_null = true)]
#[diesel(treat_none_as_default_value = false)]
pub struct StoryRecord {
    pub id: Uuid,
    pub user_id: Uuid,
    pub child_id: Uuid,
    pub mood: Mood,
    pub idea: String,
    pub language: Language,
    pub art_style: ArtStyle,
    pub local_date: NaiveDate,
    pub premise: Jsonb<Premise>,
    pub characters: Jsonb<Vec<Character>>,
    pub title: String,
    pub dedication: String,
    pub revision: i32,
    pub status: StoryStatus,
    pub failure_reason: Option<StoryFailureReason>,
    pub deadline_at: Option<DateTime<Utc>>,
    pub is_reference_pending: bool,
    pub photo_id: Option<Uuid>,
    pub essay_id: Option<Uuid>,
    pub pdf_key: Option<MediaKey>,
    pub cover_thumbnail_key: Option<MediaKey>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Clone, Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = story_pages, treat_none_as_null = true)]
#[diesel(treat_none_as_default_value = false)]
pub struct PageRecord {
    pub id: Uuid,
    pub story_id: Uuid,
    pub page_index: i32,
    pub text: String,
    pub revision: i32,
    pub scene: String,
    pub scene_source_text: String,
    pub image_key: Option<MediaKey>,
    pub image_status: ImageStatus,
    pub is_next_illustration_free: bool,
    pub regen_count: i32,
}

#[derive(Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = story_illustrations, treat_none_as_default_value = false)]
pub struct IllustrationRecord {
    pub page_id: Uuid,
    pub image_key: MediaKey,
    pub thumbnail_key: MediaKey,
    pub created_at: DateTime<Utc>,
}

impl StoryRecord {
    pub fn key(&self) -> StoryKey {
        StoryKey {
            user_id: self.user_id,
            story_id: self.id,
        }
    }

    /// A story without a title has no pages, because both are stored together.
    pub fn has_pages(&self) -> bool {
        !self.title.is_empty()
    }

    pub fn require_status(&self, allowed: &[StoryStatus]) -> ApiResult<()> {
        if allowed.contains(&self.status) {
            return Ok(());
        }
        let message = format!(
            "story status is {:?}; expected one of {allowed:?}",
            self.status
        );
        Err(ApiError::new(ErrorCode::InvalidState, message))
    }

    pub fn require_editable(&self) -> ApiResult<()> {
        self.require_status(&[StoryStatus::Ready])
    }

    /// Makes the story `failed` if there is a `failure_reason`, and `ready` otherwise.
    pub fn end_generation(&mut self, failure_reason: Option<StoryFailureReason>) {
        self.status = failure_reason.map_or(StoryStatus::Ready, |_| StoryStatus::Failed);
        self.failure_reason = failure_reason;
        self.deadline_at = None;
    }

    /// Returns the names of everyone in the story.
    pub fn list_names(&self) -> Vec<String> {
        std::iter::once(&self.premise.child.name)
            .chain(self.premise.get_storyteller_name())
            .chain(self.premise.guests.iter().map(|guest| &guest.name))
            .chain(self.characters.iter().map(|character| &character.name))
            .cloned()
            .collect()
    }

    /// Options for a job that is cancelled when the story or its child is deleted.
    pub fn build_job_options(&self, priority_at: DateTime<Utc>) -> JobOptions {
        JobOptions {
            user_id: self.user_id,
            subject_ids: vec![self.id, self.child_id],
            priority_at,
        }
    }
}

impl PageRecord {
    pub fn new(story_id: Uuid, page_index: i32, text: String, scene: String) -> Self {
        Self {
            id: Uuid::new_v4(),
            story_id,
            page_index,
            scene_source_text: text.clone(),
            text,
            revision: 0,
            scene,
            image_key: None,
            image_status: ImageStatus::Pending,
            is_next_illustration_free: true,
            regen_count: 0,
        }
    }

    /// Leaves the page with the illustration that it has, if any.
    pub fn settle_image_status(&mut self) {
        self.image_status = if self.image_key.is_some() {
            ImageStatus::Ready
        } else {
            ImageStatus::Failed
        };
    }
}
