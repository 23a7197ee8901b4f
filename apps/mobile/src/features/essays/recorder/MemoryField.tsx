import { limits } from '@dotori/api-types';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../../locales';
import { countCharacters } from '../../../text';
import { DictationField } from '../../dictation';

interface MemoryFieldProps {
  label: string;
  language: Language;
  text: string;
  autoFocus?: boolean;
  editable?: boolean;
  onChangeText: (text: string) => void;
}

export function isMemoryTooLong(text: string): boolean {
  return countCharacters(text) > limits.transcriptMaxLength;
}

/** A large text field that takes dictation where the phone can recognize speech by itself. */
export function MemoryField({ text, ...fieldProps }: MemoryFieldProps) {
  const { t } = useTranslation('essays');
  return (
    <DictationField
      {...fieldProps}
      labelHidden
      placeholder={t('typing.placeholder')}
      defaultValue={text}
      error={isMemoryTooLong(text) ? t('typing.tooLong') : null}
      minHeight={160}
    />
  );
}
