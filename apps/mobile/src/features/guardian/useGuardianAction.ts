import { useQueryClient } from '@tanstack/react-query';

import { useApi, useIsOnline } from '../../api';
import { useAppNavigation } from '../../routes';
import { useGuardianLock } from './GuardianContext';
import { getGuardianQuery } from './queries';

/**
 * - `unlockIfPinSet`: the PIN, or nothing for an account without one.
 * - `unlock`: the PIN, or a mailed code for an account without one.
 * - `photoConsent`: a verified guardian who allows photos.
 */
export type GuardianRequirement = 'unlockIfPinSet' | 'unlock' | 'photoConsent';

/** Returns a function that asks for whatever `requirement` lacks, and runs `action` only once it is met. */
export function useGuardianAction(): (requirement: GuardianRequirement, action: () => void) => void {
  const guardianQuery = getGuardianQuery(useApi());
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { unlockState, requestUnlock } = useGuardianLock();

  const requestPhotoConsent = (action: () => void) => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (queryClient.getQueryData(guardianQuery.queryKey)?.hasPhotoConsent) action();
    });
    navigation.navigate('GuardianVerification');
  };

  const runAction = async (requirement: GuardianRequirement, action: () => void) => {
    const status = await queryClient
      .fetchQuery({ ...guardianQuery, staleTime: Infinity })
      .catch(() => queryClient.getQueryData(guardianQuery.queryKey));
    const isUnlocked = unlockState === 'unlocked' || (unlockState === 'offline' && !isOnline);

    if (requirement === 'photoConsent') {
      if (status?.hasPhotoConsent) action();
      else requestPhotoConsent(action);
    } else if (status === undefined || isUnlocked || (requirement === 'unlockIfPinSet' && !status.isVerified)) {
      // Without a status the server is out of reach. It enforces the gate, and the action reports the failure.
      action();
    } else {
      requestUnlock({ method: status.isVerified ? 'pin' : 'mailedCode', onUnlocked: action });
    }
  };

  return (requirement, action) => void runAction(requirement, action);
}
