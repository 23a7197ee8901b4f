import { useAudioStore } from './audio/useAudioStore';
import { useListeningPositions } from './listeningPositions';

/**
 * Returns a function that removes the audio and listening positions of deleted stories or essays from the phone.
 * It never rejects: the records are gone already, and the cache evicts a file that cannot be removed now.
 */
export function useDeleteNarration(): (recordIds: string[]) => Promise<void> {
  const audioStore = useAudioStore();
  const { clearPositions } = useListeningPositions();
  return async (recordIds) => {
    await Promise.allSettled([...recordIds.map(audioStore.removeBook), clearPositions(recordIds)]);
  };
}
