import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useApi, useMediaCache } from '../api';
import { useDevice } from '../device';
import { useAccountStorage } from '../session';
import type { SyncOperation } from './operation';
import { SyncQueueContext } from './SyncQueueContext';
import { openSyncQueue, type SyncQueue } from './syncQueue';
import { createSyncStorage } from './syncStorage';

interface SyncProviderProps {
  /** Every kind of item that the queue may hold. The list must keep its identity between renders. */
  operations: readonly SyncOperation[];
  children: ReactNode;
}

/** Renders `children` once the account's queue is restored, so that no screen shows a text older than an unsent edit. */
export function SyncProvider({ operations, children }: SyncProviderProps) {
  const device = useDevice();
  const accountStorage = useAccountStorage();
  const api = useApi();
  const mediaCache = useMediaCache();
  const queryClient = useQueryClient();
  const [result, setResult] = useState<{ queue: SyncQueue } | { error: unknown } | null>(null);

  useEffect(() => {
    const storage = createSyncStorage(device, accountStorage);
    openSyncQueue({ device, operations, context: { api, queryClient, mediaCache }, storage }).then(
      (queue) => setResult({ queue }),
      (error: unknown) => setResult({ error }),
    );
  }, [accountStorage, api, device, mediaCache, operations, queryClient]);

  useEffect(() => (result && 'queue' in result ? result.queue.start() : undefined), [result]);

  if (result === null) return null;
  // Starting with an empty queue would overwrite unsent work, so a failed read goes to the error boundary.
  if ('error' in result) throw result.error;
  return <SyncQueueContext value={result.queue}>{children}</SyncQueueContext>;
}
