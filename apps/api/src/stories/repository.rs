//! Queries on stories, pages and illustrations.

use std::time::Duration;

use chrono::{DateTime, Utc};
use diesel::dsl::exists;
use diesel::prelude::*;
use uuid::Uuid;

use super::records::{IllustrationRecord, PageRecord, StoryKey, StoryRecord};
use crate::database::{get_current_time, to_interval};
use crate::error::{ApiError, ApiResult};
use crate::media::MediaKey;
use crate::schema::{stories, story_illustrations, story_pages};
use crate::users;

#[diesel::dsl::auto_type(no_type_alias)]
fn filter_story(user_id: Uuid, story_id: Uuid) -> _ {
    stories::table
        .find(story_id)
        .filter(stories::user_id.eq(user_id))
}

pub fn find_story(connection: &mut PgConnection, key: StoryKey) -> ApiResult<StoryRecord> {
    let query = filter_story(key.user_id, key.story_id).select(StoryRecord::as_select());
    query
        .first(connection)
        .optional()?
        .ok_or_else(|| ApiError::not_found("story"))
}

/// Locks the account first, as the deletions that cascade to stories do, so that they cannot deadlock.
pub fn lock_story(connection: &mut PgConnection, key: StoryKey) -> ApiResult<Option<StoryRecord>> {
    users::lock_user(connection, key.user_id)?;
    let query = filter_story(key.user_id, key.story_id).select(StoryRecord::as_select());
    Ok(query.for_no_key_update().first(connection).optional()?)
}

/// Fails with `not_found` if the id belongs to another account's story.
pub fn insert_story(connection: &mut PgConnection, story: &StoryRecord) -> ApiResult<()> {
    let statement = diesel::insert_into(stories::table)
        .values(story)
        .on_conflict_do_nothing();
    match statement.execute(connection)? {
        0 => Err(ApiError::not_found("story")),
        _ => Ok(()),
    }
}

pub fn save_story(connection: &mut PgConnection, story: &StoryRecord) -> ApiResult<()> {
    diesel::update(story).set(story).execute(connection)?;
    Ok(())
}

/// A cheaper [`save_story`], for a change that affects only the story's pages or other dependent rows.
pub fn save_update_time(connection: &mut PgConnection, story: &StoryRecord) -> ApiResult<()> {
    diesel::update(story)
        .set(stories::updated_at.eq(story.updated_at))
        .execute(connection)?;
    Ok(())
}

pub fn delete_story(connection: &mut PgConnection, story: &StoryRecord) -> ApiResult<()> {
    diesel::delete(story).execute(connection)?;
    Ok(())
}

pub fn list_essay_stories(
    connection: &mut PgConnection,
    user_id: Uuid,
    essay_id: Uuid,
) -> ApiResult<Vec<StoryRecord>> {
    Ok(stories::table
        .filter(
            stories::user_id
                .eq(user_id)
                .and(stories::essay_id.eq(essay_id)),
        )
        .order(stories::created_at.desc())
        .select(StoryRecord::as_select())
        .load(connection)?)
}

/// Returns the child's age and the number of published pages of every generating story.
pub fn list_generation_progress(connection: &mut PgConnection) -> ApiResult<Vec<(i32, i64)>> {
    let child_age =
        diesel::dsl::sql::<diesel::sql_types::Integer>("(premise -> 'child' -> 'age')::integer");
    let page_count = story_pages::table
        .filter(story_pages::story_id.eq(stories::id))
        .count()
        .single_value();
    Ok(stories::table
        .filter(stories::deadline_at.is_not_null())
        .select((child_age, page_count.assume_not_null()))
        .load(connection)?)
}

pub fn list_overdue_stories(connection: &mut PgConnection) -> ApiResult<Vec<StoryKey>> {
    Ok(stories::table
        .filter(stories::deadline_at.le(get_current_time().nullable()))
        .select((stories::user_id, stories::id))
        .load(connection)?)
}

