import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '../device';

type PreferenceValues = Record<string, unknown>;

export interface PreferenceStore {
  state: StoreApi<PreferenceValues>;
  /** Takes effect at once, and resolves when the value is stored. */
  setValue: (name: string, value: unknown) => Promise<void>;
}

async function readValues(store: KeyValueStore, key: string): Promise<PreferenceValues> {
  try {
    return JSON.parse((await store.getItem(key)) ?? '{}') as PreferenceValues;
  } catch {
    // Every preference has a default, so unreadable values must not stop the app from starting.
    return {};
  }
}

export async function openPreferenceStore(store: KeyValueStore, key: string): Promise<PreferenceStore> {
  const values = await readValues(store, key);
  const state = createStore(() => values);
  return {
    state,
    setValue(name, value) {
      state.setState({ [name]: value });
      return store.setItem(key, JSON.stringify(state.getState()));
    },
  };
}
