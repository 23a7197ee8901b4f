import type { Language } from '../../locales';

export interface Passage {
  text: string;
  language: Language;
}

export interface NarratedPage extends Passage {
  /** The same page in a bilingual book's other language. It is shown, not read. */
  parallelPassage?: Passage;
}

export interface NarratedBook {
  /** The server keeps the audio of a story or an essay private, and shares that of `bundled` text between accounts. */
  kind: 'bundled' | 'story' | 'essay';
  id: string;
  title: string;
  titleLanguage: Language;
  pages: readonly NarratedPage[];
}

/** The book to open, then those that may follow it. */
export type Playlist = readonly [NarratedBook, ...NarratedBook[]];
