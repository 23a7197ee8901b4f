import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Language } from '../locales';
import { useAccount } from './SessionContext';

/** A `device` preference outlives sign-out; an `account` preference belongs to the signed-in account. */
type PreferenceScope = 'device' | 'account';

export interface Preference<Value> {
  name: string;
  defaultValue: Value;
  scope: PreferenceScope;
}

/** `Value` must be small and survive JSON. */
export function definePreference<Value>(name: string, defaultValue: Value, scope: PreferenceScope): Preference<Value> {
  return { name, defaultValue, scope };
}

export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => Promise<void>] {
  const { name, defaultValue, scope } = preference;
  const store = useAccount().preferences[scope];
  const value = useStore(store.state, (values) => (name in values ? (values[name] as Value) : defaultValue));
  const setValue = useCallback((newValue: Value) => store.setValue(name, newValue), [name, store]);
  return [value, setValue];
}

/** Null follows the phone's language. */
export const uiLanguagePreference = definePreference<Language | null>('uiLanguage', null, 'device');

/** The language of the latest story or essay, at which the next one's picker starts. */
export const recordLanguagePreference = definePreference<Language | null>('recordLanguage', null, 'account');
