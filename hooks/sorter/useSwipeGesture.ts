import { usePanGesture } from 'react-native-gesture-handler';
import { withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { getSwipeDirection, getSwipeProgress, resolveSwipe } from '@/lib/decisions/swipe';
import type { Choice } from '@/types/decision.types';
import { CARD_TIMING } from './useCardMotion';

const ACTIVATION_DISTANCE = 8;

interface SwipeGestureOptions {
  isEnabled: boolean;
  cardWidth: number;
  /** How far a committed card travels, or null if it fades where it was released. */
  exitDistance: number | null;
  translationX: SharedValue<number>;
  dragProgress: SharedValue<number>;
  onSwipe(choice: Choice): void;
  testID: string;
}

/** The drag of one card. It runs on the UI thread and calls into React only for a haptic and a committed swipe. */
export function useSwipeGesture(options: SwipeGestureOptions) {
  const { isEnabled, cardWidth, exitDistance, translationX, dragProgress, onSwipe, testID } = options;
  const playHaptic = useHaptics();

  return usePanGesture({
    testID,
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],

    onUpdate: (event) => {
      'worklet';
      const progress = getSwipeProgress(event.translationX, cardWidth);
      if (Math.abs(progress) === 1 && Math.abs(dragProgress.get()) < 1) scheduleOnRN(playHaptic, 'light');
      translationX.set(event.translationX);
      dragProgress.set(progress);
    },

    onDeactivate: (event) => {
      'worklet';
      const choice = event.canceled ? null : resolveSwipe(event.translationX, event.velocityX, cardWidth);
      if (choice === null) {
        translationX.set(withSpring(0, motion.spring));
        dragProgress.set(withSpring(0, motion.spring));
        return;
      }
      // The exit starts here so that it does not wait for the JavaScript thread.
      if (exitDistance !== null) translationX.set(withTiming(getSwipeDirection(choice) * exitDistance, CARD_TIMING));
      scheduleOnRN(onSwipe, choice);
    },
  });
}
