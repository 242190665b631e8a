import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { layout, motion, palette, radius } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useTheme } from '@/hooks/useTheme';
import ScalePressable from './ScalePressable';
import Text from './Text';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export default function SegmentedControl<Value>({ options, selectedValue, onSelect }: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const { direction } = useLocalization();
  const selectedIndex = options.findIndex((option) => option.value === selectedValue);
  const targetPercent = selectedIndex * (direction === 'rtl' ? -100 : 100);
  const offsetPercent = useDerivedValue(() => withSpring(targetPercent, motion.spring));
  const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${offsetPercent.get()}%` }] }));

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.segmentTrack }]}>
      <Animated.View style={[styles.indicatorSlot, { width: `${100 / options.length}%` }, indicatorStyle]}>
        <View style={styles.indicator} />
      </Animated.View>
      {options.map(({ value, label }, index) => (
        <ScalePressable
          key={label}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(value)}
          style={styles.segment}
        >
          <Text variant="labelSmall" color={index === selectedIndex ? palette.navyDark : colors.mutedText} isCentered>
            {label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, start: 0, padding: 3 },
  indicator: { flex: 1, borderRadius: radius.pill, backgroundColor: palette.gold },
  segment: { flex: 1, minHeight: layout.minTouchTarget, justifyContent: 'center' },
});
