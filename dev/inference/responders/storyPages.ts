import { type CannedBook, type CannedPage, type Cast, type Language, renderPassage } from './storyBooks/book.ts';
import { continuationPages, rewrittenPages } from './storyBooks/extraPages.ts';
import { moonDinosaur } from './storyBooks/moonDinosaur.ts';
import { persimmonTree } from './storyBooks/persimmonTree.ts';
import { rabbitLantern } from './storyBooks/rabbitLantern.ts';

interface StoryPagesInput {
  task: 'write' | 'continue' | 'rewrite';
  language: Language;
  child: Cast['child'];
  mood: string;
  memory?: { storytellerName: string };
  earlierPages: string[];
  currentPage?: string;
  pageCount: number;
  /** Present once the book has its first page. */
  bookTitle?: string;
}

export function respondWithStoryPages(input: StoryPagesInput): object {
  const cast = { child: input.child, storytellerName: input.memory?.storytellerName };
  const book = selectBook(input);
  const pages = selectPages(book, input)
    .map(({ scene, text }) => ({ scene, text: renderPassage(text, input.language, cast) }))
    .filter(({ text }) => text !== input.currentPage)
    .slice(0, input.pageCount);
  if (input.bookTitle !== undefined) return { pages };
  return { bookTitle: renderPassage(book.title, input.language, cast), characters: book.characters, pages };
}

function selectBook({ memory, mood }: StoryPagesInput): CannedBook {
  if (memory) return persimmonTree;
  return mood === 'happy' || mood === 'excited' ? moonDinosaur : rabbitLantern;
}

function selectPages(book: CannedBook, { task, earlierPages, pageCount }: StoryPagesInput): CannedPage[] {
  switch (task) {
    case 'write':
      return shortenBook(book, earlierPages.length + pageCount).slice(earlierPages.length);
    case 'continue':
      return continuationPages.slice(earlierPages.length < 8 ? 0 : -pageCount);
    case 'rewrite':
      return rewrittenPages;
  }
}

function shortenBook({ pages }: CannedBook, totalPageCount: number): CannedPage[] {
  const omittedPages = pages.filter((page) => page.isOptional).slice(0, pages.length - totalPageCount);
  return pages.filter((page) => !omittedPages.includes(page));
}
