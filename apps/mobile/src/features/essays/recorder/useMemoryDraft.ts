import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getEssayKey } from '../essay';

/** A typed memory that is not saved yet. The query cache stores it in the account's files, so it survives a kill. */
export function useMemoryDraft(essayId: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = [...getEssayKey(essayId), 'memoryDraft'];
  const [text, setText] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  function updateText(newText: string) {
    setText(newText);
    queryClient.setQueryData(queryKey, newText);
  }

  return [text, updateText];
}
