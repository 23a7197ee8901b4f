export { isSpacedKana, preventKanaWordBreaks, preventPhraseBreaks } from './japaneseLineBreaks';
export { countCharacters, normalizeDigits, normalizeText } from './normalization';
