import { useTranslation } from 'react-i18next';

import { countCharacters } from '../../text';

/** Returns the message for a `text` of more than `limit` characters, and otherwise undefined. */
export function useLengthError(text: string, limit: number): string | undefined {
  const { t } = useTranslation('stories');
  return countCharacters(text) > limit ? t('tooLong', { limit }) : undefined;
}
