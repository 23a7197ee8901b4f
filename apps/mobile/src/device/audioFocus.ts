import type { Unsubscribe } from './subscription';

export interface AudioFocusHolder {
  /** Called when another activity takes the focus. A holder without it, such as a recording, cannot be interrupted. */
  interrupt?: () => void;
}

/** Allows one audio activity at a time: they share one audio session, and changing its mode ends a recording. */
export interface AudioFocus {
  /** Interrupts the current holder, or throws when it cannot be interrupted. Returns the release function. */
  acquire: (holder: AudioFocusHolder) => Unsubscribe;
}

export function createAudioFocus(): AudioFocus {
  let currentHolder: AudioFocusHolder | null = null;
  return {
    acquire(holder) {
      if (currentHolder !== null && currentHolder !== holder) {
        if (currentHolder.interrupt === undefined) throw new Error('An open recording holds the audio focus.');
        currentHolder.interrupt();
      }
      currentHolder = holder;
      return () => {
        if (currentHolder === holder) currentHolder = null;
      };
    },
  };
}
