import { createFakeDevice } from '../../../test/device';
import { createOfflinePin, type OfflinePin } from './offlinePin';

const PIN = '2580';
const HOUR_MS = 3_600_000;

async function savePin() {
  const device = createFakeDevice();
  const offlinePin = createOfflinePin(device, 'pinHash');
  await offlinePin.save(PIN);
  return { device, offlinePin };
}

/** Waits out any lock before each attempt, and returns the last attempt's error. */
async function failAttempts(offlinePin: OfflinePin, attemptCount: number): Promise<unknown> {
  let lastError: unknown;
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    jest.advanceTimersByTime(HOUR_MS);
    lastError = await offlinePin.verify('0000').catch((error: unknown) => error);
  }
  return lastError;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the same PIN is stored under a different hash each time', async () => {
  const [first, second] = await Promise.all([savePin(), savePin()]);

  expect(first.device.secureStore.items).not.toEqual(second.device.secureStore.items);
});

test.each([
  [4, { code: 'wrong_pin' }],
  [5, { code: 'pin_locked', retryAfterSeconds: 30 }],
  [7, { code: 'pin_locked', retryAfterSeconds: 120 }],
])('failure number %d gives %j', async (attemptCount, expectedError) => {
  const { offlinePin } = await savePin();

  expect(await failAttempts(offlinePin, attemptCount)).toMatchObject(expectedError);
});

test('the lock refuses the right PIN, also after a restart', async () => {
  const { device, offlinePin } = await savePin();
  await failAttempts(offlinePin, 5);

  await expect(createOfflinePin(device, 'pinHash').verify(PIN)).rejects.toMatchObject({ code: 'pin_locked' });
});

test('the right PIN resets the count', async () => {
  const { offlinePin } = await savePin();
  await failAttempts(offlinePin, 4);

  await offlinePin.verify(PIN);

  expect(await failAttempts(offlinePin, 1)).toMatchObject({ code: 'wrong_pin' });
});

test('the tenth failure deletes the hash', async () => {
  const { offlinePin } = await savePin();

  await failAttempts(offlinePin, 10);

  expect(await offlinePin.verify(PIN)).toBe(false);
});

test('failures at the server count, so airplane mode gives no new attempts', async () => {
  const { offlinePin } = await savePin();
  await failAttempts(offlinePin, 4);

  await offlinePin.recordRefusal('0000');

  await expect(offlinePin.verify(PIN)).rejects.toMatchObject({ code: 'pin_locked' });
});

test('a PIN that was changed on another device stops working offline once the server refuses it', async () => {
  const { offlinePin } = await savePin();

  await offlinePin.recordRefusal(PIN);

  expect(await offlinePin.verify(PIN)).toBe(false);
});
