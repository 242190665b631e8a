import { memo, useCallback, type ComponentRef, type Ref } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { palette, radius } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useItemMedia } from '@/hooks/media/useItemMedia';
import { useCardMotion } from '@/hooks/sorter/useCardMotion';
import { useSwipeGesture } from '@/hooks/sorter/useSwipeGesture';
import { useItemLabel } from '@/hooks/useItemLabel';
import type { CardTransition } from '@/stores/deckStore';
import type { Choice, ItemChoice } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import { joinLabels } from '@/utils/text';
import CardBadges from './CardBadges';
import CardContent from './CardContent';
import SwipeLabels from './SwipeLabels';

const CHOICES: Choice[] = ['keep', 'aside'];

interface SwipeCardProps extends ItemChoice {
  /** 0 for the top card and for an exiting one. */
  stackIndex: number;
  transition: CardTransition | null;
  /** True for the top card once it has come to rest. */
  isSettled: boolean;
  cardWidth: number;
  dragProgress: SharedValue<number>;
  /** Receives the view that screen readers focus. */
  accessibleRef?: Ref<ComponentRef<typeof View>>;
  onSwipe(item: MediaItem, choice: Choice): void;
  onAccessibilityChoice(item: MediaItem, choice: Choice): void;
}

function SwipeCard({ accessibleRef, ...props }: SwipeCardProps) {
  const { item, choice, stackIndex, transition, cardWidth, dragProgress, onSwipe, onAccessibilityChoice } = props;
  const { formatMessage } = useLocalization();
  const label = joinLabels(useItemLabel(item), choice && formatMessage(`choices.${choice}State`));
  const isTop = stackIndex === 0 && transition?.kind !== 'exit';

  const { translationX, cardStyle, exitDistance } = useCardMotion({ stackIndex, transition, cardWidth, dragProgress });
  const handleSwipe = useCallback((swipeChoice: Choice) => onSwipe(item, swipeChoice), [item, onSwipe]);
  const swipeGesture = useSwipeGesture({
    testID: `swipe-${item.id}`,
    isEnabled: isTop,
    cardWidth,
    exitDistance,
    translationX,
    dragProgress,
    onSwipe: handleSwipe,
  });
  const media = useItemMedia(item, props.isSettled);
  const gesture = useSimultaneousGestures(swipeGesture, ...media.playback.gestures);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'keep' || actionName === 'aside') onAccessibilityChoice(item, actionName);
  }

  return (
    // If it were flattened while on top, each swipe would detach two cards and their images from the window.
    <View collapsable={false} aria-hidden={!isTop} style={[StyleSheet.absoluteFill, !isTop && styles.inert]}>
      <Animated.View testID={`card-${item.id}`} style={[styles.card, cardStyle]}>
        {/* Not a parent of the content, so that screen readers reach its controls and a scrub starts no drag. */}
        <GestureDetector gesture={gesture}>
          <View
            ref={accessibleRef}
            accessible
            testID={isTop ? 'top-card' : undefined}
            role="img"
            aria-label={label}
            accessibilityActions={CHOICES.map((name) => ({ name, label: formatMessage(`choices.${name}`) }))}
            onAccessibilityAction={handleAccessibilityAction}
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
        <CardContent media={media} />
        <CardBadges item={item} choice={choice} />
        <SwipeLabels translationX={translationX} cardWidth={cardWidth} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radius.sheet, overflow: 'hidden', backgroundColor: palette.navy },
  inert: { pointerEvents: 'none' },
});

export default memo(SwipeCard);
