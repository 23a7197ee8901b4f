import { buildEssay } from '../../../../test/records/essays';
import { createI18n } from '../../../locales';
import { buildEssayDocument } from './essayDocument';

const i18n = createI18n('en');

test("the user's text is escaped", () => {
  const essay = buildEssay({ title: '目次 민준 <b>&', storytellerName: '<i>', body: '<script>' });

  const { html } = buildEssayDocument(essay, i18n);

  expect(html).toContain('目次 민준 &lt;b&gt;&amp;');
  expect(html).not.toMatch(/<(b|i|script)>/);
});

test("the cover is in the essay's language, not the UI's", () => {
  expect(buildEssayDocument(buildEssay({ language: 'ko' }), i18n).html).toContain('어린 시절');
});

test('blank lines separate paragraphs and print no empty one', () => {
  expect(buildEssayDocument(buildEssay({ body: 'One.\n\n\n \nTwo.' }), i18n).html).toContain('<p>One.</p><p>Two.</p>');
});
