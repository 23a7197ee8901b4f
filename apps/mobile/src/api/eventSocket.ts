import type { QueryClient } from '@tanstack/react-query';

import type { Device, Unsubscribe } from '../device';
import { invalidateLibrary } from './queryClient';
import { getRetryDelayMs } from './retryDelay';

interface EventSocketOptions {
  baseUrl: string;
  token: string;
  device: Pick<Device, 'appLifecycle' | 'networkMonitor'>;
  queryClient: QueryClient;
}

function parseQueryKey(message: unknown): [kind: string, id: string] | null {
  try {
    const { kind, id } = JSON.parse(String(message)) as Record<string, unknown>;
    return typeof kind === 'string' && typeof id === 'string' ? [kind, id] : null;
  } catch {
    return null;
  }
}

/**
 * Keeps a WebSocket open while the app is online and in the foreground. An event only invalidates the record that it
 * names; screens also poll, so a missed event costs time but never data.
 */
export function connectEventSocket({ baseUrl, token, device, queryClient }: EventSocketOptions): Unsubscribe {
  const { appLifecycle, networkMonitor } = device;
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket() {
    clearTimeout(reconnectTimer);
    if (socket === null) return;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
    socket = null;
  }

  function openSocket() {
    closeSocket();
    if (!networkMonitor.isOnline() || !appLifecycle.isForeground()) return;
    // The token travels as a subprotocol, which keeps it out of the URL and of access logs.
    socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`, ['dotori', token]);
    socket.onopen = () => {
      failureCount = 0;
    };
    socket.onmessage = ({ data }) => {
      const queryKey = parseQueryKey(data);
      if (queryKey === null) return;
      void queryClient.invalidateQueries({ queryKey });
      invalidateLibrary(queryClient);
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
    };
  }

  const subscriptions = [networkMonitor.subscribe(openSocket), appLifecycle.subscribe(openSocket)];
  openSocket();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeSocket();
  };
}
