use whatlang::{Lang, Script};

use crate::language::Language;

/// Japanese of up to this many letters, such as a title, may consist of kanji alone.
const MAX_KANJI_ONLY_LENGTH: usize = 10;

/// Tells whether `text` is in `language`. Names may be in any script, so `ignored_names` are
/// removed first. Text that has no other letters passes.
pub fn is_written_in(text: &str, language: Language, ignored_names: &[&str]) -> bool {
    let text = ignored_names
        .iter()
        .filter(|name| !name.is_empty())
        .fold(text.to_owned(), |text, name| text.replace(name, " "));
    // whatlang counts full-width punctuation as Hangul, so only letters are passed to it.
    let letters = text.replace(|character: char| !character.is_alphabetic(), " ");
    let Some(detection) = whatlang::detect(&letters) else {
        return true;
    };
    match (language, detection.lang()) {
        (Language::En, Lang::Eng)
        | (Language::Ko, Lang::Kor)
        | (Language::Zh, Lang::Cmn)
        | (Language::Ja, Lang::Jpn) => true,
        // A short English sentence is often taken for another language of the same script.
        (Language::En, _) => detection.script() == Script::Latin && !detection.is_reliable(),
        (Language::Ja, Lang::Cmn) => letters.trim().chars().count() <= MAX_KANJI_ONLY_LENGTH,
        _ => false,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const SAMPLES: [(Language, &str); 4] = [
        (Language::Ko, "오늘 정원에서 작은 공룡을 찾았어요."),
        (Language::En, "She found a little dinosaur today."),
        (Language::Zh, "她今天在花园里发现了一只小恐龙。"),
        (
            Language::Ja,
            "きょう にわで 小さな きょうりゅうを みつけました。",
        ),
    ];

    #[test]
    fn accepts_each_sample_only_as_its_own_language() {
        for (sample_language, text) in SAMPLES {
            for language in Language::ALL {
                let expected = language == sample_language;
                assert_eq!(is_written_in(text, language, &[]), expected, "{text}");
            }
        }
    }

    #[test]
    fn ignores_latin_names_in_korean() {
        let names = ["Alexander", "Christopher"];
        assert!(is_written_in(
            "Alexander와 Christopher는 웃었어요.",
            Language::Ko,
            &names
        ));
    }

    #[test]
    fn ignores_a_kana_name_in_chinese() {
        assert!(is_written_in("たろう笑了。", Language::Zh, &["たろう"]));
    }

    #[test]
    fn accepts_chinese_that_is_mostly_punctuation() {
        assert!(is_written_in("咚！咚！！咚！！？", Language::Zh, &[]));
    }

    #[test]
    fn accepts_a_kanji_only_title_as_japanese() {
        assert!(is_written_in("月面大冒険", Language::Ja, &[]));
    }

    #[test]
    fn accepts_onomatopoeia_as_english() {
        assert!(is_written_in(
            "Splish, splash! Zoom! Ta-da!",
            Language::En,
            &[]
        ));
    }

    #[test]
    fn rejects_french_as_english() {
        let text = "Aujourd'hui, elle a trouvé un petit dinosaure dans le jardin de sa grand-mère, \
                    et ils sont partis ensemble pour regarder les étoiles au-dessus de la colline.";
        assert!(!is_written_in(text, Language::En, &[]));
    }
}
