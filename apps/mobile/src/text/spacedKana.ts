const WORD_JOINER = '\u2060';
const LETTER_BEFORE_LETTER = /[ぁ-ヶー一-龯](?=[ぁ-ヶー一-龯])/g;

/** Japanese for young readers has spaces between words, and must break only there. */
export function isSpacedKana(text: string): boolean {
  return /[ぁ-ん][ \u3000][ぁ-ヶ]/.test(text);
}

/**
 * Inserts word joiners into the words of spaced kana, since React Native has no `word-break: keep-all`.
 * Other text is returned unchanged. The result is for display only.
 */
export function preventKanaWordBreaks(text: string): string {
  return isSpacedKana(text) ? text.replace(LETTER_BEFORE_LETTER, `$&${WORD_JOINER}`) : text;
}
