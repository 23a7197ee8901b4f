import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import {
  connectEventSocket,
  createApiClient,
  createMediaCache,
  createQueryClient,
  persistQueries,
  restoreQueries,
  type ApiServices,
} from '../api';
import type { Device, FilePath, Unsubscribe } from '../device';
import { getAccountStorage, type AccountStorage } from './accountStorage';
import type { Credentials } from './credentials';
import { openPreferenceStore, type PreferenceStore } from './preferenceStore';

const DEVICE_PREFERENCES_KEY = 'device.preferences';

/** Everything that belongs to one session. A signed-out app has one too, with no user id and no stored queries. */
export interface Account extends ApiServices {
  storage: AccountStorage;
  queryClient: QueryClient;
  preferences: { device: PreferenceStore; account: PreferenceStore };
  /** Starts persisting queries and listening for events. */
  activate: () => Unsubscribe;
}

interface AccountOptions {
  device: Device;
  apiBaseUrl: string;
  credentials: Credentials | null;
  onUnauthorized: () => void;
}

export async function openAccount({
  device,
  apiBaseUrl,
  credentials,
  onUnauthorized,
}: AccountOptions): Promise<Account> {
  const storage = getAccountStorage(credentials?.userId ?? null);
  const queryDirectory: FilePath = `${storage.directory}/queries`;
  const queryClient = createQueryClient();
  const reachability = createStore(() => ({ isReachable: true }));
  const api = createApiClient({
    baseUrl: apiBaseUrl,
    token: credentials?.token ?? null,
    device,
    onUnauthorized,
    onReachabilityChange: (isReachable) => reachability.setState({ isReachable }),
  });

  const [devicePreferences, accountPreferences] = await Promise.all([
    openPreferenceStore(device.preferenceStore, DEVICE_PREFERENCES_KEY),
    openPreferenceStore(device.preferenceStore, storage.preferencesKey),
    restoreQueries(queryClient, device, queryDirectory),
  ]);

  function activate(): Unsubscribe {
    if (credentials === null) return () => undefined;
    const stopPersisting = persistQueries(queryClient, device, queryDirectory);
    const disconnect = connectEventSocket({ baseUrl: api.baseUrl, token: credentials.token, device, queryClient });
    return () => {
      stopPersisting();
      disconnect();
    };
  }

  return {
    storage,
    api,
    reachability,
    queryClient,
    mediaCache: createMediaCache(api, device.fileSystem, `${storage.directory}/media`),
    preferences: { device: devicePreferences, account: accountPreferences },
    activate,
  };
}
