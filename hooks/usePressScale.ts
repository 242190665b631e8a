import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion } from '@/constants/theme';

/** Returns a style that shrinks while pressed, and the handlers that drive it. */
export function usePressScale() {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return {
    pressStyle,
    pressHandlers: {
      onPressIn: () => scale.set(withSpring(motion.pressedScale, motion.spring)),
      onPressOut: () => scale.set(withSpring(1, motion.spring)),
    },
  };
}
