import type { Component } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';

const { announceForAccessibilityWithOptions, sendAccessibilityEvent } = jest.mocked(AccessibilityInfo);

export function resetScreenReader(): void {
  announceForAccessibilityWithOptions.mockClear();
  sendAccessibilityEvent.mockClear();
}

export function getAnnouncements(): string[] {
  return announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);
}

/** Returns the label of each view that the focus was moved to. Under Jest, a view's ref is a class component. */
export function getFocusedLabels() {
  return sendAccessibilityEvent.mock.calls.map(([view]) => {
    const { props } = view as unknown as Component<ViewProps>;
    return props['aria-label'] ?? props.accessibilityLabel;
  });
}
