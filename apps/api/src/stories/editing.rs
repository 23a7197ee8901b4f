//! The family's own edits. An edit that already holds succeeds at any revision and in any status,
//! so the app can repeat a request whose response it lost.

use diesel::PgConnection;
use serde::Deserialize;
use utoipa::ToSchema;

use super::records::StoryRecord;
use super::{repository, translation};
use crate::error::ApiResult;
use crate::limits::{DEDICATION_MAX_LENGTH, PAGE_TEXT_MAX_LENGTH, TITLE_MAX_LENGTH};
use crate::revision::require_revision;
use crate::text::Text;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryEdit {
    base_revision: i32,
    title: Option<Text>,
    dedication: Option<Text>,
    translated_title: Option<Text>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryPageEdit {
    base_revision: i32,
    text: Text,
}

pub fn edit_story(
    connection: &mut PgConnection,
    story: &mut StoryRecord,
    edit: StoryEdit,
) -> ApiResult<()> {
    let validate = |text: Option<Text>, field, length| {
        text.map(|text| text.into_bounded(field, length))
            .transpose()
    };
    let title =
        validate(edit.title, "title", 1..=TITLE_MAX_LENGTH)?.filter(|title| *title != story.title);
    let dedication = validate(edit.dedication, "dedication", 0..=DEDICATION_MAX_LENGTH)?
        .filter(|dedication| *dedication != story.dedication);
    let mut translated_title = None;
    if let Some(text) = validate(
        edit.translated_title,
        "translatedTitle",
        0..=TITLE_MAX_LENGTH,
    )? {
        let passage = translation::find_passage(connection, story.id, None)?;
        translated_title = (passage.text != text).then_some((passage, text));
    }
    if title.is_none() && dedication.is_none() && translated_title.is_none() {
        return Ok(());
    }

    require_current_revision(story, story.revision, edit.base_revision)?;
    story.revision += 1;
    if let Some(title) = title {
        story.title = title;
    }
    if let Some(dedication) = dedication {
        story.dedication = dedication;
    }
    match translated_title {
        Some((passage, text)) => {
            translation::save_passage(connection, &passage.edit(text, &story.title))
        }
        None => Ok(()),
    }
}

pub fn edit_page(
    connection: &mut PgConnection,
    story: &StoryRecord,
    page_index: i32,
    edit: StoryPageEdit,
) -> ApiResult<()> {
    let text = edit.text.into_bounded("text", 0..=PAGE_TEXT_MAX_LENGTH)?;
    let mut page = repository::find_page(connection, story.id, page_index)?;
    if page.text == text {
        return Ok(());
    }
    require_current_revision(story, page.revision, edit.base_revision)?;
    page.text = text;
    page.revision += 1;
    repository::update_page(connection, &page)
}

/// Saving an outdated translation unchanged, at its current revision, marks it as up to date.
pub fn edit_page_translation(
    connection: &mut PgConnection,
    story: &StoryRecord,
    page_index: i32,
    edit: StoryPageEdit,
) -> ApiResult<()> {
    let text = edit.text.into_bounded("text", 0..=PAGE_TEXT_MAX_LENGTH)?;
    let page = repository::find_page(connection, story.id, page_index)?;
    let passage = translation::find_passage(connection, story.id, Some(page.id))?;
    let is_confirmation = passage.is_outdated(&page.text) && passage.revision == edit.base_revision;
    if passage.text == text && !is_confirmation {
        return Ok(());
    }
    require_current_revision(story, passage.revision, edit.base_revision)?;
    translation::save_passage(connection, &passage.edit(text, &page.text))
}

fn require_current_revision(
    story: &StoryRecord,
    revision: i32,
    base_revision: i32,
) -> ApiResult<()> {
    story.require_editable()?;
    require_revision(revision, base_revision)
}
