export { countCharacters, normalizeDigits, normalizeText } from './normalization';
