//! Turns each type of record into a document, copying its files into the archive on the way.

use uuid::Uuid;

use super::archive::Archive;
use super::document::{Block, Document, Passage};
use super::labels::Labels;
use crate::error::ApiResult;
use crate::language::Language;
use crate::library::{LibraryItem, LibraryItemType};
use crate::media::MediaKey;
use crate::stories::Story;
use crate::{essay_collections, essays, stories};

pub struct RecordExporter<'a> {
    pub archive: &'a mut Archive,
    pub labels: &'a Labels,
    pub directory: &'a str,
    /// The name, without its extension, of the record's PDF.
    pub file_stem: &'a str,
}

impl RecordExporter<'_> {
    pub fn export(&mut self, item: &LibraryItem) -> ApiResult<Document> {
        match item.item_type {
            LibraryItemType::Story => self.export_story(item.id),
            LibraryItemType::Essay => self.export_essay(item.id),
            LibraryItemType::EssayCollection => self.export_collection(item.id),
        }
    }

    fn export_story(&mut self, id: Uuid) -> ApiResult<Document> {
        let story = self
            .archive
            .read(move |connection, user_id| stories::find_story_view(connection, user_id, id))?;
        let mut blocks = vec![Block::Text(Passage::new(story.language, &story.dedication))];
        for page in &story.pages {
            let image_name = self.add_media(
                &format!("page-{:02}", page.index + 1),
                page.image_key.as_ref(),
            )?;
            blocks.extend(image_name.map(Block::Image));
            blocks.push(Block::Text(Passage::new(story.language, &page.text)));
            if let Some((translation, passage)) =
                story.translation.as_ref().zip(page.translation.as_ref())
            {
                blocks.push(Block::Translation(Passage::new(
                    translation.language,
                    &passage.text,
                )));
            }
        }
        if !story.idea.is_empty() {
            blocks.extend(self.build_section(
                self.labels.idea,
                vec![Block::Text(Passage::new(story.language, &story.idea))],
            ));
        }
        let other_illustrations = self.export_unselected_illustrations(&story)?;
        blocks.extend(self.build_section(self.labels.other_illustrations, other_illustrations));

        Ok(Document {
            pdf_name: self.add_media(self.file_stem, story.pdf_key.as_ref())?,
            title: story.title,
            translated_title: story
                .translation
                .map(|translation| Passage::new(translation.language, translation.title)),
            language: story.language,
            person_name: [Some(story.child_name), story.storyteller_name]
                .into_iter()
                .flatten()
                .collect::<Vec<_>>()
                .join(" · "),
            date: story.created_at.date_naive(),
            blocks,
        })
    }

    fn export_unselected_illustrations(&mut self, story: &Story) -> ApiResult<Vec<Block>> {
        let mut blocks = Vec::new();
        for page in &story.pages {
            for (version, illustration) in (1..).zip(&page.illustrations) {
                if page.image_key.as_ref() != Some(&illustration.image_key) {
                    let stem = format!("page-{:02}-version-{version}", page.index + 1);
                    blocks.extend(
                        self.add_media(&stem, Some(&illustration.image_key))?
                            .map(Block::Image),
                    );
                }
            }
        }
        Ok(blocks)
    }

    fn export_essay(&mut self, id: Uuid) -> ApiResult<Document> {
        let (essay, versions) = self.archive.read(move |connection, user_id| {
            Ok((
                essays::find_essay_view(connection, user_id, id)?,
                essays::list_versions(connection, id)?,
            ))
        })?;
        let language = essay.language;

        let mut clip_blocks = Vec::new();
        for (number, clip) in (1..).zip(essay.clips) {
            clip_blocks.extend(
                clip.question
                    .map(|question| Block::Subheading(Passage::new(language, question))),
            );
            clip_blocks.extend(
                self.add_media(&format!("recording-{number:02}"), clip.audio_key.as_ref())?
                    .map(Block::Audio),
            );
            clip_blocks.push(Block::Text(Passage::new(language, clip.transcript)));
        }
        let version_blocks = versions
            .into_iter()
            .flat_map(|version| build_chapter(language, version.title, version.body));

        let mut blocks = vec![Block::Text(Passage::new(language, essay.body))];
        blocks.extend(self.build_section(self.labels.recordings, clip_blocks));
        blocks.extend(self.build_section(self.labels.earlier_versions, version_blocks.collect()));
        Ok(Document {
            pdf_name: self.add_media(self.file_stem, essay.pdf_key.as_ref())?,
            title: essay.title,
            translated_title: None,
            language,
            person_name: essay.storyteller_name,
            date: essay.created_at.date_naive(),
            blocks,
        })
    }

    fn export_collection(&mut self, id: Uuid) -> ApiResult<Document> {
        let collection = self.archive.read(move |connection, user_id| {
            essay_collections::find_collection(connection, user_id, id)
        })?;
        let mut blocks = vec![Block::Text(Passage::new(
            collection.language,
            collection.dedication,
        ))];
        blocks.extend(
            collection
                .chapters
                .into_iter()
                .flat_map(|chapter| build_chapter(chapter.language, chapter.title, chapter.body)),
        );
        Ok(Document {
            pdf_name: self.add_media(self.file_stem, collection.pdf_key.as_ref())?,
            title: collection.title,
            translated_title: None,
            language: collection.language,
            person_name: collection.storyteller_name,
            date: collection.created_at.date_naive(),
            blocks,
        })
    }

    fn add_media(&mut self, stem: &str, key: Option<&MediaKey>) -> ApiResult<Option<String>> {
        match key {
            Some(key) => self.archive.add_media(self.directory, stem, key),
            None => Ok(None),
        }
    }

    /// Puts `heading` before `blocks`, unless there are none.
    fn build_section(&self, heading: &str, mut blocks: Vec<Block>) -> Vec<Block> {
        if !blocks.is_empty() {
            blocks.insert(
                0,
                Block::Heading(Passage::new(self.labels.language, heading)),
            );
        }
        blocks
    }
}

fn build_chapter(language: Language, title: String, body: String) -> [Block; 2] {
    [
        Block::Subheading(Passage::new(language, title)),
        Block::Text(Passage::new(language, body)),
    ]
}
