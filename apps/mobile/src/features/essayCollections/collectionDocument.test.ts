import { buildEssayCollection } from '../../../test/records/essays';
import { createI18n } from '../../locales';
import type { EssayCollection } from './collection';
import { buildCollectionDocument } from './collectionDocument';

function renderHtml(fields: Partial<EssayCollection>): string {
  return buildCollectionDocument(buildEssayCollection(fields), createI18n('en')).html;
}

test('a book without a dedication has no sheet for one', () => {
  expect(renderHtml({ dedication: '' })).not.toContain('class="sheet dedication');
});

test('a chapter keeps its own language in a book of another', () => {
  expect(renderHtml({ language: 'ko' })).toContain('<div class="prose" lang="en">');
});

test('a chapter by someone else names its storyteller', () => {
  expect(renderHtml({ storytellerName: 'The Kim family' })).toContain('Told by Soonja');
});
