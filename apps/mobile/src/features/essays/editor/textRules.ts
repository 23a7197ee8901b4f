import { limits } from '@dotori/api-types';

import { countCharacters } from '../../../text';

const MAX_LENGTHS = { title: limits.titleMaxLength, body: limits.essayBodyMaxLength };

/** Returns the locale key of the reason why `text` cannot be in a finished essay, or null. */
export function findTextError(field: 'title' | 'body', text: string) {
  const length = countCharacters(text);
  if (length === 0) return `editor.${field}Field.required` as const;
  return length > MAX_LENGTHS[field] ? (`editor.${field}Field.tooLong` as const) : null;
}
