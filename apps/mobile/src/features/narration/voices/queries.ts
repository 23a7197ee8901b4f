import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../api';
import { useDevice } from '../../../device';
import type { Language } from '../../../locales';

/** The speech server's voices for `language`, the default first. Empty when the operator runs none. */
export function useServerVoices(language: Language) {
  const api = useApi();
  return useQuery({
    queryKey: ['voices'],
    queryFn: ({ signal }) => api.get('/voices', { signal }),
    select: ({ items }) => items.filter((voice) => voice.language === language),
  });
}

/** Refetches on foreground, so a voice appears when the user returns from installing it. */
export function useDeviceVoices(language: Language) {
  const { speechSynthesizer } = useDevice();
  return useQuery({
    queryKey: ['deviceVoices', language],
    queryFn: () => speechSynthesizer.getVoices(language),
    meta: { isPersisted: false },
  });
}
