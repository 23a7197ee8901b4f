import { limits } from '@dotori/api-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import type { Language } from '../../../locales';
import { countCharacters } from '../../../text';
import { appendSegment, DictationButton } from '../../dictation';

interface MemoryFieldProps {
  label: string;
  language: Language;
  text: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function isMemoryTooLong(text: string): boolean {
  return countCharacters(text) > limits.transcriptMaxLength;
}

/** A large text field that takes dictation where the phone can recognize speech by itself. */
export function MemoryField({ label, language, text, autoFocus, onChangeText }: MemoryFieldProps) {
  const { t } = useTranslation('essays');
  const [segmentCount, setSegmentCount] = useState(0);
  // Two segments can arrive within one render.
  const latestText = useRef(text);

  function changeText(newText: string) {
    latestText.current = newText;
    onChangeText(newText);
  }

  function addSegment(segment: string) {
    changeText(appendSegment(latestText.current, segment, language));
    setSegmentCount((count) => count + 1);
  }

  return (
    <>
      <TextField
        key={segmentCount}
        label={label}
        labelHidden
        placeholder={t('typing.placeholder')}
        language={language}
        defaultValue={text}
        onChangeText={changeText}
        error={isMemoryTooLong(text) ? t('typing.tooLong') : null}
        multiline
        minHeight={160}
        autoFocus={autoFocus && segmentCount === 0}
      />
      <DictationButton language={language} onText={addSegment} />
    </>
  );
}
