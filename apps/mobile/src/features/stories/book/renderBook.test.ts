import { buildPage, buildStory } from '../../../../test/records/stories';
import { createI18n } from '../../../locales';
import type { Story } from '../story';
import { renderBook } from './renderBook';

const PICTURE = 'data:image/jpeg;base64,AAAA';

function renderHtml(story: Story, pictures: (string | null)[] = story.pages.map(() => PICTURE)): string {
  return renderBook({ story, pictures, t: createI18n('zh').getFixedT(story.language, 'stories') }).html;
}

function listSheets(markup: string): string[] {
  return markup.split('<section class="sheet ').slice(1);
}

test('a 6-page book has a cover, six sheets and a closing sheet', () => {
  expect(listSheets(renderHtml(buildStory()))).toHaveLength(8);
});

test('a dedication gets the sheet after the cover', () => {
  expect(listSheets(renderHtml(buildStory({ dedication: 'For Mina' })))[1]).toMatch(/^dedication.*For Mina/s);
});

test('the cover holds a mixed-script title as text', () => {
  expect(renderHtml(buildStory({ title: '目次 민준 たろう <b>&' }))).toContain(
    '>目次 민준 たろう &lt;b&gt;&amp;</span>',
  );
});

test('no user text becomes markup', () => {
  const text = '<script>';
  const story = buildStory({
    title: text,
    childName: text,
    dedication: text,
    storytellerName: text,
    pages: [buildPage(0, { text })],
  });

  expect(renderHtml(story)).not.toContain(text);
});

test('a Japanese book under a Chinese UI declares Japanese and closes in Japanese', () => {
  const markup = renderHtml(buildStory({ language: 'ja' }));

  expect(markup).toContain('<html lang="ja">');
  expect(markup).toContain('おしまい');
});

test('a translation declares its own language', () => {
  const story = buildStory({
    translation: { language: 'zh', status: 'ready', failureReason: null, title: '月亮', isTitleOutdated: false },
    pages: [buildPage(0, { translation: { text: '晚安', revision: 1, isOutdated: false, isEdited: false } })],
  });

  expect(renderHtml(story)).toContain('lang="zh-Hans">晚安</span>');
});

test('the last sheet says whose memory the book is', () => {
  expect(listSheets(renderHtml(buildStory({ storytellerName: 'Grandma' }))).at(-1)).toContain(
    'From a memory told by Grandma',
  );
});

test('the cover takes the first picture that exists', () => {
  const story = buildStory({ pages: [buildPage(0), buildPage(1)] });

  expect(listSheets(renderHtml(story, [null, PICTURE]))[0]).toContain(PICTURE);
});

test.each([
  ['おかの うえで', true],
  ['丘の上で、恐竜が空を見上げていました。', false],
])('whether %p breaks only at spaces is %p', (text, isSpaced) => {
  const [, pageSheet] = listSheets(renderHtml(buildStory({ language: 'ja', pages: [buildPage(0, { text })] })));

  expect(pageSheet?.includes('spaced-kana')).toBe(isSpaced);
});
