import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 700;
const NARROW_WINDOW_MAX_WIDTH = 360;
const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

export function useLayoutClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** Few lines of text fit. Illustrations and controls shrink to leave room for the content. */
    isShort: height / fontScale < SHORT_WINDOW_MAX_HEIGHT,
    /** Buttons tighten, so that two of them share a row. */
    isNarrow: width <= NARROW_WINDOW_MAX_WIDTH,
    /** Rows of text stack vertically. */
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  };
}
