import { createI18n } from './createI18n';

const { t } = createI18n('ko');

test.each([
  ['서윤', '서윤이의 이야기'],
  ['지호', '지호의 이야기'],
  ['서윤이', '서윤이의 이야기'],
  ['김서윤', '김서윤의 이야기'],
  ['아들', '아들의 이야기'],
  ['Tom', 'Tom의 이야기'],
])('a story for %s is labeled %s', (name, expected) => {
  expect(t('untitled.story', { ns: 'library', name })).toBe(expected);
});

test.each([
  ['서윤', '서윤아, 오늘 기분이 어때?'],
  ['지호', '지호야, 오늘 기분이 어때?'],
  ['김서윤', '김서윤, 오늘 기분이 어때?'],
  ['Tom', 'Tom, 오늘 기분이 어때?'],
])('%s is asked %s', (name, expected) => {
  expect(t('form.moodQuestion', { ns: 'stories', name })).toBe(expected);
});

test.each([
  ['김순자', '김순자 님의 추억'],
  ['나', '나의 추억'],
  ['남편', '남편의 추억'],
  ['Grandma', 'Grandma의 추억'],
  ['외할머니', '외할머니의 추억'],
  ['김 선생님', '김 선생님의 추억'],
])('an essay by %s is labeled %s', (name, expected) => {
  expect(t('untitled.essay', { ns: 'library', name })).toBe(expected);
});
