/** The number of common code points kept before the first difference. */
const CONTEXT_LENGTH = 30;

/** Shortens two texts so that each begins shortly before their first difference. */
export function skipCommonStart(firstText: string, secondText: string): [string, string] {
  const first = Array.from(firstText);
  const second = Array.from(secondText);
  const differenceIndex = first.findIndex((character, index) => character !== second[index]);
  const startIndex = (differenceIndex === -1 ? first.length : differenceIndex) - CONTEXT_LENGTH;
  if (startIndex <= 0) return [firstText, secondText];
  return [`…${first.slice(startIndex).join('')}`, `…${second.slice(startIndex).join('')}`];
}
