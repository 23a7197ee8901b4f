import type { Device } from '../../src/device';
import { writeCredentials } from '../../src/session/credentials';

export const TEST_API_BASE_URL = 'http://api.test';
export const TEST_TOKEN = 'test-token';
export const TEST_USER_ID = '00000000-0000-4000-8000-0000000000aa';

/** Leaves `device` as a sign-in does. */
export function storeSession(device: Device, userId = TEST_USER_ID): Promise<void> {
  return writeCredentials(device, { token: TEST_TOKEN, userId });
}
