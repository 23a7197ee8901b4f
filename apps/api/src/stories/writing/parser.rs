//! Extracts complete pages from a reply that is still arriving.

use jiter::{JsonValue, PartialMode};
use serde::Deserialize;

use crate::inference::InferenceError;
use crate::stories::fault::Fault;
use crate::stories::model::Character;
use crate::text::normalize_text;

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct GeneratedPage {
    pub scene: String,
    pub text: String,
    /// Present on the first page of a new book.
    pub header: Option<BookHeader>,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct BookHeader {
    pub title: String,
    pub characters: Vec<Character>,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PartialReply {
    book_title: Option<String>,
    characters: Option<Vec<Character>>,
    #[serde(default)]
    pages: Vec<PartialPage>,
}

/// The partial parser omits an unfinished string, so a field that is present is complete.
#[derive(Deserialize)]
struct PartialPage {
    scene: Option<String>,
    text: Option<String>,
}

pub struct PageParser {
    page_count: usize,
    expects_header: bool,
    returned_count: usize,
    parsed_length: usize,
}

impl PageParser {
    pub fn new(page_count: usize, expects_header: bool) -> Self {
        Self {
            page_count,
            expects_header,
            returned_count: 0,
            parsed_length: 0,
        }
    }

    /// Returns the pages that `json_prefix` newly completes. The last page is withheld, since
    /// only the end of the reply shows that it is the ending.
    pub fn parse_prefix(&mut self, json_prefix: &str) -> Vec<GeneratedPage> {
        let added_text = json_prefix.get(self.parsed_length..);
        // Only a quotation mark can complete a field.
        if added_text.is_some_and(|text| !text.contains('"')) {
            return Vec::new();
        }
        let Some(reply) = parse_partial_reply(json_prefix) else {
            return Vec::new();
        };
        self.parsed_length = json_prefix.len();
        self.take_pages(&reply, self.page_count.saturating_sub(1))
    }

    /// Returns the remaining usable pages of the whole reply, followed by its fault if it has one.
    pub fn finish(&mut self, reply: &PartialReply) -> Vec<Result<GeneratedPage, Fault>> {
        let has_page_count = reply.pages.len() == self.page_count;
        let end_index = self.page_count.saturating_sub(usize::from(!has_page_count));
        let mut results: Vec<_> = self
            .take_pages(reply, end_index)
            .into_iter()
            .map(Ok)
            .collect();
        if !has_page_count {
            results.push(Err(Fault::WrongPageCount));
        } else if self.returned_count < self.page_count {
            results.push(Err(InferenceError::Malformed.into()));
        }
        results
    }

    fn take_pages(&mut self, reply: &PartialReply, end_index: usize) -> Vec<GeneratedPage> {
        let pages: Vec<_> = (self.returned_count..end_index)
            .map_while(|index| reply.get_page(index, self.expects_header && index == 0))
            .collect();
        self.returned_count += pages.len();
        pages
    }
}

impl PartialReply {
    fn get_page(&self, index: usize, includes_header: bool) -> Option<GeneratedPage> {
        let page = self.pages.get(index)?;
        Some(GeneratedPage {
            scene: normalize_text(page.scene.as_ref()?),
            text: normalize_text(page.text.as_ref()?),
            header: if includes_header {
                Some(self.get_header()?)
            } else {
                None
            },
        })
    }

    fn get_header(&self) -> Option<BookHeader> {
        let characters = self.characters.as_ref()?.iter().map(|character| Character {
            name: normalize_text(&character.name),
            appearance: normalize_text(&character.appearance),
        });
        Some(BookHeader {
            title: normalize_text(self.book_title.as_ref()?),
            characters: characters.collect(),
        })
    }
}

fn parse_partial_reply(json_prefix: &str) -> Option<PartialReply> {
    let value =
        JsonValue::parse_with_config(json_prefix.as_bytes(), false, PartialMode::On).ok()?;
    let JsonValue::Object(fields) = &value else {
        return None;
    };
    // While `characters` is the last key, its array may still grow.
    if fields.last()?.0 == "characters" {
        return None;
    }
    serde_json::from_slice(&value.to_json()).ok()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;
    use serde_json::{Value, json};

    use super::*;

    fn build_reply(texts: &[impl AsRef<str>]) -> Value {
        let pages: Vec<_> = texts
            .iter()
            .map(|text| json!({ "scene": "A hill", "text": text.as_ref() }))
            .collect();
        json!({ "bookTitle": "Moon", "characters": [{ "appearance": "green", "name": "Dodo" }], "pages": pages })
    }

    fn finish_texts(parser: &mut PageParser, reply: Value) -> Vec<Result<String, Fault>> {
        let results = parser.finish(&serde_json::from_value(reply).unwrap());
        results
            .into_iter()
            .map(|result| result.map(|page| page.text))
            .collect()
    }

    #[test]
    fn withholds_a_page_whose_text_is_unfinished() {
        let pages = PageParser::new(2, false).parse_prefix(r#"{"pages":[{"scene":"a","text":"On"#);
        assert_eq!(pages, []);
    }

    #[test]
    fn returns_a_page_as_soon_as_its_text_closes() {
        let pages =
            PageParser::new(2, false).parse_prefix(r#"{"pages":[{"scene":"a","text":"One""#);
        assert_eq!(pages[0].text, "One");
    }

    #[test]
    fn withholds_the_last_page_until_the_reply_ends() {
        let pages =
            PageParser::new(2, true).parse_prefix(&build_reply(&["One", "Two"]).to_string());
        assert_eq!(pages.len(), 1);
    }

    #[test]
    fn waits_for_characters_that_follow_the_pages() {
        let prefix = r#"{"bookTitle":"Moon","pages":[{"scene":"a","text":"One"}],
            "characters":[{"appearance":"green","name":"Dodo"}"#;
        assert_eq!(PageParser::new(2, true).parse_prefix(prefix), []);
    }

    #[test]
    fn a_surplus_page_discards_the_page_that_is_not_the_ending() {
        let results = finish_texts(
            &mut PageParser::new(2, true),
            build_reply(&["One", "Two", "Three"]),
        );
        assert_eq!(results, [Ok("One".into()), Err(Fault::WrongPageCount)]);
    }

    #[test]
    fn a_missing_title_is_malformed() {
        let reply = json!({ "pages": [{ "scene": "a", "text": "One" }] });
        let results = finish_texts(&mut PageParser::new(1, true), reply);
        assert_eq!(results, [Err(Fault::Model(InferenceError::Malformed))]);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn yields_the_same_pages_for_any_chunk_size(
            texts in prop::collection::vec(r#"[a-z가-힣你好🦀"\\{}\[\],: \n]{0,30}"#, 1..8),
            chunk_size in 1..40_usize,
        ) {
            let reply = build_reply(&texts);
            let characters: Vec<char> = reply.to_string().chars().collect();
            let mut parser = PageParser::new(texts.len(), true);
            let mut prefix = String::new();
            let mut results = Vec::new();
            for chunk in characters.chunks(chunk_size) {
                prefix.extend(chunk);
                results.extend(parser.parse_prefix(&prefix).into_iter().map(|page| Ok(page.text)));
            }
            prop_assert_eq!(results.len(), texts.len() - 1);
            results.extend(finish_texts(&mut parser, reply));

            let expected: Vec<_> = texts.iter().map(|text| Ok(normalize_text(text))).collect();
            prop_assert_eq!(results, expected);
        }
    }
}
