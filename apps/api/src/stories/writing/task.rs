//! Describes which pages to write, and turns that into a chat request.

use serde_json::{Value, json};

use super::checks::PageRules;
use super::parser::GeneratedPage;
use crate::inference::chat::{ChatRequest, build_object_schema};
use crate::limits::STORY_GUEST_MAX_COUNT;
use crate::stories::fault::Fault;
use crate::stories::model::get_max_words_per_page;
use crate::stories::prompts;
use crate::stories::records::StoryRecord;

/// Korean and Japanese take several tokens a word.
const MAX_TOKENS_PER_WORD: usize = 5;
const MAX_SCENE_TOKENS: usize = 120;
const MAX_HEADER_TOKENS: usize = 400;
const TEMPERATURE: f32 = 0.8;

#[derive(Clone)]
pub enum Purpose {
    Write,
    Continue {
        instruction: String,
    },
    Rewrite {
        instruction: String,
        current_page: String,
        later_pages: Vec<String>,
    },
}

#[derive(Clone)]
pub struct PageTask {
    pub story: StoryRecord,
    pub purpose: Purpose,
    /// The text of every page before the first one to write.
    pub earlier_pages: Vec<String>,
    pub page_count: usize,
}

impl PageTask {
    pub(super) fn expects_header(&self) -> bool {
        matches!(self.purpose, Purpose::Write) && self.earlier_pages.is_empty()
    }

    /// Leaves the task with the pages that follow `page`.
    pub(super) fn advance(&mut self, page: &GeneratedPage) {
        if let Some(header) = &page.header {
            self.story.title.clone_from(&header.title);
            self.story.characters.0.clone_from(&header.characters);
        }
        self.earlier_pages.push(page.text.clone());
        self.page_count -= 1;
    }

    pub(super) fn build_rules(&self) -> PageRules {
        PageRules {
            language: self.story.language,
            child_age: self.story.premise.child.age,
            names: self.story.list_names(),
        }
    }

    pub(super) fn build_system_prompt(&self) -> String {
        let mut sections = vec![
            prompts::PAGES,
            prompts::get_language_guide(self.story.language),
        ];
        if self.story.premise.memory.is_some() {
            sections.push(prompts::MEMORY);
        }
        sections.join("\n")
    }

    pub(super) fn build_request<'a>(
        &self,
        system_prompt: &'a str,
        previous_fault: Option<Fault>,
    ) -> ChatRequest<'a> {
        let max_words = get_max_words_per_page(self.story.premise.child.age);
        let max_page_tokens = max_words * MAX_TOKENS_PER_WORD + MAX_SCENE_TOKENS;
        ChatRequest {
            operation: "story_pages",
            system_prompt,
            input: self.build_input(previous_fault),
            schema: self.build_schema(),
            max_tokens: MAX_HEADER_TOKENS + self.page_count * max_page_tokens,
            temperature: TEMPERATURE,
        }
    }

    fn build_input(&self, previous_fault: Option<Fault>) -> Value {
        let story = &self.story;
        let premise = &story.premise;
        let mut input = json!({
            "language": story.language,
            "child": premise.child,
            "mood": story.mood,
            "idea": story.idea,
            "guests": premise.guests,
            "includesParent": premise.includes_parent,
            "earlierPages": self.earlier_pages,
            "pageCount": self.page_count,
            "maxWordsPerPage": get_max_words_per_page(premise.child.age),
        });
        match &self.purpose {
            Purpose::Write => {
                input["task"] = json!("write");
                input["totalPageCount"] = json!(self.earlier_pages.len() + self.page_count);
            }
            Purpose::Continue { instruction } => {
                input["task"] = json!("continue");
                input["instruction"] = json!(instruction);
            }
            Purpose::Rewrite {
                instruction,
                current_page,
                later_pages,
            } => {
                input["task"] = json!("rewrite");
                input["instruction"] = json!(instruction);
                input["currentPage"] = json!(current_page);
                input["laterPages"] = json!(later_pages);
            }
        }
        if !self.expects_header() {
            input["bookTitle"] = json!(story.title);
            input["characters"] = json!(story.characters.0);
        }
        if let Some(memory) = &premise.memory {
            input["memory"] = json!(memory);
        }
        if let Some(fault) = previous_fault {
            input["previousProblem"] = json!(fault.to_string());
        }
        input
    }

    /// The keys are needed in alphabetical order, which is the order that every server generates:
    /// some sort a schema's keys, and the others keep the sorted order of `json!`.
    fn build_schema(&self) -> Value {
        let string = json!({ "type": "string", "minLength": 1 });
        let mut properties = json!({
            "pages": {
                "type": "array",
                "minItems": self.page_count,
                "maxItems": self.page_count,
                "items": build_object_schema(json!({ "scene": string, "text": string })),
            },
        });
        if self.expects_header() {
            properties["characters"] = json!({
                "type": "array",
                "maxItems": STORY_GUEST_MAX_COUNT,
                "items": build_object_schema(json!({ "appearance": string, "name": string })),
            });
            properties["bookTitle"] = string;
        }
        build_object_schema(properties)
    }
}
