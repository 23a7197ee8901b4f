import { type Cast, type Language, renderPassage } from './storyBooks/book.ts';
import { continuationPages, editedPassage, rewrittenPages } from './storyBooks/extraPages.ts';
import { moonDinosaur } from './storyBooks/moonDinosaur.ts';
import { persimmonTree } from './storyBooks/persimmonTree.ts';
import { rabbitLantern } from './storyBooks/rabbitLantern.ts';

interface TranslationInput {
  sourceLanguage: Language;
  targetLanguage: Language;
  child: Cast['child'];
  storytellerName: string | null;
  texts: string[];
}

const books = [moonDinosaur, rabbitLantern, persimmonTree];
const pages = [...books.flatMap((book) => book.pages), ...continuationPages, ...rewrittenPages];
const passages = [...books.map((book) => book.title), ...pages.map((page) => page.text)];

/** Every canned passage exists in all four languages, so a translation is a lookup. */
export function respondWithTranslation(input: TranslationInput): object {
  const cast = { child: input.child, storytellerName: input.storytellerName ?? undefined };
  const texts = input.texts.map((text) => {
    const passage = passages.find((candidate) => renderPassage(candidate, input.sourceLanguage, cast) === text);
    return renderPassage(passage ?? editedPassage, input.targetLanguage, cast);
  });
  return { texts };
}
