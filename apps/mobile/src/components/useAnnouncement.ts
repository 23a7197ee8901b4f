import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

type Message = string | null | undefined;

/**
 * Has the screen reader speak `message` when it appears or changes, unless another screen covers this one.
 * Use it in place of `aria-live`, which React Native ignores on iOS, and on `Text` everywhere.
 */
export function useAnnouncement(message: Message): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!message || navigation?.isFocused() === false) return;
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
