import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

type Message = string | null | undefined;

let mutingComponentCount = 0;

/**
 * Has the screen reader speak `message` when it appears or changes, unless another screen covers this one.
 * Use it in place of `aria-live`, which React Native ignores on iOS, and on `Text` everywhere.
 */
export function useAnnouncement(message: Message): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!message || mutingComponentCount > 0 || navigation?.isFocused() === false) return;
    // Without `queue`, VoiceOver drops an announcement as soon as the next one arrives.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, navigation]);
}

/** Like `useAnnouncement`, but silent about the `message` of the first render. */
export function useChangeAnnouncement(message: Message): void {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : null);
}

/** Drops every announcement while the calling component is mounted. */
export function useMutedAnnouncements(): void {
  // A layout effect runs before the announcements of the same render.
  useLayoutEffect(() => {
    mutingComponentCount += 1;
    return () => {
      mutingComponentCount -= 1;
    };
  }, []);
}
