import { limits, type Schemas } from '@dotori/api-types';

import { countCharacters, normalizeDigits, normalizeText } from '../../text';

/** A profile as it stands in the form: the text fields hold what was typed. */
export interface ChildDraft extends Omit<Schemas['Child'], 'id' | 'createdAt' | 'age'> {
  age: string;
}

/** A key under `children:errors` and its placeholder values. */
export type FieldError =
  | { key: 'nameRequired' | 'nameTaken' | 'interestRequired' }
  | { key: 'tooLong' | 'tooManyInterests'; limit: number }
  | { key: 'ageRange'; min: number; max: number };

export function createChildDraft(child?: Schemas['Child']): ChildDraft {
  if (!child) return { name: '', age: '', gender: 'unspecified', interests: [], appearance: null, companions: [] };
  const { name, age, gender, interests, appearance, companions } = child;
  return { name, age: String(age), gender, interests, appearance, companions };
}

/** Accepts full-width digits and a unit, as in `５歳`. Returns NaN for anything but one whole number. */
function parseAge(text: string): number {
  const numbers = text.match(/[0-9０-９]+/g) ?? [];
  return numbers.length === 1 && !text.includes('-') ? Number(normalizeDigits(text)) : NaN;
}

export function checkLength(text: string, limit: number): FieldError | undefined {
  return countCharacters(text) > limit ? { key: 'tooLong', limit } : undefined;
}

export function checkName(name: string, limit: number): FieldError | undefined {
  return normalizeText(name) === '' ? { key: 'nameRequired' } : checkLength(name, limit);
}

function checkAge(text: string): FieldError | undefined {
  const { childMinAge: min, childMaxAge: max } = limits;
  const age = parseAge(text);
  return age >= min && age <= max ? undefined : { key: 'ageRange', min, max };
}

function checkInterests(interests: string[]): FieldError | undefined {
  if (interests.length === 0) return { key: 'interestRequired' };
  if (interests.length > limits.interestMaxCount) return { key: 'tooManyInterests', limit: limits.interestMaxCount };
  return interests.map((interest) => checkLength(interest, limits.interestMaxLength)).find(Boolean);
}

export function checkChildDraft(draft: ChildDraft) {
  return {
    name: checkName(draft.name, limits.childNameMaxLength),
    age: checkAge(draft.age),
    interests: checkInterests(draft.interests),
  };
}

export function toChildInput(draft: ChildDraft): Schemas['ChildInput'] {
  return { ...draft, name: normalizeText(draft.name), age: parseAge(draft.age) };
}
