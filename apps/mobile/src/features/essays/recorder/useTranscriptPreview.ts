import { skipToken, useQuery } from '@tanstack/react-query';

import { useMediaCache } from '../../../api';
import { useDevice } from '../../../device';
import type { Language } from '../../../locales';

/**
 * Transcribes a recording on the phone itself, to show something until the server's transcript arrives. The result is
 * never sent, and any failure just means no preview.
 */
export function useTranscriptPreview(audioKey: string | null, language: Language): string {
  const { speechRecognizer } = useDevice();
  const mediaCache = useMediaCache();

  async function transcribeRecording(key: string, signal: AbortSignal): Promise<string> {
    if (!mediaCache.has(key) || !(await speechRecognizer.isAvailable(language))) return '';
    return speechRecognizer.transcribeFile({ path: mediaCache.getPath(key), language, signal });
  }

  const { data = '' } = useQuery({
    queryKey: ['transcriptPreview', audioKey, language],
    queryFn: audioKey === null ? skipToken : ({ signal }) => transcribeRecording(audioKey, signal),
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
  return data;
}
