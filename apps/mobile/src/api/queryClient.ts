import { focusManager, onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Device } from '../device';

/** Short, since variables can hold a PIN. Not 0: a pending mutation that has lost its screen is polled at this rate. */
const MUTATION_RETENTION_MS = 1000;

export function createQueryClient(): QueryClient {
  // With networkMode 'always', an offline request fails with the code `offline` instead of pausing behind a skeleton.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: MUTATION_RETENTION_MS },
    },
  });
}

/** Makes queries refetch when the connection returns and when the app comes to the foreground. */
export function bindQueryManagers({ networkMonitor, appLifecycle }: Device): void {
  onlineManager.setEventListener((setOnline) => {
    setOnline(networkMonitor.isOnline());
    return networkMonitor.subscribe(setOnline);
  });
  focusManager.setEventListener((setFocused) => {
    setFocused(appLifecycle.isForeground());
    return appLifecycle.subscribe(setFocused);
  });
}

export function invalidateLibrary(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ['library'] });
}

/** Stores a mutation's response. A fetch that started before the mutation is cancelled, since it would be stale. */
export async function storeRecord<Record>(queryClient: QueryClient, queryKey: QueryKey, record: Record): Promise<void> {
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, record);
  invalidateLibrary(queryClient);
}
