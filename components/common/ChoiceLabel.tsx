import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, Icon, Text } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import type { Choice } from '@/types/decision.types';
import { CHOICE_ICONS } from './ChoiceMark';

interface ChoiceLabelProps {
  choice: Choice;
  label: string;
  size?: 'small' | 'large';
}

/** A pill in the colour and with the icon of a choice, for use on top of media. */
export default function ChoiceLabel({ choice, label, size = 'small' }: ChoiceLabelProps) {
  const isLarge = size === 'large';
  return (
    <View style={[styles.label, isLarge && styles.large, { backgroundColor: palette[choice] }]}>
      <Icon name={CHOICE_ICONS[choice]} size={isLarge ? 22 : 16} color={palette.navyDark} />
      <Text
        variant={isLarge ? 'heading' : 'labelSmall'}
        color={palette.navyDark}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.sheet,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  large: { paddingHorizontal: spacing.lg },
});
