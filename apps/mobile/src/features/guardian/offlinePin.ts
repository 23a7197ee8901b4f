import { ApiError } from '../../api';
import type { Device } from '../../device';

const FIRST_LOCKING_FAILURE = 5;
const MAX_FAILURES = 10;
const FIRST_LOCK_MS = 30_000;

interface StoredPin {
  salt: string;
  hash: string;
  failureCount: number;
  lockedUntilMs: number;
}

export interface OfflinePin {
  save: (pin: string) => Promise<void>;
  /** Counts a `pin` that the server refused. If it matches the hash, the PIN has changed and the hash is deleted. */
  recordRefusal: (pin: string) => Promise<void>;
  /** Resolves to false when no hash is stored. Rejects with `wrong_pin` or `pin_locked`, as the server does. */
  verify: (pin: string) => Promise<boolean>;
}

function getLockDurationMs(failureCount: number): number {
  return failureCount < FIRST_LOCKING_FAILURE ? 0 : FIRST_LOCK_MS * 2 ** (failureCount - FIRST_LOCKING_FAILURE);
}

/** A salted hash of the last PIN that the server accepted on this phone, with the server's lock-out rules. */
export function createOfflinePin({ secureStore, crypto }: Device, key: string): OfflinePin {
  const readPin = async () => JSON.parse((await secureStore.getItem(key)) ?? 'null') as StoredPin | null;
  const writePin = (storedPin: StoredPin) => secureStore.setItem(key, JSON.stringify(storedPin));
  const hashPin = (pin: string, salt: string) => crypto.hashText(`${salt}:${pin}`);
  const isMatch = async (pin: string, { salt, hash }: StoredPin) => (await hashPin(pin, salt)) === hash;

  const recordFailure = async (storedPin: StoredPin) => {
    const failureCount = storedPin.failureCount + 1;
    if (failureCount >= MAX_FAILURES) await secureStore.removeItem(key);
    else await writePin({ ...storedPin, failureCount, lockedUntilMs: Date.now() + getLockDurationMs(failureCount) });
  };

  const rejectIfLocked = (storedPin: StoredPin | null) => {
    const retryAfterSeconds = Math.ceil(((storedPin?.lockedUntilMs ?? 0) - Date.now()) / 1000);
    if (retryAfterSeconds > 0) throw new ApiError('pin_locked', { retryAfterSeconds });
  };

  return {
    async save(pin) {
      const salt = crypto.createUuid();
      await writePin({ salt, hash: await hashPin(pin, salt), failureCount: 0, lockedUntilMs: 0 });
    },
    async recordRefusal(pin) {
      const storedPin = await readPin();
      if (storedPin === null) return;
      if (await isMatch(pin, storedPin)) await secureStore.removeItem(key);
      else await recordFailure(storedPin);
    },
    async verify(pin) {
      const storedPin = await readPin();
      if (storedPin === null) return false;
      rejectIfLocked(storedPin);
      if (await isMatch(pin, storedPin)) {
        await writePin({ ...storedPin, failureCount: 0 });
        return true;
      }
      await recordFailure(storedPin);
      rejectIfLocked(await readPin());
      throw new ApiError('wrong_pin');
    },
  };
}
