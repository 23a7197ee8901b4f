import { useDevice } from '../../device';
import { useSyncItems, useSyncQueue } from '../../sync';
import { mergeClips, type Clip } from './clips';
import { getEssayRecord, type Essay } from './essay';
import { moveItem } from './moveItem';
import { clipCreation, clipDeletion, clipReordering, transcriptEdit } from './operations';

export function useClips(essay: Essay): Clip[] {
  return mergeClips(essay.clips, {
    creations: useSyncItems(clipCreation, essay.id),
    deletedClipIds: useSyncItems(clipDeletion, essay.id).map(({ payload }) => payload.clipId),
    clipOrder: useSyncItems(clipReordering, essay.id).at(-1)?.payload.clipIds ?? [],
  });
}

/** Every change goes through the queue, so each works offline. */
export function useClipActions(essayId: string) {
  const { crypto } = useDevice();
  const queue = useSyncQueue();
  const record = getEssayRecord(essayId);
  const clipItems = [...useSyncItems(clipCreation, essayId), ...useSyncItems(transcriptEdit, essayId)];

  return {
    addTypedClip: (text: string, question: string | null) =>
      queue.enqueue(clipCreation, record, {
        essayId,
        clipId: crypto.createUuid(),
        question,
        content: { type: 'text', text },
      }),

    moveClip(clips: Clip[], index: number, offset: -1 | 1) {
      const clipIds = moveItem(clips, index, offset).map(({ id }) => id);
      void queue.enqueue(clipReordering, record, { essayId, clipIds });
    },

    deleteClip({ id: clipId, audioKey }: Clip) {
      const obsoleteIds = clipItems
        .filter(({ payload }) => ('target' in payload ? payload.target : payload).clipId === clipId)
        .map(({ id }) => id);
      void queue.discard(({ id }) => obsoleteIds.includes(id));
      // Also for an unsent clip, whose request may already have reached the server.
      void queue.enqueue(clipDeletion, record, { essayId, clipId, audioKey });
    },
  };
}
