import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak `message`. Without `queue`, VoiceOver speaks only the last of several messages. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
