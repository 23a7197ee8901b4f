import type { Language } from '../../../locales';
import { splitSentences } from './splitSentences';

/** About one screen of the player's text, in UTF-16 code units. */
export const MAX_PAGE_LENGTHS: Record<Language, number> = { en: 260, ko: 150, zh: 110, ja: 110 };

/** Splits a sentence that exceeds `maxLength` into words, and a word that still does into characters. */
function splitOverlongSentence(sentence: string, maxLength: number): string[] {
  if (sentence.length <= maxLength) return [sentence];
  return sentence.split(/(?<=[\s，、])/).flatMap((word) => (word.length <= maxLength ? [word] : Array.from(word)));
}

function paginateParagraph(paragraph: string, maxLength: number): string[] {
  const pages: string[] = [];
  let page = '';
  for (const segment of splitSentences(paragraph).flatMap((sentence) => splitOverlongSentence(sentence, maxLength))) {
    if (page.length + segment.length > maxLength) {
      pages.push(page);
      page = '';
    }
    page += segment;
  }
  return [...pages, page].map((text) => text.trim()).filter((text) => text !== '');
}

/** Every paragraph starts a page, so that an edit leaves the cached audio of the other paragraphs valid. */
export function paginateText(text: string, language: Language): string[] {
  return text.split(/\n\s*\n/).flatMap((paragraph) => paginateParagraph(paragraph, MAX_PAGE_LENGTHS[language]));
}
