import { limits, type Schemas } from '@dotori/api-types';

import { countCharacters, normalizeText } from '../../text';

export type EssayCollection = Schemas['EssayCollection'];

export type FinishedEssay = Schemas['LibraryItem'];

export interface CollectionFields extends Pick<
  EssayCollection,
  'title' | 'dedication' | 'storytellerName' | 'language'
> {
  essayIds: string[];
}

export const TEXT_LIMITS = {
  title: limits.titleMaxLength,
  storytellerName: limits.storytellerNameMaxLength,
  dedication: limits.dedicationMaxLength,
};

export type TextFieldName = keyof typeof TEXT_LIMITS;

export type FieldErrors = Partial<Record<TextFieldName | 'essayIds', 'required' | 'tooLong'>>;

export function findFieldErrors(fields: CollectionFields): FieldErrors {
  const errors: FieldErrors = {};
  for (const name of Object.keys(TEXT_LIMITS) as TextFieldName[]) {
    const length = countCharacters(fields[name]);
    if (length === 0 && name !== 'dedication') errors[name] = 'required';
    if (length > TEXT_LIMITS[name]) errors[name] = 'tooLong';
  }
  if (fields.essayIds.length === 0) errors.essayIds = 'required';
  if (fields.essayIds.length > limits.collectionMaxEssays) errors.essayIds = 'tooLong';
  return errors;
}

export function normalizeFields(fields: CollectionFields): CollectionFields {
  return {
    ...fields,
    title: normalizeText(fields.title),
    storytellerName: normalizeText(fields.storytellerName),
    dedication: normalizeText(fields.dedication),
  };
}

export function getCollectionFields({
  title,
  dedication,
  storytellerName,
  language,
  chapters,
}: EssayCollection): CollectionFields {
  return { title, dedication, storytellerName, language, essayIds: chapters.map(({ essayId }) => essayId) };
}

/** Suggests a book of everything that the most recent storyteller has told, oldest first. `essays` is newest first. */
export function suggestFields(latestEssay: FinishedEssay, essays: FinishedEssay[]): Omit<CollectionFields, 'title'> {
  const { personName, language } = latestEssay;
  const essayIds = essays.filter((essay) => essay.personName === personName).map(({ id }) => id);
  return {
    storytellerName: personName,
    language,
    dedication: '',
    essayIds: essayIds.slice(0, limits.collectionMaxEssays).reverse(),
  };
}
