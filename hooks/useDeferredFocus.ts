import { useCallback, useEffect, useRef, type ComponentRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** After a call of `requestFocus`, moves the screen reader's focus to `targetRef` when `isReady` next becomes true. */
export function useDeferredFocus(isReady: boolean) {
  const targetRef = useRef<ComponentRef<typeof View>>(null);
  const isRequested = useRef(false);

  useEffect(() => {
    if (!isReady || !isRequested.current) return;
    isRequested.current = false;
    if (targetRef.current) AccessibilityInfo.sendAccessibilityEvent(targetRef.current, 'focus');
  }, [isReady]);

  const requestFocus = useCallback(() => {
    isRequested.current = true;
  }, []);

  return { targetRef, requestFocus };
}
