import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 700;
const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

export function useLayoutClass() {
  const { height, fontScale } = useWindowDimensions();
  return {
    /** Illustrations and controls shrink to leave room for the content. */
    isShort: height < SHORT_WINDOW_MAX_HEIGHT,
    /** Rows of text stack vertically. */
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
  };
}
