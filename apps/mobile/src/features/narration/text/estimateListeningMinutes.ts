import type { Language } from '../../../locales';
import type { Passage } from '../book';

/** Rough read-aloud speeds, without whitespace. The Japanese one is for text in kana. */
const CHARACTERS_PER_MINUTE: Record<Language, number> = { en: 620, ko: 260, zh: 210, ja: 300 };

export function estimateListeningMinutes(passages: readonly Passage[]): number {
  const minutes = passages.reduce(
    (sum, { text, language }) => sum + text.replace(/\s/g, '').length / CHARACTERS_PER_MINUTE[language],
    0,
  );
  return Math.ceil(minutes);
}
