import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { normalizeText } from '../../../text';
import { getEssayKey } from '../essay';

const DRAFT_KEY_SUFFIX = 'memoryDraft';

export function getMemoryDraftKey(essayId: string) {
  return [...getEssayKey(essayId), DRAFT_KEY_SUFFIX] as const;
}

function isMemoryDraftKey(queryKey: QueryKey): queryKey is ReturnType<typeof getMemoryDraftKey> {
  return queryKey.at(-1) === DRAFT_KEY_SUFFIX;
}

function isWritten(draft: unknown): boolean {
  return typeof draft === 'string' && normalizeText(draft) !== '';
}

function listEssayIdsWithDraft(queryClient: QueryClient): string[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey, state }) => (isMemoryDraftKey(queryKey) && isWritten(state.data) ? [queryKey[1]] : []));
}

/** A typed memory that is not saved yet. The query cache stores it in the account's files, so it survives a kill. */
export function useMemoryDraft(essayId: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = getMemoryDraftKey(essayId);
  const [text, setText] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  function updateText(newText: string) {
    setText(newText);
    queryClient.setQueryData(queryKey, newText);
  }

  return [text, updateText];
}

export function useEssayIdsWithDraft(): string[] {
  const queryClient = useQueryClient();
  const [essayIds, setEssayIds] = useState(() => listEssayIdsWithDraft(queryClient));

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(({ query }) => {
        if (isMemoryDraftKey(query.queryKey)) setEssayIds(listEssayIdsWithDraft(queryClient));
      }),
    [queryClient],
  );

  return essayIds;
}
