//! The checks that a generated page passes before it is stored.

use super::parser::{BookHeader, GeneratedPage};
use crate::inference::Inference;
use crate::language::Language;
use crate::limits::{PAGE_TEXT_MAX_LENGTH, STORY_GUEST_MAX_COUNT, TITLE_MAX_LENGTH};
use crate::stories::fault::{Fault, require_safe};
use crate::stories::model::get_max_words_per_page;
use crate::text::{count_words, is_written_in};

const SCENE_MAX_LENGTH: usize = 1000;
const CHARACTER_FIELD_MAX_LENGTH: usize = 300;

#[derive(Clone)]
pub struct PageRules {
    pub language: Language,
    pub child_age: i32,
    /// Names may be in any script, so the language check ignores them.
    pub names: Vec<String>,
}

impl PageRules {
    pub fn add_character_names(&mut self, page: &GeneratedPage) {
        let characters = page.header.iter().flat_map(|header| &header.characters);
        self.names
            .extend(characters.map(|character| character.name.clone()));
    }

    pub async fn check_page(
        &self,
        inference: &Inference,
        page: &GeneratedPage,
    ) -> Result<(), Fault> {
        self.validate_page(page)?;
        let mut texts = vec![page.text.as_str(), &page.scene];
        if let Some(header) = &page.header {
            texts.push(&header.title);
            for character in &header.characters {
                texts.extend([character.name.as_str(), &character.appearance]);
            }
        }
        require_safe(inference, self.child_age, &texts).await
    }

    fn validate_page(&self, page: &GeneratedPage) -> Result<(), Fault> {
        if let Some(header) = &page.header {
            self.validate_header(header)?;
        }
        validate_scene(&page.scene)?;
        validate_length(&page.text, PAGE_TEXT_MAX_LENGTH)?;
        if !(1..=get_max_words_per_page(self.child_age)).contains(&count_words(&page.text)) {
            return Err(Fault::WrongLength);
        }
        self.validate_language(&page.text)
    }

    fn validate_header(&self, header: &BookHeader) -> Result<(), Fault> {
        if header.characters.len() > STORY_GUEST_MAX_COUNT {
            return Err(Fault::WrongLength);
        }
        for character in &header.characters {
            validate_length(&character.name, CHARACTER_FIELD_MAX_LENGTH)?;
            validate_length(&character.appearance, CHARACTER_FIELD_MAX_LENGTH)?;
        }
        validate_length(&header.title, TITLE_MAX_LENGTH)?;
        self.validate_language(&header.title)
    }

    pub fn validate_language(&self, text: &str) -> Result<(), Fault> {
        let names: Vec<_> = self.names.iter().map(String::as_str).collect();
        is_written_in(text, self.language, &names)
            .then_some(())
            .ok_or(Fault::WrongLanguage)
    }
}

pub fn validate_scene(scene: &str) -> Result<(), Fault> {
    validate_length(scene, SCENE_MAX_LENGTH)
}

fn validate_length(text: &str, max_length: usize) -> Result<(), Fault> {
    (1..=max_length)
        .contains(&text.chars().count())
        .then_some(())
        .ok_or(Fault::WrongLength)
}
