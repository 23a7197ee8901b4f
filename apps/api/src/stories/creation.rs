//! Creates a story and starts its generation.

use chrono::{Datelike, NaiveDate, Utc};
use diesel::{Connection, PgConnection};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::jsonb::Jsonb;
use super::model::{ArtStyle, StoryStatus};
use super::premise::{Guest, Memory, Premise};
use super::records::{StoryKey, StoryRecord};
use super::transaction::{publish_story_event, update_story};
use super::writing::WriteStory;
use super::{admission, illustrations, repository};
use crate::children::{self, Child};
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::language::Language;
use crate::limits::{IDEA_MAX_LENGTH, STORY_GUEST_MAX_COUNT};
use crate::moods::Mood;
use crate::photos::{self, PhotoSubject};
use crate::quota::{self, GenerationKind};
use crate::text::Text;
use crate::{essays, jobs};

const LOCAL_DATE_YEARS: std::ops::RangeInclusive<i32> = 2000..=9999;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewStory {
    id: Option<Uuid>,
    child_id: Uuid,
    mood: Mood,
    idea: Option<Text>,
    language: Language,
    art_style: ArtStyle,
    /// Today's date on the device, for the mood entry.
    local_date: NaiveDate,
    photo_id: Option<Uuid>,
    /// The child's companions who take part.
    #[serde(default)]
    companion_names: Vec<Text>,
    /// The account's other children who take part.
    #[serde(default)]
    other_child_ids: Vec<Uuid>,
    /// The essay whose memory the story retells.
    essay_id: Option<Uuid>,
}

pub struct Creation {
    pub story: StoryRecord,
    /// The `generation_busy` error, if the story was kept as a draft. Return it after the commit.
    pub deferral: Option<ApiError>,
}

/// Repeating an id returns that story. A deferred draft is replaced, since its form may have changed.
pub fn create_story(
    connection: &mut PgConnection,
    config: &Config,
    user_id: Uuid,
    input: NewStory,
) -> ApiResult<Creation> {
    let key = StoryKey {
        user_id,
        story_id: input.id.unwrap_or_else(Uuid::new_v4),
    };
    match repository::lock_story(connection, key)? {
        Some(story) if is_deferred_draft(&story) => repository::delete_story(connection, &story)?,
        Some(story) => {
            return Ok(Creation {
                story,
                deferral: None,
            });
        }
        None => {}
    }
    let draft = build_draft(connection, key, input)?;
    repository::insert_story(connection, &draft)?;

    // The savepoint refunds the quota and keeps the draft.
    let result = connection.transaction(|connection| {
        update_story(connection, key, |connection, story| {
            start_generation(connection, config, story)
        })
    });
    match result {
        Ok(story) => Ok(Creation {
            story,
            deferral: None,
        }),
        Err(error) if error.code == ErrorCode::GenerationBusy => {
            publish_story_event(key)?;
            Ok(Creation {
                story: draft,
                deferral: Some(error),
            })
        }
        Err(error) => Err(error),
    }
}

/// Resumes a failed story at its first missing page, or starts a deferred draft.
pub fn retry_story(
    connection: &mut PgConnection,
    config: &Config,
    story: &mut StoryRecord,
) -> ApiResult<()> {
    if story.status == StoryStatus::Generating {
        return Ok(());
    }
    if !is_deferred_draft(story) {
        story.require_status(&[StoryStatus::Failed])?;
    }
    // The failed attempt's job may not have been removed yet.
    jobs::cancel_kind::<WriteStory>(connection, story.user_id, story.id)?;
    start_generation(connection, config, story)
}

fn is_deferred_draft(story: &StoryRecord) -> bool {
    story.status == StoryStatus::Draft && !story.has_pages()
}

