//! The changes that a user makes to an essay. Each takes the essay's locked row.

use diesel::prelude::*;
use uuid::Uuid;

use super::clips::{list_clips, transcribe_unedited_clips};
use super::model::{EssayFailureReason, EssayRow, EssayStatus};
use super::refinement::delete_sections;
use crate::error::{ApiError, ApiResult};
use crate::jobs;
use crate::language::Language;
use crate::media::{self, FileKind, MediaKey};
use crate::revision::require_revision;
use crate::schema::{essay_collection_chapters, essay_collections, essays};

#[derive(AsChangeset, Insertable)]
#[diesel(table_name = essays, treat_none_as_null = true)]
pub struct EssayDetails {
    pub storyteller_name: String,
    pub topic: Option<String>,
    pub language: Language,
}

/// Does nothing if an essay has this `id` already.
pub fn insert_essay(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    details: &EssayDetails,
) -> ApiResult<()> {
    diesel::insert_into(essays::table)
        .values((essays::id.eq(id), essays::user_id.eq(user_id), details))
        .on_conflict_do_nothing()
        .execute(connection)?;
    Ok(())
}

pub fn update_details(
    connection: &mut PgConnection,
    essay: &EssayRow,
    details: &EssayDetails,
) -> ApiResult<()> {
    essay.require_unfinished()?;
    diesel::update(essays::table.find(essay.id))
        .set(details)
        .execute(connection)?;
    if details.language != essay.language {
        essay.require_state(essay.status != EssayStatus::Generating)?;
        delete_sections(connection, essay.id)?;
        transcribe_unedited_clips(connection, essay)?;
    }
    Ok(())
}

/// An edit that arrives during a refinement is accepted: it becomes a version when that ends.
pub fn update_text(
    connection: &mut PgConnection,
    essay: &EssayRow,
    title: &str,
    body: &str,
    base_revision: i32,
) -> ApiResult<()> {
    if essay.title == title && essay.body == body {
        return Ok(());
    }
    essay.require_written()?;
    essay.require_unfinished()?;
    require_revision(essay.revision, base_revision)?;
    diesel::update(essays::table.find(essay.id))
        .set((
            essays::title.eq(title),
            essays::body.eq(body),
            essays::is_text_edited.eq(true),
            essays::revision.eq(essays::revision + 1),
        ))
        .execute(connection)?;
    Ok(())
}

pub fn mark_finished(
    connection: &mut PgConnection,
    essay: &EssayRow,
    base_revision: i32,
) -> ApiResult<()> {
    if essay.status == EssayStatus::Finished {
        return Ok(());
    }
    essay.require_status(EssayStatus::Ready)?;
    require_revision(essay.revision, base_revision)?;
    for (field, text) in [("title", &essay.title), ("body", &essay.body)] {
        if text.is_empty() {
            return Err(ApiError::invalid_field(
                field,
                format!("{field} of a finished essay must not be empty"),
            ));
        }
    }
    diesel::update(essays::table.find(essay.id))
        .set((
            essays::status.eq(EssayStatus::Finished),
            essays::failure_reason.eq(None::<EssayFailureReason>),
        ))
        .execute(connection)?;
    delete_sections(connection, essay.id)
}

pub fn attach_pdf(
    connection: &mut PgConnection,
    essay: &EssayRow,
    pdf_key: &MediaKey,
) -> ApiResult<()> {
    essay.require_status(EssayStatus::Finished)?;
    media::find_upload(connection, essay.user_id, pdf_key, FileKind::Pdf, "pdfKey")?;
    diesel::update(essays::table.find(essay.id))
        .set(essays::pdf_key.eq(pdf_key))
        .execute(connection)?;
    Ok(())
}

pub fn has_recordings(connection: &mut PgConnection, essay: &EssayRow) -> ApiResult<bool> {
    Ok(list_clips(connection, essay.id)?
        .iter()
        .any(|clip| clip.audio_key.is_some()))
}

/// Also discards the PDF of each collection that prints the essay.
pub fn remove_essay(connection: &mut PgConnection, essay: &EssayRow) -> ApiResult<()> {
    let collection_ids = essay_collection_chapters::table
        .filter(essay_collection_chapters::essay_id.eq(essay.id))
        .select(essay_collection_chapters::collection_id);
    diesel::update(essay_collections::table.filter(essay_collections::id.eq_any(collection_ids)))
        .set((
            essay_collections::pdf_key.eq(None::<MediaKey>),
            essay_collections::revision.eq(essay_collections::revision + 1),
        ))
        .execute(connection)?;
    jobs::cancel(connection, essay.user_id, essay.id)?;
    diesel::delete(essays::table.find(essay.id)).execute(connection)?;
    Ok(())
}
