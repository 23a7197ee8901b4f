import { createI18n } from './createI18n';
import { japaneseNameFormats } from './japaneseNames';
import { koreanNameFormats } from './koreanNames';
import { languages } from './languages';
import { resources } from './resources';

/** Returns every message with its dotted key. */
function listMessages(node: unknown, key = ''): [string, string][] {
  if (typeof node === 'string') return [[key, node]];
  return Object.entries(node as object).flatMap(([name, child]) => listMessages(child, key ? `${key}.${name}` : name));
}

function getPlaceholdersByKey(node: unknown): Record<string, string[]> {
  return Object.fromEntries(
    listMessages(node).map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
  );
}

test.each(['ko', 'zh', 'ja'] as const)('%s has the keys and placeholders of en', (language) => {
  expect(getPlaceholdersByKey(resources[language])).toEqual(getPlaceholdersByKey(resources.en));
});

test.each(languages)('%s has no empty message', (language) => {
  expect(listMessages(resources[language]).filter(([, text]) => text === '')).toEqual([]);
});

test.each([
  ['ja', japaneseNameFormats],
  ['ko', koreanNameFormats],
] as const)('%s uses exactly the name formats that exist', (language, formats) => {
  const formatNames = listMessages(resources[language]).flatMap(([, text]) => text.match(/(?<={{\w+, )\w+/g) ?? []);

  expect(new Set(formatNames)).toEqual(new Set(Object.keys(formats)));
});

test('an interpolated value stays as it was typed', () => {
  const text = createI18n('en').t('characterCount', { used: '<b>& $t(back)', limit: 30 });

  expect(text).toBe('<b>& $t(back) of 30 characters');
});
