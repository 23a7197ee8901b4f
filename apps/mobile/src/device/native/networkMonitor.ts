import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createObservedFlag } from '../observedFlag';
import type { AppLifecycle, NetworkMonitor } from '../system';

/** Android reports a brief loss of connection during a handover between Wi-Fi and mobile data. */
export const OFFLINE_DEBOUNCE_MS = 2000;

/** Ignores `isInternetReachable`: Android derives it from Google's servers, which some networks block. */
export function createNetworkMonitor(appLifecycle: AppLifecycle): NetworkMonitor {
  const online = createObservedFlag(true);
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  const applyState = ({ isConnected }: NetworkState) => {
    clearTimeout(debounceTimer);
    online.setValue(isConnected !== false);
  };
  // Android's listener does not replay the current state. An unreadable state counts as online.
  const readState = () => void getNetworkStateAsync().then(applyState, () => applyState({}));

  addNetworkStateListener((state) => {
    clearTimeout(debounceTimer);
    if (state.isConnected === false) debounceTimer = setTimeout(readState, OFFLINE_DEBOUNCE_MS);
    else applyState(state);
  });
  appLifecycle.subscribe((isForeground) => {
    if (isForeground) readState();
  });
  readState();

  return { isOnline: online.getValue, subscribe: online.subscribe };
}
