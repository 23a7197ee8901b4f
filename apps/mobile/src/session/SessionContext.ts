import { createContext, use } from 'react';

import type { AccountStorage } from './accountStorage';
import type { Account } from './openAccount';
import type { SessionState } from './sessionStore';

export interface Session extends Pick<SessionState, 'hasExpired' | 'signIn' | 'signOut'> {
  userId: string | null;
}

export const SessionContext = createContext<{ session: Session; account: Account } | null>(null);

function useSessionContext() {
  const context = use(SessionContext);
  if (context === null) throw new Error('Session hooks require a SessionProvider.');
  return context;
}

export function useSession(): Session {
  return useSessionContext().session;
}

export function useAccount(): Account {
  return useSessionContext().account;
}

export function useAccountStorage(): AccountStorage {
  return useAccount().storage;
}
