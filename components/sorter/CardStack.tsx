import { useCallback, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { layout, palette, radius, spacing } from '@/constants/theme';
import { CARD_TIMING } from '@/hooks/sorter/useCardMotion';
import { usePreferencesStore } from '@/hooks/storeSelectors';
import { useDeferredFocus } from '@/hooks/useDeferredFocus';
import { getTopCards, type Deck } from '@/lib/decisions/deck';
import type { CardTransition } from '@/stores/deckStore';
import type { Choice } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import SwipeCard from './SwipeCard';
import SwipeHint from './SwipeHint';

/** The top card and the next two, which are mounted so that their images are decoded in advance. */
const MOUNTED_CARD_COUNT = 3;

interface CardStackProps {
  deck: Deck;
  transition: CardTransition | null;
  isSettled: boolean;
  dragProgress: SharedValue<number>;
  onSwipe(item: MediaItem, choice: Choice): void;
  onAccessibilityChoice(item: MediaItem, choice: Choice): void;
}

export default function CardStack({
  deck,
  transition,
  isSettled,
  onAccessibilityChoice,
  ...sharedProps
}: CardStackProps) {
  const { dragProgress } = sharedProps;
  const cardWidth = Math.min(useWindowDimensions().width, layout.contentColumn.maxWidth) - 2 * spacing.lg;
  const hasSeenSwipeHint = usePreferencesStore((state) => state.preferences.hasSeenSwipeHint);

  const cards = getTopCards(deck, MOUNTED_CARD_COUNT).map(({ item, choice }, stackIndex) => ({
    item,
    choice,
    stackIndex,
  }));
  const topId = cards.at(0)?.item.id;
  const exitingCards = transition?.kind === 'exit' ? [{ item: transition.item, choice: null, stackIndex: 0 }] : [];

  useEffect(() => {
    dragProgress.set(withTiming(0, CARD_TIMING));
  }, [topId, dragProgress]);

  // An accessibility action removes the focused card, so the focus moves to the next one.
  const { targetRef: topCardRef, requestFocus } = useDeferredFocus(isSettled);
  const handleAccessibilityChoice = useCallback(
    (item: MediaItem, choice: Choice) => {
      requestFocus();
      onAccessibilityChoice(item, choice);
    },
    [requestFocus, onAccessibilityChoice],
  );

  return (
    <View style={[styles.stack, { width: cardWidth }]}>
      {cards.length > 1 && <View style={styles.deckEdge} />}
      {[...exitingCards, ...cards].reverse().map((card) => (
        <SwipeCard
          key={card.item.id}
          {...card}
          {...sharedProps}
          cardWidth={cardWidth}
          transition={transition?.item.id === card.item.id ? transition : null}
          isSettled={isSettled && card.item.id === topId}
          accessibleRef={card.item.id === topId ? topCardRef : undefined}
          onAccessibilityChoice={handleAccessibilityChoice}
        />
      ))}
      {!hasSeenSwipeHint && <SwipeHint dragProgress={dragProgress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, alignSelf: 'center', marginTop: spacing.xs, marginBottom: spacing.sm },
  deckEdge: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    bottom: -spacing.sm,
    height: 2 * radius.sheet,
    borderRadius: radius.sheet,
    backgroundColor: palette.navyLight,
  },
});
