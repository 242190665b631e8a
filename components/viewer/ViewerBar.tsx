import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { palette } from '@/constants/theme';
import { getDismissProgress } from '@/lib/zoom/viewerDrag';

const SCRIM_OPACITY = 0.75;

interface ViewerBarProps {
  dismissOffset: SharedValue<number>;
  children: ReactNode;
}

/** The header or the footer. A zoomed photo passes under it, and it fades while the page is dragged down. */
export default function ViewerBar({ dismissOffset, children }: ViewerBarProps) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - getDismissProgress(dismissOffset.get()) }));
  return (
    <Animated.View style={[styles.bar, fadeStyle]}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1 },
  scrim: { backgroundColor: palette.black, opacity: SCRIM_OPACITY },
});
