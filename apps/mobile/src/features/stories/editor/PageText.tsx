import { limits } from '@dotori/api-types';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api';
import { Text, TextField } from '../../../components';
import type { Language } from '../../../locales';
import { useSyncedText } from '../../../sync';
import { SyncIssue } from '../../unsentWork';
import type { pageTextEdit } from '../textEdits';
import { useLengthError } from '../useLengthError';

interface PageTextProps {
  operation: typeof pageTextEdit;
  storyId: string;
  index: number;
  serverField: { text: string; revision: number };
  label: string;
  language: Language;
  isEditable: boolean;
}

/** A page's text in one language. Its state is its own, so typing renders nothing else. */
export function PageText({ operation, storyId, index, serverField, label, language, isEditable }: PageTextProps) {
  const { t } = useTranslation('stories');
  const isOnline = useIsOnline();
  const field = useSyncedText(operation, { type: 'story', id: storyId }, { storyId, index }, serverField);
  const lengthError = useLengthError(field.text, limits.pageTextMaxLength);

  if (!isEditable) {
    return (
      <Text variant="book" language={language}>
        {field.text}
      </Text>
    );
  }
  return (
    <>
      <TextField
        key={field.inputKey}
        bare
        multiline
        labelHidden
        scrollEnabled={false}
        textVariant="book"
        label={label}
        language={language}
        placeholder={t('page.textPlaceholder')}
        defaultValue={field.text}
        error={lengthError}
        hint={field.status === 'pending' && !isOnline ? t('page.savedOnPhone') : undefined}
        onChangeText={field.setText}
      />
      {!lengthError && <SyncIssue item={field.item} />}
    </>
  );
}
