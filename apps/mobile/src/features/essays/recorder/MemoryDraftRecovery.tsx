import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { hasErrorCode } from '../../../api';
import { normalizeText } from '../../../text';
import { useEssay } from '../queries';
import { useClipActions } from '../useClips';
import { getMemoryDraftKey, useEssayIdsWithDraft } from './useMemoryDraft';

/**
 * Queues a draft as a clip once its essay is deleted or finished on another device, since no recorder can show it
 * then. The server refuses the clip, and the app offers it with the other unsent work.
 */
export function MemoryDraftRecovery() {
  return useEssayIdsWithDraft().map((essayId) => <DraftEssayObserver key={essayId} essayId={essayId} />);
}

function DraftEssayObserver({ essayId }: { essayId: string }) {
  const queryClient = useQueryClient();
  const { data: essay, error } = useEssay(essayId);
  const { addTypedClip } = useClipActions(essayId);
  const isDraftOrphaned = hasErrorCode(error, 'not_found') || essay?.status === 'finished';

  const enqueueDraft = useEffectEvent(async () => {
    const queryKey = getMemoryDraftKey(essayId);
    const text = normalizeText(queryClient.getQueryData<string>(queryKey) ?? '');
    if (text === '' || (await addTypedClip(text, null))) queryClient.removeQueries({ queryKey });
  });

  useEffect(() => {
    if (isDraftOrphaned) void enqueueDraft();
  }, [isDraftOrphaned]);

  return null;
}
