const CLOSERS = `["'”’」』）)]*`;
/** A lower-case letter continues the sentence, as in `“Hats!” he called.` */
const SPACED_END = `(?<!\\b(?:Mr|Mrs|Ms|Dr|St))[.!?…]+${CLOSERS}\\s+(?![a-z\\s])`;
const FULL_WIDTH_END = `[。！？]+${CLOSERS}\\s*`;
const SENTENCE_END = new RegExp(`${SPACED_END}|${FULL_WIDTH_END}|\\n\\s*`, 'g');

/** Splits `text` into sentences that keep their trailing whitespace. Blank text has none. */
export function splitSentences(text: string): string[] {
  const trimmedText = text.trim();
  const endIndexes = Array.from(trimmedText.matchAll(SENTENCE_END), (match) => match.index + match[0].length);
  return [0, ...endIndexes]
    .map((startIndex, index) => trimmedText.slice(startIndex, endIndexes[index]))
    .filter((sentence) => sentence !== '');
}
