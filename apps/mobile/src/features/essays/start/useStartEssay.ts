import { limits } from '@dotori/api-types';
import { useMutation } from '@tanstack/react-query';

import { useDevice } from '../../../device';
import { definePreference, recordLanguagePreference, usePreference } from '../../../session';
import { useSyncQueue, type SyncContent } from '../../../sync';
import { isRecoverable } from '../../unsentWork';
import { getEssayRecord, type EssayDetails } from '../essay';
import { clipCreation, essayCreation } from '../operations';

export const storytellerNamePreference = definePreference('storytellerName', '', 'account');

/** An essay's body can be longer than one clip's transcript may be. Empty text gives no clip. */
function splitIntoClips(content: SyncContent): SyncContent[] {
  if (content.type === 'audio') return [content];
  const chunks = content.text.trim().match(new RegExp(`[^]{1,${limits.transcriptMaxLength}}`, 'gu')) ?? [];
  return chunks.map((text) => ({ type: 'text', text }));
}

/**
 * Starts an essay through the queue, so that it needs no connection, and resolves to its id. Work that
 * `recoveredRecordId` can no longer take becomes the new essay's first clips.
 */
export function useStartEssay(recoveredRecordId: string | undefined) {
  const { crypto } = useDevice();
  const queue = useSyncQueue();
  const [, setStorytellerName] = usePreference(storytellerNamePreference);
  const [, setRecordLanguage] = usePreference(recordLanguagePreference);

  async function moveRecoveredWork(recordId: string, essayId: string) {
    // Items that are still pending learn that their record is gone only by being sent.
    await queue.flush(recordId).catch(() => undefined);
    const items = queue.state.getState().items.filter((item) => item.record.id === recordId && isRecoverable(item));
    const contents = items.flatMap((item) => queue.getContent(item) ?? []).flatMap(splitIntoClips);
    for (const content of contents) {
      const clip = { essayId, clipId: crypto.createUuid(), question: null, content };
      await queue.enqueue(clipCreation, getEssayRecord(essayId), clip);
    }
    await queue.discard((item) => items.includes(item));
  }

  return useMutation({
    mutationFn: async (details: EssayDetails) => {
      const essayId = crypto.createUuid();
      await queue.enqueue(essayCreation, getEssayRecord(essayId), {
        essayId,
        details,
        createdAt: new Date().toISOString(),
      });
      if (recoveredRecordId !== undefined) await moveRecoveredWork(recoveredRecordId, essayId);
      // The preferences only prefill the next form, so a failure to store them must not fail the essay.
      await Promise.allSettled([setStorytellerName(details.storytellerName), setRecordLanguage(details.language)]);
      return essayId;
    },
  });
}
