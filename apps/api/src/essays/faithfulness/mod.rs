//! The rule check: whether an edited sentence says what its source said, and nothing more.
//!
//! The rules compare content keys rather than words, so that fixing grammar is not a change.
//! A wrong rejection only leaves a sentence as it was spoken, so they lean toward rejecting.

mod hangul;
mod lexicon;
mod terms;
#[cfg(test)]
mod tests;

pub use terms::is_only_filler;
use terms::{Term, TermKind, extract_terms};

use crate::language::Language;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Violation {
    ChangedNumber,
    AddedContent,
    DroppedHedge,
    DroppedContent,
    ChangedNegation,
    ExchangedTerms,
}

pub fn check_edit(source: &str, edit: &str, language: Language) -> Result<(), Violation> {
    let source = extract_terms(source, language);
    let edit = extract_terms(edit, language);
    if has_changed_number(&source, &edit) {
        return Err(Violation::ChangedNumber);
    }
    if has_added_term(&source, &edit, language) {
        return Err(Violation::AddedContent);
    }
    match source
        .iter()
        .find(|term| term.is_required() && count_key(&edit, &term.key) == 0)
    {
        Some(term) if term.kind == TermKind::Hedge => Err(Violation::DroppedHedge),
        Some(_) => Err(Violation::DroppedContent),
        None if has_changed_negation(&source, &edit) => Err(Violation::ChangedNegation),
        None if has_exchanged_terms(&source, &edit) => Err(Violation::ExchangedTerms),
        None => Ok(()),
    }
}

/// Whether `title` has terms, and all of them occur in `source`.
pub fn is_drawn_from(title: &str, source: &str, language: Language) -> bool {
    let source = extract_terms(source, language);
    let title = extract_terms(title, language);
    !title.is_empty() && title.iter().all(|term| count_key(&source, &term.key) > 0)
}

fn count_key(terms: &[Term], key: &str) -> usize {
    terms.iter().filter(|term| term.key == key).count()
}

fn has_added_term(source: &[Term], edit: &[Term], language: Language) -> bool {
    edit.iter().any(|term| {
        let source_count = count_key(source, &term.key);
        match language {
            // Korean keys are short enough for different words to share one.
            Language::Ko => count_key(edit, &term.key) > source_count,
            Language::En | Language::Zh | Language::Ja => source_count == 0,
        }
    })
}

/// Whether the edit keeps the values that `select` picks from the source, in order. Repetitions
/// count once, and the edit may keep or drop what the speaker took back.
fn keeps_sequence<'a, T: PartialEq>(
    source: &'a [Term],
    edit: &'a [Term],
    select: impl Fn(&'a Term) -> Option<T>,
) -> bool {
    let collect_values = |terms: &'a [Term], includes_retracted: bool| {
        let terms = terms
            .iter()
            .filter(|term| includes_retracted || !term.is_retracted);
        let mut values: Vec<T> = terms.filter_map(&select).collect();
        values.dedup();
        values
    };
    let edit_values = collect_values(edit, true);
    edit_values == collect_values(source, false) || edit_values == collect_values(source, true)
}

fn has_changed_number(source: &[Term], edit: &[Term]) -> bool {
    !keeps_sequence(source, edit, |term| {
        (term.kind == TermKind::Number).then_some(&term.key)
    })
}

/// Compares per key and in order, which also catches a "not" that moved between two uses of a verb.
fn has_changed_negation(source: &[Term], edit: &[Term]) -> bool {
    edit.iter().any(|Term { key, .. }| {
        !keeps_sequence(source, edit, |term| {
            (term.key == *key).then_some(term.is_negated)
        })
    })
}

/// Moving a phrase never reverses three terms, but exchanging two around a third does:
/// "Father called Mother", "Mother called Father".
fn has_exchanged_terms(source: &[Term], edit: &[Term]) -> bool {
    let source_indexes: Vec<usize> = edit
        .iter()
        .filter(|term| {
            term.is_required()
                && count_key(source, &term.key) == 1
                && count_key(edit, &term.key) == 1
        })
        .filter_map(|term| {
            source
                .iter()
                .position(|candidate| candidate.key == term.key)
        })
        .collect();
    source_indexes.iter().enumerate().any(|(offset, middle)| {
        let (before, after) = source_indexes.split_at(offset);
        before.iter().any(|index| index > middle) && after.iter().any(|index| index < middle)
    })
}
