import { createI18n } from './createI18n';

const { t } = createI18n('ja');

test.each([
  ['山田 和子', '山田 和子さんの思い出'],
  ['和子さん', '和子さんの思い出'],
  ['おばあちゃん', 'おばあちゃんの思い出'],
  ['祖母', '祖母の思い出'],
  ['私', '私の思い出'],
  ['Grandma', 'Grandmaの思い出'],
])('an essay by %s is labeled %s', (name, expected) => {
  expect(t('untitled.essay', { ns: 'library', name })).toBe(expected);
});
