use std::sync::LazyLock;

use regex::{Regex, RegexBuilder};
use rust_stemmers::{Algorithm, Stemmer};

use super::hangul::reduce_korean_word;
use crate::language::Language;

macro_rules! load_lexicon {
    ($code:literal) => {
        LazyLock::new(|| {
            Lexicon::parse(
                include_str!(concat!("lexicons/", $code, ".regex")),
                include_str!(concat!("lexicons/", $code, ".forms")),
            )
        })
    };
}

static KOREAN: LazyLock<Lexicon> = load_lexicon!("ko");
static ENGLISH: LazyLock<Lexicon> = load_lexicon!("en");
static CHINESE: LazyLock<Lexicon> = load_lexicon!("zh");
static JAPANESE: LazyLock<Lexicon> = load_lexicon!("ja");

/// One language's word classes and irregular forms, from the `lexicons` directory.
pub struct Lexicon {
    pub word_classes: Regex,
    /// Pairs of a form and its base form.
    forms: Vec<(&'static str, &'static str)>,
}

impl Lexicon {
    pub fn get(language: Language) -> &'static Self {
        match language {
            Language::Ko => &KOREAN,
            Language::En => &ENGLISH,
            Language::Zh => &CHINESE,
            Language::Ja => &JAPANESE,
        }
    }

    fn parse(word_classes: &str, forms: &'static str) -> Self {
        let word_classes = RegexBuilder::new(word_classes)
            .ignore_whitespace(true)
            .build()
            .expect("a bundled lexicon is a valid pattern");
        let forms = forms
            .lines()
            .filter(|line| !line.starts_with('#'))
            .filter_map(|line| line.split_once(' '))
            .flat_map(|(base, forms)| forms.split(' ').map(move |form| (form, base)))
            .collect();
        Self {
            word_classes,
            forms,
        }
    }

    fn find_base_form<'a>(&self, word: &'a str, is_match: impl Fn(&str) -> bool) -> &'a str {
        self.forms
            .iter()
            .find(|(form, _)| is_match(form))
            .map_or(word, |(_, base)| base)
    }
}

/// Reduces `word` to the part that a grammatical edit leaves unchanged.
pub fn derive_key(word: &str, language: Language) -> String {
    let lexicon = Lexicon::get(language);
    match language {
        Language::En => {
            let base_form = lexicon.find_base_form(word, |form| form == word);
            Stemmer::create(Algorithm::English)
                .stem(base_form)
                .into_owned()
        }
        Language::Ko => {
            reduce_korean_word(lexicon.find_base_form(word, |stem| word.starts_with(stem)))
        }
        Language::Zh | Language::Ja => lexicon.find_base_form(word, |form| form == word).to_owned(),
    }
}
