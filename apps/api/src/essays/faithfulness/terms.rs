//! Reads a sentence as the sequence of terms that carry its meaning.

use unicode_normalization::UnicodeNormalization;

use super::lexicon::{Lexicon, derive_key};
use crate::language::Language;

/// How many terms before "no, I mean" a self-correction can take back.
const MAX_RETRACTED_TERM_COUNT: usize = 4;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum TermKind {
    Content,
    Number,
    Hedge,
    /// An edit may remove it but not add it: a third-person pronoun or an intensifier.
    Optional,
}

#[derive(Debug)]
pub struct Term {
    pub key: String,
    pub kind: TermKind,
    pub is_negated: bool,
    /// The speaker took it back with a self-correction.
    pub is_retracted: bool,
}

impl Term {
    pub fn is_required(&self) -> bool {
        self.kind != TermKind::Optional && !self.is_retracted
    }
}

#[derive(Clone, Copy, PartialEq, Eq)]
enum WordClass {
    Term(TermKind),
    /// Says nothing, even as a whole sentence.
    Filler,
    /// An edit may add or remove it.
    Grammar,
    /// Takes back the end of the preceding clause.
    Correction,
    /// Negates the next term.
    Negation,
    /// Negates the next term unless the clause has a negation already: "didn't have no shoes".
    Concord,
    /// Negates the previous term.
    TrailingNegation,
    ClauseEnd,
    SentenceEnd,
}

/// The named groups of a lexicon. Groups that can match together are in the order of the text.
const GROUPS: [(&str, WordClass); 15] = [
    ("content", WordClass::Term(TermKind::Content)),
    ("number", WordClass::Term(TermKind::Number)),
    ("short_number", WordClass::Term(TermKind::Number)),
    ("counter", WordClass::Term(TermKind::Content)),
    ("hedge", WordClass::Term(TermKind::Hedge)),
    ("optional", WordClass::Term(TermKind::Optional)),
    ("filler", WordClass::Filler),
    ("function", WordClass::Grammar),
    ("suffix", WordClass::Grammar),
    ("correction", WordClass::Correction),
    ("negation", WordClass::Negation),
    ("concord", WordClass::Concord),
    ("trailing_negation", WordClass::TrailingNegation),
    ("boundary", WordClass::ClauseEnd),
    ("sentence_end", WordClass::SentenceEnd),
];

pub fn extract_terms(sentence: &str, language: Language) -> Vec<Term> {
    let text = fold_text(sentence);
    let mut reader = TermReader::default();
    for captures in Lexicon::get(language).word_classes.captures_iter(&text) {
        for (name, class) in GROUPS {
            if let Some(word) = captures.name(name) {
                reader.read_word(class, word.as_str(), language);
            }
        }
    }
    reader.end_sentence();
    reader.terms
}

/// Whether `sentence` consists of fillers alone, as "Um, let me think." does.
pub fn is_only_filler(sentence: &str, language: Language) -> bool {
    let text = fold_text(sentence);
    let count_letters = |text: &str| {
        text.chars()
            .filter(|letter| letter.is_alphanumeric())
            .count()
    };
    let filler_letter_count: usize = Lexicon::get(language)
        .word_classes
        .captures_iter(&text)
        .filter_map(|captures| captures.name("filler"))
        .map(|filler| count_letters(filler.as_str()))
        .sum();
    filler_letter_count == count_letters(&text)
}

fn fold_text(text: &str) -> String {
    text.nfkc()
        .collect::<String>()
        .to_lowercase()
        .replace('’', "'")
}

#[derive(Default)]
struct TermReader {
    terms: Vec<Term>,
    /// The index of the first term of the latest clause that has any.
    clause_start: usize,
    has_clause_ended: bool,
    is_clause_negated: bool,
    is_negation_pending: bool,
}

impl TermReader {
    fn read_word(&mut self, class: WordClass, word: &str, language: Language) {
        match class {
            WordClass::Term(TermKind::Number) => {
                self.push_term(word.replace(',', ""), TermKind::Number)
            }
            WordClass::Term(kind) => self.push_term(derive_key(word, language), kind),
            WordClass::Filler | WordClass::Grammar => {}
            WordClass::Correction => self.retract_clause_end(),
            WordClass::Concord if self.is_clause_negated => {}
            WordClass::Negation | WordClass::Concord => {
                self.is_negation_pending = true;
                self.is_clause_negated = true;
            }
            WordClass::TrailingNegation => self.negate_previous_term(),
            WordClass::ClauseEnd => self.end_clause(),
            WordClass::SentenceEnd => self.end_sentence(),
        }
    }

    fn push_term(&mut self, key: String, kind: TermKind) {
        if std::mem::take(&mut self.has_clause_ended) {
            self.clause_start = self.terms.len();
        }
        let is_negated =
            kind != TermKind::Optional && std::mem::take(&mut self.is_negation_pending);
        self.terms.push(Term {
            key,
            kind,
            is_negated,
            is_retracted: false,
        });
    }

    fn negate_previous_term(&mut self) {
        match self
            .terms
            .iter_mut()
            .rfind(|term| term.kind != TermKind::Optional)
        {
            Some(term) => term.is_negated = true,
            // "It wasn't." has no term, and its negation still has to survive an edit.
            None => self.terms.push(Term {
                key: String::new(),
                kind: TermKind::Content,
                is_negated: true,
                is_retracted: false,
            }),
        }
    }

    fn retract_clause_end(&mut self) {
        for term in self.terms[self.clause_start..]
            .iter_mut()
            .rev()
            .take(MAX_RETRACTED_TERM_COUNT)
        {
            term.is_retracted = true;
        }
        self.end_clause();
    }

    /// A pending negation outlasts a comma, because false starts end in one: "I didn't, I didn't go."
    fn end_clause(&mut self) {
        self.has_clause_ended = true;
        self.is_clause_negated = false;
    }

    fn end_sentence(&mut self) {
        if std::mem::take(&mut self.is_negation_pending) {
            self.negate_previous_term();
        }
        self.end_clause();
    }
}
