import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '../keyValueStore';

/** The default accessibility fails a read while the phone is locked, as it is during playback with the screen off. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const getMarkerKey = (key: string) => `secureStoreMarker.${key}`;

/**
 * The iOS keychain outlives an uninstall and `markerStore` does not, so an item without a marker belongs to an earlier
 * installation and is deleted when it is read.
 */
export function createSecureStore(markerStore: KeyValueStore): KeyValueStore {
  return {
    async getItem(key) {
      if ((await markerStore.getItem(getMarkerKey(key))) !== null) return SecureStore.getItemAsync(key, OPTIONS);
      await SecureStore.deleteItemAsync(key, OPTIONS);
      return null;
    },
    async setItem(key, value) {
      await markerStore.setItem(getMarkerKey(key), 'true');
      await SecureStore.setItemAsync(key, value, OPTIONS);
    },
    async removeItem(key) {
      await markerStore.removeItem(getMarkerKey(key));
      await SecureStore.deleteItemAsync(key, OPTIONS);
    },
  };
}
