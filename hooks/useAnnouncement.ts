import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message`. The options stop VoiceOver from cutting it off when its focus moves. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true, priority: 'high' });
}

/** Announces `message` whenever it changes to a non-null value. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) announceMessage(message);
  }, [message]);
}

/** Announces the text of a live region on iOS, where live regions have no effect. */
export function useLiveRegionFallback(message: string | null): void {
  useAnnouncement(Platform.OS === 'ios' ? message : null);
}
