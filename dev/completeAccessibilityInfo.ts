import { AccessibilityInfo } from 'react-native';

/** Adds the screen reader functions that react-native-web lacks. Like the ones that it has, they do nothing. */
export function completeAccessibilityInfo(): void {
  Object.assign(AccessibilityInfo, { announceForAccessibilityWithOptions() {}, sendAccessibilityEvent() {} });
}
