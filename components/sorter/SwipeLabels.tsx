import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import ChoiceLabel from '@/components/common/ChoiceLabel';
import DirectionalView from '@/components/common/DirectionalView';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { getSwipeDirection, getSwipeProgress } from '@/lib/decisions/swipe';
import type { Choice } from '@/types/decision.types';

interface SwipeLabelsProps {
  translationX: SharedValue<number>;
  cardWidth: number;
}

function SwipeLabel({ choice, translationX, cardWidth }: SwipeLabelsProps & { choice: Choice }) {
  const { formatMessage, direction } = useLocalization();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, getSwipeProgress(translationX.get(), cardWidth) * getSwipeDirection(choice)),
  }));
  return (
    <Animated.View style={[styles.label, styles[choice], fadeStyle]}>
      <DirectionalView direction={direction}>
        <ChoiceLabel size="large" choice={choice} label={formatMessage(`choices.${choice}`)} />
      </DirectionalView>
    </Animated.View>
  );
}

/** Each label fades in on the trailing side of the card, which stays on screen during the drag. */
function SwipeLabels(props: SwipeLabelsProps) {
  return (
    <DirectionalView aria-hidden direction="ltr" style={styles.container}>
      <SwipeLabel choice="keep" {...props} />
      <SwipeLabel choice="aside" {...props} />
    </DirectionalView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 52, width: '100%', pointerEvents: 'none' },
  label: { position: 'absolute', width: '100%', paddingHorizontal: spacing.md },
  keep: { alignItems: 'flex-start' },
  aside: { alignItems: 'flex-end' },
});

export default memo(SwipeLabels);
