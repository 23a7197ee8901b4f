/** The number of common code points kept before the first difference. */
const CONTEXT_LENGTH = 30;
const WORD_BOUNDARY = /[\s。、，！？]/;

/** Shortens two texts so that each begins shortly before their first difference. */
export function skipCommonStart(firstText: string, secondText: string): [string, string] {
  const first = Array.from(firstText);
  const second = Array.from(secondText);
  const differenceIndex = first.findIndex((character, index) => character !== second[index]);
  const contextIndex = (differenceIndex === -1 ? first.length : differenceIndex) - CONTEXT_LENGTH;
  if (contextIndex <= 0) return [firstText, secondText];
  const context = first.slice(contextIndex, contextIndex + CONTEXT_LENGTH);
  // Without a boundary, `findIndex` is -1 and the offset is 0.
  const wordOffset = context.findIndex((character) => WORD_BOUNDARY.test(character)) + 1;
  const startIndex = contextIndex + wordOffset;
  return [`…${first.slice(startIndex).join('')}`, `…${second.slice(startIndex).join('')}`];
}