fn start_generation(
    connection: &mut PgConnection,
    config: &Config,
    story: &mut StoryRecord,
) -> ApiResult<()> {
    quota::reserve_generation(
        connection,
        &config.quotas,
        story.user_id,
        GenerationKind::Story,
    )?;
    admission::admit_story(connection, config, story)?;
    story.status = StoryStatus::Generating;
    story.failure_reason = None;
    story.deadline_at = Some(repository::get_database_time(
        connection,
        config.generation_timeout,
    )?);
    illustrations::request_reference_image(connection, story)?;
    jobs::enqueue(
        connection,
        &WriteStory(story.key()),
        story.build_job_options(Utc::now()),
    )
}

fn build_draft(
    connection: &mut PgConnection,
    key: StoryKey,
    input: NewStory,
) -> ApiResult<StoryRecord> {
    if !LOCAL_DATE_YEARS.contains(&input.local_date.year()) {
        return Err(ApiError::invalid_field(
            "localDate",
            format!("the year must be in {LOCAL_DATE_YEARS:?}"),
        ));
    }
    let idea = input
        .idea
        .clone()
        .unwrap_or_default()
        .into_bounded("idea", 0..=IDEA_MAX_LENGTH)?;
    let premise = build_premise(connection, key.user_id, &input)?;
    let now = Utc::now();
    Ok(StoryRecord {
        id: key.story_id,
        user_id: key.user_id,
        child_id: input.child_id,
        mood: input.mood,
        idea,
        language: input.language,
        art_style: input.art_style,
        local_date: input.local_date,
        premise: Jsonb(premise),
        characters: Jsonb(Vec::new()),
        title: String::new(),
        dedication: String::new(),
        revision: 0,
        status: StoryStatus::Draft,
        failure_reason: None,
        deadline_at: None,
        is_reference_pending: false,
        photo_id: input.photo_id,
        essay_id: input.essay_id,
        pdf_key: None,
        cover_thumbnail_key: None,
        created_at: now,
        updated_at: now,
    })
}

fn build_premise(
    connection: &mut PgConnection,
    user_id: Uuid,
    input: &NewStory,
) -> ApiResult<Premise> {
    let child = children::find_child(connection, user_id, input.child_id)?;
    let guests = find_guests(connection, user_id, &child, input)?;
    let photo = input
        .photo_id
        .map(|id| photos::find_usable_photo(connection, user_id, id, child.id))
        .transpose()?;
    let includes_parent = photo.is_some_and(|photo| photo.subject == PhotoSubject::Parent);
    let memory = input
        .essay_id
        .map(|id| find_memory(connection, user_id, id))
        .transpose()?;
    Ok(Premise::new(child, guests, includes_parent, memory))
}

fn find_guests(
    connection: &mut PgConnection,
    user_id: Uuid,
    child: &Child,
    input: &NewStory,
) -> ApiResult<Vec<Guest>> {
    if input.companion_names.len() + input.other_child_ids.len() > STORY_GUEST_MAX_COUNT {
        let message = format!(
            "companionNames and otherChildIds may hold {STORY_GUEST_MAX_COUNT} items in total"
        );
        return Err(
            ApiError::invalid_field("companionNames", message).with_limit(STORY_GUEST_MAX_COUNT)
        );
    }
    let mut guests = Vec::new();
    for name in &input.companion_names {
        let companion = child
            .companions
            .iter()
            .find(|companion| companion.name == **name);
        let error = || ApiError::invalid_field("companionNames", "the child has no such companion");
        guests.push(Guest::from_companion(companion.ok_or_else(error)?));
    }
    for &other_child_id in input.other_child_ids.iter().filter(|id| **id != child.id) {
        guests.push(Guest::from_child(children::find_child(
            connection,
            user_id,
            other_child_id,
        )?));
    }
    Ok(guests)
}

fn find_memory(connection: &mut PgConnection, user_id: Uuid, essay_id: Uuid) -> ApiResult<Memory> {
    let essay = essays::find_essay(connection, user_id, essay_id)?;
    if essay.body.is_empty() {
        return Err(ApiError::new(
            ErrorCode::InvalidState,
            "the essay has no body yet",
        ));
    }
    Ok(Memory::new(
        essay.storyteller_name,
        essay.title,
        &essay.body,
    ))
}
