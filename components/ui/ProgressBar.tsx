import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { palette, radius } from '@/constants/theme';

interface ProgressSegment {
  value: number;
  color: string;
}

interface ProgressBarProps {
  /** Drawn one after another from the start of the bar. */
  segments: ProgressSegment[];
  total: number;
  trackColor?: string;
  height?: number;
}

/** Hidden from screen readers: the text beside a bar states the same figures. */
export default function ProgressBar({
  segments,
  total,
  trackColor = palette.whiteOverlay,
  height = 6,
}: ProgressBarProps) {
  // Each layer extends to the end of its segment, and the layer of the previous segment covers its start.
  const layers = segments.map(({ color }, index) => ({
    color,
    endValue: segments.slice(0, index + 1).reduce((sum, segment) => sum + segment.value, 0),
  }));

  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: trackColor }]}>
      {layers.reverse().map(({ color, endValue }) => (
        <View key={color} style={StyleSheet.absoluteFill}>
          {endValue > 0 && (
            <PaperProgressBar
              progress={Math.min(1, endValue / total)}
              color={color}
              style={[styles.layer, { height }]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  layer: { backgroundColor: palette.transparent },
});
