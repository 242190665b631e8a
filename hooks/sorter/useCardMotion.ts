import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { motion } from '@/constants/theme';
import { getSwipeDirection, getSwipeProgress } from '@/lib/decisions/swipe';
import type { CardTransition } from '@/stores/deckStore';

/** Beyond the window's width, so that the corner of a tilted card is off screen too. */
const OFFSCREEN_WIDTH_RATIO = 1.25;

/** Runs under reduced motion too, where it drives fades instead of travel. */
export const CARD_TIMING = {
  duration: motion.cardTransitionMs,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

interface CardMotionOptions {
  /** 0 for the top card and for an exiting one. */
  stackIndex: number;
  transition: CardTransition | null;
  cardWidth: number;
  /** The top card's `getSwipeProgress`, which the cards under it follow. */
  dragProgress: SharedValue<number>;
}

/** Animates one card through the stack, out to a side, and back after Undo. */
export function useCardMotion({ stackIndex, transition, cardWidth, dragProgress }: CardMotionOptions) {
  const isMotionReduced = useReducedMotion();
  const offscreenDistance = useWindowDimensions().width * OFFSCREEN_WIDTH_RATIO;
  const offscreenX = transition ? getSwipeDirection(transition.choice) * offscreenDistance : 0;
  const isReturning = transition?.kind === 'return';
  const exitX = transition?.kind === 'exit' ? offscreenX : null;

  const translationX = useSharedValue(isReturning && !isMotionReduced ? offscreenX : 0);
  const opacity = useSharedValue(isReturning && isMotionReduced ? 0 : 1);
  const depth = useSharedValue(stackIndex);

  useEffect(() => {
    depth.set(withTiming(stackIndex, CARD_TIMING));
    if (exitX !== null && isMotionReduced) {
      opacity.set(withTiming(0, CARD_TIMING));
    } else {
      opacity.set(withTiming(1, CARD_TIMING));
      translationX.set(isMotionReduced ? 0 : withTiming(exitX ?? 0, CARD_TIMING));
    }
  }, [stackIndex, exitX, isMotionReduced, depth, opacity, translationX]);

  const cardStyle = useAnimatedStyle(() => {
    const visibleDepth = Math.min(1, Math.max(0, depth.get() - Math.abs(dragProgress.get())));
    const tiltDegrees = getSwipeProgress(translationX.get(), cardWidth) * motion.maxCardTiltDegrees;
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: translationX.get() },
        { rotate: `${isMotionReduced ? 0 : tiltDegrees}deg` },
        { scale: isMotionReduced ? 1 : 1 - visibleDepth * (1 - motion.nextCardScale) },
      ],
    };
  });

  return { translationX, cardStyle, exitDistance: isMotionReduced ? null : offscreenDistance };
}
