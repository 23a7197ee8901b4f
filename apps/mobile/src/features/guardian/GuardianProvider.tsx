import { useMemo, useState, type ReactNode } from 'react';

import { GuardianContext, type UnlockRequest } from './GuardianContext';
import { UnlockSheet } from './UnlockSheet';
import { useUnlockState } from './useUnlockState';

/** Holds whether a guardian has unlocked the app, and hosts the sheet that asks for it. */
export function GuardianProvider({ children }: { children: ReactNode }) {
  const [unlockState, setUnlockState] = useUnlockState();
  const [request, setRequest] = useState<UnlockRequest | null>(null);
  const lock = useMemo(
    () => ({ unlockState, setUnlockState, requestUnlock: setRequest }),
    [unlockState, setUnlockState],
  );

  return (
    <GuardianContext value={lock}>
      {children}
      {request && <UnlockSheet request={request} onHidden={() => setRequest(null)} />}
    </GuardianContext>
  );
}
