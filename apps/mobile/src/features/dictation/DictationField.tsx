import { useRef, useState } from 'react';

import { TextField, type TextFieldProps } from '../../components';
import { appendSegment, type RecognizedSegment } from '../../device';
import type { Language } from '../../locales';
import { DictationButton } from './DictationButton';

interface DictationFieldProps extends TextFieldProps {
  language: Language;
  /** Includes words that are still being recognized, so that saving during a dictation keeps them. */
  onChangeText: (text: string) => void;
}

/** A multi-line field that takes typing and dictation. A dictation ends when `editable` turns false. */
export function DictationField({
  defaultValue = '',
  language,
  editable = true,
  autoFocus,
  onChangeText,
  ...fieldProps
}: DictationFieldProps) {
  const [input, setInput] = useState({ text: defaultValue, segmentCount: 0 });
  // The text without the interim segment. A ref, because two segments can arrive within one render.
  const committedText = useRef(defaultValue);

  function commitText(text: string) {
    committedText.current = text;
    onChangeText(text);
  }

  function addSegment(segment: RecognizedSegment) {
    const text = appendSegment(committedText.current, segment.text, language);
    if (!segment.isFinal) return onChangeText(text);
    commitText(text);
    setInput(({ segmentCount }) => ({ text, segmentCount: segmentCount + 1 }));
  }

  return (
    <TextField
      {...fieldProps}
      multiline
      language={language}
      editable={editable}
      autoFocus={autoFocus && input.segmentCount === 0}
      defaultValue={input.text}
      inputKey={input.segmentCount}
      onChangeText={commitText}
      accessory={editable && <DictationButton language={language} onSegment={addSegment} />}
    />
  );
}
