import type { KeyValueStore } from '../../src/device';

export interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
}

export function createFakeKeyValueStore(rules: { keyPattern: RegExp; maxValueBytes: number }): FakeKeyValueStore {
  const items = new Map<string, string>();
  const validateKey = (key: string) => {
    if (!rules.keyPattern.test(key)) throw new Error(`Key "${key}" does not match ${rules.keyPattern.source}.`);
    return key;
  };
  return {
    items,
    getItem: async (key) => items.get(validateKey(key)) ?? null,
    async setItem(key, value) {
      if (Buffer.byteLength(value) > rules.maxValueBytes) {
        throw new Error(`The value of "${key}" exceeds ${rules.maxValueBytes} bytes.`);
      }
      items.set(validateKey(key), value);
    },
    removeItem: async (key) => void items.delete(validateKey(key)),
  };
}
