import { limits } from '@dotori/api-types';
import { useState } from 'react';

import type { Essay } from './essay';
import { useGenerateEssay } from './queries';
import { UnreadyClipsDialog } from './UnreadyClipsDialog';
import { useClips } from './useClips';

/** Write essay, Retry and Refine again. The caller renders `dialog`, which asks about clips that are not ready. */
export function useEssayWriting(essay: Essay, actionLabel: string, onStarted?: () => void) {
  const clips = useClips(essay);
  const generation = useGenerateEssay(essay.id);
  const [isAsking, setIsAsking] = useState(false);
  const hasUnreadyClips = clips.some(({ state }) => state !== 'ready');

  function generateEssay() {
    setIsAsking(false);
    generation.mutate({ excludePendingClips: hasUnreadyClips }, { onSuccess: onStarted });
  }

  return {
    requestWriting: () => (hasUnreadyClips ? setIsAsking(true) : generateEssay()),
    isPending: generation.isPending,
    error: generation.error,
    dialog: (
      <UnreadyClipsDialog
        clips={clips}
        visible={isAsking}
        actionLabel={actionLabel}
        canLeaveOut={essay.transcriptWordCount >= limits.essayMinWords}
        onProceed={generateEssay}
        onClose={() => setIsAsking(false)}
      />
    ),
  };
}
