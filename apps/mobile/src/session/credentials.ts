import type { Device } from '../device';

const TOKEN_KEY = 'session.token';
const USER_ID_KEY = 'session.userId';

export interface Credentials {
  token: string;
  userId: string;
}

type CredentialDevice = Pick<Device, 'preferenceStore' | 'secureStore'>;

/** The iOS keychain outlives a reinstall and the preference store does not, so a token alone is no session. */
export async function readCredentials({ preferenceStore, secureStore }: CredentialDevice): Promise<Credentials | null> {
  const [token, userId] = await Promise.all([secureStore.getItem(TOKEN_KEY), preferenceStore.getItem(USER_ID_KEY)]);
  return token === null || userId === null ? null : { token, userId };
}

export async function writeCredentials(device: CredentialDevice, { token, userId }: Credentials): Promise<void> {
  // In this order, a kill between two writes cannot pair one account's token with another account's data.
  await device.preferenceStore.removeItem(USER_ID_KEY);
  await device.secureStore.setItem(TOKEN_KEY, token);
  await device.preferenceStore.setItem(USER_ID_KEY, userId);
}

export async function removeCredentials({ preferenceStore, secureStore }: CredentialDevice): Promise<void> {
  await Promise.all([preferenceStore.removeItem(USER_ID_KEY), secureStore.removeItem(TOKEN_KEY)]);
}
