use diesel::prelude::*;
use uuid::Uuid;

use super::model::{CollectionRow, Cover, EssayCollection, EssayCollectionChapter};
use crate::database::get_current_time;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::essays::EssayStatus;
use crate::media::{self, FileKind, MediaKey};
use crate::revision::require_revision;
use crate::schema::{essay_collection_chapters as chapters, essay_collections, essays};

#[diesel::dsl::auto_type(no_type_alias)]
fn select_collection(user_id: Uuid, id: Uuid) -> _ {
    essay_collections::table
        .filter(essay_collections::id.eq(id))
        .filter(essay_collections::user_id.eq(user_id))
}

pub fn find_collection(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<EssayCollection> {
    let row = select_collection(user_id, id)
        .select(CollectionRow::as_select())
        .first(connection)?;
    let chapters = chapters::table
        .inner_join(essays::table)
        .filter(chapters::collection_id.eq(id))
        .order(chapters::position)
        .select(EssayCollectionChapter::as_select())
        .load(connection)?;
    Ok(EssayCollection {
        id,
        title: row.cover.title,
        dedication: row.cover.dedication,
        storyteller_name: row.cover.storyteller_name,
        language: row.cover.language,
        chapters,
        revision: row.revision,
        pdf_key: row.pdf_key,
        created_at: row.created_at,
        updated_at: row.updated_at,
    })
}

/// Does nothing if a collection has this `id` already.
pub fn insert_collection(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    cover: &Cover,
    essay_ids: &[Uuid],
) -> ApiResult<()> {
    let inserted_count = diesel::insert_into(essay_collections::table)
        .values((
            essay_collections::id.eq(id),
            essay_collections::user_id.eq(user_id),
            cover,
        ))
        .on_conflict_do_nothing()
        .execute(connection)?;
    if inserted_count == 0 {
        return Ok(());
    }
    lock_finished_essays(connection, user_id, essay_ids)?;
    replace_chapters(connection, id, essay_ids)
}

pub fn update_collection(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    cover: &Cover,
    essay_ids: &[Uuid],
    base_revision: i32,
) -> ApiResult<()> {
    // Deleting an essay takes these locks in the same order.
    lock_finished_essays(connection, user_id, essay_ids)?;
    let row = lock_collection(connection, user_id, id)?;
    let current_ids: Vec<Uuid> = chapters::table
        .filter(chapters::collection_id.eq(id))
        .order(chapters::position)
        .select(chapters::essay_id)
        .load(connection)?;
    if row.cover == *cover && current_ids == essay_ids {
        return Ok(());
    }
    require_revision(row.revision, base_revision)?;
    diesel::update(essay_collections::table.find(id))
        .set((
            cover,
            essay_collections::revision.eq(row.revision + 1),
            essay_collections::pdf_key.eq(None::<MediaKey>),
            essay_collections::updated_at.eq(get_current_time()),
        ))
        .execute(connection)?;
    replace_chapters(connection, id, essay_ids)
}

pub fn attach_pdf(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    pdf_key: &MediaKey,
    base_revision: i32,
) -> ApiResult<()> {
    require_revision(
        lock_collection(connection, user_id, id)?.revision,
        base_revision,
    )?;
    media::find_upload(connection, user_id, pdf_key, FileKind::Pdf, "pdfKey")?;
    diesel::update(essay_collections::table.find(id))
        .set(essay_collections::pdf_key.eq(pdf_key))
        .execute(connection)?;
    Ok(())
}

pub fn remove_collection(connection: &mut PgConnection, user_id: Uuid, id: Uuid) -> ApiResult<()> {
    match diesel::delete(select_collection(user_id, id)).execute(connection)? {
        0 => Err(ApiError::not_found("essay collection")),
        _ => Ok(()),
    }
}

fn lock_collection(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<CollectionRow> {
    Ok(select_collection(user_id, id)
        .select(CollectionRow::as_select())
        .for_no_key_update()
        .first(connection)?)
}

fn lock_finished_essays(
    connection: &mut PgConnection,
    user_id: Uuid,
    essay_ids: &[Uuid],
) -> ApiResult<()> {
    let statuses: Vec<EssayStatus> = essays::table
        .filter(essays::id.eq_any(essay_ids))
        .filter(essays::user_id.eq(user_id))
        .select(essays::status)
        .for_share()
        .load(connection)?;
    if statuses.len() < essay_ids.len() {
        return Err(ApiError::not_found("essay").with_field("essayIds"));
    }
    if statuses
        .iter()
        .any(|status| *status != EssayStatus::Finished)
    {
        return Err(ApiError::new(
            ErrorCode::InvalidState,
            "every essay in essayIds must be finished",
        ));
    }
    Ok(())
}

fn replace_chapters(connection: &mut PgConnection, id: Uuid, essay_ids: &[Uuid]) -> ApiResult<()> {
    diesel::delete(chapters::table.filter(chapters::collection_id.eq(id))).execute(connection)?;
    let rows: Vec<_> = (0..)
        .zip(essay_ids)
        .map(|(position, essay_id)| {
            (
                chapters::collection_id.eq(id),
                chapters::essay_id.eq(essay_id),
                chapters::position.eq(position),
            )
        })
        .collect();
    diesel::insert_into(chapters::table)
        .values(rows)
        .execute(connection)?;
    Ok(())
}
