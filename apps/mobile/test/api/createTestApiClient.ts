import { createApiClient, type ApiClient } from '../../src/api';
import type { Device } from '../../src/device';
import { TEST_API_BASE_URL, TEST_TOKEN } from './storeSession';

/** A signed-in client for code that runs outside React. */
export function createTestApiClient(device: Device): ApiClient {
  const listeners = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  return createApiClient({ baseUrl: TEST_API_BASE_URL, token: TEST_TOKEN, device, ...listeners });
}
