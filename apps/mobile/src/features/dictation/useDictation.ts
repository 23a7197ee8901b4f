import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useDevice, type RecognizedSegment } from '../../device';
import type { Language } from '../../locales';

type DictationState = 'idle' | 'listening' | 'denied' | 'failed';

/** Unmounting stops listening, and `onSegment` is not called afterwards. */
export function useDictation(language: Language, onSegment: (segment: RecognizedSegment) => void) {
  const { speechRecognizer } = useDevice();
  const [state, setState] = useState<DictationState>('idle');
  const [interimText, setInterimText] = useState('');
  const { data: isAvailable = false } = useQuery({
    queryKey: ['dictationAvailability', language],
    queryFn: () => speechRecognizer.isAvailable(language),
    meta: { isPersisted: false },
  });

  // A dictation spans many renders, and each segment must be appended to the current text.
  const onSegmentRef = useRef<typeof onSegment>(null);
  useEffect(() => {
    onSegmentRef.current = onSegment;
    return () => {
      onSegmentRef.current = null;
    };
  });

  useEffect(() => (state === 'listening' ? speechRecognizer.stop : undefined), [speechRecognizer, state]);

  const startListening = async () => {
    setState('listening');
    try {
      const result = await speechRecognizer.listen({
        language,
        onSegment(segment) {
          setInterimText(segment.isFinal ? '' : segment.text);
          onSegmentRef.current?.(segment);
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
