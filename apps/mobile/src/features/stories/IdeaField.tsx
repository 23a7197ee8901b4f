import { useState } from 'react';

import { TextField, type TextFieldProps } from '../../components';
import type { Language } from '../../locales';
import { appendSegment, DictationButton } from '../dictation';

interface IdeaFieldProps extends TextFieldProps {
  text: string;
  language: Language;
  onChangeText: (text: string) => void;
}

/** A multi-line field that takes typing and dictation. */
export function IdeaField({ text, language, onChangeText, ...fieldProps }: IdeaFieldProps) {
  const [segmentCount, setSegmentCount] = useState(0);

  function appendDictatedText(segment: string) {
    onChangeText(appendSegment(text, segment, language));
    setSegmentCount((count) => count + 1);
  }

  return (
    <TextField
      {...fieldProps}
      multiline
      language={language}
      defaultValue={text}
      inputKey={segmentCount}
      onChangeText={onChangeText}
      accessory={<DictationButton language={language} onText={appendDictatedText} />}
    />
  );
}
