import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { motion, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const MIN_OPACITY = 0.55;

/** A pulsing block in the shape of content that is loading. */
export default function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: motion.skeletonPulseMs }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[{ backgroundColor: colors.skeleton, borderRadius: radius.sm }, style, pulseStyle]}
    />
  );
}
