import type { Voice } from 'expo-speech';

import type { Language } from '../../locales';
import { selectVoices } from './voices';

function selectIdentifiers(language: Language, voices: [identifier: string, locale: string, quality?: string][]) {
  const installedVoices = voices.map(
    ([identifier, locale, quality = 'Default']) =>
      ({ identifier, name: identifier, language: locale, quality }) as Voice,
  );
  return selectVoices(installedVoices, language).map(({ identifier }) => identifier);
}

test('does not take Konkani for Korean', () => {
  expect(
    selectIdentifiers('ko', [
      ['konkani', 'kok-IN'],
      ['korean', 'ko-KR'],
    ]),
  ).toEqual(['korean']);
});

test('leaves Cantonese out of Chinese', () => {
  expect(
    selectIdentifiers('zh', [
      ['cantonese', 'zh-HK'],
      ['mandarin', 'zh-CN'],
    ]),
  ).toEqual(['mandarin']);
});

test('leaves out voices that send the text over the network', () => {
  expect(
    selectIdentifiers('ja', [
      ['ja-jp-x-htm-network', 'ja-JP'],
      ['ja-jp-x-htm-local', 'ja-JP'],
    ]),
  ).toEqual(['ja-jp-x-htm-local']);
});

test('orders by region, then by quality', () => {
  const identifiers = selectIdentifiers('en', [
    ['british', 'en-GB', 'Enhanced'],
    ['compact', 'en-US'],
    ['enhanced', 'en-US', 'Enhanced'],
  ]);

  expect(identifiers).toEqual(['enhanced', 'compact', 'british']);
});
