import type { Schemas } from '@dotori/api-types';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode, isConnectionError, useApi, type ApiClient, type ApiRequest } from '../../api';
import { useDevice } from '../../device';
import { useAccountStorage } from '../../session';
import { useGuardianLock } from './GuardianContext';
import { createOfflinePin } from './offlinePin';

type GuardianStatus = Schemas['GuardianStatus'];

export const GUARDIAN_QUERY_KEY = ['guardian'];

export function getGuardianQuery(api: ApiClient) {
  return queryOptions({ queryKey: GUARDIAN_QUERY_KEY, queryFn: ({ signal }) => api.get('/guardian', { signal }) });
}

export function useGuardian() {
  return useQuery(getGuardianQuery(useApi()));
}

/** The question stays the same until it is refetched. */
export function useChallenge() {
  const api = useApi();
  return useQuery({
    queryKey: ['guardianChallenge'],
    queryFn: ({ signal }) => api.post('/guardian/challenge', { signal }),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

function useOfflinePin() {
  return createOfflinePin(useDevice(), useAccountStorage().pinHashKey);
}

function useStoreStatus() {
  const queryClient = useQueryClient();
  return async (status: GuardianStatus) => {
    await queryClient.cancelQueries({ queryKey: GUARDIAN_QUERY_KEY });
    queryClient.setQueryData(GUARDIAN_QUERY_KEY, status);
  };
}

/** Returns a function for the response of a request that has unlocked the session, with `pin` if it proved one. */
function useAcceptUnlock() {
  const storeStatus = useStoreStatus();
  const offlinePin = useOfflinePin();
  const { crashReporter } = useDevice();
  const { setUnlockState } = useGuardianLock();
  return async (status: GuardianStatus, pin?: string) => {
    // Without the hash only the offline unlock is lost.
    if (pin !== undefined) await offlinePin.save(pin).catch(crashReporter.recordError);
    setUnlockState('unlocked');
    await storeStatus(status);
  };
}

export function useVerifyGuardian() {
  const api = useApi();
  const acceptUnlock = useAcceptUnlock();
  return useMutation({
    mutationFn: async (body: ApiRequest<'post', '/guardian/verify'>['body']) =>
      acceptUnlock(await api.post('/guardian/verify', { body }), body.pin),
  });
}

/** Asks the server, and falls back to the stored hash when the server is out of reach. */
export function useUnlockWithPin() {
  const api = useApi();
  const acceptUnlock = useAcceptUnlock();
  const offlinePin = useOfflinePin();
  const { setUnlockState } = useGuardianLock();
  return useMutation({
    mutationFn: async (pin: string) => {
      try {
        await acceptUnlock(await api.post('/guardian/unlock', { body: { pin } }), pin);
      } catch (error) {
        const isRefused = hasErrorCode(error, 'wrong_pin');
        const isUnreachable = isConnectionError(error);
        if (isRefused) await offlinePin.recordRefusal(pin);
        if (!isUnreachable || !(await offlinePin.verify(pin))) throw error;
        setUnlockState('offline');
      }
    },
  });
}

/**
 * Returns a function that locks the session on the server unless the app is unlocked. The server's unlock outlasts the
 * app's after a kill or a lost lock request, so call it before a request whose gate only the server decides.
 */
export function useEnsureSessionLock(): () => Promise<void> {
  const api = useApi();
  const { unlockState } = useGuardianLock();
  return async () => {
    if (unlockState !== 'unlocked') await api.post('/guardian/lock');
  };
}

export function useUnlockWithCode() {
  const api = useApi();
  const acceptUnlock = useAcceptUnlock();
  return useMutation({
    mutationFn: async (code: string) => acceptUnlock(await api.post('/guardian/unlock', { body: { code } })),
  });
}

/** Mails a code, and resolves with the time from which another can be requested. */
export function useSendGuardianCode() {
  const api = useApi();
  return useMutation({
    mutationFn: async () => Date.now() + (await api.post('/guardian/code')).resendAfterSeconds * 1000,
  });
}

export function useReplacePin() {
  const api = useApi();
  const acceptUnlock = useAcceptUnlock();
  return useMutation({
    mutationFn: async (body: ApiRequest<'put', '/guardian/pin'>['body']) =>
      acceptUnlock(await api.put('/guardian/pin', { body }), body.newPin),
  });
}

/** Needs the unlock. Revoking also deletes every photo. */
export function useSetPhotoConsent() {
  const api = useApi();
  const storeStatus = useStoreStatus();
  return useMutation({
    mutationFn: async (photoConsent: boolean) =>
      storeStatus(await api.put('/guardian/consent', { body: { photoConsent } })),
  });
}
