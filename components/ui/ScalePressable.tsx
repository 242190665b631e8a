import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { layout } from '@/constants/theme';
import { usePressScale } from '@/hooks/usePressScale';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A button of any shape that shrinks while pressed. */
export default function ScalePressable({ style, ...props }: ScalePressableProps) {
  const { pressStyle, pressHandlers } = usePressScale();
  return (
    <AnimatedPressable
      role="button"
      {...props}
      {...pressHandlers}
      style={[style, props.disabled && styles.disabled, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: layout.disabledOpacity },
});
