import { useAudioStore } from './audio/useAudioStore';
import { useListeningPositions } from './listeningPositions';

/** Returns a function that removes a deleted story's or essay's audio and listening position from the phone. */
export function useDeleteNarration(): (recordId: string) => Promise<void> {
  const audioStore = useAudioStore();
  const { savePosition } = useListeningPositions();
  return async (recordId) => {
    await Promise.all([audioStore.removeBook(recordId), savePosition({ bookId: recordId, pageIndex: 0 })]);
  };
}
