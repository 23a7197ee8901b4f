//! The reference image: the child, and a parent from a photo, in the story's art style.

use diesel::prelude::*;
use serde_json::json;
use sha2::{Digest, Sha256};

use super::drawing::{draw_image, run_drawing, store_jpeg};
use super::job::{DrawImage, ImageSubject};
use super::prompt::build_reference_prompt;
use super::queue::enqueue_first_illustration;
use crate::error::{ApiError, ApiResult};
use crate::jobs::{self, Lease};
use crate::media::{FileKind, MediaKey};
use crate::photos;
use crate::schema::reference_images;
use crate::state::AppState;
use crate::stories::model::ImageStatus;
use crate::stories::records::{StoryKey, StoryRecord};
use crate::stories::repository;
use crate::stories::transaction::commit_job_result;

const REFERENCE_MAX_EDGE: u32 = 1024;

pub fn request_reference_image(
    connection: &mut PgConnection,
    story: &mut StoryRecord,
) -> ApiResult<()> {
    // Once pages exist, their illustrations have been requested without waiting.
    if story.is_reference_pending
        || story.has_pages()
        || find_reference_image(connection, story)?.is_some()
    {
        return Ok(());
    }
    story.is_reference_pending = true;
    let job = DrawImage {
        story: story.key(),
        subject: ImageSubject::Reference,
    };
    jobs::enqueue(connection, &job, story.build_job_options(story.created_at))
}

pub fn find_reference_image(
    connection: &mut PgConnection,
    story: &StoryRecord,
) -> ApiResult<Option<MediaKey>> {
    Ok(reference_images::table
        .find((story.child_id, compute_cache_key(story)))
        .select(reference_images::image_key)
        .first(connection)
        .optional()?)
}

pub async fn draw_reference_image(state: &AppState, lease: &Lease, key: StoryKey) -> ApiResult<()> {
    let (story, is_cached) = state
        .database
        .run(move |connection| {
            let story = repository::find_story(connection, key)?;
            let is_cached = find_reference_image(connection, &story)?.is_some();
            Ok((story, is_cached))
        })
        .await?;
    let image_key = if is_cached {
        None
    } else {
        create_image(state, &story).await?
    };
    let photo_id = story.photo_id;

    commit_job_result(state, lease, key, move |connection, story| {
        if story.photo_id != photo_id {
            return Err(ApiError::not_found("photo"));
        }
        if let Some(image_key) = image_key {
            insert_reference_image(connection, story, &image_key)?;
        }
        release_illustrations(connection, story)
    })
    .await
}

/// Enqueues the pages that have waited for the reference image, whether or not it could be drawn.
pub fn release_illustrations(
    connection: &mut PgConnection,
    story: &mut StoryRecord,
) -> ApiResult<()> {
    if !std::mem::take(&mut story.is_reference_pending) {
        return Ok(());
    }
    repository::list_pages(connection, story.id)?
        .iter()
        .filter(|page| page.image_status == ImageStatus::Pending)
        .try_for_each(|page| enqueue_first_illustration(connection, story, page))
}

async fn create_image(state: &AppState, story: &StoryRecord) -> ApiResult<Option<MediaKey>> {
    let photo = read_photo(state, story).await?;
    let prompt = build_reference_prompt(story);
    let Some(image) = run_drawing(state, story, draw_image(state, &prompt, photo)).await? else {
        return Ok(None);
    };
    store_jpeg(
        state,
        story.user_id,
        FileKind::ReferenceImage,
        &image,
        REFERENCE_MAX_EDGE,
    )
    .await
    .map(Some)
}

async fn read_photo(state: &AppState, story: &StoryRecord) -> ApiResult<Option<Vec<u8>>> {
    let StoryRecord {
        photo_id: Some(photo_id),
        user_id,
        child_id,
        ..
    } = *story
    else {
        return Ok(None);
    };
    let photo = state
        .database
        .run(move |connection| photos::find_usable_photo(connection, user_id, photo_id, child_id))
        .await?;
    Ok(Some(
        state
            .storage
            .read(FileKind::Photo, &photo.storage_key)
            .await?,
    ))
}

fn insert_reference_image(
    connection: &mut PgConnection,
    story: &StoryRecord,
    image_key: &MediaKey,
) -> ApiResult<()> {
    diesel::insert_into(reference_images::table)
        .values((
            reference_images::child_id.eq(story.child_id),
            reference_images::cache_key.eq(compute_cache_key(story)),
            reference_images::photo_id.eq(story.photo_id),
            reference_images::image_key.eq(image_key),
        ))
        .on_conflict_do_nothing()
        .execute(connection)?;
    Ok(())
}

fn compute_cache_key(story: &StoryRecord) -> String {
    let premise = &story.premise;
    let inputs = json!([
        premise.child.age,
        premise.child.gender,
        premise.child_appearance,
        story.photo_id,
        story.art_style
    ]);
    hex::encode(Sha256::digest(inputs.to_string()))
}
