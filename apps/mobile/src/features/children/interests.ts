import { languages, resources } from '../../locales';
import { normalizeText } from '../../text';

/** A preset is stored under its id, an English word, and shown translated. */
export type PresetInterest = keyof typeof resources.en.children.interest;

export const PRESET_INTERESTS = Object.keys(resources.en.children.interest) as PresetInterest[];

export function isPresetInterest(interest: string): interest is PresetInterest {
  return PRESET_INTERESTS.some((preset) => preset === interest);
}

function isSameInterest(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

function findPreset(text: string): PresetInterest | undefined {
  return PRESET_INTERESTS.find((preset) =>
    languages.some((language) => isSameInterest(resources[language].children.interest[preset], text)),
  );
}

/** Adds the comma-separated interests in `typedText`, without duplicates. A preset's label selects the preset. */
export function addTypedInterests(interests: string[], typedText: string): string[] {
  const typedInterests = typedText
    .split(/[,，、]/)
    .map(normalizeText)
    .filter((text) => text !== '')
    .map((text) => findPreset(text) ?? text);
  return [...interests, ...typedInterests].filter(
    (interest, index, all) => all.findIndex((other) => isSameInterest(other, interest)) === index,
  );
}
