import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { hasErrorCode, useApi } from '../../api';
import { useDevice } from '../../device';
import type { UnlockState } from './GuardianContext';
import { GUARDIAN_QUERY_KEY } from './queries';

/** A minute short of the server's 15, so that the app asks for the PIN before a request is refused. */
const UNLOCK_DURATION_MS = 14 * 60_000;

/** Starts locked, and locks again in the background, after a timeout, and when the server asks for an unlock. */
export function useUnlockState() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { appLifecycle } = useDevice();
  const [unlockState, setUnlockState] = useState<UnlockState>('locked');

  useEffect(() => {
    if (unlockState === 'locked') return undefined;
    const timer = setTimeout(() => setUnlockState('locked'), UNLOCK_DURATION_MS);
    const unsubscribe = appLifecycle.subscribe((isForeground) => {
      if (isForeground) return;
      setUnlockState('locked');
      // When this request is lost, the server's unlock still expires by itself.
      api.post('/guardian/lock').catch(() => undefined);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [api, appLifecycle, unlockState]);

  useEffect(() => {
    const handleError = (error: unknown) => {
      if (hasErrorCode(error, 'unlock_required')) setUnlockState('locked');
      // Each of these means that the stored status is out of date, as after a change on another device.
      if (hasErrorCode(error, 'unlock_required', 'consent_required', 'verification_required', 'pin_already_set')) {
        void queryClient.invalidateQueries({ queryKey: GUARDIAN_QUERY_KEY });
      }
    };
    const subscriptions = [
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'error') handleError(event.action.error);
      }),
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'error') handleError(event.action.error);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [queryClient]);

  return [unlockState, setUnlockState] as const;
}
