import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { layout, palette, radius, spacing, type ThemeColors } from '@/constants/theme';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { usePressScale } from '@/hooks/usePressScale';
import { useTheme } from '@/hooks/useTheme';
import Icon, { type IconName } from './Icon';
import Text from './Text';

/** `tonal` and `accentText` are for navy surfaces. */
type ButtonVariant = 'primary' | 'destructive' | 'keep' | 'aside' | 'outline' | 'text' | 'tonal' | 'accentText';
type ButtonSize = 'small' | 'medium' | 'large';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconName;
  isPill?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MIN_HEIGHTS: Record<ButtonSize, number> = { small: layout.minTouchTarget, medium: 48, large: 54 };

function getVariantColors(colors: ThemeColors): Record<ButtonVariant, { fill: string; label: string }> {
  return {
    primary: { fill: palette.gold, label: palette.navyDark },
    destructive: { fill: palette.red, label: palette.white },
    keep: { fill: palette.keep, label: palette.navyDark },
    aside: { fill: palette.aside, label: palette.navyDark },
    outline: { fill: palette.transparent, label: colors.text },
    text: { fill: palette.transparent, label: colors.text },
    tonal: { fill: palette.whiteOverlay, label: palette.white },
    accentText: { fill: palette.transparent, label: palette.gold },
  };
}

/** Built on Paper's `TouchableRipple`, because Paper's `Button` truncates a label that needs a second line. */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isPill = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const colors = getVariantColors(useTheme().colors)[variant];
  const { pressStyle, pressHandlers } = usePressScale();
  const { isNarrow } = useLayoutClass();
  const regularVariant = isNarrow ? 'labelSmall' : 'label';
  const isTextOnly = variant === 'text' || variant === 'accentText';

  return (
    <Animated.View style={[styles.container, style, isDisabled && styles.disabled, pressStyle]}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        {...pressHandlers}
        style={[
          styles.surface,
          { minHeight: MIN_HEIGHTS[size], backgroundColor: colors.fill, borderColor: colors.label },
          variant === 'outline' && styles.outline,
          isNarrow && styles.narrow,
          isTextOnly && styles.textOnly,
          isPill && styles.pill,
        ]}
      >
        <View style={styles.content}>
          {isLoading && <ActivityIndicator size={18} color={colors.label} />}
          {icon && !isLoading && <Icon name={icon} size={18} color={colors.label} />}
          <Text variant={size === 'large' ? 'labelLarge' : regularVariant} color={colors.label} isCentered>
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  surface: {
    minWidth: layout.minTouchTarget,
    justifyContent: 'center',
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  outline: { borderWidth: 1.5 },
  narrow: { paddingHorizontal: 10 },
  textOnly: { paddingHorizontal: spacing.sm },
  pill: { borderRadius: radius.pill, paddingHorizontal: spacing.lg },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  disabled: { opacity: layout.disabledOpacity },
});
