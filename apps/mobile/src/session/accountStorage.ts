import type { Device, FilePath } from '../device';

/** Names everything that the phone stores for one account. */
export interface AccountStorage {
  userId: string | null;
  directory: FilePath;
  /** Key in the secure store. */
  pinHashKey: string;
  /** Key in the preference store. */
  preferencesKey: string;
  /** Key in the preference store. */
  syncJournalKey: string;
}

export function getAccountStorage(userId: string | null): AccountStorage {
  const name = userId ?? 'signed-out';
  return {
    userId,
    directory: `documents/accounts/${name}`,
    pinHashKey: `account.${name}.pinHash`,
    preferencesKey: `account.${name}.preferences`,
    syncJournalKey: `account.${name}.syncJournal`,
  };
}

export async function eraseAccountStorage(device: Device, storage: AccountStorage): Promise<void> {
  await Promise.all([
    device.preferenceStore.removeItem(storage.syncJournalKey),
    device.preferenceStore.removeItem(storage.preferencesKey),
    device.secureStore.removeItem(storage.pinHashKey),
    device.fileSystem.remove(storage.directory),
  ]);
}
