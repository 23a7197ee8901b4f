import type { Account } from '../client/account.ts';

/** The browser storage items of a preview that is signed in to `account`. */
export function createSessionStorageItems({ id, token }: Account): Record<string, string> {
  return { 'secure.session.token': token, 'preference.session.userId': id };
}