/// Returns the time `offset` from now on the database's clock, which all replicas share.
pub fn get_database_time(
    connection: &mut PgConnection,
    offset: Duration,
) -> ApiResult<DateTime<Utc>> {
    Ok(diesel::select(get_current_time() + to_interval(offset)).get_result(connection)?)
}

pub fn list_pages(connection: &mut PgConnection, story_id: Uuid) -> ApiResult<Vec<PageRecord>> {
    Ok(story_pages::table
        .filter(story_pages::story_id.eq(story_id))
        .order(story_pages::page_index)
        .select(PageRecord::as_select())
        .load(connection)?)
}

pub fn find_page(
    connection: &mut PgConnection,
    story_id: Uuid,
    page_index: i32,
) -> ApiResult<PageRecord> {
    story_pages::table
        .filter(
            story_pages::story_id
                .eq(story_id)
                .and(story_pages::page_index.eq(page_index)),
        )
        .select(PageRecord::as_select())
        .first(connection)
        .optional()?
        .ok_or_else(|| ApiError::not_found("page"))
}

pub fn insert_page(connection: &mut PgConnection, page: &PageRecord) -> ApiResult<()> {
    diesel::insert_into(story_pages::table)
        .values(page)
        .execute(connection)?;
    Ok(())
}

pub fn update_page(connection: &mut PgConnection, page: &PageRecord) -> ApiResult<()> {
    diesel::update(page).set(page).execute(connection)?;
    Ok(())
}

/// Inserts `page`, or replaces the page that has its id.
pub fn save_page(connection: &mut PgConnection, page: &PageRecord) -> ApiResult<()> {
    diesel::insert_into(story_pages::table)
        .values(page)
        .on_conflict(story_pages::id)
        .do_update()
        .set(page)
        .execute(connection)?;
    Ok(())
}

pub fn delete_page(connection: &mut PgConnection, page: &PageRecord) -> ApiResult<()> {
    diesel::delete(page).execute(connection)?;
    Ok(())
}

/// Returns every version of every page's illustration, oldest first.
pub fn list_illustrations(
    connection: &mut PgConnection,
    story_id: Uuid,
) -> ApiResult<Vec<IllustrationRecord>> {
    Ok(story_illustrations::table
        .inner_join(story_pages::table.on(story_pages::id.eq(story_illustrations::page_id)))
        .filter(story_pages::story_id.eq(story_id))
        .order(story_illustrations::created_at)
        .select(IllustrationRecord::as_select())
        .load(connection)?)
}

pub fn has_illustration(
    connection: &mut PgConnection,
    page_id: Uuid,
    image_key: &MediaKey,
) -> ApiResult<bool> {
    Ok(diesel::select(exists(
        story_illustrations::table.find((page_id, image_key)),
    ))
    .get_result(connection)?)
}

pub fn insert_illustration(
    connection: &mut PgConnection,
    illustration: &IllustrationRecord,
) -> ApiResult<()> {
    diesel::insert_into(story_illustrations::table)
        .values(illustration)
        .execute(connection)?;
    Ok(())
}

pub fn delete_unselected_illustrations(
    connection: &mut PgConnection,
    page: &PageRecord,
) -> ApiResult<()> {
    diesel::delete(story_illustrations::table)
        .filter(story_illustrations::page_id.eq(page.id))
        .filter(
            story_illustrations::image_key
                .nullable()
                .is_distinct_from(&page.image_key),
        )
        .execute(connection)?;
    Ok(())
}

/// Returns the thumbnail of the first page that has an illustration.
pub fn find_cover_thumbnail(
    connection: &mut PgConnection,
    story_id: Uuid,
) -> ApiResult<Option<MediaKey>> {
    Ok(story_illustrations::table
        .inner_join(story_pages::table.on(story_pages::id.eq(story_illustrations::page_id)))
        .filter(story_pages::story_id.eq(story_id))
        .filter(story_pages::image_key.eq(story_illustrations::image_key.nullable()))
        .order(story_pages::page_index)
        .select(story_illustrations::thumbnail_key)
        .first(connection)
        .optional()?)
}
