import { createStore, type StoreApi } from 'zustand';

import type { Device, Unsubscribe } from '../device';
import { eraseAccountStorage, type AccountStorage } from './accountStorage';
import { readCredentials, removeCredentials, writeCredentials, type Credentials } from './credentials';
import { openAccount, type Account } from './openAccount';

export interface SessionState {
  /** Null until the stored session has been read. */
  account: Account | null;
  /** True when the server ended the last session with a 401. */
  hasExpired: boolean;
  /** Restores the stored session. The returned function stops its background work. */
  start: () => Unsubscribe;
  signIn: (token: string, userId: string) => Promise<void>;
  /** Erases the account's data from the phone, unsent work included. */
  signOut: () => Promise<void>;
}

export function createSessionStore(device: Device, apiBaseUrl: string): StoreApi<SessionState> {
  const { recordError } = device.crashReporter;
  let activeCredentials: Credentials | null = null;
  let deactivateAccount: Unsubscribe | undefined;
  let switchCount = 0;
  // Outlives a 401, which can overtake the response to an account deletion.
  let lastUserStorage: AccountStorage | null = null;

  return createStore<SessionState>((setState) => {
    function stopAccount() {
      switchCount += 1;
      activeCredentials = null;
      deactivateAccount?.();
      deactivateAccount = undefined;
    }

    async function switchAccount(credentials: Credentials | null, hasExpired = false) {
      stopAccount();
      const switchNumber = switchCount;
      const onUnauthorized = () => void expireSession(credentials).catch(recordError);
      const account = await openAccount({ device, apiBaseUrl, credentials, onUnauthorized });
      if (switchNumber !== switchCount) return;
      activeCredentials = credentials;
      if (credentials) lastUserStorage = account.storage;
      deactivateAccount = account.activate();
      setState({ account, hasExpired });
    }

    /** The account's data stays on the phone, hidden, for its next sign-in. */
    async function expireSession(credentials: Credentials | null) {
      // A late 401 for an earlier session must not end the present one.
      if (credentials !== activeCredentials) return;
      await Promise.all([switchAccount(null, true), removeCredentials(device)]);
    }

    async function restoreSession() {
      const switchNumber = switchCount;
      // A locked keychain throws. The credentials stay stored, so the next launch reads them again.
      const credentials = await readCredentials(device).catch(() => null);
      if (switchNumber === switchCount) await switchAccount(credentials);
    }

    return {
      account: null,
      hasExpired: false,
      start() {
        restoreSession().catch(recordError);
        return stopAccount;
      },
      async signIn(token, userId) {
        const credentials = { token, userId };
        await writeCredentials(device, credentials);
        await switchAccount(credentials);
      },
      async signOut() {
        const storage = lastUserStorage;
        await Promise.all([switchAccount(null), removeCredentials(device)]);
        if (storage) await eraseAccountStorage(device, storage);
      },
    };
  });
}
