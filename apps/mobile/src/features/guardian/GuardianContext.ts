import { createContext, use } from 'react';

/** `offline` means that only the stored hash has accepted the PIN, so the server still refuses gated requests. */
export type UnlockState = 'locked' | 'offline' | 'unlocked';

export interface UnlockRequest {
  /** An account without a PIN confirms with a mailed code. */
  method: 'pin' | 'mailedCode';
  onUnlocked: () => void;
}

interface GuardianLock {
  unlockState: UnlockState;
  setUnlockState: (state: UnlockState) => void;
  requestUnlock: (request: UnlockRequest) => void;
}

export const GuardianContext = createContext<GuardianLock | null>(null);

export function useGuardianLock(): GuardianLock {
  const lock = use(GuardianContext);
  if (lock === null) throw new Error('Guardian hooks require a GuardianProvider.');
  return lock;
}
