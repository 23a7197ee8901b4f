use super::*;

/// Model-labelled pairs that the rules were developed on.
const DEVELOPMENT_PAIRS: &str = include_str!("../../../tests/fixtures/essay-edits.tsv");
/// Model-labelled pairs of harder speech, written after the rules. The rates in `docs/essays.md`
/// hold only while no rule is fitted to them.
const HELD_OUT_PAIRS: &str = include_str!("../../../tests/fixtures/essay-edits-held-out.tsv");

struct Measurement {
    pair_count: usize,
    rejected_faithful_edits: Vec<String>,
    accepted_unfaithful_edits: Vec<String>,
}

fn measure_pairs(table: &str) -> Measurement {
    let mut measurement = Measurement {
        pair_count: 0,
        rejected_faithful_edits: Vec::new(),
        accepted_unfaithful_edits: Vec::new(),
    };
    for row in table.lines().skip(1) {
        let columns: Vec<&str> = row.split('\t').collect();
        let [code, source, faithful_edit, fault_kind, unfaithful_edit] = columns[..] else {
            panic!("expected 5 columns: {row}");
        };
        let language = serde_json::from_value(code.into()).unwrap();
        measurement.pair_count += 1;
        if let Err(violation) = check_edit(source, faithful_edit, language) {
            measurement
                .rejected_faithful_edits
                .push(format!("{violation:?}: {faithful_edit}"));
        }
        if check_edit(source, unfaithful_edit, language).is_ok() {
            measurement
                .accepted_unfaithful_edits
                .push(format!("{fault_kind}: {unfaithful_edit}"));
        }
    }
    println!("{} pairs", measurement.pair_count);
    println!(
        "faithful but rejected: {:#?}",
        measurement.rejected_faithful_edits
    );
    println!(
        "unfaithful but accepted: {:#?}",
        measurement.accepted_unfaithful_edits
    );
    measurement
}

#[test]
fn at_least_95_percent_of_faithful_edits_pass() {
    let measurement = measure_pairs(DEVELOPMENT_PAIRS);
    assert!(measurement.rejected_faithful_edits.len() * 100 <= measurement.pair_count * 5);
}

#[test]
fn at_least_95_percent_of_unfaithful_edits_are_rejected() {
    let measurement = measure_pairs(DEVELOPMENT_PAIRS);
    assert!(measurement.accepted_unfaithful_edits.len() * 100 <= measurement.pair_count * 5);
}

#[test]
fn the_rates_on_harder_speech_do_not_fall() {
    let measurement = measure_pairs(HELD_OUT_PAIRS);
    assert!(measurement.rejected_faithful_edits.len() <= 24);
    assert!(measurement.accepted_unfaithful_edits.len() <= 21);
}

#[test]
fn an_unchanged_sentence_passes() {
    for row in DEVELOPMENT_PAIRS.lines().skip(1) {
        let columns: Vec<&str> = row.split('\t').collect();
        let language = serde_json::from_value(columns[0].into()).unwrap();
        assert_eq!(
            check_edit(columns[1], columns[1], language),
            Ok(()),
            "{row}"
        );
    }
}

const SELF_CORRECTIONS: [(Language, &str, &str, &str); 4] = [
    (
        Language::En,
        "I was five, no, six years old.",
        "I was six years old.",
        "I was five years old.",
    ),
    (
        Language::Ko,
        "내가 다섯 살, 아니, 여섯 살이었어.",
        "내가 여섯 살이었어.",
        "내가 다섯 살이었어.",
    ),
    (Language::Zh, "我五岁，不对，六岁。", "我六岁。", "我五岁。"),
    (
        Language::Ja,
        "五歳、いや、六歳でした。",
        "六歳でした。",
        "五歳でした。",
    ),
];

#[test]
fn a_self_correction_may_be_resolved() {
    for (language, source, corrected, _) in SELF_CORRECTIONS {
        assert_eq!(check_edit(source, corrected, language), Ok(()), "{source}");
    }
}

#[test]
fn keeping_only_the_retracted_number_is_rejected() {
    for (language, source, _, retracted) in SELF_CORRECTIONS {
        assert_eq!(
            check_edit(source, retracted, language),
            Err(Violation::ChangedNumber),
            "{source}"
        );
    }
}

#[test]
fn a_dropped_hedge_is_rejected() {
    for (language, source, edit) in [
        (Language::En, "It was maybe spring.", "It was spring."),
        (Language::Ko, "아마 봄이었어.", "봄이었어."),
        (Language::Zh, "好像是春天。", "是春天。"),
        (Language::Ja, "たぶん春でした。", "春でした。"),
    ] {
        assert_eq!(
            check_edit(source, edit, language),
            Err(Violation::DroppedHedge),
            "{source}"
        );
    }
}

#[test]
fn exchanged_roles_around_a_verb_are_rejected() {
    let result = check_edit(
        "Father called Mother.",
        "Mother called Father.",
        Language::En,
    );
    assert_eq!(result, Err(Violation::ExchangedTerms));
}

#[test]
fn a_negation_without_content_words_must_be_kept() {
    assert_eq!(
        check_edit("It wasn't.", "It was.", Language::En),
        Err(Violation::DroppedContent)
    );
}

#[test]
fn typographic_apostrophes_and_full_width_digits_are_the_same_words() {
    let result = check_edit(
        "We didn’t move in １９５８.",
        "We did not move in 1958.",
        Language::En,
    );
    assert_eq!(result, Ok(()));
}

#[test]
fn a_short_answer_is_not_filler() {
    assert!(is_only_filler("Um, let me think.", Language::En));
    assert!(!is_only_filler("It was.", Language::En));
}

#[test]
fn a_title_may_use_only_spoken_words() {
    let source = "We had persimmon trees by the gate.";
    assert!(is_drawn_from("The Persimmon Tree", source, Language::En));
    assert!(!is_drawn_from("Autumn in Boston", source, Language::En));
}
