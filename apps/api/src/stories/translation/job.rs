use std::sync::Arc;

use diesel::PgConnection;
use serde::{Deserialize, Serialize};

use super::repository::{self as translation_repository, select_passage};
use super::translator::{Passage, translate_passages};
use crate::config::Config;
use crate::error::ApiResult;
use crate::jobs::{Job, Lease};
use crate::language::Language;
use crate::state::AppState;
use crate::stories::model::{StoryFailureReason, TranslationStatus};
use crate::stories::records::{StoryKey, StoryRecord};
use crate::stories::repository;
use crate::stories::transaction::{commit_job_result, update_story};

/// Translates the passages that are missing or outdated, and stores all of them or none.
#[derive(Serialize, Deserialize)]
pub struct TranslateStory {
    pub(super) story: StoryKey,
    pub(super) replaces_edited: bool,
}

impl Job for TranslateStory {
    const KIND: &'static str = "translate_story";

    fn get_capacity(config: &Config) -> usize {
        config.inference.text.concurrency
    }

    async fn run(&self, state: &Arc<AppState>, lease: &Lease) -> ApiResult<()> {
        let key = self.story;
        let (story, language, book) = state
            .database
            .run(move |connection| {
                let story = repository::find_story(connection, key)?;
                let language = find_pending_language(connection, &story)?;
                let book = list_book_passages(connection, &story)?;
                Ok((story, language, book))
            })
            .await?;
        let Some(language) = language else {
            return Ok(());
        };
        let due_passages: Vec<_> = book
            .iter()
            .filter(|passage| self.is_due(passage))
            .cloned()
            .collect();
        let result =
            translate_passages(&state.inference, &story, language, &book, &due_passages).await;

        commit_job_result(state, lease, key, move |connection, story| {
            let failure_reason = match result {
                Ok(texts) => store_texts(connection, story, due_passages, texts).map(|()| None)?,
                Err(fault) => Some(fault.to_failure_reason()),
            };
            translation_repository::end_translation(connection, story.id, failure_reason)
        })
        .await
    }

    fn record_failure(&self, connection: &mut PgConnection) -> ApiResult<()> {
        update_story(
            connection,
            self.story,
            |connection, story| match find_pending_language(connection, story)? {
                Some(_) => translation_repository::end_translation(
                    connection,
                    story.id,
                    Some(StoryFailureReason::Internal),
                ),
                None => Ok(()),
            },
        )
        .map(drop)
    }
}

impl TranslateStory {
    fn is_due(&self, passage: &Passage) -> bool {
        let translation = &passage.translation;
        translation.is_outdated(&passage.source_text)
            && (self.replaces_edited || !translation.is_edited)
    }
}

fn find_pending_language(
    connection: &mut PgConnection,
    story: &StoryRecord,
) -> ApiResult<Option<Language>> {
    Ok(
        translation_repository::find_translation(connection, story.id)?
            .filter(|translation| translation.status == TranslationStatus::Pending)
            .map(|translation| translation.language),
    )
}

/// Returns the title and then the pages, each with its current translation.
fn list_book_passages(
    connection: &mut PgConnection,
    story: &StoryRecord,
) -> ApiResult<Vec<Passage>> {
    let translations = translation_repository::list_passages(connection, story.id)?;
    let pages = repository::list_pages(connection, story.id)?;
    Ok(std::iter::once((None, story.title.clone()))
        .chain(pages.into_iter().map(|page| (Some(page.id), page.text)))
        .map(|(page_id, source_text)| Passage {
            source_text,
            translation: select_passage(&translations, story.id, page_id),
        })
        .collect())
}

/// Skips a passage whose translation was edited, or whose page was removed, while the model wrote.
fn store_texts(
    connection: &mut PgConnection,
    story: &StoryRecord,
    passages: Vec<Passage>,
    texts: Vec<String>,
) -> ApiResult<()> {
    let current_book = list_book_passages(connection, story)?;
    for (
        Passage {
            source_text,
            translation,
        },
        text,
    ) in passages.into_iter().zip(texts)
    {
        let is_unchanged = current_book.iter().any(|current| {
            current.translation.page_id == translation.page_id
                && current.translation.revision == translation.revision
        });
        if is_unchanged {
            translation_repository::save_passage(
                connection,
                &translation.replace(text, &source_text),
            )?;
        }
    }
    Ok(())
}
