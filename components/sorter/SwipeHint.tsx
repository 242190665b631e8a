import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import ChoiceMark from '@/components/common/ChoiceMark';
import DirectionalView from '@/components/common/DirectionalView';
import { COMPACT_FONT_SCALE, Icon, Text } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { CARD_TIMING } from '@/hooks/sorter/useCardMotion';
import type { Choice } from '@/types/decision.types';

const HAND_TRAVEL = 12;
const HAND_TIMING = { duration: 500 };
const HAND_REPEAT_COUNT = 3;
const VISIBLE_DURATION_MS = 4500;

function HintSide({ choice, label }: { choice: Choice; label: string }) {
  return (
    <View style={styles.side}>
      <ChoiceMark choice={choice} size={36} iconSize={18} />
      <Text variant="labelSmall" color={palette.white} maxFontSizeMultiplier={COMPACT_FONT_SCALE} isCentered>
        {label}
      </Text>
    </View>
  );
}

/** Explains the gesture over the first card. It fades after a few seconds, or as the card is dragged. */
export default function SwipeHint({ dragProgress }: { dragProgress: SharedValue<number> }) {
  const { formatMessage } = useLocalization();
  const handOffset = useSharedValue(0);
  const opacity = useSharedValue(1);
  useEffect(() => {
    const steps = [HAND_TRAVEL, -HAND_TRAVEL, 0].map((offset) => withTiming(offset, HAND_TIMING));
    handOffset.set(withRepeat(withSequence(...steps), HAND_REPEAT_COUNT));
    opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0, CARD_TIMING), ReduceMotion.Never));
  }, [handOffset, opacity]);
  const handStyle = useAnimatedStyle(() => ({ transform: [{ translateX: handOffset.get() }] }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() * (1 - Math.abs(dragProgress.get())) }));

  return (
    <Animated.View aria-hidden testID="swipe-hint" style={[StyleSheet.absoluteFill, styles.overlay, fadeStyle]}>
      <DirectionalView direction="ltr" style={styles.panel}>
        <HintSide choice="aside" label={formatMessage('sorter.hintAside')} />
        <Animated.View style={[styles.hand, handStyle]}>
          <Icon name="hand-left-outline" size={34} color={palette.white} />
        </Animated.View>
        <HintSide choice="keep" label={formatMessage('sorter.hintKeep')} />
      </DirectionalView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.md, pointerEvents: 'none' },
  panel: {
    width: '100%',
    maxWidth: 264,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.dialog,
    backgroundColor: palette.mediaScrim,
  },
  hand: { position: 'absolute', top: spacing.md, start: 0, end: 0, alignItems: 'center' },
  side: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
