const WORD_JOINER = '\u2060';
/** Ordinary Japanese with a stray space has far longer runs than spaced kana. */
const MAX_MEAN_WORD_LENGTH = 15;

const KANJI = '一-龯々';
const KATAKANA = 'ァ-ヶー';
const LETTER = `[ぁ-ん${KATAKANA}${KANJI}]`;
const LETTER_BEFORE_LETTER = new RegExp(`${LETTER}(?=${LETTER}|\\w)|\\w(?=${LETTER})|」(?=[はがをにのとで])`, 'g');

/** A particle or a word ending. Endings that also occur inside compounds, as in 思い出 and 書き直す, are left out. */
const PHRASE_END = '[はがにへとでもやてらたるなく]|[^こそあど]の|しい|ない';
/** A word that does not start in hiragana, with its honorific prefix, or おはなし, the app's word for a story. */
const PHRASE_START = `[おご]?[${KANJI}]|[${KATAKANA}\\w]|おはなし`;
/** These end a phrase before hiragana too, since they cannot be the middle of a word. */
const CERTAIN_PHRASE_END = `を|[${KATAKANA}${KANJI}](?:は|には|に(?![はも]))`;
/** A last phrase of one letter stays with the phrase before it. */
const PHRASE_BOUNDARY = new RegExp(`(?<=${CERTAIN_PHRASE_END})|(?<=${PHRASE_END})(?=${PHRASE_START})(?=..)`);

/** Inserts a word joiner between adjacent letters, so that a line breaks only at a space or at punctuation. */
function joinLetters(text: string): string {
  return text.replace(LETTER_BEFORE_LETTER, `$&${WORD_JOINER}`);
}

/** Lets a line of Japanese break only between phrases and at spaces. The result is for display only. */
export function preventPhraseBreaks(text: string): string {
  return text.split(PHRASE_BOUNDARY).map(joinLetters).join('');
}

/** Japanese for young readers has spaces between words, and must break only there. */
export function isSpacedKana(text: string): boolean {
  if (!/[ぁ-ん][ \u3000][ぁ-ヶ]/.test(text)) return false;
  const meanWordLength = text.length / text.split(/\s/).length;
  return meanWordLength <= MAX_MEAN_WORD_LENGTH;
}

/**
 * Inserts word joiners into the words of spaced kana, since React Native has no `word-break: keep-all`.
 * Other text is returned unchanged. The result is for display only.
 */
export function preventKanaWordBreaks(text: string): string {
  return isSpacedKana(text) ? joinLetters(text) : text;
}
