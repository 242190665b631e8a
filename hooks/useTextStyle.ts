import type { TextStyle } from 'react-native';
import { fonts, typography, type TextVariant } from '@/constants/theme';
import { useLocalization } from '@/contexts';

/** Arabic, Devanagari and CJK glyphs are taller than Latin ones. */
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.45;

export function useTextStyle(variant: TextVariant): TextStyle & { lineHeight: number } {
  const { usesBundledFonts } = useLocalization();
  const { font, fontSize, lineHeight, letterSpacing } = typography[variant];
  const { fontFamily, fontWeight } = fonts[font];
  // Each bundled family has one weight; Android would synthesize a bolder one from `fontWeight`.
  if (usesBundledFonts) return { fontFamily, fontWeight: 'normal', fontSize, lineHeight, letterSpacing };
  // Letter spacing separates the joined letters of Arabic and Devanagari.
  return { fontWeight, fontSize, lineHeight: Math.ceil(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO), letterSpacing: 0 };
}
