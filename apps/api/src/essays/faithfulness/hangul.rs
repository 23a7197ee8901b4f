//! Approximates the stem of a Korean word without a dictionary.

use unicode_normalization::UnicodeNormalization;

/// The syllables of particles and verb endings, dialects included, without their final consonant.
const ENDING_SYLLABLES: &str = "가거게겨고과구기까께꼬나냐네녀노느니다대더데도드디따라래랴러려로르마며\
    보서세셔소스시아야어에여예오와요우워유으의이자재제져죠쥬지처쳐카케테펴하해혀";
/// Final consonants that conjugation adds to or removes from a one-syllable stem: ㄴ ㄷ ㄹ ㅂ ㅆ.
const INFLECTIONAL_FINALS: [char; 5] = ['\u{11ab}', '\u{11ae}', '\u{11af}', '\u{11b8}', '\u{11bb}'];

struct Syllable {
    initial: char,
    vowel: char,
    final_consonant: Option<char>,
}

impl Syllable {
    fn decompose(character: char) -> Option<Self> {
        let mut jamo = character.nfd();
        Some(Self {
            initial: jamo.next()?,
            vowel: jamo.next()?,
            final_consonant: jamo.next(),
        })
    }

    fn is_ending(&self) -> bool {
        let mut open_syllable = [self.initial, self.vowel].into_iter().nfc();
        open_syllable.all(|character| ENDING_SYLLABLES.contains(character))
    }
}

/// Keeps the first syllable and the initial consonants of the others, after removing endings.
///
/// 갔어 and 가지 share a key, as do 아버지 and the dialect form 아부지가.
pub fn reduce_korean_word(word: &str) -> String {
    let syllables: Option<Vec<_>> = word.chars().map(Syllable::decompose).collect();
    let Some((first, rest)) = syllables.as_deref().and_then(<[_]>::split_first) else {
        return word.to_owned();
    };
    let stem_length = rest
        .iter()
        .rposition(|syllable| !syllable.is_ending())
        .map_or(0, |index| index + 1);
    let mut key = String::from_iter([first.initial, undo_contraction(first.vowel)]);
    key.extend(
        first
            .final_consonant
            .filter(|consonant| !INFLECTIONAL_FINALS.contains(consonant)),
    );
    key.extend(rest[..stem_length].iter().map(|syllable| syllable.initial));
    key
}

/// Maps a vowel that has merged with an ending to the vowel of the stem, as in 봤 and 보.
fn undo_contraction(vowel: char) -> char {
    match vowel {
        '\u{1162}' => '\u{1161}',              // ㅐ → ㅏ
        '\u{1166}' | '\u{1173}' => '\u{1165}', // ㅔ, ㅡ → ㅓ
        '\u{1167}' => '\u{1175}',              // ㅕ → ㅣ
        '\u{116a}' => '\u{1169}',              // ㅘ → ㅗ
        '\u{116b}' => '\u{116c}',              // ㅙ → ㅚ
        '\u{116f}' => '\u{116e}',              // ㅝ → ㅜ
        other => other,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn forms_of_one_word_share_a_key() {
        for (left, right) in [
            ("왔어", "오지"),
            ("학교", "학교에서는"),
            ("무서웠어", "무섭다"),
            ("썼어요", "쓰고"),
        ] {
            assert_eq!(
                reduce_korean_word(left),
                reduce_korean_word(right),
                "{left}, {right}"
            );
        }
    }

    #[test]
    fn different_words_have_different_keys() {
        for (left, right) in [
            ("엄마가", "아빠가"),
            ("할머니", "할아버지"),
            ("김영수", "김영민"),
        ] {
            assert_ne!(
                reduce_korean_word(left),
                reduce_korean_word(right),
                "{left}, {right}"
            );
        }
    }
}
