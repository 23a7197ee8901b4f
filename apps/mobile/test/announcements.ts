import { AccessibilityInfo } from 'react-native';

/** Returns what screen readers are asked to speak from now on, oldest first. */
export function recordAnnouncements(): string[] {
  const messages: string[] = [];
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mockImplementation((message) => void messages.push(message));
  return messages;
}
