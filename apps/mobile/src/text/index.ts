export { countCharacters, normalizeDigits, normalizeText } from './normalization';
export { isSpacedKana, preventKanaWordBreaks } from './spacedKana';
