import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { CHOICE_ICONS } from '@/components/common/ChoiceMark';
import DirectionalView from '@/components/common/DirectionalView';
import { COMPACT_FONT_SCALE, Icon, ScalePressable, Text } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { getSwipeDirection } from '@/lib/decisions/swipe';
import type { Choice } from '@/types/decision.types';

const HALO_WIDTH = 6;
const HALO_MAX_OPACITY = 0.3;
const UNDO_SIZE_RATIO = 0.78;

interface SorterControlsProps {
  dragProgress: SharedValue<number>;
  canUndo: boolean;
  onChoose(choice: Choice): void;
  onUndo(): void;
}

interface ChoiceButtonProps extends Pick<SorterControlsProps, 'dragProgress' | 'onChoose'> {
  choice: Choice;
  size: number;
}

function ControlLabel({ label }: { label: string }) {
  return (
    <Text variant="captionStrong" color={palette.white} maxFontSizeMultiplier={COMPACT_FONT_SCALE} isCentered>
      {label}
    </Text>
  );
}

function ChoiceButton({ choice, size, dragProgress, onChoose }: ChoiceButtonProps) {
  const label = useLocalization().formatMessage(`choices.${choice}`);
  const fillStyle = { backgroundColor: palette[choice] };
  const haloStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, dragProgress.get() * getSwipeDirection(choice)) * HALO_MAX_OPACITY,
  }));
  return (
    <ScalePressable aria-label={label} onPress={() => onChoose(choice)} style={styles.control}>
      <View style={[styles.circle, fillStyle, { width: size, height: size }]}>
        <Animated.View style={[styles.halo, fillStyle, haloStyle]} />
        <Icon name={CHOICE_ICONS[choice]} size={size * 0.44} color={palette.navyDark} />
      </View>
      <ControlLabel label={label} />
    </ScalePressable>
  );
}

export default function SorterControls({ canUndo, onUndo, ...choiceProps }: SorterControlsProps) {
  const undoLabel = useLocalization().formatMessage('common.undo');
  const { isShort } = useLayoutClass();
  const size = isShort ? 54 : 68;
  const undoSize = size * UNDO_SIZE_RATIO;

  return (
    <DirectionalView direction="ltr" style={[styles.row, !isShort && styles.spacedRow]}>
      <ChoiceButton choice="aside" size={size} {...choiceProps} />
      <ScalePressable aria-label={undoLabel} disabled={!canUndo} onPress={onUndo} style={styles.control}>
        <View
          style={[styles.circle, styles.undo, { width: undoSize, height: undoSize, margin: (size - undoSize) / 2 }]}
        >
          <Icon name="arrow-undo" size={22} color={palette.white} />
        </View>
        <ControlLabel label={undoLabel} />
      </ScalePressable>
      <ChoiceButton choice="keep" size={size} {...choiceProps} />
    </DirectionalView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  spacedRow: { marginTop: spacing.sm },
  control: { width: 96, alignItems: 'center', gap: spacing.xs },
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  undo: { backgroundColor: palette.whiteOverlay },
  halo: { position: 'absolute', inset: -HALO_WIDTH, borderRadius: radius.pill },
});
