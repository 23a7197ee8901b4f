import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device';
import type { Language } from '../../../locales';
import { useAudioStore } from '../audio/useAudioStore';
import type { VoiceChoice } from './voiceChoice';

const SAMPLE_BOOK = { kind: 'bundled', id: 'voice-sample' } as const;

/** Plays a greeting in one voice. Unlike the player it has no fallback, which would present the wrong voice. */
export function useVoiceSample(language: Language) {
  const { t } = useTranslation('narration');
  const { audioPlayer, speechSynthesizer } = useDevice();
  const audioStore = useAudioStore();
  const currentSample = useRef<AbortController>(null);
  useEffect(() => () => currentSample.current?.abort(), []);

  return useMutation({
    async mutationFn({ source, id: voiceId }: VoiceChoice) {
      currentSample.current?.abort();
      currentSample.current = new AbortController();
      const { signal } = currentSample.current;
      signal.addEventListener('abort', source === 'device' ? speechSynthesizer.stop : audioPlayer.stop);

      const text = t('voices.sample', { lng: language });
      if (source === 'device') {
        await speechSynthesizer.speak({ text, language, voiceId, rate: 1 });
        return;
      }
      const path = await audioStore.load({ book: SAMPLE_BOOK, text, language, voiceId });
      if (!signal.aborted) await audioPlayer.play({ path });
    },
  });
}
