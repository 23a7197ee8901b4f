import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../system';

export const wakeLock: WakeLock = {
  acquire() {
    const tag = randomUUID();
    // Android rejects both calls while the app has no activity, and then there is no screen to keep on.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
