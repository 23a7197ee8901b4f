export { createTestApiClient } from './createTestApiClient';
export { mockApi, MockApiFailure, type MockApi } from './mockApi';
export { storeSession, TEST_API_BASE_URL, TEST_TOKEN, TEST_USER_ID } from './storeSession';
