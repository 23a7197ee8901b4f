//! The one shape in which stories, essays and collections are exported.

use askama::Template;
use chrono::NaiveDate;

use super::labels::Labels;
use crate::language::Language;

pub struct Document {
    pub title: String,
    pub translated_title: Option<Passage>,
    pub language: Language,
    pub person_name: String,
    pub date: NaiveDate,
    pub pdf_name: Option<String>,
    pub blocks: Vec<Block>,
}

pub struct Passage {
    pub language: Language,
    pub text: String,
}

/// `Image` and `Audio` hold the name of a file in the document's directory.
pub enum Block {
    Heading(Passage),
    Subheading(Passage),
    Text(Passage),
    Translation(Passage),
    Image(String),
    Audio(String),
}

#[derive(Template)]
#[template(path = "export/document.html")]
pub struct DocumentPage<'a> {
    pub labels: &'a Labels,
    pub document: &'a Document,
    pub text_name: &'a str,
}

impl Passage {
    pub fn new(language: Language, text: impl Into<String>) -> Self {
        Self {
            language,
            text: text.into(),
        }
    }
}

impl Document {
    pub fn find_cover_name(&self) -> Option<&str> {
        self.blocks.iter().find_map(|block| match block {
            Block::Image(name) => Some(name.as_str()),
            _ => None,
        })
    }

    pub fn render_text(&self) -> String {
        let mut paragraphs = vec![self.title.as_str()];
        paragraphs.extend(
            self.translated_title
                .as_ref()
                .map(|title| title.text.as_str()),
        );
        paragraphs.push(&self.person_name);
        paragraphs.extend(self.blocks.iter().filter_map(|block| match block {
            Block::Heading(passage)
            | Block::Subheading(passage)
            | Block::Text(passage)
            | Block::Translation(passage) => Some(passage.text.as_str()),
            Block::Image(_) | Block::Audio(_) => None,
        }));
        paragraphs.retain(|paragraph| !paragraph.is_empty());
        paragraphs.join("\n\n") + "\n"
    }
}
