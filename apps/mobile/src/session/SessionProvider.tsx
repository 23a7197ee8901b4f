import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ApiContext, bindQueryManagers } from '../api';
import { useDevice } from '../device';
import { SessionContext } from './SessionContext';
import { createSessionStore } from './sessionStore';

interface SessionProviderProps {
  apiBaseUrl: string;
  children: ReactNode;
}

/** Renders nothing until the session is restored, and remounts `children` so that no state crosses accounts. */
export function SessionProvider({ apiBaseUrl, children }: SessionProviderProps) {
  const device = useDevice();
  const [store] = useState(() => createSessionStore(device, apiBaseUrl));
  const { account, hasExpired, start, signIn, signOut } = useStore(store);

  useEffect(() => {
    bindQueryManagers(device);
    return start();
  }, [device, start]);

  const context = useMemo(
    () => account && { account, session: { userId: account.storage.userId, hasExpired, signIn, signOut } },
    [account, hasExpired, signIn, signOut],
  );
  if (context === null) return null;

  return (
    <SessionContext key={context.account.storage.directory} value={context}>
      <ApiContext value={context.account}>
        <QueryClientProvider client={context.account.queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    </SessionContext>
  );
}
