import { SWIPE_DISTANCE_RATIO, SWIPE_VELOCITY_THRESHOLD } from '@/constants/limits';
import type { Choice } from '@/types/decision.types';

/** Returns the travel toward the distance threshold: -1 at the aside threshold, 1 at the keep threshold. */
export function getSwipeProgress(translationX: number, cardWidth: number): number {
  'worklet';
  return Math.max(-1, Math.min(1, translationX / (cardWidth * SWIPE_DISTANCE_RATIO)));
}

/** Returns the choice that a released drag commits, or null if the card springs back. Right is keep in any language. */
export function resolveSwipe(translationX: number, velocityX: number, cardWidth: number): Choice | null {
  'worklet';
  const isFlick = Math.abs(velocityX) > SWIPE_VELOCITY_THRESHOLD;
  const isCommitted = isFlick
    ? velocityX * translationX > 0
    : Math.abs(translationX) > cardWidth * SWIPE_DISTANCE_RATIO;
  if (!isCommitted) return null;
  return translationX > 0 ? 'keep' : 'aside';
}

/** Returns 1 for the right side and -1 for the left. */
export function getSwipeDirection(choice: Choice): number {
  'worklet';
  return choice === 'keep' ? 1 : -1;
}
