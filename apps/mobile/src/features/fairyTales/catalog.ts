import type { ReactElement } from 'react';

import type { Language } from '../../locales';
import type { NarratedBook } from '../narration';
import { bremenMusiciansScenes } from './art/scenes/bremenMusicians';
import { heungbuAndSwallowScenes } from './art/scenes/heungbuAndSwallow';
import { kasaJizoScenes } from './art/scenes/kasaJizo';
import { monkeysAndMoonScenes } from './art/scenes/monkeysAndMoon';
import { moonRabbitScenes } from './art/scenes/moonRabbit';
import { nianScenes } from './art/scenes/nian';
import { tigerAndPersimmonScenes } from './art/scenes/tigerAndPersimmon';
import { uglyDucklingScenes } from './art/scenes/uglyDuckling';
import bremenMusicians from './tales/bremen-musicians.json';
import heungbuAndSwallow from './tales/heungbu-and-swallow.json';
import kasaJizo from './tales/kasa-jizo.json';
import monkeysAndMoon from './tales/monkeys-and-moon.json';
import moonRabbit from './tales/moon-rabbit.json';
import nian from './tales/nian.json';
import tigerAndPersimmon from './tales/tiger-and-persimmon.json';
import uglyDuckling from './tales/ugly-duckling.json';

export type Tradition = 'korea' | 'china' | 'japan' | 'europe';

export interface FairyTale {
  id: string;
  tradition: Tradition;
  editions: Record<Language, { title: string; origin: string; pages: string[] }>;
  /** One for each page, the same in every language. */
  scenes: ReactElement[];
  coverPageIndex: number;
}

export const fairyTales: readonly FairyTale[] = [
  {
    id: 'tiger-and-persimmon',
    tradition: 'korea',
    editions: tigerAndPersimmon,
    scenes: tigerAndPersimmonScenes,
    coverPageIndex: 3,
  },
  {
    id: 'heungbu-and-swallow',
    tradition: 'korea',
    editions: heungbuAndSwallow,
    scenes: heungbuAndSwallowScenes,
    coverPageIndex: 2,
  },
  { id: 'nian', tradition: 'china', editions: nian, scenes: nianScenes, coverPageIndex: 4 },
  {
    id: 'monkeys-and-moon',
    tradition: 'china',
    editions: monkeysAndMoon,
    scenes: monkeysAndMoonScenes,
    coverPageIndex: 5,
  },
  { id: 'moon-rabbit', tradition: 'japan', editions: moonRabbit, scenes: moonRabbitScenes, coverPageIndex: 0 },
  { id: 'kasa-jizo', tradition: 'japan', editions: kasaJizo, scenes: kasaJizoScenes, coverPageIndex: 3 },
  {
    id: 'bremen-musicians',
    tradition: 'europe',
    editions: bremenMusicians,
    scenes: bremenMusiciansScenes,
    coverPageIndex: 4,
  },
  { id: 'ugly-duckling', tradition: 'europe', editions: uglyDuckling, scenes: uglyDucklingScenes, coverPageIndex: 0 },
];

/** The reader's own tradition comes first. */
export const traditionOrders: Record<Language, readonly Tradition[]> = {
  ko: ['korea', 'europe', 'china', 'japan'],
  en: ['europe', 'japan', 'korea', 'china'],
  zh: ['china', 'europe', 'japan', 'korea'],
  ja: ['japan', 'europe', 'korea', 'china'],
};

export function findTale(taleId: string): FairyTale | undefined {
  return fairyTales.find(({ id }) => id === taleId);
}

export function listTales(tradition: Tradition): FairyTale[] {
  return fairyTales.filter((tale) => tale.tradition === tradition);
}

/** Lists the other tales in catalog order, starting after `tale` and wrapping around. */
export function listFollowingTales(tale: FairyTale, language: Language): FairyTale[] {
  const tales = traditionOrders[language].flatMap(listTales);
  const index = tales.indexOf(tale);
  return [...tales.slice(index + 1), ...tales.slice(0, index)];
}

export function toNarratedBook({ id, editions }: FairyTale, language: Language): NarratedBook {
  const { title, pages } = editions[language];
  return { kind: 'bundled', id, title, titleLanguage: language, pages: pages.map((text) => ({ text, language })) };
}
