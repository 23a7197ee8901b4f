import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useRef, useState } from 'react';

import type { SyncItem, SyncRecord, SyncStatus } from './syncItem';
import { useFilteredSyncItems, useSyncQueue } from './SyncQueueContext';
import { areTextsEquivalent, type TextEditOperation, type TextEditPayload, type TextField } from './textEdit';

export interface SyncedText {
  /** The unsent text if there is one, else the server's. */
  text: string;
  /** The `key` of an uncontrolled input. It changes only when the text was changed somewhere else. */
  inputKey: string;
  setText: (text: string) => void;
  status: 'saved' | SyncStatus;
  item: SyncItem | undefined;
}

/**
 * Binds an uncontrolled input to a text field that saves through the queue. The server's echo of the user's own typing
 * never reaches the input, because replacing its text would break Hangul, kana and pinyin composition.
 */
export function useSyncedText<Target>(
  operation: TextEditOperation<Target>,
  record: SyncRecord,
  target: Target,
  serverField: TextField,
): SyncedText {
  const queue = useSyncQueue();
  const queryClient = useQueryClient();
  const targetKey = hashKey([target]);
  // Subscribes to this field's items only, so that typing in another field does not render this one.
  const items = useFilteredSyncItems(
    ({ kind, payload }) => kind === operation.kind && hashKey([(payload as TextEditPayload).target]) === targetKey,
  ) as SyncItem<TextEditPayload>[];
  const item = items.at(-1);
  // When a saved item leaves the queue, the cache has its result but `serverField` can still be one render behind.
  const sourceText = item?.payload.text ?? (operation.getCachedField(queryClient, target) ?? serverField).text;
  const [input, setInput] = useState({ text: sourceText, replacementCount: 0 });
  if (!areTextsEquivalent(sourceText, input.text)) {
    setInput({ text: sourceText, replacementCount: input.replacementCount + 1 });
  }

  // Two keystrokes can arrive within one render, and the second builds on the first.
  const latestText = useRef(input.text);
  useLayoutEffect(() => {
    latestText.current = input.text;
  }, [input.text]);

  function setText(text: string) {
    const baseText = latestText.current;
    latestText.current = text;
    setInput((previous) => ({ ...previous, text }));
    void queue.enqueue(operation, record, { target, text, baseText });
  }

  return {
    text: input.text,
    inputKey: `${targetKey}:${input.replacementCount}`,
    setText,
    status: item?.status ?? 'saved',
    item,
  };
}
