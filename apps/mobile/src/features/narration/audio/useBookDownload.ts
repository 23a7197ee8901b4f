import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { usePreference } from '../../../session';
import type { NarratedBook } from '../book';
import { useServerVoices } from '../voices/queries';
import { getVoiceChoice, voiceChoicesPreference } from '../voices/voiceChoice';
import { useAudioStore } from './useAudioStore';

/** Keeps every page of a book in one language on the phone, in the chosen server voice. */
export function useBookDownload(book: NarratedBook) {
  const language = book.titleLanguage;
  const audioStore = useAudioStore();
  const [choices] = usePreference(voiceChoicesPreference);
  const serverVoices = useServerVoices(language);
  const [downloadedPageCount, setDownloadedPageCount] = useState(0);
  const voice = getVoiceChoice(choices, language);
  const requests = book.pages.map((page) => ({ ...page, book, voiceId: voice.id }));

  const status = useQuery({
    queryKey: ['narrationDownload', book.id, language, voice],
    queryFn: async () => (await Promise.all(requests.map(audioStore.isDownloaded))).every(Boolean),
    meta: { isPersisted: false },
  });
  const download = useMutation({
    async mutationFn() {
      for (const [index, request] of requests.entries()) {
        setDownloadedPageCount(index);
        await audioStore.download(request);
      }
      // A copy in an earlier voice goes only once the new one is complete.
      await audioStore.removeDownloads(book.id, language, requests);
    },
    onSettled: () => status.refetch(),
  });
  const removal = useMutation({
    mutationFn: () => audioStore.removeDownloads(book.id, language),
    onSettled: () => status.refetch(),
  });

  return {
    /** False when the device voice reads, which needs no download. */
    isAvailable: voice.source === 'server' && serverVoices.data?.length !== 0,
    isDownloaded: status.data ?? false,
    progress: downloadedPageCount / book.pages.length,
    download,
    removal,
  };
}
