//! A story as the API returns it.

use chrono::{DateTime, Utc};
use diesel::PgConnection;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::changes::{self, ChangeRecord};
use super::model::{
    ArtStyle, ImageStatus, StoryChangeKind, StoryFailureReason, StoryStatus, TranslationStatus,
    get_page_count,
};
use super::records::{IllustrationRecord, PageRecord, StoryKey, StoryRecord};
use super::repository;
use super::translation::{self, PassageRecord, TranslationRecord};
use crate::error::ApiResult;
use crate::language::Language;
use crate::media::MediaKey;
use crate::moods::Mood;
use crate::text::count_words;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Story {
    pub id: Uuid,
    pub child_id: Uuid,
    /// The name that the story was written with.
    pub child_name: String,
    pub mood: Mood,
    pub idea: String,
    pub language: Language,
    pub art_style: ArtStyle,
    /// Empty until the first page is published.
    pub title: String,
    pub dedication: String,
    /// Rises with each edit of the title, the dedication or the translated title.
    pub revision: i32,
    pub status: StoryStatus,
    #[schema(required)]
    pub failure_reason: Option<StoryFailureReason>,
    /// Includes the pages that are still to be written.
    pub page_count: usize,
    pub pages: Vec<StoryPage>,
    #[schema(required)]
    pub photo_id: Option<Uuid>,
    #[schema(required)]
    pub pdf_key: Option<MediaKey>,
    #[schema(required)]
    pub active_change: Option<ActiveStoryChange>,
    #[schema(required)]
    pub undoable_change: Option<UndoableStoryChange>,
    /// The essay that the story retells, for as long as that essay exists.
    #[schema(required)]
    pub essay_id: Option<Uuid>,
    /// Whose memory the story retells.
    #[schema(required)]
    pub storyteller_name: Option<String>,
    #[schema(required)]
    pub translation: Option<StoryTranslation>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryPage {
    /// Starts at 0.
    pub index: i32,
    pub text: String,
    pub word_count: usize,
    pub revision: i32,
    /// The selected illustration. It stays while a redraw is pending or has failed.
    #[schema(required)]
    pub image_key: Option<MediaKey>,
    #[schema(required)]
    pub thumbnail_key: Option<MediaKey>,
    pub image_status: ImageStatus,
    pub regen_count: i32,
    /// Every version, oldest first.
    pub illustrations: Vec<Illustration>,
    #[schema(required)]
    pub translation: Option<PageTranslation>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Illustration {
    pub image_key: MediaKey,
    pub thumbnail_key: MediaKey,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ActiveStoryChangeStatus {
    Pending,
    Failed,
}

/// An AI change that is being written or has failed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActiveStoryChange {
    pub id: Uuid,
    pub kind: StoryChangeKind,
    pub page_index: i32,
    pub instruction: String,
    pub status: ActiveStoryChangeStatus,
    #[schema(required)]
    pub failure_reason: Option<StoryFailureReason>,
}

/// The latest applied AI change.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UndoableStoryChange {
    pub id: Uuid,
    pub kind: StoryChangeKind,
    pub page_index: i32,
    /// Whether undoing the change would discard later edits of its pages.
    pub is_edited_since: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryTranslation {
    pub language: Language,
    pub status: TranslationStatus,
    #[schema(required)]
    pub failure_reason: Option<StoryFailureReason>,
    /// Empty until it is translated.
    pub title: String,
    pub is_title_outdated: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PageTranslation {
    pub text: String,
    pub revision: i32,
    /// Whether the page's text has changed since it was translated.
    pub is_outdated: bool,
    pub is_edited: bool,
}

/// Reads several tables. For a consistent result, call it in a repeatable-read transaction.
pub fn find_story_view(
    connection: &mut PgConnection,
    user_id: Uuid,
    story_id: Uuid,
) -> ApiResult<Story> {
    let story = repository::find_story(connection, StoryKey { user_id, story_id })?;
    load_story_view(connection, story)
}

pub fn load_story_view(connection: &mut PgConnection, story: StoryRecord) -> ApiResult<Story> {
    let pages = repository::list_pages(connection, story.id)?;
    let illustrations = repository::list_illustrations(connection, story.id)?;
    let mut changes = changes::list_changes(connection, story.id)?;
    let active_change = changes.pop_if(|change| !change.is_applied());
    let translation = translation::find_translation(connection, story.id)?;
    let passages = match translation {
        Some(_) => translation::list_passages(connection, story.id)?,
        None => Vec::new(),
    };

    Ok(Story {
        child_name: story.premise.child.name.clone(),
        storyteller_name: story.premise.get_storyteller_name().cloned(),
        page_count: get_page_count(story.premise.child.age).max(pages.len()),
        undoable_change: changes
            .last()
            .map(|change| build_undoable_change(change, &pages)),
        active_change: active_change.map(build_active_change),
        translation: translation
            .map(|translation| build_translation(translation, &story.title, &passages)),
        pages: pages
            .into_iter()
            .map(|page| build_page(page, &illustrations, &passages))
            .collect(),
        id: story.id,
        child_id: story.child_id,
        mood: story.mood,
        idea: story.idea,
        language: story.language,
        art_style: story.art_style,
        title: story.title,
        dedication: story.dedication,
        revision: story.revision,
        status: story.status,
        failure_reason: story.failure_reason,
        photo_id: story.photo_id,
        pdf_key: story.pdf_key,
        essay_id: story.essay_id,
        created_at: story.created_at,
        updated_at: story.updated_at,
    })
}

fn build_page(
    page: PageRecord,
    illustrations: &[IllustrationRecord],
    passages: &[PassageRecord],
) -> StoryPage {
    let illustrations: Vec<_> = illustrations
        .iter()
        .filter(|illustration| illustration.page_id == page.id)
        .map(|illustration| Illustration {
            image_key: illustration.image_key.clone(),
            thumbnail_key: illustration.thumbnail_key.clone(),
        })
        .collect();
    let selection = illustrations
        .iter()
        .find(|illustration| Some(&illustration.image_key) == page.image_key.as_ref());
    let passage = passages
        .iter()
        .find(|passage| passage.page_id == Some(page.id));
    StoryPage {
        index: page.page_index,
        word_count: count_words(&page.text),
        translation: passage.map(|passage| PageTranslation {
            text: passage.text.clone(),
            revision: passage.revision,
            is_outdated: passage.is_outdated(&page.text),
            is_edited: passage.is_edited,
        }),
        text: page.text,
        revision: page.revision,
        thumbnail_key: selection.map(|illustration| illustration.thumbnail_key.clone()),
        image_key: page.image_key,
        image_status: page.image_status,
        regen_count: page.regen_count,
        illustrations,
    }
}

fn build_active_change(change: ChangeRecord) -> ActiveStoryChange {
    ActiveStoryChange {
        id: change.id,
        kind: change.kind,
        page_index: change.page_index,
        status: if change.is_pending() {
            ActiveStoryChangeStatus::Pending
        } else {
            ActiveStoryChangeStatus::Failed
        },
        instruction: change.instruction,
        failure_reason: change.failure_reason,
    }
}

fn build_undoable_change(change: &ChangeRecord, pages: &[PageRecord]) -> UndoableStoryChange {
    UndoableStoryChange {
        id: change.id,
        kind: change.kind,
        page_index: change.page_index,
        is_edited_since: change.is_edited_since(pages),
    }
}

fn build_translation(
    translation: TranslationRecord,
    title: &str,
    passages: &[PassageRecord],
) -> StoryTranslation {
    let passage = passages.iter().find(|passage| passage.page_id.is_none());
    StoryTranslation {
        language: translation.language,
        status: translation.status,
        failure_reason: translation.failure_reason,
        title: passage
            .map(|passage| passage.text.clone())
            .unwrap_or_default(),
        is_title_outdated: passage.is_some_and(|passage| passage.is_outdated(title)),
    }
}
