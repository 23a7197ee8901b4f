import { AppState } from 'react-native';

import { createObservedFlag } from '../observedFlag';
import type { AppLifecycle } from '../system';

export function createAppLifecycle(): AppLifecycle {
  const foreground = createObservedFlag(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => foreground.setValue(state !== 'background'));
  return { isForeground: foreground.getValue, subscribe: foreground.subscribe };
}
