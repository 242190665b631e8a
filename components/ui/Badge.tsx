import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, spacing, type ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import Icon, { type IconName } from './Icon';
import Text, { COMPACT_FONT_SCALE, MAX_FONT_SCALE } from './Text';

type BadgeVariant = 'media' | 'aside' | 'success';

interface BadgeProps {
  label?: string;
  icon?: IconName;
  iconColor?: string;
  /** `media` sits on top of a photo. */
  variant?: BadgeVariant;
  size?: 'small' | 'medium';
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(colors: ThemeColors): Record<BadgeVariant, { fill: string; label: string }> {
  return {
    media: { fill: palette.mediaScrim, label: palette.white },
    aside: { fill: colors.peachTint, label: colors.text },
    success: { fill: colors.greenTint, label: colors.successText },
  };
}

export default function Badge({ label, icon, iconColor, variant = 'media', size = 'medium', style }: BadgeProps) {
  const colors = getVariantColors(useTheme().colors)[variant];
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors.fill }, style]}>
      {icon && <Icon name={icon} size={size === 'small' ? 12 : 14} color={iconColor ?? colors.label} />}
      {label !== undefined && (
        <Text
          variant="captionStrong"
          color={colors.label}
          maxFontSizeMultiplier={variant === 'media' ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, borderRadius: radius.card, maxWidth: '100%' },
  small: { minHeight: 22, paddingHorizontal: 7 },
  medium: { minHeight: 28, paddingHorizontal: 10 },
});
