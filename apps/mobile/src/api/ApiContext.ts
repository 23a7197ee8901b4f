import { createContext, use, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useDevice } from '../device';
import type { ApiClient } from './createApiClient';
import type { MediaCache } from './mediaCache';

export interface ApiServices {
  api: ApiClient;
  mediaCache: MediaCache;
  reachability: StoreApi<{ isReachable: boolean }>;
}

export const ApiContext = createContext<ApiServices | null>(null);

function useApiServices(): ApiServices {
  const services = use(ApiContext);
  if (services === null) throw new Error('API hooks require a SessionProvider.');
  return services;
}

export function useApi(): ApiClient {
  return useApiServices().api;
}

export function useMediaCache(): MediaCache {
  return useApiServices().mediaCache;
}

export function useIsOnline(): boolean {
  const { networkMonitor } = useDevice();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}

/** True while the phone has a connection but the latest request timed out or could not connect. */
export function useIsServerUnreachable(): boolean {
  const isOnline = useIsOnline();
  const isReachable = useStore(useApiServices().reachability, (state) => state.isReachable);
  return isOnline && !isReachable;
}
