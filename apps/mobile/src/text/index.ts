export { isSpacedKana, preventKanaWordBreaks, preventPhraseBreaks } from './japaneseLineBreaks';
export { joinSentences } from './joinSentences';
export { countCharacters, normalizeDigits, normalizeText } from './normalization';
