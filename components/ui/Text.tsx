import { PixelRatio, Platform, StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { TextVariant } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';

export const MAX_FONT_SCALE = 2;
/** For text on media and in the tab bar, where the space is fixed and a screen reader label repeats the text. */
export const COMPACT_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the theme's text colour. */
  color?: string;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
}

/** Android scales a line height by the system's whole font scale, whatever `maxFontSizeMultiplier` is. */
function limitLineHeight(lineHeight: number, maxFontSizeMultiplier: number): number {
  if (Platform.OS !== 'android') return lineHeight;
  return lineHeight * Math.min(1, maxFontSizeMultiplier / PixelRatio.getFontScale());
}

export default function Text({
  variant = 'body',
  color,
  isCentered = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { direction } = useLocalization();
  const variantStyle = useTextStyle(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[
        styles.text,
        variantStyle,
        { lineHeight: limitLineHeight(variantStyle.lineHeight, maxFontSizeMultiplier) },
        { color: color ?? colors.text, textAlign: isCentered ? 'center' : 'start', writingDirection: direction },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
});
