import { createEmitter, type Subscribe } from './subscription';

export interface ObservedFlag {
  getValue: () => boolean;
  /** Notifies the subscribers only when `value` differs from the current value. */
  setValue: (value: boolean) => void;
  subscribe: Subscribe<boolean>;
}

export function createObservedFlag(initialValue: boolean): ObservedFlag {
  const { subscribe, emit } = createEmitter<boolean>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      emit(value);
    },
    subscribe,
  };
}
