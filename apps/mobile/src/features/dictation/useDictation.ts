import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useDevice } from '../../device';
import type { Language } from '../../locales';

type DictationState = 'idle' | 'listening' | 'denied' | 'failed';

/** `onText` receives each final segment once. Listening stops when the component unmounts. */
export function useDictation(language: Language, onText: (segment: string) => void) {
  const { speechRecognizer } = useDevice();
  const [state, setState] = useState<DictationState>('idle');
  const [interimText, setInterimText] = useState('');
  const { data: isAvailable = false } = useQuery({
    queryKey: ['dictationAvailability', language],
    queryFn: () => speechRecognizer.isAvailable(language),
    meta: { isPersisted: false },
  });

  // A dictation spans many renders, and each segment must be appended to the current text.
  const onTextRef = useRef(onText);
  useEffect(() => {
    onTextRef.current = onText;
  });

  useEffect(() => (state === 'listening' ? speechRecognizer.stop : undefined), [speechRecognizer, state]);

  const startListening = async () => {
    setState('listening');
    try {
      const result = await speechRecognizer.listen({
        language,
        onSegment({ text, isFinal }) {
          setInterimText(isFinal ? '' : text);
          if (isFinal) onTextRef.current(text);
        },
      });
      setState(result === 'denied' ? 'denied' : 'idle');
    } catch {
      setState('failed');
    }
    setInterimText('');
  };

  return { isAvailable, state, interimText, startListening, stopListening: speechRecognizer.stop };
}
