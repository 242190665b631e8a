import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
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
}

export default function Text({ variant = 'body', color, isCentered = false, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const { direction } = useLocalization();
  const variantStyle = useTextStyle(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        variantStyle,
        { color: color ?? colors.text, textAlign: isCentered ? 'center' : 'start', writingDirection: direction },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
});
