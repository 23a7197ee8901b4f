//! Who and what a story is about, copied when it is created. Later changes to a profile or an
//! essay therefore cannot make a book's pages disagree with each other.

use serde::{Deserialize, Serialize};

use crate::children::{Child, Companion, CompanionKind, Gender};

/// Keeps the prompt and the reply within a context of 16,384 tokens.
const MEMORY_MAX_LENGTH: usize = 8000;
const OMISSION_MARK: &str = "\n[…]\n";

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Premise {
    pub child: Hero,
    /// An English phrase for image prompts.
    pub child_appearance: Option<String>,
    pub guests: Vec<Guest>,
    pub includes_parent: bool,
    pub memory: Option<Memory>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct Hero {
    pub name: String,
    pub age: i32,
    pub gender: Gender,
    pub interests: Vec<String>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct Guest {
    pub name: String,
    pub role: String,
    pub description: String,
}

/// The essay that a story retells.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Memory {
    pub storyteller_name: String,
    pub title: String,
    pub text: String,
}

impl Premise {
    pub fn new(
        child: Child,
        guests: Vec<Guest>,
        includes_parent: bool,
        memory: Option<Memory>,
    ) -> Self {
        Self {
            child_appearance: child.appearance.map(|appearance| appearance.describe()),
            child: Hero {
                name: child.name,
                age: child.age,
                gender: child.gender,
                interests: child.interests,
            },
            guests,
            includes_parent,
            memory,
        }
    }

    pub fn get_storyteller_name(&self) -> Option<&String> {
        self.memory.as_ref().map(|memory| &memory.storyteller_name)
    }
}

impl Guest {
    pub fn from_companion(companion: &Companion) -> Self {
        let role = match companion.kind {
            CompanionKind::Friend => "friend",
            CompanionKind::Pet => "pet",
            CompanionKind::Toy => "toy",
        };
        Self {
            name: companion.name.clone(),
            role: role.to_owned(),
            description: companion.description.clone(),
        }
    }

    pub fn from_child(child: Child) -> Self {
        let appearance = child.appearance.map(|appearance| appearance.describe());
        Self {
            name: child.name,
            role: "child of the same family".to_owned(),
            description: describe_child(child.age, child.gender, appearance.as_deref()),
        }
    }
}

impl Memory {
    pub fn new(storyteller_name: String, title: String, body: &str) -> Self {
        Self {
            storyteller_name,
            title,
            text: abridge_text(body, MEMORY_MAX_LENGTH),
        }
    }
}

/// Returns an English phrase, such as "5-year-old girl with tan skin and short black hair".
pub fn describe_child(age: i32, gender: Gender, appearance: Option<&str>) -> String {
    let noun = match gender {
        Gender::Girl => "girl",
        Gender::Boy => "boy",
        Gender::Unspecified => "child",
    };
    match appearance {
        Some(appearance) => format!("{age}-year-old {noun} with {appearance}"),
        None => format!("{age}-year-old {noun}"),
    }
}

/// Omits the middle of a long text, since a memory's people come first and its outcome last.
fn abridge_text(text: &str, max_length: usize) -> String {
    let length = text.chars().count();
    if length <= max_length {
        return text.to_owned();
    }
    let ending_length = max_length / 3;
    let beginning = text.chars().take(max_length - ending_length);
    let ending = text.chars().skip(length - ending_length);
    beginning
        .chain(OMISSION_MARK.chars())
        .chain(ending)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_short_memory_is_kept_whole() {
        assert_eq!(abridge_text("가나다", 3), "가나다");
    }

    #[test]
    fn a_long_memory_keeps_its_beginning_and_ending() {
        assert_eq!(abridge_text("가나다라마바", 3), "가나\n[…]\n바");
    }
}
