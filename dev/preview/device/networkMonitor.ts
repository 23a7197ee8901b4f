import type { NetworkMonitor } from '@dotori/mobile/src/device';
import { createObservedFlag } from '@dotori/mobile/src/device/observedFlag';

import { getOptions } from '../options';

/** The browser fails a request for this URL with a network error, without sending anything. */
const UNLOADABLE_URL = 'blob:offline';

/** Follows the browser's connection and the `isOffline` switch, which also cuts the page off from the API. */
export function createNetworkMonitor(
  apiBaseUrl: string,
): NetworkMonitor & { setOffline: (isOffline: boolean) => void } {
  const readIsOnline = () => navigator.onLine && getOptions().isOffline !== true;
  const online = createObservedFlag(readIsOnline());
  const updateFlag = () => online.setValue(readIsOnline());
  window.addEventListener('online', updateFlag);
  window.addEventListener('offline', updateFlag);

  const isBlocked = (url: string | URL) =>
    !online.getValue() && new URL(url, location.href).host === new URL(apiBaseUrl).host;

  const browserFetch = window.fetch;
  window.fetch = (input, init) =>
    browserFetch(isBlocked(input instanceof Request ? input.url : input) ? UNLOADABLE_URL : input, init);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL) {
      super.open(method, isBlocked(url) ? UNLOADABLE_URL : url);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const closeIfBlocked = () => isBlocked(url) && this.close();
      this.addEventListener('close', online.subscribe(closeIfBlocked));
      closeIfBlocked();
    }
  };

  return {
    isOnline: online.getValue,
    subscribe: online.subscribe,
    setOffline(isOffline) {
      getOptions().isOffline = isOffline;
      updateFlag();
    },
  };
}
